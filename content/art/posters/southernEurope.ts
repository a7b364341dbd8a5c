import { alpha, IRON, IVORY, LAMPLIGHT, mix, shadow, tint } from '../colour';
import {
  arcade,
  belfry,
  boards,
  dome,
  panes,
  railing,
  rowHouse,
  skyline,
  slats,
  thatch,
  village,
} from '../parts/buildings';
import { beach, glitter, hills, paving, peak, rock, sea, waterfront } from '../parts/land';
import { flowering, grass, palm, tree, treeline } from '../parts/plants';
import { bulb, garland, jetty, lantern, parasol, sailboat, skiff, streetLamp, tram } from '../parts/props';
import { birds, cloud, clouds, sky, streaks, sun } from '../parts/sky';
import { cycle, seeded } from '../random';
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
  softShadow,
  solid,
  stroke,
  times,
  transform,
  turn,
  WIDTH,
} from '../svg';

const WHITEWASH = ['#fffaf0', '#f8eedf', '#fdf3ea'];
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
  paving(720, '#dcc6b0'),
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

const dune = (x: number, y: number, scale: number, sand: string): Art =>
  place(
    x,
    y,
    scale,
    path('M-700 260C-380 200-200 30 0 0C180 30 380 200 700 260V420H-700Z', down(tint(sand, 0.25), sand)),
    path(
      'M0 0C180 30 380 200 700 260V420H120C300 250-130 150 0 0Z',
      down(mix(sand, '#a8483c', 0.55), mix(sand, '#a8483c', 0.2)),
    ),
    stroke(
      outlines(6, (i) => `M${-170 - i * 44} ${96 + i * 26}q60-14 ${110 + i * 16} 4t${30 + i * 14} 4`),
      alpha('#a8483c', 0.16),
      2.5,
    ),
  );

const granCanaria = (): Art => [
  sky(500, '#2f9ccb', '#9bd9e0', '#fff0cc'),
  sun(330, 230, 54),
  place(950, 230, 0.8, cloud()),
  peak(90, 500, 380, 170, '#b394a8'),
  sea(490, '#1c84b4', '#5fd6cf'),
  path('M0 540Q500 550 1200 600V900H0Z', '#fbdca4'),
  place(
    640,
    590,
    1,
    solid('M0-350h24L38 0H0Z', '#cdb196', 0.28),
    rect(-34, -358, 68, 12, '#8a705f'),
    rect(-18, -398, 36, 40, LAMPLIGHT),
    railing(-18, -398, 36, 40, IRON, 12),
    place(0, -400, 0.34, dome('#8e97a8')),
    times(5, (i) => arch(-5, -316 + i * 50, 10, 22, '#54405a')),
    rect(-100, -62, 200, 70, IVORY),
    arcade(-94, -46, 188, 36, 6, '#8a705f'),
  ),
  place(810, 610, 0.5, palm(30)),
  place(880, 620, 0.4, palm(-20)),
  place(480, 600, 0.42, palm(-30)),
  dune(1000, 560, 0.8, '#f3c27c'),
  dune(250, 540, 0.9, '#f3ba6c'),
  dune(660, 640, 1.15, '#f2ad55'),
  place(230, 850, 1, grass('#7d8248')),
  place(310, 880, 0.7, grass('#6b7444')),
  birds(790, 330, IVORY),
];

const windmill = (spin: number): Art => [
  softShadow(30, 0, 130),
  path('M-72 0l8-190H64L72 0Z', across('#ffffff', '#fff8ee', '#b4bfe0')),
  place(0, -190, 0.45, thatch('#b98a52')),
  arch(-18, -62, 36, 62, '#1f62b4'),
  rect(22, -120, 16, 20, '#1f62b4'),
  place(
    -14,
    -184,
    1,
    times(10, (i) =>
      turn(
        spin + i * 36,
        path('M0-50V-140l44 14Z', alpha('#fff3dc', 0.95)),
        stroke('M0 0V-144l85 28', '#6b4a3c', 2),
      ),
    ),
    circle(0, 0, 8, '#6b4a3c'),
  ),
];

