import {
  alpha,
  BRASS,
  gleam,
  IRON,
  IVORY,
  LAMPLIGHT,
  shade,
  shadow,
  tint,
} from '../../../../content/art/colour';
import { agave, broadLeaves, fern, flowering, foliage, frond } from '../../../../content/art/parts/plants';
import { sailboat } from '../../../../content/art/parts/props';
import { cycle } from '../../../../content/art/random';
import {
  across,
  type Art,
  circle,
  dotOutline,
  down,
  ellipse,
  glow,
  mirrored,
  outlines,
  path,
  place,
  radial,
  rect,
  softShadow,
  stroke,
  times,
  turn,
} from '../../../../content/art/svg';
import { type Composition, type Style } from '../styles';

const greenery = {
  broad: () => broadLeaves(),
  fern: () => fern(),
  olive: () => [stroke('M0 0q8-80-4-170', '#6b4a3c', 7), foliage(0, -200, 72, 70, '#74955c')],
  lemon: () => [stroke('M0 0q-6-70 2-140', '#6b4a3c', 7), flowering(0, -170, 72, 66, '#fbd040')],
  agave: () => agave(),
  geranium: () => flowering(0, -36, 62, 42, '#e8506c'),
} satisfies Record<string, () => Art>;

export const potted = (kind: keyof typeof greenery, pot = '#cf7a54'): Art => [
  softShadow(10, 0, 72),
  place(0, -70, 1, greenery[kind]()),
  path('M-44-80H44L36-10q-2 10-12 10H-24q-10 0-12-10Z', across(tint(pot, 0.15), pot, shade(pot, 0.22))),
  stroke('M-41-62H41M-40-54H40', gleam(0.35), 2),
];

export const trailingPlant = (): Art => [
  rect(-24, -42, 48, 42, '#e9c49a', 8),
  foliage(0, -54, 36, 18, '#4f9458'),
  [-32, 32].map((x, vine) =>
    times(11 - vine * 4, (i) =>
      ellipse(x + (i % 2 ? 6 : -5), -42 + i * 11, 9, 7, i % 2 ? '#3a7a50' : '#5fa460'),
    ),
  ),
];

export const vase = (colour: string, petals = '#f8b8a8'): Art => [
  [-26, -10, 6, 22].map((angle, i) =>
    place(
      0,
      -40,
      0.85 + (i % 2) * 0.25,
      turn(
        angle,
        stroke('M0 0V-66', '#4f7a54', 2.5),
        path('M0-24q16-4 16-22q-16 4-16 22Z', '#5f9460'),
        circle(0, -70, 12, petals),
        circle(-2, -72, 6, tint(petals, 0.55)),
      ),
    ),
  ),
  path(
    'M-9-52H9q0 12 10 20Q28-8 12 0H-12Q-28-8-19-32q10-8 10-20Z',
    across(tint(colour), shade(colour, 0.15)),
  ),
];

export const books = (style: Style, count = 5): Art =>
  times(count, (i) => {
    const [x, height] = [(i - count / 2) * 15, 44 + ((i * 7) % 4) * 6];
    return [
      rect(x, -height, 14, height, cycle([style.fabric, IVORY, style.accent, shade(style.feature)], i), 2),
      rect(x + 3, 9 - height, 8, 3, BRASS),
    ];
  });

export const crockery = (style: Style): Art => [
  times(3, (i) => path(`M-74 ${-16 - i * 9}h52q-4 16-16 16h-20q-12 0-16-16Z`, i % 2 ? style.fabric : IVORY)),
  [0, 1].map((i) => [
    rect(-6 + i * 40, -54 + i * 14, 32, 54 - i * 14, alpha('#dcecec', 0.85), 6),
    rect(-3 + i * 40, -30, 26, 27, i ? '#a8653f' : style.accent, 4),
    rect(-4 + i * 40, -59 + i * 14, 28, 8, style.wood, 2),
  ]),
];

export const shelf = (style: Style, width: number, contents: Art): Art => [
  rect(-width / 2 + 4, 10, width, 18, down(shadow(0.2), shadow(0))),
  rect(-width / 2, 0, width, 11, style.wood, 3),
  place(-36, 0, 1, contents),
  place(width / 2 - 42, 0, 0.9, trailingPlant()),
];

const motifs = {
  hills: (style) => [
    circle(16, -26, 18, style.accent),
    path('M-48 20Q-20-24 14 18T48 10V62H-48Z', style.feature),
    path('M-48 44Q0 10 48 40V62H-48Z', style.fabric),
  ],
  leaf: () => place(-6, 54, 1, frond(8, 150, '#3f7a5c', 0.25)),
  pottery: (style) => [
    rect(-48, 42, 96, 20, style.feature),
    place(-12, 48, 0.75, vase(style.fabric, style.accent)),
    path('M8 34H42q-2 18-17 18T8 34Z', style.wood),
  ],
  boat: (style) => [rect(-48, 30, 96, 32, style.fabric), place(0, 32, 0.5, sailboat(style.accent))],
} satisfies Record<string, Composition>;

