import { decodeAsset, type Area } from './asset';
import { NameIndex } from './nameIndex';
import { PlaceTable } from './placeTable';

/** The opened asset, which every query reads. */
export interface Atlas {
  places: PlaceTable;
  names: NameIndex;
  /** Countries and regions under each of their names and codes. */
  areas: ReadonlyMap<string, Area[]>;
}

export function openAtlas(bytes: Buffer): Atlas {
  const asset = decodeAsset(bytes);
  const areas = new Map<string, Area[]>();
  for (const area of [...asset.countries, ...asset.regions]) {
    for (const key of [...area.names, ...area.codes]) areas.set(key, [...(areas.get(key) ?? []), area]);
  }
  return { places: new PlaceTable(asset), names: new NameIndex(asset.columns), areas };
}
