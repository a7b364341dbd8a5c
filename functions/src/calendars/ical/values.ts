import ICAL from 'ical.js';
import { DAY, isStayDate } from '@domain/dates';
import { refuse } from '@domain/errors';

/** What a calendar and a clock show, in no particular zone: milliseconds, counted as if the zone were UTC. */
export type WallTime = number;

/** A date or a time exactly as the file gives it. */
export interface WrittenTime {
  wall: WallTime;
  isDate: boolean;
  zoneName: string | undefined;
}

/** Whole days follow the clock across a change to summer time, while the rest is elapsed time. */
export interface Length {
  days: number;
  milliseconds: number;
}

export const UTC = 'UTC';

/** `T::` is what ical.js makes of a date that lacks `VALUE=DATE`. */
const JCAL_TIME = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d:\d\d)(Z)?)?$/;
const DURATION = /^\+?P(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/;

export const dayOf = (wall: WallTime): number => Math.floor(wall / DAY);

export const textOf = (component: ICAL.Component, name: string): string | undefined =>
  component.getFirstPropertyValue(name)?.toString();

/**
 * A property's values in jCal form. The objects that ical.js would build from them turn 31 February into a
 * day in March, and look zones up in a registry shared by the whole process.
 */
export const plainValues = (property: ICAL.Property): unknown[] => property.toJSON().slice(3);

export function readTime(property: ICAL.Property, value = plainValues(property)[0]): WrittenTime {
  const [, date = '', clock, utc] = JCAL_TIME.exec(String(value)) ?? [];
  const wall = Date.parse(`${date}T${clock ?? '00:00:00'}Z`);
  if (!isStayDate(date) || Number.isNaN(wall)) refuse('calendar_unreadable');
  if (!clock) return { wall, isDate: true, zoneName: undefined };
  return { wall, isDate: false, zoneName: utc ? UTC : property.getFirstParameter('tzid') || undefined };
}

export const readTimes = (component: ICAL.Component, name: string): WrittenTime[] =>
  component
    .getAllProperties(name)
    .flatMap((property) => plainValues(property).map((value) => readTime(property, value)));

export function readDuration(value: unknown): Length {
  if (!DURATION.test(String(value))) refuse('calendar_unreadable');
  const duration = ICAL.Duration.fromString(String(value));
  const days = duration.weeks * 7 + duration.days;
  return { days, milliseconds: duration.toSeconds() * 1000 - days * DAY };
}
