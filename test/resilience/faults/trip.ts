import { MINUTE } from '@domain/dates';
import { derivedId } from '@server/core/ids';
import { read, readQuery } from '@server/core/store';
import { outboxOf } from '../../../dev/stand-ins/outbox';
import { openWorld } from '../../support/world';

/** A world with one listing, at a fixed date. */
export async function openScene({ byRequest = false } = {}) {
  const world = await openWorld({ now: '2031-01-10T10:00:00Z' });
  const [host, agent] = await Promise.all([world.member('Robin'), world.staff()]);
  return { world, host, agent, listingId: await host.publish({ instantBook: !byRequest }) };
}

/** A new guest with 20,000 points, and their order for three nights, not yet sent. */
export async function planTrip(scene, inDays = 20, changes = {}) {
  const guest = await scene.world.member();
  await guest.givePoints(20_000);
  const order = await guest.order(scene.listingId, {
    ...scene.world.dates(inDays),
    redeemPoints: true,
    ...changes,
  });
  return { ...scene, guest, order, bookingId: derivedId(guest.uid, order.requestId) };
}

export async function bookTrip(...terms) {
  const trip = await planTrip(...terms);
  await trip.guest.call('bookStay', trip.order);
  return trip;
}

/** Long enough for a hold to lapse, then every job once. */
export async function sweepLater(world) {
  world.advance(16 * MINUTE);
  await world.runJobs();
}

/** Delivers and forgets what has been said so far, so that a test sees only the notices that follow. */
export async function clearNotices(world) {
  await world.deliverEvents();
  const { docs } = await world.ctx.store.notices.get();
  await docs.reduce((batch, { ref }) => batch.delete(ref), world.ctx.db.batch()).commit();
}

/** What became of some trips of one scene: to the booking, the card, the points, the nights and the people. */
export async function endsOf(trips) {
  const [{ world, listingId, host }] = trips;
  const { store, ports, db } = world.ctx;
  const [{ blocks }, { records }, mails, bookings, users, invoices, notices, vouchers, payouts] =
    await Promise.all([
      read(store.calendars.doc(listingId)),
      ports.payments.list(null),
      readQuery(outboxOf(db)),
      ...['bookings', 'users', 'invoices', 'notices', 'vouchers', 'payouts'].map((name) =>
        readQuery(store[name]),
      ),
    ]);
  return trips.map(({ bookingId, guest }) => {
    const isOfTrip = (record) => record.bookingId === bookingId;
    const toldTo = ({ uid }) =>
      notices.flatMap((notice) => (isOfTrip(notice) && notice.userId === uid ? [notice.kind] : [])).sort();
    const { status, amount, refunded } = records.find(({ key }) => key === bookingId) ?? {};
    return {
      status: bookings.find(({ id }) => id === bookingId)?.status ?? null,
      onCard: { authorized: 'reserved', captured: amount - refunded }[status] ?? 0,
      points: users.find(({ id }) => id === guest.uid)?.pointsBalance ?? null,
      nights: blocks.some(isOfTrip) ? 'taken' : 'free',
      papers: invoices.flatMap((paper) => (isOfTrip(paper) ? [paper.amount] : [])).sort((a, b) => b - a),
      vouchers: vouchers.filter(({ userId }) => userId === guest.uid).length,
      payouts: payouts
        .flatMap((payout) => (isOfTrip(payout) || payout.userId === guest.uid ? [payout.amount] : []))
        .sort((a, b) => a - b),
      mails: mails.filter(({ to }) => to === guest.email).length,
      guest: toldTo(guest),
      host: toldTo(host),
    };
  });
}

export const endOf = async (trip) => (await endsOf([trip]))[0];
