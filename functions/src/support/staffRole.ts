import { accountIdOf } from '../accounts/accounts';
import type { Context } from '../core/context';
import { audited } from './audit';

/** No operation reaches this: only an operator's script does. Says whether the address has an account. */
export async function setStaffRole(ctx: Context, email: string, staff: boolean): Promise<boolean> {
  const userId = await accountIdOf(ctx, email);
  if (userId)
    await audited(ctx, 'operator', 'setStaffRole', { userId, staff }, () =>
      ctx.store.access.doc(userId).update({ staff }),
    );
  return userId !== undefined;
}
