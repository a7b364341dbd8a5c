import { MINUTE } from '@domain/dates';
import { jobs } from '@server/background';
import type { Context } from '@server/core/context';
import { attempt } from '@server/core/failures';

/** The emulator never fires scheduled functions. Reconciliation reads everything, so it waits to be asked for. */
export async function runJobs(ctx: Context, { onlyDue }: { onlyDue: boolean }): Promise<void> {
  const state = ctx.db.doc('devState/jobs');
  const lastRuns = (await state.get()).data() ?? {};
  for (const [name, job] of Object.entries(jobs)) {
    const now = ctx.now().getTime();
    const isDue = Math.abs(now - (lastRuns[name] ?? 0)) >= job.everyMinutes * MINUTE;
    if (job === jobs.reconcile || (onlyDue && !isDue)) continue;
    await state.set({ [name]: now }, { merge: true });
    await attempt(name, () => job.run(ctx));
  }
}
