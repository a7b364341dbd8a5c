import { gleam, mix, shade, shadow, tint } from '../colour';
import { seeded } from '../random';
import {
  type Art,
  dotOutline,
  ellipse,
  outlines,
  path,
  place,
  rect,
  softShadow,
  solid,
  stroke,
  times,
  turn,
} from '../svg';

/** A mass of leaves or blossom, built from dabs that get lighter towards the upper left. */
export function foliage(x: number, y: number, rx: number, ry: number, colour: string): Art {
  const random = seeded(x * 3 + y + rx);
  const dab = Math.min(rx, ry);
  const layer = (count: number, reach: number, size: number, lift: number, paint: string) =>
    path(
      outlines(count, (i) => {
        const [angle, distance] = [i * 2.4 + random(-0.4, 0.4), Math.sqrt((i + 0.5) / count) * reach];
        return dotOutline(
          x + (Math.cos(angle) * distance - lift * 0.6) * rx,
          y + (Math.sin(angle) * distance - lift) * ry,
          dab * size * random(0.7, 1.2),
        );
      }),
      paint,
    );
  return [
    ellipse(x, y, rx * 0.85, ry * 0.85, shade(colour, 0.24)),
    layer(46, 0.92, 0.25, 0, shade(colour, 0.24)),
    layer(44, 0.8, 0.21, 0.17, colour),
    layer(26, 0.6, 0.12, 0.36, tint(colour, 0.18)),
    layer(26, 0.95, 0.05, 0.14, tint(colour, 0.34)),
  ];
}

export const tree = (colour: string, bark = '#4d3745'): Art => [
  softShadow(10, 0, 110, 14),
  path('M-11 0q7-60 0-92l-44-60 8-5 46 50 36-56 9 5-36 70q-3 48 4 88Z', bark),
  foliage(4, -232, 88, 60, colour),
  foliage(66, -176, 70, 46, shade(colour, 0.06)),
  foliage(-62, -180, 72, 48, colour),
];

export function treeline(y: number, colour: string, size = 50): Art {
  const random = seeded(y);
  return times(9, (i) =>
    foliage(
      i * 150 + random(-20, 20),
      y - random(0, size * 0.4),
      105,
      size * random(0.8, 1.2),
      shade(colour, random(0, 0.14)),
    ),
  );
}

export function flowering(
  x: number,
  y: number,
  rx: number,
  ry: number,
  petals: string,
  leaves = '#3f7d55',
): Art {
  const random = seeded(x + y);
  const blooms = (paint: string) =>
    path(
      outlines(Math.min(60, (rx + ry) / 4), () => {
        const [angle, distance] = [random(0, 6.3), Math.sqrt(random())];
        return dotOutline(
          x + Math.cos(angle) * distance * rx,
          y + Math.sin(angle) * distance * ry - ry * 0.1,
          random(3, 5) + ry / 22,
        );
      }),
      paint,
    );
  return [
    foliage(x, y, rx, ry, leaves),
    blooms(shade(petals, 0.14)),
    blooms(petals),
    blooms(tint(petals, 0.3)),
  ];
}

/** A feathered leaf that leaves the origin at an angle from upright and sags under its own weight. */
export function frond(degrees: number, length: number, colour: string, sag = 0.45): Art {
  const [dx, dy] = [Math.sin((degrees * Math.PI) / 180), -Math.cos((degrees * Math.PI) / 180)];
  const at = (t: number, offset = 0) =>
    `${(dx * t - (dy + 2 * sag * t) * offset) * length} ${(dy * t + sag * t * t + dx * offset + Math.abs(offset) * 0.3) * length}`;
  const side = (sign: number) =>
    outlines(13, (i) => {
      const t = 0.1 + i * 0.066;
      return `M${at(t)}L${at(t + 0.13, sign * 0.15 * Math.sin(0.5 + t * 2.6))}L${at(t + 0.08)}Z`;
    });
  return [
    path(side(1) + side(-1), colour),
    stroke(`M0 0Q${(dx * length) / 2} ${(dy * length) / 2} ${at(1)}`, colour, 3),
  ];
}

