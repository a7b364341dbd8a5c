export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

export const wrapLongitude = (lng: number): number => lng - 360 * Math.floor((lng + 180) / 360);

export function distanceKm(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The point `km` away along a bearing, given in radians clockwise from north. */
export function travel(from: Point, km: number, bearing: number): Point {
  const arc = km / EARTH_RADIUS_KM;
  const start = from.lat * RADIANS;
  const lat = Math.asin(
    Math.sin(start) * Math.cos(arc) + Math.cos(start) * Math.sin(arc) * Math.cos(bearing),
  );
  const turn = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(start),
    Math.cos(arc) - Math.sin(start) * Math.sin(lat),
  );
  return { lat: lat / RADIANS, lng: wrapLongitude(from.lng + turn / RADIANS) };
}

export const roundPoint = ({ lat, lng }: Point, decimals: number): Point => ({
  lat: Number(lat.toFixed(decimals)),
  lng: Number(lng.toFixed(decimals)),
});

/** About a kilometre: enough to sort by, too little to find a door. */
export const coarsen = (position: Point): Point => roundPoint(position, 2);
