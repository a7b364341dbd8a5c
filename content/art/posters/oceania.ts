import { alpha, IRON, IVORY, shadow } from '../colour';
import { arcade, clockFace, dome, highRise, skyline } from '../parts/buildings';
import { hills, paving, peak, waterfront } from '../parts/land';
import { agave, cypress, tree, treeline } from '../parts/plants';
import { ferry, sailboat, streetLamp, tram } from '../parts/props';
import { birds, cloud, clouds, sky, streaks, sun } from '../parts/sky';
import { cycle } from '../random';
import {
  across,
  arch,
  type Art,
  dotOutline,
  down,
  mirrored,
  outlines,
  path,
  place,
  rect,
  solid,
  stroke,
  times,
} from '../svg';

const balloon = (colour: string): Art => [
  path('M-12 0C-90-70-56-140 0-140S90-70 12 0Z', colour),
  path('M-5 0C-36-70-24-140 0-140S36-70 5 0Z', IVORY),
  stroke('M-10 0l3 16M10 0L7 16', IRON, 1.5),
  rect(-9, 14, 18, 13, '#8a5a40', 3),
];

const melbourne = (): Art => [
  sky(700, '#5f9cc9', '#d6dce0', '#ffd9a4'),
  place(300, 270, 0.8, balloon('#e0604a')),
  place(900, 220, 0.5, balloon('#2f8a8c')),
  skyline(700, 390, '#a4b4d0'),
  paving(730, '#a898a0'),
  place(
    570,
    735,
    1,
    rect(-570, -190, 1200, 190, down('#f0bc62', '#d9964f')),
    [-176, -96].map((y) => [
      rect(-570, y + 24, 1200, 14, '#b5523f'),
      arcade(-570, y, 1200, 58, 28, '#5a4460'),
    ]),
    rect(-570, -208, 1200, 20, '#5f8f84'),
    rect(-108, -330, 216, 90, across('#f8cc78', '#cf9050')),
    arcade(-100, -318, 200, 34, 7, '#5a4460'),
    place(0, -332, 1.75, dome('#5fae98')),
    mirrored(
      place(
        180,
        0,
        1,
        solid('M0-260H38V0H0Z', '#f6c66c', 0.12),
        arcade(-26, -230, 52, 60, 2, '#5a4460'),
        place(0, -262, 0.62, dome('#5fae98')),
      ),
    ),
    path('M-144 0V-230L0-296l144 66V0Z', '#fbd384'),
    stroke('M-148-230L0-298l148 68', '#b5523f', 9),
    arch(-100, -204, 200, 204, '#b5523f'),
    arch(-84, -188, 168, 188, down('#ffe2a0', '#6a4460', '#4a3450')),
    times(5, (i) => clockFace(i * 30 - 60, -84, 10)),
    clockFace(0, -240, 22),
  ),
  stroke('M790 740L720 900M870 740l80 160', '#54486a', 6),
  stroke('M0 470Q600 490 1200 440', alpha(IRON, 0.6), 2),
  place(832, 840, 1.05, tram('#2a8458', '#fbe9b4')),
  place(110, 850, 1.45, tree('#7fa04c')),
  place(330, 840, 0.9, streetLamp()),
];

const operaShell = (): Art => [
  path('M-170 0Q-110-190 90-240Q50-120 70 0Z', '#8a6068'),
  path('M-170 0Q-110-190 90-240Q10-130-20 0Z', across('#e2d6dc', '#fffaf0', '#ffffff')),
  stroke('M-60 0Q-30-140 86-238M-110 0Q-66-160 86-238', shadow(0.1), 2),
];

