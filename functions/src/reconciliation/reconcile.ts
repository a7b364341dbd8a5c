import type { Finding, Reconciliation } from '@domain/support/records';
import { stamp, type Context } from '../core/context';
import { attempt } from '../core/failures';
import { indexHasNoStrays, listingsAreIndexed, ratingsMatchReviews } from './catalogue';
import type { Invariant } from './invariant';
import {
  balancesMatchLedgers,
  bookingsMatchTheProcessor,
  chargesHaveBookings,
  everyUnitIsPlaced,
} from './money';
import { bookingsHoldTheirNights, calendarsAreSound } from './nights';

const FINDINGS_KEPT = 200;

const invariants = [
  calendarsAreSound,
  bookingsHoldTheirNights,
  bookingsMatchTheProcessor,
  chargesHaveBookings,
  everyUnitIsPlaced,
  balancesMatchLedgers,
  ratingsMatchReviews,
  listingsAreIndexed,
  indexHasNoStrays,
];

async function* findingsOf(ctx: Context, { name, subjects, check }: Invariant): AsyncGenerator<Finding> {
  for await (const ids of subjects(ctx)) {
    const suspects = ids.length ? await check(ctx, ids) : [];
    // People keep booking while this runs, so only what is still wrong at a second look is reported.
    const confirmed = suspects.length
      ? await check(ctx, [...new Set(suspects.map(({ subjectId }) => subjectId))].sort())
      : [];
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
  return { findings: result.total };
}
