import { BRASS, gleam, IRON, IVORY, shade, shadow } from '../colour';
import { arcade, belfry, dome, glazing, skyline } from '../parts/buildings';
import { chalet, thatch, village } from '../parts/houses';
import { beach, glitter, ground, hills, paving, peak, rock, sea } from '../parts/land';
import { agave, flowering, foliage, forest, palm, pine, tree } from '../parts/plants';
import { cableCar, hammock, lantern, parasol, sailboat } from '../parts/props';
import { birds, cloud, sky, streaks, sun } from '../parts/sky';
import {
  type Art,
  circle,
  clip,
  dotOutline,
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
} from '../svg';

const BRIDGE_RED = '#dd4a32';

const bridgeTower = (): Art => [
  times(4, (i) => rect(-34, -530 + i * 88, 68, 26, shade(BRIDGE_RED, 0.14))),
  stroke('M-34-140L34-70L-34 0M34-140L-34-70L34 0', BRIDGE_RED, 8),
  [-42, 42].map((x) => place(x, 0, 1, solid('M0-546h9v180h3v180h3V0H0Z', BRIDGE_RED))),
  rect(-72, -6, 144, 24, '#c9a498', 4),
];

const sanFrancisco = (): Art => [
  sky(640, '#6aa6cf', '#dfe0dc', '#ffd9a8'),
  sun(800, 300, 58),
  hills(560, 150, '#9fa8b8'),
  hills(630, 110, '#7f9a94', 2),
  sea(630, '#6aa4b8', '#1f5a7c'),
  place(960, 670, 0.6, bridgeTower()),
  place(900, 660, 1.6, cloud()),
  place(180, 660, -1.8, cloud()),
  clip(
    'M0 540Q340 470 540 176Q760 600 960 346Q1080 530 1200 540V560L0 620Z',
    stroke(
      outlines(60, (i) => `M${i * 20} 160V620`),
      BRIDGE_RED,
      2,
    ),
  ),
  stroke('M0 540Q340 470 540 176Q760 600 960 346Q1080 530 1200 540', BRIDGE_RED, 7),
  place(540, 760, 1.08, bridgeTower()),
  path('M0 606L1200 552v12L0 636Z', shade(BRIDGE_RED, 0.16)),
  place(800, 790, 0.6, sailboat()),
  path('M0 720Q220 730 420 900H0Z', down('#5f8452', '#35584a')),
  flowering(130, 830, 160, 60, '#f9a030'),
  birds(220, 260),
];

const palmSprings = (): Art => [
  sky(560, '#3fa4c4', '#f6cdb8', '#ffc48c'),
  sun(900, 220, 50),
  peak(980, 620, 480, 300, '#d0909a'),
  peak(440, 620, 640, 440, '#b9788c'),
  ground(610, '#f6d6b0'),
  [250, 330, 890, 975].map((x, i) =>
    place(x, 640, 0.6, palm(i % 2 ? 20 : -20, '#3a7460', 620 + (i % 2) * 110)),
  ),
  place(
    600,
    670,
    1,
    softShadow(0, 4, 420, 20),
    path('M-310 0V-176L40-134L310-170V0Z', '#fff6ea'),
    glazing(-280, -122, 280, 120, false, IVORY),
    rect(40, -120, 76, 120, '#ff7f8f'),
    stroke('M78-120V0', shadow(0.25)),
    stroke(
      outlines(24, (i) => dotOutline(160 + (i % 6) * 24, -100 + Math.floor(i / 6) * 24, 9)),
      '#d9b4a4',
      4,
    ),
    stroke('M-350-184L40-138L350-180', '#5a4660', 13),
  ),
  path('M250 706H950l170 160H80Z', IVORY),
  clip('M266 716H934l140 136H126Z', sea(716, '#1fb0cc', '#7fe6dc')),
  stroke(dotOutline(680, 780, 44, 15), '#ffd04f', 17),
  place(1010, 740, 0.7, parasol('#f9a43a')),
  place(120, 730, 0.9, agave()),
  place(1140, 890, 1.1, agave()),
];

const whistler = (): Art => [
  sky(600, '#2a68c0', '#8cc0ee', '#e8f2fb'),
  sun(950, 190, 40, '#ffffff'),
  peak(170, 680, 420, 370, '#7f9cd0', 0.6),
  peak(1020, 680, 440, 390, '#7f9cd0', 0.6),
  peak(590, 690, 520, 550, '#5c78b4', 0.58),
  forest(700, '#3f6486', 90),
  path('M0 690Q300 660 600 700T1200 680V900H0Z', down('#ffffff', '#bfd2f0')),
  stroke('M0 420L1200 160', IRON, 3),
  place(380, 338, 1.05, cableCar('#dd3f3f')),
  place(860, 234, 0.75, cableCar('#dd3f3f')),
  place(620, 790, 0.85, softShadow(20, 8, 260), chalet('#8a5238', '#ffffff')),
  [
    [110, 880, 1.6],
    [280, 820, 1.05],
    [920, 810, 1],
    [1090, 890, 1.65],
  ].map(([x = 0, y = 0, scale = 1]) => place(x, y, scale, pine('#22545a', true))),
];

