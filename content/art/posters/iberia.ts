import { IRON, IVORY, LAMPLIGHT, shadow } from '../colour';
import { arcade, belfry, boards, dome, railing, skyline } from '../parts/buildings';
import { rowHouse, village, WHITEWASH } from '../parts/houses';
import { beach, glitter, hills, paving, rock, sea } from '../parts/land';
import { flowering, palm, tree, treeline } from '../parts/plants';
import { parasol, streetLamp, tram } from '../parts/props';
import { clouds, sky, streaks, sun } from '../parts/sky';
import { seeded } from '../random';
import {
  across,
  arch,
  type Art,
  circle,
  clip,
  down,
  mirrored,
  outlines,
  path,
  place,
  rect,
  solid,
  stroke,
  times,
  transform,
  WIDTH,
} from '../svg';

const TERRACOTTA = '#d4663f';

const lisbon = (): Art => [
  sky(500, '#58a9dc', '#bfe2ec', '#ffeccb'),
  clouds(3),
  hills(450, 50, '#9dbcc9'),
  sea(450, '#5aa7cc', '#2f7fb0'),
  place(
    520,
    400,
    1,
    rect(-56, -50, 112, 170, '#fbeedb'),
    arcade(-52, -34, 104, 44, 4, '#7d8bab'),
    place(0, -50, 0.95, dome('#fff6e6')),
  ),
  times(4, (row) =>
    village(
      120 - row * 26,
      440 + row * 70,
      14,
      12 - row * 3,
      ['#fff3df', '#f6cf8a', '#f2b5a4', '#fffaf0'],
      TERRACOTTA,
    ),
  ),
  paving(708, '#dcc6b0'),
  stroke('M560 720L470 900M650 720l90 180', '#75657a', 7),
  place(265, 760, 1.5, rowHouse('#ee9d8c', 4, 'tiled')),
  place(70, 810, 2, rowHouse('#f3c55f', 5, 'tiled')),
  place(945, 760, 1.5, rowHouse('#7fb0d9', 4, 'tiled')),
  place(1140, 810, 2, rowHouse('#fbe9d2', 5, 'tiled')),
  stroke('M190 290Q600 340 1020 280', IRON, 2),
  place(605, 800, 1.35, tram('#f9bf24')),
  [265, 940].map((x) =>
    [452, 638].map((y) => [flowering(x, y, 70, 16, '#d9408c'), railing(x - 74, y - 8, 148, 28, IRON)]),
  ),
];

const madrid = (): Art => [
  sky(760, '#7a3f86', '#ec6f68', '#ffc670'),
  streaks(3, '#ffc9a0'),
  sun(850, 440, 50),
  skyline(760, 330, '#cf6f7c'),
  paving(760, '#7d5068'),
  place(
    600,
    770,
    1,
    mirrored(
      path('M120-300L520-190V0H120Z', across('#f0c4a4', '#c98486')),
      path('M120-300v-36L520-214v24Z', '#54406a'),
      transform(
        'translate(130 0) skewY(9)',
        times(3, (i) => arcade(0, -266 + i * 70, 380, 44, 9, i === 1 ? '#8a5468' : LAMPLIGHT)),
      ),
    ),
    rect(-104, -380, 208, 80, across('#fff0d6', '#dba898')),
    place(
      0,
      -380,
      1.6,
      dome('#3f3a5e'),
      mirrored(stroke('M2-95Q24-64 22-4M4-95Q48-66 46-4', '#f3bf4f', 3.5), circle(34, -26, 6, '#f3bf4f')),
      circle(0, -32, 9, '#f3bf4f'),
    ),
    place(0, -590, 1, solid('M0-52q7 2 4 14l38-24q-6 32-34 38L12 8H0Z', '#ffd470')),
    arcade(-96, -360, 192, 42, 5, '#8a5468'),
    rect(-134, -304, 268, 304, across('#fff3dc', '#fbe0c0', '#d49c94')),
    arcade(-124, -276, 248, 124, 5, down('#70446a', '#f0a868')),
    arcade(-124, -104, 248, 104, 3, down(LAMPLIGHT, '#f0a868')),
    [-312, -138].map((y) => [rect(-144, y, 288, 14, IVORY, 4), rect(-134, y + 14, 268, 7, shadow(0.18))]),
  ),
  place(110, 830, 1.2, tree('#5d6650')),
  place(1090, 830, -1.2, tree('#5d6650')),
  [350, 850].map((x) => place(x, 840, 0.95, streetLamp())),
];

