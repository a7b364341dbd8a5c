import { IVORY } from '../../../../content/art/colour';
import { railing } from '../../../../content/art/parts/buildings';
import { chalet, cottage } from '../../../../content/art/parts/houses';
import { hills, paving, rock } from '../../../../content/art/parts/land';
import {
  agave,
  broadLeaves,
  cypress,
  flowering,
  grass,
  palm,
  pine,
  tree,
} from '../../../../content/art/parts/plants';
import { bicycle, boardwalk, bulb, garland, parasol, streetLamp } from '../../../../content/art/parts/props';
import { type Art, place } from '../../../../content/art/svg';
import { potted } from '../parts/decor';
import { balconied, facade, pavilion, porch, shuttered, thatchedHut } from '../parts/facades';
import { lawn, STONE } from '../parts/grounds';
import { tableForTwo } from '../parts/kitchen';
import { type Composition } from '../styles';

const hedges = (y: number, petals: string): Art => [300, 900].map((x) => flowering(x, y, 130, 44, petals));

export const house: Composition[] = [
  (style) => [
    style.view(),
    paving(700, STONE),
    place(
      600,
      730,
      1.15,
      facade({
        wall: '#f6c978',
        bays: 4,
        floors: 2,
        roof: 'tiles',
        opening: shuttered(style, style.fabric),
        door: style.fabric,
        doorBay: 1,
      }),
    ),
    place(190, 760, 1.6, cypress()),
    place(1040, 780, 1.5, tree('#74a058')),
    [400, 660].map((x) => place(x, 780, 0.7, potted('geranium'))),
    place(810, 790, 1, bicycle(style.fabric)),
  ],
  (style) => [
    style.view(),
    hills(690, 50, '#f6e2b8'),
    boardwalk(520, 716, style.wood),
    place(
      520,
      720,
      1.1,
      facade({
        wall: '#8fb8d0',
        bays: 3,
        floors: 2,
        roof: 'gable',
        clad: true,
        opening: shuttered(style, IVORY),
        door: style.accent,
      }),
      porch(250, '#54648a'),
    ),
    place(980, 760, 0.8, parasol(style.accent)),
    [90, 200, 800, 1120].map((x, i) => place(x, 800 + (i % 2) * 30, 1.1, grass('#8c9c54', 14 + i))),
  ],
  (style) => [
    style.view(),
    lawn(690, '#3f6458'),
    place(
      600,
      730,
      1.05,
      facade({
        wall: '#a85c50',
        bays: 5,
        floors: 2,
        roof: 'mansard',
        clad: true,
        opening: shuttered(style, style.feature),
        door: style.fabric,
      }),
    ),
    place(110, 780, 1.7, tree('#3a6460')),
    hedges(750, '#e6d0f0'),
    place(1050, 820, 1.3, streetLamp()),
  ],
  (style) => [
    style.view(),
    lawn(690),
    place(790, 720, 1.5, cottage('#f3dcb4', style.accent, true)),
    place(480, 730, 2.3, cottage(IVORY, style.fabric, true)),
    place(1060, 760, 1.6, tree('#f2aabc')),
    flowering(200, 730, 130, 60, '#b48ae0'),
    [0, 720].map((x) => railing(x, 770, 480, 64, IVORY, 34)),
  ],
  (style) => [
    style.view(),
    lawn(680, '#f0cc9c'),
    place(230, 700, 0.9, palm(-20, '#3f7a62', 520)),
    place(460, 720, 1.25, pavilion(style, 440)),
    place(
      880,
      720,
      1.05,
      facade({
        wall: style.feature,
        bays: 2,
        floors: 1,
        roof: 'cornice',
        opening: balconied(style),
        door: style.fabric,
        doorBay: 0,
      }),
    ),
    [150, 340, 900, 1080].map((x, i) => place(x, 810 - (i % 2) * 20, 1 - (i % 2) * 0.25, agave())),
  ],
  (style) => [
    style.view(),
    lawn(690, '#6fb060'),
    place(590, 750, 1.35, thatchedHut(style)),
    place(150, 790, 1.35, palm(40)),
    place(1060, 860, 1.4, broadLeaves()),
    flowering(270, 800, 130, 50, '#f0604c'),
  ],
  (style) => [
    style.view(),
    lawn(710, '#7fa862'),
    place(600, 740, 1.7, chalet('#a8683f', '#4a3a48')),
    place(140, 800, 1.8, pine('#2c624e')),
    place(1080, 810, 1.6, pine('#2c624e')),
    place(330, 830, 0.6, rock('#a8a0ac')),
    flowering(880, 810, 90, 30, '#fbd040'),
  ],
  (style) => [
    style.view(),
    hills(720, 60, '#7f8a6c', 2),
    place(
      850,
      740,
      1.1,
      facade({
        wall: '#ecc4c0',
        bays: 3,
        floors: 2,
        roof: 'gable',
        clad: true,
        opening: shuttered(style, style.fabric),
        door: style.fabric,
      }),
    ),
    place(130, 780, 1.6, tree('#56706a')),
    garland(200, 470, 436, -30, 60, 9, bulb),
    place(410, 790, 0.7, tableForTwo(style)),
    flowering(1080, 760, 120, 50, '#f08aa8'),
  ],
];
