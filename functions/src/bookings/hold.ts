import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { Booking } from '@domain/bookings/booking';
import { GOOD_STANDING, mayRequest, mustRequest, requestCaps } from '@domain/bookings/standing';
import { nightsOf, objectionTo, rangeOf } from '@domain/bookings/stayRules';
import { later, MINUTE, type Instant } from '@domain/dates';
import { refuse } from '@domain/errors';
import type { Arrival } from '@domain/listings/listing';
import { publicCopy } from '@domain/listings/publicCopy';
import { makeQuote } from '@domain/money/quote';
import type { Order } from '@domain/operations/trips';
import { pick } from '@domain/pick';
import { wallClock } from '@domain/zones';
import { writeBlocks } from '../calendars/calendar';
import { admit, type Member } from '../core/callers';
import type { Context } from '../core/context';
import { isPassing } from '../core/failures';
import { derivedId } from '../core/ids';
import { read, readAll } from '../core/store';
import { blockRef, isStopped, meetingAt } from '../messages/blocks';
import { postPoints } from '../rewards/ledger';
import { newBooking } from './newBooking';

export const HOLD_LIFETIME = 15 * MINUTE;

/** Dates and points set aside while the card is tried. */
export interface OpenHold {
  state: 'open';
  booking: Booking;
  arrival: Arrival;
  note: string;
  sweepAt: Instant;
}

/** What is left of a hold that came to nothing: enough to undo a late charge and to answer a repeated submit. */
export interface ReleasedHold {
  state: 'released';
  releasedAt: Instant;
  /** Kept only until its guest has been told. */
  booking?: Booking;
  sweepAt: Instant | null;
  expireAt?: Timestamp;
}

export type Hold = OpenHold | ReleasedHold;

export const nextSweep = (ctx: Context) => later(ctx.now(), HOLD_LIFETIME).toISOString();

/** Judges an order against the stored data. With a transaction it also takes the dates and the points. */
async function judge(
  ctx: Context,
  order: Order,
  { uid, epoch }: Member,
  tx?: Transaction,
): Promise<OpenHold | Booking> {
  const { bookings, holds, hostListings, calendars, users, access, standings, pointsEntries } = ctx.store;
  const { listingId, redeemPoints } = order;
  const id = derivedId(uid, order.requestId);
  const now = ctx.now();
  const [booked, held, stored, calendar, guest, guestAccess, standing = GOOD_STANDING] = await readAll(
    [
      bookings.doc(id),
      holds.doc(id),
      hostListings.doc(listingId),
      calendars.doc(listingId),
      users.doc(uid),
      access.doc(uid),
      standings.doc(uid),
    ],
    tx,
  );

  if (held?.state === 'released') refuse('payment_failed');
  const earlier = booked ?? held?.booking;
  if (earlier) {
    const same = (['listingId', 'checkIn', 'checkOut', 'guests'] as const).every(
      (field) => earlier[field] === order[field],
    );
    return same ? (held ?? earlier) : refuse('request_reused');
  }

  admit(guestAccess, epoch);
  if (stored?.status !== 'published' || !calendar || !guest) refuse('listing_unavailable');
  if (stored.hostId === uid) refuse('own_listing');
  const meeting = meetingAt(stored, uid);
  const [[block, spent], hostAccess] = await Promise.all([
    readAll([blockRef(ctx, meeting), pointsEntries.doc(`${id}_spend`)], tx),
    // Without a lock, which all of a host's listings would share.
    read(access.doc(stored.hostId)),
  ]);
  if (isStopped(block, meeting, uid)) refuse('listing_unavailable');
  // A deleted or suspended host's listings go off one by one, and that work may have been cut short.
  if (hostAccess && hostAccess.status !== 'active') refuse('listing_unavailable');
  // The ledger remembers a failed submit for longer than its released hold does.
  if (spent) refuse('payment_failed');

  const listing = publicCopy({ ...stored, instantBook: stored.instantBook && !mustRequest(standing, now) });
  const objection = objectionTo(order, listing, calendar.blocks, wallClock(now, listing.timeZone));
  if (objection) throw objection;
  if (!listing.instantBook && !mayRequest(standing, now)) refuse('too_many_requests', requestCaps);

  const points = redeemPoints === true ? guest.pointsBalance : redeemPoints || 0;
  if (points > Math.max(0, guest.pointsBalance)) refuse('points_too_few');
  const quote = makeQuote(listing, nightsOf(order), order.guests, points);
  if (quote.total !== order.expectedTotal) refuse('price_changed', { quote });

  const booking = newBooking({ id, guestId: uid, hostId: stored.hostId }, order, listing, quote, now);
  const arrival = pick(stored, 'address', 'lat', 'lng', 'arrivalNotes');
  const hold: OpenHold = { state: 'open', booking, arrival, note: order.note ?? '', sweepAt: nextSweep(ctx) };
  if (!tx) return hold;

  tx.create(holds.doc(id), hold);
  writeBlocks(ctx, tx, listingId, [
    ...calendar.blocks,
    { ...rangeOf(order), reason: 'booking', bookingId: id },
  ]);
  postPoints(ctx, tx, uid, id, [{ id: `${id}_spend`, reason: 'redeem_trip', delta: -quote.pointsRedeemed }]);
  if (!listing.instantBook)
    tx.set(standings.doc(uid), { ...standing, openRequests: [...standing.openRequests, id] });
  // From the very start, so that not even a failed attempt shows in the ledger or sends a word.
  if (order.keepPrivate) tx.set(users.doc(uid), { privateTrips: { [id]: listingId } }, { merge: true });
  return hold;
}

/** Gives the hold to pay for or, for a submit that has already gone through, its booking. */
export async function placeHold(ctx: Context, order: Order, guest: Member): Promise<OpenHold | Booking> {
  try {
    return await ctx.db.runTransaction((tx) => judge(ctx, order, guest, tx));
  } catch (error) {
    // Whoever lost the fight for the calendar's lock should hear that the dates are taken, if they are.
    if (isPassing(error)) await judge(ctx, order, guest);
    throw error;
  }
}
