import { nightsBetween, overlaps, plusDays, type DateRange, type StayDate, type WallClock } from '../dates';
import { Refusal } from '../errors';
import type { StayRules } from '../listings/listing';

export interface StayDates {
  checkIn: StayDate;
  checkOut: StayDate;
}

const FREE_CANCELLATION_DAYS = 7;

export const rangeOf = ({ checkIn, checkOut }: StayDates): DateRange => ({
  startDate: checkIn,
  endDate: checkOut,
});
export const nightsOf = ({ checkIn, checkOut }: StayDates): number => nightsBetween(checkIn, checkOut);

/** Cancelling is free until this day ends, where the stay is. */
export const lastFreeCancellationDay = (checkIn: StayDate): StayDate =>
  plusDays(checkIn, -FREE_CANCELLATION_DAYS);

export const latestCheckIn = (today: StayDate): StayDate =>
  `${Number(today.slice(0, 4)) + 2}${today.slice(4).replace('-02-29', '-02-28')}`;

/** Whole days between today and the first possible check-in. A request needs one, so that its 24 hours fit. */
export function daysOfNotice(
  rules: Pick<StayRules, 'instantBook' | 'noticeDays' | 'sameDayCutoff'>,
  hour: number,
): number {
  if (!rules.instantBook) return 1;
  return rules.noticeDays || (hour < rules.sameDayCutoff ? 0 : 1);
}

/** Why this stay cannot be booked, or null. `clock` is the time at the listing. */
export function objectionTo(
  stay: StayDates & { guests: number },
  rules: StayRules,
  taken: readonly DateRange[],
  clock: WallClock,
): Refusal | null {
  const nights = nightsOf(stay);
  const earliest = plusDays(clock.date, daysOfNotice(rules, clock.hour));
  if (nights < 1) return new Refusal('dates_invalid');
  if (stay.checkIn < clock.date) return new Refusal('dates_past');
  if (stay.checkIn > latestCheckIn(clock.date)) return new Refusal('dates_too_far');
  if (stay.checkIn < earliest) return new Refusal('notice_needed', { date: earliest });
  if (nights < rules.minNights) return new Refusal('stay_too_short', { count: rules.minNights });
  if (nights > rules.maxNights) return new Refusal('stay_too_long', { count: rules.maxNights });
  if (stay.guests > rules.maxGuests) return new Refusal('too_many_guests', { count: rules.maxGuests });
  if (taken.some((range) => overlaps(range, rangeOf(stay)))) return new Refusal('dates_taken');
  return null;
}
