import type { Reconciliation } from '@domain/support/records';
import { stamp, type Context } from '../core/context';
import { attempt, logFailure } from '../core/failures';
import { indexHasNoStrays, listingsAreIndexed, ratingsMatchReviews } from './catalogue';
import type { Invariant, Problem } from './invariant';
import {
  balancesMatchLedgers,
  bookingsMatchTheProcessor,
  chargesHaveBookings,
  everyUnitIsPlaced,
  holdsGetSettled,
} from './money';
import { bookingsHoldTheirNights, calendarsAreSound } from './nights';

const FINDINGS_KEPT = 200;
// More than this is an outage and not a bad record, and waiting out each time-out would use up the job's time.
const MOST_UNCHECKED = 10;

const invariants = {
  calendarsAreSound,
  bookingsHoldTheirNights,
  bookingsMatchTheProcessor,
  chargesHaveBookings,
  holdsGetSettled,
  everyUnitIsPlaced,
  balancesMatchLedgers,
  ratingsMatchReviews,
  listingsAreIndexed,
  indexHasNoStrays,
};

/** One pass over all the stored data. It may take several runs of a job. */
export interface Round extends Reconciliation {
  /** How far each invariant has got that has not reached its end. */
  unfinished: Record<string, string>;
}

export const newRound = (ctx: Context): Round => ({
  ranAt: stamp(ctx),
  total: 0,
  findings: [],
  unfinished: Object.fromEntries(Object.keys(invariants).map((key) => [key, ''])),
});

/** People keep booking while this runs, so only what is still wrong at a second look is reported. */
function pageChecker(ctx: Context, { check }: Invariant) {
  let unchecked = 0;
  /** Halves a page that fails, so that a record that cannot be checked hides none of the others. */
  async function checkAround(ids: string[]): Promise<Problem[]> {
    const [first] = ids;
    if (first === undefined) return [];
    try {
      return await check(ctx, ids);
    } catch (error) {
      const middle = Math.floor(ids.length / 2);
      if (middle)
        return [...(await checkAround(ids.slice(0, middle))), ...(await checkAround(ids.slice(middle)))];
      unchecked += 1;
      if (unchecked > MOST_UNCHECKED) throw error;
      logFailure('checking a record', error);
      return [{ subjectId: first, problem: 'not_checked' }];
    }
  }

  return async (ids: string[]) => {
    const suspects = await checkAround(ids);
    return checkAround([...new Set(suspects.map(({ subjectId }) => subjectId))].sort());
  };
}

/** Takes a round further, to its end or until the time is up. It changes nothing. */
export async function advance(ctx: Context, from: Round, timeIsUp = () => false): Promise<Round> {
  const round: Round = { ...from, findings: [...from.findings], unfinished: {} };
  async function follow([key, invariant]: [string, Invariant]) {
    const after = from.unfinished[key];
    if (after === undefined) return;
    const problemsIn = pageChecker(ctx, invariant);
    const note = (problem: Problem) => {
      round.total += 1;
      if (round.total <= FINDINGS_KEPT) round.findings.push({ invariant: invariant.name, ...problem });
    };
    const worked = await attempt('reconciling', async () => {
      for await (const { ids, next } of invariant.subjects(ctx, after)) {
        (await problemsIn(ids)).forEach(note);
        if (next && timeIsUp()) {
          round.unfinished[key] = next;
          break;
        }
      }
    });
    if (!worked) note({ subjectId: '', problem: 'not_checked' });
  }
  await Promise.all(Object.entries(invariants).map(follow));
  return round;
}
