import type { User } from '@domain/accounts/user';
import { hasPassed } from '@domain/bookings/booking';
import { liveStatuses } from '@domain/bookings/lifecycle';
import { DAY, later } from '@domain/dates';
import { cancel } from '../bookings/cancel';
import { bookingsOf, roles } from '../bookings/queries';
import type { Context } from '../core/context';
import { attempt } from '../core/failures';
import { pagesOf, sweep } from '../core/paging';
import { removeListing } from '../listings/lifecycle';
import { replaceProfilePhoto } from '../media/photos';
import { releaseTickets } from '../support/tickets';
import { deleteAuthUser, endSessions } from './accounts';
import { holdingsOf } from './personalData';

// Leaves five of the promised 30 days for the job to fail and be put right.
const WAIT_FOR_PAYOUTS = 25 * DAY;

export const unpaidPayouts = (ctx: Context, uid: string) =>
  ctx.store.payouts.where('userId', '==', uid).where('status', 'in', ['due', 'exported']);

/** Takes the account out of everyone's sight, and calls off any booking that slipped in as it was deleted. */
export async function closeAccount(ctx: Context, uid: string): Promise<void> {
  await endSessions(ctx, uid);
  await replaceProfilePhoto(ctx, uid, null);
  await releaseTickets(ctx, uid);
  for await (const drafts of pagesOf(ctx.store.drafts.where('hostId', '==', uid))) {
    for (const { id } of drafts) await removeListing(ctx, id);
  }
  for (const role of roles) {
    for await (const page of pagesOf(bookingsOf(ctx, role, uid, liveStatuses))) {
      const unfinished = page
        .map((doc) => doc.data())
        .filter(({ status, endsAt }) => status === 'requested' || !hasPassed(endsAt, ctx.now()));
      // One that is being accepted cannot be called off yet. It holds the erasure up until the next run.
      for (const { id } of unfinished)
        await attempt('closing a booking', () => cancel(ctx, id, () => 'staff'));
    }
  }
  await deleteAuthUser(ctx, uid);
}

/**
 * Work under way would write the person's id back after it had been erased, and a stay that has ended but is
 * not yet completed has still to be paid out.
 */
async function hasLooseEnds(ctx: Context, user: User): Promise<boolean> {
  const underWay = [
    ...roles.map((role) => bookingsOf(ctx, role, user.id, liveStatuses)),
    ctx.store.bookingEvents.where('memberIds', 'array-contains', user.id),
    ...roles.map((role) => ctx.store.holds.where(`booking.${role}Id`, '==', user.id)),
    unpaidPayouts(ctx, user.id),
  ];
  // One by one and payouts last, so that a stay on its way to becoming a payout is not missed between two reads.
  for (const query of underWay) if (!(await query.limit(1).get()).empty) return true;
  return false;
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
