import { BRASS, gleam, IRON, IVORY, shade, tint } from '../../../../content/art/colour';
import { bulb } from '../../../../content/art/parts/props';
import {
  type Art,
  boxOutline,
  circle,
  down,
  outlines,
  path,
  place,
  rect,
  stroke,
  times,
} from '../../../../content/art/svg';
import { type Style } from '../styles';
import { foldedTowels, roundMirror } from './decor';
import { cabinet } from './furniture';
import { tap } from './kitchen';
import { legs, padded } from './seating';

const PORCELAIN = '#fffdf8';

const toiletries = (style: Style): Art =>
  ['#a8622c', style.fabric].map((colour, i) =>
    place(
      i * 28,
      0,
      1 - i * 0.2,
      rect(-11, -44, 22, 44, colour, 6),
      rect(-7, -30, 14, 16, IVORY),
      stroke('M0-44v-12h10', IRON, 4),
    ),
  );

export const bathtub = (style: Style, colour = PORCELAIN): Art => [
  legs(150, 40, BRASS),
  place(-40, -160, 1.2, tap()),
  times(9, (i) => circle(i * 24 - 10, -168, 16 + ((i * 5) % 4) * 5, down('#ffffff', '#dcecf4'))),
  path('M-226-160H226C220-60 190-24 120-24H-120C-190-24-220-60-226-160Z', padded(colour)),
  stroke('M-196-128q8 60 50 78', gleam(0.4), 8),
  rect(-238, -172, 476, 22, padded(PORCELAIN), 11),
  rect(70, -175, 84, 108, padded(style.accent), 7),
  stroke('M72-88h80M72-98h80', gleam(0.7), 3),
  place(-180, -172, 0.9, toiletries(style)),
];

export const vanity = (style: Style, basins: number): Art => [
  times(basins, (i) =>
    place((i - (basins - 1) / 2) * 240, -410, 1, roundMirror(), place(0, -136, 2, bulb())),
  ),
  place(0, 0, 1.3, cabinet(style, basins * 2)),
  times(basins, (i) =>
    place(
      (i - (basins - 1) / 2) * 240,
      -174,
      1,
      place(-20, -24, 0.9, tap()),
      path('M-70-44H70Q66 0 30 0H-30Q-66 0-70-44Z', padded(PORCELAIN)),
      place(86, 0, 0.8, toiletries(style)),
    ),
  ),
];

export const shower = (style: Style): Art => [
  rect(-150, -560, 300, 550, down(tint(style.fabric, 0.22), style.fabric)),
  stroke(
    outlines(9, (i) => `M${i * 30 - 120}-558V-12`) + outlines(6, (i) => `M-148 ${-88 - i * 78}H148`),
    gleam(0.25),
  ),
  stroke('M-70-240V-480q0-24 24-24H10v22M-92-250h44', BRASS, 8),
  path('M-36-466q46-34 92 0Z', BRASS),
  stroke(
    outlines(21, (i) => `M${(i % 7) * 13 - 29} ${-452 + Math.floor(i / 7) * 96 + (i % 2) * 26}v60`),
    gleam(0.5),
  ),
  rect(56, -320, 78, 74, shade(style.fabric, 0.3), 4),
  place(82, -248, 0.95, toiletries({ ...style, fabric: style.accent })),
  path('M-150-200L60-560h70L-150-80Z', gleam(0.12)),
  stroke(boxOutline(-150, -560, 300, 550), IRON, 6),
  rect(-160, -14, 320, 22, padded(PORCELAIN), 5),
];

export const towelStool = (style: Style): Art => [
  legs(42, 80, style.wood),
  rect(-54, -90, 108, 14, style.wood, 6),
  place(0, -90, 1, foldedTowels(style)),
];