const mykonos = (): Art => [
  sky(560, '#1665c4', '#59aceb', '#cfeefa'),
  hills(560, 50, '#86aed6', 2),
  sea(555, '#0f5bb0', '#23b4d0'),
  place(130, 620, 0.4, sailboat()),
  path('M0 770Q260 650 600 650T1200 620V900H0Z', down('#e6c48e', '#b98d62')),
  place(930, 650, 0.85, windmill(8)),
  place(290, 710, 0.8, windmill(20)),
  place(610, 700, 1.5, windmill(0)),
  village(-20, 850, 6, 8, WHITEWASH),
  village(770, 880, 6, -14, WHITEWASH),
  place(
    900,
    790,
    0.85,
    rect(-66, 0, 132, 140, across('#ffffff', '#d0d6ec')),
    arcade(-56, 26, 112, 50, 3, '#1f62b4'),
    dome('#2672d0'),
  ),
  flowering(300, 860, 130, 56, '#e0358c'),
  flowering(1130, 800, 100, 70, '#e0358c'),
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

const skalaEresou = (): Art => [
  sky(560, '#5a4a98', '#ee8a86', '#ffd084'),
  sun(620, 440, 84, '#ffeab0'),
  streaks(5, '#ffc0a0'),
  path('M780 560Q920 350 1040 370T1200 340V570Z', '#9a5f8c'),
  sea(555, '#e58f8c', '#3f4088'),
  glitter(620, 556),
  place(730, 590, 0.95, rock('#6a4678')),
  beach(790, '#6d5470'),
  jetty(-20, 680, 500, 120, '#8a5850'),
  stroke('M40 680V450M260 680V450M480 680V450', '#54364c', 9),
  path('M0 410H470l50 46H0Z', '#b57a58'),
  slats(0, 412, 480, 44, 10),
  railing(0, 630, 496, 48, '#f6dcc8', 24),
  garland(40, 460, 220, 0, 24, 5, bulb),
  garland(260, 460, 220, 0, 24, 5, bulb),
  [160, 370].map((x) =>
    place(
      x,
      678,
      1,
      mirrored(stroke('M66 0v-86M66-40H40V0', '#2f5fa0', 6)),
      stroke('M0 0v-60', IRON, 6),
      rect(-36, -70, 72, 22, IVORY, 3),
      place(0, -72, 0.5, lantern()),
    ),
  ),
  flowering(120, 410, 150, 44, '#d9408c', '#44584f'),
  place(850, 730, 0.75, skiff('#fbe9dc', '#2f5fa0')),
  birds(760, 260),
];

const LIMESTONE = ['#f6d08e', '#eebd7a', '#fbdfa8'];

const valletta = (): Art => [
  sky(660, '#5a9ac9', '#cfe0dc', '#ffe2a6'),
  clouds(11),
  waterfront(
    690,
    '#2f9fb0',
    '#0f5580',
    place(
      640,
      400,
      1.7,
      rect(-60, 0, 120, 110, across('#fbdfa8', '#c99a6c')),
      arcade(-58, 14, 116, 36, 6, '#8a6058'),
      dome('#e2d6cc'),
    ),
    place(430, 560, 0.9, belfry('#f6d08e', 250), solid('M0-450l30 198H0Z', '#f6d08e')),
    village(-10, 560, 17, 0, LIMESTONE),
    village(-40, 620, 18, 0, LIMESTONE),
    times(12, (i) =>
      place(
        50 + i * 102,
        560 + (i % 3) * 8,
        1,
        rect(-15, 0, 30, 36, cycle(['#2f7f6a', '#b8443f', '#2f62a0'], i), 2),
        panes(-13, 5, 26, 18, IVORY, 1, 12),
      ),
    ),
    rect(0, 616, 1200, 74, down('#e9b876', '#c48c62')),
    boards(0, 616, 1200, 74, 15),
    arcade(300, 640, 600, 50, 9, '#8a6058'),
  ),
  place(560, 810, 1.25, skiff('#1f78c0', '#f9c536')),
  place(960, 750, -0.55, skiff('#2f9078', '#f9c536')),
  birds(820, 240),
];

export const southernEurope = {
  lisbon,
  'gran-canaria': granCanaria,
  mykonos,
  madrid,
  barcelona,
  sitges,
  'skala-eresou': skalaEresou,
  valletta,
};
