import { geoBounds, geoCentroid } from 'd3-geo';
import { distanceKm, wrapLongitude, type Point } from '@domain/geo';

/** Beyond this share of a country's towns, a wide stretch without any ends its main territory. */
const CORE_SHARE = 0.85;
const MIN_GAP_KM = 200;
const MIN_GAP_SHARE = 0.15;
const MARGIN_KM = 10;

const multiPoint = (points: Point[]) => ({
  type: 'MultiPoint' as const,
  coordinates: points.map(({ lat, lng }) => [lng, lat]),
});

/** Leaves out the likes of Hawaii and the Azores, which would pull the centre out to sea. */
export function mainTerritory(towns: Point[]): Point[] {
  const [lng, lat] = geoCentroid(multiPoint(towns));
  const distances = towns.map((town) => distanceKm({ lat, lng }, town)).sort((a, b) => a - b);
  const edgeKm = distances.find((km, at) => {
    const gapKm = (distances[at + 1] ?? Infinity) - km;
    return at + 1 >= towns.length * CORE_SHARE && gapKm > Math.max(MIN_GAP_KM, km * MIN_GAP_SHARE);
  });
  return towns.filter((town) => distanceKm({ lat, lng }, town) <= (edgeKm ?? Infinity));
}

export function circleAround(towns: Point[]): Point & { radiusKm: number } {
  const [[west, south], [east, north]] = geoBounds(multiPoint(towns));
  const centre = {
    lat: (south + north) / 2,
    lng: wrapLongitude((west + east + (west > east ? 360 : 0)) / 2),
  };
  const farthestKm = towns.reduce((km, town) => Math.max(km, distanceKm(centre, town)), 0);
  return { ...centre, radiusKm: Math.ceil(farthestKm) + MARGIN_KM };
}
