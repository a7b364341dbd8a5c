import { alpha, IVORY, shade, shadow, tint } from '../../../../content/art/colour';
import {
  across,
  archOutline,
  type Art,
  boxOutline,
  clip,
  down,
  outlines,
  path,
  place,
  rect,
  stroke,
  times,
  WIDTH,
} from '../../../../content/art/svg';
import { type Style } from '../styles';
import { FLOOR } from './room';

export const curtain = (x: number, top: number, bottom: number, colour: string): Art =>
  path(
    `M${x - 38} ${top}h76l5 ${bottom - top}q-14 10-28 0q-15 10-30 0q-14 10-28 0Z`,
    across(...times(8, (i) => (i % 2 ? shade(colour, 0.16) : tint(colour, 0.1)))),
  );

interface WindowOptions {
  arched?: boolean;
  bays?: number;
  rows?: number;
  curtains?: string;
  frame?: string;
}

/** One window, or several that share one continuous view, with the light that they throw on the floor. */
export function outlook(
  style: Style,
  left: number | number[],
  y: number,
  width: number,
  height: number,
  { arched, bays = 2, rows = 1, curtains, frame = IVORY }: WindowOptions = {},
): Art {
  const lefts = [left].flat();
  const span = Math.max(...lefts) + width - Math.min(...lefts);
  const [middle, bay] = [Math.min(...lefts) + span / 2, width / bays];
  const zoom = Math.max(span / WIDTH, height / 820);
  const slant = middle < 600 ? 190 : -190;
  const opening = (x: number) => (arched ? archOutline : boxOutline)(x, y, width, height);
  const bars = (x: number) =>
    outlines(bays - 1, (i) => `M${x + (i + 1) * bay} ${y}v${height}`) +
    outlines(rows - 1, (i) => `M${x} ${y + ((i + 1) * height) / rows}h${width}`);
  return [
    lefts.map((x) => [
      path(
        outlines(
          bays,
          (i) => `M${x + i * bay + 8} ${FLOOR + 14}h${bay - 16}l${slant + 10} 210h${-bay + 16}Z`,
        ),
        down(alpha('#fff3cf', style.evening ? 0.18 : 0.55), alpha('#fff3cf', 0.06)),
      ),
      style.evening
        ? ''
        : path(
            `M${x} ${y + (arched ? width / 2 : 0)}h${width}L${x + width + slant * 1.5} ${FLOOR}h${-width}Z`,
            down(alpha('#fff8e0', 0.3), alpha('#fff8e0', 0.04)),
          ),
      place(4, 7, 1, stroke(opening(x), shadow(0.14), 22)),
    ]),
    clip(
      lefts.map(opening).join(''),
      place(
        middle - 600 * zoom,
        y + height / 2 - 440 * zoom,
        zoom,
        style.view(),
        style.byTheWindow?.() ?? '',
      ),
      stroke(lefts.map(bars).join(''), frame, 7),
    ),
    lefts.map((x) => [
      stroke(opening(x), frame, 16),
      rect(x - 20, y + height, width + 40, 14, frame, 3),
      curtains
        ? [
            stroke(`M${x - 66} ${y - 26}h${width + 132}`, shade(style.wood, 0.3), 6),
            [x - 16, x + width + 16].map((edge) => curtain(edge, y - 24, FLOOR - 4, curtains)),
          ]
        : '',
    ]),
  ];
}
