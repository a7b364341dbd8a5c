import type { Transaction } from 'firebase-admin/firestore';
import { latestCheckIn } from '@domain/bookings/stayRules';
import { plusDays, type DateRange } from '@domain/dates';
import { limits } from '@domain/limits';
import type { CalendarBlock } from '@domain/listings/calendar';
import { todayIn } from '@domain/zones';
import type { Context } from '../core/context';
import { need, read } from '../core/store';
import { ownDraft } from '../listings/drafts';
import { timeZoneAt } from '../listings/location';
import { markStale, refreshIndex } from '../search/upkeep';

const PAST_DAYS_KEPT = 35;

/** All of a listing's blocks in one document, so that one transaction settles who gets a night. */
export interface Calendar {
  hostId: string;
  blocks: CalendarBlock[];
  exportToken: string | null;
}

export const feedsOf = (ctx: Context, listingId: string) =>
  ctx.store.calendarFeeds.where('listingId', '==', listingId);

/** Call `refreshIndex` once the transaction is through. */
export function writeBlocks(ctx: Context, tx: Transaction, listingId: string, blocks: CalendarBlock[]): void {
  const oldest = plusDays(todayIn('UTC', ctx.now()), -PAST_DAYS_KEPT);
  tx.update(ctx.store.calendars.doc(listingId), { blocks: blocks.filter((block) => block.endDate > oldest) });
  markStale(ctx, tx, listingId);
}

type BlocksChange = (blocks: CalendarBlock[], tx: Transaction) => CalendarBlock[] | Promise<CalendarBlock[]>;

/** A change that returns the blocks it was given writes nothing. */
export async function changeBlocks(ctx: Context, listingId: string, change: BlocksChange): Promise<void> {
  const changed = await ctx.db.runTransaction(async (tx) => {
    const { blocks } = await need(ctx.store.calendars.doc(listingId), tx);
    const after = await change(blocks, tx);
    if (after !== blocks) writeBlocks(ctx, tx, listingId, after);
    return after !== blocks;
  });
  if (changed) await refreshIndex(ctx, listingId);
}

export interface Horizon {
  timeZone: string;
  /** Every night that could still be booked. */
  window: DateRange;
}

/** Refuses unless the listing is the caller's. */
export async function horizonOf(ctx: Context, listingId: string, uid: string): Promise<Horizon> {
  const [{ pin }, live] = await Promise.all([
    ownDraft(ctx, listingId, uid),
    read(ctx.store.hostListings.doc(listingId)),
  ]);
  const timeZone = live?.timeZone ?? (pin ? await timeZoneAt(pin) : 'UTC');
  const today = todayIn(timeZone, ctx.now());
  return { timeZone, window: { startDate: today, endDate: plusDays(latestCheckIn(today), limits.nights) } };
}
