import { refuse } from '@domain/errors';

/** A step is about one date tried against a repeat rule, so this allows a century of daily repeats. */
const STEPS_PER_FILE = 50_000;

/** Counts work done on a file, and refuses the file once it has cost too much. */
export type Spend = (steps: number) => void;

export function createBudget(): Spend {
  let left = STEPS_PER_FILE;
  return (steps) => {
    left -= steps;
    if (left < 0) refuse('calendar_too_complex');
  };
}
