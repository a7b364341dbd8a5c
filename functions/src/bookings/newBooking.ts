import { REQUEST_LIFETIME, snapshotOf, type Booking } from '@domain/bookings/booking';
import { moves } from '@domain/bookings/lifecycle';
import { lastFreeCancellationDay } from '@domain/bookings/stayRules';
import { later, plusDays, type StayDate } from '@domain/dates';
import type { Listing } from '@domain/listings/listing';
import type { Quote } from '@domain/money/quote';
import type { Order } from '@domain/operations/trips';
import { pick } from '@domain/pick';
import { momentIn, startOfDayIn } from '@domain/zones';
import { referenceFor } from '../core/ids';

type Parties = Pick<Booking, 'id' | 'guestId' | 'hostId'>;

/** The booking as it will stand once its payment is through. Its deadlines are fixed here, in the listing's zone. */
export function newBooking(
  parties: Parties,
  order: Order,
  listing: Listing,
  quote: Quote,
  now: Date,
): Booking {
  const move = listing.instantBook ? 'booked' : 'requested';
  const endOf = (date: StayDate) => startOfDayIn(listing.timeZone, plusDays(date, 1)).toISOString();
  return {
    ...parties,
    ...quote,
    ...pick(order, 'listingId', 'checkIn', 'checkOut', 'guests'),
    reference: referenceFor(parties.id),
    status: moves[move].to,
    stay: snapshotOf(listing),
    timeline: [{ type: move, at: now.toISOString() }],
    cancelReason: '',
    paymentId: parties.id,
    paymentMethod: order.payment.method,
    paymentStatus: moves[move].money === 'capture' ? 'captured' : 'authorized',
    paymentOwedSince: null,
    refunds: [],
    createdAt: now.toISOString(),
    requestExpiresAt: move === 'requested' ? later(now, REQUEST_LIFETIME).toISOString() : null,
    freeCancellationUntil: endOf(lastFreeCancellationDay(order.checkIn)),
    arrivesAt: momentIn(listing.timeZone, order.checkIn, listing.checkInHour).toISOString(),
    cancellableUntil: endOf(order.checkIn),
    endsAt: endOf(order.checkOut),
    completedAt: null,
    reviewed: false,
    reminded: false,
  };
}
