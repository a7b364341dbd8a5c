import type { StayDate } from '@domain/dates';
import type { Tone } from '@/theme';

type PlaceInRange = 'only' | 'first' | 'between' | 'last';

export function placeInRange(day: StayDate, first: StayDate, last: StayDate): PlaceInRange | undefined {
  if (day === first) return day === last ? 'only' : 'first';
  if (day === last) return 'last';
  return first < day && day < last ? 'between' : undefined;
}

export interface DayLook {
  disabled?: boolean;
  struck?: boolean;
  chosen?: PlaceInRange;
  tone?: Tone;
  /** Read out after the date. */
  note?: string;
}

export interface Days {
  lookOf(date: StayDate): DayLook;
  onPress(date: StayDate): void;
}
