import { mergeRanges, monthOf, overlaps } from '@domain/dates';
import { refuse } from '@domain/errors';
import { limits } from '@domain/limits';
import { FILE_SOURCE, replaceImported, setOwnNights, type CalendarBlock } from '@domain/listings/calendar';
import { pick } from '@domain/pick';
import { personOf, usersById } from '../accounts/people';
import type { Handler } from '../core/callers';
import { stamp, type Context } from '../core/context';
import { derivedId, randomId } from '../core/ids';
import { need, readExisting, readQuery } from '../core/store';
import { ownDraft } from '../listings/drafts';
import { changeBlocks, feedsOf, horizonOf } from './calendar';
import { calendarPath } from './exportFile';
import { nightsInFeed, nightsInFile } from './imports';

async function guestNamesIn(ctx: Context, booked: CalendarBlock[], month: string) {
  const shown = booked.filter(
    (block) => monthOf(block.startDate) <= month && monthOf(block.endDate) >= month,
  );
  const bookings = await readExisting(
    ctx.store.bookings,
    shown.flatMap(({ bookingId }) => bookingId ?? []),
  );
  const guests = await usersById(
    ctx,
    bookings.map((booking) => booking.guestId),
  );
  return Object.fromEntries(
    bookings.map(({ id, guestId }) => [id, personOf(guests.get(guestId), 'name').name]),
  );
}

export const getCalendar: Handler<'getCalendar'> = async (ctx, { listingId, month }, { uid }) => {
  const today = (await horizonOf(ctx, listingId, uid)).window.startDate;
  const [{ blocks, exportToken }, feeds] = await Promise.all([
    need(ctx.store.calendars.doc(listingId)),
    readQuery(feedsOf(ctx, listingId)),
  ]);
  const booked = blocks.filter((block) => block.reason === 'booking');
  const imported = blocks.filter((block) => block.sourceId);
  return {
    today,
    blocks,
    guestNames: await guestNamesIn(ctx, booked, month ?? monthOf(today)),
    clashes: mergeRanges(
      booked.filter((stay) => stay.endDate > today && imported.some((block) => overlaps(block, stay))),
    ),
    feeds: feeds.map((feed) => pick(feed, 'id', 'site', 'lastSuccessAt', 'lastError')),
    exportUrl: exportToken && calendarPath(listingId, exportToken),
  };
};

export const setNights: Handler<'setNights'> = async (ctx, { listingId, blocked, ...range }, { uid }) => {
  const { window } = await horizonOf(ctx, listingId, uid);
  if (range.startDate >= range.endDate) refuse('dates_invalid');
  if (range.startDate < window.startDate) refuse('dates_past');
  if (range.endDate > window.endDate) refuse('dates_too_far');
  await changeBlocks(ctx, listingId, (blocks) => {
    if (!blocked && blocks.some((block) => block.bookingId && overlaps(block, range)))
      refuse('nights_booked');
    return setOwnNights(blocks, range, blocked);
  });
};

export const importCalendarFile: Handler<'importCalendarFile'> = async (
  ctx,
  { listingId, text },
  { uid },
) => {
  const ranges = await nightsInFile(text, await horizonOf(ctx, listingId, uid));
  await changeBlocks(ctx, listingId, (blocks) => replaceImported(blocks, FILE_SOURCE, ranges));
};

export const addCalendarFeed: Handler<'addCalendarFeed'> = async (
  ctx,
  { listingId, url: typed },
  { uid },
) => {
  const horizon = await horizonOf(ctx, listingId, uid);
  const url = (await import('./ical/fetch')).checkFeedAddress(typed);
  const ranges = await nightsInFeed(ctx, url, horizon);
  const id = derivedId(listingId, url);
  await changeBlocks(ctx, listingId, async (blocks, tx) => {
    const others = (await readQuery(feedsOf(ctx, listingId), tx)).filter((feed) => feed.id !== id);
    if (others.length >= limits.feeds) refuse('too_many_feeds');
    tx.set(ctx.store.calendarFeeds.doc(id), {
      id,
      listingId,
      hostId: uid,
      url,
      site: new URL(url).hostname,
      lastSuccessAt: stamp(ctx),
      lastError: null,
    });
    return replaceImported(blocks, id, ranges);
  });
};

export const removeCalendarSource: Handler<'removeCalendarSource'> = async (
  ctx,
  { listingId, sourceId },
  { uid },
) => {
  await ownDraft(ctx, listingId, uid);
  await changeBlocks(ctx, listingId, async (blocks, tx) => {
    const feed = ctx.store.calendarFeeds.doc(sourceId);
    if (sourceId !== FILE_SOURCE && (await need(feed, tx)).listingId !== listingId) refuse('not_found');
    tx.delete(feed);
    return replaceImported(blocks, sourceId, []);
  });
};

/** Turning it on again makes a new link, so the old one stays dead. */
export const setCalendarExport: Handler<'setCalendarExport'> = async (
  ctx,
  { listingId, enabled },
  { uid },
) => {
  await ownDraft(ctx, listingId, uid);
  await ctx.store.calendars.doc(listingId).update({ exportToken: enabled ? randomId() : null });
};
