import type { Place } from '@domain/search/places';
import { NameType, type Area } from './asset';
import type { Atlas } from './atlas';
import { rankedIds, type Match } from './nameIndex';
import { corrections } from './typos';
import { toWords } from './words';

const MAX_RESULTS = 8;
const MAX_TEXT_LENGTH = 200;

/** A place can match under many names, so it takes several times the rows to fill the list. */
const PREFIX_ROWS = 64;
const NAMESAKE_ROWS = 300;

const WHOLE_NAME_POINTS_PER_BYTE = 9;
const MAX_WHOLE_NAME_POINTS = 36;
const NEIGHBOUR_PENALTY = 10;
const SURROUNDING_PLACES = 3;

/**
 * Three letters are more likely the start of Berlin than all of some village, while a longer name is
 * likely meant in full. Counting bytes lets two Chinese characters say as much as six letters.
 */
const wholeNamePoints = (key: string): number =>
  Math.min(MAX_WHOLE_NAME_POINTS, Math.max(0, Buffer.byteLength(key) - 2) * WHOLE_NAME_POINTS_PER_BYTE);

function byName({ names }: Atlas, key: string, namesakes = MAX_RESULTS): Match[] {
  const points = wholeNamePoints(key);
  const whole = names
    .best(names.named(key), namesakes)
    .map((match) => ({ ...match, score: match.score + points }));
  const begun = names.best(names.startingWith(key), PREFIX_ROWS);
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

/** Places called `key` in the region or country, or by the larger place, that the qualifier names. */
function byQualifiedName(atlas: Atlas, key: string, qualifier: string[]): Match[] {
  const { names, places } = atlas;
  const namesakes = byName(atlas, key, NAMESAKE_ROWS).filter(({ id }) => !places.is(id, 'country'));
  if (namesakes.length === 0) return [];

  const text = qualifier.join('');
  const larger = qualifier.flatMap((_, last) => {
    const name = qualifier.slice(0, last + 1).join('');
    const rest = text.slice(name.length);
    const rows = rest ? names.named(name) : names.startingWith(name);
    return names.best(rows, SURROUNDING_PLACES).filter(({ id }) => spells(rest, places.areas(id)));
  });
  return namesakes.flatMap((match) => {
    if (spells(text, places.areas(match.id))) return [match];
    const isNeighbour = larger.some(({ id }) => places.surrounds(id, match.id));
    return isNeighbour ? [{ ...match, score: match.score - NEIGHBOUR_PENALTY }] : [];
  });
}

export function findPlaces(atlas: Atlas, text: string): Place[] {
  const typed = text.slice(0, MAX_TEXT_LENGTH);
  const words = toWords(typed);
  const key = words.join('');
  if (!key) return [];

  const matches = byName(atlas, key);
  const wordsBeforeComma = toWords(typed.replace(/,.*/s, '')).length;
  for (let split = 1; split < words.length; split++) {
    // Without a comma, "san fr" is San Francisco before it is anything in France.
    const doubt = split === wordsBeforeComma ? 0 : MAX_WHOLE_NAME_POINTS;
    for (const match of byQualifiedName(atlas, words.slice(0, split).join(''), words.slice(split))) {
      matches.push({ ...match, score: match.score - doubt });
    }
  }
  const found =
    matches.length > 0 ? matches : corrections(atlas.names, key).flatMap((guess) => byName(atlas, guess));
  return atlas.places.distinct(rankedIds(found), MAX_RESULTS);
}
