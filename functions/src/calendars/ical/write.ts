import ICAL from 'ical.js';
import type { DateRange } from '@domain/dates';

/** Names no product, since other sites and shared calendars may show it. */
const PRODUCT_ID = '-//Calendar//Availability 1.0//EN';

/** An iCalendar file with one all-day event for each range of nights. */
export function writeCalendar(
  events: { uid: string; range: DateRange; summary: string }[],
  now: Date,
): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', PRODUCT_ID);
  calendar.addPropertyWithValue('calscale', 'GREGORIAN');
  for (const { uid, range, summary } of events) {
    const event = new ICAL.Component('vevent');
    event.addPropertyWithValue('uid', uid);
    event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true));
    event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(range.startDate));
    event.addPropertyWithValue('dtend', ICAL.Time.fromDateString(range.endDate));
    // ical.js escapes line feeds, but not carriage returns.
    event.addPropertyWithValue('summary', summary.replace(/\r\n?/g, '\n'));
    calendar.addSubcomponent(event);
  }
  return `${calendar.toString()}\r\n`;
}
