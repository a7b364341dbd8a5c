import { distanceKm, roundPoint, travel, type Point } from '../geo';
import { centreOf, type Area } from './listing';

const NEAREST_KM = 0.2;
export const AREA_RADIUS_KM = 0.5;
// Drawing this far inside the band lets a pin be nudged as far without its point leaving the band.
const NUDGE_KM = 0.05;

/** A pin and the public point that was drawn for it. */
export type Spot = Point & Area;

/**
 * The spot to publish for a pin. One that the host already has is used again whenever it still fits, since
 * several draws around one home could be averaged to find it.
 */
export function spotFor(pin: Point, known: readonly Spot[], random: () => number): Spot {
  // Nearest first, or a nudge could swap a pin's own point for a neighbour's that has just come into range.
  const nearestFirst = [...known].sort((a, b) => distanceKm(pin, a) - distanceKm(pin, b));
  const fitting = nearestFirst.find((spot) => {
    const offset = distanceKm(pin, centreOf(spot));
    return distanceKm(pin, spot) <= AREA_RADIUS_KM && offset >= NEAREST_KM && offset <= AREA_RADIUS_KM;
  });
  if (fitting) return fitting;

  const inner = (NEAREST_KM + NUDGE_KM) ** 2;
  const outer = (AREA_RADIUS_KM - NUDGE_KM) ** 2;
  const point = roundPoint(
    travel(pin, Math.sqrt(inner + random() * (outer - inner)), random() * 2 * Math.PI),
    5,
  );
  return { lat: pin.lat, lng: pin.lng, approxLat: point.lat, approxLng: point.lng };
}
