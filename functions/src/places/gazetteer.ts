import type { Point } from '@domain/geo';
import type { Place, PlaceLabel } from '@domain/search/places';
import type { Bounds } from '@domain/search/search';
import { geocode } from './address/geocode';
import { openAtlas } from './atlas';
import { findPlaces } from './findPlaces';
import { labels } from './labels';
import { townsNear } from './townsNear';

export interface Gazetteer {
  /** At most 8 suggestions for what has been typed so far, best first. */
  findPlaces(text: string): Place[];
  /** At most 5 towns that a postal address may lie in, best first. */
  geocode(address: string): Place[];
  /** At most 50 towns within `km`, nearest first. */
  townsNear(point: Point, km: number): Place[];
  /** The most important places of a map view, spread over it. */
  labels(bounds: Bounds, limit: number): PlaceLabel[];
}

/** Opens what `buildGazetteer` made. The bytes are read in place, so they must not change afterwards. */
export function openGazetteer(bytes: Buffer): Gazetteer {
  const atlas = openAtlas(bytes);
  return {
    findPlaces: (text) => findPlaces(atlas, text),
    geocode: (address) => geocode(atlas, address),
    townsNear: (point, km) => townsNear(atlas, point, km),
    labels: (bounds, limit) => labels(atlas, bounds, limit),
  };
}
