/** A copy with the named fields only. Copies for other readers name what they keep, so a new field starts private. */
export const pick = <T, K extends keyof T>(source: T, ...keys: K[]): Pick<T, K> =>
  Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<T, K>;
