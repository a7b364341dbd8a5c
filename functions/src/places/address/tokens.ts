import { toWords } from '../words';

export interface Token {
  word: string;
  /** Which part of the address it is in. Commas and line breaks end a part. */
  part: number;
  /** How many digits it has, which tells words, house numbers and postcodes apart. */
  digits: number;
}

/** Tokens from the first up to but without the last. */
export interface Span {
  from: number;
  to: number;
}

const MAX_ADDRESS_LENGTH = 400;
const MIN_POSTCODE_DIGITS = 4;

const PART_BREAK = /[,;|()\n\r，、،]|\s[-–—]\s/;
const HYPHEN_IN_NUMBER = /(?<=\d)[-‐−ー](?=\d{3})/g;
/** As in Greece, Sweden and Czechia: "847 02". */
const SPACE_IN_POSTCODE = /(?<=\b\d{3}) (?=\d\d\b)/g;
/** British addresses seldom name the country, and most of their towns have namesakes overseas. */
const BRITISH_POSTCODE = /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b/gi;
const CALLE_ABBREVIATION = /\bc\/(?!o\b)/gi;

/** Japanese and Chinese have no spaces, so a name may start at any character. */
const UNSPACED_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]/gu;

export const isUnspaced = ({ word }: Token): boolean => word.search(UNSPACED_CHARACTER) === 0;
export const isPostcode = (token?: Token): boolean => !!token && token.digits >= MIN_POSTCODE_DIGITS;
export const isNumber = (token?: Token): boolean => !!token && token.digits > 0;

export const covers = ({ from, to }: Span, at: number): boolean => from <= at && at < to;
export const overlap = (a: Span, b: Span): boolean => a.from < b.to && b.from < a.to;

/** The token one step before (-1) or after (1) another, unless its part ends there. */
export function beside(tokens: Token[], at: number, step: -1 | 1): Token | undefined {
  const other = tokens[at + step];
  return other?.part === tokens[at]?.part ? other : undefined;
}

export const tokenize = (address: string): Token[] =>
  address
    .normalize('NFKC')
    .slice(0, MAX_ADDRESS_LENGTH)
    .replace(HYPHEN_IN_NUMBER, '')
    .replace(SPACE_IN_POSTCODE, '')
    .replace(BRITISH_POSTCODE, '$& GB,')
    .replace(CALLE_ABBREVIATION, 'calle ')
    .replace(UNSPACED_CHARACTER, '_$&_')
    .split(PART_BREAK)
    .flatMap((text, part) =>
      toWords(text).map((word) => ({ word, part, digits: word.replace(/\D/g, '').length })),
    );