const sydney = (): Art => [
  sky(660, '#1f7fd4', '#7cc8f0', '#e6f6f4'),
  clouds(17),
  waterfront(
    680,
    '#1f8cc4',
    '#0c4488',
    skyline(680, 170, '#9cc0de'),
    place(
      850,
      580,
      1,
      stroke('M-340 40Q0-440 340 40M-340-70Q0-420 340-70M-900 0H400', '#4a6084', 11),
      stroke(
        outlines(17, (i) => {
          const rise = (step: number) => 1 - ((step - 8) / 8.5) ** 2;
          return `M${(i - 8) * 40} 0V${-70 - 175 * rise(i)}L${(i - 7) * 40} ${40 - 240 * rise(i + 1)}`;
        }),
        '#4a6084',
        3,
      ),
      mirrored(rect(320, -110, 54, 210, '#cdbcae')),
    ),
    place(330, 630, -0.75, operaShell()),
    place(510, 630, 1.5, operaShell()),
    place(650, 630, 1.15, operaShell()),
    place(770, 630, 0.8, operaShell()),
    path('M220 626H870l30 54H190Z', down('#e6b48c', '#b9846c')),
    rect(260, 644, 570, 9, '#6a4a5c'),
  ),
  place(780, 800, 0.95, ferry('#1f7048', '#f6d060')),
  place(270, 790, 0.65, sailboat()),
  birds(300, 230, IVORY),
];

const auckland = (): Art => [
  sky(660, '#4fb4c0', '#c4ecdc', '#fff4cc'),
  sun(300, 330, 52),
  clouds(18),
  waterfront(
    670,
    '#3fb0b4',
    '#11607f',
    path('M620 660Q900 570 980 490l30 10 30-8Q1120 560 1300 620V670Z', '#6aa890'),
    hills(640, 90, '#7fbc84'),
    place(
      600,
      670,
      1,
      solid('M0-570l3 4 4 130h7V-40L30 0H0Z', '#f6f0e8', 0.26),
      solid('M0-446h18v36l24 14v22l-20 22-8 40H0Z', '#e2e6ea', 0.28),
      rect(-42, -392, 84, 11, '#2f5478'),
      rect(-19, -432, 38, 7, '#2f5478'),
    ),
    [330, 400, 470, 650, 720, 790, 540].map((x, i) =>
      highRise(
        x,
        670,
        68,
        cycle([120, 190, 150, 210, 160, 110, 90], i),
        cycle(['#5f9cb8', '#e9dfd2', '#3f7898'], i),
      ),
    ),
    rect(0, 662, 1200, 8, '#3f6a68'),
  ),
  place(330, 810, 1.4, sailboat()),
  place(860, 790, -1.15, sailboat('#f0644a')),
  place(620, 740, 0.5, sailboat()),
  place(1060, 720, 0.42, sailboat()),
];

const lupin = (colour: string): Art => [
  stroke('M0 0V-150', '#3f6a4c', 4),
  path(
    outlines(22, (i) => dotOutline((i % 2 ? 1 : -1) * (11 - i * 0.42), -60 - i * 5.4, 9 - i * 0.22)),
    colour,
  ),
  place(0, 0, 0.4, agave('#3f7a54')),
];

const queenstown = (): Art => [
  sky(600, '#4478b8', '#b9d0e6', '#ffdcb4'),
  streaks(14, IVORY),
  waterfront(
    630,
    '#3a94b4',
    '#123f70',
    peak(150, 630, 400, 340, '#8088b4', 0.4),
    peak(1050, 630, 420, 370, '#8088b4', 0.4),
    peak(740, 630, 380, 430, '#74709f', 0.42),
    peak(480, 630, 420, 480, '#7d749f', 0.42),
    treeline(622, '#d99a38', 26),
    [200, 240, 930, 975, 1020].map((x) => place(x, 630, 0.4, cypress('#f0b83c'))),
  ),
  place(620, 750, 1.1, place(-60, -122, 0.36, cloud()), ferry('#2a2f48', '#d8403a')),
  [40, 110, 180, 250, 330, 890, 960, 1030, 1100, 1170].map((x, i) =>
    place(x, 915, 1 + ((i * 2) % 3) * 0.25, lupin(cycle(['#8a62d0', '#e88ab8', '#6a5cc4'], i))),
  ),
];

export const oceania = { melbourne, sydney, auckland, queenstown };
