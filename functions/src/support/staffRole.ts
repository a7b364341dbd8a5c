import { email } from '@domain/operations/fields';
import { accountIdOf } from '../accounts/accounts';
import type { Context } from '../core/context';
import { audited } from './audit';
import { releaseTickets } from './tickets';

/** No operation reaches this: only an operator's script does. Says whether the address has an account. */
export async function setStaffRole(ctx: Context, typed: string, staff: boolean): Promise<boolean> {
  const address = email.safeParse(typed).data;
  const userId = address && (await accountIdOf(ctx, address));
  if (!userId) return false;
  await audited(ctx, 'operator', 'setStaffRole', { userId, staff }, async () => {
    await ctx.store.access.doc(userId).update({ staff });
    if (!staff) await releaseTickets(ctx, userId);
  });
  return true;
}
