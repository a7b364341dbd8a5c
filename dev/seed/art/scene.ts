import { cycle } from '../../../content/art/random';
import { picture } from '../../../content/art/svg';
import { bathroom } from './scenes/bathrooms';
import { breakfast, kitchen } from './scenes/dining';
import { hotel } from './scenes/hotels';
import { house } from './scenes/houses';
import { living } from './scenes/living';
import { pool, terrace } from './scenes/outdoors';
import { bedroom, dorm, hotelRoom } from './scenes/sleeping';
import { townhouse } from './scenes/townhouses';
import { villa } from './scenes/villas';
import { type Composition, styles } from './styles';

export const scenes = [
  'bedroom',
  'living',
  'kitchen',
  'bathroom',
  'dorm',
  'hotelRoom',
  'breakfast',
  'house',
  'townhouse',
  'villa',
  'hotel',
  'pool',
  'terrace',
] as const;
export type Scene = (typeof scenes)[number];

const compositions: Record<Scene, Composition[]> = {
  bedroom,
  living,
  kitchen,
  bathroom,
  dorm,
  hotelRoom,
  breakfast,
  house,
  townhouse,
  villa,
  hotel,
  pool,
  terrace,
};

/** The variants whose view suits each kind of destination. */
export const variantsBySetting = {
  city: [0, 2, 3],
  coast: [1, 7, 0, 5],
  island: [5, 1, 7],
  desert: [4],
  mountain: [6, 3],
} as const;

/**
 * A 1200×900 picture of a stay, as SVG. Variants wrap after 7. Scenes of the same variant share a palette
 * and a view, so together they read as one property.
 */
export function drawScene(scene: Scene, variant: number): string {
  return picture(cycle(compositions[scene], variant)(cycle(styles, variant)));
}
