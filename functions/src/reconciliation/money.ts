import pMap from 'p-map';
import { wasCaptured, type Booking } from '@domain/bookings/booking';
import { DAY, later } from '@domain/dates';
import { sumOf } from '@domain/money/amounts';
import { settle } from '@domain/money/refunds';
import { viaAdapter, type Context } from '../core/context';
import { pagesOf } from '../core/paging';
import { readAll, readQuery } from '../core/store';
import { belongingTo, idsIn, unless, type Invariant } from './invariant';

const lookUp = (ctx: Context, key: string) => viaAdapter(ctx, 'payments', (payments) => payments.lookUp(key));

const bookingsAt = async (ctx: Context, ids: string[]): Promise<Booking[]> =>
  (await readAll(ids.map((id) => ctx.store.bookings.doc(id)))).filter((booking) => booking !== undefined);

export const bookingsMatchTheProcessor: Invariant = {
  name: 'payments',
  subjects: (ctx) => idsIn(ctx.store.bookings),
  async check(ctx, ids) {
    const judge = async (booking: Booking) => {
      // The two sides differ, rightly, while a call is owed. That is a fault only when it goes on.
      if (booking.paymentOwedSince)
        return unless(booking.id, {
          payment_stuck: booking.paymentOwedSince > later(ctx.now(), -DAY).toISOString(),
        });
      const record = await lookUp(ctx, booking.paymentId);
      const wasConfirmed = booking.timeline.some(({ type }) => type === 'booked' || type === 'accepted');
      return unless(booking.id, {
        payment_differs:
          record?.status === booking.paymentStatus &&
          record.amount === booking.total &&
          record.currency === booking.currency &&
          record.refunded === settle(booking).refunded,
        status_unpaid:
          wasConfirmed === wasCaptured(booking) &&
          (booking.status === 'requested') === (booking.paymentStatus === 'authorized'),
      });
    };
    return (await pMap(await bookingsAt(ctx, ids), judge, { concurrency: 8 })).flat();
  },
};

export const chargesHaveBookings: Invariant = {
  name: 'payments',
  async *subjects(ctx) {
    const list = (from: string | null) => viaAdapter(ctx, 'payments', (payments) => payments.list(from));
    let cursor: string | null = null;
    do {
      const page = await list(cursor);
      yield page.records
        .filter(({ status }) => status === 'authorized' || status === 'captured')
        .map(({ key }) => key);
      cursor = page.next;
    } while (cursor);
  },
  async check(ctx, keys) {
    const holds = await readAll(keys.map((key) => ctx.store.holds.doc(key)));
    const bookings = await readAll(keys.map((key) => ctx.store.bookings.doc(key)));
    return keys.flatMap((key, index) =>
      unless(key, { charge_without_booking: Boolean(bookings[index] ?? holds[index]?.sweepAt) }),
    );
  },
};

/** The host's share comes from the payouts and the donation from its ledger, not from the booking that they follow. */
export const everyUnitIsPlaced: Invariant = {
  name: 'split',
  subjects: (ctx) => idsIn(ctx.store.bookings),
  async check(ctx, ids) {
    const bookings = (await bookingsAt(ctx, ids)).filter(wasCaptured);
    const underWay = await readQuery(belongingTo(ctx.store.bookingEvents, 'bookingId', ids));
    const payouts = await readQuery(belongingTo(ctx.store.payouts, 'bookingId', ids));
    const settlements = await readAll(bookings.map(({ id }) => ctx.store.settlements.doc(id)));

    return bookings.flatMap((booking, index) => {
      if (booking.paymentOwedSince || underWay.some(({ bookingId }) => bookingId === booking.id)) return [];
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
  subjects: (ctx) => idsIn(ctx.store.users),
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
