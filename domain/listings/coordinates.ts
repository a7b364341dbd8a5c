import type { Point } from '../geo';
import { pairInLink } from './coordinatesLink';
import { parsePair } from './coordinatesPair';

const MAX_TEXT_LENGTH = 4000;

/** Reads a position that someone pasted, as numbers or as a link to a map. Null when in any doubt. */
export function parseCoordinates(text: string): Point | null {
  return text.length > MAX_TEXT_LENGTH ? null : parsePair(pairInLink(text) ?? text);
}