export const framed = (style: Style, motif: keyof typeof motifs): Art => [
  rect(-60, -72, 130, 158, shadow(0.16), 4),
  rect(-65, -79, 130, 158, style.wood, 3),
  rect(-59, -73, 118, 146, IVORY),
  rect(-48, -62, 96, 124, style.linen),
  motifs[motif](style),
];

export const roundMirror = (): Art => [
  circle(5, 7, 88, shadow(0.15)),
  circle(0, 0, 88, BRASS),
  circle(0, 0, 81, down('#e9f5f4', '#a9c8d4')),
  stroke('M-50 10L10-50M-38 34L36-40', gleam(0.5), 9),
];

const lampShade = (style: Style): Art => [
  glow(0, -20, style.evening ? 210 : 130, LAMPLIGHT, style.evening ? 0.7 : 0.55),
  path('M-28-58H28L44 0H-44Z', down('#fff6dc', '#ffd890')),
];

export const tableLamp = (style: Style): Art => [
  place(0, -66, 1, lampShade(style)),
  stroke('M0-64v20', BRASS, 5),
  ellipse(0, -25, 23, 26, across(tint(style.accent), shade(style.accent))),
];
export const floorLamp = (style: Style): Art => [
  softShadow(0, 0, 70),
  place(0, -300, 1.3, lampShade(style)),
  stroke('M-42 0L0-298L42 0M0-298V6', shade(style.wood), 6),
];

export const pendant = (colour: string): Art => [
  glow(0, 16, 150, LAMPLIGHT, 0.6),
  stroke('M0-500V-40', IRON, 3),
  circle(0, 2, 14, '#fff6dc'),
  path('M-52 0a52 48 0 0 1 104 0Z', across(tint(colour, 0.25), shade(colour))),
];

export const wovenPendant = (): Art => [
  glow(0, -10, 170, LAMPLIGHT, 0.55),
  stroke('M0-500V-80', IRON, 3),
  path('M-74 0C-78-110 78-110 74 0q-74 16-148 0Z', radial('#ffe9b0', '#cf9850')),
  mirrored(stroke('M0-82V7M6-82Q30-50 26 6M12-81Q58-56 52 4M0-54H58M0-26H71', alpha('#8a5a30', 0.55), 2)),
];

export const rug = (colour: string, pattern: string): Art => [
  path('M-340-60H340L430 60H-430Z', colour),
  stroke('M-326-50H326L398 48H-398Z', pattern, 4),
  path(
    outlines(27, (i) => {
      const row = Math.floor(i / 9);
      return `M${((i % 9) - 4) * (70 + row * 6)} ${row * 29 - 42}l26 12-26 12-26-12Z`;
    }),
    alpha(pattern, 0.55),
  ),
  stroke(
    outlines(61, (i) => `M${(i - 30) * 14.2} 60l${(i - 30) / 6} 9`),
    IVORY,
    2.5,
  ),
];

export const roundRug = (colour = '#e2c490'): Art => [
  ellipse(0, 0, 340, 62, colour),
  stroke(
    outlines(6, (i) => dotOutline(0, 0, 316 - i * 48, 55 - i * 8.6)),
    shadow(0.12),
    3,
  ),
];

export const towel = (colour: string): Art => [
  stroke('M-56 0H56', BRASS, 6),
  rect(-36, 2, 80, 134, shadow(0.14), 6),
  rect(-40, -6, 80, 134, colour, 6),
  stroke('M-38 98H38M-38 108H38', gleam(0.7), 3),
];
export const foldedTowels = (style: Style): Art =>
  [style.linen, IVORY, IVORY].map((colour, i) =>
    rect(-40 + i * 3, -17 - i * 16, 80 - i * 6, 17, down(colour, shade(colour, 0.16)), 8),
  );

export const suitcase = (colour: string): Art => [
  softShadow(6, 0, 74),
  stroke('M-18-140v-52h36v52', IRON, 5),
  mirrored(circle(32, -6, 8, IRON)),
  rect(-50, -146, 100, 136, across(tint(colour, 0.12), shade(colour, 0.14)), 16),
  stroke('M-26-128v100M0-128v100M26-128v100', shadow(0.16), 4),
];

export const backpack = (colour: string): Art => [
  softShadow(4, 0, 64),
  stroke('M-12-108q12-24 24 0', '#6b4436', 5),
  rect(-42, -110, 84, 110, colour, 24),
  rect(-42, -110, 84, 46, shade(colour, 0.16), 22),
  rect(-28, -44, 56, 34, tint(colour, 0.16), 8),
  stroke('M-18-90v38M18-90v38', '#6b4436', 5),
];
