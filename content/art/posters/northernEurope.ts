import { alpha, IRON, IVORY, LAMPLIGHT } from '../colour';
import { arcade, clockFace, panes, skyline } from '../parts/buildings';
import { cottage, rowHouse, street } from '../parts/houses';
import { ground, peak, waterfront } from '../parts/land';
import { ferry, parasol, skiff } from '../parts/props';
import { birds, clouds, sky, stars, streaks, sun } from '../parts/sky';
import { cycle } from '../random';
import {
  across,
  arch,
  type Art,
  circle,
  down,
  glow,
  mirrored,
  outlines,
  path,
  place,
  rect,
  softShadow,
  solid,
  stroke,
  times,
} from '../svg';

const berlin = (): Art => [
  sky(720, '#4b4a9a', '#d9809c', '#ffd194'),
  sun(800, 500, 70),
  streaks(1, '#ffd0b8'),
  waterfront(
    730,
    '#c9819a',
    '#3b3672',
    skyline(730, 250, '#b07ba3'),
    place(
      600,
      730,
      1,
      solid('M0-440h9L22 0H0Z', '#f6dfdc'),
      solid('M0-650l3 4 3 110 6 4v60H0Z', '#f6dfdc'),
      times(3, (i) => rect(-5, -632 + i * 32, 10, 15, '#d94f55')),
      circle(0, -440, 56, across('#fff0e2', '#c9aac6', '#6b5a96')),
      rect(-55, -440, 110, 14, '#463a6e', 5),
      panes(-52, -437, 104, 16, LAMPLIGHT, 1, 11),
      rect(-20, -380, 40, 8, '#c9aac6'),
    ),
    rect(0, 612, 1200, 118, down('#b5524a', '#7f3a4a')),
    arcade(0, 624, 1200, 34, 40, LAMPLIGHT),
    path(
      outlines(5, (i) => `M${i * 280 - 62} 731q102-104 204 0Z`),
      '#45305c',
    ),
    times(4, (i) => [
      rect(250 + i * 176, 576, 170, 36, '#f9c536', 7),
      panes(258 + i * 176, 584, 154, 28, '#54406a', 1, 20),
    ]),
    [460, 740].map((x) =>
      place(
        x,
        730,
        1,
        solid('M0-230h42v34l-8 10V0H0Z', '#cf6652'),
        solid('M0-272h25v44H0Z', '#cf6652'),
        solid('M0-350l30 80H0Z', '#57607e'),
        arcade(-38, -222, 76, 20, 5, '#54304a'),
        arcade(-24, -160, 48, 36, 2, LAMPLIGHT),
      ),
    ),
  ),
  birds(250, 280),
  place(900, 815, 0.75, ferry('#33305e')),
];

const copenhagen = (): Art => [
  sky(640, '#4f9edb', '#a9d7ee', '#eef5ea'),
  clouds(7),
  place(610, 400, 1, solid('M0-290l8 100q22 14 8 34q32 22 14 50q30 20 14 50V0H0Z', '#62ab98')),
  waterfront(
    670,
    '#4a93b0',
    '#17486e',
    street(650, 1.25, (i) =>
      rowHouse(
        cycle(['#e9b23f', '#f4e4cc', '#c9533f', '#7fb0d4', '#f0bc4c', '#dd7f55'], i),
        cycle([4, 3, 4, 4, 3], i),
        cycle(['tiled', 'tiled', 'pointed'] as const, i),
      ),
    ),
    times(9, (i) => place(70 + i * 135, 668, 0.36, parasol(IVORY))),
    rect(0, 648, 1200, 22, '#6d6470'),
  ),
  [380, 830].map((x, i) =>
    place(
      x,
      750 + i * 30,
      1.1,
      stroke('M0-20V-330M-70-20V-240M-4-70h-110', '#6b4436', 6),
      stroke('M150-96L0-326L-70-236L-136-44M0-250L100-50', alpha(IRON, 0.6), 1.5),
      rect(-112, -86, 108, 14, IVORY, 7),
      skiff(i ? '#253a5e' : '#8f3a34', IVORY),
    ),
  ),
  birds(780, 170, IVORY),
];

