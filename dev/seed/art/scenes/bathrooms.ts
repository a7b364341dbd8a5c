import { BRASS, IVORY } from '../../../../content/art/colour';
import { place } from '../../../../content/art/svg';
import { bathtub, shower, towelStool, vanity } from '../parts/bathroom';
import { foldedTowels, framed, potted, roundRug, rug, shelf, towel, wovenPendant } from '../parts/decor';
import { room } from '../parts/room';
import { outlook } from '../parts/windows';
import { type Composition } from '../styles';

export const bathroom: Composition[] = [
  room('tiled', 'square', 'chequered', (style) => [
    outlook(style, 270, 130, 260, 340, { arched: true, rows: 2 }),
    place(930, 710, 1, vanity(style, 1)),
    place(700, 380, 1, towel(IVORY)),
    place(400, 790, 1.15, bathtub(style, style.fabric)),
    place(1120, 820, 0.95, potted('fern', IVORY)),
  ]),
  room('wainscot', 'alcove', 'planks', (style) => [
    outlook(style, 320, 130, 560, 390, { bays: 3 }),
    place(600, 805, 1.1, roundRug(IVORY)),
    place(600, 790, 1.2, bathtub(style)),
    place(990, 340, 1.1, towel(style.fabric)),
    place(210, 290, 0.9, framed(style, 'boat')),
    place(1000, 800, 1.1, towelStool(style)),
    place(170, 790, 1.05, potted('olive', IVORY)),
  ]),
  room('tiled', 'square', 'chequered', (style) => [
    place(960, 690, 1.02, shower({ ...style, fabric: '#2f7478' })),
    place(440, 730, 1.08, vanity(style, 2)),
    place(90, 380, 1, towel(style.fabric)),
    place(480, 810, 0.65, rug(style.linen, style.accent)),
    place(770, 800, 0.85, potted('broad', BRASS)),
  ]),
  room('papered', 'attic', 'planks', (style) => [
    outlook(style, 600, 170, 250, 300, { rows: 2 }),
    place(300, 720, 0.9, vanity(style, 1)),
    place(720, 810, 0.95, roundRug()),
    place(760, 780, 1.1, bathtub(style, style.feature)),
    place(1000, 400, 0.9, shelf(style, 200, foldedTowels(style))),
    place(1100, 810, 1, potted('geranium')),
  ]),
  room('painted', 'beamed', 'chequered', (style) => [
    place(230, 690, 0.98, shower(style)),
    outlook(style, 490, 180, 220, 360, { arched: true, bays: 1 }),
    place(950, 730, 1.05, vanity(style, 1)),
    place(600, 810, 0.7, rug(style.accent, style.linen)),
    place(520, 740, 1, towelStool(style)),
    place(700, 730, 0.9, potted('agave', IVORY)),
  ]),
  room('tiled', 'beamed', 'planks', (style) => [
    outlook(style, 130, 160, 600, 480, { frame: style.wood }),
    place(980, 690, 0.98, shower({ ...style, fabric: style.feature })),
    place(470, 800, 1.15, bathtub(style)),
    place(430, 260, 0.9, wovenPendant()),
    place(100, 820, 1.2, potted('broad', style.linen)),
    place(850, 820, 0.95, potted('fern')),
  ]),
  room('timber', 'corner', 'chequered', (style) => [
    outlook(style, 600, 140, 480, 370, { bays: 1, frame: style.wood }),
    place(310, 720, 1, vanity(style, 1)),
    place(840, 790, -1.15, bathtub(style, '#c4784a')),
    place(500, 820, 1, towelStool(style)),
  ]),
  room('panelled', 'square', 'chequered', (style) => [
    outlook(style, [120, 350], 140, 180, 400, { arched: true, bays: 1 }),
    place(890, 710, 0.98, vanity(style, 2)),
    place(340, 800, 1.1, bathtub(style)),
    place(860, 810, 0.7, roundRug(style.accent)),
    place(660, 820, 0.9, towelStool(style)),
  ]),
];
