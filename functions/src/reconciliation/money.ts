import pMap from 'p-map';
import { wasCaptured, type Booking } from '@domain/bookings/booking';
import { DAY, later, type Instant } from '@domain/dates';
import { sumOf } from '@domain/money/amounts';
import { settle } from '@domain/money/refunds';
import { holdsMoney, lookUpPayment } from '../bookings/processor';
import { viaAdapter, type Context } from '../core/context';
import { pagesOf } from '../core/paging';
import { readAll, readExisting, readQuery } from '../core/store';
import type { PaymentRecord } from '../ports/payments';
import { belongingTo, idsIn, unless, type Invariant } from './invariant';

const FAILURES_WHEN_STUCK = 3;

const isRecent = (ctx: Context, moment: Instant) => moment > later(ctx.now(), -DAY).toISOString();

function agrees(booking: Booking, record: PaymentRecord | null): boolean {
  if (record?.amount !== booking.total || record.currency !== booking.currency) return false;
  // A capture that landed after its request had been given up is handed straight back.
  if (booking.paymentStatus === 'voided' && record.status === 'refunded') return true;
  return record.status === booking.paymentStatus && record.refunded === settle(booking).refunded;
}

export const bookingsMatchTheProcessor: Invariant = {
  name: 'payments',
  subjects: idsIn('bookings'),
  async check(ctx, ids) {
    const judge = async (booking: Booking) => {
      // The two sides differ, rightly, while a call is owed. That is a fault only when it goes on.
      if (booking.paymentOwedSince)
        return unless(booking.id, { payment_stuck: isRecent(ctx, booking.paymentOwedSince) });
      const record = await lookUpPayment(ctx, booking.paymentId);
      const wasConfirmed = booking.timeline.some(({ type }) => type === 'booked' || type === 'accepted');
      return unless(booking.id, {
        payment_differs: agrees(booking, record),
        status_unpaid:
          wasConfirmed === wasCaptured(booking) &&
          (booking.status === 'requested') === (booking.paymentStatus === 'authorized'),
      });
    };
    return (await pMap(await readExisting(ctx.store.bookings, ids), judge, { concurrency: 8 })).flat();
  },
};

export const chargesHaveBookings: Invariant = {
  name: 'payments',
  async *subjects(ctx, after) {
    const list = (from: string | null) => viaAdapter(ctx, 'payments', (payments) => payments.list(from));
    let cursor = after || null;
    do {
      const page = await list(cursor);
      cursor = page.next;
      yield { ids: page.records.filter(holdsMoney).map(({ key }) => key), next: cursor };
    } while (cursor);
  },
  async check(ctx, keys) {
    const holds = await readAll(keys.map((key) => ctx.store.holds.doc(key)));
    const bookings = await readAll(keys.map((key) => ctx.store.bookings.doc(key)));
    const unexplained = keys.filter((_, index) => !bookings[index] && !holds[index]?.sweepAt);
    const judge = async (key: string) =>
      unless(key, { charge_without_booking: !holdsMoney(await lookUpPayment(ctx, key)) });
    return (await pMap(unexplained, judge, { concurrency: 8 })).flat();
  },
};

export const holdsGetSettled: Invariant = {
  name: 'payments',
  subjects: idsIn('holds'),
  async check(ctx, ids) {
    const holds = await readAll(ids.map((id) => ctx.store.holds.doc(id)));
    const judge = async (id: string, index: number) => {
      const hold = holds[index];
      if (!hold?.sweepAt || isRecent(ctx, hold.sweepAt)) return [];
      return unless(id, {
        payment_stuck: hold.state !== 'open' && !holdsMoney(await lookUpPayment(ctx, id)),
      });
    };
    return (await pMap(ids, judge, { concurrency: 8 })).flat();
  },
};

/** The host's share comes from the payouts and the donation from its ledger, not from the booking that they follow. */
export const everyUnitIsPlaced: Invariant = {
  name: 'split',
  subjects: idsIn('bookings'),
  async check(ctx, ids) {
    const bookings = await readExisting(ctx.store.bookings, ids);
    const underWay = await readQuery(belongingTo(ctx.store.bookingEvents, 'bookingId', ids));
    const payouts = await readQuery(belongingTo(ctx.store.payouts, 'bookingId', ids));
    const settlements = await readAll(bookings.map(({ id }) => ctx.store.settlements.doc(id)));

    return bookings.flatMap((booking, index) => {
      const events = underWay.filter(({ bookingId }) => bookingId === booking.id);
      if (events.length || booking.paymentOwedSince || !wasCaptured(booking))
        return unless(booking.id, {
          event_stuck: events.every(({ failures = 0 }) => failures < FAILURES_WHEN_STUCK),
        });
      const { refunded, donation, platformPart } = settle(booking);
      const toHost =
        (settlements[index]?.expected ?? 0) +
        sumOf(
          payouts.filter(({ bookingId }) => bookingId === booking.id),
          ({ amount }) => amount,
        );
      const donated = booking.status === 'confirmed' ? donation : (settlements[index]?.donation ?? 0);
      return unless(booking.id, {
        parts_differ:
          refunded <= booking.total && booking.total === refunded + toHost + donated + platformPart,
      });
    });
  },
};

export const balancesMatchLedgers: Invariant = {
  name: 'points',
  subjects: idsIn('users'),
  async check(ctx, ids) {
    const users = await readAll(ids.map((id) => ctx.store.users.doc(id)));
    const sums = new Map<string, number>();
    for await (const docs of pagesOf(belongingTo(ctx.store.pointsEntries, 'userId', ids), 1_000)) {
      for (const { userId, delta } of docs.map((doc) => doc.data()))
        sums.set(userId, (sums.get(userId) ?? 0) + delta);
    }
    return users.flatMap((user) =>
      user && !user.deletionRequestedAt
        ? unless(user.id, { balance_differs: user.pointsBalance === (sums.get(user.id) ?? 0) })
        : [],
    );
  },
};
