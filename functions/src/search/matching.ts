import { daysOfNotice, latestCheckIn, type StayDates } from '@domain/bookings/stayRules';
import { dayNumber } from '@domain/dates';
import { refuse } from '@domain/errors';
import { KM_PER_DEGREE, type Point } from '@domain/geo';
import { toDollars } from '@domain/money/currencies';
import type { Criteria } from '@domain/operations/search';
import { wallClock } from '@domain/zones';
import { amenityBits, vectorOf, type Candidate } from './candidates';
import type { Entry } from './entries';

export function datesIn({ checkIn, checkOut }: Criteria): StayDates | null {
  if (!checkIn && !checkOut) return null;
  return checkIn && checkOut && checkIn < checkOut ? { checkIn, checkOut } : refuse('dates_invalid');
}

/** Grows with the distance from a point: the square of the chord through the Earth. */
export function separationFrom(point: Point): (stay: Candidate) => number {
  const { x, y, z } = vectorOf(point);
  return (stay) => {
    const [dx, dy, dz] = [stay.x - x, stay.y - y, stay.z - z];
    return dx * dx + dy * dy + dz * dz;
  };
}

/** The rules of `objectionTo`, on day numbers, since it runs for every stay in a city. */
function bookableFor({ checkIn, checkOut }: StayDates, now: Date): (entry: Entry) => boolean {
  const [first, end] = [dayNumber(checkIn), dayNumber(checkOut)];
  const clocks = new Map<string, { daysAhead: number; hour: number }>();
  const clockIn = (timeZone: string) => {
    const { date, hour } = wallClock(now, timeZone);
    const clock = { daysAhead: checkIn > latestCheckIn(date) ? -1 : first - dayNumber(date), hour };
    clocks.set(timeZone, clock);
    return clock;
  };

  return (entry) => {
    if (end - first < entry.minNights || end - first > entry.maxNights) return false;
    const { taken } = entry;
    for (let index = 0; index < taken.length && (taken[index] as number) < end; index += 2) {
      if ((taken[index + 1] as number) > first) return false;
    }
    const clock = clocks.get(entry.timeZone) ?? clockIn(entry.timeZone);
    return clock.daysAhead >= daysOfNotice(entry, clock.hour);
  };
}

export function matcherFor(criteria: Criteria, now: Date): (stay: Candidate) => boolean {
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

  return (stay) => {
    if ((stay.amenityBits & required) !== required || stay.amenityBits & unwanted) return false;
    if (stay.dollars < cheapest || stay.dollars > dearest || separation(stay) > reach) return false;
    const { entry } = stay;
    if (guests && entry.maxGuests < guests) return false;
    if (
      (childrenWelcome && !entry.childrenWelcome) ||
      (lgbtqOwned && !entry.lgbtqOwned) ||
      (instantOnly && !entry.instantBook)
    )
      return false;
    if (countryCode && entry.card.countryCode !== countryCode) return false;
    if (minRating && entry.card.ratingAvg < minRating) return false;
    if (kinds?.length && !kinds.includes(entry.card.kind)) return false;
    if (styles?.length && !(entry.card.style && styles.includes(entry.card.style))) return false;
    return !bookable || bookable(entry);
  };
}
