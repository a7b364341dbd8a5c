import { NameType, type Area } from '@server/places/asset';
import { toKey } from '@server/places/words';
import { groupBy, sizePoints, totalPopulation, type Entry } from '../entry';
import { keysInUse } from '../keys';
import { circleAround } from '../territory';
import { americas } from './americas';
import { asiaPacific } from './asiaPacific';
import { europe } from './europe';

/**
 * The data gives only the codes of regions. These tables name them, by country and GeoNames code: first
 * the name to show, then other names, and abbreviations in capitals.
 */
const REGIONS: Record<string, Record<string, string>> = { ...americas, ...asiaPacific, ...europe };

const ABBREVIATION = /^[A-Z]+$/;

/** However few people live there, a region ranks with a city of this size. */
const MIN_RANKING_POPULATION = 2_000_000;
const MIN_NAMESAKE_POPULATION = 50_000;

function namesOf(countryCode: string, regionCode: string): { names: string[]; codes: string[] } {
  const all = REGIONS[countryCode]?.[regionCode]?.split(', ') ?? [];
  return {
    names: all.filter((name) => !ABBREVIATION.test(name)),
    codes: all.filter((name) => ABBREVIATION.test(name)),
  };
}

export function regionArea(countryCode: string, regionCode: string): Area {
  const { names, codes } = namesOf(countryCode, regionCode);
  return { countryCode, region: names[0] ?? null, names: names.map(toKey), codes: codes.map(toKey) };
}

/** The named regions of one country, as places to search. */
export function regionEntries(countryCode: string, townsOfCountry: Entry[]): Entry[] {
  return [...groupBy(townsOfCountry, 'regionCode')].flatMap(([regionCode, towns]) => {
    const { names } = namesOf(countryCode, regionCode);
    const [usualName = ''] = names;
    const key = toKey(usualName);
    const namesCity = towns.some(
      ({ population, keys }) =>
        population >= MIN_NAMESAKE_POPULATION && (keys.get(key) ?? Infinity) <= NameType.common,
    );
    // Whoever types "Kyoto" or "New York" means the city, which leaves the region only "New York State".
    const [name, ...otherNames] = namesCity
      ? names.slice(1).filter((name) => name.startsWith(usualName))
      : names;
    if (!name) return [];
    const population = totalPopulation(towns);
    return {
      name,
      type: 'region',
      ...circleAround(towns),
      countryCode,
      regionCode: '',
      population,
      importance: sizePoints(Math.max(population, MIN_RANKING_POPULATION)),
      keys: keysInUse(name, otherNames),
    };
  });
}
