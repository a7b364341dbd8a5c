import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const STEPS = 2 ** 30;

/** The same seed gives the same world. */
export function diceFrom(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.unsafeJump?.();
  const whole = (least: number, most: number) => unsafeUniformIntDistribution(least, most, generator);
  const fraction = () => whole(0, STEPS - 1) / STEPS;
  return {
    whole,
    fraction,
    chance: (likelihood: number) => fraction() < likelihood,
    oneOf: <T>(items: readonly T[]) => items[whole(0, items.length - 1)] as T,
    someOf: <T>(items: readonly T[], likelihood: number) => items.filter(() => fraction() < likelihood),
  };
}

export type Dice = ReturnType<typeof diceFrom>;
