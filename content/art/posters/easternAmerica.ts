import { alpha, IRON, LAMPLIGHT, shadow } from '../colour';
import { arcade, boards, highRise, panes, railing, sashes, skyline } from '../parts/buildings';
import { rowHouse, street } from '../parts/houses';
import { paving, waterfront } from '../parts/land';
import { bough, flowering, foliage, tree } from '../parts/plants';
import { bicycle, bulb, ferry, streetLamp } from '../parts/props';
import { clouds, moon, sky, stars } from '../parts/sky';
import { cycle } from '../random';
import {
  across,
  arch,
  type Art,
  dotOutline,
  down,
  ellipse,
  glow,
  outlines,
  path,
  place,
  radial,
  rect,
  solid,
  stroke,
  times,
} from '../svg';

const newYork = (): Art => [
  sky(740, '#16205a', '#5a4a9c', '#f59a84'),
  stars(300),
  moon(880, 200),
  waterfront(
    740,
    '#6a4f92',
    '#141a48',
    skyline(740, 360, '#7a62a4'),
    glow(600, 260, 200, LAMPLIGHT, 0.35),
    place(
      600,
      740,
      1,
      solid('M0-650l4 70 9 12v48h15v26h14v40h16v270h22V0H0Z', '#e0bcae', 0.34),
      solid('M0-568h11v48h17v26h14v40H0Z', '#ffe6a6', 0.12),
      stroke(
        outlines(6, (i) => `M${i * 17 - 42}-436V0`),
        shadow(0.4),
        5,
      ),
      panes(-50, -430, 100, 400, LAMPLIGHT, 0.4),
    ),
    place(
      400,
      740,
      1,
      highRise(-38, 0, 76, 350, '#6a64a0', true),
      solid('M0-530Q6-420 36-350H0Z', '#ece0ec'),
      stroke('M-26-356q26-44 52 0M-18-388q18-36 36 0M-11-418q11-26 22 0', '#6a64a0', 4),
    ),
    highRise(740, 740, 90, 400, '#4f5596', true),
    skyline(740, 230, '#37346f', true),
  ),
  place(
    900,
    790,
    1,
    stroke('M-900-96Q-300-70 0-270Q140-130 300-110', '#f0cfc0', 3),
    stroke(
      outlines(12, (i) => `M0-268L${i * 56 - 330}-76`),
      alpha('#f0cfc0', 0.5),
      1.5,
    ),
    solid('M0-284h58v16h-6V0H0Z', '#b9807c'),
    arcade(-46, -236, 92, 150, 2, '#2c285c'),
    rect(-900, -80, 1200, 16, '#221f4c'),
    times(20, (i) => place(i * 60 - 880, -92, 0.7, bulb())),
  ),
  place(380, 830, 0.7, ferry('#ee8434')),
];

const toronto = (): Art => [
  sky(690, '#3a7fc0', '#a6cfe6', '#fde3c4'),
  clouds(6),
  waterfront(
    690,
    '#5c9cc4',
    '#1f4a80',
    skyline(690, 200, '#a4b9d6'),
    [
      [700, 300],
      [790, 360],
      [880, 280],
      [970, 230],
      [200, 220],
    ].map(([x = 0, height = 0], i) =>
      highRise(x, 690, 78, height, cycle(['#4f86b0', '#e6dcd4', '#b5645a'], i)),
    ),
    place(
      600,
      690,
      1,
      solid('M0-610l3 4 4 120h4L14-330L34 0H0Z', '#f3e8dc', 0.26),
      ellipse(0, -480, 15, 10, '#d0c8d0'),
      solid('M0-404h26l22 22v20l-22 24H0Z', '#f3e8dc'),
      rect(-48, -380, 96, 10, '#35456e'),
      rect(-42, -360, 84, 5, '#d8443c'),
    ),
    skyline(691, 110, '#5f82ac'),
    path('M310 650a125 80 0 0 1 250 0Z', across('#ffffff', '#c4cbe0')),
    stroke('M360 650q30-76 100-78M420 650q10-56 60-72', shadow(0.14), 3),
    rect(304, 648, 262, 42, '#b4aab4'),
    rect(0, 682, 1200, 8, '#44607a'),
  ),
  place(780, 790, 0.85, ferry('#2a3050')),
  place(0, 90, 1.05, bough('#e2542f')),
  foliage(1130, 860, 180, 100, '#e8862f'),
  foliage(60, 880, 170, 80, '#d0452f'),
];

