import fc from 'fast-check';
import ICAL from 'ical.js';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { isStayDate, mergeRanges } from '@domain/dates';
import { isRefusal } from '@domain/errors';
import { readCalendar } from './read';
import { windowsZones } from './windowsZones';

const window = { startDate: '2027-01-01', endDate: '2028-01-01' };
/** In fixtures, `|` stands for a line break. */
const block =
  (name: string) =>
  (...lines: string[]) =>
    [`BEGIN:${name}`, ...lines, `END:${name}`].join('|').replaceAll('|', '\n');
const calendar = block('VCALENDAR');
const event = (lines: string) => block('VEVENT')('UID:a', lines);
const fileOf = (...events: string[]) => calendar('VERSION:2.0', ...events.map(event));
const read = (text: string, timeZone = 'Europe/London') =>
  readCalendar(text, timeZone, window)
    .map(({ startDate, endDate }) => `${startDate.slice(5)}/${endDate.slice(5)}`)
    .join(' ');
const refusal = (code: string, facts = {}) => expect.objectContaining({ code, facts });

const MARCH_1 = 'DTSTART;VALUE=DATE:20270301';
const STAY = `${MARCH_1}|DTEND;VALUE=DATE:20270304`;
const customZone = (summer: string, rule = 'FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU') =>
  block('VTIMEZONE')(
    'TZID:Custom',
    block('STANDARD')(
      `DTSTART:16010101T030000|TZOFFSETFROM:${summer}|TZOFFSETTO:+0000|RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU`,
    ),
    block('DAYLIGHT')(`DTSTART:16010101T020000|TZOFFSETFROM:+0000|TZOFFSETTO:${summer}|RRULE:${rule}`),
  );

const events = {
  'all day': [STAY, '03-01/03-04'],
  'no VALUE=DATE': ['DTSTART:20270301|DTEND:20270304', '03-01/03-04'],
  'no end': [MARCH_1, '03-01/03-02'],
  'no length': [`${MARCH_1}|DTEND:20270301`, '03-01/03-02'],
  'a duration': [`${MARCH_1}|DURATION:P1W`, '03-01/03-08'],
  'an endless duration': ['DTSTART:20270301T120000Z|DURATION:P99999999999W', '03-01/01-01'],
  'beyond the window': ['DTSTART:19990101|DTEND:99991231', '01-01/01-01'],
  'before the window': ['DTSTART:20261230|DTEND:20270101', ''],
  cancelled: [`${STAY}|STATUS:Cancelled`, ''],
  'tentative and free': [`${STAY}|STATUS:TENTATIVE|TRANSP:TRANSPARENT`, '03-01/03-04'],
  floating: ['DTSTART:20270301T150000|DTEND:20270303T110000', '03-01/03-03'],
  'in UTC': ['DTSTART:20270701T233000Z|DURATION:PT1H', '07-02/07-03'],
  'an undefined zone': ['DTSTART;TZID=Asia/Tokyo:20270302T080000', '03-01/03-02'],
  'a Windows zone': ['DTSTART;TZID="Tokyo Standard Time":20270302T080000', '03-01/03-02'],
  'a Windows zone that Almaty left': [
    'DTSTART;TZID=Central Asia Standard Time:20270302T053000',
    '03-01/03-02',
  ],
  'a Windows zone that Chihuahua left': [
    'DTSTART;TZID=Mountain Standard Time (Mexico):20270301T173000',
    '03-02/03-03',
  ],
  'a prefixed zone': ['DTSTART;TZID=/example.org/1/Asia/Tokyo:20270302T080000', '03-01/03-02'],
  COUNT: [`${STAY}|RRULE:FREQ=WEEKLY;COUNT=2`, '03-01/03-04 03-08/03-11'],
  'a last weekday': [
    'DTSTART:20270630|RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=2',
    '06-30/07-01 07-30/07-31',
  ],
  'an old series': ['DTSTART:19901231|DURATION:P3D|RRULE:FREQ=YEARLY', '01-01/01-03 12-31/01-01'],
  'an endless series': [
    'DTSTART:20200301|DURATION:P99999999999W|RRULE:FREQ=YEARLY|EXDATE:20200301',
    '01-01/01-01',
  ],
  'a leap day series': ['DTSTART:20240229|RRULE:FREQ=YEARLY', ''],
  'a timed UNTIL': ['DTSTART:20270701|RRULE:FREQ=DAILY;UNTIL=20270702T230000Z', '07-01/07-04'],
  'an end-of-day UNTIL': ['DTSTART:20270701|RRULE:FREQ=DAILY;UNTIL=20270702T235959Z', '07-01/07-03'],
  'a date UNTIL': ['DTSTART:20270301T200000Z|RRULE:FREQ=DAILY;UNTIL=20270303', '03-01/03-04'],
  'summer time': ['DTSTART;TZID=Europe/London:20270327T233000|RRULE:FREQ=DAILY;COUNT=3', '03-27/03-30'],
  EXDATE: [`${MARCH_1}|RRULE:FREQ=DAILY;COUNT=4|EXDATE:20270301,20270303`, '03-02/03-03 03-04/03-05'],
  'a zoned EXDATE': ['DTSTART:20270301T200000Z|EXDATE;TZID=Asia/Tokyo:20270302T050000', ''],
  RDATE: [`${STAY}|RDATE;VALUE=DATE:20270401`, '03-01/03-04 04-01/04-04'],
  'a period': [`${STAY}|RDATE;VALUE=PERIOD:20270401T120000Z/P2D`, '03-01/03-04 04-01/04-03'],
  'a folded line': [`${MARCH_1}|DTEND;VALUE=DA| TE:2027|\t0304`, '03-01/03-04'],
  'a bare line break': [`DESCRIPTION:Two guests|End of season|${STAY}`, '03-01/03-04'],
  'an alarm': [`${MARCH_1}|BEGIN:VALARM|DURATION:P5D|END:VALARM`, '03-01/03-02'],
};

