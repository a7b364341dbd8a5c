import { expect, test } from 'vitest';
import { replaceImported, setOwnNights, takenNights } from './calendar';

const june = (first, last) => ({ startDate: `2027-06-${first}`, endDate: `2027-06-${last}` });
const own = (first, last) => ({ ...june(first, last), reason: 'host' });
const booked = { ...june(20, 23), reason: 'booking', bookingId: 'booking' };
const imported = { ...own(23, 25), sourceId: 'feed' };

test('blocking joins neighbours, and freeing splits a block', () => {
  expect(setOwnNights([own(10, 12), own(14, 16)], june(12, 14), true)).toEqual([own(10, 16)]);
  expect(setOwnNights([own(10, 16)], june(12, 14), false)).toEqual([own(10, 12), own(14, 16)]);
});

test('freeing leaves bookings and imports alone', () => {
  expect(setOwnNights([booked, imported, own(18, 26)], june(10, 30), false)).toEqual([booked, imported]);
});

test('an import replaces the blocks of its own source only', () => {
  const fromFile = { ...own(10, 11), sourceId: 'file' };
  expect(replaceImported([booked, imported, fromFile], 'feed', [june(27, 29)])).toEqual([
    booked,
    fromFile,
    { ...own(27, 29), sourceId: 'feed' },
  ]);
});

test('the public calendar shows neither a reason, a seam between blocks nor past stays', () => {
  expect(takenNights([imported, booked, own(10, 12)], '2027-06-12')).toStrictEqual([june(20, 25)]);
});
