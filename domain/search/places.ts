import type { Point } from '../geo';

/** Somewhere a guest can search or a host can live. */
export interface Place extends Point {
  name: string;
  /** The state or province, where it helps to tell namesakes apart. */
  region: string | null;
  countryCode: string;
  kind: 'town' | 'destination' | 'country';
  /** How far around the point a search for this place should look. */
  radiusKm: number;
}

/** A name for the web map to draw. */
export interface PlaceLabel extends Point {
  name: string;
}
