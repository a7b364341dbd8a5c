import { IRON, IVORY } from '../../../../content/art/colour';
import { railing, sashes } from '../../../../content/art/parts/buildings';
import { rowHouse, street } from '../../../../content/art/parts/houses';
import { waterfront } from '../../../../content/art/parts/land';
import { flowering, pine, tree } from '../../../../content/art/parts/plants';
import { bicycle, paperLantern, skiff, streetLamp } from '../../../../content/art/parts/props';
import { cycle } from '../../../../content/art/random';
import { type Art, place, rect, WIDTH } from '../../../../content/art/svg';
import { potted } from '../parts/decor';
import { balconied, facade, porch, shuttered } from '../parts/facades';
import { pavement, STONE } from '../parts/grounds';
import { type Composition, type Style } from '../styles';

/** Three adjoining houses, of which the middle one is the stay. */
const neighbours = (walls: string[], scale: number, draw: (wall: string, index: number) => Art): Art =>
  [-1, 1, 0].map((side, i) => place(600 + side * 390 * scale, 760, scale, draw(cycle(walls, i), i)));

const sash = (style: Style): Art => [
  sashes(-62, -108, 124, 112, 1, style.evening),
  rect(-42, -122, 84, 12, IVORY),
];

export const townhouse: Composition[] = [
  (style) => [
    style.view(),
    pavement(),
    neighbours(['#ee9d8c', '#8fb8d8', '#f6c95f'], 1, (wall, i) =>
      facade({
        wall,
        bays: 3,
        floors: i === 1 ? 2 : 3,
        roof: 'tiles',
        opening: balconied(style),
        door: style.fabric,
      }),
    ),
    [490, 730].map((x) => place(x, 786, 0.55, potted('lemon'))),
    place(300, 810, 1, bicycle(style.fabric)),
  ],
  (style) => [
    style.view(),
    pavement(STONE),
    ['#f8e0a0', IVORY, '#a8d4cc', '#f0dcc4'].map((wall, i) =>
      place(
        171 + i * 286,
        760,
        1.1,
        facade({
          wall,
          bays: 2,
          floors: 2,
          roof: 'gable',
          clad: true,
          opening: shuttered(style, style.fabric),
          door: i % 2 ? style.accent : style.fabric,
        }),
      ),
    ),
    place(390, 790, 0.6, potted('geranium')),
    place(960, 812, 0.95, bicycle(style.accent)),
  ],
  (style) => [
    style.view(),
    pavement('#7a6c8c'),
    neighbours(['#6f4850', '#845a54', '#a8604c'], 1.1, (wall) =>
      facade({
        wall,
        bays: 3,
        floors: 3,
        roof: 'cornice',
        clad: true,
        opening: sash(style),
        door: style.feature,
        doorBay: 0,
      }),
    ),
    railing(540, 716, 270, 66, IRON, 18),
    place(170, 820, 1.7, tree('#c98a38')),
    place(990, 820, 1.35, streetLamp()),
  ],
  (style) => [
    style.view(),
    pavement(),
    neighbours(['#e9dcc8', '#d0dcc4', '#fbf3e4'], 0.98, (wall, i) =>
      facade({
        wall,
        bays: 3,
        floors: 3,
        roof: 'mansard',
        opening: i === 2 ? shuttered(style, style.feature) : sash(style),
        door: style.fabric,
        doorBay: 2,
      }),
    ),
    railing(410, 724, 240, 56, IRON, 16),
    place(1030, 820, 1.55, tree('#f2aabc')),
    place(240, 816, 1.2, streetLamp()),
  ],
  (style) => [
    style.view(),
    pavement(STONE),
    neighbours(['#f0b860', '#fbeedd', '#dd7f68'], 1.15, (wall, i) =>
      facade({
        wall,
        bays: 3,
        floors: i === 2 ? 2 : 1,
        roof: 'cornice',
        opening: balconied(style),
        door: style.fabric,
      }),
    ),
    flowering(340, 480, 130, 50, '#e0358c'),
    [470, 740].map((x) => place(x, 796, 0.7, potted('agave', IVORY))),
  ],
  (style) => [
    style.view(),
    pavement(),
    neighbours(['#f3c9a0', '#f0dc98', '#6fb8a8'], 1.12, (wall, i) => [
      facade({
        wall,
        bays: 3,
        floors: 2,
        roof: 'tiles',
        opening: shuttered(style, i === 2 ? IVORY : style.feature),
        door: style.accent,
      }),
      porch(176, '#b9543c'),
    ]),
    [450, 750].map((x) => place(x, 556, 0.65, paperLantern('#e8502f'))),
    place(90, 826, 1.1, potted('broad')),
    place(1110, 826, 1.1, potted('fern')),
  ],
  (style) => [
    style.view(),
    pavement('#bcb0b0'),
    neighbours(['#d9a04c', '#56786c', '#b04a40'], 1, (wall) =>
      facade({
        wall,
        bays: 3,
        floors: 2,
        roof: 'gable',
        clad: true,
        opening: sash({ ...style, evening: true }),
        door: style.accent,
      }),
    ),
    place(80, 820, 1.3, pine('#2c624e')),
    place(810, 816, 1.15, streetLamp()),
    place(450, 790, 0.6, potted('geranium')),
  ],
  (style) => [
    style.view(),
    waterfront(
      730,
      '#c9849c',
      '#3f3f80',
      street(706, 1.6, (i) =>
        rowHouse(
          cycle(['#8f4a48', '#46466c', '#c98a60', '#74506c'], i),
          3 + (i % 2),
          cycle(['bell', 'stepped', 'pointed'] as const, i),
          true,
        ),
      ),
      rect(0, 704, WIDTH, 26, '#54405c'),
    ),
    [290, 870].map((x) => place(x, 708, 0.8, streetLamp())),
    place(740, 800, 0.9, skiff(style.fabric, IVORY)),
  ],
];
