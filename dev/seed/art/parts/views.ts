import { IVORY } from '../../../../content/art/colour';
import { belfry, dome, skyline } from '../../../../content/art/parts/buildings';
import { village } from '../../../../content/art/parts/houses';
import { beach, glitter, ground, hills, peak, sea } from '../../../../content/art/parts/land';
import { agave, cypress, forest, palm, tree } from '../../../../content/art/parts/plants';
import { sailboat } from '../../../../content/art/parts/props';
import { birds, clouds, moon, sky, stars, streaks, sun } from '../../../../content/art/parts/sky';
import { type Art, path, place, times } from '../../../../content/art/svg';

export const oldTown = (): Art => [
  sky(600, '#6cb4e0', '#c9e6ee', '#ffeccb'),
  clouds(3),
  hills(520, 70, '#a9c2c4'),
  place(660, 600, 0.95, belfry('#f8dcb0', 280), place(0, -284, 0.56, dome('#5fa898'))),
  times(3, (row) =>
    place(
      0,
      0,
      1 + row * 0.35,
      village(-20, 590 - row * 48, 17 - row * 3, 0, ['#fff3df', '#f6cf8a', '#f2b5a4'], '#d4663f'),
    ),
  ),
];

export const seaside = (): Art => [
  sky(500, '#48a4e2', '#a8dcf2', '#eef8f0'),
  clouds(4),
  path('M700 482Q900 380 1020 410T1200 380V482Z', '#8fb8cc'),
  sea(480, '#1c80bc', '#6fdcd4'),
  place(520, 580, 0.6, sailboat()),
  birds(640, 260, IVORY),
];

export const cityNight = (): Art => [
  sky(700, '#1a2460', '#64529f', '#f5a088'),
  stars(320),
  moon(720, 250),
  skyline(720, 380, '#7d66a8'),
  ground(716, '#4a4080'),
  skyline(850, 370, '#3a3774', true),
];

export const garden = (): Art => [
  sky(560, '#80bfe0', '#d6ecea', '#fff4d0'),
  clouds(7),
  hills(500, 110, '#a4c4b0'),
  hills(590, 90, '#a9c878', 2),
  [380, 430, 960, 1010].map((x) => place(x, 590, 0.45, cypress())),
  hills(700, 70, '#7fae5c'),
];

export const gardenTree = (): Art => place(740, 690, 1, tree('#69a054'));

export const desert = (): Art => [
  sky(560, '#56acc8', '#f6d6c0', '#ffc890'),
  sun(780, 230, 46),
  peak(950, 620, 480, 250, '#d89ca0'),
  peak(380, 620, 600, 350, '#c08490'),
  ground(612, '#f6d4a8'),
];

export const desertPlanting = (): Art => [
  place(700, 720, 0.6, palm(20, '#3f7a62', 520)),
  place(460, 780, 0.7, agave()),
];

export const tropics = (): Art => [
  sky(520, '#45bccf', '#bdeee2', '#fff4cc'),
  clouds(10),
  peak(320, 505, 420, 190, '#6fb09c'),
  sea(500, '#14a8b4', '#8ff0d0'),
  beach(720, '#fdeccb'),
];

export const beachPalm = (): Art => place(800, 850, 1.15, palm(-70, '#238a60'));

export const mountains = (): Art => [
  sky(600, '#4484cc', '#a6cfee', '#f0f4f4'),
  peak(160, 660, 420, 350, '#8aa2cc', 0.4),
  peak(1040, 660, 440, 390, '#8aa2cc', 0.4),
  peak(600, 660, 500, 490, '#6c82b4', 0.42),
  forest(670, '#4f7c84', 90),
  ground(664, '#8cb070'),
  forest(780, '#2f5c58', 110),
];

export const sunsetBay = (): Art => [
  sky(520, '#6f5fac', '#f39ca0', '#ffd894'),
  sun(620, 420, 66),
  streaks(2, '#ffdcc8'),
  path('M0 400Q140 370 240 440T460 502H0Z', '#a874a0'),
  sea(500, '#eea0a0', '#54589f'),
  glitter(620, 502),
];
