import { alpha, IRON, IVORY, LAMPLIGHT, mix, tint } from '../colour';
import { arcade, belfry, boards, dome, panes, railing, slats } from '../parts/buildings';
import { thatch, village, WHITEWASH } from '../parts/houses';
import { beach, glitter, hills, peak, rock, sea, waterfront } from '../parts/land';
import { flowering, grass, palm } from '../parts/plants';
import { bulb, garland, jetty, lantern, sailboat, skiff } from '../parts/props';
import { birds, cloud, clouds, sky, streaks, sun } from '../parts/sky';
import { cycle } from '../random';
import {
  across,
  arch,
  type Art,
  circle,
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
  turn,
} from '../svg';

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

export const europeanIslands = {
  'gran-canaria': granCanaria,
  mykonos,
  'skala-eresou': skalaEresou,
  valletta,
};
