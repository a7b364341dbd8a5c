import { alpha, gleam, IVORY, shadow } from '../colour';
import { boards, highRise, skyline } from '../parts/buildings';
import { village } from '../parts/houses';
import { ground, hills, waterfront } from '../parts/land';
import { agave, tree, treeline } from '../parts/plants';
import { sailboat } from '../parts/props';
import { birds, cloud, sky, streaks, sun } from '../parts/sky';
import {
  across,
  type Art,
  clip,
  down,
  ellipse,
  outlines,
  path,
  place,
  rect,
  solid,
  stroke,
  times,
  turn,
} from '../svg';

const TABLE_MOUNTAIN =
  'M0 560L150 350l40-20 80 80 60-30 30-84H830l30 80 90 110 70-70 30-60 30 56 120 130V660H0Z';

const protea = (): Art => [
  stroke('M0 0V160', '#4a5a44', 8),
  place(0, 130, 0.75, agave('#3f7460')),
  ellipse(0, -56, 36, 44, '#ffe9dc'),
  [-52, 52, -34, 34].map((angle) => turn(angle, solid('M0-104Q24-44 0 0Z', '#f0708a', 0.12))),
  [-18, 18, 0].map((angle) => turn(angle, solid('M0-70Q24-30 0 4Z', '#dd4f74', 0.12))),
];

const capeTown = (): Art => [
  sky(600, '#3c8cd0', '#acd6ea', '#ffe4bc'),
  sun(960, 210, 46),
  place(480, 312, 1.25, cloud()),
  place(700, 306, -0.9, cloud()),
  waterfront(
    690,
    '#2f94b8',
    '#124a80',
    clip(
      TABLE_MOUNTAIN,
      rect(0, 290, 1200, 370, down('#d9987c', '#96788a', '#4f8468')),
      path(
        outlines(
          11,
          (i) => `M${372 + i * 44} 296l${16 + (i % 3) * 5} 0l${(i - 5) * 9} ${130 + (i % 3) * 44}Z`,
        ) + 'M190 330l80 80-30 170ZM1050 356l150 190-120 60Z',
        shadow(0.2),
      ),
      stroke('M350 326H840M340 356H850', gleam(0.16), 4),
    ),
    path(
      'M370 292H760q-10 40-50 26q-20 44-64 14q-36 40-74 2q-40 30-70-4q-50 22-66-14q-50 10-66-24Z',
      down(IVORY, alpha(IVORY, 0.6)),
    ),
    hills(610, 60, '#4f8a5c'),
    skyline(680, 110, '#e6dcdc'),
    village(-10, 690, 17, 0, ['#f58fa8', '#fff3df', '#4fc0c0', '#fbd060']),
    rect(0, 682, 1200, 8, '#f3dfb8'),
  ),
  place(620, 810, 0.75, sailboat()),
  place(190, 790, 1.1, turn(10, protea())),
  place(60, 740, 0.9, protea()),
  place(1030, 800, 1.1, turn(-12, protea())),
];

const johannesburg = (): Art => [
  sky(700, '#e0884c', '#f9c46c', '#ffeeb8'),
  sun(760, 400, 104, '#fff8dc'),
  streaks(13, '#fff0c8'),
  skyline(720, 270, '#dd9c78'),
  place(
    540,
    720,
    1,
    solid('M0-610l3 4 3 60h12V0H0Z', '#a8686c'),
    times(5, (i) => rect(-36, -516 + i * 19, 72, 14, across('#b8787a', '#6a4264'), 4)),
  ),
  place(
    770,
    720,
    1,
    rect(-56, -350, 112, 350, across('#c4847a', '#6a4264')),
    boards(-56, -350, 112, 350, 12),
    rect(-58, -384, 116, 36, '#c9443f', 5),
  ),
  highRise(340, 720, 96, 330, '#a8686c'),
  skyline(760, 220, '#8a566c', true),
  treeline(770, '#56684f', 50),
  ground(790, '#6a5494'),
  treeline(810, '#a07cd8', 50),
  place(170, 920, 1.55, tree('#8a62d0')),
  place(1040, 920, -1.5, tree('#8a62d0')),
  treeline(905, '#7450bc', 54),
  birds(250, 260),
];

export const africa = { 'cape-town': capeTown, johannesburg };
