import { test } from 'vitest';
import { faultsIn, runWithFault } from './faults/inject';
import { scenarios } from './faults/scenarios';
import { bookTrip, clearNotices, endsOf, openScene, planTrip, sweepLater } from './faults/trip';
import { offerWith, outcomeOf } from './props';

/** Each fault strikes a trip of its own. The sweeps then run, the late calls land, and the sweeps run again. */
async function suffer(scene, scenario, faults, firstDay) {
  const { world } = scene;
  const trips = [];
  for (const index of faults.keys())
    trips.push(await (scenario.unbooked ? planTrip : bookTrip)(scene, firstDay + 3 * index));
  await clearNotices(world);
  world.advance(scenario.wait ?? 0);

  const runs = [];
  for (const [index, trip] of trips.entries()) {
    await scenario.arrange?.(trip);
    let answer;
    const run = await runWithFault(world.ctx, faults[index], async (ctx) => {
      answer = await outcomeOf(scenario.act(ctx, trip));
    });
    runs.push({ ...run, answer, fault: faults[index] });
  }
  await sweepLater(world);
  if (faults.some((fault) => fault?.kind === 'late')) {
    await Promise.all(runs.map(({ land }) => land()));
    await sweepLater(world);
  }
  return (await endsOf(trips)).map((end, index) => ({ ...runs[index], end }));
}

test.concurrent.for(Object.keys(scenarios))(
  '%s: whichever step fails, it ends wholly done or not done, and nobody is misled',
  async (name, { expect, annotate }) => {
    const scenario = scenarios[name];
    const scene = await openScene(scenario);
    scene.offerId = await offerWith(scene.agent, 2_500, ['A', 'B', 'C', 'D', 'E']);

    const [healthy] = await suffer(scene, scenario, [null], 20);
    expect(healthy).toMatchObject({ answer: 'ok', end: scenario.done });
    const faults = faultsIn(healthy.steps);
    expect(faults.length).toBeGreaterThan(0);

    // A job takes every booking that is due, so its faults have to come one at a time.
    const rounds = scenario.wait ? faults.map((fault) => [fault]) : [faults];
    for (const round of rounds) {
      for (const { fault, struck, answer, end } of await suffer(scene, scenario, round, 23)) {
        const story = JSON.stringify({ fault, answer });
        expect(struck, story).toBe(true);
        const { done, undone } = scenario;
        const isUndone = ['status', 'points', 'onCard'].every(
          (part) => undone && (!(part in undone) || undone[part] === end[part]),
        );
        expect(end, story).toMatchObject(isUndone && answer !== 'ok' ? undone : done);
        if (answer === 'payment_failed') expect(end, story).toMatchObject(undone);
        if (answer === 'payment_pending' && isUndone) expect(end.guest, story).toEqual(['booking_failed']);
        if (fault.kind !== 'crash') expect(answer, story).not.toBe('unexpected');
      }
    }
    expect(await scene.world.findings()).toEqual([]);
    await annotate(`${faults.length} fault points`);
  },
);
