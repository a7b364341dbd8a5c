import { distanceKm } from '@domain/geo';
import { NameType } from '@server/places/asset';
import { toKey } from '@server/places/words';
import { sizePoints, totalPopulation, type Entry } from './entry';
import { addFragments, addKey, keysFor } from './keys';

type Destination = Pick<Entry, 'name' | 'countryCode' | 'lat' | 'lng' | 'radiusKm'>;

/** However few people live there, a destination ranks with a city of this size. */
const MIN_RANKING_POPULATION = 300_000;

/** A destination without a town of its own takes the region of one this near. */
const REGION_REACH_KM = 20;

function toEntry(
  destination: Destination,
  inside: Entry[],
  regionCode: string,
  twin: Entry | undefined,
): Entry {
  const { name, countryCode, lat, lng, radiusKm } = destination;
  const keys = keysFor([name]);
  addFragments(keys, name);
  for (const [key, nameType] of twin?.keys ?? []) addKey(keys, key, nameType);
  const population = twin?.population ?? totalPopulation(inside);
  const importance = Math.max(
    twin?.importance ?? 0,
    sizePoints(Math.max(population, MIN_RANKING_POPULATION)),
  );

  return {
    name,
    type: 'destination',
    lat,
    lng,
    countryCode,
    regionCode,
    population,
    radiusKm,
    importance,
    keys,
  };
}

/** Adds the destinations. Each replaces the town of its name, and is found by that town's other names. */
export function withDestinations(towns: Entry[], destinations: Destination[]): Entry[] {
  const twins = new Set<Entry | undefined>();
  const entries = destinations.map((destination) => {
    const away = (town: Entry) => distanceKm(town, destination);
    const nearby = towns
      .filter(
        (town) =>
          town.countryCode === destination.countryCode &&
          away(town) <= destination.radiusKm + REGION_REACH_KM,
      )
      .sort((a, b) => away(a) - away(b));
    const inside = nearby.filter((town) => away(town) <= destination.radiusKm);
    const key = toKey(destination.name);
    const [twin] = inside
      .filter(({ keys }) => (keys.get(key) ?? Infinity) < NameType.fragment)
      .sort((a, b) => b.importance - a.importance);
    twins.add(twin);
    return toEntry(destination, inside, (twin ?? nearby[0])?.regionCode ?? '', twin);
  });
  return [...entries, ...towns.filter((town) => !twins.has(town))];
}
