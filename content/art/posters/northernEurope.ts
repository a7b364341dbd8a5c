import { alpha, gleam, IRON, IVORY, LAMPLIGHT, shadow } from '../colour';
import {
  arcade,
  clockFace,
  cottage,
  panes,
  railing,
  rowHouse,
  sashes,
  skyline,
  street,
} from '../parts/buildings';
import { beach, glitter, ground, peak, ripples, sea, waterfront } from '../parts/land';
import { flowering, foliage, tree, treeline } from '../parts/plants';
import { bicycle, bulb, ferry, garland, jetty, parasol, skiff, streetLamp } from '../parts/props';
import { birds, clouds, sky, stars, streaks, sun } from '../parts/sky';
import { cycle } from '../random';
import {
  across,
  arch,
  type Art,
  circle,
  down,
  ellipse,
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
  turn,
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

const amsterdam = (): Art => [
  sky(600, '#79aebf', '#f3dfb8', '#fbd29a'),
  clouds(2),
  waterfront(
    730,
    '#5c8f96',
    '#1f4658',
    street(640, 1.12, (i) =>
      rowHouse(
        cycle(['#8f4238', '#33405a', '#c9834c', '#5d3a42', '#b5563f'], i),
        cycle([5, 4, 5, 5, 4], i),
        cycle(['bell', 'stepped', 'pointed'] as const, i),
        true,
      ),
    ),
    rect(0, 640, 1200, 90, '#35404e'),
    place(130, 660, 1.25, tree('#e09a3c')),
    place(1075, 660, -1.3, tree('#d4762f')),
    path(
      'M0 660Q600 570 1200 660V731H1010a100 76 0 0 0-200 0H730a130 96 0 0 0-260 0H390a100 76 0 0 0-200 0H0Z',
      down('#b86a50', '#8a4a42'),
    ),
    stroke(
      'M1010 730a100 76 0 0 0-200 0M730 730a130 96 0 0 0-260 0M390 730a100 76 0 0 0-200 0M0 660Q600 570 1200 660',
      '#f3dfc0',
      9,
    ),
  ),
  place(600, 612, 0.85, bicycle('#f6efe0')),
  flowering(400, 618, 50, 20, '#ee6a7c'),
  flowering(800, 618, 50, 20, '#ee6a7c'),
  place(780, 820, 0.7, skiff('#27504a', IVORY)),
];

const london = (): Art => [
  sky(720, '#27407c', '#7388bd', '#f3c2a8'),
  streaks(4, '#d9c6e0'),
  waterfront(
    740,
    '#6c78ab',
    '#1f2b58',
    skyline(740, 210, '#7c7fb0'),
    place(
      900,
      490,
      1,
      times(20, (i) =>
        turn(i * 18, stroke('M0 0V-180l56 9', gleam(0.6), 2.5), ellipse(0, -186, 11, 7, '#ffe2ea')),
      ),
      stroke('M-60 240L0 0l60 240', '#dcd6ee', 7),
    ),
    rect(0, 530, 540, 200, down('#d9a562', '#a06f52')),
    path(
      outlines(14, (i) => `M${i * 40} 532l7-44 7 44Z`),
      '#d9a562',
    ),
    arcade(0, 548, 540, 44, 22, '#ffe6a6'),
    arcade(0, 608, 540, 44, 22, '#76504c'),
    place(
      200,
      540,
      1,
      solid('M0-120h30l10-44 10 44V0H0Z', '#d9a562'),
      arcade(-38, -100, 76, 70, 3, '#76504c'),
    ),
    place(
      590,
      740,
      1,
      solid('M0-450h62v112l-10 14V0H0Z', '#efbf72'),
      solid('M0-650l6 50 22 66v30l30 54H0Z', '#46507a'),
      rect(-30, -534, 60, 28, '#efbf72'),
      arcade(-28, -530, 56, 22, 4, '#76504c'),
      mirrored(path('M50-450l7-44 7 44Z', '#efbf72')),
      clockFace(0, -392, 40),
      times(4, (i) => arcade(-44, -312 + i * 66, 88, 54, 5, shadow(0.3))),
    ),
    path(`M0 672H1200V741${outlines(5, () => 'h-16q-104-84-208 0h-16')}Z`, '#3f7466'),
    railing(0, 658, 1200, 16, '#8fbba2'),
  ),
  place(
    770,
    660,
    1,
    rect(-84, -92, 168, 86, '#d8343c', 12),
    panes(-78, -82, 156, 70, '#ffe6a6', 1, 25),
    mirrored(circle(50, -6, 12, IRON)),
  ),
  [330, 1010].map((x) => place(x, 670, 0.55, streetLamp())),
];

const paris = (): Art => [
  sky(740, '#9db4e0', '#f7cdd2', '#ffe9c9'),
  sun(400, 520, 62),
  clouds(5),
  skyline(740, 170, '#d9bccb'),
  treeline(730, '#9aa88e', 40),
  ground(745, '#9db577'),
  path('M560 745h80l170 155H390Z', '#f3dcc0'),
  place(
    600,
    760,
    1,
    solid(
      'M0-670l4 46 12 10v22h-5Q22-380 52-262h12v18h-7Q72-186 96-140h14v22h-4Q136-56 176 0H112Q84-92 0-96V-140H50L26-244H0Z',
      '#96626a',
      0.28,
    ),
    stroke(
      outlines(
        11,
        (i) =>
          `M${-8 - i * i * 0.22 - i} ${-580 + i * 29}L${10 + i * i * 0.25 + i * 1.3} ${-551 + i * 29}M${8 + i * i * 0.22 + i} ${-580 + i * 29}L${-10 - i * i * 0.25 - i * 1.3} ${-551 + i * 29}`,
      ),
      '#f3c9b4',
      2,
    ),
    mirrored(
      stroke(
        'M30-240l34 34-20 4 40 52-30 4 10-60M66-112l56 44-30 4 62 58h-36l4-62M0-253h60M0-129h106',
        '#f3c9b4',
        2.5,
      ),
    ),
  ),
  place(
    600,
    790,
    1,
    mirrored(
      times(2, (i) =>
        place(
          340 + i * 180,
          i * 30,
          1 + i * 0.25,
          path('M-90-220l18-56H72l18 56Z', '#66708f'),
          arcade(-70, -260, 140, 28, 4, '#fbe9d2'),
          rect(30, -296, 26, 22, '#c98a72'),
          rect(-90, -220, 180, 220, down('#fbe9d2', '#e0c0b0')),
          times(3, (floor) => [
            sashes(-86, -204 + floor * 54, 172, 36, 4),
            railing(-88, -180 + floor * 54, 176, 13, IRON, 8),
          ]),
          path('M-90-46H90l8 22H-98Z', '#b8424e'),
        ),
      ),
    ),
  ),
  foliage(290, 820, 130, 62, '#f2a6bc'),
  foliage(920, 826, 140, 62, '#f2a6bc'),
  birds(740, 250),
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

const onionDome = (): Art => [
  solid('M0-190Q4-140 40-116C84-84 66-44 46-30V0H0Z', '#fff0dc'),
  arcade(-44, -26, 88, 24, 5, '#b4708a'),
  mirrored(stroke('M3-146Q52-84 22-34', shadow(0.12))),
];

const brighton = (): Art => [
  sky(620, '#5fa9b8', '#f5cfc0', '#ffb199'),
  sun(250, 520, 56),
  streaks(6, IVORY),
  sea(600, '#6fb0b8', '#2b7489'),
  glitter(250, 600),
  jetty(130, 610, 1100, 90, '#7a5a6c'),
  place(
    620,
    606,
    1,
    mirrored(
      place(190, -108, 0.72, onionDome()),
      [108, 280].map((x) => place(x, -100, 1, solid('M0-190q2 22 14 34l-7 14V0H0Z', '#fff0dc'))),
    ),
    place(0, -108, 1.5, onionDome()),
    rect(-300, -112, 600, 112, down('#fbe6d2', '#e6bfb8')),
    arcade(-290, -88, 580, 88, 11, down('#ffd98a', '#e08a72')),
    rect(-308, -116, 616, 10, IVORY),
  ),
  railing(130, 582, 1080, 24, IVORY),
  garland(900, 440, 320, 60, 40, 8, bulb),
  garland(134, 578, 206, -130, 24, 6, bulb),
  beach(760, '#d9ab86'),
  ripples(835, shadow(0.14)),
  [380, 520].map((x, i) =>
    place(
      x,
      860,
      1,
      stroke('M-44 0l10-130h68L44 0M-50-36H50', '#8a5a40', 6),
      path('M-32-128h64l8 96h-80Z', IVORY),
      stroke('M-22-122l-5 84M0-122v84M22-122l5 84', i ? '#d9534f' : '#2f6fa5', 11),
    ),
  ),
  birds(800, 220, IVORY),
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

export const northernEurope = { berlin, amsterdam, london, paris, copenhagen, brighton, reykjavik, cologne };