export const palm = (lean = 40, leaves = '#2f7a5b', height = 400): Art => [
  path(
    `M-13 0Q-9 ${-height / 2} ${lean - 6} ${-height}h12Q9 ${-height / 2} 13 0Z`,
    mix(leaves, '#8a5a48', 0.6),
  ),
  stroke(
    outlines(13, (i) => `M${lean * (i / 14) ** 2 - 6} ${(-height * i) / 14 - 4}l11 2`),
    shadow(0.22),
    3,
  ),
  place(
    lean,
    -height,
    1,
    [-118, -68, -18, 32, 76, 122].map((angle) =>
      frond(angle, Math.abs(angle) > 100 ? 105 : 150, shade(leaves, 0.22)),
    ),
    [-92, -44, 8, 54, 98].map((angle) => frond(angle, 145, leaves)),
  ),
];

export const pine = (colour: string, snowy = false): Art => [
  rect(-6, -40, 12, 40, shade(colour, 0.5)),
  times(6, (i) =>
    place(
      0,
      -26 - i * 40,
      1 - i * 0.14,
      solid('M0-96Q30-36 80-4l-26-3 4 11-28-7-6 9L0 0Z', tint(colour, i * 0.02), 0.25),
      snowy ? solid('M0-96Q26-42 62-17l-28-7-8 8-14-12L0-20Z', '#f7f8ff', 0.14) : '',
    ),
  ),
];

export function forest(y: number, colour: string, size = 70): Art {
  const random = seeded(y);
  const spires = outlines(80, (i) => {
    const step = (size * random(0.6, 1.2)) / 3;
    return `M${i * 16 - 30} ${y}l14 ${-step}h-7l11 ${-step}h-5l9 ${-step}l9 ${step}h-5l11 ${step}h-7l14 ${step}Z`;
  });
  return path(spires, colour);
}

export const cypress = (colour = '#35624c'): Art => [
  softShadow(6, 0, 50),
  solid('M0-300C18-250 46-110 26-20Q16 0 0 0Z', colour),
  stroke('M-12-60v-24M-16-120v-22M-6-180v-22M8-100v-22', tint(colour, 0.16), 4),
];

export function grass(colour: string, blades = 15): Art {
  const random = seeded(blades);
  return path(
    outlines(blades, (i) => {
      const [root, height] = [(i - blades / 2) * 3, random(60, 120)];
      return `M${root} 0q${root * 0.4} ${-height * 0.7} ${root * 2.6 + 10} ${-height}Q${root * 1.4 + 5} ${-height * 0.6} ${root + 5} 0Z`;
    }),
    colour,
  );
}

export const agave = (colour = '#5b9486'): Art =>
  [-76, 76, -54, 54, -32, 32, -12, 10].map((angle) =>
    turn(angle, solid('M0-130Q22-56 10 0H0Z', tint(colour, (80 - Math.abs(angle)) / 500))),
  );

/** A fan of paddle leaves on long stalks, like a banana or bird-of-paradise plant. */
export const broadLeaves = (colour = '#2f7a5b'): Art =>
  [-44, 42, -24, 26, -8, 9].map((angle, i) =>
    place(
      0,
      0,
      0.68 + i * 0.07 - (i === 5 ? 0.22 : 0),
      turn(
        angle,
        stroke('M0 0V-130', shade(colour, 0.15), 5),
        solid('M0-290C44-250 50-150 0-118Z', tint(colour, i * 0.035), 0.18),
        stroke(`M0-120V-276${outlines(4, (vein) => `M-22 ${-168 - vein * 24}l22 20 22-20`)}`, gleam(0.2), 2),
      ),
    ),
  );

export const fern = (colour = '#3f8a5c'): Art =>
  [-58, 56, -36, 34, -16, 14, 0].map((angle, i) =>
    frond(angle, 150 + i * 20, shade(colour, 0.24 - i * 0.04), 0.3),
  );

/** A branch that reaches into the picture from the left, to frame a view. */
export const bough = (colour: string): Art => [
  stroke('M-20 0Q120 10 330 90M110 22q50 70 90 130M170 36q70-30 130-30', '#4d3745', 9),
  foliage(40, 10, 100, 54, colour),
  foliage(270, 0, 80, 36, colour),
  foliage(170, 46, 70, 36, colour),
  foliage(325, 92, 56, 28, colour),
  foliage(190, 146, 52, 28, colour),
  foliage(40, 110, 70, 34, colour),
];
