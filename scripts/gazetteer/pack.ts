import { cell, encodeAsset, NameType, PlaceType, UNITS_PER_DEGREE, type Area } from '@server/places/asset';
import { toKey } from '@server/places/words';
import { countryArea } from './countries';
import type { Entry } from './entry';
import { nicknamesOf } from './nicknames';
import { regionArea } from './regions/regions';

const DESTINATION_POINTS = 25;
const NICKNAME_POINTS = 15;
const NAME_PENALTIES: Record<number, number> = {
  [NameType.common]: 16,
  [NameType.fragment]: 30,
  [NameType.rare]: 45,
  [NameType.code]: 45,
};

const scoreOf = ({ importance, type }: Entry, nameType: number): number =>
  Math.round(
    importance + (type === 'destination' ? DESTINATION_POINTS : 0) - (NAME_PENALTIES[nameType] ?? 0),
  );

function packTexts(texts: string[], encoding: BufferEncoding): [starts: Uint32Array, text: Buffer] {
  const starts = new Uint32Array(texts.length + 1);
  texts.forEach((text, row) => (starts[row + 1] = cell(starts, row) + Buffer.byteLength(text, encoding)));
  return [starts, Buffer.from(texts.join(''), encoding)];
}

function scoreTreeOf(scores: number[]): Uint8Array {
  const tree = new Uint8Array(2 * scores.length);
  tree.set(scores, scores.length);
  for (let node = scores.length - 1; node > 0; node--) {
    tree[node] = Math.max(cell(tree, 2 * node), cell(tree, 2 * node + 1));
  }
  return tree;
}

/** Sorting many small piles, one for each first two bytes, is faster than sorting all the rows. */
function sortedByBytes<Row extends { bytes: string }>(rows: Row[]): Row[] {
  const piles: Row[][] = [];
  for (const row of rows) (piles[(row.bytes.charCodeAt(0) << 8) | row.bytes.charCodeAt(1)] ??= []).push(row);
  return piles.flatMap((pile) => pile.sort((a, b) => (a.bytes < b.bytes ? -1 : Number(a.bytes !== b.bytes))));
}

function nameColumns(places: Entry[]) {
  const unsorted = places.flatMap((place, id) => {
    const row = (key: string, nameType: number, points = 0) => ({
      // With one character for each UTF-8 byte, strings sort in the order that the index is searched in.
      bytes: Buffer.byteLength(key) === key.length ? key : Buffer.from(key).toString('latin1'),
      id,
      nameType,
      score: scoreOf(place, nameType) + points,
    });
    return [
      ...[...place.keys].map(([key, nameType]) => row(key, nameType)),
      ...nicknamesOf(place).map((nickname) => row(toKey(nickname), NameType.own, NICKNAME_POINTS)),
    ];
  });
  const rows = sortedByBytes(unsorted);
  const [keyStart, keyText] = packTexts(
    rows.map(({ bytes }) => bytes),
    'latin1',
  );
  return {
    keyStart,
    keyText,
    keyPlace: new Uint32Array(rows.map(({ id }) => id)),
    nameType: new Uint8Array(rows.map(({ nameType }) => nameType)),
    scoreTree: scoreTreeOf(rows.map(({ score }) => score)),
  };
}

export function pack(entries: Entry[]): Buffer {
  const places = [...entries].sort((a, b) => b.importance - a.importance);
  const regions: Area[] = [];
  const regionRows: Record<string, number> = {};
  const regionRowOf = ({ countryCode, regionCode }: Entry) =>
    (regionRows[countryCode + regionCode] ??= regions.push(regionArea(countryCode, regionCode)) - 1);
  const [titleStart, titleText] = packTexts(
    places.map(({ name }) => name),
    'utf8',
  );
  return encodeAsset({
    countries: places
      .filter(({ type }) => type === 'country')
      .map(({ countryCode }) => countryArea(countryCode)),
    regions,
    columns: {
      lat: Int32Array.from(places, ({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
      lng: Int32Array.from(places, ({ lng }) => Math.round(lng * UNITS_PER_DEGREE)),
      population: Uint32Array.from(places, ({ population }) => population),
      radiusKm: Uint16Array.from(places, ({ radiusKm }) => Math.ceil(radiusKm)),
      area: Uint16Array.from(places, regionRowOf),
      placeType: Uint8Array.from(places, ({ type }) => PlaceType[type]),
      titleStart,
      titleText,
      ...nameColumns(places),
    },
  });
}
