import { KM_PER_DEGREE, wrapLongitude, type Point } from '@domain/geo';
import type { Context } from '../core/context';

const REGION_DEGREES = 6;
const STAYS_PER_HEAD = 1_250;
const MOST_HEADS = 16;

/** Which regions have stays. It changes only when a region gains heads or a country. */
export interface Directory {
  /** JSON of `Regions`: one string is far cheaper to read than a map of maps. */
  regions: string;
}
export type Regions = Record<string, { heads: number; countries: string[] } | undefined>;

/** A busy region has several heads, so that no document takes more than about one write a second. */
export interface Head {
  /** How many heads the region had when this one was written. */
  heads: number;
  version: string;
  pages: number;
  /** JSON of `Changes`. */
  changes: string;
}

export interface IndexPage {
  version: string;
  bytes: Buffer;
}

export const directoryRef = (ctx: Context) => ctx.store.searchDirectory.doc('world');
export const regionsIn = (directory: Directory | undefined): Regions =>
  JSON.parse(directory?.regions ?? '{}');

export const headsFor = (stays: number): number =>
  Math.min(MOST_HEADS, Math.max(1, Math.ceil(stays / STAYS_PER_HEAD)));
export const headIdsOf = (region: string, heads: number): string[] =>
  Array.from({ length: heads }, (_, head) => `${region}_${head}`);

export const regionOf = ({ lat, lng }: Point): string =>
  `r${Math.floor((lat + 90) / REGION_DEGREES)}c${Math.floor((wrapLongitude(lng) + 180) / REGION_DEGREES)}`;

/** Whether a region reaches into the box around a circle. */
export function regionIsNear(region: string, centre: Point, radiusKm: number): boolean {
  const [row = 0, column = 0] = region.slice(1).split('c').map(Number);
  const middle = { lat: (row + 0.5) * REGION_DEGREES - 90, lng: (column + 0.5) * REGION_DEGREES - 180 };
  const latReach = radiusKm / KM_PER_DEGREE;
  if (Math.abs(middle.lat - centre.lat) > latReach + REGION_DEGREES / 2) return false;
  if (Math.abs(centre.lat) + latReach >= 90) return true;

  const radians = Math.PI / 180;
  const lngReach = Math.asin(Math.sin(latReach * radians) / Math.cos(centre.lat * radians)) / radians;
  return Math.abs(wrapLongitude(middle.lng - centre.lng)) <= lngReach + REGION_DEGREES / 2;
}
