import { IVORY, LAMPLIGHT, shade, shadow, tint } from '../colour';
import { cycle, seeded } from '../random';
import {
  arch,
  type Art,
  clip,
  down,
  mirrored,
  outlines,
  path,
  place,
  rect,
  solid,
  stroke,
  times,
} from '../svg';
import { boards, glazing, panes, railing, sashes } from './buildings';

export const WHITEWASH = ['#fffaf0', '#f8eedf', '#fdf3ea'];

const gables = {
  stepped: 'M-60 1v-18h15v-20h15v-20h15v-20h30v20h15v20h15v20h15V1',
  bell: 'M-60 1q34-12 36-54q24-36 48 0q2 42 36 54',
  pointed: 'M-60 1L0-66L60 1',
};
export type Roof = keyof typeof gables | 'tiled';

/** A narrow street house, 120 wide. */
export function rowHouse(colour: string, floors: number, roof: Roof, lit = false): Art {
  const top = -floors * 62 - 16;
  return [
    place(
      0,
      top,
      1,
      roof === 'tiled'
        ? [
            rect(24, -58, 14, 30, '#8d4a3e'),
            path('M-65 1l16-44h98l16 44Z', '#c05f43'),
            stroke(
              outlines(9, (i) => `M${i * 12 - 48}-40L${i * 15 - 60} 0`),
              shadow(0.16),
            ),
          ]
        : [
            path(gables[roof], colour),
            stroke(gables[roof], IVORY, 4),
            arch(-9, -40, 18, 28, lit ? LAMPLIGHT : '#46587e'),
          ],
    ),
    rect(-60, top, 120, -top, down(colour, shade(colour, 0.12))),
    rect(53, top, 7, -top, shadow(0.16)),
    times(floors - 1, (floor) => sashes(-56, top + 16 + floor * 62, 108, 38, 3, lit)),
    sashes(-56, -52, 72, 34, 2, lit),
    arch(21, -56, 26, 56, shade(colour, 0.62)),
  ];
}

/** Houses shoulder to shoulder across the whole picture. */
export const street = (base: number, scale: number, draw: (index: number) => Art): Art =>
  times(Math.ceil(10 / scale) + 1, (i) => place(i * 120 * scale, base, scale, draw(i)));

/** A line of small houses. Without a roof colour they are flat-topped. */
export function village(
  x: number,
  y: number,
  count: number,
  slope: number,
  walls: string[],
  roof?: string,
): Art {
  const random = seeded(x + y);
  return times(count, (i) => {
    const [height, wall] = [random(48, 86), cycle(walls, random(0, 40))];
    return place(
      x + i * 72,
      y + i * slope,
      1,
      rect(0, -height, 76, height + 50, wall),
      rect(56, -height, 20, height + 50, shade(wall, 0.17)),
      roof
        ? path(`M-5 ${1 - height}l18-22h50l18 22Z`, shade(roof, random(0, 0.16)))
        : rect(-2, -height - 4, 80, 6, tint(wall, 0.4), 3),
      panes(4, 14 - height, 50, height, '#46587e', 0.8, 18),
    );
  });
}

export const cottage = (wall: string, roof: string, lit = false): Art => [
  rect(40, -196, 20, 60, '#a55a48'),
  path('M-90 0v-110L0-190l90 80V0Z', wall),
  boards(-90, -116, 180, 116, 11),
  stroke('M-86-102L0-178l86 76', shadow(0.18), 10),
  stroke('M-102-104L0-194l102 90', roof, 13),
  sashes(-26, -152, 52, 32, 1, lit),
  sashes(-86, -82, 112, 46, 2, lit),
  rect(34, -86, 42, 86, IVORY),
  rect(39, -81, 32, 81, roof),
];

export const chalet = (wood: string, roof: string): Art => [
  rect(56, -250, 24, 110, '#6b6478'),
  path('M-160 0L0-290L160 0Z', wood),
  clip(
    'M-116-14L0-228L116-14Z',
    glazing(-120, -230, 240, 110, true, wood),
    glazing(-120, -120, 240, 108, true, wood),
  ),
  rect(-80, -126, 160, 10, wood),
  stroke('M-168-4L0-298L168-4', roof, 17),
  rect(-190, -8, 380, 14, shade(wood)),
  mirrored(railing(50, -44, 136, 38, tint(wood, 0.25), 17)),
];

export const thatch = (colour: string): Art => [
  solid(`M0-130Q70-50 168-4${outlines(12, () => 'l-5 13l-9-12')}Z`, colour),
  stroke(
    outlines(15, (i) => `M${(i - 7) * 4}-96L${(i - 7) * 20} 0`) + 'M-62-66q62 18 124 0M-112-32q112 24 224 0',
    shadow(0.16),
    2.5,
  ),
];
