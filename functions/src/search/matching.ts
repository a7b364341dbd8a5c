import { daysOfNotice, latestCheckIn, type StayDates } from '@domain/bookings/stayRules';
import { dayNumber } from '@domain/dates';
import { refuse } from '@domain/errors';
import { KM_PER_DEGREE, type Point } from '@domain/geo';
import { toDollars } from '@domain/money/currencies';
import type { Criteria } from '@domain/operations/search';
import { wallClock } from '@domain/zones';
import { amenityBits, vectorOf, type OfStay } from './table';

export function datesIn({ checkIn, checkOut }: Criteria): StayDates | null {
  if (!checkIn && !checkOut) return null;
  return checkIn && checkOut && checkIn < checkOut ? { checkIn, checkOut } : refuse('dates_invalid');
}

/** Grows with the distance from a point: the square of the chord through the Earth. */
export function separationFrom(point: Point): OfStay<number> {
  const { x, y, z } = vectorOf(point);
  return (table, row) => {
    const dx = table.x[row]! - x;
    const dy = table.y[row]! - y;
    const dz = table.z[row]! - z;
    return dx * dx + dy * dy + dz * dz;
  };
}

/** The rules of `objectionTo`, on day numbers, since it runs for every stay in a city. */
function bookableFor({ checkIn, checkOut }: StayDates, now: Date): OfStay<boolean> {
  const [first, end] = [dayNumber(checkIn), dayNumber(checkOut)];
  const clocks = new Map<string, { daysAhead: number; hour: number }>();
  const clockIn = (timeZone: string) => {
    const { date, hour } = wallClock(now, timeZone);
    const clock = { daysAhead: checkIn > latestCheckIn(date) ? -1 : first - dayNumber(date), hour };
    clocks.set(timeZone, clock);
    return clock;
  };

  return (table, row) => {
    if (end - first < table.minNights[row]! || end - first > table.maxNights[row]!) return false;
    const { taken, takenStart } = table;
    for (let index = takenStart[row]!; index < takenStart[row + 1]! && taken[index]! < end; index += 2) {
      if (taken[index + 1]! > first) return false;
    }
    const timeZone = table.timeZone[row]!;
    const clock = clocks.get(timeZone) ?? clockIn(timeZone);
    const rules = {
      instantBook: table.instantBook[row]!,
      noticeDays: table.noticeDays[row]!,
      sameDayCutoff: table.sameDayCutoff[row]!,
    };
    return clock.daysAhead >= daysOfNotice(rules, clock.hour);
  };
}

export function matcherFor(criteria: Criteria, now: Date): OfStay<boolean> {
  const {
    price,
    countryCode,
    kinds,
    styles,
    clothingOptional,
    childrenWelcome,
    lgbtqOwned,
    instantOnly,
    minRating,
    guests,
  } = criteria;
  const dates = datesIn(criteria);
  const bookable = dates && bookableFor(dates, now);
  const separation = separationFrom(criteria);
  const reach = (2 * Math.sin(((criteria.radiusKm / KM_PER_DEGREE) * Math.PI) / 360)) ** 2;
  const cheapest = price?.min ? toDollars(price.min, price.currency) : 0;
  const dearest = typeof price?.max === 'number' ? toDollars(price.max, price.currency) : Infinity;
  const nudity = amenityBits(['clothing_optional']);
  const required = amenityBits(criteria.amenities ?? []) | (clothingOptional ? nudity : 0);
  const unwanted = clothingOptional === false ? nudity : 0;

  return (table, row) => {
    if ((table.amenityBits[row]! & required) !== required || table.amenityBits[row]! & unwanted) return false;
    if (table.dollars[row]! < cheapest || table.dollars[row]! > dearest) return false;
    if (separation(table, row) > reach) return false;
    if (guests && table.maxGuests[row]! < guests) return false;
    if (childrenWelcome && !table.childrenWelcome[row]) return false;
    if (lgbtqOwned && !table.lgbtqOwned[row]) return false;
    if (instantOnly && !table.instantBook[row]) return false;
    if (countryCode && table.countryCode[row] !== countryCode) return false;
    if (minRating && table.ratingAvg[row]! < minRating) return false;
    if (kinds?.length && !kinds.includes(table.kind[row]!)) return false;
    if (styles?.length && !(table.style[row] && styles.includes(table.style[row]))) return false;
    return !bookable || bookable(table, row);
  };
}
