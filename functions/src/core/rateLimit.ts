import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HOUR, MINUTE } from '@domain/dates';
import { refuse } from '@domain/errors';
import type { Context } from './context';
import { derivedId } from './ids';
import { need } from './store';

/** A subject's counter for the current period, and what to merge into it to count one use. */
export function counterOf(ctx: Context, period: number, ...subject: string[]) {
  const current = Math.floor(ctx.now().getTime() / period);
  return {
    ref: ctx.store.rateLimits.doc(derivedId(String(current), ...subject)),
    oneMore: { count: FieldValue.increment(1), expireAt: Timestamp.fromMillis((current + 1) * period) },
  };
}

/**
 * Counts one use in the current period and gives the count. It adds first and reads after, so calls that
 * arrive together take no lock and none of them slips under the limit.
 */
export async function countUse(ctx: Context, period: number, ...subject: string[]): Promise<number> {
  const { ref, oneMore } = counterOf(ctx, period, ...subject);
  await ref.set(oneMore, { merge: true });
  return (await need(ref)).count;
}

export async function limitRate(ctx: Context, perHour: number, ...subject: string[]): Promise<void> {
  if ((await countUse(ctx, HOUR, ...subject)) <= perHour) return;
  refuse('rate_limited', { perHour, minutes: Math.ceil((HOUR - (ctx.now().getTime() % HOUR)) / MINUTE) });
}
