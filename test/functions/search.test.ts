import { beforeAll, describe, expect, test } from 'vitest';
import { HOUR } from '@domain/dates';
import { sumOf } from '@domain/money/amounts';
import { sortOrders } from '@domain/search/search';
import { diceFrom } from '../../dev/seed/dice';
import { bruteForce, countInView, expectedCards } from '../support/bruteForce';
import { openMarket } from '../support/market';
import { pointAround, randomSearch } from '../support/randomSearch';
import { berlin, indexOnly, randomStays } from '../support/sampleStays';
import { openWorld } from '../support/world';

const NOW = '2027-06-01T09:10:00Z';
const TODAY = NOW.slice(0, 10);
// Louth lies across the line between two regions of the index, and Auckland's day starts ten hours before Berlin's.
const louth = { pin: { lat: 53.3, lng: -0.01 }, city: 'Louth', countryCode: 'GB' };
const auckland = { pin: { lat: -36.9, lng: 174.78 }, city: 'Auckland', countryCode: 'NZ' };
const sites = [berlin, louth, auckland];

async function everyPage(world, search, cursor = null) {
  const { total, stays, next } = await world.visitor.call('searchStays', { ...search, cursor });
  return { total, stays: next ? [...stays, ...(await everyPage(world, search, next)).stays] : stays };
}

async function expectSameAsScan(world, stays, search) {
  const found = bruteForce(stays, search, world.ctx.now());
  expect(await everyPage(world, search), JSON.stringify(search)).toEqual({
    total: found.length,
    stays: expectedCards(found, search),
  });
  return found.length;
}

test('results, order and count match a brute-force scan while stays are edited, moved, paused and booked', async () => {
  const [world, dice] = [await openWorld({ now: NOW }), diceFrom(11)];
  const host = await world.member();
  const market = await openMarket(world.ctx, dice, randomStays(dice, 150, sites, [host.uid], TODAY), sites);
  const totals = [];
  for (let round = 0; round < 90; round += 1) {
    if (round % 2) await market.change();
    if (round % 3 === 0) world.advance(HOUR);
    const search = randomSearch(dice, dice.oneOf(sites).pin, world.dates(0).checkIn);
    totals.push(await expectSameAsScan(world, market.known.values(), search));
  }
  expect(Math.min(...totals)).toBe(0);
  expect(Math.max(...totals)).toBeGreaterThan(40);
  for (const { pin } of sites)
    await expectSameAsScan(world, market.known.values(), { ...pin, radiusKm: 25, ...world.dates(20, 7) });
});

