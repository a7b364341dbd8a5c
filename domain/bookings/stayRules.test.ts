import { expect, test } from 'vitest';
import { wallClock } from '../zones';
import { lastFreeCancellationDay, latestCheckIn, objectionTo } from './stayRules';

const rules = {
  maxGuests: 2,
  minNights: 1,
  maxNights: 7,
  instantBook: true,
  noticeDays: 0,
  sameDayCutoff: 22,
};
const taken = [{ startDate: '2027-06-14', endDate: '2027-06-15' }];

const judge = (checkIn, checkOut, { guests = 1, zone = 'America/Los_Angeles', ...changes } = {}) =>
  objectionTo(
    { checkIn, checkOut, guests },
    { ...rules, ...changes },
    taken,
    wallClock(new Date('2027-06-10T02:00Z'), zone),
  );

test.each([
  ['2027-06-09', '2027-06-11', {}, undefined],
  ['2027-06-09', '2027-06-11', { zone: 'Asia/Tokyo' }, 'dates_past'],
  ['2027-06-09', '2027-06-11', { sameDayCutoff: 19 }, 'notice_needed'],
  ['2027-06-09', '2027-06-11', { instantBook: false }, 'notice_needed'],
  ['2027-06-10', '2027-06-11', { instantBook: false }, undefined],
  ['2027-06-11', '2027-06-12', { noticeDays: 2 }, undefined],
  ['2027-06-12', '2027-06-12', {}, 'dates_invalid'],
  ['2027-06-12', '2027-06-16', {}, 'dates_taken'],
  ['2027-06-12', '2027-06-14', {}, undefined],
  ['2027-06-15', '2027-06-22', {}, undefined],
  ['2027-06-15', '2027-06-23', {}, 'stay_too_long'],
  ['2027-06-15', '2027-06-16', { minNights: 2 }, 'stay_too_short'],
  ['2027-06-15', '2027-06-16', { guests: 3 }, 'too_many_guests'],
  ['2029-06-09', '2029-06-12', {}, undefined],
  ['2029-06-10', '2029-06-12', {}, 'dates_too_far'],
])('at 02:00 UTC on 10 June, %s to %s with %j meets the objection %s', (checkIn, checkOut, changes, code) => {
  expect(judge(checkIn, checkOut, changes)?.code).toBe(code);
});

test('too little notice is answered with the first day that would do', () => {
  expect(judge('2027-06-10', '2027-06-11', { noticeDays: 3 }).facts).toEqual({ date: '2027-06-12' });
});

test('limits fall on real days around a leap day', () => {
  expect(latestCheckIn('2028-02-29')).toBe('2030-02-28');
  expect(lastFreeCancellationDay('2028-03-07')).toBe('2028-02-29');
});
