import { DAY, HOUR, later, type Instant } from '../dates';
import type { Listing } from '../listings/listing';
import { pointsEarned } from '../money/points';
import type { Quote } from '../money/quote';
import { refundable, type RefundSplit } from '../money/refunds';
import { pick } from '../pick';
import type { BookingEventType, BookingStatus } from './lifecycle';
import type { StayDates } from './stayRules';

export const REQUEST_LIFETIME = 24 * HOUR;
const REVIEW_WINDOW = 14 * DAY;

export const paymentMethods = ['card', 'apple_pay'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];
export type PaymentStatus = 'authorized' | 'captured' | 'voided' | 'refunded' | 'failed';

export interface Refund extends RefundSplit {
  id: string;
  status: 'pending' | 'done';
  createdAt: Instant;
}

/** The listing as it was booked. The guest keeps this, whatever becomes of the listing. */
export const snapshotOf = (listing: Listing) => ({
  ...pick(listing, 'title', 'kind', 'city', 'countryCode', 'timeZone', 'approxLat', 'approxLng', 'coverHash'),
  ...pick(listing, 'checkInHour', 'checkOutHour', 'houseRules', 'tips', 'holdAddress'),
  cover: listing.photos[0] ?? '',
});

export interface Booking extends Quote, StayDates {
  id: string;
  /** Short and neutral, to quote to support. */
  reference: string;
  listingId: string;
  guestId: string;
  hostId: string;
  guests: number;
  status: BookingStatus;
  stay: ReturnType<typeof snapshotOf>;
  timeline: { type: BookingEventType; at: Instant }[];
  cancelReason: string;

  paymentId: string;
  paymentMethod: PaymentMethod;
  paymentStatus: PaymentStatus;
  /** Set while a capture, void or refund has been decided on and not yet confirmed by the processor. */
  paymentOwedSince: Instant | null;
  refunds: Refund[];

  createdAt: Instant;
  requestExpiresAt: Instant | null;
  freeCancellationUntil: Instant;
  arrivesAt: Instant;
  cancellableUntil: Instant;
  /** The end of the check-out day. */
  endsAt: Instant;
  completedAt: Instant | null;
  reviewed: boolean;
  reminded: boolean;
}

export const wasCaptured = (booking: Booking): boolean =>
  ['captured', 'refunded'].includes(booking.paymentStatus);

/** The host has said yes and the card is being charged; nothing else may happen to the request meanwhile. */
export const isBeingAccepted = (booking: Booking): boolean =>
  booking.status === 'requested' && booking.paymentOwedSince !== null;

export const hasPassed = (deadline: Instant | null, now: Date): boolean =>
  deadline !== null && deadline <= now.toISOString();

export const hasLapsed = (booking: Booking, now: Date): boolean =>
  booking.status === 'requested' && !isBeingAccepted(booking) && hasPassed(booking.requestExpiresAt, now);

/** What completing the stay earns. One that was refunded in full earns nothing. */
export const awardFor = (booking: Booking) =>
  pointsEarned(refundable(booking) > 0 ? booking.subtotal : 0, booking.currency, booking.stay.kind);

export function addressState(booking: Booking, now: Date): 'unconfirmed' | 'held' | 'shown' | 'gone' {
  if (booking.status === 'requested') return 'unconfirmed';
  if (booking.status !== 'confirmed' || hasPassed(booking.endsAt, now)) return 'gone';
  return booking.stay.holdAddress && !hasPassed(booking.freeCancellationUntil, now) ? 'held' : 'shown';
}

export function reviewObstacle(booking: Booking, now: Date) {
  if (booking.reviewed) return 'review_exists';
  if (booking.status !== 'completed' || !booking.completedAt) return 'review_not_open';
  return now > later(new Date(booking.completedAt), REVIEW_WINDOW) ? 'review_too_late' : null;
}

/** A guest's points are their own business, so the host's copy reads as if all was paid by card. */
export const hostCopy = (booking: Booking): Booking => ({
  ...booking,
  total: booking.total + booking.pointsDiscount,
  pointsRedeemed: 0,
  pointsDiscount: 0,
  // It would tell the host whose an unsigned review is.
  reviewed: false,
  refunds: booking.refunds.map((refund) => ({
    ...refund,
    amount: refund.amount + refund.pointsWorth,
    points: 0,
    pointsWorth: 0,
  })),
});
