import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import pMap from 'p-map';
import { expect, test } from 'vitest';
import { HOUR } from '@domain/dates';
import { operations } from '@domain/operations';
import { hostingOperations, mediaOperations } from '@domain/operations/hosting';
import { dispatch } from '@server/dispatch';
import { forbiddenInputs, goodInput, oddInputs } from './badInput/inputs';
import { watch } from './badInput/writes';
import { outcomeOf } from './props';
import { openSample } from './sample/open';

const names = Object.keys(operations);
const namesFor = (who) => names.filter((name) => operations[name].who === who);
const INPUT_CODES = ['invalid_input', 'dates_invalid', 'photo_too_large', 'calendar_too_large'];

/** Whoever owns what the operation's good input names. */
function ownerIn({ world, guest, host, agent }, name) {
  const isHosting =
    name in hostingOperations || name in mediaOperations || /answerRequest|replyTo/.test(name);
  return { anyone: world.visitor, staff: agent }[operations[name].who] ?? (isHosting ? host : guest);
}

const describeCall = (name, { path, value }, result) =>
  inspect({ name, field: path.join('.'), value, ...result }, { maxStringLength: 40, breakLength: Infinity });

test('the inputs that the others are made from are good', () => {
  expect(names.filter((name) => !operations[name].input.safeParse(goodInput(name)).success)).toEqual([]);
});

test('input that a schema rules out is refused as such, and writes nothing', async ({ annotate }) => {
  const sample = await openSample();
  const notObjects = ['seven', 7, true, []].map((value) => ({ path: [], value, input: value }));
  const cases = names.flatMap((name) => [...notObjects, ...forbiddenInputs(name)].map((bad) => [name, bad]));
  const judge = async ([name, bad]) => {
    const result = await watch(() => ownerIn(sample, name).call(name, bad.input));
    return INPUT_CODES.includes(result.outcome) && !result.wrote.length
      ? []
      : describeCall(name, bad, result);
  };

  expect((await pMap(cases, judge, { concurrency: 16 })).flat()).toEqual([]);
  expect(await sample.world.findings()).toEqual([]);
  await annotate(`${cases.length} inputs to ${names.length} operations`);
});

test.concurrent.for(['anyone', 'member', 'staff'])(
  'odd input to the operations for %s works, or is refused with a reason and writes nothing',
  async (who, { expect, annotate }) => {
    const sample = await openSample();
    const cases = namesFor(who).flatMap((name) => oddInputs(name).map((odd) => [name, odd]));
    const faults = [];
    for (const [name, odd] of cases) {
      const input = odd.path[0] === 'requestId' ? odd.input : { ...odd.input, requestId: randomUUID() };
      const send = () => watch(() => ownerIn(sample, name).call(name, input));
      let result = await send();
      if (result.outcome === 'rate_limited') {
        sample.world.advance(HOUR);
        result = await send();
      }
      if (result.outcome === 'unexpected' || (result.outcome !== 'ok' && result.wrote.length))
        faults.push(describeCall(name, odd, result));
    }

    expect(faults).toEqual([]);
    await sample.world.runJobs();
    expect(await sample.world.findings()).toEqual([]);
    await annotate(`${cases.length} inputs`);
  },
);

test("other people's ids are answered like ids that do not exist, and roles are checked first", async ({
  annotate,
}) => {
  const { world, stranger } = await openSample();
  const openToAll = ['bookStay', 'askHost', 'redeemVoucher', 'redeemCashback', 'confirmPhoneCode'];
  const withIds = namesFor('member').filter(
    (name) => !openToAll.includes(name) && Object.keys(goodInput(name)).some((field) => field.endsWith('Id')),
  );
  const cases = [
    ...withIds.map((name) => [stranger, name, 'not_found']),
    ...namesFor('staff').map((name) => [stranger, name, 'forbidden']),
    ...[...namesFor('member'), ...namesFor('staff')].map((name) => [world.visitor, name, 'sign_in_required']),
  ];

  for (const [caller, name, outcome] of cases)
    expect(await watch(() => caller.call(name, goodInput(name))), name).toEqual({ outcome, wrote: [] });
  expect(await world.findings()).toEqual([]);
  await annotate(`${cases.length} inputs`);
});

test('a call that names no operation of its endpoint is refused', async () => {
  const { ctx } = (await openSample()).world;
  const named = ['constructor', '__proto__', 'searchStays', ['bookStay'], null].map((operation) => ({
    operation,
  }));
  for (const data of [null, undefined, 7, 'bookStay', [], ...named])
    expect(await outcomeOf(dispatch(ctx, 'api', data, { ip: '' }))).toBe('unknown_operation');
});

test('the watch on writes sees those of a call that works', async () => {
  const { guest, ids } = await openSample();
  const { wrote } = await watch(() => guest.call('cancelBooking', { bookingId: ids.upcoming }));
  expect(wrote).toContain(`bookings/${ids.upcoming}`);
});
