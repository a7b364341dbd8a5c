import { IRON, LAMPLIGHT } from '../../../../content/art/colour';
import { dome, railing } from '../../../../content/art/parts/buildings';
import { chalet } from '../../../../content/art/parts/houses';
import { glitter, paving } from '../../../../content/art/parts/land';
import {
  agave,
  broadLeaves,
  cypress,
  flowering,
  palm,
  pine,
  tree,
} from '../../../../content/art/parts/plants';
import { parasol } from '../../../../content/art/parts/props';
import { mirrored, place } from '../../../../content/art/svg';
import { potted } from '../parts/decor';
import { balconied, facade, loggia, pavilion, shuttered, thatchedHut } from '../parts/facades';
import { decking, firePit, lawn, STONE, swimmingPool, swimRing } from '../parts/grounds';
import { lounger } from '../parts/seating';
import { type Composition } from '../styles';

export const villa: Composition[] = [
  (style) => [
    style.view(),
    lawn(650),
    place(
      600,
      680,
      1,
      loggia(920, '#f3d2a0'),
      facade({
        wall: '#f6dcae',
        bays: 3,
        floors: 2,
        roof: 'tiles',
        opening: shuttered(style, style.fabric),
        door: style.wood,
      }),
    ),
    place(0, 30, 1, swimmingPool('wide')),
    [90, 1110].map((x) => place(x, 720, 1.45, cypress())),
    flowering(260, 484, 120, 32, '#d9408c'),
  ],
  (style) => [
    style.view(),
    paving(630, '#fbf1e0'),
    place(400, 470, 1, place(-40, -194, 1.1, dome('#2672d0')), loggia(300, '#ffffff')),
    place(440, 660, 1, loggia(620, '#ffffff'), railing(120, -244, 180, 46, style.fabric, 18)),
    place(120, 20, 1, swimmingPool('kidney')),
    flowering(200, 462, 90, 36, '#e0358c'),
    place(1000, 670, 0.8, parasol(style.fabric)),
    place(900, 676, 0.6, lounger(style.fabric)),
    place(140, 810, 1, potted('agave')),
  ],
  (style) => [
    style.view(),
    decking(650, '#75565c'),
    place(690, 470, 1.05, pavilion(style, 520, '#e2d8e0')),
    place(570, 670, 1.05, pavilion(style, 780, '#e2d8e0')),
    railing(150, 416, 260, 46, IRON, 20),
    place(0, 20, 1, swimmingPool('wide', '#1484c0')),
    glitter(480, 720, LAMPLIGHT),
    place(1110, 700, 1.3, tree('#35605c')),
  ],
  (style) => [
    style.view(),
    lawn(670),
    place(
      600,
      700,
      0.98,
      facade({
        wall: '#ecc49c',
        bays: 7,
        floors: 2,
        roof: 'tiles',
        opening: shuttered(style, '#7f9cb8'),
        door: style.accent,
      }),
    ),
    [90, 1110].map((x) => place(x, 750, 1.7, cypress())),
    [250, 950].map((x) => flowering(x, 800, 210, 44, '#a484e0', '#6f9070')),
    [490, 720].map((x) => place(x, 740, 0.55, potted('lemon'))),
  ],
  (style) => [
    style.view(),
    paving(640, STONE),
    [170, 1040].map((x) => place(x, 660, 0.8, palm(10, '#3f7a62', 540))),
    place(420, 660, 1.15, pavilion(style, 440)),
    place(850, 660, -0.95, pavilion({ ...style, wood: style.accent }, 400)),
    place(0, 26, 1, swimmingPool('kidney')),
    place(720, 780, 1, swimRing('#ff8fa0')),
    place(90, 830, 1.1, agave()),
    place(1120, 820, 0.9, agave()),
  ],
  (style) => [
    style.view(),
    decking(620, style.floor),
    place(480, 636, 1, palm(30)),
    place(750, 636, 0.8, palm(-10)),
    [260, 940].map((x) => place(x, 660, 0.95, thatchedHut(style))),
    place(0, 30, 1, swimmingPool('lane', '#12a8a8')),
    place(70, 900, 1.3, broadLeaves()),
    place(1060, 810, -0.85, lounger(style.accent)),
  ],
  (style) => [
    style.view(),
    lawn(690, '#7fa862'),
    place(600, 720, 1, mirrored(place(290, 0, 0.95, pavilion({ ...style, evening: true }, 380, '#6b5054')))),
    place(600, 724, 1.45, chalet('#b9784a', '#4a3a48')),
    [60, 1140].map((x) => place(x, 800, 1.6, pine('#2c624e'))),
    place(860, 820, 0.7, firePit()),
    place(340, 816, 0.75, lounger(style.fabric)),
  ],
  (style) => [
    style.view(),
    paving(640, '#e6c4b8'),
    place(
      930,
      670,
      1,
      place(-250, 0, 0.9, loggia(300, '#f3cfc0')),
      facade({
        wall: '#eeb4a4',
        bays: 3,
        floors: 2,
        roof: 'cornice',
        opening: balconied(style),
        door: style.fabric,
      }),
    ),
    place(-80, 20, 1, swimmingPool('round', '#4a8cc8')),
    place(130, 700, 1.15, palm(40, '#3f5860')),
    place(1050, 810, -0.8, lounger(style.accent)),
  ],
];
