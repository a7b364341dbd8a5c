import { BRASS, IRON, IVORY } from '../../../../content/art/colour';
import { slats } from '../../../../content/art/parts/buildings';
import { bulb, garland, hammock } from '../../../../content/art/parts/props';
import { arch, type Art, mirrored, place, rect } from '../../../../content/art/svg';
import { bed, bunk, pods, sideBed } from '../parts/beds';
import {
  backpack,
  books,
  floorLamp,
  framed,
  pendant,
  potted,
  roundMirror,
  roundRug,
  rug,
  shelf,
  suitcase,
  vase,
  wovenPendant,
} from '../parts/decor';
import { bench, cabinet, desk, fireplace, nightstand, sideboard } from '../parts/furniture';
import { bistroTable } from '../parts/kitchen';
import { room } from '../parts/room';
import { caneChair, pouf, sofa } from '../parts/seating';
import { outlook } from '../parts/windows';
import { type Composition } from '../styles';

export const bedroom: Composition[] = [
  room('plain', 'square', 'planks', (style) => [
    arch(450, 130, 560, 512, style.feature),
    outlook(style, 100, 160, 230, 400, { rows: 3, curtains: IVORY }),
    place(730, 290, 1, framed(style, 'hills')),
    place(700, 800, 1.1, rug(style.linen, style.feature)),
    place(730, 700, 1, mirrored(place(320, 0, 1, nightstand(style)))),
    place(730, 800, 1, bed(style, 'cane')),
    place(130, 800, 1, potted('broad')),
  ]),
  room('wainscot', 'corner', 'planks', (style) => [
    outlook(style, 480, 140, 580, 380, { bays: 3, curtains: IVORY }),
    place(270, 270, 1.1, framed(style, 'boat')),
    place(660, 800, 1.4, roundRug()),
    place(190, 750, 1.1, nightstand(style)),
    place(600, 780, 1.2, sideBed(style)),
    place(1070, 790, 1.1, potted('fern', IVORY)),
  ]),
  room('brick', 'square', 'planks', (style) => [
    outlook(style, 790, 130, 340, 460, { bays: 3, rows: 4, frame: IRON }),
    place(350, 260, 1, framed(style, 'pottery')),
    place(510, 260, 1, framed(style, 'leaf')),
    place(480, 810, 1.1, rug(style.feature, style.linen)),
    place(110, 710, 1, nightstand(style)),
    place(740, 710, 1, floorLamp(style)),
    place(430, 805, 1, bed(style, 'fluted')),
    place(1000, 800, 1, sofa(style, 1, style.wall)),
  ]),
  room('papered', 'attic', 'planks', (style) => [
    outlook(style, 480, 120, 240, 260, { arched: true, rows: 2 }),
    place(600, 810, 1.45, roundRug()),
    place(270, 710, 1, nightstand(style)),
    place(930, 710, 1, cabinet(style, 1, vase(style.fabric))),
    place(930, 370, 0.8, roundMirror()),
    place(600, 810, 1, bed(style, 'brass')),
    place(1090, 810, 0.9, suitcase(style.accent)),
    place(110, 790, 0.95, potted('olive')),
  ]),
  room('painted', 'beamed', 'chequered', (style) => [
    outlook(style, [130, 400], 160, 210, 400, { arched: true, bays: 1 }),
    place(860, 330, 1.2, shelf(style, 260, books(style, 7))),
    place(620, 800, 1.15, rug(style.linen, style.accent)),
    place(1090, 750, 1.05, nightstand(style)),
    place(690, 780, -1.15, sideBed(style)),
    place(150, 790, 1.2, potted('agave', IVORY)),
  ]),
  room('painted', 'square', 'planks', (style) => [
    outlook(style, [60, 940], 150, 200, 490, { frame: style.wood, bays: 1 }),
    place(600, 810, 1.15, rug(style.linen, style.wood)),
    place(600, 340, 0.9, wovenPendant()),
    place(600, 800, 1.05, bed(style, 'canopy')),
    place(170, 810, 1.1, potted('broad', style.linen)),
    place(1050, 810, 1, caneChair(style)),
  ]),
  room('timber', 'attic', 'planks', (style) => [
    outlook(style, 370, 150, 460, 370, { bays: 3, frame: style.wood }),
    place(600, 810, 1.2, rug(style.linen, style.fabric)),
    place(150, 760, 1.1, nightstand(style)),
    place(980, 400, 0.9, framed(style, 'leaf')),
    place(550, 790, 1.15, sideBed(style)),
    place(1100, 740, 0.95, floorLamp(style)),
    place(970, 810, 1.1, pouf(style.accent)),
  ]),
  room('panelled', 'corner', 'planks', (style) => [
    outlook(style, 830, 150, 280, 490, { arched: true }),
    place(490, 250, 0.95, roundMirror()),
    place(540, 810, 1.4, roundRug(style.linen)),
    place(175, 720, 1, nightstand(style)),
    place(770, 360, 0.8, pendant(BRASS)),
    place(490, 800, 1, bed(style, 'timber')),
    place(1100, 800, 1.1, potted('fern', style.linen)),
    place(920, 800, 0.9, pouf(style.accent)),
  ]),
];

