import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@domain/dates';
import { jobs } from '@server/background';
import { alterPayments, unreachable } from './props';
import { openSample } from './sample/open';

const { arrayUnion, increment } = FieldValue;
const update = ({ world }, path, changes) => world.ctx.db.doc(path).update(changes);
const remove = ({ world }, path) => world.ctx.db.doc(path).delete();
const addBlock = (sample, block) =>
  update(sample, `calendars/${sample.ids.listing}`, { blocks: arrayUnion(block) });
const paymentsOf = ({ world }) => world.ctx.ports.payments;

async function openSettled() {
  const sample = await openSample();
  await sample.world.runJobs();
  return sample;
}

// Each row: what is broken, how, and the findings as "invariant problem subject".
const breaches = [
  [
    'a night is sold twice',
    (s) =>
      addBlock(s, {
        startDate: '2031-03-02',
        endDate: '2031-03-03',
        reason: 'booking',
        bookingId: s.ids.past,
      }),
    ['nights night_sold_twice listing'],
  ],
  [
    'a block outlives its booking',
    (s) =>
      addBlock(s, {
        startDate: '2031-08-01',
        endDate: '2031-08-03',
        reason: 'booking',
        bookingId: s.ids.cancelled,
      }),
    ['index index_differs listing', 'nights block_without_reason listing'],
  ],
  [
    'a booking loses its nights',
    (s) => update(s, `bookings/${s.ids.upcoming}`, { checkOut: '2031-03-09' }),
    ['nights booking_without_block upcoming'],
  ],
  [
    'the processor refunds what we did not',
    (s) => paymentsOf(s).refund(s.ids.upcoming, 'elsewhere', 1),
    ['payments payment_differs upcoming'],
  ],
  [
    'a request is confirmed without a charge',
    (s) => update(s, `bookings/${s.ids.requested}`, { status: 'confirmed' }),
    ['payments status_unpaid requested'],
  ],
  [
    'a card is charged without a booking',
    (s) =>
      paymentsOf(s).authorize({ key: 'stray', amount: 1, currency: 'EUR', token: 'test-ok', descriptor: '' }),
    ['payments charge_without_booking stray'],
  ],
  [
    'a refund has been owed for days',
    (s) => update(s, `bookings/${s.ids.cancelled}`, { paymentOwedSince: '2031-01-02T00:00:00.000Z' }),
    ['payments payment_stuck cancelled'],
  ],
  [
    'a host is paid a cent too much',
    (s) => update(s, `payouts/${s.ids.payout}`, { amount: increment(1) }),
    ['split parts_differ past'],
  ],
  [
    'a donation is a cent short',
    (s) => update(s, `settlements/${s.ids.past}`, { donation: increment(-1) }),
    ['split parts_differ past'],
  ],
  [
    'a balance gains a point',
    (s) => update(s, `users/${s.ids.guest}`, { pointsBalance: increment(1) }),
    ['points balance_differs guest'],
  ],
  ['a review vanishes', (s) => remove(s, `reviews/${s.ids.review}`), ['ratings rating_differs listing']],
  [
    'the index misses a block',
    (s) => addBlock(s, { startDate: '2031-08-01', endDate: '2031-08-03', reason: 'host' }),
    ['index index_differs listing'],
  ],
  [
    'the index keeps a listing that is gone',
    (s) => remove(s, `listings/${s.ids.listing}`),
    ['index index_stray listing', 'index public_copy_differs listing'],
  ],
];

function inWords({ ids }, findings) {
  const nameOf = (id) => Object.keys(ids).find((name) => id.endsWith(ids[name])) ?? id;
  return findings
    .map(({ invariant, problem, subjectId }) => `${invariant} ${problem} ${nameOf(subjectId)}`)
    .sort();
}

test.concurrent.for(breaches)('it is reported when %s', async ([, breach, expected], { expect }) => {
  const sample = await openSettled();
  await breach(sample);
  expect(inWords(sample, await sample.world.findings())).toEqual(expected);
});

test('a hold that no sweep has settled for a day is reported', async () => {
  const sample = await openSample();
  sample.world.advance(2 * DAY);
  expect(inWords(sample, await sample.world.findings())).toEqual(['payments payment_stuck held']);
});

test('a record that cannot be checked hides no other, and staff see what the daily job found', async () => {
  const sample = await openSettled();
  const { world, ids, agent } = sample;
  await paymentsOf(sample).refund(ids.upcoming, 'elsewhere', 1);
  alterPayments(world, ({ lookUp }) => ({
    lookUp: (key) => (key === ids.past ? unreachable() : lookUp(key)),
  }));

  expect(await jobs.reconcile.run(world.ctx)).toEqual({ findings: 2 });
  const { latest } = await agent.call('getReconciliation');
  expect(inWords(sample, latest.findings)).toEqual([
    'payments not_checked past',
    'payments payment_differs upcoming',
  ]);
});

test('a round that is too long for one run is carried on, and reports each finding once when it is whole', async () => {
  const sample = await openSettled();
  const { world, agent } = sample;
  const batch = world.ctx.db.batch();
  for (let number = 100; number < 450; number++)
    batch.set(world.ctx.store.users.doc(`u${number}`), {
      id: `u${number}`,
      pointsBalance: Number([100, 449].includes(number)),
    });
  await batch.commit();
  await remove(sample, `listings/${sample.ids.listing}`);
  await paymentsOf(sample).authorize({
    key: 'stray',
    amount: 1,
    currency: 'EUR',
    token: 'test-ok',
    descriptor: '',
  });
  alterPayments(world, ({ list }) => ({
    list: async (cursor) => (cursor ? list(null) : { records: [], next: 'second' }),
  }));

  // With this clock a run is out of time after one page of each invariant.
  const now = () => (world.advance(20 * MINUTE), world.ctx.now());
  async function runBriefly(job) {
    await job.run({ ...world.ctx, now });
    return (await agent.call('getReconciliation')).latest;
  }
  const { latest: before } = await agent.call('getReconciliation');
  expect(await runBriefly(jobs.reconcile)).toEqual(before);
  expect(await runBriefly(jobs.reconcile)).toEqual(before);
  expect(await runBriefly(jobs.resumeReconciling)).toEqual(before);
  const whole = await runBriefly(jobs.resumeReconciling);
  expect(inWords(sample, whole.findings)).toEqual([
    'index index_stray listing',
    'index public_copy_differs listing',
    'payments charge_without_booking stray',
    'points balance_differs u100',
    'points balance_differs u449',
  ]);
  expect(await runBriefly(jobs.resumeReconciling)).toEqual(whole);
});
