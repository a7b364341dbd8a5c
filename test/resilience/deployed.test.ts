import { once } from 'node:events';
import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';
import fc from 'fast-check';
import { initializeApp } from 'firebase-admin/app';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { DAY } from '@domain/dates';
import { jobs, triggers } from '@server/background';
import { pageOfGroup } from '@server/bookings/queries';
import { networkOf } from '@server/core/network';
import { createFunctions } from '@server/createFunctions';
import { serveFile } from '@server/fileRoutes';
import { missingIndexes } from '../support/indexes';
import { alterPayments, outcomeOf, unreachable } from './props';
import { openSample } from './sample/open';

let sample, functions, server;
const get = (path, options) => fetch(`http://127.0.0.1:${server.address().port}${path}`, options);

// The functions as they are deployed, with `files` behind the framework that serves it in production.
beforeAll(async () => {
  sample = await openSample();
  const { ctx, projectId } = sample.world;
  initializeApp({ projectId });
  ctx.ports.clock = async () => ctx.now();
  functions = createFunctions(ctx.ports, ctx.settings);
  http('files', functions.files);
  server = getTestServer('files').listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterEach(async () => expect(await sample.world.findings()).toEqual([]));
afterAll(() => server.close().closeAllConnections());

test('a photo is sent in one piece, with its length, for anyone to cache', async () => {
  const reply = await get(`/photos/${sample.ids.photo}/card`);
  const bytes = Buffer.from(await reply.arrayBuffer());
  expect(bytes.toString('latin1', 8, 12)).toBe('WEBP');
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-type': 'image/webp',
    'content-length': String(bytes.length),
    'cache-control': 'public, max-age=86400, immutable',
  });
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('an export is streamed to a caller who accepts %s, and never cached', async (accepted, encoding) => {
  const { url } = await sample.guest.call('exportMyData');
  const reply = await get(url, { headers: { 'accept-encoding': accepted } });
  expect(reply.headers.get('content-encoding')).toBe(encoding);
  expect(reply.headers.get('cache-control')).toBe('private, no-store');
  expect((await reply.json()).users).toMatchObject([{ displayName: 'Marlowe' }]);
});

test('a private file needs its own token, and files can only be read', async () => {
  const { url } = await sample.guest.call('exportMyData');
  for (const path of [
    '/account',
    '/account?token[a]=b',
    url.replace('account', `invoices/${sample.ids.past}`),
  ])
    expect((await get(path)).status, path).toBe(404);
  expect((await get(url, { method: 'POST' })).status).toBe(405);
});

test('any path with a made-up token is a photo or is not found', async () => {
  const { world, ids } = sample;
  const kinds = fc.constantFrom('photos', 'calendars', 'invoices', 'earnings', 'account', 'constructor', '');
  const parts = fc.oneof(
    fc.constantFrom(ids.photo, ids.listing, ids.past, 'card', 'null', 'null.ics', '2031'),
    fc.constantFrom('', '.', '..', '%2F', '__name__', 'x'.repeat(2_000)),
    fc.string({ unit: 'binary' }),
  );
  await fc.assert(
    fc.asyncProperty(kinds, fc.array(parts, { maxLength: 3 }), parts, async (kind, rest, token) => {
      const path = ['', kind, ...rest].join('/');
      const expected = path === `/photos/${ids.photo}/card` ? 'ok' : 'not_found';
      expect(await outcomeOf(serveFile(world.ctx, path, token))).toBe(expected);
    }),
    { seed: 8, numRuns: 2_000 },
  );
});

test('a refusal reaches the caller with its code and facts', async () => {
  const data = { operation: 'findPlaces', input: { text: 'x'.repeat(301) } };
  await expect(functions.search.run({ data, rawRequest: { get: () => undefined } })).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { code: 'invalid_input', field: 'text', limit: 300 },
  });
});

test.each([
  ['203.0.113.9', '203.0.113.9'],
  ['forged, 198.51.100.1, 203.0.113.9', '203.0.113.9'],
  ['2001:db8:0:7:aaaa:bbbb:cccc:dddd', '2001:db8:0:7::/64'],
  ['2001:0DB8::7:1:2:3:4', '2001:db8:0:7::/64'],
  ['::ffff:203.0.113.9', '::ffff:203.0.113.9'],
])('a visitor forwarded for %s is counted as %s', (header, network) => {
  expect(networkOf(header)).toBe(network);
});

test('triggers and daily jobs are retried', () => {
  for (const name of Object.keys(triggers)) expect(functions[name].__endpoint.eventTrigger.retry).toBe(true);
  for (const name of Object.keys(jobs))
    expect(functions[name].__endpoint.scheduleTrigger.schedule).toMatch(
      /^every (day 03:00|\d{1,2} minutes)$/,
    );
  expect(functions.completeStays.__endpoint.scheduleTrigger.retryConfig.retryCount).toBe(3);
});

test('a scheduled run that leaves a record undone counts as failed', async () => {
  sample.world.advance(DAY / 2);
  const heal = alterPayments(sample.world, () => ({ lookUp: unreachable }));
  await expect(functions.sweepHolds.run({})).rejects.toThrow('sweepHolds failed and will be retried');
  heal();
  await functions.sweepHolds.run({});
  expect(await sample.world.ctx.ports.payments.lookUp(sample.ids.held)).toMatchObject({ status: 'voided' });
});

test('a query of the server that has no index is caught', async () => {
  await pageOfGroup(sample.world.ctx, 'listing', sample.ids.listing, 'pending');
  const missing = [...missingIndexes].map((index) =>
    JSON.parse(index).fields.map(({ fieldPath }) => fieldPath),
  );
  missingIndexes.clear();
  expect(missing).toEqual([['listingId', 'status', 'requestExpiresAt']]);
});
