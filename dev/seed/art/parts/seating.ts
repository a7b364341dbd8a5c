import { alpha, BRASS, gleam, IVORY, shade, shadow, tint } from '../../../../content/art/colour';
import {
  across,
  type Art,
  dotOutline,
  down,
  ellipse,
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
import { type Style } from '../styles';

export const padded = (colour: string) => down(tint(colour, 0.12), colour, shade(colour, 0.14));

export const legs = (spread: number, height: number, colour: string): Art => [
  softShadow(8, 0, spread * 1.45, 12 + spread / 14),
  mirrored(stroke(`M${spread - 8} ${-height}L${spread} -3`, shade(colour, 0.18), 9)),
];

export const cushion = (colour: string, tilt = 0, striped = false): Art =>
  turn(
    tilt,
    ellipse(4, 0, 46, 8, shadow(0.14)),
    path('M-46-80Q0-72 46-80Q39-40 46 0Q0-4-46 0Q-39-40-46-80Z', padded(colour)),
    striped
      ? stroke('M-24-72V-6M-8-71V-6M8-71V-6M24-72V-6', gleam(0.55), 4)
      : stroke('M0-60l20 20-20 20-20-20Z', shadow(0.12), 3),
  );

export function sofa(style: Style, seats: number, colour = style.fabric): Art {
  const half = seats * 75;
  return [
    legs(half + 16, 40, style.wood),
    rect(-half - 14, -206, half * 2 + 28, 150, shade(colour, 0.2), 30),
    times(seats, (i) => rect(i * 150 - half + 1, -220, 148, 120, padded(colour), 26)),
    rect(-half - 20, -76, half * 2 + 40, 44, shade(colour, 0.16), 12),
    times(seats, (i) => rect(i * 150 - half + 1, -116, 148, 50, padded(tint(colour, 0.1)), 18)),
    seats > 1
      ? [
          path(`M${half - 150} -222h84l6 108 4 72h-88l2-72Z`, padded(style.linen)),
          stroke(`M${half - 148} -62h84m-84-10h84`, style.accent, 3),
          place(-half + 54, -108, 1, cushion(style.accent, -8)),
          place(-half + 122, -108, 0.8, cushion(style.linen, 7)),
          place(half - 48, -108, 0.95, cushion(style.accent, 9, true)),
        ]
      : place(0, -110, 0.95, cushion(style.linen, 4)),
    mirrored(rect(half - 6, -152, 46, 120, padded(colour), 22)),
  ];
}

export const caneChair = (style: Style): Art => [
  legs(62, 80, style.wood),
  ellipse(0, -150, 88, 90, alpha('#e6bc78', 0.85)),
  place(
    0,
    -90,
    1,
    times(11, (i) => turn((i - 5) * 13, stroke(`M0 0V${-148 + (i - 5) ** 2 * 2}`, '#b07c44', 2.5))),
  ),
  stroke(dotOutline(0, -150, 88, 90), '#b07c44', 9),
  place(0, -92, 0.9, cushion(style.accent, -4, true)),
  rect(-78, -100, 156, 34, padded(IVORY), 16),
];

export const pouf = (colour: string): Art => [
  softShadow(6, 0, 90),
  path('M-58-70V-10c0 18 116 18 116 0V-70Z', across(colour, shade(colour, 0.2))),
  ellipse(0, -70, 58, 14, tint(colour, 0.2)),
  stroke(`M-54-32${outlines(6, () => 'l9 12 9-12')}`, gleam(0.55), 3),
];

export const diningChair = (frame: string, seat: string): Art => [
  softShadow(0, 0, 74),
  stroke('M-46 0l8-104-14-116M42 0L34-104M-42-46H38', frame, 9),
  stroke('M-50-214l6 56', frame, 20),
  rect(-44, -118, 90, 18, padded(seat), 8),
];

export const stool = (style: Style): Art => [
  legs(36, 140, style.wood),
  stroke('M-32-52H32', BRASS, 5),
  rect(-46, -156, 92, 22, padded(style.accent), 11),
];

export const lounger = (colour: string): Art => [
  softShadow(10, 0, 170, 16),
  stroke('M-90 0v-34M110 0v-34M-130-34H134M-104-36l-10-50', '#9a6640', 9),
  stroke('M-136-122L-62-52H126', IVORY, 22),
  stroke('M-122-128l26 24', colour, 22),
  rect(30, -65, 60, 44, colour, 4),
  stroke('M32-32h56', IVORY, 3),
];
