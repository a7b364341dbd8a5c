import { randomUUID } from 'node:crypto';
import { DAY } from '@domain/dates';
import { jobs, triggers } from '@server/background';
import { callAs } from '../../../dev/actors';
import { BANK } from '../props';

// The guest starts with 20,000 points, and pays for 3 nights at 100 euros with 15,000 of them and 206 euros.

const unbooked = { status: null, onCard: 0, points: 20_000, nights: 'free', papers: [], host: [] };
const requested = {
  ...unbooked,
  status: 'requested',
  onCard: 'reserved',
  points: 5_000,
  nights: 'taken',
  guest: [],
};
const confirmed = { ...requested, status: 'confirmed', onCard: 20_600, papers: [20_600] };
const closed = (status, guest, host = []) => ({ ...unbooked, status, guest, host });
const refunded = { ...closed('cancelled', ['refunded'], ['cancelled']), papers: [20_600, -20_600] };

const calls = (role, operation, inputOf) => (ctx, trip) =>
  callAs(ctx, trip[role].uid, operation, inputOf(trip));
const onBooking = (role, operation, terms = {}) =>
  calls(role, operation, ({ bookingId }) => ({ bookingId, ...terms }));
const book = calls('guest', 'bookStay', ({ order }) => order);
const requestId = randomUUID();

/**
 * `done` and `undone` are the only two ends that a fault may leave. `guest` and `host` in them are the notices that
 * each got from the act. A scenario with `wait` is a job, which has to finish on a later run whatever happens.
 */
export const scenarios = {
  book: {
    unbooked: true,
    act: book,
    undone: unbooked,
    done: { ...confirmed, guest: ['booking_confirmed'], host: ['booking_received'] },
  },
  request: {
    unbooked: true,
    byRequest: true,
    act: book,
    undone: unbooked,
    done: { ...requested, host: ['request_received'] },
  },
  accept: {
    byRequest: true,
    act: onBooking('host', 'answerRequest', { accept: true }),
    undone: requested,
    done: { ...confirmed, guest: ['booking_confirmed'] },
  },
  decline: {
    byRequest: true,
    act: onBooking('host', 'answerRequest', { accept: false }),
    undone: requested,
    done: closed('declined', ['request_declined']),
  },
  expire: {
    byRequest: true,
    wait: DAY + 1_000,
    act: jobs.expireRequests.run,
    done: closed('expired', ['request_expired'], ['request_expired']),
  },
  cancel: { act: onBooking('guest', 'cancelBooking'), undone: confirmed, done: refunded },
  'cancel as the host': {
    act: onBooking('host', 'cancelBooking', { reason: 'A pipe burst' }),
    undone: confirmed,
    done: { ...refunded, nights: 'taken', guest: ['cancelled', 'refunded'], host: [] },
  },
  refund: {
    act: onBooking('agent', 'refundAsStaff', {
      amount: 5_000,
      fundedBy: 'host',
      reason: 'No heating',
      requestId,
    }),
    undone: confirmed,
    done: { ...confirmed, onCard: 15_600, papers: [20_600, -5_000], guest: ['refunded'] },
  },
  'redeem a voucher': {
    unbooked: true,
    act: calls('guest', 'redeemVoucher', ({ offerId }) => ({ offerId, requestId })),
    undone: { points: 20_000, vouchers: 0 },
    done: { points: 17_500, vouchers: 1 },
  },
  'redeem cashback': {
    unbooked: true,
    arrange: ({ guest }) => guest.call('setPayoutDetails', BANK),
    act: calls('guest', 'redeemCashback', () => ({ points: 6_000, requestId })),
    undone: { points: 20_000, payouts: [] },
    done: { points: 14_000, payouts: [6_000] },
  },
  complete: {
    wait: 30 * DAY,
    act: jobs.completeStays.run,
    done: {
      status: 'completed',
      onCard: 20_600,
      points: 5_900,
      payouts: [32_000],
      guest: ['review'],
      host: [],
    },
  },
  'deliver an event': {
    unbooked: true,
    arrange: ({ guest, order }) => guest.call('bookStay', order),
    act: (ctx, { bookingId }) => triggers.onBookingEvent.run(ctx, { id: `${bookingId}_1` }).catch(() => {}),
    done: { ...confirmed, guest: ['booking_confirmed'], host: ['booking_received'], mails: 1 },
  },
  'delete an account': {
    byRequest: true,
    act: calls('guest', 'deleteAccount', () => ({})),
    undone: requested,
    done: { ...closed('cancelled', [], ['cancelled']), points: null },
  },
};
