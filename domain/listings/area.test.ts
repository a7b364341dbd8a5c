import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, travel } from '../geo';
import { spotFor } from './area';
import { centreOf } from './listing';

const between = (min, max) => fc.nat(1e9).map((step) => min + ((max - min) * step) / (1e9 + 1));
const anyPin = fc.record({ lat: between(-85, 85), lng: between(-180, 180) });
const home = { lat: 52.5, lng: 13.4 };
const [NORTH, SOUTH] = [0, Math.PI];

const forEverySpot = (check) =>
  fc.assert(
    fc.property(anyPin, between(0, 1), between(0, 1), between(0, 2 * Math.PI), (pin, far, turn, bearing) => {
      const draws = [far, turn];
      check(
        pin,
        spotFor(pin, [], () => draws.shift()),
        bearing,
      );
    }),
    { seed: 1, numRuns: 1_000 },
  );

test('the public point is 200 to 500 m from the pin, anywhere on Earth', () =>
  forEverySpot((pin, spot) => {
    expect(distanceKm(pin, centreOf(spot))).toBeGreaterThanOrEqual(0.2);
    expect(distanceKm(pin, centreOf(spot))).toBeLessThanOrEqual(0.5);
    expect(Math.abs(spot.approxLng)).toBeLessThanOrEqual(180);
  }));

test('nudging the pin in any direction draws nothing new', () =>
  forEverySpot((pin, spot, bearing) => {
    expect(spotFor(travel(pin, 0.045, bearing), [spot], () => 0.5)).toBe(spot);
  }));

test('a pin that really moves gets a new point, and its old one if it moves back', () => {
  const first = spotFor(home, [], () => 0.3);
  const second = spotFor(travel(home, 2, NORTH), [first], () => 0.3);
  expect(distanceKm(centreOf(first), centreOf(second))).toBeCloseTo(2, 1);
  expect(spotFor(home, [first, second], () => 0.9)).toBe(first);
});

test("a nudge does not swap a pin's point for that of the host's other place nearby", () => {
  const first = spotFor(home, [], () => 0);
  const nextDoor = travel(home, 0.06, NORTH);
  const second = spotFor(nextDoor, [first], () => 0.5);
  expect(second).not.toBe(first);
  expect(spotFor(travel(nextDoor, 0.02, SOUTH), [first, second], () => 0.9)).toBe(second);
});
