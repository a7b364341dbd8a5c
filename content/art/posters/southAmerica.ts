import { alpha, gleam, IRON, IVORY, LAMPLIGHT, shadow } from '../colour';
import { arcade, belfry, dome, highRise, railing, sashes, skyline } from '../parts/buildings';
import { rowHouse, street } from '../parts/houses';
import { ground, hills, paving, peak, sea, waterfront } from '../parts/land';
import { broadLeaves, flowering, foliage, palm, tree, treeline } from '../parts/plants';
import { cableCar, sailboat } from '../parts/props';
import { birds, cloud, clouds, moon, sky, stars, streaks, sun } from '../parts/sky';
import { cycle } from '../random';
import {
  across,
  type Art,
  down,
  ellipse,
  mirrored,
  outlines,
  path,
  place,
  rect,
  solid,
  stroke,
  times,
} from '../svg';

const rioDeJaneiro = (): Art => [
  sky(580, '#3fa8c9', '#ffe0ac', '#ffb884'),
  sun(400, 360, 64),
  clouds(14, '#fff0dc'),
  hills(570, 110, '#a9a4bc'),
  sea(565, '#46b0c0', '#0f7c9c'),
  path('M520 630C580 520 570 220 690 200C800 200 830 480 940 630Z', across('#b08c88', '#6a6484', '#3f4a6c')),
  stroke('M650 260q-30 110-34 230M700 250q10 120 0 240M750 290q30 90 40 190', shadow(0.14), 6),
  path('M150 640C250 580 280 440 390 450S520 590 640 640Z', across('#5f9c68', '#2c6458')),
  foliage(560, 612, 130, 34, '#37805a'),
  foliage(800, 610, 150, 38, '#2c7054'),
  stroke('M380 450Q560 370 686 204', IRON, 2.5),
  place(530, 362, 0.55, cableCar('#f6c030')),
  path('M0 620H420Q120 700 330 790T900 900H0Z', '#fbe2b0'),
  path('M0 610H330Q40 700 230 800T600 900H0Z', '#3f8458'),
  times(9, (i) =>
    highRise(
      cycle([170, 110, 50, 20, 90, 150, 40, 220, 300], i),
      650 + i * 28,
      50,
      70 + (i % 3) * 22,
      cycle(['#fff3e2', '#f3cdb8'], i),
    ),
  ),
  [
    [560, 720, 0.4],
    [700, 780, 0.55],
    [830, 700, 0.32],
  ].map(([x = 0, y = 0, scale = 1]) => place(x, y, scale, sailboat())),
  place(1080, 920, 1.4, palm(-60, '#1c6450')),
  place(1150, 960, 1, broadLeaves('#1f7454')),
  birds(830, 220),
];

const buenosAires = (): Art => [
  sky(720, '#6cb4ea', '#c9e4f6', '#fff0d8'),
  clouds(15),
  skyline(700, 230, '#c4c4de'),
  ground(700, '#8d86a4'),
  stroke('M560 700L330 900M640 700l230 200M520 700L60 900M680 700l460 200', gleam(0.5), 4),
  place(
    600,
    720,
    1,
    mirrored(
      times(3, (i) =>
        place(
          260 + i * 130,
          i * 14,
          1 + i * 0.2,
          place(0, -264, 0.9, dome('#66789c')),
          rect(-60, -262, 120, 262, cycle(['#f8e6cc', '#ecc9b4'], i)),
          times(4, (floor) => sashes(-56, -244 + floor * 58, 112, 36, 3)),
        ),
      ),
    ),
  ),
  ellipse(600, 764, 170, 28, '#7fac6c'),
  place(600, 760, 1, solid('M0-630l28 46L48 0H0Z', '#fff8ec'), rect(-5, -566, 10, 14, '#54486a')),
  place(360, 780, 0.95, tree('#a886e6')),
  place(840, 780, -0.95, tree('#a886e6')),
  place(150, 890, 1.55, tree('#8f6ad8')),
  place(1050, 890, -1.55, tree('#8f6ad8')),
  flowering(600, 776, 110, 16, '#f9d04f'),
];

