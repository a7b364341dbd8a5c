import {
  alpha,
  BRASS,
  gleam,
  IRON,
  IVORY,
  LAMPLIGHT,
  mix,
  shade,
  shadow,
  tint,
} from '../../../../content/art/colour';
import { railing } from '../../../../content/art/parts/buildings';
import { cycle } from '../../../../content/art/random';
import {
  across,
  type Art,
  boxOutline,
  circle,
  clip,
  dotOutline,
  down,
  ellipse,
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
} from '../../../../content/art/svg';
import { type Style } from '../styles';
import { crockery, potted, vase } from './decor';
import { diningChair, legs, padded } from './seating';

const WORKTOP = '#fbf4e8';

export const tap = (): Art => stroke('M0 0V-58a20 20 0 0 1 40 0v8M-20 0v-16M20 0v-16', BRASS, 7);

export const counter = (colour: string, doors: number, ...onTop: Art[]): Art => [
  softShadow(0, 0, doors * 70, 22),
  rect(-doors * 55 + 6, -20, doors * 110 - 12, 20, shade(colour, 0.5)),
  rect(-doors * 55, -190, doors * 110, 174, padded(colour)),
  times(doors, (i) =>
    place(
      (i - doors / 2) * 110,
      0,
      1,
      stroke(boxOutline(8, -178, 94, 34) + boxOutline(8, -134, 94, 108), shadow(0.22), 3),
      stroke(`M40-161h30M${i % 2 ? 22 : 88}-120v26`, BRASS, 5),
    ),
  ),
  rect(-doors * 55, -190, doors * 110, 8, shadow(0.2)),
  rect(-doors * 55 - 10, -206, doors * 110 + 20, 18, padded(WORKTOP), 4),
  place(0, -206, 1, onTop),
];

export const cupboards = (style: Style, doors: number): Art => [
  rect(-doors * 55, 0, doors * 110, 80, down(alpha(LAMPLIGHT, 0.55), alpha(LAMPLIGHT, 0))),
  rect(-doors * 55, -170, doors * 110, 170, padded(style.fabric), 4),
  times(doors, (i) =>
    place(
      (i - doors / 2) * 110 + 55,
      0,
      1,
      rect(-42, -156, 84, 138, mix(style.fabric, '#dcecec', 0.45)),
      [-90, -24].map((y) =>
        place(0, y, i % 2 ? 0.52 : -0.52, crockery(style), rect(-80, 0, 160, 9, style.fabric)),
      ),
    ),
  ),
];

export const cooker = (style: Style): Art => [
  rect(-84, -208, 168, 206, padded('#f3ead8'), 6),
  rect(-62, -136, 124, 92, down('#35283c', '#b9683c'), 10),
  stroke('M-60-152H60', BRASS, 6),
  times(5, (i) => circle(i * 28 - 56, -182, 7, IRON)),
  rect(-80, -214, 160, 8, IRON, 3),
  rect(-58, -258, 76, 44, padded(style.accent), 10),
  stroke('M-66-252H26M-26-264h12', shade(style.accent), 7),
  stroke('M-30-282q-10-14 0-28t0-28M-8-286q-10-14 0-28', gleam(0.55), 4),
  solid('M0-720H42V-480l56 66v22H0Z', '#f3ead8', 0.1),
  rect(-100, -404, 200, 14, style.wood, 3),
];

export const fridge = (colour: string): Art => [
  softShadow(10, 0, 130, 16),
  rect(-84, -390, 168, 386, across(tint(colour, 0.25), colour, shade(colour, 0.14)), 32),
  stroke('M-83-262H83', shadow(0.28), 4),
  stroke('M-58-330v44M-58-236v70', IVORY, 8),
];

export const fruitBowl = (colour: string): Art => [
  [-26, 0, 26, -12, 14].map((x, i) =>
    circle(x, i > 2 ? -50 : -34, 15, padded(cycle(['#f59a2c', '#f9cd48'], i))),
  ),
  path('M-52-30H52Q44 0 18 0H-18Q-44 0-52-30Z', padded(colour)),
];

export const choppingBoards = (style: Style): Art => [
  rect(-40, -92, 60, 92, tint(style.wood, 0.2), 12),
  rect(-17, -120, 14, 34, tint(style.wood, 0.2), 6),
  circle(24, -34, 34, shade(style.wood, 0.08)),
  place(84, 0, 0.36, potted('fern', IVORY)),
];

export const cup = (colour: string): Art => [
  ellipse(3, 3, 46, 12, shadow(0.14)),
  ellipse(0, 0, 44, 11, IVORY),
  stroke('M26-36c26-4 22 24-4 24', colour, 6),
  path('M-30-44H30Q30 0 0 0T-30-44Z', across(tint(colour), shade(colour, 0.12))),
  ellipse(0, -44, 30, 8, IVORY),
  ellipse(0, -43, 25, 5.5, '#8a5434'),
  stroke('M-6-60q-9-12 0-24t0-22M9-62q-8-10 0-22', gleam(0.6), 3),
];

