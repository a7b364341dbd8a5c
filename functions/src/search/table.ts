import type { Point } from '@domain/geo';
import { amenities, type Amenity } from '@domain/listings/catalogue';
import { centreOf } from '@domain/listings/listing';
import { toDollars } from '@domain/money/currencies';
import { fromLines, type Entry } from './entries';

// A stay starts out as if it had five reviews of 4.3, so one glowing review does not beat fifty good ones.
const PRIOR_RATING = 4.3;
const PRIOR_REVIEWS = 5;
const NEWLINE = 10;

const meritOf = ({ ratingAvg, reviewCount }: Entry['card']) =>
  (ratingAvg * reviewCount + PRIOR_RATING * PRIOR_REVIEWS) / (reviewCount + PRIOR_REVIEWS);

export const amenityBits = (names: readonly Amenity[]): number =>
  names.reduce((bits, name) => bits | (1 << amenities.indexOf(name)), 0);

/** A point on the unit sphere, where comparing distances needs no trigonometry. */
export function vectorOf({ lat, lng }: Point) {
  const [phi, lambda] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  return { x: Math.cos(phi) * Math.cos(lambda), y: Math.cos(phi) * Math.sin(lambda), z: Math.sin(phi) };
}

/** Makes equal strings one string, where parsing gave every stay a copy. */
function shared<Value>(values: Value[]): Value[] {
  const copies = new Map(values.map((value) => [value, value]));
  return values.map((value) => copies.get(value) ?? value);
}

/**
 * Stays laid out for scanning: an array for each thing that a search filters or sorts by. The rest of a stay is
 * left as bytes outside the JavaScript heap, and is parsed only for the few that are shown.
 */
export function tableOf(lines: Buffer) {
  const entries = fromLines(lines);
  const cards = entries.map(({ card }) => card);
  const vectors = cards.map((card) => vectorOf(centreOf(card)));
  const [lineStart, takenStart, taken]: [number[], number[], number[]] = [[0], [0], []];
  for (const entry of entries) {
    lineStart.push(lines.indexOf(NEWLINE, lineStart.at(-1)) + 1);
    takenStart.push(taken.push(...entry.taken));
  }
  return {
    lines,
    lineStart,
    taken,
    takenStart,
    id: cards.map((card) => card.id),
    lat: cards.map((card) => card.approxLat),
    lng: cards.map((card) => card.approxLng),
    x: vectors.map(({ x }) => x),
    y: vectors.map(({ y }) => y),
    z: vectors.map(({ z }) => z),
    dollars: cards.map((card) => toDollars(card.nightlyPrice, card.currency)),
    ratingAvg: cards.map((card) => card.ratingAvg),
    reviewCount: cards.map((card) => card.reviewCount),
    merit: cards.map(meritOf),
    kind: shared(cards.map((card) => card.kind)),
    style: shared(cards.map((card) => card.style)),
    countryCode: shared(cards.map((card) => card.countryCode)),
    timeZone: shared(entries.map((entry) => entry.timeZone)),
    amenityBits: entries.map((entry) => amenityBits(entry.amenities)),
    childrenWelcome: entries.map((entry) => entry.childrenWelcome),
    lgbtqOwned: entries.map((entry) => entry.lgbtqOwned),
    maxGuests: entries.map((entry) => entry.maxGuests),
    minNights: entries.map((entry) => entry.minNights),
    maxNights: entries.map((entry) => entry.maxNights),
    instantBook: entries.map((entry) => entry.instantBook),
    noticeDays: entries.map((entry) => entry.noticeDays),
    sameDayCutoff: entries.map((entry) => entry.sameDayCutoff),
  };
}

export type Table = ReturnType<typeof tableOf>;
export type OfStay<Result> = (table: Table, row: number) => Result;

/** A stay's entry as JSON. It is a copy, so keeping it does not keep the table in memory. */
export const lineOf: OfStay<string> = ({ lines, lineStart }, row) =>
  lines.toString('utf8', lineStart[row], lineStart[row + 1]);

/** Roughly the memory that a table takes. */
export const bytesIn = ({ lines, taken, id }: Table): number =>
  2_000 + lines.length + 8 * taken.length + 240 * id.length;
