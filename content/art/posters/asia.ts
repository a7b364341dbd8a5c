import { alpha, BRASS, IRON, IVORY, LAMPLIGHT, mix, shade, shadow, tint } from '../colour';
import { arcade, panes, skyline } from '../parts/buildings';
import { rowHouse, street } from '../parts/houses';
import { beach, ground, hills, paving, peak, sea, waterfront } from '../parts/land';
import { bough, broadLeaves, foliage, palm, treeline } from '../parts/plants';
import { bulb, garland, paperLantern, skiff } from '../parts/props';
import { birds, cloud, clouds, sky, stars, streaks, sun } from '../parts/sky';
import { cycle } from '../random';
import {
  across,
  arch,
  type Art,
  circle,
  ellipse,
  glow,
  mirrored,
  path,
  place,
  rect,
  softShadow,
  solid,
  stroke,
  times,
  turn,
} from '../svg';

const tokyo = (): Art => [
  sky(700, '#6a7cc9', '#f3b4cc', '#ffe2cc'),
  sun(850, 290, 66, '#fff0e0'),
  place(
    450,
    680,
    1,
    solid('M0-380l50-6Q200-140 560 0H0Z', '#8c8cc9', 0.1),
    solid('M0-380l50-6Q92-316 146-258l-52-18-8 40-40-44L0-236Z', '#fff6f6', 0.1),
  ),
  place(230, 540, 1.1, cloud('#ffe9ec')),
  ground(678, '#9484bc'),
  skyline(780, 250, '#a48cc0'),
  place(
    640,
    800,
    1,
    solid('M0-690l4 4 4 130h8Q24-220 130 0H84Q50-90 0-94Z', '#f0503c'),
    solid('M0-500h18l4 44H0ZM0-400h28l7 40H0ZM0-640h6l1 40H0Z', IVORY),
    stroke(
      'M-36-290L48-230L-66-170L88-110M36-290L-48-230L66-170L-88-110M-48-230h96M-66-170H66',
      '#ffd9c0',
      3,
    ),
    rect(-54, -336, 108, 40, IVORY, 6),
    panes(-50, -324, 100, 22, '#54487f', 1, 15),
    rect(-22, -566, 44, 22, IVORY, 6),
  ),
  skyline(880, 190, '#54487f', true),
  treeline(890, '#f7a8c4', 60),
  place(1210, 90, -1.05, bough('#fbc0d4')),
];

/** A tapering temple tower made of stacked ledges. A `curve` above 1 flares it and one below 1 rounds it. */
const templeTower = (height: number, spread: number, curve: number, colour: string): Art => [
  solid(`M0 ${-height - 34}q14 14 15 36H0Z`, colour),
  times(14, (i) => {
    const [half, top] = [14 + spread * ((i + 1) / 14) ** curve, -height + (i * height) / 14];
    return [
      solid(`M0 ${top}H${half}l4-7v13l-5 3v${height / 14 - 8}H0Z`, colour, 0.24),
      arcade(-half + 3, top + 10, half * 2 - 6, height / 30, Math.ceil(half / 7), shadow(0.25)),
    ];
  }),
];

const bangkok = (): Art => [
  sky(700, '#3a2670', '#c0508a', '#ffa860'),
  stars(220),
  streaks(11, '#ff9f90'),
  glow(600, 480, 400, '#ffc060', 0.55),
  waterfront(
    700,
    '#b8587c',
    '#2a1f5a',
    skyline(700, 200, '#a8548a'),
    [370, 830].map((x) => place(x, 680, 1, templeTower(270, 54, 2.2, '#f6b850'))),
    place(600, 680, 1, stroke('M0-520v-56', LAMPLIGHT, 4), templeTower(490, 150, 2.4, '#ffd06a')),
    [170, 1030].map((x) =>
      place(
        x,
        690,
        1,
        rect(-100, -60, 200, 60, '#fbe2c0'),
        arcade(-94, -46, 188, 46, 6, '#a8483f'),
        [0, 1].map((tier) =>
          place(
            0,
            -54 - tier * 40,
            1 - tier * 0.3,
            solid('M0-70H70Q90-20 130 0H0Z', '#d9503a'),
            mirrored(stroke('M0-70H70l10-22M70-70Q90-20 130 0l10-16', LAMPLIGHT, 4)),
          ),
        ),
      ),
    ),
    rect(0, 680, 1200, 20, '#54305c'),
    garland(0, 674, 1200, 0, 0, 26, bulb),
  ),
  place(
    520,
    810,
    1.15,
    skiff('#54283c', '#f6b850', '#2f9c94'),
    place(-24, -76, 0.42, paperLantern('#f0603c')),
  ),
];

