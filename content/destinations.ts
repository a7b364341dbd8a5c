import { africa } from './places/africa';
import { asia } from './places/asia';
import { europe } from './places/europe';
import { northAmerica } from './places/northAmerica';
import { oceania } from './places/oceania';
import type { DestinationSource } from './places/source';
import { southAmerica } from './places/southAmerica';

export type { DestinationSource };

const featuredIds = [
  'berlin',
  'tokyo',
  'cape-town',
  'rio-de-janeiro',
  'new-york',
  'melbourne',
  'lisbon',
  'bangkok',
  'gran-canaria',
  'puerto-vallarta',
  'bali',
  'sydney',
];

const continents = [europe, northAmerica, asia, southAmerica, oceania, africa];

/** After the featured places, each continent is spread evenly along the list so that none bunches up. */
function rankOf(place: DestinationSource, continent: DestinationSource[]): number {
  const featuredRank = featuredIds.indexOf(place.id);
  return featuredRank >= 0 ? featuredRank : featuredIds.length + continent.indexOf(place) / continent.length;
}

/** Every destination, in the order the app features them. */
export const destinations: DestinationSource[] = continents
  .flatMap((continent) => continent.map((place) => ({ place, rank: rankOf(place, continent) })))
  .sort((a, b) => a.rank - b.rank)
  .map(({ place }) => place);
