import { expect, test } from 'vitest';
import { FORMAT_VERSION } from '@domain/limits';
import { serveFile } from '@server/fileRoutes';
import { fieldOverrides } from '../../firestore.indexes.json';
import { overrideOf } from '../support/indexes';
import { sweepLater } from './faults/trip';
import { outcomeOf } from './props';
import { dump } from './sample/documents';
import { documents } from './sample/format-1.json';
import { openSample } from './sample/open';

const saved = Object.entries(documents).map(([path, data]) => ({ collection: path.split('/').at(-2), data }));
const collectionsOf = (rows) => [...new Set(rows.map(({ collection }) => collection))].sort();

test('the sample holds every collection, in format 1', async () => {
  const ours = saved.filter(({ collection }) => collection !== 'devPayments');
  expect(collectionsOf(ours)).toEqual(Object.keys((await openSample()).world.ctx.store).sort());
  expect(collectionsOf(ours.filter(({ data }) => data.v !== 1))).toEqual([]);
});

test('format 1 reads as it was saved', async () => {
  const { world, ids, guest, host } = await openSample();
  expect(await guest.call('getBooking', { bookingId: ids.upcoming })).toMatchObject({
    booking: { status: 'confirmed', checkIn: '2031-03-01', total: 20_600, refunds: [{ amount: 1_000 }] },
    other: { name: 'Rosalind' },
    arrival: { address: 'Hidden Lane 7, 10999 Berlin' },
  });
  expect(await guest.call('getRewards')).toMatchObject({ balance: 8_400, givenByMe: [{ amount: 360 }] });
  expect((await guest.call('listMyVouchers')).items).toMatchObject([{ partnerName: 'Sample Rail' }]);
  expect(await guest.call('getThread', { threadId: ids.upcoming })).toMatchObject({ unread: 1 });
  expect((await host.call('getEarnings', { year: 2031 })).rows).toMatchObject([
    { month: '2031-01', due: 32_000 },
    { month: '2031-03', expected: 32_000 },
  ]);
  expect((await host.call('openDraft', { listingId: ids.listing })).draft.nightlyPrice).toBe('100');
  const inMarch = { lat: 52.5, lng: 13.4, radiusKm: 10, checkIn: '2031-03-02', checkOut: '2031-03-03' };
  expect((await world.visitor.call('searchStays', inMarch)).stays).toMatchObject([{ id: ids.byRequest }]);
  expect((await world.visitor.call('listReviews', { listingId: ids.listing })).items).toMatchObject([
    { rating: 5, text: 'Calm and kind' },
  ]);
  const { pdfUrl } = await guest.call('openInvoice', { invoiceId: ids.past });
  expect(String((await serveFile(world.ctx, ...pdfUrl.split('?token='))).body)).toMatch(/^%PDF/);
  expect(await world.findings()).toEqual([]);
});

test('work that format 1 left unfinished is finished, and its bookings go on', async () => {
  const { world, ids, guest, host } = await openSample();
  await host.call('answerRequest', { bookingId: ids.requested, accept: true });
  const { refund } = await guest.call('cancelBooking', { bookingId: ids.upcoming });
  await sweepLater(world);

  expect(refund).toEqual({ amount: 19_600, points: 15_000 });
  expect((await guest.call('listTrips', { group: 'upcoming' })).items).toMatchObject([{ id: ids.requested }]);
  expect(await world.ctx.ports.payments.lookUp(ids.held)).toMatchObject({ status: 'voided' });
  expect(await world.findings()).toEqual([]);
});

test('a block that does not say where it was made holds, and can be lifted', async () => {
  const { ids, stranger } = await openSample();
  const ask = () => stranger.call('askHost', { listingId: ids.listing });
  const threadId = saved.find(({ data }) => data.pairId && data.memberIds[0] === ids.stranger).data.id;
  expect(await outcomeOf(ask())).toBe('cannot_message');
  expect(await stranger.call('getThread', { threadId })).toMatchObject({
    blockedByMe: true,
    canWrite: false,
  });
  await stranger.call('setBlocked', { threadId, blocked: false });
  expect(await ask()).toEqual({ threadId });
});

test('a document of a later format is refused and left as it is', async () => {
  const { world, ids, guest } = await openSample();
  const path = `bookings/${ids.upcoming}`;
  await world.ctx.db.doc(path).update({ v: FORMAT_VERSION + 1 });

  for (const operation of ['getBooking', 'cancelBooking'])
    expect(await outcomeOf(guest.call(operation, { bookingId: ids.upcoming }))).toBe('unexpected');
  expect((await dump(world.ctx))[path]).toEqual({ ...documents[path], v: FORMAT_VERSION + 1 });
  expect(await world.findings()).toContainEqual({
    invariant: 'payments',
    subjectId: ids.upcoming,
    problem: 'not_checked',
  });
});

test('exactly the collections whose documents expire have a TTL policy, on a timestamp', () => {
  const expiring = saved.filter(({ data }) => 'expireAt' in data);
  const policies = fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expireAt');
  expect(policies.map(({ collectionGroup }) => collectionGroup).sort()).toEqual(collectionsOf(expiring));
  expect(expiring.filter(({ data }) => !data.expireAt.$time)).toEqual([]);
});

test('bytes and bulky values are left out of the indexes', () => {
  const indexed = saved.flatMap(({ collection, data }) =>
    Object.entries(data)
      .filter(([, value]) => value?.$bytes || JSON.stringify(value).length > 250)
      .filter(([field]) => overrideOf(collection, field)?.indexes.length !== 0)
      .map(([field]) => `${collection}.${field}`),
  );
  expect([...new Set(indexed)]).toEqual([]);
});
