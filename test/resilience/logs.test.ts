import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DAY } from '@domain/dates';
import { jobs } from '@server/background';
import { logFailure } from '@server/core/failures';
import { BANK, outcomeOf } from './props';
import { openSample } from './sample/open';

// The logger keeps the console methods that it finds as it loads.
const lines = vi.hoisted(() => {
  const written = [];
  for (const method of ['debug', 'info', 'log', 'warn', 'error'])
    vi.spyOn(console, method).mockImplementation((...parts) => written.push(parts.join(' ')));
  return written;
});

const FRAME = /^ +at .*:\d+:\d+\)?$/;
const entries = () => lines.splice(0).map((line) => JSON.parse(line));

/** Fails as a careless library does, with all that it was given in every part of the error. */
async function blab(...args) {
  const told = JSON.stringify(args);
  const error = new Error(`Refused\n    at ${told}`, { cause: args });
  throw Object.assign(error, { message: told, name: told, code: told, request: args });
}

test('with every adapter failing, the log is JSON and holds no person, code or token', async () => {
  const { world, ids, guest, host } = await openSample();
  const { ports } = world.ctx;
  const healthy = { ...ports };
  for (const name of ['payments', 'mail', 'sms', 'push'])
    ports[name] = Object.fromEntries(Object.keys(ports[name]).map((method) => [method, blab]));
  ports.fetchFeed = blab;

  const payment = { method: 'card', token: 'card-token-secret' };
  for (const call of [
    () => world.visitor.call('sendSignInCode', { email: 'marlowe@porchlight.test' }),
    () => guest.call('sendPhoneCode', { phone: '+4915123456789' }),
    () => guest.call('setPayoutDetails', BANK),
    () => guest.call('redeemVoucher', { offerId: ids.offer, requestId: randomUUID() }),
    () => guest.book(ids.listing, { ...world.dates(20), payment }),
    () => host.call('cancelBooking', { bookingId: ids.upcoming, reason: 'Rosalind is ill' }),
  ])
    await outcomeOf(call());
  world.advance(2 * DAY);
  for (const job of Object.values(jobs)) await job.run(world.ctx);

  const logged = entries();
  expect(logged.map(({ message }) => message)).toEqual(
    expect.arrayContaining(
      ['sending a code', 'paying', 'sending by push', 'settling a payment'].map((work) => `${work} failed`),
    ),
  );
  for (const { severity, message, frames = [], ...rest } of logged) {
    expect(severity).toBe('ERROR');
    expect(message).toMatch(/^[A-Za-z ]+$/);
    expect(frames.filter((frame) => !FRAME.test(frame))).toEqual([]);
    expect(Object.values(rest).join('')).toMatch(/^[A-Za-z_]*\d{0,3}$/);
  }
  const secrets = [
    'marlowe',
    'rosalind',
    '15123456789',
    BANK.account,
    payment.token,
    'sample-device',
    'feed.ics',
  ];
  expect(JSON.stringify(logged)).not.toMatch(new RegExp([...secrets, ...Object.values(ids)].join('|'), 'i'));

  Object.assign(ports, healthy);
  world.advance(DAY);
  await world.runJobs();
  expect(await world.findings()).toEqual([]);
});

test('whatever is thrown is logged without its contents', () => {
  entries();
  for (const thrown of [
    'marlowe@porchlight.test',
    null,
    { stack: 7, code: '481516' },
    { code: { to: 'Marlowe' } },
  ])
    logFailure('work', thrown);
  expect(entries()).toEqual(Array(4).fill({ severity: 'ERROR', message: 'work failed', frames: [] }));
});

test('the log still says what kind of error it was, and where', () => {
  entries();
  logFailure('work', Object.assign(new TypeError('Marlowe'), { code: 'auth/user-not-found' }));
  const [entry] = entries();
  expect(entry).toMatchObject({ error: 'TypeError', code: 'auth/user-not-found' });
  expect(entry.frames[0]).toContain('logs.test.ts');
});
