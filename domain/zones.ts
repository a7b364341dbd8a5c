import { TZDate } from '@date-fns/tz';
import { DAY, dateOfDay, dayNumber, type StayDate, type WallClock } from './dates';

export function wallClock(moment: Date, timeZone: string): WallClock {
  const local = new TZDate(moment.getTime(), timeZone);
  const day = Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()) / DAY;
  return { date: dateOfDay(day), hour: local.getHours() };
}

export const todayIn = (timeZone: string, now: Date): StayDate => wallClock(now, timeZone).date;

/** When the clock there shows this hour. On the day of a clock change, that is not midnight plus the hours. */
export function momentIn(timeZone: string, date: StayDate, hour: number): Date {
  const day = new Date(dayNumber(date) * DAY);
  return new Date(
    new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), hour, timeZone).getTime(),
  );
}

export const startOfDayIn = (timeZone: string, date: StayDate): Date => momentIn(timeZone, date, 0);
