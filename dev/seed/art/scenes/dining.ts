import { BRASS, IRON, IVORY } from '../../../../content/art/colour';
import { railing } from '../../../../content/art/parts/buildings';
import { bough, broadLeaves, fern } from '../../../../content/art/parts/plants';
import { arch, type Art, place, rect } from '../../../../content/art/svg';
import {
  books,
  crockery,
  framed,
  pendant,
  potted,
  roundRug,
  rug,
  shelf,
  trailingPlant,
  vase,
  wovenPendant,
} from '../parts/decor';
import { cabinet } from '../parts/furniture';
import {
  choppingBoards,
  cooker,
  counter,
  croissant,
  cup,
  cupboards,
  eggs,
  fridge,
  fruitBowl,
  juice,
  longTable,
  pancakes,
  tableForTwo,
  tabletop,
  tap,
  teapot,
} from '../parts/kitchen';
import { room } from '../parts/room';
import { padded, stool } from '../parts/seating';
import { oldTown } from '../parts/views';
import { outlook } from '../parts/windows';
import { type Composition, type Style } from '../styles';

const sinkRun = (style: Style, doors: number, colour = style.fabric): Art =>
  counter(
    colour,
    doors,
    tap(),
    rect(-70, -2, 160, 74, padded(IVORY), 10),
    place(-doors * 55 + 60, 0, 0.85, choppingBoards(style)),
    place(doors * 55 - 66, 0, 0.7, teapot(style.accent)),
  );

const island = (style: Style, colour: string): Art => [
  counter(colour, 4, place(-90, 0, 1, fruitBowl(IVORY)), place(120, 0, 1, vase(style.accent, IVORY))),
  [-140, 0, 140].map((x) => place(x, 26, 0.95, stool(style))),
];

const openShelves = (style: Style): Art => [
  shelf(style, 260, crockery(style)),
  place(0, -110, -1, shelf(style, 260, books(style, 6))),
];

export const kitchen: Composition[] = [
  room('tiled', 'square', 'chequered', (style) => [
    outlook(style, 220, 140, 300, 290, { rows: 2 }),
    place(370, 720, 1.05, sinkRun(style, 6)),
    place(810, 720, 1.05, cooker(style)),
    place(1030, 720, 1.1, fridge(style.accent)),
    place(620, 270, 0.9, pendant(style.fabric)),
    place(110, 270, 0.9, pendant(style.fabric)),
    place(1030, 292, 1, trailingPlant()),
    place(540, 810, 0.75, rug(style.fabric, style.linen)),
  ]),
  room('tiled', 'beamed', 'planks', (style) => [
    outlook(style, 400, 160, 420, 280, { bays: 3 }),
    place(190, 370, 0.95, cupboards(style, 3)),
    place(500, 690, 0.95, sinkRun(style, 9)),
    place(1080, 690, 1.05, fridge(IVORY)),
    place(720, 810, 0.98, island(style, '#f3ead8')),
    [880, 1000].map((x) => place(x, 240, 0.65, wovenPendant())),
  ]),
  room('brick', 'square', 'planks', (style) => [
    outlook(style, 840, 130, 290, 480, { bays: 3, rows: 4, frame: IRON }),
    place(500, 690, 0.95, sinkRun(style, 5, style.wall)),
    place(150, 690, 0.96, cooker(style)),
    place(440, 340, 0.95, openShelves(style)),
    place(740, 810, 1, island(style, style.feature)),
    [640, 770].map((x) => place(x, 300, 0.9, pendant(BRASS))),
  ]),
  room('wainscot', 'beamed', 'chequered', (style) => [
    outlook(style, 760, 170, 300, 260, { bays: 3, rows: 2 }),
    place(900, 700, 1, sinkRun(style, 5, style.accent)),
    place(530, 700, 1, cooker({ ...style, accent: style.fabric })),
    place(220, 700, 1, counter(style.accent, 4, fruitBowl(style.fabric))),
    place(220, 350, 1, cupboards({ ...style, fabric: style.accent }, 3)),
    place(420, 850, 0.85, longTable(style)),
  ]),
  room('plain', 'corner', 'chequered', (style) => [
    arch(350, 130, 380, 500, style.feature),
    outlook(style, 880, 150, 240, 490, { arched: true }),
    place(540, 360, 1, openShelves(style)),
    place(190, 710, 1.02, fridge(style.linen)),
    place(560, 710, 1, sinkRun(style, 5)),
    place(930, 826, 0.9, tableForTwo(style)),
    place(800, 260, 0.9, pendant(style.accent)),
  ]),
  room('tiled', 'square', 'planks', (style) => [
    outlook(style, 130, 130, 940, 320, { bays: 4, frame: style.wood }),
    place(600, 690, 0.98, sinkRun(style, 9, style.wood)),
    place(430, 815, 1, island(style, style.feature)),
    [300, 540].map((x) => place(x, 250, 0.8, wovenPendant())),
    place(1080, 826, 1.15, potted('broad', style.linen)),
  ]),
  room('timber', 'attic', 'planks', (style) => [
    outlook(style, 620, 170, 260, 270, { rows: 2, frame: style.wood }),
    place(790, 720, 1.02, sinkRun({ ...style, accent: style.fabric }, 5, style.accent)),
    place(210, 720, 1.02, counter(style.accent, 2, crockery(style))),
    place(416, 720, 1.02, cooker({ ...style, accent: style.fabric })),
    place(980, 340, 0.85, pendant(style.fabric)),
    place(600, 812, 0.85, rug(style.fabric, style.linen)),
    place(1110, 810, 1, stool(style)),
  ]),
  room('tiled', 'square', 'planks', (style) => [
    outlook(style, 90, 140, 320, 500, { curtains: style.linen }),
    place(730, 340, 1, cupboards(style, 4)),
    place(730, 700, 1, sinkRun(style, 4)),
    place(1046, 700, 1, cooker(style)),
    place(370, 815, 1, roundRug(style.linen)),
    place(360, 820, 0.95, tableForTwo(style)),
    place(1120, 840, 0.8, potted('lemon', IVORY)),
  ]),
];

