import { z } from 'zod';
import type { Person } from '../accounts/user';
import { paymentMethods, type Booking } from '../bookings/booking';
import type { Cancellation } from '../bookings/changes';
import { tripGroupNames } from '../bookings/lifecycle';
import type { Instant } from '../dates';
import { limits } from '../limits';
import type { Arrival } from '../listings/listing';
import type { Money } from '../money/currencies';
import type { PriceLine } from '../money/quote';
import { acts, reads, type Page } from './define';
import {
  amount,
  id,
  ofBooking,
  ofListing,
  paged,
  requestId,
  requiredText,
  stayDate,
  text,
  whole,
} from './fields';

export const billing = z.object({
  name: text(limits.shortText),
  company: text(limits.shortText),
  taxId: text(limits.name),
});
export type Billing = z.output<typeof billing>;

export interface Invoice extends Money {
  id: string;
  bookingId: string;
  guestId: string;
  kind: 'invoice' | 'credit_note';
  number: string;
  neutralTitle: string;
  lines: PriceLine[];
  billing: Billing;
  /** Opens only with the token that `openInvoice` adds. */
  pdfUrl: string;
  issuedAt: Instant;
}

/** The public part of a review. It gives the month and not the day, which a calendar would tie to a guest. */
export interface Review {
  id: string;
  listingId: string;
  rating: number;
  text: string;
  stayMonth: string;
  authorName: string;
  reply: string;
}

export interface BookingView {
  booking: Booking;
  role: 'guest' | 'host';
  other: Person;
  arrival: Arrival | null;
  now: Instant;
}

const review = z.object({
  rating: whole(1, 5),
  text: text(limits.review).default(''),
  authorName: text(limits.name).default(''),
  feltWelcome: z.boolean().nullable().default(null),
});

const order = ofListing.extend({
  checkIn: stayDate,
  checkOut: stayDate,
  guests: z.int().min(1),
  expectedTotal: amount,
  payment: z.object({ method: z.enum(paymentMethods), token: z.string().min(1).max(8_192) }),
  requestId,
  /** True for as many as the stay allows, or the most to spend. */
  redeemPoints: z.union([z.boolean(), amount]).nullish(),
  note: text(limits.message).nullish(),
  keepPrivate: z.boolean().nullish(),
});
export type Order = z.output<typeof order>;

export const tripOperations = {
  bookStay: acts('member', 120, order).gives<{ booking: Booking }>(),
  cancelBooking: acts(
    'member',
    60,
    ofBooking.extend({
      /** What the guest was shown. If it no longer holds they are asked again. */
      expectedRefund: z.object({ amount, points: amount }).nullish(),
      reason: text(limits.reason).nullish(),
    }),
  ).gives<{ booking: Booking; refund: Cancellation['refund'] }>(),
  answerRequest: acts('member', 300, ofBooking.extend({ accept: z.boolean() })).gives<{ booking: Booking }>(),
  setTripPrivacy: acts('member', 120, ofBooking.extend({ keepPrivate: z.boolean() })).gives(),
  listTrips: reads('member', paged.extend({ group: z.enum(tripGroupNames) })).gives<Page<Booking>>(),
  getBooking: reads('member', ofBooking).gives<BookingView>(),
  /** A calendar file that gives the dates and nothing else away. */
  getTripEvent: reads('member', ofBooking).gives<{ ics: string }>(),

  listInvoices: reads('member', ofBooking).gives<{ invoices: Invoice[] }>(),
  openInvoice: acts('member', 200, z.object({ invoiceId: id })).gives<{
    pdfUrl: string;
    number: string;
    bookingId: string;
  }>(),
  setBilling: acts('member', 60, ofBooking.extend({ billing })).gives(),

  writeReview: acts('member', 30, ofBooking.extend(review.shape)).gives(),
  replyToReview: acts('member', 100, z.object({ reviewId: id, reply: requiredText(limits.review) })).gives(),
};
