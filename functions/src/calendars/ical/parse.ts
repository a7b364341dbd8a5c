import ICAL from 'ical.js';
import { refuse } from '@domain/errors';

const WEB_PAGE = /<(!doctype\s+html|html|head|body|meta|script|title|div|p|h1)[\s>]/i;
const DATE_LINE = /^(DTSTART|DTEND|RECURRENCE-ID|EXDATE|RDATE)\b/i;
const OTHER_NEEDED_LINE =
  /^((BEGIN|END):|(UID|STATUS|TZID|TZOFFSETFROM|TZOFFSETTO|X-WR-TIMEZONE)[;:]|(DURATION|RRULE)\b)/i;
/** Parameters are capped because the time ical.js takes over them grows with the square of their number. */
const NAME_AND_PARAMETERS = /^[\w-]+(;([^":]|"[^"]{0,200}"){1,300})?:/;
const LEAP_MONTH_RULE = /^RRULE.*BYMONTH=[\d,]+L/i;
const DATE_OR_PERIOD = /^\d{8}(T\d{6}Z?)?(\/(\d{8}T\d{6}Z?|P\w+))?$/;

/**
 * The unfolded lines that bear on dates. The rest is free text, which some sites write with bare line breaks
 * that ical.js would reject.
 */
function neededLines(text: string): string[] {
  const needed: string[] = [];
  let inFreeText = false;
  for (const unfolded of text.replace(/\n[ \t]/g, '').split('\n')) {
    const line = unfolded.trim();
    if (!line) continue;
    const head = NAME_AND_PARAMETERS.exec(line)?.[0];
    const holdsDates = DATE_LINE.test(line);
    const isNeeded = holdsDates || OTHER_NEEDED_LINE.test(line);
    if (!head) {
      if (isNeeded || !inFreeText) refuse('calendar_unreadable');
      continue;
    }
    const value = line.slice(head.length).trim();
    // ical.js cuts dates up by position and drops whatever is left over.
    if (holdsDates && !value.split(',').every((date) => DATE_OR_PERIOD.test(date))) {
      refuse('calendar_unreadable');
    }
    // It also reads the leap month 5L of a lunar calendar as month 5.
    if (LEAP_MONTH_RULE.test(line)) refuse('calendar_too_complex');
    if (isNeeded) needed.push(head + value);
    inFreeText = !isNeeded;
  }
  return needed;
}

/** ical.js lets any END close any BEGIN, so damage can hide an event without causing an error. */
function checkNothingIsLost(text: string, calendars: ICAL.Component[]): void {
  const count = (marker: string) => text.match(new RegExp(`${marker}[ \\t]*$`, 'gim'))?.length ?? 0;
  const events = calendars.flatMap((calendar) => calendar.getAllSubcomponents('vevent'));
  const isWhole =
    Math.max(count('BEGIN:VEVENT'), count('END:VEVENT')) <= events.length &&
    count('END: ?VCALENDAR') === calendars.length &&
    calendars.every(
      (calendar) => calendar.name === 'vcalendar' && !calendar.getFirstSubcomponent('vfreebusy'),
    );
  if (!isWhole) refuse('calendar_unreadable');
}

/** The calendars in a file. There is nearly always one, but the format allows several. */
export function parseCalendars(file: string): ICAL.Component[] {
  const text = file.trim().replace(/[\r\n]+/g, '\n');
  if (!/^BEGIN: ?VCALENDAR/i.test(text)) {
    refuse(WEB_PAGE.test(text) ? 'calendar_is_web_page' : 'calendar_unreadable');
  }
  const parsed: unknown[] = ICAL.parse(neededLines(text).join('\n'));
  const roots = typeof parsed[0] === 'string' ? [parsed] : (parsed as unknown[][]);
  const calendars = roots.map((root) => new ICAL.Component(root));
  checkNothingIsLost(text, calendars);
  return calendars;
}
