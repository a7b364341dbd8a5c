import type { Place } from '@domain/search/places';
import type { Atlas } from '../atlas';
import { rankedIds } from '../nameIndex';
import { findMentions, longestMentions } from './mentions';
import { scoreReading } from './reading';
import { findStreets } from './streets';
import { overlap, tokenize } from './tokens';

const MAX_RESULTS = 5;

export function geocode(atlas: Atlas, text: string): Place[] {
  const tokens = tokenize(text);
  const allMentions = findMentions(atlas, tokens);
  const streets = findStreets(tokens, allMentions);
  const mentions = longestMentions(
    allMentions.filter((mention) => !streets.some((street) => overlap(street, mention))),
  );
  const readings = mentions.flatMap((mention) =>
    mention.towns.flatMap((town) => {
      const score = scoreReading(atlas.places, { tokens, streets, mentions }, mention, town);
      return score === null ? [] : [{ id: town.id, score }];
    }),
  );
  return atlas.places.distinct(rankedIds(readings), MAX_RESULTS);
}
