import { alpha, gleam, IRON, IVORY, LAMPLIGHT, shade, shadow, tint } from '../colour';
import { seeded } from '../random';
import {
  archOutline,
  type Art,
  boxOutline,
  circle,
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
