import { alpha, gleam, mix, shade, shadow, tint } from '../colour';
import { seeded } from '../random';
import {
  type Art,
  boxOutline,
  clip,
  dotOutline,
  down,
  ellipse,
  HEIGHT,
  outlines,
  path,
  rect,
  stroke,
  times,
  transform,
  WIDTH,
} from '../svg';

export const ground = (y: number, colour: string): Art =>
  rect(0, y, WIDTH, HEIGHT - y, down(colour, shade(colour, 0.22)));

export function hills(y: number, rise: number, colour: string, seed = 1): Art {
  const random = seeded(seed + y);
  const crests = outlines(4, (i) => {
    const crest = y - rise * ((i + seed) % 2 ? random(0.7, 1) : random(0, 0.35));
    return `S${i * 320 + 170} ${crest} ${i * 320 + 320} ${crest}`;
  });
  return path(`M0 ${y - rise / 2}${crests}V${HEIGHT}H0Z`, down(colour, tint(colour, 0.25)));
}

/** One craggy summit with a lit and a shaded face. `snow` is the share of its height that is white. */
export function peak(x: number, base: number, spread: number, height: number, colour: string, snow = 0): Art {
  const random = seeded(x + height);
  const top = base - height;
  const slope = (side: number) =>
    outlines(
      8,
      (i) =>
        `L${x + (side * spread * (i + 1 + random(-0.3, 0.3))) / 8} ${i === 7 ? base : top + (height * (i + 1 + (i % 2 ? -0.35 : 0.15))) / 8}`,
    );
  const outline = `M${x} ${top}${slope(1)}H${x - 2}ZM${x} ${top}${slope(-1)}H${x - 2}Z`;
  const spine = outlines(
    7,
    (i) =>
      `L${x + (i % 2 ? 0.1 : -0.05) * spread * random(0.3, 1.4) + i * 6} ${top + (height * (i + 1)) / 7}`,
  );
  const snowline = outlines(
    25,
    (i) =>
      `L${x + spread - (i * spread) / 12} ${top + height * snow * (i % 2 ? random(1, 1.3) : random(0.65, 0.95))}`,
  );
  return clip(
    outline,
    rect(x - spread * 1.1, top, spread * 2.2, height, down(colour, colour, tint(colour, 0.3))),
    snow ? path(`M${x - spread} ${top}h${spread * 2}${snowline}Z`, '#fff4ee') : '',
    path(`M${x} ${top}${spine}H${x + spread * 1.1}V${top}Z`, down('#3a348050', '#3a348018')),
  );
}

export function ripples(y: number, colour = gleam(0.3), bottom = HEIGHT): Art {
  const random = seeded(y);
  return path(
    outlines(70, () => {
      const depth = random() ** 1.4;
      return dotOutline(
        random(0, WIDTH),
        y + 6 + depth * (bottom - y),
        random(14, 40) * (1 + depth * 1.5),
        1 + depth * 1.6,
      );
    }),
    colour,
  );
}

export const sea = (y: number, far: string, near: string): Art => [
  rect(0, y, WIDTH, HEIGHT - y, down(far, near)),
  ripples(y),
];

/** Draws a shore and then the still water that mirrors it. */
export const waterfront = (y: number, far: string, near: string, ...shore: Art[]): Art => [
  shore,
  rect(0, y, WIDTH, HEIGHT - y, far),
  clip(boxOutline(0, y, WIDTH, HEIGHT - y), transform(`translate(0 ${y * 1.6}) scale(1 -0.6)`, shore)),
  rect(0, y, WIDTH, HEIGHT - y, down(alpha(far, 0.5), alpha(near, 0.88))),
  ripples(y + 1, alpha(mix(far, near, 0.4), 0.8)),
  ripples(y, gleam(0.22)),
];

export function glitter(x: number, y: number, colour = '#fff0c2'): Art {
  const random = seeded(x);
  return times(16, (i) =>
    ellipse(x + random(-26, 26), y + 6 + i * 13, random(30, 70) + i * 3, 2.6, alpha(colour, 0.9 - i * 0.05)),
  );
}

export function beach(y: number, sand: string): Art {
  const edge = (drop: number) => `M0 ${y + drop}q130-14 250 14t260 14t250 22t240 14t200 18V${HEIGHT}H0Z`;
  return [
    path(edge(-34), gleam(0.2)),
    path(edge(-11), gleam(0.9)),
    path(edge(0), shade(sand, 0.12)),
    path(edge(20), down(sand, shade(sand, 0.06))),
  ];
}

export const rock = (colour: string): Art => [
  path('M-110 0l20-48 34-14 26-44 48-8 36 36 30 16 26 62Z', colour),
  path('M18-114l36 36 30 16 26 62H10l18-42-22-30Z', shade(colour, 0.25)),
  path('M-56-62l26-44 48-8-34 26-12 40Z', tint(colour, 0.18)),
];

export function paving(y: number, colour: string): Art {
  const depth = HEIGHT - y;
  const joints = outlines(
    25,
    (i) => `M${i * 70 - 240} ${y}L${600 + (i - 12) * (70 + depth * 0.3)} ${HEIGHT}`,
  );
  const courses = outlines(6, (i) => `M0 ${y + depth * (i / 6) ** 1.4}H${WIDTH}`);
  return [ground(y, colour), stroke(joints + courses, shadow(0.1), 2)];
}
