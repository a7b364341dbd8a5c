import { isEmpty, type NameIndex } from './nameIndex';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Anything shorter is one letter away from hundreds of names. */
const MIN_LETTERS = 4;

/** The beginnings of names that are one extra, swapped, wrong or missing letter away from `key`. */
export function corrections(names: NameIndex, key: string): string[] {
  const letters = [...key];
  if (letters.length < MIN_LETTERS) return [];

  const found = new Set<string>();
  let head = '';
  for (const [at, letter] of letters.entries()) {
    const rows = names.startingWith(head);
    if (isEmpty(rows)) break;
    const next = letters[at + 1] ?? '';
    const rest = letters.slice(at + 2).join('');
    const keepIfKnown = (tail: string) => {
      if (!isEmpty(names.startingWith(head + tail, rows))) found.add(head + tail);
    };
    keepIfKnown(next + rest);
    keepIfKnown(next + letter + rest);
    for (const other of ALPHABET) {
      keepIfKnown(other + next + rest);
      keepIfKnown(other + letter + next + rest);
    }
    head += letter;
  }
  return [...found];
}