const puertoVallarta = (): Art => [
  sky(540, '#ee7f6c', '#ffbf80', '#ffeab0'),
  sun(330, 410, 70, '#fff8dc'),
  streaks(7, '#fff0cc'),
  sea(500, '#4fb0b4', '#12708c'),
  glitter(330, 502),
  path('M560 504Q800 420 920 320T1200 250V900H760Z', down('#5f9478', '#2a6450')),
  foliage(1060, 430, 170, 80, '#3f8458'),
  village(720, 580, 7, -14, [IVORY, '#fbe2c0'], '#d05a3a'),
  village(640, 670, 8, -10, [IVORY, '#fbe2c0'], '#d05a3a'),
  place(
    590,
    800,
    1.45,
    belfry('#dd8460', 330),
    place(
      0,
      -334,
      1,
      mirrored(
        stroke('M28 0C60-50 30-72 0-66M14 0C30-40 16-66 0-66V0', '#a86a24', 5),
        circle(40, -48, 5, '#a86a24'),
      ),
      rect(-34, -12, 68, 12, BRASS, 3),
      circle(0, -74, 8, '#a86a24'),
      stroke('M0-80v-22m-8 8h16', '#a86a24', 3),
    ),
  ),
  village(260, 800, 14, -5, [IVORY, '#f8cf8c'], '#d05a3a'),
  village(-20, 890, 17, -2, [IVORY, '#fbe2c0'], '#c44f36'),
  place(130, 900, 1.15, palm(40, '#22634c')),
  flowering(1020, 850, 190, 70, '#e0358c'),
  place(400, 630, 0.42, sailboat()),
];

const mexicoCity = (): Art => [
  sky(700, '#1f6f8c', '#7fb8b4', '#ffc890'),
  streaks(15, '#ffd9b8'),
  peak(930, 620, 460, 290, '#a4a8d4', 0.3),
  skyline(720, 240, '#b9b8d8'),
  paving(730, '#ead2c4'),
  place(
    600,
    740,
    1,
    mirrored(place(150, -220, 0.95, dome('#f09a34'))),
    rect(-112, -300, 224, 90, '#f3e2d0'),
    arcade(-106, -286, 212, 44, 8, '#8a6a78'),
    place(0, -300, 1.8, dome('#f9ae30')),
    rect(-330, -190, 660, 190, down('#fff6ea', '#e2cbc4')),
    rect(-220, -220, 440, 34, '#f8ead8'),
    rect(-338, -194, 676, 12, IVORY),
    mirrored(arcade(140, -160, 180, 60, 4, '#7a6484'), arcade(140, -76, 180, 70, 4, '#7a6484')),
    path('M-130 0V-200Q0-310 130-200V0Z', '#fffaf0'),
    path('M-90-170Q0-290 90-170Z', '#dcc0b4'),
    arcade(-112, -150, 224, 150, 5, '#6a5478'),
    rect(-124, -72, 248, 10, IVORY),
  ),
  place(150, 840, 1.65, tree('#3f8468')),
  place(1060, 840, -1.65, tree('#c868b8')),
  flowering(420, 840, 110, 32, '#f9a020'),
  flowering(780, 840, 110, 32, '#f9a020'),
];

const zipolite = (): Art => [
  sky(560, '#b8446c', '#f9844f', '#ffd470'),
  sun(620, 440, 110, '#fff0b4'),
  streaks(8, '#ffc890'),
  sea(530, '#f0906a', '#2f7488'),
  glitter(620, 532),
  place(930, 570, 1.6, rock('#7d4058')),
  place(770, 566, 0.5, rock('#8f4c5c')),
  stroke('M0 620q150-20 300 4t280 4M720 650q140-20 260 6t220 0', gleam(0.6), 7),
  beach(680, '#efb47c'),
  place(
    230,
    760,
    1.1,
    softShadow(0, 0, 190),
    stroke('M-110 0v-170M110 0v-170', '#5a3440', 10),
    place(0, -160, 1.05, thatch('#c9884c')),
    place(0, -90, 0.8, lantern()),
    stroke('M0-150v18', IRON),
  ),
  place(420, 850, 1.4, palm(-60, '#3f4a48')),
  place(900, 860, 1.45, palm(50, '#3f4a48')),
  place(660, 750, 1.14, hammock('#1f7f8c')),
];

export const westernAmerica = {
  'san-francisco': sanFrancisco,
  'palm-springs': palmSprings,
  whistler,
  'puerto-vallarta': puertoVallarta,
  'mexico-city': mexicoCity,
  zipolite,
};
