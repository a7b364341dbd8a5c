import { tzOffset } from '@date-fns/tz';
import ICAL from 'ical.js';
import { DAY, MINUTE } from '@domain/dates';
import { refuse } from '@domain/errors';
import type { Spend } from './budget';
import { expandRule, readRule } from './rules';
import { readTimes, textOf, UTC, type WallTime } from './values';
import { windowsZones } from './windowsZones';

/** How many milliseconds a zone's clocks are ahead of UTC at a moment. */
export type Zone = (moment: number) => number;

const STEPS_PER_ZONE = 200;
const FIRST_CHANGE = Date.UTC(1970, 0);
/** The end of names such as `/mozilla.org/20050126_1/Europe/Berlin`. */
const AREA_AND_CITY =
  /\b(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[\w/-]+$/i;
/** Intl accepts these, but takes BST for Bangladesh and never CST for China. */
const AMBIGUOUS_ABBREVIATION = /^[A-Z]ST$/i;

export const wallTimeIn = (zone: Zone, moment: number): WallTime => moment + zone(moment);

/** A time that a clock change skips or repeats takes the offset from before the change (RFC 5545, 3.3.5). */
export function momentIn(zone: Zone, wall: WallTime): number {
  const byEarlierOffset = wall - zone(wall - DAY);
  if (wallTimeIn(zone, byEarlierOffset) === wall) return byEarlierOffset;
  const byLaterOffset = wall - zone(wall + DAY);
  return wallTimeIn(zone, byLaterOffset) === wall ? byLaterOffset : byEarlierOffset;
}

export const ianaZone =
  (timeZone: string): Zone =>
  (moment) =>
    Math.round(tzOffset(timeZone, new Date(moment)) * MINUTE);

function knownZone(timeZone: string | undefined): Zone | undefined {
  if (!timeZone || AMBIGUOUS_ABBREVIATION.test(timeZone)) return undefined;
  try {
    return ianaZone(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return undefined;
  }
}

function offsetOf(observance: ICAL.Component, name: string): number {
  const offset = observance.getFirstPropertyValue(name);
  return offset instanceof ICAL.UtcOffset ? offset.toSeconds() * 1000 : refuse('calendar_unreadable');
}

/** A VTIMEZONE holds repeat rules too, which `ICAL.Timezone` would expand with no limit on the work. */
function definedZone(definition: ICAL.Component, spend: Spend, horizon: WallTime): Zone {
  const changes = definition
    .getAllSubcomponents()
    .flatMap((observance) => {
      const before = offsetOf(observance, 'tzoffsetfrom');
      const after = offsetOf(observance, 'tzoffsetto');
      const start = readTimes(observance, 'dtstart')[0] ?? refuse('calendar_unreadable');
      const listed = [start, ...readTimes(observance, 'rdate')].map(({ wall }) => wall);
      const repeated = observance
        .getAllProperties('rrule')
        .map((property) => readRule(property, start.wall))
        .flatMap((rule) =>
          expandRule(rule, FIRST_CHANGE, Math.min(horizon, (rule.until?.wall ?? horizon) + DAY), spend),
        );
      return [...listed, ...repeated].map((wall) => ({ moment: wall - before, before, after }));
    })
    .sort((a, b) => a.moment - b.moment);
  const first = changes[0] ?? refuse('calendar_unreadable');
  const moments = changes.map(({ moment }) => moment);
  return (moment) => {
    const passed = ICAL.helpers.binsearchInsert(moments, moment, (_, change) =>
      moment < Number(change) ? -1 : 1,
    );
    return changes[passed - 1]?.after ?? first.before;
  };
}

/** Looks up the zone names of one calendar. What it defines itself is worked out as far as `horizon`. */
export function createZoneFinder(
  calendar: ICAL.Component,
  { spend, horizon }: { spend: Spend; horizon: WallTime },
): (name: string) => Zone | undefined {
  const definitions = new Map(
    calendar.getAllSubcomponents('vtimezone').map((definition) => [textOf(definition, 'tzid'), definition]),
  );
  const found = new Map<string, Zone | undefined>([[UTC, () => 0]]);

  function find(name: string): Zone | undefined {
    spend(STEPS_PER_ZONE);
    const definition = definitions.get(name);
    return (
      knownZone(windowsZones.get(name.toLowerCase()) ?? AREA_AND_CITY.exec(name)?.[0]) ??
      (definition ? definedZone(definition, spend, horizon) : knownZone(name))
    );
  }

  return (name) => {
    if (!found.has(name)) found.set(name, find(name));
    return found.get(name);
  };
}
