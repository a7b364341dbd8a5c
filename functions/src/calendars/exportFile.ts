import { refuse } from '@domain/errors';
import type { FileRoute } from '../core/files';
import { derivedId } from '../core/ids';
import { need } from '../core/store';
import { wordsIn } from '../core/words';

export const calendarPath = (listingId: string, token: string): string =>
  `/calendars/${listingId}/${token}.ics`;

export const calendarFile: FileRoute = async (ctx, { ids: [listingId = '', token = ''] }) => {
  const { blocks, exportToken } = await need(ctx.store.calendars.doc(listingId));
  if (!exportToken || derivedId(exportToken) !== derivedId(token)) refuse('not_found');

  // Imported blocks are left out. Two sites that handed them back and forth would never free a night.
  const events = blocks
    .filter((block) => !block.sourceId)
    .map((range) => ({
      uid: derivedId(token, range.bookingId ?? range.startDate),
      range,
      summary: wordsIn('en')('calendar.unavailable'),
    }));
  const { writeCalendar } = await import('./ical/write');
  return { type: 'text/calendar', body: writeCalendar(events, ctx.now()) };
};
