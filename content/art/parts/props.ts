import { alpha, BRASS, gleam, IRON, IVORY, LAMPLIGHT, shade, shadow, tint } from '../colour';
import {
  across,
  type Art,
  circle,
  clip,
  down,
  ellipse,
  glow,
  HEIGHT,
  mirrored,
  outlines,
  path,
  place,
  radial,
  rect,
  softShadow,
  stroke,
  times,
  WIDTH,
} from '../svg';
import { arcade } from './buildings';
import { flowering } from './plants';

export const sailboat = (sail = IVORY, hull = '#33406b'): Art => [
  ellipse(0, 6, 76, 6, shadow(0.18)),
  path('M-4-160Q-22-80-62-26H-4Z', sail),
  path('M3-146Q52-86 58-26H3Z', shade(sail, 0.1)),
  stroke('M0-164V-14', hull, 3),
  path('M-66-18H72L50 4H-54Z', hull),
];

export const ferry = (hull: string, funnel = hull): Art => [
  ellipse(-20, 4, 170, 7, gleam(0.45)),
  rect(-14, -116, 24, 44, funnel),
  rect(-14, -116, 24, 10, IRON),
  rect(-72, -78, 140, 28, IVORY, 6),
  rect(-104, -52, 204, 30, '#f6e6c4', 6),
  arcade(-66, -72, 128, 14, 8, '#46587e'),
  arcade(-98, -46, 192, 15, 11, '#46587e'),
  path('M-124-26H132L108 4H-112Z', hull),
];

export const skiff = (hull: string, trim: string, canopy?: string): Art => [
  ellipse(0, 6, 150, 10, shadow(0.22)),
  canopy ? [stroke('M-80-30v-54M30-30v-54', IRON, 3), path('M-96-80q70-28 142 0v8H-96Z', canopy)] : '',
  path('M-140-44Q30-10 124-62l30-46 8 4Q146-10 90 6H-104Z', down(tint(hull, 0.1), hull, shade(hull))),
  stroke('M-134-36Q30-2 130-54', trim, 7),
];

export const tram = (colour: string, top = IVORY): Art => [
  softShadow(0, 2, 150, 18),
  stroke('M0-250l34-110', IRON, 4),
  rect(-70, -26, 140, 28, IRON, 6),
  rect(-84, -226, 168, 120, top, 10),
  path('M-92-220q4-30 92-32t92 32Z', shade(top, 0.25)),
  rect(-30, -262, 60, 24, IRON, 5),
  rect(-23, -256, 46, 12, LAMPLIGHT, 2),
  [
    [-76, 34],
    [-35, 70],
    [42, 34],
  ].map(([x = 0, width = 0]) => rect(x, -206, width, 82, down('#3d5578', '#86aebd'), 7)),
  rect(-88, -114, 176, 94, across(tint(colour), colour, shade(colour, 0.16)), 10),
  stroke('M-86-100H86M-40-98v76M40-98v76', shadow(0.2), 2),
  rect(-94, -30, 188, 10, IRON, 5),
  glow(0, -64, 60, LAMPLIGHT),
  circle(0, -64, 16, IRON),
  circle(0, -64, 12, '#fff6dc'),
];

export const cableCar = (colour: string): Art => [
  stroke('M-14 0h28M0 0v40', IRON, 5),
  rect(-42, 38, 84, 72, colour, 16),
  times(3, (i) => rect(-34 + i * 24, 50, 20, 28, '#e4f1f5', 4)),
  rect(-38, 92, 76, 5, shadow(0.25)),
];

export const bicycle = (colour: string): Art => [
  stroke('M-78-30a30 30 0 1 0 0-1M18-30a30 30 0 1 0 0-1', IRON, 4),
  stroke('M-48-30l26-44h56L-6-30ZM-6-30l-20-56M48-30L30-94h-14', colour, 5),
  stroke('M-36-88h20', IRON, 6),
  flowering(54, -96, 18, 10, '#f08aa0'),
  rect(38, -90, 32, 22, '#c99a5b', 4),
];