export const hotelRoom: Composition[] = [
  room('panelled', 'square', 'chequered', (style) => [
    outlook(style, 850, 140, 250, 500, { rows: 3, curtains: style.fabric }),
    [340, 520].map((x, i) => place(x, 240, 0.9, framed(style, i ? 'leaf' : 'pottery'))),
    [120, 740].map((x) => place(x, 700, 0.95, nightstand(style))),
    place(430, 770, 1, bed(style, 'fluted')),
    place(430, 826, 1, bench(style)),
    place(1010, 810, 1.05, suitcase(style.accent)),
  ]),
  room('timber', 'square', 'planks', (style) => [
    outlook(style, 150, 130, 900, 290, { bays: 3 }),
    place(600, 810, 1.3, rug(IVORY, style.feature)),
    place(600, 710, 1, nightstand(style)),
    [290, 910].map((x) => place(x, 790, 0.85, bed(style, 'cane'))),
  ]),
  room('plain', 'square', 'planks', (style) => [
    outlook(style, 110, 110, 980, 530, { bays: 4, frame: IRON, curtains: style.accent }),
    place(600, 810, 1.3, rug(style.feature, style.fabric)),
    place(130, 770, 1.1, nightstand(style)),
    place(520, 790, 1.15, sideBed(style)),
    place(1100, 740, 1, floorLamp(style)),
    place(990, 800, 0.95, sofa(style, 1, style.accent)),
  ]),
  room('wainscot', 'square', 'planks', (style) => [
    outlook(style, 100, 150, 240, 300, { rows: 2, curtains: style.fabric }),
    place(220, 730, 1, desk(style)),
    place(760, 330, 0.9, framed(style, 'hills')),
    place(740, 810, 1.05, rug(style.accent, style.linen)),
    place(760, 800, 1.05, bed(style, 'canopy')),
    place(1140, 790, 0.9, potted('fern', IVORY)),
  ]),
  room('plain', 'square', 'planks', (style) => [
    rect(450, 62, 750, 580, style.wood),
    slats(450, 62, 750, 580, 18),
    outlook(style, 60, 130, 330, 510, { frame: IRON }),
    place(810, 250, 1, roundMirror()),
    [510, 1110].map((x) => [
      place(x, 400, 0.8, pendant(IVORY)),
      place(x, 705, 0.95, cabinet(style, 1, books(style, 3))),
    ]),
    place(810, 775, 1, bed(style, 'fluted')),
    place(810, 828, 1, bench(style)),
    place(220, 800, 1, sofa(style, 1, style.accent)),
  ]),
  room('plain', 'beamed', 'planks', (style) => [
    outlook(style, 110, 160, 640, 480, { bays: 3, frame: style.wood, curtains: IVORY }),
    place(980, 330, 1.1, framed(style, 'leaf')),
    place(680, 810, 1.4, roundRug()),
    place(1110, 760, 1, nightstand(style)),
    place(740, 790, -1.1, sideBed({ ...style, fabric: style.feature })),
    place(600, 250, 1, wovenPendant()),
    place(240, 800, 0.85, bistroTable(style)),
    place(60, 820, 1.1, potted('broad')),
  ]),
  room('timber', 'beamed', 'planks', (style) => [
    outlook(style, 170, 160, 520, 240, { bays: 3, frame: style.wood }),
    place(1000, 680, 0.98, fireplace(style, '#b9aaa4')),
    place(560, 810, 1.2, rug(style.accent, style.linen)),
    [110, 750].map((x) => place(x, 710, 0.95, nightstand(style))),
    place(430, 805, 1, bed(style, 'timber')),
    place(900, 820, 0.95, pouf(style.linen)),
  ]),
  room('painted', 'square', 'chequered', (style) => [
    outlook(style, [70, 930], 150, 200, 420, { arched: true, bays: 1 }),
    arch(340, 110, 520, 532, style.wall),
    [500, 600, 700].map((x, i) => place(x, 250 + (i % 2) * 50, 0.7, pendant(BRASS))),
    [290, 910].map((x) => place(x, 710, 0.95, nightstand(style))),
    place(600, 775, 1, bed(style, 'fluted')),
    place(600, 828, 1, bench(style)),
    place(1090, 810, 1, suitcase(style.accent)),
    place(100, 810, 0.9, potted('fern', BRASS)),
  ]),
];

