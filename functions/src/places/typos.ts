import { isEmpty, type NameIndex, type Rows } from './nameIndex';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Anything shorter is that many slips away from hundreds of names. */
const LETTERS_PER_SLIP = 4;

/** The beginnings of names that are at most `slips` extra, swapped, wrong or missing letters away from `key`. */
export function corrections(names: NameIndex, key: string, slips = 1): string[] {
  if ([...key].length < LETTERS_PER_SLIP * slips) return [];

  const found = new Set<string>();

  function follow(head: string, tail: string, slipsLeft: number, within?: Rows): void {
    const isSettled = slipsLeft === 0 || tail === '';
    const rows = names.startingWith(isSettled ? head + tail : head, within);
    if (isEmpty(rows)) return;
    if (isSettled) {
      found.add(head + tail);
      return;
    }
    const [letter = '', next = ''] = tail;
    const rest = tail.slice(letter.length);
    const mend = (letters: string, after: string) => follow(head + letters, after, slipsLeft - 1, rows);
    follow(head + letter, rest, slipsLeft, rows);
    // Few people get the first letter wrong and another too, and allowing for it doubles the work.
    if (head === '' && slipsLeft > 1) return;
    mend('', rest);
    mend(next + letter, rest.slice(next.length));
    for (const other of ALPHABET) {
      mend(other, rest);
      mend(other, tail);
    }
  }

  follow('', key, slips);
  return [...found];
}
