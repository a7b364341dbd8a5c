import type { Point } from '@domain/geo';
import { amenities, type Amenity } from '@domain/listings/catalogue';
import { centreOf } from '@domain/listings/listing';
import { toDollars } from '@domain/money/currencies';
import type { Entry } from './entries';

// A stay starts out as if it had five reviews of 4.3, so one glowing review does not beat fifty good ones.
const PRIOR_RATING = 4.3;
const PRIOR_REVIEWS = 5;

export const amenityBits = (names: readonly Amenity[]): number =>
  names.reduce((bits, name) => bits | (1 << amenities.indexOf(name)), 0);

/** A point on the unit sphere, where comparing distances needs no trigonometry. */
export function vectorOf({ lat, lng }: Point) {
  const [phi, lambda] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  return { x: Math.cos(phi) * Math.cos(lambda), y: Math.cos(phi) * Math.sin(lambda), z: Math.sin(phi) };
}

/** An entry with the figures that every search would otherwise work out again. */
export function candidateOf(entry: Entry) {
  const { card } = entry;
  const { x, y, z } = vectorOf(centreOf(card));
  return {
    entry,
    x,
    y,
    z,
    id: card.id,
    dollars: toDollars(card.nightlyPrice, card.currency),
    amenityBits: amenityBits(entry.amenities),
    merit:
      (card.ratingAvg * card.reviewCount + PRIOR_RATING * PRIOR_REVIEWS) / (card.reviewCount + PRIOR_REVIEWS),
  };
}

export type Candidate = ReturnType<typeof candidateOf>;
