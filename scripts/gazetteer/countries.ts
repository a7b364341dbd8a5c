import { getCountryData, type TCountryCode } from 'countries-list';
import { NameType, type Area } from '@server/places/asset';
import { toKey } from '@server/places/words';
import { sizePoints, totalPopulation, type Entry } from './entry';
import { addFragments, keysFor } from './keys';
import { circleAround, mainTerritory } from './territory';

const DISPLAY_NAMES = ['en', 'es', 'fr', 'de'].map(
  (language) => new Intl.DisplayNames(language, { type: 'region' }),
);

/** Everyday names that neither Intl nor countries-list has. */
const ALIASES: Record<string, string[]> = {
  AE: ['VAE'],
  BA: ['Bosnia'],
  CH: ['Svizzera'],
  CZ: ['República Checa', 'République tchèque', 'Tschechische Republik'],
  GB: ['Großbritannien', 'Gran Bretaña', 'Grande-Bretagne'],
  KR: ['Korea', 'Corea', 'Corée', '한국'],
  NL: ['The Netherlands', 'Holanda', 'Hollande'],
  NZ: ['Aotearoa'],
  TW: ['台灣', '台湾'],
  US: ['EE. UU.', 'Amerika', 'Amérique'],
};

/** Makes up for the points that towns get for their fame. */
const COUNTRY_POINTS = 12;
const MIN_RANKING_POPULATION = 1_000_000;

/** The English name comes first. */
function namesOf(countryCode: string): [string, ...string[]] {
  const { name, native, alias = [] } = getCountryData(countryCode as TCountryCode);
  const translations = DISPLAY_NAMES.flatMap((names) => names.of(countryCode) ?? []);
  return [name, native, ...translations, ...alias, ...(ALIASES[countryCode] ?? [])];
}

export const countryArea = (countryCode: string): Area => ({
  countryCode,
  region: null,
  names: [...new Set(namesOf(countryCode).map(toKey))],
  codes: [countryCode, getCountryData(countryCode as TCountryCode).iso3].map(toKey),
});

export function countryEntry(countryCode: string, towns: Entry[]): Entry {
  const names = namesOf(countryCode);
  const keys = keysFor(names);
  addFragments(keys, names[0]);
  const population = totalPopulation(towns);
  return {
    name: names[0],
    type: 'country',
    ...circleAround(mainTerritory(towns)),
    countryCode,
    regionCode: '',
    population,
    importance: sizePoints(Math.max(population, MIN_RANKING_POPULATION)) + COUNTRY_POINTS,
    keys,
  };
}

/** The data has "Mexiko" as a name of Mexico City, but a traveller who types it means the country. */
export function leaveNamesTo(countries: Entry[], towns: Entry[]): void {
  const keysByCountry = new Map(countries.map(({ countryCode, keys }) => [countryCode, keys]));
  for (const { countryCode, keys } of towns) {
    for (const [key, nameType] of keys) {
      const namesCountry = keysByCountry.get(countryCode)?.get(key) === NameType.own;
      if (namesCountry && nameType === NameType.common) keys.set(key, NameType.rare);
    }
  }
}
