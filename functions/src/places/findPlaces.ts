import type { Place } from '@domain/search/places';
import { NameType, type Area } from './asset';
import type { Atlas } from './atlas';
import { LIKELY_NAMESAKES, MAX_NAMESAKES, rankedIds, type Match } from './nameIndex';
import { parseQuery, type Query } from './query';
import { corrections } from './typos';

const MAX_RESULTS = 8;

/** A place can match under many names, so it takes several times the rows to fill the list. */
const PREFIX_ROWS = 64;
const ROWS_PER_GUESS = 8;

/** Without a comma, only this many words at the end are tried as the whereabouts of a misspelt name. */
const MAX_QUALIFIER_WORDS = 2;

const WHOLE_NAME_POINTS_PER_BYTE = 9;
const MAX_WHOLE_NAME_POINTS = 36;
const NEIGHBOUR_PENALTY = 10;
const SLIP_PENALTY = 2 * MAX_WHOLE_NAME_POINTS;
/** A loose reading fits some village by chance, so it counts only for about a city named in full. */
const MIN_GUESSED_SCORE = 140;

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

/** Places whose whole name is `key`. */
const namedExactly = (atlas: Atlas, key: string): Match[] =>
  byName(atlas, key, MAX_NAMESAKES, 0).filter(({ nameType }) => nameType <= NameType.common);

const byCorrectedName = (atlas: Atlas, key: string, slips?: number): Match[] =>
  corrections(atlas.names, key, slips).flatMap((guess) =>
    byName(atlas, guess, ROWS_PER_GUESS, ROWS_PER_GUESS),
  );

const wellKnown = (matches: Match[]): Match[] => matches.filter(({ score }) => score >= MIN_GUESSED_SCORE);

function asTyped(atlas: Atlas, { key, cores, splits }: Query): Match[] {
  return [
    ...byName(atlas, key),
    ...cores.flatMap((core) => rescored(wellKnown(namedExactly(atlas, core)), -MAX_WHOLE_NAME_POINTS)),
    ...splits.flatMap(({ before, after, atComma }) => {
      const nameFirst = qualified(atlas, byName(atlas, before.join(''), MAX_NAMESAKES), after);
      // Without a comma, "san fr" is San Francisco before it is anything in France.
      return rescored(nameFirst, atComma ? 0 : -MAX_WHOLE_NAME_POINTS);
    }),
  ];
}

/** Ever looser readings, for a text that matches nothing as it stands. */
const GUESSES: ((atlas: Atlas, query: Query) => Match[])[] = [
  // "Spain Barcelona"
  (atlas, { splits }) =>
    splits.flatMap(({ before, after }) =>
      qualified(atlas, byName(atlas, after.join(''), MAX_NAMESAKES), before),
    ),
  // "Barcelnoa"
  (atlas, { key }) => byCorrectedName(atlas, key),
  // "Barcelnoa Spain", "Barcelona Spian"
  (atlas, { splits }) =>
    splits
      .filter(({ atComma, after }) => atComma || after.length <= MAX_QUALIFIER_WORDS)
      .flatMap(({ before, after }) => {
        const named = namedExactly(atlas, before.join(''));
        return [
          ...qualified(atlas, byCorrectedName(atlas, before.join('')), after),
          ...corrections(atlas.names, after.join('')).flatMap((guess) => qualified(atlas, named, [guess])),
        ];
      }),
  // "Barselonna"
  (atlas, { key }) => wellKnown(byCorrectedName(atlas, key, 2)),
  // "Sagrada Família Barcelona"
  (atlas, { splits }) =>
    splits.flatMap(({ before, after }) =>
      wellKnown([before, after].flatMap((words) => namedExactly(atlas, words.join('')))),
    ),
];

export function findPlaces(atlas: Atlas, text: string): Place[] {
  const query = parseQuery(text);
  if (!query.key) return [];

  let matches = asTyped(atlas, query);
  // "Tornto" begins a foreign spelling of Thornton, but is more likely a slip.
  if (matches.length > 0 && matches.every(({ nameType }) => nameType !== NameType.own)) {
    matches.push(...rescored(wellKnown(byCorrectedName(atlas, query.key)), -SLIP_PENALTY));
  }
  for (const guess of GUESSES) if (matches.length === 0) matches = guess(atlas, query);
  return atlas.places.distinct(rankedIds(withoutObscure(matches)), MAX_RESULTS);
}
