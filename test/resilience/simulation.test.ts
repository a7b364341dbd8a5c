import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { HOUR } from '@domain/dates';
import { outcomeOf } from './props';
import { newModel, predict } from './simulation/model';
import { actualBooks, actualState, expectedBooks, expectedState, openStage } from './simulation/stage';
import { perform, stepsOf, turns } from './simulation/steps';

const STEPS = Number(process.env.SIMULATION_STEPS ?? 400);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
// The emulator scans a collection for each query, so many short worlds are quicker than one long one.
const TURNS_PER_WORLD = 100;
const SEEDS = [0, 1, 2, 3].map((lane) => SEED + lane);

const tally = { worlds: 0, steps: 0, racing: 0, outcomes: {} };

const ordersOf = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) =>
        ordersOf(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );

const isAcceptance = ({ step, outcome }) => step.accept && outcome === 'ok';

/** Accepting again while the card is being charged joins the first acceptance, and both succeed. */
const withOneAcceptance = (results) =>
  results.filter((result) => !isAcceptance(result) || result === results.find(isAcceptance));

/**
 * The models that taking the steps one by one could have led to. A step may have been refused over dates or points
 * that another only held for a moment, so a refusal that changed nothing needs no place in the order.
 */
const explanationsOf = (model, results) =>
  ordersOf(withOneAcceptance(results)).flatMap((order) =>
    order.reduce(
      (models, { step, outcome }) =>
        models.flatMap((before) => {
          const after = structuredClone(before);
          return [
            ...(predict(after, step) === outcome ? [after] : []),
            ...(outcome === 'ok' ? [] : [before]),
          ];
        }),
      [model],
    ),
  );

async function playTurn(stage, model, steps) {
  const results = await Promise.all(
    steps.map(async (step) => ({ step, outcome: await outcomeOf(perform(stage, step)) })),
  );
  const story = JSON.stringify(results);
  for (const { step, outcome } of results) {
    expect(outcome, story).not.toBe('unexpected');
    const seen = (tally.outcomes[step.kind] ??= {});
    seen[outcome] = (seen[outcome] ?? 0) + 1;
  }
  tally.steps += steps.length;
  if (steps.length === 1) {
    expect(results[0].outcome, story).toBe(predict(model, steps[0]));
    return model;
  }

  tally.racing += steps.length;
  const [state, candidates] = [await actualState(stage), explanationsOf(model, results)];
  expect(candidates, `No order of these steps gives their outcomes: ${story}`).not.toEqual([]);
  const next = candidates.find((one) => isDeepStrictEqual(expectedState(one, stage), state)) ?? candidates[0];
  expect(state, story).toEqual(expectedState(next, stage));
  return next;
}

async function playWorld(script) {
  const stage = await openStage();
  let model = newModel();
  for (const turn of script) model = await playTurn(stage, model, stepsOf(model, turn));

  stage.processorIsDown = false;
  await stage.world.runJobs();
  for (const name of ['expireRequests', 'completeStays']) predict(model, { kind: 'job', name });
  expect(await actualState(stage)).toEqual(expectedState(model, stage));
  expect(await actualBooks(stage)).toEqual(expectedBooks(model));
  expect(await stage.world.findings()).toEqual([]);
  tally.worlds += 1;
}

test.concurrent.each(SEEDS)(
  'guests, hosts, staff, jobs and the clock act at random, and the server agrees with the model (seed %i)',
  (seed) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(turns, { minLength: TURNS_PER_WORLD, maxLength: TURNS_PER_WORLD }),
        playWorld,
      ),
      {
        seed,
        numRuns: Math.ceil(STEPS / TURNS_PER_WORLD / SEEDS.length),
        unbiased: true,
        // Shrinking would replay hundreds of worlds, and the failure already names its step.
        endOnFailure: true,
      },
    ),
  Math.max(HOUR / 12, STEPS * 500),
);

afterAll(() => {
  if (process.env.SIMULATION_STEPS) process.stdout.write(`${JSON.stringify(tally, null, 2)}\n`);
});
