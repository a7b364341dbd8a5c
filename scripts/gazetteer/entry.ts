import type { Point } from '@domain/geo';
import type { PlaceType } from '@server/places/asset';

/** The keys that a place is filed under, each with its `NameType`. */
export type Keys = Map<string, number>;

/** A place on its way into the asset. */
export interface Entry extends Point {
  name: string;
  type: keyof typeof PlaceType;
  countryCode: string;
  regionCode: string;
  population: number;
  radiusKm: number;
  importance: number;
  keys: Keys;
}

/** The data gives no population for many villages. */
const MIN_POPULATION = 200;

/** 60 for a thousand people, 120 for a million. */
export const sizePoints = (population: number): number =>
  20 * Math.log10(Math.max(population, MIN_POPULATION));

export const totalPopulation = (entries: Entry[]): number =>
  entries.reduce((sum, { population }) => sum + population, 0);

export function groupBy(entries: Entry[], field: 'countryCode' | 'regionCode'): Map<string, Entry[]> {
  const groups: Record<string, Entry[]> = {};
  for (const entry of entries) (groups[entry[field]] ??= []).push(entry);
  return new Map(Object.entries(groups));
}
