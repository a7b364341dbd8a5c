import { randomBytes } from 'node:crypto';
import { lookup } from 'node:dns';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { createFeedFetcher, fetchFeed } from './fetch';

const LIMIT = 2 * 1024 * 1024;
const psk = randomBytes(32);
/** A shared key gives real TLS with no certificate to make. */
const tls = { ciphers: 'PSK-AES128-GCM-SHA256', maxVersion: 'TLSv1.2' };
/** Every name resolves to the test's own server. */
const toOwnServer = {
  ...tls,
  pskCallback: () => ({ psk, identity: 'test' }),
  checkServerIdentity: () => undefined,
  lookup: (_, options, done) => lookup('127.0.0.1', options, done),
};
const asIfPublic = {
  ...toOwnServer,
  allowPrivateIPAddress: true,
  filter: (_, { host }) => host === 'feed.test',
};
const fetchOwn = createFeedFetcher(asIfPublic);

async function serve(answer) {
  const paths: string[] = [];
  const server = createServer({ ...tls, pskCallback: () => psk }, (request, response) => {
    paths.push(request.url);
    answer(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `https://feed.test:${server.address().port}/`, paths };
}

const redirect = (response, location: string) => response.writeHead(302, { location }).end();

test('gives the text of a compressed feed at a webcal address', async () => {
  const { url } = await serve((response) =>
    response.setHeader('content-encoding', 'gzip').end(gzipSync('\uFEFFRéservée')),
  );
  expect(await fetchOwn(url.replace('https', 'webcal'))).toBe('Réservée');
});

test('asks nothing of a loopback address, or of a name that resolves to one', async () => {
  const { url, paths } = await serve((response) => response.end());
  await expect(fetchFeed(url.replace('feed.test', '127.0.0.1'))).rejects.toThrow('feed_not_public');
  await expect(createFeedFetcher(toOwnServer)(url)).rejects.toThrow('feed_not_public');
  expect(paths).toEqual([]);
});

test.each(['https://127.0.0.1', 'https://private.test', 'http://127.0.0.1'])(
  'refuses a redirect to %s',
  async (origin) => {
    const { url, paths } = await serve((response, { socket }) =>
      redirect(response, `${origin}:${socket.localPort}/next`),
    );
    await expect(fetchOwn(url)).rejects.toThrow('feed_not_public');
    expect(paths).toEqual(['/']);
  },
);

test('sends no credentials that a redirect names', async () => {
  const { url } = await serve((response, { url, socket, headers }) =>
    url === '/'
      ? redirect(response, `https://user:secret@feed.test:${socket.localPort}/next`)
      : response.end(headers.authorization ?? 'none'),
  );
  expect(await fetchOwn(url)).toBe('none');
});

test('follows three redirects and no more', async () => {
  const { url } = await serve((response, request) => {
    const left = Number(request.url.slice(1));
    return left > 0 ? redirect(response, `/${left - 1}`) : response.end('arrived');
  });
  expect(await fetchOwn(`${url}3`)).toBe('arrived');
  await expect(fetchOwn(`${url}4`)).rejects.toThrow('feed_unreachable');
});

test('accepts exactly 2 MB', async () => {
  const { url } = await serve((response) => response.end('x'.repeat(LIMIT)));
  expect(await fetchOwn(url)).toHaveLength(LIMIT);
});

test.each([
  ['before it ends', (response) => response.write(Buffer.alloc(LIMIT + 1))],
  [
    'once unpacked',
    (response) => response.setHeader('content-encoding', 'gzip').end(gzipSync(Buffer.alloc(8 * LIMIT))),
  ],
])('refuses a body that is too large %s', async (_, answer) => {
  const { url } = await serve(answer);
  await expect(fetchOwn(url)).rejects.toMatchObject({ code: 'calendar_too_large', facts: { limitMb: 2 } });
});

test.each([
  ['a missing page', (response) => response.writeHead(404).end('Not found')],
  ['a server error', (response) => response.writeHead(503).end()],
  ['a body cut short', (response) => response.write('BEGIN:', () => response.destroy())],
  ['broken compression', (response) => response.setHeader('content-encoding', 'gzip').end('plain text')],
])('gives up after %s', async (_, answer) => {
  const { url, paths } = await serve(answer);
  await expect(fetchOwn(url)).rejects.toThrow('feed_unreachable');
  expect(paths).toHaveLength(1);
});

test.each([
  ['never answers', () => {}],
  ['never finishes', (response) => response.write('BEGIN:')],
  [
    'is slow over several redirects',
    (response, { url }) =>
      setTimeout(() => (url === '/xx' ? response.end() : redirect(response, `${url}x`)), 150),
  ],
])('runs out of time on a server that %s', async (_, answer) => {
  const { url } = await serve(answer);
  await expect(createFeedFetcher(asIfPublic, 300)(url)).rejects.toThrow('feed_unreachable');
});
