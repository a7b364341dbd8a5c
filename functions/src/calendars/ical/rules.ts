import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';
import { refuse } from '@domain/errors';
import type { Spend } from './budget';
import { plainValues, readTime, type WallTime, type WrittenTime } from './values';

export interface Rule {
  start: WallTime;
  /** The rule in jCal form, without its end, which has to be compared on the event's own clock. */
  parts: Record<string, unknown>;
  until: WrittenTime | undefined;
}

/** rrule-temporal passes over any other part or calendar, and would give the wrong dates. */
const KNOWN_PART =
  /^(freq|interval|count|wkst|rscale|skip|by(second|minute|hour|day|monthday|yearday|weekno|month|setpos)|x-.*|)$/;
const KNOWN_CALENDAR = /^(gregorian|chinese|hebrew|indian|islamic(-umalqura|-civil|-tbla)?)$/i;
/** Windows starts its zone rules in 1601, and nothing real repeats from earlier. */
const EARLIEST_START = Date.UTC(1600, 0);

const FIRST_ALLOWANCE = 40;
const STEPS_PER_PERIOD: Record<string, number> = { MONTHLY: 2, YEARLY: 8 };
const VALUES_PER_STEP = 12;
const NAMED_CALENDAR_COST = 20;

/** Trying a date takes longer against long lists of values, and far longer in a lunar calendar. */
const costOfStep = (parts: Rule['parts']): number =>
  Math.ceil(Object.values(parts).flat().length / VALUES_PER_STEP) * (parts.rscale ? NAMED_CALENDAR_COST : 1);

function isSupported(parts: Rule['parts']): boolean {
  const { freq, rscale, byweekno, byyearday } = parts;
  // These two kinds say nothing useful about nights, and are the slowest to search.
  if (freq === 'SECONDLY' || freq === 'MINUTELY') return false;
  if (freq !== 'YEARLY' && (byweekno || byyearday)) return false;
  if (rscale && !KNOWN_CALENDAR.test(String(rscale))) return false;
  return Object.keys(parts).every((part) => KNOWN_PART.test(part));
}

export function readRule(property: ICAL.Property, start: WallTime): Rule {
  const { until, ...parts } = plainValues(property)[0] as Record<string, unknown>;
  if (!parts.freq) refuse('calendar_unreadable');
  if (!isSupported(parts) || start < EARLIEST_START) refuse('calendar_too_complex');
  if (!(Number(parts.count) > 0)) delete parts.count;
  // Google Calendar exports some birthdays without their month, which to the letter means every month.
  const isOnItsFirstDay = String(parts.bymonthday) === String(new Date(start).getUTCDate());
  if (parts.freq === 'YEARLY' && isOnItsFirstDay && !parts.byday && !parts.rscale) {
    parts.bymonth ??= new Date(start).getUTCMonth() + 1;
  }
  return { start, parts, until: until === undefined ? undefined : readTime(property, until) };
}

/** The times at which a rule repeats, from `first` to `last` inclusive. */
export function expandRule(
  { start, parts }: Rule,
  first: WallTime,
  last: WallTime,
  spend: Spend,
): WallTime[] {
  const from = Math.max(start, first);
  if (from > last) return [];
  const rruleString = [
    ['dtstart', {}, 'date-time', ICAL.Time.fromJSDate(new Date(start), true).toString()],
    ['rrule', {}, 'recur', parts],
  ]
    .map((property) => new ICAL.Property(property).toICALString())
    .join('\n');

  // The library stops at a limit but doesn't say how much work it did, so each try is paid for in advance.
  for (let steps = FIRST_ALLOWANCE; ; steps *= 3) {
    spend(steps * costOfStep(parts));
    const maxIterations = steps / (STEPS_PER_PERIOD[String(parts.freq)] ?? 1);
    try {
      return new RRuleTemporal({ rruleString, maxIterations, maxCandidateEvaluations: steps })
        .between(new Date(from), new Date(last), true)
        .map((time) => time.epochMilliseconds);
    } catch {
      // A rule that no allowance is enough for uses up the budget, which refuses the file.
    }
  }
}
