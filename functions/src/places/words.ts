/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
  ヶ: 'ケ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Accents and the optional vowels of Hebrew and Arabic. Marks in other scripts are part of the spelling. */
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const APOSTROPHE = /['`´‘’ʻʼʾʿ]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** The words of a text, without case, accents or punctuation. */
export const toWords = (text: string): string[] =>
  text
    .replace(APOSTROPHE, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(WORD) ?? [];

/** What a name is filed under. It has no spaces, so "Newyork" and "New York" are one name. */
export const toKey = (text: string): string => toWords(text).join('');

export const wordSet = (list: string): ReadonlySet<string> => new Set(toWords(list));
