/** A calendar day, `YYYY-MM-DD`. It belongs to no time zone, so it reads the same on every phone. */
export type StayDate = string;
/** A moment, as an ISO 8601 string in UTC. Such strings sort in time order. */
export type Instant = string;

/** The nights from `startDate` up to, but not including, `endDate`. */
export interface DateRange {
  startDate: StayDate;
  endDate: StayDate;
}

/** What the calendar and the clock on the wall say at some place. */
export interface WallClock {
  date: StayDate;
  hour: number;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const dayNumber = (date: StayDate): number => Date.parse(`${date}T00:00:00Z`) / DAY;
export const dateOfDay = (day: number): StayDate => new Date(day * DAY).toISOString().slice(0, 10);
export const plusDays = (date: StayDate, days: number): StayDate => dateOfDay(dayNumber(date) + days);
export const nightsBetween = (from: StayDate, to: StayDate): number => dayNumber(to) - dayNumber(from);
export const monthOf = (date: StayDate): string => date.slice(0, 7);
export const later = (moment: Date, milliseconds: number): Date => new Date(moment.getTime() + milliseconds);

export function isStayDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const day = dayNumber(text);
  return Number.isInteger(day) && dateOfDay(day) === text;
}

export const overlaps = (a: DateRange, b: DateRange): boolean =>
  a.startDate < b.endDate && b.startDate < a.endDate;

/** Sorts the ranges and joins those that touch or overlap. */
export function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  const merged: DateRange[] = [];
  for (const { startDate, endDate } of [...ranges].sort((a, b) => (a.startDate < b.startDate ? -1 : 1))) {
    const last = merged[merged.length - 1];
    if (!last || last.endDate < startDate) merged.push({ startDate, endDate });
    else if (last.endDate < endDate) last.endDate = endDate;
  }
  return merged;
}

/** What is left of `range` once the nights of `cut` are taken out: none, one or two ranges. */
export function subtractRange(range: DateRange, cut: DateRange): DateRange[] {
  if (!overlaps(range, cut)) return [{ startDate: range.startDate, endDate: range.endDate }];
  return [
    { startDate: range.startDate, endDate: cut.startDate },
    { startDate: cut.endDate, endDate: range.endDate },
  ].filter((part) => part.startDate < part.endDate);
}

export const holdsNight = (range: DateRange, night: StayDate): boolean =>
  range.startDate <= night && night < range.endDate;

export const monthsOfYear = (year: number): string[] =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
