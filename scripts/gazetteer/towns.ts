import { sizePoints, type Entry } from './entry';
import type { GeoName } from './geonames';
import { addFragments, keysFor } from './keys';

const DISTRICT = 'PPLX';
const CAPITAL = 'PPLC';
/** Historical, abandoned and destroyed places. */
const GONE = new Set(['PPLH', 'PPLQ', 'PPLW']);
/** "Paris 15 Vaugirard" and "Sector 3" are districts, whatever the data calls them. */
const NUMBERED = /\s\d/;

const CAPITAL_POINTS = 6;
const FAME_POINTS = 5;
const MIN_IMPORTANCE_FOR_FRAGMENTS = 110;

const VILLAGE = { population: 2_000, radiusKm: 8 };
const METROPOLIS = { population: 5_000_000, radiusKm: 30 };

/** A town's radius takes in the country around it, while whoever names a district wants to stay in it. */
const DISTRICT_SHARE = 1 / 4;

function radiusKmFor(population: number): number {
  const growth = Math.cbrt(Math.max(0, population - VILLAGE.population) / METROPOLIS.population);
  return Math.round(VILLAGE.radiusKm + (METROPOLIS.radiusKm - VILLAGE.radiusKm) * Math.min(1, growth));
}

/** Travellers look for famous places more than for large ones, and a famous place has many names. */
const importanceOf = ({ population, otherNames, featureCode }: GeoName): number =>
  sizePoints(population) +
  FAME_POINTS * Math.log2(1 + otherNames.length) +
  (featureCode === CAPITAL ? CAPITAL_POINTS : 0);

function toEntry(source: GeoName): Entry {
  const { name, lat, lng, countryCode, regionCode, population } = source;
  const importance = importanceOf(source);
  const keys = keysFor([name, source.asciiName], source.otherNames);
  if (importance >= MIN_IMPORTANCE_FOR_FRAGMENTS) addFragments(keys, name);
  const type = source.featureCode === DISTRICT || NUMBERED.test(name) ? 'district' : 'town';
  const radiusKm = radiusKmFor(population) * (type === 'district' ? DISTRICT_SHARE : 1);
  return { name, type, lat, lng, countryCode, regionCode, population, radiusKm, importance, keys };
}

export const townEntries = (sources: GeoName[]): Entry[] =>
  sources.filter(({ featureCode }) => !GONE.has(featureCode)).map(toEntry);
