import { distanceKm, KM_PER_DEGREE, type Point } from '@domain/geo';
import type { Place } from '@domain/search/places';
import type { Atlas } from './atlas';

const MAX_RESULTS = 50;

export function townsNear({ places }: Atlas, point: Point, km: number): Place[] {
  const nearest: { id: number; km: number }[] = [];
  let reachKm = km;
  for (let id = 0; id < places.count; id++) {
    // Latitude alone rules out nearly every place, which makes a plain scan fast enough.
    if (Math.abs(places.lat(id) - point.lat) * KM_PER_DEGREE > reachKm) continue;
    const distance = distanceKm(point, places.point(id));
    if (distance <= reachKm && places.isSettlement(id)) {
      nearest.push({ id, km: distance });
      nearest.sort((a, b) => a.km - b.km).splice(MAX_RESULTS);
      reachKm = nearest[MAX_RESULTS - 1]?.km ?? km;
    }
  }
  return nearest.map(({ id }) => places.place(id));
}