const bali = (): Art => [
  sky(520, '#7cc4c9', '#e6efc9', '#ffe2a0'),
  sun(860, 290, 58),
  place(400, 540, 1, solid('M0-300l36-6Q200-100 520 0H0Z', '#7fa8b0', 0.12)),
  place(250, 430, 1.1, cloud()),
  treeline(530, '#5f9c7c', 40),
  times(7, (i) => {
    const edge = `M0 ${540 + i * 50}C200 ${490 + i * 44} 340 ${590 + i * 56} 620 ${570 + i * 54}S1000 ${490 + i * 50} 1200 ${540 + i * 54}`;
    return [
      path(`${edge}V900H0Z`, mix('#4f9448', '#1f6444', i / 7)),
      place(
        0,
        16 + i,
        1,
        path(
          `${edge}V900H0Z`,
          i % 3 === 1 ? across('#9fd4c0', '#f6f0c4', '#b4dcc0') : mix('#c4dc6c', '#6fb444', i / 7),
        ),
      ),
    ];
  }),
  place(
    600,
    720,
    1,
    softShadow(10, 0, 220, 24),
    solid('M0-50H110v24h20V0H0Z', '#a08878'),
    solid('M0-130H62v80H0Z', '#d0683f'),
    arch(-18, -112, 36, 62, BRASS),
    times(7, (i) =>
      place(
        0,
        -126 - i * 70 + i * i * 2,
        1 - i * 0.11,
        rect(-44, -84, 88, 40, '#c9803c'),
        solid('M0-58H48Q90-22 156-8l-6 12H0Z', '#54424a', 0.35),
        rect(-130, 3, 260, 6, BRASS),
      ),
    ),
    solid('M0-540l12 40H0Z', BRASS),
  ),
  place(980, 700, 0.9, palm(30)),
  place(220, 680, 0.7, palm(-30)),
  place(70, 960, 1.25, broadLeaves('#1c6448')),
  place(1140, 970, 1.2, broadLeaves('#1c6448')),
  birds(730, 200),
];

const taipei = (): Art => [
  sky(740, '#12305c', '#2f7490', '#f3c49a'),
  stars(280),
  hills(620, 150, '#4f7f98'),
  skyline(790, 230, '#3f6488', true),
  glow(600, 400, 300, '#8ff0dc', 0.25),
  place(
    600,
    800,
    1,
    solid('M0-690l4 70h10v34h12v40H0ZM0-170H46L64 0H0Z', '#6cc4bc', 0.32),
    times(8, (i) =>
      place(
        0,
        -168 - i * 48,
        1,
        solid('M0-48H56L44 0H0Z', '#6cc4bc', 0.32),
        rect(-56, -49, 112, 5, '#ffeab0'),
        panes(-42, -36, 84, 34, alpha(LAMPLIGHT, 0.8), 0.7, 11),
      ),
    ),
    circle(0, -156, 14, LAMPLIGHT),
  ),
  skyline(860, 150, '#24406a', true),
  treeline(890, '#1c4850', 60),
  garland(-20, 150, 460, -170, 70, 4, () => paperLantern('#e8402f')),
  garland(760, -20, 460, 230, 70, 4, () => paperLantern('#e8402f')),
];

const karst = (colour: string, leaves: string): Art => [
  path(
    'M-44 0C-40-50-96-110-92-230Q-84-330 0-336Q96-330 96-220C92-120 44-60 48 0Z',
    across(tint(colour, 0.25), colour, shade(colour, 0.35)),
  ),
  stroke('M-56-230q0 70 24 130M-10-200v130M44-230q0 70-20 150', shadow(0.16), 6),
  foliage(0, -310, 100, 52, leaves),
  foliage(66, -220, 38, 44, leaves),
  foliage(-62, -170, 28, 30, leaves),
];

