import { reviewObstacle } from '@domain/bookings/booking';
import { monthOf } from '@domain/dates';
import { refuse } from '@domain/errors';
import { ownTrip } from '../bookings/views';
import type { Handler } from '../core/callers';
import { stamp } from '../core/context';
import { randomId } from '../core/ids';
import { pageOf } from '../core/paging';
import { need, read } from '../core/store';
import { writeListing } from '../listings/lifecycle';
import { refreshIndex } from '../search/upkeep';
import { publicReview, withReview } from './reviews';

export const listReviews: Handler<'listReviews'> = async (ctx, { listingId, cursor }) => {
  const [listing, { items, next }] = await Promise.all([
    read(ctx.store.listings.doc(listingId)),
    pageOf(ctx.store.reviews.where('listingId', '==', listingId), 'stayMonth', cursor, { size: 5 }),
  ]);
  return listing ? { items: items.map(publicReview), next } : refuse('listing_unavailable');
};

export const writeReview: Handler<'writeReview'> = async (ctx, { bookingId, ...review }, { uid }) => {
  const reviewed = await ctx.db.runTransaction(async (tx) => {
    const booking = await ownTrip(ctx, bookingId, uid, tx);
    const obstacle = reviewObstacle(booking, ctx.now());
    if (obstacle) refuse(obstacle);
    const { listingId, hostId } = booking;
    const listing = (await read(ctx.store.hostListings.doc(listingId), tx)) ?? refuse('listing_unavailable');

    const id = randomId();
    tx.create(ctx.store.reviews.doc(id), {
      ...review,
      id,
      listingId,
      bookingId,
      hostId,
      authorId: uid,
      stayMonth: monthOf(booking.checkIn),
      reply: '',
      createdAt: stamp(ctx),
    });
    tx.update(ctx.store.bookings.doc(bookingId), { reviewed: true });
    writeListing(ctx, tx, listing, withReview(listing, review, 1));
    return listingId;
  });
  await refreshIndex(ctx, reviewed);
};

export const replyToReview: Handler<'replyToReview'> = (ctx, { reviewId, reply }, { uid }) =>
  ctx.db.runTransaction(async (tx) => {
    const ref = ctx.store.reviews.doc(reviewId);
    const review = await need(ref, tx);
    if (review.hostId !== uid) refuse('not_found');
    if (review.reply) refuse('reply_exists');
    tx.update(ref, { reply });
  });
