import { gleam, IRON, IVORY, mix, shade, shadow, tint } from '../../../../content/art/colour';
import { boards } from '../../../../content/art/parts/buildings';
import { ground, paving } from '../../../../content/art/parts/land';
import { seeded } from '../../../../content/art/random';
import {
  across,
  type Art,
  clip,
  dotOutline,
  down,
  ellipse,
  glow,
  HEIGHT,
  mirrored,
  outlines,
  path,
  place,
  rect,
  softShadow,
  stroke,
  times,
  WIDTH,
} from '../../../../content/art/svg';
import { padded } from './seating';

export const STONE = '#f3e2c8';

export const lawn = (y: number, colour = '#8cb862'): Art => [
  ground(y, colour),
  times(5, (i) =>
    ellipse(600 + Math.sin(i * 1.2) * 26, y + 60 + i * 26 + i * i * 2, 56 + i * 9, 9 + i * 1.6, STONE),
  ),
];

export const pavement = (colour = '#d6c4b8'): Art => [
  paving(750, colour),
  rect(0, 826, WIDTH, 10, tint(colour, 0.4)),
  ground(836, shade(colour, 0.4)),
];

export const decking = (y: number, colour: string): Art => [
  ground(y, colour),
  boards(0, y, WIDTH, HEIGHT - y, 22),
];

const pools = {
  lane: 'M450 630H750L980 880H220Z',
  wide: 'M170 700H1030L1160 850H40Z',
  infinity: 'M0 590H1200V740H0Z',
  kidney: 'M200 740C200 660 440 670 580 690S1000 650 1020 750S700 870 540 840S200 830 200 740Z',
  corner: 'M480 660H1220V920H260Z',
  round: dotOutline(600, 760, 350, 88),
};

export function swimmingPool(shape: keyof typeof pools, deep = '#16a4c8'): Art {
  const outline = pools[shape];
  const random = seeded(outline.length);
  const caustics = outlines(
    60,
    () => `M${random(0, WIDTH)} ${random(600, 890)}q16-9 32 0t32 0t${random(16, 34)} 0`,
  );
  return [
    place(0, 5, 1, stroke(outline, shadow(0.14), 32)),
    stroke(outline, IVORY, shape === 'infinity' ? 8 : 28),
    path(outline, down(deep, mix(deep, '#a0f6e4', 0.7))),
    clip(outline, place(0, 8, 1, stroke(outline, shadow(0.14), 20)), stroke(caustics, gleam(0.4), 2.5)),
  ];
}

export const swimRing = (colour: string): Art => [
  ellipse(8, 16, 62, 18, shadow(0.14)),
  stroke(dotOutline(0, 0, 46, 16), colour, 20),
  stroke('M-40-10q16-10 40-11', gleam(0.6), 4),
];

export const parapet = (colour: string): Art => [
  rect(0, 570, WIDTH, 92, down(colour, shade(colour, 0.14))),
  rect(0, 560, WIDTH, 16, tint(colour, 0.5)),
];

export const pergola = (wood: string): Art => [
  mirrored(rect(440, -580, 24, 580, across(wood, shade(wood))), stroke('M446-480l-90-90', wood, 13)),
  rect(-520, -590, 1040, 24, wood),
  stroke(
    outlines(11, (i) => `M${(i - 5) * 94}-590L${(i - 5) * 124}-760`),
    shade(wood, 0.14),
    16,
  ),
];

export const firePit = (): Art => [
  softShadow(0, 0, 120),
  glow(0, -70, 220, '#ffa850', 0.65),
  path('M-46-50Q-56-90-26-124q4 24 18 28Q-8-140 14-164C18-120 66-100 46-50Z', down('#f0702f', '#ffe08a')),
  path('M-90-56H90Q80 0 0 0T-90-56Z', padded(IRON)),
];
