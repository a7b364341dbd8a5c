export type Random = (min?: number, max?: number) => number;

/** A seeded sequence, so that a picture comes out the same every time it is drawn. */
export function seeded(seed: number): Random {
  let state = Math.imul(Math.round(seed) + 1, 0x9e3779b1);
  return (min = 0, max = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    const scrambled = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0;
    return min + (scrambled / 2 ** 32) * (max - min);
  };
}

/** The item at an index that wraps around in both directions. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(Math.floor(index) % items.length);
  if (item === undefined) throw new RangeError('Cannot choose from an empty list');
  return item;
}
