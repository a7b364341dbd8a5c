import { gleam, IRON, IVORY, shadow } from '../colour';
import { arcade, clockFace, panes, railing, sashes, skyline } from '../parts/buildings';
import { rowHouse, street } from '../parts/houses';
import { beach, glitter, ground, ripples, sea, waterfront } from '../parts/land';
import { flowering, foliage, tree, treeline } from '../parts/plants';
import { bicycle, bulb, garland, jetty, skiff, streetLamp } from '../parts/props';
import { birds, clouds, sky, streaks, sun } from '../parts/sky';
import { cycle } from '../random';
import {
  type Art,
  circle,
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
  turn,
} from '../svg';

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

export const westernEurope = { amsterdam, london, paris, brighton };
