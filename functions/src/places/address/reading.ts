import { NameType } from '../asset';
import { LIKELY_NAMESAKES, type Match } from '../nameIndex';
import type { PlaceTable } from '../placeTable';
import { isTelling, type Mention } from './mentions';
import type { Street } from './streets';
import { beside, covers, isNumber, isPostcode, type Span, type Token } from './tokens';
import { DIVISION_SUFFIXES, UNIT_WORDS } from './vocabulary';

export interface Address {
  tokens: Token[];
  streets: Street[];
  mentions: Mention[];
}

/** About a city of 200,000, whose name is seldom in an address by chance. */
const WELL_KNOWN_SCORE = 130;

const POINTS = {
  region: 70,
  // A town's own name with its region beats any fame: "Paris, TX".
  ownNameInRegion: 70,
  country: 50,
  surroundingTown: 40,
  postcode: 20,
  looseEdge: -30,
  streetLike: -70,
};

const likeliest = ({ towns }: Mention): Match[] => towns.slice(0, LIKELY_NAMESAKES);

/** What the rest of the address says for and against a town. */
function weighContext(places: PlaceTable, others: Mention[], id: number) {
  const [region, country] = places.areas(id);
  const regions = others.filter(
    ({ areas, localities }) =>
      areas.includes(region) || localities.some((locality) => places.surrounds(locality.id, id)),
  );
  const countries = others.filter(({ areas }) => areas.includes(country));
  const around = others.flatMap((mention) => {
    const town = likeliest(mention).find((other) => places.surrounds(other.id, id));
    return town ? [{ mention, score: town.score }] : [];
  });
  const repeats = others.filter((mention) => likeliest(mention).some((other) => other.id === id));
  const agreeing = [...regions, ...countries, ...repeats, ...around.map(({ mention }) => mention)];
  const namesOtherCountry = others.some(
    (mention) =>
      !agreeing.includes(mention) &&
      mention.areas.some((area) => !area.region && area.names.includes(mention.key)),
  );
  return {
    agreeing,
    inRegion: regions.length > 0,
    inCountry: countries.length > 0,
    surroundingScore: Math.max(0, ...around.map(({ score }) => score)),
    contradicted: namesOtherCountry && regions.length + countries.length === 0,
  };
}

/** Whether words stand where a street without a street word would: "Florida 100", "350 Broadway". */
function isBesideHouseNumber({ tokens, streets }: Address, { from, to }: Span): boolean {
  if (streets.length > 0) return false;
  const number = tokens.find((token, at) => isNumber(token) && !UNIT_WORDS.has(tokens[at - 1]?.word ?? ''));
  if (!number || number.digits > 4) return false;
  const opensPart = !beside(tokens, from - 1, -1);
  return number === beside(tokens, to - 1, 1) || (number === beside(tokens, from, -1) && opensPart);
}

/** How well the address reads with `mention` as its town, or null when it cannot be read that way. */
export function scoreReading(
  places: PlaceTable,
  address: Address,
  mention: Mention,
  town: Match,
): number | null {
  const { tokens, streets, mentions } = address;
  const others = mentions.filter((other) => other !== mention && !isBesideHouseNumber(address, other));
  const { agreeing, inRegion, inCountry, surroundingScore, contradicted } = weighContext(
    places,
    others,
    town.id,
  );
  if (contradicted) return null;

  const understood = [mention, ...agreeing, ...streets];
  const isLoose = (token: Token | undefined, at: number) =>
    !!token && isTelling(token) && !understood.some((span) => covers(span, at));
  const hasLooseWords = tokens.some(isLoose);
  const located = inRegion || surroundingScore > 0;
  const wellKnown = town.score >= WELL_KNOWN_SCORE;

  // "Texas" and "Mexico" are areas, unless the address places a town of that name: "Mexico, Missouri".
  const areas = mention.areas.filter(({ names }) => names.includes(mention.key));
  if (areas.length > 0 && !located) {
    const [region, country] = places.areas(town.id);
    const isNamesake =
      town.nameType === NameType.own && (areas.includes(country) || (wellKnown && !hasLooseWords));
    if (!areas.includes(region) && !isNamesake) return null;
  }

  const streetLike = hasLooseWords && isBesideHouseNumber(address, mention);
  const before = beside(tokens, mention.from, -1);
  const after = beside(tokens, mention.to - 1, 1);
  const byPostcode = isPostcode(before) || isPostcode(after);
  if (streetLike && !(byPostcode && (wellKnown || located || inCountry))) return null;

  // An unknown word right next to the name suggests a longer name that we do not know: "Zork Springs".
  const endsStreet = streets.some(({ openEnded, from }) => openEnded && tokens[from]?.part === before?.part);
  const endsDivision = DIVISION_SUFFIXES.has(mention.key.slice(-1));
  const looseEdge =
    (!endsStreet && isLoose(before, mention.from - 1)) || (!endsDivision && isLoose(after, mention.to));
  if (looseEdge && !wellKnown && !located) return null;

  return (
    // The smaller of two places that agree is the better answer, so it takes over the larger one's score.
    Math.max(town.score, surroundingScore) +
    (surroundingScore > 0 ? POINTS.surroundingTown : 0) +
    (inRegion ? POINTS.region : 0) +
    (inRegion && town.nameType === NameType.own ? POINTS.ownNameInRegion : 0) +
    (inCountry ? POINTS.country : 0) +
    (byPostcode ? POINTS.postcode : 0) +
    (looseEdge ? POINTS.looseEdge : 0) +
    (streetLike ? POINTS.streetLike : 0)
  );
}
