import type { User } from '@domain/accounts/user';
import { hasPassed } from '@domain/bookings/booking';
import { DAY, later } from '@domain/dates';
import { cancel } from '../bookings/cancel';
import { bookingsOf, roles } from '../bookings/queries';
import type { Context } from '../core/context';
import { pagesOf, sweep } from '../core/paging';
import { removeListing } from '../listings/lifecycle';
import { endSessions } from './accounts';
import { holdingsOf } from './personalData';

// Leaves five of the promised 30 days for the job to fail and be put right.
const WAIT_FOR_PAYOUTS = 25 * DAY;

export const unpaidPayouts = (ctx: Context, uid: string) =>
  ctx.store.payouts.where('userId', '==', uid).where('status', 'in', ['due', 'exported']);

/** Takes the account out of everyone's sight, and calls off any booking that slipped in as it was deleted. */
export async function closeAccount(ctx: Context, uid: string): Promise<void> {
  await endSessions(ctx, uid);
  await ctx.auth.deleteUsers([uid]);
  for await (const drafts of pagesOf(ctx.store.drafts.where('hostId', '==', uid))) {
    for (const { id } of drafts) await removeListing(ctx, id);
  }
  for (const role of roles) {
    for await (const page of pagesOf(bookingsOf(ctx, role, uid, ['requested', 'confirmed']))) {
      const unfinished = page
        .map((doc) => doc.data())
        .filter(({ status, endsAt }) => status === 'requested' || !hasPassed(endsAt, ctx.now()));
      for (const { id } of unfinished) await cancel(ctx, id, () => 'staff');
    }
  }
}

/** Work under way would write the person's id back after it had been erased. */
async function hasLooseEnds(ctx: Context, user: User): Promise<boolean> {
  const underWay = [
    unpaidPayouts(ctx, user.id),
    ctx.store.bookingEvents.where('memberIds', 'array-contains', user.id),
    ...roles.map((role) =>
      ctx.store.holds.where(`booking.${role}Id`, '==', user.id).where('state', '==', 'open'),
    ),
  ];
  return (await Promise.all(underWay.map((query) => query.limit(1).get()))).some((found) => !found.empty);
}

async function erase(ctx: Context, user: User): Promise<void> {
  await closeAccount(ctx, user.id);
  const overdue = hasPassed(user.deletionRequestedAt, later(ctx.now(), -WAIT_FOR_PAYOUTS));
  if (!overdue && (await hasLooseEnds(ctx, user))) return;
  for await (const { place, docs } of holdingsOf(ctx, user)) {
    await Promise.all(docs.map((doc) => place.erase(doc, user.id, ctx)));
  }
}

export const eraseDeletedAccounts = (ctx: Context) =>
  sweep(
    'erasing an account',
    ctx.store.users.where('deletionRequestedAt', '>', ''),
    (user) => erase(ctx, user),
    1,
  );
