import type { Query } from 'firebase-admin/firestore';
import type { Booking } from '@domain/bookings/booking';
import { liveStatuses } from '@domain/bookings/lifecycle';
import { refuse } from '@domain/errors';
import { pick } from '@domain/pick';
import type { TicketReason } from '@domain/support/records';
import { endSessions } from '../accounts/accounts';
import { bookingsOf } from '../bookings/queries';
import type { Handler } from '../core/callers';
import type { Context } from '../core/context';
import { pageOf, pagesOf } from '../core/paging';
import { need, read } from '../core/store';
import { changeListing, writeListing } from '../listings/lifecycle';
import { withReview } from '../reviews/reviews';
import { refreshIndex } from '../search/upkeep';
import { raiseTicket, releaseTickets } from './tickets';

/** Nobody's stay is cancelled unseen: each goes to the queue, on the ticket of the party who did no wrong. */
async function queueAffected(
  ctx: Context,
  bookings: Query<Booking>,
  party: 'guestId' | 'hostId',
  reason: TicketReason,
) {
  for await (const docs of pagesOf(bookings)) {
    for (const doc of docs) await raiseTicket(ctx, doc.data()[party], reason, doc.id);
  }
}

export const setTakenDown: Handler<'setTakenDown'> = async (ctx, { listingId, takenDown }) => {
  const changed = await changeListing(ctx, listingId, ({ status }) => ({
    takenDown,
    status: takenDown ? 'paused' : status,
  }));
  if (!changed) refuse('not_found');
  const affected = ctx.store.bookings.where('listingId', '==', listingId).where('status', 'in', liveStatuses);
  if (takenDown) await queueAffected(ctx, affected, 'guestId', 'listing_taken_down');
};

export const listTakenDown: Handler<'listTakenDown'> = async (ctx, { cursor }) => {
  const { items, next } = await pageOf(
    ctx.store.hostListings.where('takenDown', '==', true),
    'createdAt',
    cursor,
  );
  return {
    items: items.filter(({ status }) => status !== 'removed').map((listing) => pick(listing, 'id', 'title')),
    next,
  };
};

export const removeReview: Handler<'removeReview'> = async (ctx, { reviewId }) => {
  const listingId = await ctx.db.runTransaction(async (tx) => {
    const review = await need(ctx.store.reviews.doc(reviewId), tx);
    const listing = await read(ctx.store.hostListings.doc(review.listingId), tx);
    tx.delete(ctx.store.reviews.doc(reviewId));
    if (listing) writeListing(ctx, tx, listing, withReview(listing, review, -1));
    return review.listingId;
  });
  await refreshIndex(ctx, listingId);
};

export const setSuspended: Handler<'setSuspended'> = async (ctx, { userId, suspended }, { uid }) => {
  if (userId === uid) refuse('forbidden');
  await ctx.db.runTransaction(async (tx) => {
    const ref = ctx.store.access.doc(userId);
    if ((await need(ref, tx)).status === 'deleted') refuse('not_found');
    tx.update(ref, { status: suspended ? 'suspended' : 'active' });
  });
  if (!suspended) return;

  await endSessions(ctx, userId);
  await releaseTickets(ctx, userId);
  for await (const docs of pagesOf(
    ctx.store.hostListings.where('hostId', '==', userId).where('status', '==', 'published'),
  )) {
    for (const { id } of docs) await changeListing(ctx, id, () => ({ status: 'paused' }));
  }
  await queueAffected(ctx, bookingsOf(ctx, 'host', userId, liveStatuses), 'guestId', 'account_suspended');
  await queueAffected(ctx, bookingsOf(ctx, 'guest', userId, liveStatuses), 'hostId', 'account_suspended');
};