const spread = (style: Style, main: Composition, side: Composition): Art => [
  place(40, 610, 1.7, vase(style.fabric)),
  place(-270, 630, 1.4, teapot(style.accent)),
  place(330, 630, 1.4, fruitBowl(style.fabric)),
  place(-100, 650, 1.35, juice()),
  place(-190, 760, 1.9, main(style)),
  place(190, 730, 1.55, side(style)),
  place(420, 780, 1.5, cup(style.fabric)),
  place(-450, 720, 1.3, cup(style.fabric)),
];

export const breakfast: Composition[] = [
  room('painted', 'square', 'planks', (style) => [
    outlook(style, 250, 110, 700, 440, { bays: 3, curtains: IVORY }),
    tabletop(IVORY, style.feature),
    place(600, 0, 1, spread(style, croissant, eggs)),
  ]),
  (style) => [
    place(0, -110, 1, style.view()),
    railing(0, 470, 1200, 220, IVORY, 60),
    place(0, 90, 1, bough('#e0508c')),
    tabletop(IVORY, style.fabric),
    place(600, 0, -1, spread(style, eggs, croissant)),
  ],
  room('brick', 'square', 'chequered', (style) => [
    outlook({ ...style, view: oldTown, evening: false }, [130, 480, 830], 140, 240, 400, {
      arched: true,
      rows: 3,
      frame: IRON,
    }),
    [425, 775].map((x) => place(x, 290, 0.9, pendant(BRASS))),
    place(600, 700, 0.9, potted('fern', BRASS)),
    [300, 900].map((x) => place(x, 810, 1.05, tableForTwo(style))),
  ]),
  room('papered', 'beamed', 'planks', (style) => [
    outlook(style, 360, 170, 480, 320, { bays: 4, rows: 2, curtains: style.fabric }),
    place(150, 340, 0.85, shelf(style, 240, crockery(style))),
    place(1050, 310, 1, framed(style, 'leaf')),
    place(600, 820, 1.3, longTable(style)),
    place(1110, 790, 1, potted('lemon')),
  ]),
  room('painted', 'alcove', 'chequered', (style) => [
    outlook(style, 380, 110, 440, 520, { arched: true, bays: 1 }),
    place(600, 830, 1.6, tableForTwo(style)),
    [240, 960].map((x) => place(x, 300, 0.9, wovenPendant())),
    place(110, 820, 1.1, potted('agave', IVORY)),
    place(1100, 810, 1.15, potted('lemon', IVORY)),
  ]),
  (style) => [
    place(0, -130, 1, style.view()),
    place(90, 700, 1.7, broadLeaves()),
    place(1150, 700, 1.5, fern()),
    tabletop(style.linen, style.wood),
    place(330, 650, 2, fruitBowl(style.feature)),
    [790, 890].map((x, i) => place(x, 640 + i * 26, 1.6, juice())),
    place(580, 750, 2.3, pancakes(style)),
    place(220, 790, 1.6, cup(style.accent)),
    place(1000, 780, 1.4, croissant(style)),
  ],
  room('timber', 'beamed', 'planks', (style) => [
    outlook(style, 100, 160, 620, 350, { bays: 3, frame: style.wood }),
    place(980, 340, 1, openShelves(style)),
    place(
      980,
      700,
      1.15,
      cabinet(
        style,
        3,
        place(-90, 0, 0.7, teapot(style.fabric)),
        place(10, 0, 0.8, fruitBowl(IVORY)),
        place(100, 0, 0.7, juice()),
      ),
    ),
    place(460, 810, 1.05, rug(style.fabric, style.linen)),
    place(430, 820, 1.15, longTable(style)),
  ]),
  room('panelled', 'square', 'planks', (style) => [
    outlook(style, 560, 100, 460, 470, { arched: true }),
    place(250, 290, 1.4, framed(style, 'pottery')),
    tabletop(style.linen),
    place(600, 0, 1, spread(style, pancakes, croissant)),
  ]),
];