const phuket = (): Art => [
  sky(560, '#38a8e0', '#a8e4ee', '#f0fbe8'),
  clouds(16),
  place(240, 590, 0.62, karst('#9cc0c4', '#7fb8a8')),
  place(340, 580, 0.36, karst('#a9ccd0', '#8fc4b8')),
  place(960, 600, -0.8, karst('#8fb4b4', '#62a88c')),
  sea(555, '#14a8b4', '#8ff0d0'),
  ellipse(620, 640, 150, 22, alpha('#0a6470', 0.35)),
  place(620, 630, 1.35, karst('#c9a480', '#37944f')),
  beach(810, '#fff0d0'),
  place(
    520,
    780,
    1.5,
    skiff('#9a5430', '#f6dcae', '#2f6fb0'),
    stroke('M142-84q-6 26 2 48', '#e8403c', 8),
    stroke('M150-90q6 26 8 44', '#ffd04f', 6),
  ),
  place(1150, 920, 1.6, palm(-90, '#1f8058')),
];

const lotus = (): Art => [
  ellipse(10, 6, 74, 15, '#3f7058'),
  [-62, 62, -32, 32, 0].map((angle) => turn(angle, solid('M0-56Q24-26 0 0Z', '#fba8bc', 0.1))),
];

const siemReap = (): Art => [
  sky(620, '#8a5a9c', '#f58f78', '#ffdc8a'),
  sun(600, 380, 120, '#ffe9a8'),
  streaks(12, '#ffd0a0'),
  waterfront(
    630,
    '#f3a07c',
    '#5a3f7c',
    treeline(600, '#a8627c', 44),
    [
      [470, 220],
      [730, 220],
      [350, 170],
      [850, 170],
      [600, 320],
    ].map(([x = 0, height = 0]) => place(x, 550, 1, templeTower(height, height / 6.5, 0.55, '#74445f'))),
    rect(320, 510, 560, 50, '#693d5a'),
    rect(130, 556, 940, 64, '#59344f'),
    arcade(140, 574, 920, 34, 44, '#b86a62'),
    place(600, 620, 1, solid('M0-140l56 56V0H0Z', '#74445f'), arch(-14, -66, 28, 60, '#ffc880')),
    rect(0, 616, 1200, 14, '#463048'),
    place(200, 620, 0.5, palm(6, '#463048', 520)),
    place(1000, 620, 0.55, palm(-8, '#463048', 520)),
    place(1090, 620, 0.42, palm(8, '#463048', 520)),
  ),
  place(260, 800, 1, lotus()),
  place(400, 860, 0.8, lotus()),
  place(900, 820, 1.15, lotus()),
  place(1040, 770, 0.6, lotus()),
];

const kathmandu = (): Art => [
  sky(560, '#2c62b0', '#9cc4e8', '#fde9d0'),
  peak(220, 620, 460, 400, '#8a9cd0', 0.62),
  peak(960, 620, 500, 460, '#8a9cd0', 0.62),
  hills(630, 80, '#5f8a84'),
  street(770, 0.8, (i) => rowHouse(cycle(['#b8603f', '#dba070', '#9a4c3c'], i), 3, 'tiled')),
  paving(770, '#c48a6c'),
  place(
    600,
    790,
    1,
    path('M-250-90C-240-310 240-310 250-90Z', across('#ffffff', '#fff6e6', '#c4bcd4')),
    stroke('M-190-176q40 44 84-44q50 74 106-6q56 80 106 6q44 88 84 44', '#f0b440', 5),
    solid('M0-94H290v32h50v32h50V4H0Z', '#fbf0e2', 0.12),
    stroke('M-290-62H290M-340-30H340', shadow(0.14), 3),
    solid('M0-330H58v80H0Z', '#f6c04c'),
    rect(-66, -342, 132, 20, '#c0392f'),
    mirrored(
      path('M10-292q18-16 38 0q-20 10-38 0Z', IVORY),
      circle(28, -294, 5, '#24407a'),
      stroke('M10-304q18-12 38-2', IRON, 2.5),
    ),
    times(11, (i) => solid(`M0 ${-357 - i * 15}H${50 - i * 3.6}l4 15H0Z`, i % 2 ? '#e9a834' : '#fbcb58')),
    solid('M0-590l10 44 26 14v26H0Z', '#f6c04c'),
    mirrored(
      [480, 620].map((run) =>
        garland(24, -512, run, 900 - run, 50, 48, (i) => circle(0, 0, 7, cycle(['#f9b830', '#ee8424'], i))),
      ),
    ),
  ),
  birds(330, 170, IVORY),
];

export const asia = { tokyo, bangkok, bali, taipei, phuket, 'siem-reap': siemReap, kathmandu };