const basilicaSpire = (height: number, tip: string): Art => [
  solid(`M0 ${-height}Q26 ${-height * 0.7} 30 0H0Z`, '#e6ae78', 0.24),
  stroke(
    outlines(Math.floor(height / 36), (i) => `M-6 ${-height * 0.76 + i * 20}v9m12-9v9`),
    '#7d4a4c',
    4,
  ),
  stroke(`M0 ${-height + 10}v-20`, '#e6ae78', 6),
  circle(0, -height - 14, 11, tip),
  circle(0, -height - 14, 4, IVORY),
];

function mosaicBench(): Art {
  const random = seeded(8);
  const edge = 'M0 770q100-70 200-10t200 10t200-6t200 6t200-14t200 10';
  const tiles = (colour: string) =>
    path(
      outlines(
        130,
        () =>
          `M${random(0, WIDTH)} ${random(720, 900)}l${random(12, 24)} ${random(-7, 7)}l${random(-8, 4)} ${random(12, 20)}l-14 ${random(-5, 3)}Z`,
      ),
      colour,
    );
  return [
    clip(
      `${edge}V900H0Z`,
      rect(0, 700, WIDTH, 200, '#fff3df'),
      ['#2b7fb8', '#f0b040', '#4fb5b0', '#1f5596'].map(tiles),
    ),
    stroke(edge, IVORY, 20),
  ];
}

const barcelona = (): Art => [
  sky(600, '#3fb0bf', '#b4e4d8', '#fff0c0'),
  sun(880, 300, 56),
  clouds(4),
  sea(570, '#3c9fc0', '#7fd0d0'),
  village(-20, 670, 17, 0, ['#f6d9b8', '#efc2a4'], '#dd8a62'),
  place(
    600,
    720,
    1,
    place(0, 0, 1.4, basilicaSpire(410, IVORY)),
    [-150, 150].map((x) => place(x, 0, 1, basilicaSpire(330, '#f0b040'))),
    [-98, 98, -42, 42].map((x) => place(x, 0, 1, basilicaSpire(520 - Math.abs(x), '#e0604a'))),
    solid('M0-270L56-150l44-50 70 100V0H0Z', '#d99a68'),
    circle(0, -170, 20, '#5a6a9c'),
    arcade(-140, -120, 280, 120, 3, '#7d4a4c'),
  ),
  treeline(750, '#4f8f5f', 48),
  place(190, 790, 0.85, palm(-30)),
  place(1010, 790, 0.75, palm(30)),
  mosaicBench(),
];

const sitges = (): Art => [
  sky(600, '#8b9fe0', '#f9c9c0', '#ffe7b4'),
  sun(280, 500, 60),
  clouds(8, '#fff0e6'),
  sea(580, '#5c9fca', '#46c4c4'),
  glitter(280, 580),
  village(780, 540, 6, -6, WHITEWASH, TERRACOTTA),
  place(
    620,
    570,
    1,
    place(100, 0, 1.05, belfry('#f6cfa4', 320), solid('M0-384l26 60H0Z', '#d98a68')),
    solid('M0-240l40 34 70 30V0H0Z', '#fbd9b0', 0.07),
    place(-104, 0, 1, solid('M0-280l20 40V0H0Z', '#f6cfa4')),
    circle(0, -150, 23, IVORY),
    circle(0, -150, 17, '#6a6a9c'),
    arch(-26, -90, 52, 90, '#8a5248'),
  ),
  path('M410 690l36-126H1200V720Z', down('#e0ac80', '#a8766c')),
  boards(450, 570, 750, 110, 20),
  path(`M600 700${outlines(11, () => 'v-12h22')}h60L700 704Z`, '#fbe2c0'),
  place(430, 706, 0.8, rock('#9a7470')),
  place(560, 716, 0.5, rock('#8a6a6c')),
  beach(750, '#f8dcaa'),
  place(1030, 880, 1.3, palm(-50)),
  place(1150, 890, 1, palm(10)),
  place(330, 860, 0.62, parasol('#e8705a')),
];

export const iberia = { lisbon, madrid, barcelona, sitges };
