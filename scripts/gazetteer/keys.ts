import { NameType } from '@server/places/asset';
import { toKey, toWords } from '@server/places/words';
import type { Keys } from './entry';

const SYNONYMS = [
  ['saint', 'st', 'sankt', 'sint'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
];

const AIRPORT_CODE = /^[A-Z]{2,4}$/;
/** GeoNames writes its machine transliterations ("dong jing") in lower case. */
const TRANSLITERATION = /^[a-z][^A-Z]*$/;
const LATIN = /^[a-z0-9]/;
/** What people leave off: "Frankfurt am Main", "Halle (Saale)", "Nara-shi", "箱根町". */
const OPTIONAL_ENDING =
  /\s*[(/].*|[ -](am|an der|im|ob der|bei|upon|on|sur|de la|de los)[ -].*|[ -](shi|ku|machi|chō|si)$|(?<=..)[市区町村]$/i;

const STEM_LENGTH = 3;
const MIN_SPELLINGS_OF_COMMON_NAME = 4;
const MAX_WORDS_OF_COMMON_NAME = 2;
const MIN_FRAGMENT_LENGTH = 4;

export function addKey(keys: Keys, key: string, nameType: number): void {
  if (key) keys.set(key, Math.min(nameType, keys.get(key) ?? nameType));
}

function addName(keys: Keys, name: string, nameType: number): void {
  const words = toWords(name);
  addKey(keys, words.join(''), nameType);
  for (const group of SYNONYMS) {
    if (!words.some((word) => group.includes(word))) continue;
    for (const synonym of group) {
      addKey(keys, words.map((word) => (group.includes(word) ? synonym : word)).join(''), nameType);
    }
  }
  const shortName = name.replace(OPTIONAL_ENDING, '');
  if (shortName !== name) addName(keys, shortName, Math.max(nameType, NameType.common));
}

/**
 * GeoNames does not say which other names are in use. A real one (Cologne) comes with many spellings that
 * start alike (Colonia, Colònia), while a nickname stands nearly alone and a ceremonial name is long.
 */
export function keysFor(ownNames: string[], otherNames: string[] = []): Keys {
  const keys: Keys = new Map();
  for (const name of new Set(ownNames)) addName(keys, name, NameType.own);
  const ownKeys = [...keys.keys()];

  const others = otherNames
    .filter((name) => !TRANSLITERATION.test(name) && !ownNames.includes(name))
    .map((name) => ({ name, stem: toKey(name).slice(0, STEM_LENGTH) }));
  const isCommon = (name: string, stem: string) =>
    !LATIN.test(stem) ||
    ownKeys.some((key) => key.startsWith(stem)) ||
    (name.split(' ').length <= MAX_WORDS_OF_COMMON_NAME &&
      others.filter((other) => other.stem === stem).length >= MIN_SPELLINGS_OF_COMMON_NAME);
  for (const { name, stem } of others) {
    if (AIRPORT_CODE.test(name)) addName(keys, name, NameType.code);
    else addName(keys, name, isCommon(name, stem) ? NameType.common : NameType.rare);
  }
  return keys;
}

/** For a place whose other names are all known to be in use. */
export function keysInUse(name: string, otherNames: string[]): Keys {
  const keys = keysFor([name]);
  for (const other of otherNames) addName(keys, other, NameType.common);
  return keys;
}

/** Lets a well-known place be found by a later word of its name. */
export function addFragments(keys: Keys, name: string): void {
  const words = toWords(name);
  for (const [at, word] of words.entries()) {
    if (word.length >= MIN_FRAGMENT_LENGTH) addKey(keys, words.slice(at).join(''), NameType.fragment);
  }
}
