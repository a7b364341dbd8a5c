import { NameType, type Area } from '../asset';
import type { Atlas } from '../atlas';
import { MAX_NAMESAKES, type Match } from '../nameIndex';
import { beside, isNumber, isUnspaced, type Span, type Token } from './tokens';
import { FILLER_WORDS } from './vocabulary';

/** Words of an address that are the name of some town, locality, region or country. */
export interface Mention extends Span {
  key: string;
  towns: Match[];
  localities: Match[];
  areas: Area[];
}

const MAX_NAME_TOKENS = 8;

/** Whether a token could be all or part of a town's name, unlike a number, an initial or "floor". */
export const isTelling = (token: Token): boolean =>
  !isNumber(token) && !FILLER_WORDS.has(token.word) && (token.word.length > 2 || isUnspaced(token));

export function findMentions({ names, places, areas }: Atlas, tokens: Token[]): Mention[] {
  const placesNamed = (key: string) =>
    names.best(names.named(key), MAX_NAMESAKES).filter(({ nameType }) => nameType < NameType.fragment);

  return tokens.flatMap((first, from) => {
    const mentions: Mention[] = [];
    let key = '';
    let telling = false;
    for (const [offset, token] of tokens.slice(from, from + MAX_NAME_TOKENS).entries()) {
      if (token.part !== first.part || isNumber(token)) break;
      key += token.word;
      telling ||= isTelling(token) || (offset > 0 && !FILLER_WORDS.has(token.word) && key.length > 3);
      const named = telling && key.length > 1 ? placesNamed(key) : [];
      const towns = named.filter(({ id }) => places.isSettlement(id));
      const localities = named.filter(({ id }) => places.is(id, 'locality'));
      mentions.push({ from, to: from + offset + 1, key, towns, localities, areas: areas.get(key) ?? [] });
    }
    return mentions.filter(
      (mention) => mention.towns.length + mention.localities.length + mention.areas.length > 0,
    );
  });
}

/** Leaves out names inside longer ones: the York of New York, the 京都 of 東京都. */
export const longestMentions = (mentions: Mention[]): Mention[] =>
  mentions.filter(
    (inner) => !mentions.some((outer) => outer !== inner && outer.from <= inner.from && inner.to <= outer.to),
  );

/** A region's code is followed by a number or a country at most. In "1012 NY Amsterdam" it is no code. */
export function isStrayCode(
  tokens: Token[],
  mentions: Mention[],
  { key, to, towns, localities, areas }: Mention,
): boolean {
  if (towns.length + localities.length > 0 || areas.some(({ names }) => names.includes(key))) return false;
  const isBeforeWord = beside(tokens, to - 1, 1)?.digits === 0;
  return isBeforeWord && !mentions.some((next) => next.from === to && next.areas.length > 0);
}
