import { africa } from './posters/africa';
import { asia } from './posters/asia';
import { atlanticBeaches } from './posters/atlanticBeaches';
import { easternAmerica } from './posters/easternAmerica';
import { europeanIslands } from './posters/europeanIslands';
import { iberia } from './posters/iberia';
import { northernEurope } from './posters/northernEurope';
import { oceania } from './posters/oceania';
import { southAmerica } from './posters/southAmerica';
import { westernAmerica } from './posters/westernAmerica';
import { westernEurope } from './posters/westernEurope';
import { type Art, picture } from './svg';

const posters = new Map<string, () => Art>(
  Object.entries({
    ...africa,
    ...asia,
    ...atlanticBeaches,
    ...easternAmerica,
    ...europeanIslands,
    ...iberia,
    ...northernEurope,
    ...oceania,
    ...southAmerica,
    ...westernAmerica,
    ...westernEurope,
  }),
);

/** A destination's 1200×900 poster as SVG, with its subject central enough for square and wide crops. */
export function drawDestination(id: string): string {
  const draw = posters.get(id);
  if (!draw) throw new Error(`No picture for the destination "${id}"`);
  return picture(draw());
}
