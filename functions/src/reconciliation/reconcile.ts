import { write } from 'firebase-functions/logger';
import { later, MINUTE } from '@domain/dates';
import type { Reconciliation } from '@domain/support/records';
import type { Context } from '../core/context';
import { read } from '../core/store';
import { advance, newRound, type Round } from './round';

// A job is ended after 30 minutes, and the page in hand may be a slow one.
const TIME_FOR_A_RUN = 20 * MINUTE;

/** Checks every promise that the stored data makes, however long that takes. */
export const checkInvariants = (ctx: Context): Promise<Reconciliation> => advance(ctx, newRound(ctx));

/** Only ever a whole round, so that "nothing found" is never said of a part. */
export const latestReconciliation = (ctx: Context) => ctx.store.reconciliations.doc('latest');
const pausedRef = (ctx: Context) => ctx.store.reconciliations.doc('paused');
const pausedRound = (ctx: Context) => read(pausedRef(ctx)) as Promise<Round | undefined>;

async function run(ctx: Context, from: Round) {
  const deadline = later(ctx.now(), TIME_FOR_A_RUN);
  const round = await advance(ctx, from, () => ctx.now() >= deadline);
  const { unfinished, ...result } = round;
  if (Object.keys(unfinished).length) await pausedRef(ctx).set(round);
  else await ctx.db.batch().set(latestReconciliation(ctx), result).delete(pausedRef(ctx)).commit();
  if (result.total > from.total)
    write({ severity: 'ERROR', message: 'The books do not agree', findings: result.total });
  return { findings: result.total };
}

/** A round that outlasts its day is left to the job that resumes it, or the last records would never be reached. */
export const reconcile = async (ctx: Context) =>
  (await pausedRound(ctx)) ? undefined : run(ctx, newRound(ctx));

export async function resumeReconciling(ctx: Context) {
  const paused = await pausedRound(ctx);
  return paused && run(ctx, paused);
}
