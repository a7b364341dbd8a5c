import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { addressState, hasLapsed, isBeingAccepted } from '@domain/bookings/booking';
import { applyMove, CANCELLATION_REFUND, owingPayment } from '@domain/bookings/changes';
import { rangeOf } from '@domain/bookings/stayRules';
import { refuse } from '@domain/errors';
import { NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import { personOf, usersById } from '../accounts/people';
import type { Handler } from '../core/callers';
import { stamp } from '../core/context';
import { derivedId } from '../core/ids';
import { need, read } from '../core/store';
import { cancel } from './cancel';
import { checkOut } from './checkout';
import { changeAndSettle } from './payments';
import { pageOfGroup } from './queries';
import { acquaintanceIn, arrivalFor, copyFor, ownBooking, ownTrip, roleIn } from './views';

export const bookStay: Handler<'bookStay'> = async (ctx, order, guest) => ({
  booking: await checkOut(ctx, order, guest),
});

export const cancelBooking: Handler<'cancelBooking'> = async (ctx, { bookingId, ...terms }, { uid }) => {
  const cancelled = await cancel(ctx, bookingId, (booking) => roleIn(booking, uid), terms);
  if (cancelled.booking.guestId === uid) return cancelled;
  const booking = copyFor(cancelled.booking, uid);
  const refund = booking.refunds.find(({ id }) => id === CANCELLATION_REFUND);
  return { booking, refund: { amount: refund?.amount ?? 0, points: 0 } };
};

export const answerRequest: Handler<'answerRequest'> = async (ctx, { bookingId, accept }, { uid }) => {
  const { listingId } = await need(ctx.store.bookings.doc(bookingId));
  const listing = await read(ctx.store.hostListings.doc(listingId));
  const booking = await changeAndSettle(ctx, bookingId, (current) => {
    if (current.hostId !== uid) refuse('not_found');
    // The clock decides, whether or not the expiry job has run yet.
    if (hasLapsed(current, ctx.now())) return applyMove(current, 'expired', ctx.now());
    if (current.status === 'expired') return current;
    if (current.status !== 'requested' || (!accept && isBeingAccepted(current))) refuse('already_answered');
    if (accept && listing?.takenDown && !isBeingAccepted(current)) refuse('listing_taken_down');
    return accept ? owingPayment(current, ctx.now()) : applyMove(current, 'declined', ctx.now());
  });
  return booking.status === 'expired' ? refuse('request_expired') : { booking: copyFor(booking, uid) };
};

export const setTripPrivacy: Handler<'setTripPrivacy'> = async (ctx, { bookingId, keepPrivate }, { uid }) => {
  const { listingId } = await ownTrip(ctx, bookingId, uid);
  await ctx.store.users
    .doc(uid)
    .update(new FieldPath('privateTrips', bookingId), keepPrivate ? listingId : FieldValue.delete());
};

export const listTrips: Handler<'listTrips'> = (ctx, { group, cursor }, { uid }) =>
  pageOfGroup(ctx, 'guest', uid, group, cursor);

export const listHostedStays: Handler<'listHostedStays'> = async (ctx, { group, cursor }, { uid }) => {
  const { items, next } = await pageOfGroup(ctx, 'host', uid, group, cursor);
  const guests = await usersById(
    ctx,
    items.map((booking) => booking.guestId),
  );
  const stays = items.map((booking) => ({
    booking: copyFor(booking, uid),
    guest: personOf(guests.get(booking.guestId), acquaintanceIn(booking, 'host')),
  }));
  return { items: stays, next, now: stamp(ctx) };
};

export const getBooking: Handler<'getBooking'> = async (ctx, { bookingId }, { uid }) => {
  const { booking, role } = await ownBooking(ctx, bookingId, uid);
  const [other, arrival] = await Promise.all([
    read(ctx.store.users.doc(role === 'guest' ? booking.hostId : booking.guestId)),
    role === 'guest' && addressState(booking, ctx.now()) === 'shown' ? arrivalFor(ctx, booking) : null,
  ]);
  return {
    booking: copyFor(booking, uid),
    role,
    other: personOf(other, acquaintanceIn(booking, role)),
    arrival,
    now: stamp(ctx),
  };
};

export const getTripEvent: Handler<'getTripEvent'> = async (ctx, { bookingId }, { uid }) => {
  const { booking, role } = await ownBooking(ctx, bookingId, uid);
  // Each party's event has its own id, so that a calendar service cannot tell that the two belong together.
  const event = {
    uid: derivedId('trip event', bookingId, role),
    range: rangeOf(booking),
    summary: NEUTRAL_DESCRIPTOR,
  };
  const { writeCalendar } = await import('../calendars/ical/write');
  return { ics: writeCalendar([event], ctx.now()) };
};
