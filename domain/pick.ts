/** A copy with the named fields only. Copies for other readers name what they keep, so a new field starts private. */
export function pick<T, K extends keyof T>(source: T, ...keys: K[]): Pick<T, K> {
  const copy = {} as Pick<T, K>;
  for (const key of keys) copy[key] = source[key];
  return copy;
}
