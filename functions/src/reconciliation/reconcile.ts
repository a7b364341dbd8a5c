import { write } from 'firebase-functions/logger';
import type { Finding, Reconciliation } from '@domain/support/records';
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

const invariants = [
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
];

async function* findingsOf(ctx: Context, { name, subjects, check }: Invariant): AsyncGenerator<Finding> {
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

  for await (const ids of subjects(ctx)) {
    const suspects = await checkAround(ids);
    // People keep booking while this runs, so only what is still wrong at a second look is reported.
    const confirmed = await checkAround([...new Set(suspects.map(({ subjectId }) => subjectId))].sort());
    for (const problem of confirmed) yield { invariant: name, ...problem };
  }
}

/** Checks every promise that the stored data makes. It changes nothing. */
export async function checkInvariants(ctx: Context): Promise<Reconciliation> {
  const result: Reconciliation = { ranAt: stamp(ctx), total: 0, findings: [] };
  const note = (finding: Finding) => {
    result.total += 1;
    if (result.total <= FINDINGS_KEPT) result.findings.push(finding);
  };
  await Promise.all(
    invariants.map(async (invariant) => {
      const finished = await attempt('reconciling', async () => {
        for await (const finding of findingsOf(ctx, invariant)) note(finding);
      });
      if (!finished) note({ invariant: invariant.name, subjectId: '', problem: 'not_checked' });
    }),
  );
  return result;
}

export const latestReconciliation = (ctx: Context) => ctx.store.reconciliations.doc('latest');

export async function reconcile(ctx: Context) {
  const result = await checkInvariants(ctx);
  await latestReconciliation(ctx).set(result);
  if (result.total) write({ severity: 'ERROR', message: 'The books do not agree', findings: result.total });
  return { findings: result.total };
}
