import type { Point } from '../geo';

interface Angle {
  degrees: number;
  /** Known only when a hemisphere is given. */
  axis: keyof Point | null;
}

const MAX_PAIR_LENGTH = 80;

const NUMBER = '(\\d{1,3}(?:[.,]\\d+)?)';
/** O is not a hemisphere here, because it is east in German and west in Spanish and French. */
const HEMISPHERE = '([NSEW])?';
const angleOf = (body: string) => new RegExp(`^${HEMISPHERE} ?([+-])?${body} ?${HEMISPHERE}$`);
const MARKED_ANGLE = angleOf(`${NUMBER}(?: ?°(?: ?${NUMBER}(?: ?'(?: ?${NUMBER}(?: ?")?)?)?)?)?`);
const SPACED_ANGLE = angleOf(`${NUMBER} ${NUMBER}(?: ${NUMBER})?`);

const SEPARATOR = /^ ?[,;/] ?|^ /;
/** "52,52" and "52° 31.2" are far more likely half a position than a whole one. */
const LONE_ANGLE = /^[+-]?\d+(?:,\d+ ?°?| ?° [\d.,]+)$/;

const normalise = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[−‐‑‒–—－]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[，、]/g, ',')
    .replace(/[\s()[\]\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .trim();

function parseAngle(text: string): Angle | null {
  const marked = MARKED_ANGLE.exec(text);
  const found = marked ?? SPACED_ANGLE.exec(text);
  if (!found) return null;

  const [, before, sign, degrees, minutes, seconds, after] = found;
  const hemisphere = before ?? after;
  if ([before, sign, after].filter(Boolean).length > 1 || (!marked && !hemisphere)) return null;

  const parts = [degrees, minutes, seconds].flatMap((part) => (part ? Number(part.replace(',', '.')) : []));
  if (!parts.slice(0, -1).every(Number.isInteger) || parts.slice(1).some((part) => part >= 60)) return null;

  const size = parts.reduce((sum, part, at) => sum + part / 60 ** at, 0);
  const isNegative = size > 0 && /[-SW]/.test(hemisphere ?? sign ?? '');
  return {
    degrees: isNegative ? -size : size,
    axis: hemisphere ? (/[NS]/.test(hemisphere) ? 'lat' : 'lng') : null,
  };
}

function toPoint(first: Angle | null, second: Angle | null): Point | null {
  // One hemisphere alone belongs to half a position: "52 31 N".
  if (!first || !second || !first.axis !== !second.axis) return null;
  const [lat, lng] = first.axis === 'lng' ? [second, first] : [first, second];
  return lat.axis === 'lng' || lng.axis === 'lat' ? null : { lat: lat.degrees, lng: lng.degrees };
}

function readSplitAt(pair: string, at: number): Point | null {
  const [head, tail] = [pair.slice(0, at), pair.slice(at)];
  const canSplit = SEPARATOR.test(tail) || /^\d.*[NSEW]$/.test(head) || /^[NSEW] ?\d/.test(tail);
  return canSplit ? toPoint(parseAngle(head), parseAngle(tail.replace(SEPARATOR, ''))) : null;
}

/**
 * Reads two angles. A comma or a space may lie between them or inside one, so every split is tried, and
 * the text is accepted only if all that make sense agree.
 */
export function parsePair(text: string): Point | null {
  const pair = normalise(text);
  if (pair.length > MAX_PAIR_LENGTH || LONE_ANGLE.test(pair)) return null;

  const [point, ...others] = pair.split('').flatMap((_, at) => readSplitAt(pair, at) ?? []);
  if (!point || others.some(({ lat, lng }) => lat !== point.lat || lng !== point.lng)) return null;
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}