const fairyLights = (): Art => [0, 600].map((x) => garland(x, 100, 600, 0, 50, 9, bulb));

export const dorm: Composition[] = [
  room('wainscot', 'square', 'chequered', (style) => [
    outlook(style, 510, 160, 180, 380, { arched: true, rows: 3 }),
    place(250, 750, 0.85, bunk(style)),
    place(950, 750, -0.85, bunk(style)),
    place(600, 800, 0.8, roundRug()),
    place(600, 700, 0.9, cabinet(style, 1, vase(style.fabric))),
    place(450, 810, 1, backpack(style.accent)),
    fairyLights(),
  ]),
  room('timber', 'corner', 'planks', (style) => [
    outlook(style, 800, 160, 300, 340, { curtains: IVORY }),
    place(620, 810, 1, rug(style.fabric, IVORY)),
    place(420, 750, 1.08, bunk(style, '#fbf4e8')),
    place(960, 790, 1, caneChair(style)),
    place(780, 810, 1, backpack(style.accent)),
  ]),
  room('brick', 'square', 'planks', (style) => [
    outlook(style, 80, 140, 340, 420, { bays: 3, rows: 3, frame: IRON }),
    place(820, 740, 1.05, pods(style)),
    place(420, 810, 1, roundRug(style.wall)),
    place(250, 780, 0.9, sofa(style, 1, style.accent)),
    place(460, 280, 0.8, pendant(style.fabric)),
    place(500, 810, 1, backpack(style.fabric)),
  ]),
  room('painted', 'attic', 'planks', (style) => [
    outlook(style, 460, 130, 280, 350, { arched: true, rows: 2 }),
    [270, 930].map((x) => place(x, 430, 0.9, shelf(style, 220, books(style)))),
    place(600, 810, 1, rug(style.linen, style.fabric)),
    place(600, 690, 0.9, nightstand(style)),
    place(
      600,
      0,
      1,
      mirrored(
        place(-320, 710, 0.75, sideBed(style)),
        place(-400, 850, 0.85, sideBed({ ...style, fabric: style.accent, accent: style.fabric })),
      ),
    ),
    place(620, 810, 0.9, backpack(style.fabric)),
  ]),
  room('plain', 'beamed', 'chequered', (style) => [
    outlook(style, 535, 190, 130, 360, { arched: true, bays: 1 }),
    place(260, 730, 0.88, pods(style)),
    place(940, 730, -0.88, pods(style)),
    place(600, 810, 0.9, rug(style.accent, style.linen)),
    place(600, 710, 0.8, potted('agave')),
    place(850, 820, 0.9, suitcase(style.accent)),
  ]),
  room('painted', 'beamed', 'planks', (style) => [
    outlook(style, 80, 160, 380, 480, { frame: style.wood }),
    place(560, 810, 1.2, roundRug()),
    place(830, 760, 1.08, bunk(style)),
    place(270, 560, 0.9, hammock(style.accent)),
    place(90, 820, 1, potted('fern', style.linen)),
    place(440, 810, 1, pouf(style.fabric)),
  ]),
  room('timber', 'beamed', 'planks', (style) => [
    outlook(style, 380, 170, 440, 300, { bays: 3, frame: style.wood }),
    place(600, 700, 0.9, sideboard(style)),
    place(600, 810, 0.9, rug(style.fabric, style.linen)),
    place(110, 790, -1.02, bunk(style)),
    place(1090, 790, 1.02, bunk(style)),
    place(720, 820, 1, backpack(style.accent)),
  ]),
  room('wainscot', 'alcove', 'planks', (style) => [
    outlook(style, [150, 920], 200, 130, 320, { arched: true, bays: 1 }),
    fairyLights(),
    place(600, 810, 1.3, roundRug(style.linen)),
    place(600, 760, 1.05, bunk(style, style.fabric)),
    place(190, 800, 1, pouf(style.accent)),
    place(980, 800, 1, suitcase(style.accent)),
    place(1110, 820, 1, potted('broad', IVORY)),
  ]),
];
