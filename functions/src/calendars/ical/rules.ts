import ICAL from 'ical.js';
import { refuse } from '@domain/errors';
import type { Spend } from './budget';
import { plainValues, readTime, type WallTime, type WrittenTime } from './values';

export interface Rule {
  /** The rule without its end, which ical.js would compare with no regard for time zones. */
  pattern: ICAL.Recur;
  count: number;
  until: WrittenTime | undefined;
}

/** Lists the times at which a rule repeats, from `start` up to and including `last`. */
export type Expand = (rule: Rule, start: WallTime, last: WallTime) => WallTime[];

const KNOWN_PART =
  /^(freq|interval|count|until|wkst|by(second|minute|hour|day|monthday|yearday|month|setpos)|x-.*|)$/;
/** Eight years of days: the longest wait for a 29 February. */
const MAX_FRUITLESS_STEPS = 3000;
/** Windows starts its zone rules in 1601, and nothing real repeats from earlier. */
const EARLIEST_START = Date.UTC(1600, 0);

/** Whether ical.js expands the pattern to a sane number of times, and without skipping dates. */
function isExpandable({ freq, interval, parts }: ICAL.Recur): boolean {
  const { BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS } = parts;
  const isWithinOneMonth = freq === 'MONTHLY' || (freq === 'YEARLY' && BYMONTH?.length === 1);
  if (freq === 'SECONDLY' || freq === 'MINUTELY') return false;
  if (freq === 'MONTHLY' && BYMONTH && (BYMONTH.length > 1 || 12 % interval !== 0)) return false;
  if (freq === 'YEARLY' && BYMONTHDAY && !BYMONTH) return false;
  if (BYMONTHDAY?.some((day) => day < 0) && !isWithinOneMonth) return false;
  if (BYDAY?.some((day) => /\d\d/.test(day))) return false;
  return !BYSETPOS || (isWithinOneMonth && !!BYDAY && !BYMONTHDAY);
}

export function readRule(property: ICAL.Property): Rule {
  const { until, count, ...parts } = plainValues(property)[0] as Record<string, unknown>;
  if (!parts.freq) refuse('calendar_unreadable');
  if (!Object.keys(parts).every((part) => KNOWN_PART.test(part))) refuse('calendar_too_complex');
  const pattern = ICAL.Recur.fromData(parts);
  if (!isExpandable(pattern)) refuse('calendar_too_complex');
  return {
    pattern,
    count: Number(count) > 0 ? Number(count) : Infinity,
    until: until === undefined ? undefined : readTime(property, until),
  };
}

/** ical.js moves a yearly date that doesn't exist, such as 30 February, into the next month. */
function isRolledOver({ freq, parts }: ICAL.Recur, start: ICAL.Time, time: ICAL.Time): boolean {
  if (freq !== 'YEARLY' || parts.BYDAY || parts.BYYEARDAY) return false;
  const fromMonthEnd = time.day - ICAL.Time.daysInMonth(time.month, time.year) - 1;
  return !(parts.BYMONTHDAY ?? [start.day]).some((day) => day === time.day || day === fromMonthEnd);
}

export function createExpander(spend: Spend): Expand {
  let fruitlessSteps = 0;
  const step = (steps: number) => {
    spend(steps);
    if (++fruitlessSteps > MAX_FRUITLESS_STEPS) refuse('calendar_too_complex');
  };

  /** A single call of `next` can search forever, so each of its loops is charged by its rough cost. */
  class CountingIterator extends ICAL.RecurIterator {
    override check_contracting_rules() {
      step(1);
      return super.check_contracting_rules();
    }
    override increment_monthday(days: number) {
      spend(days / 7);
      super.increment_monthday(days);
    }
    override increment_month() {
      step(1);
      super.increment_month();
    }
    override is_day_in_byday(day: ICAL.Time) {
      spend((this.rule.parts.BYDAY?.length ?? 0) / 3);
      return super.is_day_in_byday(day);
    }
    override expand_year_days(year: number) {
      step(Object.values(this.rule.parts).flat().length);
      return super.expand_year_days(year);
    }
  }

  return ({ pattern, count }, start, last) => {
    if (start < EARLIEST_START) refuse('calendar_too_complex');
    const dtstart = ICAL.Time.fromDateTimeString(new Date(start).toISOString().slice(0, 19));
    const times: WallTime[] = [];
    fruitlessSteps = 0;
    step(pattern.interval);
    try {
      const iterator = new CountingIterator({ rule: pattern, dtstart });
      while (times.length < count) {
        // The pattern has no end, so it runs dry only when ical.js gives up the search.
        const time = iterator.next() ?? refuse('calendar_too_complex');
        if (isRolledOver(pattern, dtstart, time)) continue;
        const wall = time.toUnixTime() * 1000;
        if (wall > last) break;
        times.push(wall);
        fruitlessSteps = 0;
      }
    } catch {
      // ical.js throws for parts that contradict one another.
      refuse('calendar_too_complex');
    }
    return times;
  };
}
