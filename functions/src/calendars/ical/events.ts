import ICAL from 'ical.js';
import { DAY } from '@domain/dates';
import { refuse } from '@domain/errors';
import type { Spend } from './budget';
import type { Clock } from './clock';
import { expandRule, readRule } from './rules';
import { dayOf, plainValues, readDuration, readTime, readTimes, textOf } from './values';
import type { Length, WallTime, WrittenTime } from './values';

interface Reading {
  clock: Clock;
  spend: Spend;
  /** Whatever lies outside these two is outside the window in every time zone. */
  earliest: WallTime;
  horizon: WallTime;
}

interface Occurrence {
  start: WrittenTime;
  length: Length;
}

/** Day numbers, the end excluded. */
export interface Nights {
  startDay: number;
  endDay: number;
}

const NO_LENGTH: Length = { days: 0, milliseconds: 0 };

const roughEnd = (start: WallTime, { days, milliseconds }: Length) => start + days * DAY + milliseconds;

function lengthBetween(start: WrittenTime, end: WrittenTime, clock: Clock): Length {
  const wall = clock.onClockOf(start, end);
  if (wall < (end.isDate ? dayOf(start.wall) * DAY : start.wall)) refuse('calendar_unreadable');
  if (start.isDate) return { days: dayOf(wall) - dayOf(start.wall), milliseconds: 0 };
  return { days: 0, milliseconds: clock.momentOf({ ...start, wall }) - clock.momentOf(start) };
}

function firstOccurrence(event: ICAL.Component, clock: Clock): Occurrence {
  const [start, secondStart] = readTimes(event, 'dtstart');
  const [end, secondEnd] = readTimes(event, 'dtend');
  if (!start || secondStart || secondEnd) refuse('calendar_unreadable');
  if (end) return { start, length: lengthBetween(start, end, clock) };
  const duration = event.getFirstProperty('duration');
  return { start, length: duration ? readDuration(plainValues(duration)[0]) : NO_LENGTH };
}

function listedOccurrences(event: ICAL.Component, first: Occurrence, clock: Clock): Occurrence[] {
  return event.getAllProperties('rdate').flatMap((property) =>
    plainValues(property).map((value) => {
      const [from, to]: unknown[] = Array.isArray(value) ? value : [value];
      const start = readTime(property, from);
      if (start.isDate) {
        const wall = first.start.wall + (dayOf(start.wall) - dayOf(first.start.wall)) * DAY;
        return { ...first, start: { ...first.start, wall } };
      }
      if (to === undefined) return { ...first, start };
      if (ICAL.Duration.isValueString(String(to))) return { start, length: readDuration(to) };
      return { start, length: lengthBetween(start, readTime(property, to), clock) };
    }),
  );
}

function repeatedOccurrences(event: ICAL.Component, { start, length }: Occurrence, reading: Reading) {
  const { clock, spend, earliest, horizon } = reading;
  const firstStart = earliest - roughEnd(0, length);
  const lastStart = (until: WrittenTime) => clock.onClockOf(start, until) + (until.isDate ? DAY - 1 : 0);
  return event.getAllProperties('rrule').flatMap((property): Occurrence[] => {
    const rule = readRule(property, start.wall);
    const last = rule.until ? Math.min(horizon, lastStart(rule.until)) : horizon;
    return expandRule(rule, firstStart, last, spend).map((wall) => ({ start: { ...start, wall }, length }));
  });
}

function occurrencesOf(event: ICAL.Component, replaced: WrittenTime[], reading: Reading): Occurrence[] {
  const { clock, spend } = reading;
  const first = firstOccurrence(event, clock);
  const listed = listedOccurrences(event, first, clock);
  const dropped = [...readTimes(event, 'exdate'), ...replaced];
  spend(listed.length + dropped.length);
  const droppedTimes = new Set(dropped.map((time) => clock.onClockOf(first.start, time)));
  const droppedDays = new Set(dropped.filter(({ isDate }) => isDate).map(({ wall }) => dayOf(wall)));
  return [first, ...listed, ...repeatedOccurrences(event, first, reading)].filter(({ start }) => {
    const wall = clock.onClockOf(first.start, start);
    return !droppedTimes.has(wall) && !droppedDays.has(dayOf(wall));
  });
}

/** For each UID, the occurrences of its series that another event moves or cancels. */
function replacedOccurrences(events: ICAL.Component[]): Map<string | undefined, WrittenTime[]> {
  const replaced = new Map<string | undefined, WrittenTime[]>();
  for (const event of events) {
    const uid = textOf(event, 'uid');
    const original = event.getFirstProperty('recurrence-id');
    if (!uid || !original) continue;
    // RANGE=THISANDFUTURE moves the rest of the series too, so taking it for one move would miss nights.
    if (original.getFirstParameter('range')) refuse('calendar_too_complex');
    const times = replaced.get(uid) ?? [];
    times.push(readTime(original));
    replaced.set(uid, times);
  }
  return replaced;
}

function nightsOf({ start, length }: Occurrence, { clock, horizon }: Reading): Nights {
  const dayAfter = ({ days, milliseconds }: Length) => {
    const wall = start.wall + days * DAY;
    if (start.isDate) return dayOf(wall + milliseconds);
    return clock.listingDayAt(clock.momentOf({ ...start, wall }) + milliseconds);
  };
  const startDay = dayAfter(NO_LENGTH);
  const endDay = roughEnd(start.wall, length) < horizon ? dayAfter(length) : dayOf(horizon);
  return { startDay, endDay: Math.max(endDay, startDay + 1) };
}

/** The nights that a calendar's events block in and around the window, in no order. */
export function blockedNights(calendar: ICAL.Component, reading: Reading): Nights[] {
  const events = calendar.getAllSubcomponents('vevent');
  const replaced = replacedOccurrences(events);
  const replacedIn = (event: ICAL.Component) =>
    event.hasProperty('recurrence-id') ? [] : (replaced.get(textOf(event, 'uid')) ?? []);
  return events
    .filter((event) => textOf(event, 'status')?.toUpperCase() !== 'CANCELLED')
    .flatMap((event) => occurrencesOf(event, replacedIn(event), reading))
    .filter(
      ({ start, length }) => start.wall < reading.horizon && roughEnd(start.wall, length) > reading.earliest,
    )
    .map((occurrence) => nightsOf(occurrence, reading));
}
