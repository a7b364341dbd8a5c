import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { rangeOf } from '@domain/bookings/stayRules';
import { jobs } from '@server/background';
import { need, readQuery } from '@server/core/store';
import { changeListing, writeListing } from '@server/listings/lifecycle';
import { markStale, refreshIndex } from '@server/search/upkeep';
import { callAs } from '../../dev/actors';
import { diceFrom } from '../../dev/seed/dice';
import { takeUsage } from '../support/meter';
import { berlin, indexOnly, publishInFull, randomStays } from '../support/sampleStays';
import { openWorld } from '../support/world';

const inBerlin = { ...berlin.pin, radiusKm: 25 };
const inCologne = { lat: 50.94, lng: 6.96, radiusKm: 25 };
const inParis = { lat: 48.86, lng: 2.35, radiusKm: 25 };
const bargains = { ...inBerlin, price: { currency: 'EUR', max: 100 } };

/** Berlin with some stays that can be changed, and more that are only in the index. */
async function openCity(changeable, others = 0) {
  const world = await openWorld();
  const host = await world.member();
  const stays = randomStays(diceFrom(21), changeable + others, [berlin], [host.uid], world.dates(0).checkIn);
  await indexOnly(world.ctx, stays.slice(changeable));
  await publishInFull(world.ctx, stays.slice(0, changeable));
  return {
    ...world,
    host,
    ids: stays.slice(0, changeable).map(({ id }) => id),
    count: async (search) => (await world.visitor.call('searchStays', search)).total,
    cutPrice: (id) => changeListing(world.ctx, id, () => ({ nightlyPrice: 100 })),
    stored: (collection) => readQuery(world.ctx.store[collection]),
  };
}

async function readsOf(world, search) {
  takeUsage();
  await world.visitor.call('searchStays', search);
  return takeUsage().reads;
}

test('an empty index finds nothing, and then the first stay to be published', async () => {
  const world = await openWorld();
  expect(await world.visitor.call('searchStays', inBerlin)).toEqual({ total: 0, stays: [], next: null });
  const id = await (await world.member()).publish();
  expect(await world.visitor.call('searchStays', { ...inBerlin, ...world.dates(10) })).toMatchObject({
    total: 1,
    stays: [{ id, nightlyPrice: 100_00, currency: 'EUR', total: 356_00 }],
  });
});

test('a head takes sixteen changes, and the seventeenth rewrites its pages', async () => {
  const city = await openCity(20);
  const version = async () => (await city.stored('searchPages'))[0].version;
  const first = await version();
  for (const [index, id] of city.ids.entries()) {
    await city.cutPrice(id);
    expect(await city.count(bargains)).toBe(index + 1);
    expect((await version()) === first).toBe(index < 16);
  }
  expect(await city.count(inBerlin)).toBe(20);
});

test('a region gains a head as it fills, and an instance that knew the old layout loses no stay', async () => {
  const city = await openCity(20, 1_230);
  expect(await city.stored('searchHeads')).toHaveLength(1);
  expect(await city.count(inBerlin)).toBe(1_250);

  await city.host.publish();
  await Promise.all(city.ids.map(city.cutPrice));
  expect(await city.stored('searchHeads')).toHaveLength(2);
  expect([await city.count(inBerlin), await city.count(bargains)]).toEqual([1_251, 20]);
});

test('forty changes to one head, from four instances at once, all show in the next search, and searches meanwhile lose no stay', async () => {
  const city = await openCity(40);
  const dates = city.dates(400);
  const instances = await Promise.all([1, 2, 3, 4].map(() => openWorld({ projectId: city.projectId })));
  let changing = true;
  const changes = Promise.all(
    city.ids.map((listingId, index) =>
      callAs(instances[index % 4].ctx, city.host.uid, 'setNights', {
        listingId,
        ...rangeOf(dates),
        blocked: true,
      }),
    ),
  ).finally(() => (changing = false));
  while (changing) expect(await city.count(inBerlin)).toBe(40);
  await changes;

  expect(await city.count({ ...inBerlin, ...dates })).toBe(0);
  expect(await city.stored('searchMarkers')).toEqual([]);
});

test('changes that wait together share one write, and a damaged record among them holds no other back', async () => {
  const { ctx, ids } = await openCity(10);
  const refreshAll = async () => {
    await ctx.db.runTransaction(async (tx) => ids.forEach((id) => markStale(ctx, tx, id)));
    takeUsage();
    return Promise.all(ids.map((id) => refreshIndex(ctx, id)));
  };
  expect(await refreshAll()).toEqual(Array(10).fill(true));
  expect(takeUsage().written['searchHeads/r23c32_0']).toBe(1);

  ids.length = 3;
  await ctx.store.listings.doc(ids[1]).update({ photos: null });
  expect(await refreshAll()).toEqual([true, false, true]);
});

test('the sweep finishes what a crash left, even for a stay that moved twice meanwhile', async () => {
  const { ctx, ids, count, stored } = await openCity(3);
  for (const { lat, lng } of [inCologne, inParis]) {
    await ctx.db.runTransaction(async (tx) => {
      const listing = await need(ctx.store.hostListings.doc(ids[0]), tx);
      writeListing(ctx, tx, listing, { ...listing, approxLat: lat, approxLng: lng });
    });
  }
  const counts = () => Promise.all([inBerlin, inCologne, inParis].map(count));
  expect(await counts()).toEqual([3, 0, 0]);

  await Promise.all([jobs.sweepMarkers.run(ctx), jobs.sweepMarkers.run(ctx)]);
  expect(await counts()).toEqual([2, 0, 1]);
  expect(await stored('searchMarkers')).toEqual([]);
});

test('nothing of a removed listing stays in the index', async () => {
  const { host, stored } = await openCity(3);
  const indexText = async () =>
    [
      JSON.stringify(await stored('searchHeads')),
      ...(await stored('searchPages')).map(({ bytes }) => gunzipSync(bytes)),
    ].join();
  const [{ id: listingId, title, approxLat }] = await stored('listings');
  const traces = async () => {
    const text = await indexText();
    return [listingId, title, approxLat].filter((fact) => text.includes(fact));
  };
  expect(await traces()).toHaveLength(3);
  await host.call('setListingStatus', { listingId, status: 'removed' });
  expect(await traces()).toEqual([]);
});

test('a warm search reads the directory and its own heads, whatever lies elsewhere or has just changed', async () => {
  const city = await openCity(1, 2_999);
  expect(await readsOf(city, inBerlin)).toBe(2 + 3 + 3);
  expect(await readsOf(city, inBerlin)).toBe(1 + 3);

  await indexOnly(
    city.ctx,
    randomStays(diceFrom(22), 1_500, [{ ...berlin, pin: inCologne }], ['host'], '2027-01-01'),
  );
  await city.cutPrice(city.ids[0]);
  expect(await readsOf(city, inBerlin)).toBe(1 + 3);
});
