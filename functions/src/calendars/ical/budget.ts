import { refuse } from '@domain/errors';

/** A step is about one date tried against a repeat rule. This allows 2,500 yearly series, or 60 daily ones. */
const STEPS_PER_FILE = 100_000;

/** Counts work done on a file, and refuses the file once it has cost too much. */
export type Spend = (steps: number) => void;

export function createBudget(): Spend {
  let left = STEPS_PER_FILE;
  return (steps) => {
    left -= steps;
    if (left < 0) refuse('calendar_too_complex');
  };
}