export const parasol = (colour: string): Art => [
  softShadow(16, 0, 130, 16),
  stroke('M0 0V-246', '#8a6248', 5),
  path(
    'M-140-176Q-90-236 0-240Q90-236 140-176q-28 12-56 2q-28 12-56 2q-28 10-56 0q-28 10-56-2q-28 10-56-2Z',
    across(tint(colour, 0.1), shade(colour, 0.1)),
  ),
  mirrored(path('M0-240Q58-226 84-174q-28 12-56 2Q22-216 0-240Z', IVORY)),
];

export const lantern = (): Art => [
  glow(0, -22, 90, LAMPLIGHT, 0.7),
  path('M-10 0l-5-36h30L10 0Z', '#ffe9b0'),
  stroke('M-10 0l-5-36h30L10 0Z', IRON, 3),
  path('M-20-35L0-54l20 19Z', IRON),
];

export const streetLamp = (): Art => [
  path('M-9 0l5-40 1-170h6l1 170 5 40Z', IRON),
  place(0, -210, 1, lantern()),
];

/** Hangs something at even steps along a sagging line. */
export function garland(
  x: number,
  y: number,
  run: number,
  drop: number,
  sag: number,
  count: number,
  hang: (index: number) => Art,
): Art {
  return [
    stroke(`M${x} ${y}q${run / 2} ${drop / 2 + sag * 2} ${run} ${drop}`, alpha(IRON, 0.7), 2),
    times(count, (i) => {
      const t = (i + 0.5) / count;
      return place(x + run * t, y + drop * t + 4 * sag * t * (1 - t), 1, hang(i));
    }),
  ];
}

export const bulb = (): Art => [glow(0, 7, 30, LAMPLIGHT, 0.8), circle(0, 7, 6, '#fff3cf')];

export const paperLantern = (colour: string): Art => [
  glow(0, 40, 90, '#ffb060', 0.55),
  stroke('M0 0v96', BRASS, 3),
  rect(-13, 8, 26, 66, IRON, 3),
  ellipse(0, 41, 34, 29, radial(LAMPLIGHT, tint(colour, 0.1), colour)),
  mirrored(stroke('M5 13q24 28 0 56', shadow(0.18))),
];

export const hammock = (colour: string): Art => [
  stroke('M-210-70l70 52M210-70l-70 52', IVORY, 3),
  path('M-150-26Q0 40 150-26Q0 130-150-26Z', colour),
  stroke('M-140-20Q0 66 140-20M-136-16Q0 96 136-16', alpha(IVORY, 0.75), 4),
];

export const jetty = (x: number, y: number, width: number, height: number, colour: string): Art => [
  stroke(
    outlines(
      Math.floor(width / 50),
      (i) => `M${x + 12 + i * 50} ${y}l50 ${height * 0.7}m-50 0l50 ${-height * 0.7}`,
    ),
    shade(colour, 0.35),
    2,
  ),
  stroke(
    outlines(Math.floor(width / 50) + 1, (i) => `M${x + 12 + i * 50} ${y + 4}v${height}`),
    shade(colour, 0.35),
    7,
  ),
  rect(x, y - 4, width + 24, 14, colour),
];

/** A plank path that widens from a point in the distance to the bottom of the picture. */
export function boardwalk(x: number, y: number, colour: string): Art {
  const depth = HEIGHT - y;
  const outline = `M${x - 36} ${y}h72l${depth * 0.6} ${depth}H${x - 36 - depth * 0.6}Z`;
  return [
    path(outline, down(tint(colour), colour)),
    clip(
      outline,
      stroke(
        outlines(14, (i) => `M0 ${y + depth * (i / 14) ** 1.5}H${WIDTH}`),
        shadow(0.22),
        2.5,
      ),
    ),
  ];
}
