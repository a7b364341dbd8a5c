import { alpha, gleam, IVORY } from '../colour';
import { cycle, seeded } from '../random';
import {
  across,
  type Art,
  circle,
  dotOutline,
  down,
  glow,
  HEIGHT,
  outlines,
  path,
  place,
  rect,
  times,
  turn,
  WIDTH,
} from '../svg';

export const sky = (horizon: number, ...colours: string[]): Art => [
  rect(0, horizon - 1, WIDTH, HEIGHT - horizon + 1, cycle(colours, -1)),
  rect(0, 0, WIDTH, horizon, down(...colours)),
];

export const sun = (x: number, y: number, radius: number, colour = '#fff3cf'): Art => [
  glow(x, y, radius * 3.4, colour, 0.75),
  circle(x, y, radius, colour),
];

export const moon = (x: number, y: number): Art => [
  glow(x, y, 150, '#fff3cf', 0.25),
  place(x, y, 1, path('M6 -42A42 42 0 1 0 40 16A35 35 0 0 1 6 -42Z', '#fff3cf')),
];

export function stars(lowest = 420): Art {
  const random = seeded(lowest);
  return path(
    outlines(90, () => dotOutline(random(0, WIDTH), random() * random(0.4, 1) * lowest, random(0.9, 2.5))),
    gleam(0.75),
  );
}

export const cloud = (colour = IVORY): Art =>
  path(
    'M-170 0q8-30 48-28q10-38 54-30q22-52 76-40q40 8 48 52q42-12 58 20q44-2 56 26Z',
    down(alpha(colour, 0.95), alpha(colour, 0.45)),
  );

export function clouds(seed: number, colour = IVORY): Art {
  const random = seeded(seed);
  return [130, 370, 860, 1090].map((x, i) =>
    place(
      x + random(-50, 50),
      random(150, 220) + ((i + seed) % 2) * 140,
      random(0.5, 1) * (i % 2 ? -1 : 1),
      cloud(colour),
    ),
  );
}

/** The long, thin clouds of dawn and dusk. */
export function streaks(seed: number, colour: string): Art {
  const random = seeded(seed);
  return times(7, (i) => {
    const [x, y, length] = [((i * 470 + seed * 90) % 1150) - 130, 110 + i * 52, random(240, 420)];
    const paint = across(alpha(colour, 0.05), alpha(colour, 0.55), alpha(colour, 0.15));
    return [rect(x, y, length, 18, paint, 9), rect(x + random(50, 160), y + 18, length * 0.7, 11, paint, 6)];
  });
}

export function birds(x: number, y: number, colour = '#4a3a5c'): Art {
  const random = seeded(x + y);
  return times(4, (i) =>
    place(
      x + i * 42,
      y + random(-36, 36),
      random(0.6, 1.1),
      turn(random(-16, 16), path('M-20-5q12-8 20 3q8-11 20-3q-12-2-20 9q-8-11-20-9Z', colour)),
    ),
  );
}
