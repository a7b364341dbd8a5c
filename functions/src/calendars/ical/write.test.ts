import { expect, test } from 'vitest';
import { readCalendar } from './read';
import { writeCalendar } from './write';

const now = new Date('2027-01-08T10:00:00Z');
const range = { startDate: '2027-03-01', endDate: '2027-03-04' };
const readBack = (text: string) =>
  readCalendar(text, 'Asia/Tokyo', { startDate: '2027-01-01', endDate: '2028-01-01' });

test('writes all-day events and names no product', () => {
  expect(writeCalendar([{ uid: 'a1', range, summary: 'Reserved' }], now).split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Calendar//Availability 1.0//EN',
    'CALSCALE:GREGORIAN',
    'BEGIN:VEVENT',
    'UID:a1',
    'DTSTAMP:20270108T100000Z',
    'DTSTART;VALUE=DATE:20270301',
    'DTEND;VALUE=DATE:20270304',
    'SUMMARY:Reserved',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test("a summary can't add lines of its own", () => {
  const summary = `${'Réservé; '.repeat(20)}\rSTATUS:CANCELLED\nDTEND:20270302`;
  expect(readBack(writeCalendar([{ uid: 'a1', range, summary }], now))).toEqual([range]);
});

test('a calendar with no events can be read back', () => {
  expect(readBack(writeCalendar([], now))).toEqual([]);
});
