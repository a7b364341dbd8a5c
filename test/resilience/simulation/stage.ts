import { dayNumber } from '@domain/dates';
import { sumOf, toMajor, totalsByCurrency } from '@domain/money/amounts';
import { readAll, readQuery } from '@server/core/store';
import { openWorld } from '../../support/world';
import { alterPayments, BANK, offerWith, unreachable } from '../props';
import { clockAt, LISTINGS, nightsFrom, soldNights, START, STARTING_POINTS, VOUCHER } from './model';

const tokyo = { city: 'Tokyo', countryCode: 'JP', pin: { lat: 35.6938, lng: 139.7034 } };

/** The real counterpart of a new model. Its clock stands still between waits, so deadlines are met exactly. */
export async function openStage() {
  const world = await openWorld();
  const stage = { world, now: START, processorIsDown: false, bookingIds: {}, listingIds: [] };
  world.ctx.now = () => new Date(stage.now);
  alterPayments(world, (payments) => ({
    void: (key) => (stage.processorIsDown ? unreachable() : payments.void(key)),
    refund: (...terms) =>
      payments.refund(...terms).then((record) => (stage.processorIsDown ? unreachable() : record)),
  }));

  stage.agent = await world.staff();
  stage.offerId = await offerWith(stage.agent, VOUCHER.cost, VOUCHER.codes);
  stage.people = await Promise.all(
    STARTING_POINTS.map(async (points) => {
      const person = await world.member();
      await Promise.all([person.givePoints(points), person.call('setPayoutDetails', BANK)]);
      return person;
    }),
  );
  for (const { host, kind, instant, price, cleaning, currency } of LISTINGS) {
    const [nightlyPrice, cleaningFee] = [price, cleaning].map((amount) => String(toMajor(amount, currency)));
    const draft = { kind, currency, nightlyPrice, cleaningFee, instantBook: instant };
    stage.listingIds.push(await stage.people[host].publish({ ...draft, ...(currency === 'JPY' && tokyo) }));
  }
  return stage;
}

const toCome = (model, listing, nights) =>
  [...new Set(nights)].filter((night) => night >= clockAt(model, listing).today).sort();

export const expectedState = (model, { bookingIds }) => ({
  points: model.people.map(({ gone, points }) => (gone ? null : points)),
  bookings: Object.fromEntries(
    model.bookings.map(({ key, status, total, back, hostShare }) => [
      bookingIds[key],
      { status, total, refunded: back.total, hostShare },
    ]),
  ),
  listings: model.listings.map(({ status, reviews, blocked }, index) => ({
    status,
    reviews,
    taken: toCome(model, index, [...blocked, ...soldNights(model, index)]),
  })),
});

export async function actualState(stage) {
  const { store } = stage.world.ctx;
  const [users, bookings, listings, calendars] = await Promise.all([
    readAll(stage.people.map(({ uid }) => store.users.doc(uid))),
    readQuery(store.bookings),
    readAll(stage.listingIds.map((id) => store.hostListings.doc(id))),
    readAll(stage.listingIds.map((id) => store.calendars.doc(id))),
  ]);
  const nightsOf = ({ startDate, endDate }) =>
    nightsFrom(dayNumber(startDate), dayNumber(endDate) - dayNumber(startDate));
  return {
    points: users.map((user) => (!user || user.deletionRequestedAt ? null : user.pointsBalance)),
    bookings: Object.fromEntries(
      bookings.map(({ id, status, total, refunds, subtotal, cleaningFee }) => [
        id,
        {
          status,
          total,
          refunded: sumOf(refunds, ({ amount }) => amount),
          hostShare: subtotal + cleaningFee - sumOf(refunds, ({ fromHost }) => fromHost),
        },
      ]),
    ),
    listings: listings.map(({ status, ratingCounts }, index) => ({
      status,
      reviews: sumOf(ratingCounts, Number),
      taken: toCome(stage, index, calendars[index].blocks.flatMap(nightsOf)),
    })),
  };
}

const totalsOf = (items, amountOf) =>
  Object.fromEntries(
    totalsByCurrency(items.map((item) => ({ currency: item.currency, amount: amountOf(item) }))).map(
      ({ currency, amount }) => [currency, amount],
    ),
  );

export function expectedBooks(model) {
  const charged = model.bookings
    .filter((booking) => booking.charged)
    .map((booking) => ({ ...booking, currency: LISTINGS[booking.listing].currency }));
  return {
    keptByProcessor: totalsOf(charged, ({ total, back }) => total - back.total),
    shownToHosts: totalsOf(charged, ({ hostShare }) => hostShare),
    donated: totalsOf(charged, ({ status, total, back, donation }) =>
      status !== 'confirmed' && back.total < total ? donation : 0,
    ),
    codesIssued: VOUCHER.codes.length - model.vouchers,
  };
}

export async function actualBooks({ world, people, agent }) {
  const { records } = await world.ctx.ports.payments.list(null);
  const earnings = await Promise.all(
    [2031, 2032].flatMap((year) => people.slice(0, 2).map((host) => host.call('getEarnings', { year }))),
  );
  return {
    keptByProcessor: totalsOf(records, ({ status, amount, refunded }) =>
      status === 'captured' ? amount - refunded : 0,
    ),
    shownToHosts: totalsOf(
      earnings.flatMap(({ rows }) => rows),
      ({ expected, due, paid }) => expected + due + paid,
    ),
    donated: totalsOf((await agent.call('listDonations')).totals, ({ amount }) => amount),
    codesIssued: (await world.ctx.store.vouchers.where('status', '==', 'issued').get()).size,
  };
}
