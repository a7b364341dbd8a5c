import type { Place } from '@domain/search/places';
import { NameType, type Area } from './asset';
import type { Atlas } from './atlas';
import { LIKELY_NAMESAKES, MAX_NAMESAKES, rankedIds, type Match } from './nameIndex';
import { corrections } from './typos';
import { toWords } from './words';

const MAX_RESULTS = 8;
const MAX_TEXT_LENGTH = 200;

/** A place can match under many names, so it takes several times the rows to fill the list. */
const PREFIX_ROWS = 64;
const ROWS_PER_GUESS = 8;

const WHOLE_NAME_POINTS_PER_BYTE = 9;
const MAX_WHOLE_NAME_POINTS = 36;
const NEIGHBOUR_PENALTY = 10;

/**
 * Three letters are more likely the start of Berlin than all of some village, while a longer name is
 * likely meant in full. Counting bytes lets two Chinese characters say as much as six letters.
 */
const wholeNamePoints = (key: string): number =>
  Math.min(MAX_WHOLE_NAME_POINTS, Math.max(0, Buffer.byteLength(key) - 2) * WHOLE_NAME_POINTS_PER_BYTE);

const rescored = (matches: Match[], points: number): Match[] =>
  matches.map((match) => ({ ...match, score: match.score + points }));

function byName({ names }: Atlas, key: string, wholeRows = MAX_RESULTS, prefixRows = PREFIX_ROWS): Match[] {
  const whole = rescored(names.best(names.named(key), wholeRows), wholeNamePoints(key));
  const begun = names.best(names.startingWith(key), prefixRows);
  return [...whole, ...begun.filter(({ nameType }) => nameType !== NameType.code)];
}

/** Whether the text names one or more of the areas, the last of them perhaps half typed. */
const spells = (text: string, areas: Area[]): boolean =>
  areas.some((area) => {
    const fits = (key: string) =>
      key.startsWith(text) ||
      (text.startsWith(key) &&
        spells(
          text.slice(key.length),
          areas.filter((other) => other !== area),
        ));
    return area.names.some(fits) || area.codes.some(fits);
  });

/** The matches that lie in the region or country, or by the larger place, that the qualifier names. */
function qualified({ names, places }: Atlas, matches: Match[], qualifier: string[]): Match[] {
  if (matches.length === 0 || qualifier.length === 0) return matches;

  const text = qualifier.join('');
  const larger = qualifier.flatMap((_, last) => {
    const name = qualifier.slice(0, last + 1).join('');
    const rest = text.slice(name.length);
    const rows = rest ? names.named(name) : names.startingWith(name);
    return names.best(rows, LIKELY_NAMESAKES).filter(({ id }) => spells(rest, places.areas(id)));
  });
  return matches.flatMap((match) => {
    if (places.is(match.id, 'country')) return [];
    if (spells(text, places.areas(match.id))) return [match];
    return larger.some(({ id }) => places.surrounds(id, match.id))
      ? rescored([match], -NEIGHBOUR_PENALTY)
      : [];
  });
}

/** A match on a rare name looks like a mistake (Dayton for "venice"), so it must be the best to be shown. */
function withoutObscure(matches: Match[]): Match[] {
  const bestScore = matches.reduce((best, { score }) => Math.max(best, score), -Infinity);
  return matches.filter(({ nameType, score }) => nameType !== NameType.rare || score === bestScore);
}

export function findPlaces(atlas: Atlas, text: string): Place[] {
  const typed = text.slice(0, MAX_TEXT_LENGTH);
  const words = toWords(typed);
  if (words.length === 0) return [];

  const keyOfFirst = (count: number) => words.slice(0, count).join('');
  const comma = toWords(typed.replace(/,.*/s, '')).length;
  const matches = byName(atlas, keyOfFirst(words.length));
  for (let split = 1; split < words.length; split++) {
    const found = qualified(atlas, byName(atlas, keyOfFirst(split), MAX_NAMESAKES), words.slice(split));
    // Without a comma, "san fr" is San Francisco before it is anything in France.
    matches.push(...rescored(found, split === comma ? 0 : -MAX_WHOLE_NAME_POINTS));
  }
  if (matches.length === 0) {
    const guesses = corrections(atlas.names, keyOfFirst(comma)).flatMap((guess) =>
      byName(atlas, guess, ROWS_PER_GUESS, ROWS_PER_GUESS),
    );
    matches.push(...qualified(atlas, guesses, words.slice(comma)));
  }
  return atlas.places.distinct(rankedIds(withoutObscure(matches)), MAX_RESULTS);
}
