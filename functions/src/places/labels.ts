import { KM_PER_DEGREE, wrapLongitude } from '@domain/geo';
import type { PlaceLabel } from '@domain/search/places';
import type { Bounds } from '@domain/search/search';
import type { Atlas } from './atlas';

const MAX_DISTRICT_VIEW_KM = 60;

/** The gap between labels, as a share of the gap they would have on an even grid. */
const SPACING = 0.6;

const degreesEast = (from: number, to: number): number => wrapLongitude(to - from - 180) + 180;

export function labels({ places }: Atlas, { south, west, north, east }: Bounds, limit: number): PlaceLabel[] {
  const height = north - south;
  const width = east - west >= 360 ? 360 : degreesEast(west, east);
  if (!(height > 0 && width > 0)) return [];

  const showsDistricts = height * KM_PER_DEGREE <= MAX_DISTRICT_VIEW_KM;
  const squaredGap = SPACING ** 2 / limit;
  const chosen: { id: number; x: number; y: number }[] = [];
  for (let id = 0; id < places.count && chosen.length + 1 <= limit; id++) {
    const y = (places.lat(id) - south) / height;
    if (y < 0 || y > 1) continue;
    const x = degreesEast(west, places.lng(id)) / width;
    if (x > 1 || !places.isSettlement(id) || (!showsDistricts && places.is(id, 'district'))) continue;
    if (chosen.every((other) => (other.x - x) ** 2 + (other.y - y) ** 2 >= squaredGap))
      chosen.push({ id, x, y });
  }
  return chosen.map(({ id }) => ({ name: places.name(id), ...places.point(id) }));
}
