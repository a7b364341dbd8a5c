import { toWords, wordSet } from './words';

/** The ways to read what was typed into the place search. */
export interface Query {
  /** All of it, as one name. */
  key: string;
  /** The name without some of the words around it: the Ibiza of "isla de Ibiza". */
  cores: string[];
  /** As a name and where that lies: "Paris, Texas". */
  splits: { before: string[]; after: string[]; atComma: boolean }[];
}

const MAX_WORDS = 8;

const PADDING = wordSet(`
  the in near of downtown central city centre center old town island islands isle
  el la los las de del en cerca centro ciudad isla islas
  le les du près ville île îles
  der die das bei nahe zentrum innenstadt altstadt stadt insel inseln
`);

const isPadding = (word: string): boolean => PADDING.has(word) || /^\d/.test(word);

function coresOf(words: string[]): string[] {
  const first = words.findIndex((word) => !isPadding(word));
  const last = words.findLastIndex((word) => !isPadding(word));
  const cores: string[] = [];
  for (let from = 0; from <= first; from++) {
    for (let to = last + 1; to <= words.length; to++) {
      if (to - from < words.length) cores.push(words.slice(from, to).join(''));
    }
  }
  return cores;
}

export function parseQuery(text: string): Query {
  const words = toWords(text).slice(0, MAX_WORDS);
  const comma = toWords(text.replace(/,.*/s, '')).length;
  const splits = words.map((_, at) => ({
    before: words.slice(0, at),
    after: words.slice(at),
    atComma: at === comma,
  }));
  return { key: words.join(''), cores: coresOf(words), splits: splits.slice(1) };
}
