import { type Art } from '../../../content/art/svg';
import {
  beachPalm,
  cityNight,
  desert,
  desertPlanting,
  garden,
  gardenTree,
  mountains,
  oldTown,
  seaside,
  sunsetBay,
  tropics,
} from './parts/views';

export interface Palette {
  wall: string;
  feature: string;
  floor: string;
  wood: string;
  fabric: string;
  accent: string;
  linen: string;
}

/** How a stay is decorated and what lies outside it. */
export interface Style extends Palette {
  view: () => Art;
  /** Planting seen only from indoors, since each outdoor scene brings its own. */
  byTheWindow?: () => Art;
  evening: boolean;
}

export type Composition = (style: Style) => Art;

export const styles: Style[] = [
  {
    view: oldTown,
    evening: false,
    wall: '#f8ead6',
    feature: '#d98560',
    floor: '#d6a572',
    wood: '#a96c42',
    fabric: '#2f6f73',
    accent: '#e9a93f',
    linen: '#f3dcc0',
  },
  {
    view: seaside,
    evening: false,
    wall: '#f6f5ee',
    feature: '#9cc3d6',
    floor: '#e6cfa8',
    wood: '#cfa36e',
    fabric: '#35629c',
    accent: '#ec8a68',
    linen: '#dfeaee',
  },
  {
    view: cityNight,
    evening: true,
    wall: '#35506a',
    feature: '#27405a',
    floor: '#8a5c48',
    wood: '#96603f',
    fabric: '#d9962f',
    accent: '#c25a48',
    linen: '#ead9c4',
  },
  {
    view: garden,
    byTheWindow: gardenTree,
    evening: false,
    wall: '#f1eedb',
    feature: '#8faa86',
    floor: '#c99c6c',
    wood: '#b07c4c',
    fabric: '#bd6246',
    accent: '#4f7a5c',
    linen: '#f0dfc6',
  },
  {
    view: desert,
    byTheWindow: desertPlanting,
    evening: false,
    wall: '#f8dccb',
    feature: '#e6a28c',
    floor: '#ecd2b8',
    wood: '#a8653f',
    fabric: '#3f7d68',
    accent: '#dd7a3c',
    linen: '#fbeedd',
  },
  {
    view: tropics,
    byTheWindow: beachPalm,
    evening: false,
    wall: '#f6eedc',
    feature: '#2f6b5c',
    floor: '#b57c50',
    wood: '#c8924f',
    fabric: '#e2a93c',
    accent: '#d4623f',
    linen: '#efe4c8',
  },
  {
    view: mountains,
    evening: false,
    wall: '#ecd3ae',
    feature: '#c08c5c',
    floor: '#9a6a4a',
    wood: '#7d4f38',
    fabric: '#a83f3c',
    accent: '#35584f',
    linen: '#f1e6d6',
  },
  {
    view: sunsetBay,
    evening: true,
    wall: '#ecdde4',
    feature: '#8f6f9f',
    floor: '#c9a084',
    wood: '#8d5c4c',
    fabric: '#4c4684',
    accent: '#ee9c7c',
    linen: '#f8e6dc',
  },
];
