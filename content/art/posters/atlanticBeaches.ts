import { IVORY, shadow } from '../colour';
import { arcade, boards, glazing, railing, slats } from '../parts/buildings';
import { cottage } from '../parts/houses';
import { beach, glitter, hills, sea, waterfront } from '../parts/land';
import { flowering, grass, palm, pine, treeline } from '../parts/plants';
import { boardwalk, bulb, garland, jetty, sailboat, skiff } from '../parts/props';
import { birds, cloud, clouds, sky, streaks, sun } from '../parts/sky';
import { cycle } from '../random';
import { arch, type Art, outlines, path, place, rect, softShadow, solid, stroke, times } from '../svg';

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

export const atlanticBeaches = {
  provincetown,
  'fire-island-pines': fireIslandPines,
  'cherry-grove': cherryGrove,
  'miami-beach': miamiBeach,
};