const montreal = (): Art => [
  sky(640, '#6f9fd0', '#dcdde6', '#ffe4c0'),
  clouds(9),
  path('M0 470Q560 130 1200 450V800H0Z', down('#c9784c', '#e9b070')),
  foliage(590, 310, 150, 44, '#e0a048'),
  foliage(380, 350, 130, 40, '#d98a44'),
  foliage(800, 350, 140, 40, '#c9623f'),
  paving(770, '#b4a4a8'),
  ['#7a4fa8', '#d8484c', '#2f8fa0'].map((trim, i) =>
    place(
      350 + i * 250,
      780,
      1,
      rect(-124, -300, 248, 300, down('#e2d6cc', '#b9aab0')),
      boards(-124, -300, 248, 300, 20),
      path('M-126-300l14-74H112l14 74Z', '#4a4a68'),
      solid('M0-450l58 84v66H0Z', trim),
      sashes(-36, -366, 72, 50, 1, true),
      rect(-126, -304, 252, 14, trim),
      sashes(-116, -266, 150, 76, 2, true),
      sashes(-116, -120, 150, 76, 2, true),
      arch(52, -272, 48, 112, trim),
      railing(30, -200, 90, 40, IRON),
      stroke('M52-160C-40-110 110-70 10 20M104-160C20-110 170-70 76 20', IRON, 5),
      stroke(
        outlines(9, (step) => `M${cycle([34, 24, 26, 32, 40, 44, 44, 36, 22], step)} ${-146 + step * 19}h54`),
        IRON,
        5,
      ),
    ),
  ),
  place(110, 820, 1.7, tree('#dd4f32')),
  place(1100, 820, -1.7, tree('#f0a030')),
  place(480, 850, 0.75, bicycle('#2f8fa0')),
];

const newOrleans = (): Art => [
  sky(700, '#1f3f62', '#4f8494', '#f0c490'),
  stars(240),
  moon(260, 170),
  street(770, 1.5, (i) => rowHouse(cycle(['#a8785c', '#5f7f7c'], i), 3, 'tiled', true)),
  paving(770, '#5a4c68'),
  place(
    600,
    780,
    1,
    rect(-290, -520, 580, 520, down('#b5503f', '#d97a50')),
    path('M-336-500l50-64H286l50 64Z', '#2f4a52'),
    times(3, (floor) =>
      place(
        0,
        -floor * 170,
        1,
        times(5, (i) => rect(-274 + i * 114, -116, 92, 116, '#2f6458')),
        arcade(-285, -140, 570, 140, 5, down('#ffe7a8', '#f0a050')),
        stroke(
          outlines(5, (i) => `M${i * 114 - 228}-138V0m-32-100h64`),
          '#8a4a3c',
          3,
        ),
        stroke(
          outlines(6, (i) => `M${i * 128 - 320} 0v-164`),
          '#1c3038',
          7,
        ),
        stroke(
          outlines(5, (i) => `M${i * 128 - 320}-104q4-46 64-48q60 2 64 48`) +
            outlines(40, (i) => dotOutline(i * 16 - 312, -153, 7)),
          '#1c3038',
          3,
        ),
        floor
          ? [
              railing(-320, -54, 640, 50, '#1c3038', 13),
              rect(-330, -4, 660, 12, '#1c3038'),
              [-192, 64, 192, -64].map((x) => flowering(x, -92, 30, 22, '#f08aa0', '#4f9a5c')),
            ]
          : '',
      ),
    ),
  ),
  ellipse(600, 830, 420, 50, radial('#ffd98a66', '#ffd98a00')),
  [200, 1000].map((x) => place(x, 850, 1.25, streetLamp())),
];

export const easternAmerica = { 'new-york': newYork, toronto, montreal, 'new-orleans': newOrleans };
