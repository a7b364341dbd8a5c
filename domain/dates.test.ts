import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  dateOfDay,
  dayNumber,
  isStayDate,
  mergeRanges,
  nightsBetween,
  overlaps,
  plusDays,
  subtractRange,
} from './dates';
import { momentIn, startOfDayIn, todayIn, wallClock } from './zones';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'])(
  'on a device in %s',
  (zone) => {
    test('a day stays the same day, and a clock change costs no night', () => {
      vi.stubEnv('TZ', zone);
      expect(dateOfDay(dayNumber('2027-06-12'))).toBe('2027-06-12');
      expect(nightsBetween('2027-11-05', '2027-11-09')).toBe(4);
      expect(nightsBetween('2027-03-26', '2027-03-29')).toBe(3);
      expect(plusDays('2028-02-28', 2)).toBe('2028-03-01');
      expect(plusDays('2028-01-03', -7)).toBe('2027-12-27');
    });

    test('today is the day at the listing', () => {
      vi.stubEnv('TZ', zone);
      const now = new Date('2027-06-10T02:00:00Z');
      expect(wallClock(now, 'America/Los_Angeles')).toEqual({ date: '2027-06-09', hour: 19 });
      expect(wallClock(now, 'Asia/Kathmandu')).toEqual({ date: '2027-06-10', hour: 7 });
      expect(todayIn('Pacific/Kiritimati', new Date('2027-12-31T10:00:00Z'))).toBe('2028-01-01');
    });

    test('hours are read off the local clock, also on days that change it or have no midnight', () => {
      vi.stubEnv('TZ', zone);
      expect(startOfDayIn('Asia/Tokyo', '2027-06-12')).toEqual(new Date('2027-06-11T15:00Z'));
      expect(startOfDayIn('Europe/Berlin', '2027-09-05')).toEqual(new Date('2027-09-04T22:00Z'));
      expect(startOfDayIn('America/Santiago', '2027-09-05')).toEqual(new Date('2027-09-05T04:00Z'));
      expect(momentIn('Europe/Berlin', '2027-03-28', 15)).toEqual(new Date('2027-03-28T13:00Z'));
      expect(momentIn('America/New_York', '2027-11-07', 15)).toEqual(new Date('2027-11-07T20:00Z'));
    });
  },
);

test('only real days are stay dates', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-04-31', '2027-13-01', '2027-6-1', '2027-06-01T00:00Z', ''];
  expect(texts.filter(isStayDate)).toEqual(['2028-02-29']);
});

describe('ranges', () => {
  const june = (first, last) => ({
    startDate: plusDays('2027-05-31', first),
    endDate: plusDays('2027-05-31', last),
  });
  const range = fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 8 }))
    .map(([at, nights]) => june(at, at + nights));
  const nightsIn = (...ranges) =>
    ranges.flatMap(({ startDate, endDate }) =>
      Array.from({ length: nightsBetween(startDate, endDate) }, (_, night) => plusDays(startDate, night)),
    );

  test('one guest may arrive on the day that another leaves', () => {
    expect(overlaps(june(12, 15), june(15, 17))).toBe(false);
    expect(overlaps(june(12, 15), june(14, 17))).toBe(true);
    expect(mergeRanges([june(15, 17), june(12, 15)])).toEqual([june(12, 17)]);
  });

  test('merging keeps every night once, in order', () => {
    const keepsNights = (ranges) => {
      expect(nightsIn(...mergeRanges(ranges))).toEqual([...new Set(nightsIn(...ranges))].sort());
    };
    fc.assert(fc.property(fc.array(range), keepsNights), { seed: 1 });
  });

  test('subtracting takes out those nights and no others', () => {
    const leavesTheRest = (whole, cut) => {
      const left = nightsIn(whole).filter((night) => !nightsIn(cut).includes(night));
      expect(nightsIn(...subtractRange(whole, cut))).toEqual(left);
    };
    fc.assert(fc.property(range, range, leavesTheRest), { seed: 1 });
  });
});
