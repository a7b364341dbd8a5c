import { BRASS, IVORY, shade, shadow, tint } from '../../../../content/art/colour';
import { boards, slats } from '../../../../content/art/parts/buildings';
import {
  across,
  arch,
  type Art,
  circle,
  down,
  ellipse,
  glow,
  outlines,
  path,
  place,
  rect,
  softShadow,
  stroke,
  times,
} from '../../../../content/art/svg';
import { type Style } from '../styles';
import { books, foldedTowels, framed, potted, tableLamp, trailingPlant, vase } from './decor';
import { diningChair, legs, padded } from './seating';

export const coffeeTable = (style: Style): Art => [
  legs(100, 66, style.wood),
  ellipse(0, -64, 144, 24, shade(style.wood)),
  ellipse(0, -72, 144, 24, tint(style.wood, 0.16)),
  rect(-90, -84, 78, 12, style.fabric, 2),
  rect(-82, -94, 64, 10, IVORY, 2),
  place(50, -70, 0.75, vase(IVORY, style.accent)),
];

export const cabinet = (style: Style, doors: number, ...onTop: Art[]): Art => [
  legs(doors * 48 - 8, 40, style.wood),
  rect(-doors * 48 - 4, -128, doors * 96 + 8, 94, style.wood, 6),
  times(doors, (i) =>
    place(
      (i - doors / 2) * 96,
      0,
      1,
      rect(6, -116, 84, 72, tint(style.wood, 0.3), 4),
      slats(6, -116, 84, 72, 9),
      circle(48, -98, 5, shade(style.wood, 0.5)),
    ),
  ),
  rect(-doors * 48 - 8, -134, doors * 96 + 16, 10, tint(style.wood, 0.14), 4),
  place(0, -134, 1, onTop),
];

export const nightstand = (style: Style): Art => cabinet(style, 1, tableLamp(style));
export const sideboard = (style: Style): Art =>
  cabinet(
    style,
    3,
    place(-90, 0, 1, tableLamp(style)),
    place(10, 0, 0.9, books(style)),
    place(100, 0, 0.9, vase(style.fabric)),
  );

export const bookcase = (style: Style): Art => [
  softShadow(10, 0, 160, 16),
  rect(-110, -450, 220, 450, style.wood, 5),
  times(5, (i) =>
    place(
      0,
      -14 - i * 87,
      i % 2 ? -1 : 1,
      rect(-100, -76, 200, 76, down(shade(style.wood, 0.5), shade(style.wood, 0.24))),
      place(-38, 0, 1, books(style, 8 - (i % 3))),
      place(62, 0, 0.55, i % 2 ? vase(IVORY) : place(0, 0, 0.62, potted('agave', style.linen))),
    ),
  ),
  place(60, -450, 1, trailingPlant()),
];

export const fireplace = (style: Style, stone: string): Art => [
  rect(-140, -700, 296, 700, shadow(0.14)),
  rect(-146, -700, 292, 700, across(tint(stone, 0.1), shade(stone, 0.1))),
  boards(-146, -700, 292, 700, 35),
  stroke(
    outlines(
      60,
      (i) => `M${(i % 3) * 90 - 112 + (Math.floor(i / 3) % 2) * 45} ${-700 + Math.floor(i / 3) * 35}v33`,
    ),
    shadow(0.14),
  ),
  arch(-88, -196, 176, 186, '#35242f'),
  glow(0, -60, 230, '#ffa850', 0.65),
  path(
    'M-48-26C-72-70-30-84-32-120Q-10-106-6-88Q-4-130 14-156C20-110 74-84 48-26Z',
    down('#f0702f', '#ffc050'),
  ),
  path('M-22-26Q-30-60 4-92Q34-56 22-26Z', '#fff0b0'),
  stroke('M-54-20L50-30M-44-32L56-18', '#5a362c', 15),
  rect(-170, -12, 340, 24, shade(stone), 4),
  rect(-170, -256, 340, 22, style.wood, 4),
  place(0, -376, 1.1, framed(style, 'hills')),
  place(-118, -256, 0.75, vase(style.fabric)),
  place(118, -256, 0.8, books(style, 4)),
];

export const desk = (style: Style): Art => [
  legs(120, 160, style.wood),
  rect(-136, -170, 272, 30, padded(style.wood), 5),
  circle(0, -154, 4, BRASS),
  place(84, -170, 0.9, tableLamp(style)),
  place(-80, -170, 0.9, books(style, 4)),
  place(-30, 24, 0.95, diningChair(shade(style.wood, 0.3), style.accent)),
];

export const bench = (style: Style): Art => [
  legs(160, 60, BRASS),
  rect(-186, -92, 372, 42, padded(style.accent), 16),
  place(90, -92, 0.9, foldedTowels(style)),
];