describe.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])('on a server in %s', (serverZone) => {
  afterEach(() => vi.unstubAllEnvs());
  test.each(Object.entries(events))('reads an event: %s', (_, [lines, nights]) => {
    vi.stubEnv('TZ', serverZone);
    expect(read(fileOf(lines))).toBe(nights);
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${fileOf(STAY)}`],
  ['CRLF', fileOf(STAY).replaceAll('\n', '\r\n')],
  ['CR', fileOf(STAY).replaceAll('\n', '\r')],
  ['trailing spaces and blank lines', fileOf(STAY).replaceAll('\n', '  \n\n')],
  ['events out of order', fileOf('DTSTART:20270303', `${MARCH_1}|DURATION:P2D`)],
  ['two calendars', `${fileOf(MARCH_1)}\n${fileOf(STAY)}`],
])('reads a file with %s', (_, text) => expect(read(text)).toBe('03-01/03-04'));

test.each([
  ['20270130', 'FREQ=MONTHLY;COUNT=3;BYMONTHDAY=28,29,30;BYSETPOS=-1', '01-30/01-31 02-28/03-01 03-30/03-31'],
  ['20240229', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1', '02-28/03-01'],
  ['20240229', 'FREQ=YEARLY;RSCALE=GREGORIAN;SKIP=FORWARD', '03-01/03-02'],
  ['20200214', 'FREQ=YEARLY;WKST=MO;INTERVAL=1;BYMONTHDAY=14', '02-14/02-15'],
  ['20260601', 'FREQ=YEARLY;BYMONTH=6,7;BYDAY=1MO', '06-07/06-08 07-05/07-06'],
  ['20260830', 'FREQ=YEARLY;BYMONTH=7,8;BYDAY=SA,SU;BYSETPOS=-1', '08-29/08-30'],
  ['20260228', 'FREQ=YEARLY;BYMONTH=2,4;BYMONTHDAY=-1', '02-28/03-01 04-30/05-01'],
  ['20260201', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=1,29', '02-01/02-02'],
  ['20260511', 'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', '05-17/05-18'],
  ['20260305', 'FREQ=MONTHLY;BYMONTH=3,5', '03-05/03-06 05-05/05-06'],
  ['20270302', 'FREQ=WEEKLY;INTERVAL=2;COUNT=2;BYDAY=TU,SU;WKST=SU', '03-02/03-03 03-14/03-15'],
  ['20240917', 'FREQ=YEARLY;RSCALE=CHINESE', '09-15/09-16'],
  ['20260301', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', ''],
  ['20260301', 'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=9', ''],
  ['20260301', 'FREQ=DAILY;INTERVAL=99999999999', ''],
])('repeats %s by %s', (start, rule, nights) => {
  expect(read(fileOf(`DTSTART:${start}|RRULE:${rule}`))).toBe(nights);
});

test('a yearly rule with several days and no month blocks them in every month', () => {
  const nights = read(fileOf('DTSTART:20270101|RRULE:FREQ=YEARLY;BYMONTHDAY=1,15')).split(' ');
  expect([nights.length, nights.at(-1)]).toEqual([24, '12-15/12-16']);
});

test('reads a thousand birthdays', () => {
  expect(read(fileOf(...Array(1000).fill('DTSTART:19500301|RRULE:FREQ=YEARLY')))).toBe('03-01/03-02');
});

test('an empty calendar blocks nothing', () => expect(read(fileOf())).toBe(''));

test('a moved or cancelled occurrence replaces the original', () => {
  const text = fileOf(
    'RECURRENCE-ID;TZID=GMT Standard Time:20270708T000000|DTSTART:20270710',
    'DTSTART;VALUE=DATE:20270701|RRULE:FREQ=WEEKLY;COUNT=3',
    'RECURRENCE-ID:20270714T230000Z|STATUS:CANCELLED',
  );
  expect(read(text)).toBe('07-01/07-02 07-10/07-11');
});

test("an all-day series ends by its owner's zone, wherever the listing is", () => {
  const series = event('DTSTART:20270701|RRULE:FREQ=DAILY;UNTIL=20270702T230000Z');
  expect(read(calendar(customZone('+0100'), series), 'America/New_York')).toBe('07-01/07-04');
});

test("a file's own zone applies to that file alone", () => {
  const night = event('DTSTART;TZID=Custom:20270702T030000');
  expect(read(calendar(customZone('+0100'), night))).toBe('07-02/07-03');
  expect(read(calendar(customZone('+0900'), night))).toBe('07-01/07-02');
  expect(() => read(calendar(night))).toThrow(refusal('calendar_unreadable'));
  expect(ICAL.TimezoneService.has('Custom')).toBe(false);
});

test('every Windows name leads to a real zone', () => {
  for (const timeZone of windowsZones.values())
    expect(() => Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
});

test('refuses a web page', () => {
  expect(() => read('\n<!DOCTYPE html><title>Log in</title>')).toThrow(refusal('calendar_is_web_page'));
});

test('refuses more than 2 MB, counted in bytes', () => {
  const text = fileOf(`${STAY}|SUMMARY:${'é'.repeat(1024 * 1024)}`);
  expect(() => read(text)).toThrow(refusal('calendar_too_large', { limitMb: 2 }));
});

test.each([
  ['nothing', ''],
  ['a table', 'start,end\n2027-03-01,2027-03-04'],
  ['an event inside another', fileOf(`${STAY}|${event(MARCH_1)}`)],
  ['indented events', calendar('VERSION:2.0', event(STAY).replace(/^/gm, '  '))],
  ['free and busy times', calendar(block('VFREEBUSY')('FREEBUSY:20270301T120000Z/P2D'))],
  ['no start', fileOf('DTEND:20270304')],
  ['a day that does not exist', fileOf('DTSTART:20270230')],
  ['an hour that does not exist', fileOf('DTSTART:20270301T250000')],
  ['a damaged end', fileOf(`${MARCH_1}|SUMMARY:x|DTEND 20270304`)],
  ['an end before the start', fileOf(`${MARCH_1}|DTEND:20270201`)],
  ['a negative duration', fileOf(`${MARCH_1}|DURATION:-P2D`)],
  ['a rule with no frequency', fileOf(`${MARCH_1}|RRULE:COUNT=3`)],
  ['an ambiguous zone', fileOf('DTSTART;TZID=BST:20270301T120000')],
  ['endless parameters', fileOf(`DTSTART${';A=B'.repeat(400_000)}:20270301`)],
])('refuses as unreadable: %s', (_, text) =>
  expect(() => read(text)).toThrow(refusal('calendar_unreadable')),
);

test('refuses a file cut short at any point', () => {
  const text = fileOf(STAY, MARCH_1);
  for (let length = 0; length < text.length; length++) {
    expect(() => read(text.slice(0, length))).toThrow(refusal('calendar_unreadable'));
  }
});

test.each([
  'FREQ=SECONDLY',
  'FREQ=HOURLY;BYMINUTE=0,10,20,30,40,50;BYSECOND=0,20,40',
  'FREQ=MONTHLY;BYYEARDAY=1',
  'FREQ=YEARLY;BYEASTER=0',
  'FREQ=YEARLY;RSCALE=PERSIAN',
  'FREQ=YEARLY;RSCALE=HEBREW;BYMONTH=5L',
])('refuses %s in an event or a zone', (rule) => {
  const inZone = calendar(customZone('+0100', rule), event('DTSTART;TZID=Custom:20270702T030000'));
  expect(() => read(inZone)).toThrow(refusal('calendar_too_complex'));
  expect(() => read(fileOf(`DTSTART:20270301T120000Z|RRULE:${rule}`))).toThrow(
    refusal('calendar_too_complex'),
  );
});

test('refuses series that are too much only together', () => {
  const text = fileOf(...Array(500).fill(`${MARCH_1}|RRULE:FREQ=DAILY`));
  expect(() => read(text)).toThrow(refusal('calendar_too_complex'));
});

test('any damaged file gives ranges or a refusal', () => {
  const files = Object.values(events).map(([lines]) => fileOf(lines));
  const pieces = fc.constantFrom('', '\n', '9', '0', ';', ':', ';BYDAY=-5MO', ';BYMONTH=2', ';INTERVAL=12');
  const edit = fc.record({
    at: fc.nat(999),
    cut: fc.nat(2),
    put: fc.oneof(pieces, fc.string({ maxLength: 2 })),
  });
  fc.assert(
    fc.property(fc.constantFrom(...files), fc.array(edit, { minLength: 1, maxLength: 3 }), (file, edits) => {
      const text = edits.reduce(
        (text, { at, cut, put }) =>
          text.slice(0, at % text.length) + put + text.slice((at % text.length) + cut),
        file,
      );
      try {
        const ranges = readCalendar(text, 'Europe/London', window);
        expect(ranges).toEqual(mergeRanges(ranges));
        expect(ranges.every(({ startDate, endDate }) => isStayDate(startDate) && startDate < endDate)).toBe(
          true,
        );
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});