describe('in a world that holds still', () => {
  const dice = diceFrom(12);
  const farPlaces = {
    'the antimeridian': { lat: -16.8, lng: 180 },
    'the North Pole': { lat: 89.95, lng: 10 },
    'the South Pole': { lat: -89.95, lng: -170 },
    'a corner of four regions in the far north': { lat: 84, lng: 18 },
  };
  let world, stays;
  const clustersFor = async (search, view) =>
    (await world.visitor.call('mapStays', { ...search, view })).clusters;

  beforeAll(async () => {
    world = await openWorld({ now: NOW });
    const far = Object.values(farPlaces).map((pin) => ({ pin, city: 'Far', countryCode: 'FJ' }));
    const szczecin = { pin: { lat: 53.43, lng: 14.55 }, city: 'Szczecin', countryCode: 'PL' };
    stays = await indexOnly(world.ctx, randomStays(dice, 240, [...sites, szczecin, ...far], ['host'], TODAY));
  });

  test.each(Object.entries(farPlaces))('a search reaches across %s', async (_, centre) => {
    expect(await expectSameAsScan(world, stays, { ...centre, radiusKm: 16 })).toBeGreaterThan(15);
    for (const radiusKm of [4, 8, 15, 30, 700, 5_000])
      await expectSameAsScan(world, stays, {
        ...pointAround(dice, centre, radiusKm),
        radiusKm,
        sort: 'distance',
      });
  });

  test('a search of a country leaves out its neighbour in the same region', async () => {
    const search = { ...berlin.pin, radiusKm: 1_500, countryCode: 'PL' };
    await expectSameAsScan(world, stays, search);
    expect(new Set((await everyPage(world, search)).stays.map(({ city }) => city))).toEqual(
      new Set(['Szczecin']),
    );
  });

  test.each(sortOrders)('stays in three currencies page in the order %s', async (sort) => {
    expect(await expectSameAsScan(world, stays, { ...berlin.pin, radiusKm: 1_500, sort })).toBeGreaterThan(
      60,
    );
  });

  test.each([
    ['part of a city', berlin.pin, { south: 52.48, west: 13.3, north: 52.56, east: 13.45 }],
    ['a continent', berlin.pin, { south: 35, west: -10, north: 65, east: 30 }],
    ['the whole world', berlin.pin, { south: -90, west: -180, north: 90, east: 180 }],
    [
      'the antimeridian',
      { lat: -16.8, lng: -180 },
      { south: -17, west: 179.95, north: -16.6, east: -179.95 },
    ],
  ])('clusters over %s add up to the stays in view', async (_, centre, view) => {
    const search = { ...centre, radiusKm: 5_000, amenities: ['wifi'], ...world.dates(10) };
    const clusters = await clustersFor(search, view);
    expect(sumOf(clusters, ({ count }) => count)).toBe(
      countInView(bruteForce(stays, search, world.ctx.now()), view),
    );
    expect(clusters.length).toBeGreaterThan(1);
    expect(
      countInView(
        clusters.map(({ lat, lng }) => ({ approxLat: lat, approxLng: lng })),
        view,
      ),
    ).toBe(clusters.length);
    for (const { lat, lng, stays: cards } of clusters.filter(({ count }) => count === 1))
      expect(cards).toMatchObject([{ approxLat: lat, approxLng: lng }]);
  });

  test('stays at one address come as one cluster with their true count and the ten cheapest cards', async () => {
    const pin = { lat: 38.7, lng: -9.1 };
    const rooms = randomStays(dice, 14, [berlin], ['host'], TODAY).map((stay, index) => ({
      ...stay,
      draft: { ...stay.draft, pin, nightlyPrice: String(14 - index) },
    }));
    await indexOnly(world.ctx, rooms);
    const clusters = await clustersFor(
      { ...pin, radiusKm: 5 },
      { south: 38.6, west: -9.2, north: 38.7, east: -9.1 },
    );
    expect(clusters).toMatchObject([{ ...pin, count: 14 }]);
    expect(clusters[0].stays.map((card) => card.nightlyPrice / 100)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test.each([
    ['dates_invalid', { checkIn: '2027-07-01' }],
    ['dates_invalid', { checkIn: '2027-07-02', checkOut: '2027-07-02' }],
    ['invalid_input', { cursor: 'soon|abc' }],
  ])('refuses with %s when given %j', async (code, input) => {
    await expect(
      world.visitor.call('searchStays', { ...berlin.pin, radiusKm: 25, ...input }),
    ).rejects.toMatchObject({ code });
  });
});

test('a stay that leaves between two pages makes no other repeat or go missing', async () => {
  const [world, dice] = [await openWorld({ now: NOW }), diceFrom(13)];
  const host = await world.member();
  await openMarket(world.ctx, dice, randomStays(dice, 45, [berlin], [host.uid], TODAY), sites);
  const search = { ...berlin.pin, radiusKm: 25 };
  const before = await everyPage(world, search);
  const { stays, next } = await world.visitor.call('searchStays', search);
  await host.call('setListingStatus', { listingId: stays[19].id, status: 'paused' });
  expect(await everyPage(world, search, next)).toEqual({ total: 44, stays: before.stays.slice(20) });
});
