import { alpha, gleam, IRON, IVORY, LAMPLIGHT, shade, shadow, tint } from '../colour';
import { cycle, seeded } from '../random';
import {
  arch,
  archOutline,
  type Art,
  boxOutline,
  circle,
  clip,
  down,
  mirrored,
  outlines,
  type Paint,
  path,
  place,
  rect,
  solid,
  stroke,
  times,
} from '../svg';

/** A grid of panes that fills a box. `share` leaves some out, as on a building lit at night. */
export function panes(
  x: number,
  y: number,
  width: number,
  height: number,
  colour: string,
  share = 1,
  pitch = 16,
): Art {
  const random = seeded(x + height);
  const columns = Math.max(1, Math.round(width / pitch));
  const step = width / columns;
  return path(
    outlines(columns * Math.floor(height / (pitch * 1.35)), (i) =>
      random() > share
        ? ''
        : boxOutline(
            x + ((i % columns) + 0.25) * step,
            y + Math.floor(i / columns) * pitch * 1.35,
            step / 2,
            pitch * 0.7,
          ),
    ),
    colour,
  );
}

export function arcade(
  x: number,
  y: number,
  width: number,
  height: number,
  count: number,
  paint: Paint,
): Art {
  const step = width / count;
  return path(
    outlines(count, (i) => archOutline(x + (i + 0.2) * step, y, step * 0.6, height)),
    paint,
  );
}

export const highRise = (
  x: number,
  base: number,
  width: number,
  height: number,
  colour: string,
  lit = false,
): Art => [
  rect(x + width * 0.2, base - height - 14, width * 0.5, 15, shade(colour, 0.1)),
  rect(x, base - height, width, height, colour),
  rect(x + width * 0.72, base - height, width * 0.28, height, shade(colour, 0.16)),
  panes(
    x + 4,
    base - height + 14,
    width * 0.72 - 8,
    height - 14,
    lit ? alpha(LAMPLIGHT, 0.85) : gleam(0.32),
    lit ? 0.5 : 0.9,
    13,
  ),
];

export function skyline(base: number, tallest: number, colour: string, lit = false): Art {
  const random = seeded(base + tallest);
  return times(19, (i) =>
    highRise(
      ((i * 7) % 19) * 65 - 20,
      base,
      random(52, 84),
      tallest * random(0.35, 1),
      shade(colour, random(0, 0.12)),
      lit,
    ),
  );
}

export const railing = (
  x: number,
  y: number,
  width: number,
  height: number,
  colour: string,
  gap = 14,
): Art => {
  const bars = Math.round(width / gap);
  return [
    stroke(
      outlines(bars + 1, (i) => `M${x + (i * width) / bars} ${y}v${height}`),
      colour,
      gap / 6,
    ),
    stroke(`M${x} ${y}h${width}M${x} ${y + height}h${width}`, colour, gap / 3.5),
  ];
};

/** A row of framed windows, spread evenly over a width. */
export function sashes(x: number, y: number, width: number, height: number, count: number, lit = false): Art {
  const random = seeded(x * 7 + y);
  const pane = (width / count) * 0.54;
  return times(count, (i) => {
    const left = x + ((i + 0.23) * width) / count;
    return [
      rect(left - 3, y + height, pane + 8, 6, shadow(0.2)),
      rect(left, y, pane, height, lit && random() < 0.7 ? LAMPLIGHT : '#46587e'),
      stroke(
        `${boxOutline(left, y, pane, height)}m${pane / 2} 0v${height}M${left} ${y + height * 0.42}h${pane}`,
        IVORY,
        1.4 + pane / 20,
      ),
    ];
  });
}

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

export const dome = (colour: string): Art => [
  stroke('M0-96v-42', shade(colour), 3),
  solid('M0-122l9 12v20H0Z', colour),
  solid('M0-96C40-92 62-50 62 0H0Z', colour),
  mirrored(stroke('M2-95Q24-64 22-1M4-95Q46-66 45-1', gleam(0.25), 2)),
  rect(-67, -3, 134, 9, tint(colour, 0.4), 3),
];

export const clockFace = (x: number, y: number, radius: number): Art => [
  circle(x, y, radius * 1.16, '#8a6238'),
  circle(x, y, radius, '#fff3cf'),
  stroke(`M${x} ${y - radius * 0.72}V${y}l${radius * 0.45} ${radius * 0.25}`, IRON, radius / 8),
];

export const belfry = (colour: string, height: number): Art => [
  solid(`M0 ${-height}h34v80h8V0H0Z`, colour, 0.14),
  arcade(-30, 18 - height, 60, 46, 2, shade(colour, 0.65)),
  rect(-40, -height - 4, 80, 9, tint(colour, 0.5)),
  rect(-47, 76 - height, 94, 9, tint(colour, 0.5)),
  clockFace(0, 122 - height, 17),
];

export const boards = (x: number, y: number, width: number, height: number, gap = 14): Art =>
  path(
    outlines(Math.floor(height / gap), (i) => boxOutline(x, y + (i + 1) * gap - 2, width, 2)),
    shadow(0.14),
  );
export const slats = (x: number, y: number, width: number, height: number, gap = 14): Art =>
  path(
    outlines(Math.floor(width / gap), (i) => boxOutline(x + (i + 1) * gap - 2, y, 2, height)),
    shadow(0.16),
  );

/** A wall of glass with a furnished room just visible behind it. */
export function glazing(
  x: number,
  y: number,
  width: number,
  height: number,
  lit: boolean,
  frame = IRON,
): Art {
  const bays = Math.max(2, Math.round(width / 70));
  return [
    rect(x, y, width, height, lit ? down('#ffe7a8', '#f5a860') : down('#4d7c9c', '#a9d3da')),
    place(
      x + width / 2,
      y + height,
      Math.min(height / 130, width / 170),
      path('M-60 0v-30h8v-14h70v14h8V0ZM50 0v-66H38l6-22h16l6 22H54V0Z', shadow(0.2)),
    ),
    path(`M${x + width * 0.3} ${y}h${width * 0.2}l${-width * 0.24} ${height}h${-width * 0.2}Z`, gleam(0.16)),
    rect(x, y, width * 0.1, height, gleam(0.45)),
    rect(x, y, width, height * 0.08, shadow(0.2)),
    stroke(
      outlines(bays, (i) => boxOutline(x + (i * width) / bays, y, width / bays, height)),
      frame,
      4,
    ),
  ];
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
