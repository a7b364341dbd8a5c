import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { dateOfDay } from '@domain/dates';
import { jobs } from '@server/background';
import { clockAt, LISTINGS, priceOf, STARTING_POINTS } from './model';

const oneOf = fc.constantFrom;
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const actor = fc.nat(STARTING_POINTS.length - 1);
const nights = fc.integer({ min: 1, max: 3 });

const racers = [
  step(36, 'book', {
    actor: oneOf(0, 1, 2, 2, 2, 3, 3, 4),
    nights,
    offered: oneOf(0, 0, 0, 0, 777, 777, 5_001, 15_000),
    card: oneOf(...Array(8).fill('test-ok'), 'test-declined', 'test-capture-fails'),
  }),
  step(10, 'answer', { accept: oneOf(true, true, false) }),
  step(10, 'cancel', { by: oneOf('guest', 'guest', 'host', 'staff') }),
  step(7, 'refund', { share: oneOf(0.1, 0.6, 1, 1.1), fundedBy: oneOf('host', 'platform') }),
  step(5, 'review', { rating: fc.integer({ min: 1, max: 5 }) }),
  step(3, 'voucher', { actor }),
  step(3, 'cashback', { actor, points: oneOf(4_999, 5_000, 6_000) }),
  step(3, 'setNights', { nights, blocked: fc.boolean() }),
  step(2, 'setStatus', { status: oneOf('paused', 'published', 'published', 'published') }),
  step(9, 'job', { name: oneOf('expireRequests', 'completeStays') }),
  step(6, 'job', { name: oneOf(...Object.keys(jobs)) }),
  step(2, 'payOut'),
];
const loners = [
  step(12, 'wait', { hours: oneOf(0.25, 5, 14, 24, 24, 72, 170) }),
  step(2, 'outage', { down: fc.boolean() }),
  // The hosts stay, so that a world does not run out of things to do.
  step(1, 'leave', { actor: oneOf(3, 4) }),
];

/** One step, or several at once. Steps of a turn aim at the same listing, dates and booking, so that they collide. */
export const turns = fc.record({
  aim: fc.record({ listing: fc.nat(LISTINGS.length - 1), inDays: fc.nat(11), choice: fc.nat(999) }),
  wishes: fc.oneof(
    { weight: 11, arbitrary: fc.tuple(fc.oneof(...racers, ...loners)) },
    { weight: 1, arbitrary: fc.array(fc.oneof(...racers), { minLength: 2, maxLength: 3 }) },
  ),
});

const likelyStatuses = {
  answer: ['requested'],
  review: ['completed'],
  refund: ['confirmed', 'completed'],
  cancel: ['requested', 'confirmed'],
};

/** Mostly a booking on which the step can work, and now and then any. */
function bookingFor(model, wishes, choice) {
  const statuses = wishes.map(({ kind }) => likelyStatuses[kind]).find(Boolean) ?? [];
  const likely = model.bookings.filter(({ status }) => statuses.includes(status));
  const pool = likely.length && choice % 5 ? likely : model.bookings;
  return pool[Math.floor(choice / 5) % pool.length];
}

/** Fills a turn's wishes in with the people, dates and amounts that they mean in the world as it stands. */
export function stepsOf(model, { aim: { listing, inDays, choice }, wishes }) {
  const booking = bookingFor(model, wishes, choice);
  const place = { listing, first: clockAt(model, listing).today + inDays };
  return wishes.map((wish) => {
    if (!likelyStatuses[wish.kind]) return { ...wish, ...place, key: randomUUID() };
    if (!booking)
      return { kind: 'book', actor: 2, nights: 2, offered: 0, card: 'test-ok', ...place, key: randomUUID() };
    const role = wish.by ?? { answer: 'host', review: 'guest' }[wish.kind];
    return {
      ...wish,
      key: booking.key,
      actor: { guest: booking.guest, host: LISTINGS[booking.listing].host }[role],
      ...(wish.share && {
        amount: Math.max(1, Math.round((booking.total - booking.back.total) * wish.share)),
      }),
    };
  });
}

async function payOut(agent) {
  const payoutIds = (await agent.call('listPayouts', { status: 'due' })).items.map(({ id }) => id);
  if (payoutIds.length === 0) return;
  await agent.call('exportPayouts', { payoutIds });
  await agent.call('markPayoutsPaid', { payoutIds });
}

/** Takes the step through the real operation or job. */
export async function perform(stage, step) {
  const { world, people, agent, listingIds, bookingIds } = stage;
  const { call } = people[step.actor] ?? agent;
  const [bookingId, listingId, requestId] = [bookingIds[step.key], listingIds[step.listing], randomUUID()];
  const asHost = (name, input) => people[LISTINGS[step.listing].host].call(name, { listingId, ...input });
  const [start, end] = step.nights ? [dateOfDay(step.first), dateOfDay(step.first + step.nights)] : [];
  const { accept, amount, fundedBy, rating, points, blocked, status } = step;
  const reason = 'Plans changed';
  await {
    async book() {
      const { booking } = await call('bookStay', {
        ...{ listingId, requestId, checkIn: start, checkOut: end, guests: 1, redeemPoints: step.offered },
        expectedTotal: priceOf(step.listing, step.nights, step.offered).total,
        payment: { method: 'card', token: step.card },
      });
      bookingIds[step.key] = booking.id;
    },
    answer: () => call('answerRequest', { bookingId, accept }),
    cancel: () => call(step.by === 'staff' ? 'cancelAsStaff' : 'cancelBooking', { bookingId, reason }),
    refund: () => call('refundAsStaff', { bookingId, amount, fundedBy, reason, requestId }),
    review: () => call('writeReview', { bookingId, rating }),
    voucher: () => call('redeemVoucher', { offerId: stage.offerId, requestId }),
    cashback: () => call('redeemCashback', { points, requestId }),
    setNights: () => asHost('setNights', { startDate: start, endDate: end, blocked }),
    setStatus: () => asHost('setListingStatus', { status }),
    leave: () => call('deleteAccount'),
    job: () => jobs[step.name].run(world.ctx),
    payOut: () => world.deliverEvents().then(() => payOut(agent)),
    wait: () => (stage.now += step.hours * 3_600_000),
    outage: () => (stage.processorIsDown = step.down),
  }[step.kind]();
}
