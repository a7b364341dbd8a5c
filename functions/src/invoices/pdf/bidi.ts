/**
 * As much of the Unicode bidirectional algorithm (UAX #9) as names, addresses and amounts need. Explicit
 * embeddings and isolates are ignored. Text at an odd level runs from right to left.
 */

type Direction = 'ltr' | 'rtl';
type Kind = Direction | 'number' | 'neutral';

const RIGHT_TO_LEFT_SCRIPT = /^[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const RIGHT_TO_LEFT_SIGN = /^[\u200F\u061B\u061F\u0640]/;
const OPENING = '([{<«‹';
const CLOSING = ')]}>»›';

export const isInRightToLeftScript = (text: string): boolean => RIGHT_TO_LEFT_SCRIPT.test(text);
export const isRightToLeft = (level: number): boolean => level % 2 === 1;
export const mirrored = (sign: string): string =>
  CLOSING[OPENING.indexOf(sign)] ?? OPENING[CLOSING.indexOf(sign)] ?? sign;

function kindOf(letter: string): Kind {
  if (/^\p{Nd}/u.test(letter)) return 'number';
  if (isInRightToLeftScript(letter) || RIGHT_TO_LEFT_SIGN.test(letter)) return 'rtl';
  return /^[\p{L}\u200E]/u.test(letter) ? 'ltr' : 'neutral';
}

/** Separators within a number, and units next to it, move with its digits. */
function kindsOf(letters: string[]): Kind[] {
  const kinds = letters.map(kindOf);
  return letters.map((letter, index) => {
    const digitsAround = [kinds[index - 1], kinds[index + 1]].filter((kind) => kind === 'number').length;
    const isSeparator = digitsAround === 2 && /[-+.,:/\u00A0\u202F\u066B\u066C]/.test(letter);
    const isUnit = digitsAround > 0 && /[\p{Sc}%#°]/u.test(letter);
    return isSeparator || isUnit ? 'number' : kindOf(letter);
  });
}

/** Both brackets of a pair take the same direction, so that they still face each other. */
function resolveBrackets(letters: string[], directions: (Direction | undefined)[], base: Direction): void {
  letters.forEach((letter, open) => {
    const close = /[([{]/.test(letter) ? letters.indexOf(mirrored(letter), open) : -1;
    const inside = close < 0 ? [] : directions.slice(open, close).filter(Boolean);
    if (inside.length === 0) return;
    const direction = inside.includes(base) ? base : (directions.slice(0, open).findLast(Boolean) ?? base);
    directions[open] = directions[close] = direction;
  });
}

/** The level of each letter of a paragraph, whose direction is that of its first word. */
export function levelsOf(letters: string[]): number[] {
  const kinds = kindsOf(letters);
  if (!kinds.includes('rtl')) return kinds.map(() => 0);
  const base = kinds.find((kind) => kind === 'ltr' || kind === 'rtl') ?? 'ltr';

  let ofLastWord = base;
  const directions = kinds.map((kind) => {
    if (kind === 'ltr' || kind === 'rtl') ofLastWord = kind;
    return kind === 'neutral' ? undefined : ofLastWord;
  });
  resolveBrackets(letters, directions, base);

  return directions.map((_, index) => {
    const before = directions.slice(0, index + 1).findLast(Boolean) ?? base;
    const after = directions.slice(index).find(Boolean) ?? base;
    const direction = before === after ? before : base;
    if (direction === 'rtl') return kinds[index] === 'number' ? 2 : 1;
    return base === 'rtl' ? 2 : 0;
  });
}

/** Puts the pieces of one line in the order in which they appear from left to right. */
export function inVisualOrder<Piece extends { level: number }>(pieces: Piece[]): Piece[] {
  return [2, 1].reduce((line, level) => {
    const reordered: Piece[] = [];
    let stretchStart = 0;
    for (const piece of line) {
      if (piece.level >= level) reordered.splice(stretchStart, 0, piece);
      else stretchStart = reordered.push(piece);
    }
    return reordered;
  }, pieces);
}