const reykjavik = (): Art => [
  sky(720, '#0d1740', '#17406a', '#2f8088'),
  stars(560),
  path(
    'M0 130C260 260 420-40 720 50S1060 120 1200-20V220C1000 400 860 230 680 280S260 520 0 380Z',
    down('#5cf2b400', '#5cf2b433', '#7dffc4bb'),
  ),
  path(
    'M0 0C520 140 800 120 1200 180V430C900 480 600 260 0 90Z',
    down('#58d8e800', '#58d8e822', '#70f5d088'),
  ),
  peak(180, 720, 420, 230, '#37588a', 0.55),
  peak(1010, 720, 440, 260, '#37588a', 0.55),
  ground(715, '#b9d2ea'),
  glow(600, 640, 340, LAMPLIGHT, 0.4),
  place(
    600,
    730,
    1,
    mirrored(
      times(10, (i) =>
        rect(40 + i * 17, -50 - 330 * 0.74 ** i, 18, 50 + 330 * 0.74 ** i, across('#f3ead8', '#a9aec6'), 3),
      ),
    ),
    solid('M0-560l14 36v14h9v26h9v28h10V0H0Z', '#f8efdc', 0.16),
    stroke('M0-558v-30m-9 10h18', IVORY, 3),
    arcade(-27, -440, 54, 42, 3, '#e8a850'),
    clockFace(0, -360, 14),
    arch(-9, -260, 18, 120, '#e8a850'),
    arch(-22, -90, 44, 90, '#e8a850'),
  ),
  ['#c9484a', '#e9b44c', '#3f7fa8', '#3f8f7f', '#c9484a', '#e6dccb'].map((wall, i) =>
    place(
      70 + i * 165 + (i > 2 ? 235 : 0),
      810 + (i % 2) * 26,
      0.8,
      softShadow(0, 0, 140),
      cottage(wall, '#e6eefb', true),
    ),
  ),
];

const cologne = (): Art => [
  sky(720, '#d9745c', '#f6b26b', '#ffe6a8'),
  sun(560, 400, 130, '#ffefc0'),
  streaks(9, '#ffe6c0'),
  waterfront(
    730,
    '#e09a68',
    '#59385a',
    skyline(730, 150, '#d8926f'),
    place(
      560,
      700,
      1,
      solid('M0-310l40 70H170l14-50 12 50V0H0Z', '#6b4a62'),
      [-82, 82].map((x) =>
        place(
          x,
          0,
          1,
          solid('M0-590l4 20 9 4-8 6 33 176 8-44 8 70v60l6-34 6 60V0H0Z', '#7d566a', 0.3),
          times(3, (i) => arcade(-42, -360 + i * 104, 84, 84, 2, '#42304f')),
          stroke(
            outlines(6, (i) => `M${-7 - i * 4.6} ${-530 + i * 26}h${14 + i * 9.2}`),
            '#e8a878',
            2.5,
          ),
        ),
      ),
      arch(-15, -230, 30, 100, LAMPLIGHT),
    ),
    times(9, (i) =>
      place(
        30 + i * 74,
        722,
        0.6,
        rowHouse(cycle(['#f3d2a8', '#d9776a', '#a9b08a'], i), 2 + (i % 2), 'pointed', true),
      ),
    ),
    times(2, (i) =>
      place(
        850 + i * 300,
        680,
        1,
        stroke('M-150 0Q0-250 150 0M-150 0Q0-190 150 0', '#3f5560', 8),
        stroke(
          outlines(11, (bar) => `M${(bar - 5) * 25} 0v${-125 * (1 - ((bar - 5) / 6) ** 2)}`),
          '#3f5560',
          3,
        ),
        rect(-168, 0, 36, 50, '#6b4a62'),
      ),
    ),
    rect(680, 674, 520, 15, '#3f5560'),
    rect(0, 718, 700, 12, '#59385a'),
  ),
  place(400, 820, 0.8, ferry('#8f3a44')),
  birds(820, 280),
];

export const northernEurope = { berlin, copenhagen, reykjavik, cologne };
