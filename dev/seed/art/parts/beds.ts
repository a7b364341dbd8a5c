import { BRASS, gleam, IRON, LAMPLIGHT, shade, shadow, tint } from '../../../../content/art/colour';
import { boards, railing, slats } from '../../../../content/art/parts/buildings';
import { bulb } from '../../../../content/art/parts/props';
import {
  across,
  type Art,
  circle,
  down,
  glow,
  mirrored,
  outlines,
  path,
  place,
  rect,
  softShadow,
  stroke,
  times,
  turn,
} from '../../../../content/art/svg';
import { type Composition, type Style } from '../styles';
import { books } from './decor';
import { cushion, legs, padded } from './seating';
import { curtain } from './windows';

const SHEET = '#fffcf6';

const headboards = {
  fluted: (style) =>
    times(9, (i) =>
      rect(i * 52 - 234, -380, 52, 230, across(tint(style.fabric, 0.1), shade(style.fabric, 0.18)), 24),
    ),
  cane: (style) => [
    path('M-226-170C-240-470 240-470 226-170Z', '#e9c488'),
    place(
      0,
      -180,
      1,
      times(17, (i) => turn((i - 8) * 10, stroke('M0 0V-214', '#b9864c', 3))),
    ),
    stroke('M-226-170C-240-470 240-470 226-170', style.wood, 14),
  ],
  timber: (style) => [rect(-232, -360, 464, 220, padded(style.wood), 14), boards(-232, -360, 464, 220, 40)],
  brass: () => [
    railing(-216, -366, 432, 200, BRASS, 36),
    mirrored(stroke('M222-390V-150', BRASS, 12), circle(222, -396, 13, BRASS)),
  ],
  canopy: (style) => [
    rect(-226, -350, 452, 200, padded(style.wood), 8),
    stroke('M-228-150V-560H228V-150M-228-560l-62-46M228-560l62-46', shade(style.wood), 10),
    mirrored(
      path('M290-606H150Q200-400 276-300L250-20h48Z', gleam(0.62)),
      stroke('M200-604Q230-420 280-300M250-604Q260-420 284-300', gleam(0.5), 3),
    ),
    stroke('M-292 0V-606H292V0', style.wood, 13),
  ],
} satisfies Record<string, Composition>;

/** A double bed seen from its foot. */
export const bed = (style: Style, headboard: keyof typeof headboards): Art => [
  softShadow(10, -50, 380, 70),
  headboards[headboard](style),
  legs(250, 40, style.wood),
  rect(-270, -62, 540, 36, style.wood, 8),
  path('M-212-216H212L270-120H-270Z', shade(SHEET, 0.08)),
  mirrored(rect(12, -292, 190, 88, padded(SHEET), 28)),
  place(-66, -196, 0.95, cushion(style.accent, -5, true)),
  place(66, -196, 0.95, cushion(style.accent, 5, true)),
  rect(-56, -238, 112, 48, padded(style.linen), 20),
  path(
    'M-228-194H228L280-126q10 40 4 78q-140 12-284 4q-144 8-284-4q-6-38 4-78Z',
    down(SHEET, SHEET, shade(SHEET, 0.16)),
  ),
  path('M-228-196H228l18 26Q0-160-246-170Z', shade(style.linen, 0.03)),
  path(
    'M-262-150Q0-142 262-150l20 24q6 26 6 52Q0-60-288-74q0-26 6-52Z',
    down(tint(style.fabric, 0.22), style.fabric, shade(style.fabric, 0.16)),
  ),
  stroke('M-284-88Q0-74 284-88M-283-97Q0-83 283-97', gleam(0.4), 3),
  stroke('M-190-124q-8 24-4 50M60-120q6 24 2 50M210-124q10 24 6 50', shadow(0.1), 5),
];

const bedding = (cover: string, accent: string): Art => [
  rect(-246, -50, 492, 50, padded(SHEET), 16),
  place(-186, -62, 1, turn(16, rect(-56, -24, 116, 46, padded(SHEET), 22))),
  place(-124, -44, 0.72, cushion(accent, -18, true)),
  path('M-90-60Q80-72 226-58q26 6 26 40V14Q80 24-90 14Z', padded(cover)),
  rect(-100, -63, 54, 80, padded(SHEET), 12),
  path('M110-67h86l4 98H108Z', padded(accent)),
  stroke('M112 10h84M112 19h84', gleam(0.6), 3),
];

/** A bed seen from its side. */
export const sideBed = (style: Style): Art => [
  legs(236, 50, style.wood),
  rect(-272, -270, 30, 236, padded(style.wood), 14),
  rect(-256, -76, 512, 38, style.wood, 8),
  place(-8, -112, 0.95, bedding(tint(style.fabric, 0.16), style.accent)),
  place(0, -74, 1, bedding(style.fabric, style.accent)),
];

export const bunk = (style: Style, frame = style.wood): Art => [
  softShadow(10, 0, 350, 26),
  [-76, -346].map((y, level) =>
    place(
      0,
      y,
      1,
      glow(-200, -140, 120, LAMPLIGHT),
      stroke('M-256-160h44v10', IRON, 4),
      place(-212, -152, 1.3, bulb()),
      rect(-256, -2, 512, 32, frame, 4),
      level ? bedding(style.accent, style.linen) : bedding(style.fabric, style.accent),
    ),
  ),
  mirrored(rect(248, -530, 22, 530, padded(frame), 7)),
  stroke('M-250-424H110M-70-424v76', frame, 11),
  stroke(`M120-440V-4M206-440V-4${outlines(6, (i) => `M120 ${-56 - i * 68}h86`)}`, shade(frame, 0.16), 11),
];

/** Two built-in berths, each with its own curtain and reading light. */
export const pods = (style: Style): Art => [
  softShadow(10, 0, 350, 24),
  rect(-280, -590, 560, 590, tint(style.wood, 0.22), 8),
  slats(-280, -590, 560, 590, 20),
  [-50, -326].map((y, level) =>
    place(
      0,
      y,
      1,
      rect(-254, -236, 508, 244, down(shade(style.wood, 0.5), style.wood), 28),
      glow(-150, -130, 150, LAMPLIGHT, 0.85),
      circle(-190, -160, 13, '#fff6dc'),
      place(10, -130, 0.7, books(style, 4), rect(-70, 0, 140, 10, style.linen)),
      bedding(level ? style.accent : style.fabric, style.linen),
      [156, 218].map((x) => curtain(x, -234, 6, style.fabric)),
    ),
  ),
];
