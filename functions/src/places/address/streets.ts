import { NameType } from '../asset';
import { isTelling, type Mention } from './mentions';
import { beside, covers, isNumber, isPostcode, type Span, type Token } from './tokens';
import { isJoinedStreet, LINKING_WORDS, STREET_CLOSERS, STREET_OPENERS, STREET_OR_SAINT } from './vocabulary';

export interface Street extends Span {
  /** Nothing shows where its name ends, so it may go on beyond the span: "3 Rue Victor Hugo Lyon". */
  openEnded?: boolean;
}

/** The words around a token, as far as the nearest numbers or the edges of its part. */
function runAround(tokens: Token[], at: number): Span {
  const reach = (step: -1 | 1) => {
    let end = at;
    while (beside(tokens, end, step)?.digits === 0) end += step;
    return end;
  };
  return { from: reach(-1), to: reach(1) + 1 };
}

const isHouseNumber = (token?: Token): boolean => isNumber(token) && !isPostcode(token);

const startsLongName = (mentions: Mention[], at: number): boolean =>
  mentions.some(({ from, to }) => from === at && to > at + 1);

/** Whether a street word belongs to a town's name here: "Bury St Edmunds", "Federal Way", "Niigata". */
const isInTownName = (tokens: Token[], mentions: Mention[], at: number): boolean =>
  mentions.some((mention) => {
    const { from, to, towns } = mention;
    if (!covers(mention, at) || towns.every(({ nameType }) => nameType !== NameType.own)) return false;
    const neighbours = [beside(tokens, from, -1), beside(tokens, to - 1, 1)];
    if (to - from > 1) return from < at && !neighbours.some(isHouseNumber);
    return neighbours.every((token) => !token || isPostcode(token));
  });

/** Whether any word from `start` on could be the town, rather than a number or the country. */
function mayHoldTown(tokens: Token[], mentions: Mention[], start: number): boolean {
  const countries = mentions.filter(({ areas }) => areas.some(({ region }) => !region));
  return tokens.some(
    (token, at) => at >= start && isTelling(token) && !countries.some((country) => covers(country, at)),
  );
}

function streetOpenedAt(tokens: Token[], mentions: Mention[], at: number): Street {
  const { to } = runAround(tokens, at);
  // With a number in front, one behind belongs to the town: "12 rue des Archives Paris 4e".
  const endsInHouseNumber =
    isHouseNumber(beside(tokens, to - 1, 1)) && !isHouseNumber(beside(tokens, at, -1));
  if (mayHoldTown(tokens, mentions, to) || endsInHouseNumber) return { from: at, to };

  const firstName = tokens.findIndex(({ word }, position) => position > at && !LINKING_WORDS.has(word));
  return { from: at, to: firstName < 0 ? to : Math.min(to, firstName + 1), openEnded: true };
}

/** Adds the words before a street's last ones, unless the town has to be there: "München Berliner Str. 5". */
function streetEndingIn(tokens: Token[], mentions: Mention[], ending: Span): Street {
  const { from } = runAround(tokens, ending.from);
  const before = beside(tokens, from, -1);
  if (isPostcode(before) && isHouseNumber(beside(tokens, ending.to - 1, 1))) return ending;
  const isWholeRun = isHouseNumber(before) || mayHoldTown(tokens, mentions, ending.to);
  return isWholeRun ? { from, to: ending.to } : ending;
}

/** The stretches of an address that a word such as "road" or "rue" marks as the name of a street. */
export function findStreets(tokens: Token[], mentions: Mention[]): Street[] {
  const streets: Street[] = [];
  for (const [at, { word }] of tokens.entries()) {
    const before = beside(tokens, at, -1);
    const after = beside(tokens, at, 1);
    const followsName =
      !!before && /\D\D/.test(before.word) && !streets.some((street) => covers(street, at - 1));
    const isSaint = word === STREET_OR_SAINT && streets.length > 0 && startsLongName(mentions, at);
    const closes = STREET_CLOSERS.has(word) && followsName && !isSaint;
    // The name goes on in "bis avenue de Paris", but not in "Park Avenue Los Angeles".
    const goesOn =
      !!after && (!closes || (LINKING_WORDS.has(after.word) && !startsLongName(mentions, at + 1)));
    const opens = STREET_OPENERS.has(word) && goesOn;
    const joined = isJoinedStreet(word) && !mentions.some((mention) => covers(mention, at));

    if (joined) streets.push(streetEndingIn(tokens, mentions, { from: at, to: at + 1 }));
    if (!(opens || closes) || isInTownName(tokens, mentions, at)) continue;
    if (closes) streets.push(streetEndingIn(tokens, mentions, { from: at - 1, to: at + 1 }));
    if (opens) streets.push(streetOpenedAt(tokens, mentions, at));
  }
  return streets;
}
