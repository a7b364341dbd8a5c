import { IRON, IVORY } from '../../../../content/art/colour';
import { arch, place } from '../../../../content/art/svg';
import { floorLamp, framed, potted, roundMirror, roundRug, rug, wovenPendant } from '../parts/decor';
import { bookcase, coffeeTable, fireplace, sideboard } from '../parts/furniture';
import { room } from '../parts/room';
import { caneChair, pouf, sofa } from '../parts/seating';
import { outlook } from '../parts/windows';
import { type Composition } from '../styles';

export const living: Composition[] = [
  room('plain', 'square', 'planks', (style) => [
    outlook(style, [110, 890], 140, 200, 480, { arched: true, rows: 3 }),
    place(510, 300, 1.25, framed(style, 'hills')),
    place(690, 320, 1, framed(style, 'leaf')),
    place(600, 800, 1.15, rug(style.feature, style.linen)),
    place(600, 730, 1.1, sofa(style, 3)),
    place(600, 826, 1, coffeeTable(style)),
    place(130, 800, 1.1, potted('broad')),
    place(1050, 810, 1, caneChair(style)),
  ]),
  room('plain', 'beamed', 'planks', (style) => [
    outlook(style, 140, 160, 920, 480, { bays: 4, curtains: IVORY }),
    place(560, 800, 1.4, roundRug()),
    place(400, 760, 1.05, sofa(style, 3)),
    place(740, 826, 0.95, coffeeTable(style)),
    place(980, 780, 1, caneChair(style)),
    place(1130, 810, 1.1, potted('olive', IVORY)),
  ]),
  room('panelled', 'square', 'planks', (style) => [
    outlook(style, 400, 130, 520, 370, { bays: 4, rows: 2, frame: IRON }),
    place(190, 690, 1.1, bookcase(style)),
    place(660, 805, 1.1, rug(style.accent, style.linen)),
    place(1040, 720, 1.15, floorLamp(style)),
    place(670, 745, 1.05, sofa(style, 3)),
    place(620, 830, 1, coffeeTable(style)),
    place(980, 826, 0.95, pouf(style.linen)),
  ]),
  room('painted', 'square', 'planks', (style) => [
    place(600, 680, 1, fireplace(style, '#f3e9d8')),
    outlook(style, 110, 160, 240, 360, { rows: 3, curtains: style.linen }),
    place(970, 680, 1.05, bookcase(style)),
    place(600, 800, 1.15, rug(style.linen, style.fabric)),
    place(260, 790, 1.1, sofa(style, 1)),
    place(940, 790, 1.1, sofa(style, 1, style.accent)),
    place(600, 836, 0.9, coffeeTable(style)),
  ]),
  room('plain', 'corner', 'chequered', (style) => [
    outlook(style, 580, 110, 560, 530, { bays: 3, frame: style.wood }),
    arch(170, 180, 340, 462, style.feature),
    place(340, 340, 0.95, roundMirror()),
    place(340, 700, 1, sideboard(style)),
    place(700, 815, 1.3, roundRug(style.linen)),
    place(850, 780, 1.05, sofa(style, 2)),
    place(520, 830, 0.95, coffeeTable(style)),
    place(110, 820, 1.1, potted('agave')),
  ]),
  room('painted', 'attic', 'planks', (style) => [
    outlook(style, 390, 130, 420, 510, { arched: true, bays: 3, frame: style.wood }),
    [290, 910].map((x) => place(x, 340, 0.85, wovenPendant())),
    place(600, 805, 1.2, rug(style.linen, style.accent)),
    place(90, 730, 1.2, potted('broad', style.linen)),
    place(310, 770, 1, sofa(style, 2)),
    place(920, 780, 1.1, caneChair(style)),
    place(650, 826, 0.95, coffeeTable(style)),
    place(1110, 800, 1.15, potted('fern')),
  ]),
  room('timber', 'beamed', 'planks', (style) => [
    outlook(style, 520, 160, 580, 360, { bays: 3, frame: style.wood }),
    place(250, 690, 1.05, fireplace(style, '#a89c9c')),
    place(620, 805, 1.2, rug(style.linen, style.accent)),
    place(820, 760, 1.05, sofa(style, 3)),
    place(560, 830, 0.95, coffeeTable(style)),
    place(170, 826, 1, pouf(style.accent)),
  ]),
  room('wainscot', 'corner', 'planks', (style) => [
    outlook(style, 810, 150, 290, 490, { curtains: style.accent }),
    place(300, 270, 0.9, framed(style, 'pottery')),
    place(460, 250, 1.2, framed(style, 'boat')),
    place(620, 280, 0.8, framed(style, 'leaf')),
    place(560, 805, 1.35, roundRug(style.linen)),
    place(150, 740, 1.05, floorLamp(style)),
    place(480, 745, 1.05, sofa(style, 3)),
    place(600, 830, 1, coffeeTable(style)),
    place(1080, 810, 1.1, potted('broad', IVORY)),
  ]),
];
