import pMap from 'p-map';
import { mergeRanges, type DateRange } from '@domain/dates';
import { isRefusal, refuse } from '@domain/errors';
import { replaceImported, type CalendarFeed } from '@domain/listings/calendar';
import { stamp, type Context } from '../core/context';
import { attempt } from '../core/failures';
import { sweep, type Tally } from '../core/paging';
import { read } from '../core/store';
import { changeBlocks, horizonOf, type Horizon } from './calendar';

export interface StoredFeed extends CalendarFeed {
  listingId: string;
  hostId: string;
  url: string;
}

/** Only dates come out: whatever the other site says of its guests goes no further than this. */
export async function nightsInFile(text: string, { timeZone, window }: Horizon): Promise<DateRange[]> {
  const { readCalendar } = await import('./ical/read');
  return readCalendar(text, timeZone, window);
}

export async function nightsInFeed(ctx: Context, url: string, horizon: Horizon): Promise<DateRange[]> {
  const fetchFeed = ctx.ports.fetchFeed ?? (await import('./ical/fetch')).fetchFeed;
  const text = await fetchFeed(url).catch((error: unknown) => {
    if (isRefusal(error)) throw error;
    return refuse('feed_unreachable');
  });
  return nightsInFile(text, horizon);
}

async function refreshFeed(ctx: Context, { id, listingId, hostId, url }: StoredFeed): Promise<void> {
  const ref = ctx.store.calendarFeeds.doc(id);
  try {
    const ranges = await nightsInFeed(ctx, url, await horizonOf(ctx, listingId, hostId));
    await changeBlocks(ctx, listingId, async (blocks, tx) => {
      // The host may have removed the feed while it was being fetched.
      if (!(await read(ref, tx))) return blocks;
      tx.update(ref, { lastSuccessAt: stamp(ctx), lastError: null });
      const before = mergeRanges(blocks.filter((block) => block.sourceId === id));
      return JSON.stringify(before) === JSON.stringify(mergeRanges(ranges))
        ? blocks
        : replaceImported(blocks, id, ranges);
    });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The last good blocks stay: freeing them could sell a night that is taken elsewhere.
    await ref.update({ lastError: error.code });
  }
}

const FEEDS_AT_ONCE = 24;

/**
 * Stalest first, so that a run that is cut short does not leave the same feeds out every time. Those that failed
 * last time go last, since their time-outs could use up the run.
 */
export async function refreshFeeds(ctx: Context): Promise<Tally> {
  const failing: StoredFeed[] = [];
  const tally = await sweep(
    'refreshing a feed',
    ctx.store.calendarFeeds.orderBy('lastSuccessAt').endAt(stamp(ctx)),
    async (feed) => (feed.lastError ? failing.push(feed) : refreshFeed(ctx, feed)),
    FEEDS_AT_ONCE,
  );
  await pMap(failing, (feed) => attempt('refreshing a feed', () => refreshFeed(ctx, feed)), {
    concurrency: FEEDS_AT_ONCE,
  });
  return tally;
}
