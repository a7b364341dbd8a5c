import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR } from '@domain/dates';
import { operations } from '@domain/operations';
import { goodInput, schemaOf } from './badInput/inputs';
import { watch } from './badInput/writes';
import { outcomeOf } from './props';
import { openSample } from './sample/open';

test('a call past the hourly limit names the limit, stops nobody else, and works in the next hour', async () => {
  const { world, guest, host } = await openSample();
  world.ctx.now = () => new Date('2031-01-06T12:40:00Z');
  for (let call = 0; call < 10; call += 1) await guest.call('exportMyData');

  await expect(guest.call('exportMyData')).rejects.toMatchObject({
    code: 'rate_limited',
    facts: { perHour: 10, minutes: 20 },
  });
  expect(await outcomeOf(host.call('exportMyData'))).toBe('ok');
  world.ctx.now = () => new Date('2031-01-06T13:00:00Z');
  expect(await outcomeOf(guest.call('exportMyData'))).toBe('ok');
  expect(await world.findings()).toEqual([]);
});

test('calls that arrive together cannot slip under the limit', async () => {
  const { world, guest } = await openSample();
  world.advance(HOUR);
  const outcomes = await Promise.all(Array.from({ length: 16 }, () => outcomeOf(guest.call('exportMyData'))));
  expect(outcomes.filter((outcome) => outcome === 'rate_limited').length).toBeGreaterThanOrEqual(6);
  expect(await world.findings()).toEqual([]);
});

test('an operation without a rate limit stores nothing', async () => {
  const { world, guest, host, agent } = await openSample();
  await world.deliverEvents();
  for (const name of Object.keys(operations).filter((one) => operations[one].perHour === null)) {
    const groups = schemaOf(name).properties.group?.enum ?? [undefined];
    const calls = [guest, host, agent].flatMap((caller) =>
      groups.map((group) => watch(() => caller.call(name, { ...goodInput(name), group }))),
    );
    const results = await Promise.all(calls);
    expect(
      results.map(({ outcome }) => outcome),
      name,
    ).toContain('ok');
    expect(
      results.flatMap(({ wrote }) => wrote),
      name,
    ).toEqual([]);
  }
  expect(await world.findings()).toEqual([]);
});

const HUGE = ['@'.repeat(7_000_000), `a${'\u0301\u0323'.repeat(3_500_000)}`, Array(3_000_000).fill(0)];

test('a huge value in any field is refused', async () => {
  // Normalising that many accents would take hours, so trying to is made to fail instead.
  const { normalize } = String.prototype;
  const spy = vi.spyOn(String.prototype, 'normalize').mockImplementation(function (form) {
    if (this.length > 100_000) throw new Error('Too long to normalise');
    return normalize.call(this, form);
  });
  onTestFinished(() => spy.mockRestore());
  const { world, agent } = await openSample();
  const seen = new Set();
  for (const [name, { input }] of Object.entries(operations)) {
    for (const [field, schema] of Object.entries(input.shape)) {
      if (seen.has(schema)) continue;
      seen.add(schema);
      for (const value of HUGE) {
        const outcome = await outcomeOf(agent.call(name, { ...goodInput(name), [field]: value }));
        expect(outcome, `${name} ${field}`).toMatch(/invalid|too_large/);
      }
    }
  }
  expect(await world.findings()).toEqual([]);
});

test('the refusal of a value that is too long names the field and its limit', async () => {
  const { visitor } = (await openSample()).world;
  await expect(visitor.call('findPlaces', { text: HUGE[1] })).rejects.toMatchObject({
    facts: { field: 'text', limit: 300 },
  });
  await expect(visitor.call('getStayCards', { listingIds: Array(50_000).fill('a') })).rejects.toMatchObject({
    facts: { field: 'listingIds', limit: 20 },
  });
});
