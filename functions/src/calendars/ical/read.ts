import { dateOfDay, DAY, dayNumber, mergeRanges, type DateRange } from '@domain/dates';
import { isRefusal, refuse } from '@domain/errors';
import { createBudget } from './budget';
import { Clock } from './clock';
import { blockedNights, type Nights } from './events';
import { parseCalendars } from './parse';
import { checkCalendarSize } from './size';
import { createZoneFinder, ianaZone, type Zone } from './zones';

/** No two zones' clocks are as far apart as this. */
const MARGIN_DAYS = 2;

function readNights(text: string, listingZone: Zone, window: Nights): Nights[] {
  const limits = {
    spend: createBudget(),
    earliest: (window.startDay - MARGIN_DAYS) * DAY,
    horizon: (window.endDay + MARGIN_DAYS) * DAY,
  };
  try {
    return parseCalendars(text).flatMap((calendar) => {
      const clock = new Clock(calendar, listingZone, createZoneFinder(calendar, limits));
      return blockedNights(calendar, { ...limits, clock });
    });
  } catch (error) {
    // ical.js reports malformed input with errors of several types, TypeError among them.
    if (isRefusal(error)) throw error;
    return refuse('calendar_unreadable');
  }
}

/**
 * The nights within `window` that an iCalendar file blocks for a listing in `timeZone`, sorted and merged.
 * A file that can be read only in part is refused, since a missed night could be booked twice.
 */
export function readCalendar(text: string, timeZone: string, window: DateRange): DateRange[] {
  checkCalendarSize(Buffer.byteLength(text));
  const listingZone = ianaZone(timeZone);
  if (Number.isNaN(listingZone(0))) throw new RangeError(`Unknown time zone: ${timeZone}`);
  const startDay = dayNumber(window.startDate);
  const endDay = dayNumber(window.endDate);
  return mergeRanges(
    readNights(text, listingZone, { startDay, endDay })
      .filter((nights) => nights.startDay < endDay && nights.endDay > startDay)
      .map((nights) => ({
        startDate: dateOfDay(Math.max(nights.startDay, startDay)),
        endDate: dateOfDay(Math.min(nights.endDay, endDay)),
      })),
  );
}
