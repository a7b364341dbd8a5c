import type { Place } from '@domain/search/places';
import type { Atlas } from '../atlas';
import { rankedIds } from '../nameIndex';
import { findMentions, isStrayCode, longestMentions } from './mentions';
import { scoreReading } from './reading';
import { findStreets } from './streets';
import { overlap, tokenize } from './tokens';

const MAX_RESULTS = 5;
/** Every mention is weighed against every other, and no real address has more. */
const MAX_MENTIONS = 12;

export function geocode(atlas: Atlas, text: string): Place[] {
  const tokens = tokenize(text);
  const allMentions = findMentions(atlas, tokens);
  const streets = findStreets(tokens, allMentions);
  const mentions = longestMentions(
    allMentions.filter(
      (mention) =>
        !streets.some((street) => overlap(street, mention)) && !isStrayCode(tokens, allMentions, mention),
    ),
  ).slice(0, MAX_MENTIONS);
  const readings = mentions.flatMap((mention) =>
    mention.towns.flatMap((town) => {
      const score = scoreReading(atlas.places, { tokens, streets, mentions }, mention, town);
      return score === null ? [] : [{ id: town.id, score }];
    }),
  );
  return rankedIds(readings)
    .slice(0, MAX_RESULTS)
    .map((id) => atlas.places.place(id));
}