const saoPaulo = (): Art => [
  sky(720, '#35286c', '#b04a8c', '#ff9f70'),
  stars(200),
  streaks(10, '#f58fa0'),
  waterfront(
    740,
    '#94487f',
    '#221c50',
    skyline(740, 400, '#96508f'),
    skyline(740, 270, '#4f3676', true),
    stroke(
      outlines(14, (i) => `M590 ${190 + i * 13}L${40 + i * 34} 660M610 ${190 + i * 13}L${1160 - i * 34} 660`),
      '#ffd04f',
      2.2,
    ),
    place(
      600,
      740,
      1,
      solid('M0-400L18-440V-590H42V-430L20-360L120 0H84L0-300Z', '#fbe6dc'),
      rect(-24, -560, 48, 16, '#e6c9cc'),
      rect(-60, -170, 120, 16, '#e6c9cc'),
    ),
    stroke('M0 672Q600 640 1200 672', '#e6c9cc', 16),
    stroke('M0 660Q600 628 1200 660', '#ff7a5c', 3),
  ),
  foliage(70, 870, 190, 80, '#f0b830'),
  foliage(1140, 880, 170, 80, '#2f4a54'),
];

const bogota = (): Art => [
  sky(520, '#6c9cc4', '#d0e0e2', '#f8efd4'),
  hills(420, 130, '#8fb0ac'),
  path('M0 560Q300 470 480 270Q600 200 720 280Q900 470 1200 500V800H0Z', down('#4f9068', '#2a5f54')),
  foliage(470, 400, 110, 44, '#42845c'),
  foliage(760, 430, 120, 48, '#377454'),
  place(
    600,
    250,
    0.5,
    rect(-150, -90, 300, 100, IVORY),
    path('M-164-88l30-40H134l30 40Z', '#c05f43'),
    arcade(-140, -66, 280, 50, 7, '#6a7494'),
    belfry(IVORY, 230),
    place(0, -234, 0.55, dome(IVORY)),
  ),
  foliage(600, 268, 130, 22, '#42845c'),
  place(230, 450, 1.3, cloud()),
  place(990, 420, -1.2, cloud()),
  skyline(720, 240, '#c9866c'),
  paving(790, '#b9a498'),
  street(800, 1.65, (i) => [
    rowHouse(cycle(['#f3b83f', '#fff3df', '#3f8fb8', '#fff3df', '#d9644a'], i), 2, 'tiled'),
    railing(-48, -104, 90, 20, '#54382f', 9),
    flowering(-4, -82, 34, 8, '#e0457c'),
  ]),
];

const santiago = (): Art => [
  sky(560, '#56599f', '#d99ab8', '#ffd0b0'),
  moon(260, 160),
  peak(130, 680, 460, 400, '#a878a8', 0.5),
  peak(1090, 680, 460, 430, '#a878a8', 0.5),
  peak(800, 690, 460, 500, '#b47ca4', 0.5),
  peak(410, 690, 440, 440, '#b47ca4', 0.5),
  ground(676, '#8a6ca4'),
  skyline(770, 190, '#8a6ca4', true),
  place(
    600,
    790,
    1,
    solid('M0-520l12-26h22Q54-300 60 0H0Z', '#7fb0d4', 0.42),
    stroke(
      outlines(22, (i) => `M${-35 - i} ${-490 + i * 22}h${70 + i * 2}`),
      gleam(0.3),
      2,
    ),
    rect(-34, -520, 68, 20, alpha(LAMPLIGHT, 0.85)),
  ),
  skyline(830, 150, '#54487f', true),
  treeline(860, '#35585c', 62),
  place(210, 900, 0.8, palm(0, '#27444c')),
  place(1000, 900, 0.7, palm(10, '#27444c')),
];

export const southAmerica = {
  'rio-de-janeiro': rioDeJaneiro,
  'buenos-aires': buenosAires,
  'sao-paulo': saoPaulo,
  bogota,
  santiago,
};
