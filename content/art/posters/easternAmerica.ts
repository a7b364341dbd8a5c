import { alpha, IRON, IVORY, LAMPLIGHT, shadow } from '../colour';
import {
  arcade,
  boards,
  cottage,
  glazing,
  highRise,
  panes,
  railing,
  rowHouse,
  sashes,
  skyline,
  slats,
  street,
} from '../parts/buildings';
import { beach, glitter, hills, paving, sea, waterfront } from '../parts/land';
import { bough, flowering, foliage, grass, palm, pine, tree, treeline } from '../parts/plants';
import { bicycle, boardwalk, bulb, ferry, garland, jetty, sailboat, skiff, streetLamp } from '../parts/props';
import { birds, cloud, clouds, moon, sky, stars, streaks, sun } from '../parts/sky';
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
  softShadow,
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

const provincetown = (): Art => [
  sky(620, '#78b4dc', '#d3e9ec', '#fff1d2'),
  clouds(13),
  waterfront(
    690,
    '#6fb0c4',
    '#27648c',
    hills(600, 80, '#dcc79a'),
    place(
      600,
      560,
      1,
      solid('M0-430h8v-12h10v12h8v-12h8v70h10v22l-12 14V0H0Z', '#c4b0a4', 0.26),
      arcade(-26, -418, 52, 40, 2, '#54486a'),
      arch(-9, -326, 18, 64, '#54486a'),
      boards(-32, -250, 64, 250, 18),
    ),
    treeline(590, '#5f9468', 50),
    times(8, (i) =>
      place(
        60 + i * 155,
        672,
        0.72 + (i % 3) * 0.07,
        cottage(
          cycle(['#fffaf0', '#b0a49c', '#e9d6b0', '#9fb8c6'], i),
          cycle(['#4a5470', '#a8483f', '#5a6a70'], i),
        ),
      ),
    ),
    rect(0, 670, 1200, 20, '#f0dcae'),
  ),
  place(340, 800, 1.15, sailboat()),
  place(850, 810, 0.7, skiff('#c9483f', IVORY)),
  birds(720, 230),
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

const duneGrass = (y: number, colour: string): Art =>
  [70, 190, 330, 880, 1010, 1140].map((x, i) =>
    place(x, y + (i % 3) * 34, 0.8 + (i % 3) * 0.25, grass(colour, 13 + i)),
  );

const fireIslandPines = (): Art => [
  sky(560, '#56b0d0', '#c4e8e4', '#fff3d4'),
  sun(860, 220, 48),
  place(330, 210, 0.9, cloud()),
  sea(510, '#2b84b0', '#7fd8d0'),
  hills(680, 80, '#f3dfb4'),
  place(
    600,
    660,
    1,
    softShadow(0, 14, 340, 30),
    jetty(-262, -30, 500, 40, '#b98558'),
    rect(-230, -190, 460, 158, '#c98f5c'),
    path('M-150-190V-370L130-320V-190Z', '#dba56c'),
    slats(-150, -320, 280, 130),
    slats(-230, -190, 460, 158),
    stroke('M-164-372L146-318', '#6b4a3c', 10),
    glazing(-110, -304, 200, 96, false),
    rect(-250, -198, 500, 13, '#6b4a3c'),
    glazing(-190, -168, 380, 130, false),
    railing(134, -240, 110, 42, '#6b4a3c'),
  ),
  boardwalk(600, 640, '#c9a078'),
  place(240, 720, 1.5, pine('#3a7458')),
  place(90, 760, 1.9, pine('#2c624e')),
  place(970, 720, 1.35, pine('#3a7458')),
  place(1120, 770, 1.9, pine('#2c624e')),
  duneGrass(810, '#8c9c54'),
];

const deer = (): Art => [
  softShadow(0, 0, 80),
  stroke('M-44-80l-8 40 4 40M-30-80l2 42-4 38M30-80V0M42-84l6 84', '#6b4038', 7),
  path('M-58-100q0-24 34-22h50l20-50 20-6 28 20-4 8-24-2-10 62q-10 22-50 18t-56-4Z', '#96583f'),
  path('M52-172l-20-18 4 22ZM-56-112l-14-12 4 24Z', '#f6dcc0'),
  stroke('M58-178q-8-24 2-44m-4 22l-14-12M64-178q8-20 22-28m-12 12l-2-18', '#54343c', 3),
];

const cherryGrove = (): Art => [
  sky(560, '#8a78c0', '#f7a9b4', '#ffdfae'),
  sun(610, 420, 76),
  streaks(2, '#ffe0d0'),
  sea(500, '#e9a4b0', '#6a74b4'),
  glitter(610, 502),
  hills(700, 70, '#ecc6b0', 2),
  place(320, 680, 1.35, jetty(-112, 0, 200, 30, '#a8786a'), cottage('#b9989a', '#54486e', true)),
  place(890, 680, -1.25, jetty(-112, 0, 200, 30, '#a8786a'), cottage('#7fa8b0', '#fbe9dc', true)),
  garland(450, 540, 320, 6, 40, 8, bulb),
  flowering(120, 690, 110, 60, '#f08aa8', '#4f6f62'),
  flowering(1100, 690, 110, 60, '#f08aa8', '#4f6f62'),
  hills(810, 60, '#f6d8bc'),
  place(590, 800, 1.15, deer()),
  duneGrass(820, '#7d7f5c'),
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

const miamiBeach = (): Art => [
  sky(600, '#35bcd4', '#b0ecea', '#ffd9dc'),
  clouds(10),
  sea(560, '#12a8c4', '#8ff0d8'),
  beach(660, '#fdeccb'),
  place(
    600,
    790,
    1.15,
    softShadow(20, 0, 260, 26),
    stroke('M-110 0v-140M110 0v-140M-110-10L110-130M110-10L-110-130', '#fff6ea', 11),
    rect(-110, -340, 220, 200, '#ff8fa8'),
    times(4, (i) => rect(-96 + i * 56, -340, 24, 200, '#ffc4cc')),
    glazing(-84, -310, 168, 80, false, IVORY),
    rect(-110, -340, 220, 20, shadow(0.2)),
    times(3, (i) =>
      rect(-150 + i * 44, -364 - i * 24, 300 - i * 88, 26, cycle(['#1fb0b4', '#ffd75e'], i), 13),
    ),
    rect(-164, -146, 328, 16, '#1fb0b4'),
    railing(-158, -204, 316, 58, IVORY, 26),
    stroke(
      `M-40-134L-70 20M40-134L70 20${outlines(5, (i) => `M${-45 - i * 5.5} ${-110 + i * 28}h${90 + i * 11}`)}`,
      '#f6bd3c',
      9,
    ),
  ),
  place(190, 860, 1.4, palm(50, '#1f9474')),
  place(1030, 870, 1.3, palm(-40, '#1f9474')),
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

export const easternAmerica = {
  'new-york': newYork,
  provincetown,
  toronto,
  'fire-island-pines': fireIslandPines,
  'cherry-grove': cherryGrove,
  montreal,
  'miami-beach': miamiBeach,
  'new-orleans': newOrleans,
};