const plate = (rim: string): Art => [
  ellipse(4, 6, 92, 26, shadow(0.14)),
  ellipse(0, 0, 90, 26, '#ffffff'),
  stroke(dotOutline(0, 0, 80, 21), rim, 2.5),
];

export const croissant = (style: Style): Art => [
  plate(style.fabric),
  [-3, 3, -2, 2, -1, 1, 0].map((i) =>
    place(
      i * 17,
      -20 + i * i * 2,
      1 - Math.abs(i) * 0.19,
      turn(i * 14, ellipse(0, 0, 17, 27, down('#f6c470', '#c97a30'))),
    ),
  ),
];
export const pancakes = (style: Style): Art => [
  plate(style.fabric),
  times(4, (i) => [ellipse(0, -4 - i * 11, 56, 16, '#f8dca0'), ellipse(0, -9 - i * 11, 55, 14, '#dc9a48')]),
  path('M-34-44q34-14 68 0q-4 10-20 10v22q-6 6-10 0v-20q-34 0-38-12Z', '#a85a24'),
  [-18, 0, 17, -66, 66].map((x, i) => circle(x, i > 2 ? 2 : -50, 8, i % 2 ? '#4a4488' : '#d8384c')),
];
export const eggs = (style: Style): Art => [
  plate(style.fabric),
  path('M8-20l56 2 4 22-60 4Z', '#c98a48'),
  ellipse(36, -10, 24, 9, '#9cbc54'),
  [-44, -12].map((x, i) => [
    ellipse(x, i * 9 - 6, 28, 12, '#f8eed8'),
    ellipse(x, i * 9 - 9, 11, 7, '#f9ac24'),
  ]),
];
export const juice = (): Art => [
  ellipse(5, 1, 26, 6, shadow(0.14)),
  path('M-21-80H21L17 0H-17Z', gleam(0.6)),
  path('M-18-62H18L15-4H-15Z', down('#ffc23c', '#f58f24')),
  circle(22, -78, 13, '#f9a028'),
  circle(22, -78, 9, '#ffdc88'),
];
export const teapot = (colour: string): Art => [
  ellipse(6, 0, 52, 9, shadow(0.14)),
  stroke('M38-62c44-10 40 44 2 42M-38-26q-22-6-28-40', colour, 10),
  rect(-46, -78, 92, 78, across(tint(colour, 0.25), shade(colour, 0.15)), 36),
  ellipse(0, -76, 24, 6, shade(colour)),
  circle(0, -85, 7, colour),
];

const placeSetting = (style: Style): Art => [
  place(0, -6, 0.85, vase(style.fabric)),
  place(-70, 6, 0.5, croissant(style)),
  place(60, 8, 0.5, cup(style.accent)),
  place(100, 0, 0.5, juice()),
];

export const bistroTable = (style: Style): Art => [
  softShadow(6, 0, 130, 16),
  stroke('M0-160V-30M-56 0Q0-60 56 0', IRON, 9),
  ellipse(0, -160, 140, 24, shade(WORKTOP)),
  ellipse(0, -168, 140, 24, WORKTOP),
  place(0, -168, 1, placeSetting(style)),
];
export const tableForTwo = (style: Style): Art => [
  mirrored(place(-180, -4, 1, diningChair(style.wood, style.accent))),
  bistroTable(style),
];

export const longTable = (style: Style): Art => [
  [-170, 0, 170].map((x) => [
    railing(x - 48, -280, 96, 90, shade(style.wood), 24),
    stroke(`M${x - 48}-280V-30M${x + 48}-280V-30`, shade(style.wood), 8),
  ]),
  legs(270, 150, style.wood),
  path('M-260-206H260l44 52H-304Z', tint(style.wood, 0.25)),
  rect(-304, -156, 608, 18, style.wood, 4),
  path('M-50-206H50l10 52v60H-60v-60Z', style.linen),
  place(0, -180, 1, vase(style.fabric)),
  place(-190, -174, 0.6, pancakes(style)),
  place(190, -174, 0.6, croissant(style)),
  place(-96, -178, 0.6, teapot(style.accent)),
  place(92, -178, 0.7, fruitBowl(IVORY)),
];

/** A table that fills the foreground, as seen from a seat at it. */
export function tabletop(cloth: string, check?: string): Art {
  const top = 'M-60 900V640Q0 540 600 536T1260 640V900Z';
  return [
    place(0, -6, 1, path(top, shadow(0.12))),
    path(top, down(tint(cloth, 0.25), cloth)),
    clip(
      top,
      stroke(
        outlines(7, (i) => `M0 ${552 + i * 38 + i * i * 3}H1200`),
        check ? alpha(check, 0.2) : shadow(0.1),
        check ? 20 : 2,
      ),
      check
        ? stroke(
            outlines(19, (i) => `M${i * 70 - 30} 520L${i * 120 - 480} 910`),
            alpha(check, 0.2),
            38,
          )
        : '',
    ),
  ];
}
