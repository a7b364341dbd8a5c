import { distanceKm } from '@domain/geo';
import type { Entry } from '../entry';
import { addFragments, keysInUse } from '../keys';
import { islands } from './islands';
import { landscapes } from './landscapes';
import { quarters } from './quarters';
import type { LocalityTable } from './table';

const IMPORTANCE = {
  // Above Madeira in Ohio and the town of Rhodes.
  locality: 140,
  // Above Camden in New Jersey, and below Palermo in Sicily.
  quarter: 125,
};

const entriesOf = (
  table: LocalityTable,
  type: keyof typeof IMPORTANCE,
  townsByCountry: Map<string, Entry[]>,
) =>
  Object.entries(table).flatMap(([countryCode, rows]) =>
    rows.map(([list, lat, lng, radiusKm]): Entry => {
      const [name = '', ...otherNames] = list.split(', ');
      const keys = keysInUse(name, otherNames);
      addFragments(keys, name);
      const { regionCode } = (townsByCountry.get(countryCode) ?? [])
        .map((town) => ({ regionCode: town.regionCode, km: distanceKm(town, { lat, lng }) }))
        .reduce((nearest, town) => (town.km < nearest.km ? town : nearest));
      return {
        name,
        type,
        lat,
        lng,
        countryCode,
        regionCode,
        population: 0,
        radiusKm,
        importance: IMPORTANCE[type],
        keys,
      };
    }),
  );

export const localityEntries = (townsByCountry: Map<string, Entry[]>): Entry[] => [
  ...entriesOf(islands, 'locality', townsByCountry),
  ...entriesOf(landscapes, 'locality', townsByCountry),
  ...entriesOf(quarters, 'quarter', townsByCountry),
];
