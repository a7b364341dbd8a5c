import { mergeRanges, plusDays, type StayDate } from '@domain/dates';
import { limits } from '@domain/limits';
import type { CalendarBlock } from '@domain/listings/calendar';
import type { StayKind } from '@domain/listings/catalogue';
import { parseCoordinates } from '@domain/listings/coordinates';
import { faultsOf, type Draft } from '@domain/listings/draft';
import { NO_REPUTATION } from '@domain/listings/listing';
import { isCurrency } from '@domain/money/currencies';
import { readAmount } from '@domain/money/typed';
import { derivedId, shardOf } from '@server/core/ids';
import { plain, rowsOf, type Cell } from './csvRows';
import { diceFrom, type Dice } from './dice';
import { inventDraft, type SampleStay } from './stays';

const REQUIRED = ['city', 'countryCode', 'currency', 'lat', 'lng', 'roomType', 'price'];
const YEAR = 365;
const kinds = new Map<string, StayKind>([
  ['entirehomeapt', 'entire'],
  ['privateroom', 'private_room'],
  ['sharedroom', 'shared_room'],
  ['hotelroom', 'hotel_room'],
]);
const answers = new Map([
  ...['true', 't', 'yes', '1'].map((word) => [word, true] as const),
  ...['false', 'f', 'no', '0'].map((word) => [word, false] as const),
]);

const withoutExponent = (text: string) =>
  /^[+-]?\d+([.,]\d+)?e[+-]?\d+$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;

/** Alone, 1,429 could be a fraction. The row's latitude shows which mark this file uses for those. */
function figureIn(cell: Cell, column: string): string {
  const figure = withoutExponent(cell(column));
  const decimalMark = /\d([.,])\d/.exec(cell('lat'))?.[1];
  const mark = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/.exec(figure)?.[1];
  return mark && decimalMark && mark !== decimalMark ? figure.replace(mark, '') : figure;
}

/** Up to three stretches, at random, that add up to the nights that are not open. */
function inventBlocks(dice: Dice, openNights: number, today: StayDate): CalendarBlock[] {
  const marks = (most: number) => [0, 0, 0].map(() => dice.whole(0, most)).sort((a, b) => a - b);
  const closed = [0, ...marks(YEAR - openNights).slice(1), YEAR - openNights];
  const ranges = marks(openNights).map((openBefore, index) => ({
    startDate: plusDays(today, openBefore + (closed[index] ?? 0)),
    endDate: plusDays(today, openBefore + (closed[index + 1] ?? 0)),
  }));
  return mergeRanges(ranges.filter((range) => range.startDate < range.endDate)).map((range) => ({
    ...range,
    reason: 'host',
  }));
}

/** Gives the stay, or the reason why the row cannot be one. */
function stayOf(
  cell: Cell,
  seen: Map<string, number>,
  hostIds: string[],
  today: StayDate,
): SampleStay | string {
  const pin = parseCoordinates(['lat', 'lng'].map(cell).map(withoutExponent).join('; '));
  if (!pin) return 'unreadable place';
  // The id comes from the place and not from the row's number, so a file that was saved again adds nothing twice.
  const place = `${pin.lat.toFixed(7)} ${pin.lng.toFixed(7)}`;
  seen.set(place, (seen.get(place) ?? 0) + 1);
  const id = derivedId(place, String(seen.get(place))).slice(0, 20);
  const dice = diceFrom(shardOf(id, 2 ** 31));
  const count = (column: string, otherwise: number) => {
    const typed = readAmount(figureIn(cell, column) || String(otherwise), 0);
    return typed.fault ? NaN : typed.amount;
  };
  const [kind, currency, countryCode] = [
    kinds.get(plain(cell('roomType'))),
    cell('currency').toUpperCase(),
    cell('countryCode').toUpperCase(),
  ];
  const [minNights, reviews, openNights] = [
    count('minNights', 1),
    count('reviewCount', 0),
    count('availability365', YEAR),
  ];
  const instantBook = cell('instantBook') ? answers.get(plain(cell('instantBook'))) : dice.chance(0.7);

  if (!kind) return 'unknown room type';
  if (!isCurrency(currency)) return 'unknown currency';
  if (!/^[A-Z]{2}$/.test(countryCode)) return 'unreadable place';
  if (instantBook === undefined) return 'instantBook is neither true nor false';
  if (!(minNights >= 1 && reviews >= 0 && openNights <= YEAR)) return 'unreadable count';
  if (minNights > limits.nights) return `shortest stay over ${limits.nights} nights`;

  const invented = inventDraft(dice, kind, { pin, countryCode, city: cell('city') });
  const district = cell('neighbourhood');
  const draft: Draft = {
    ...invented,
    currency,
    minNights,
    instantBook,
    title: (district ? `${invented.title}, ${district}` : invented.title).slice(0, limits.title),
    tips: invented.tips.slice(0, 1),
    nightlyPrice: figureIn(cell, 'price'),
    cleaningFee: figureIn(cell, 'cleaningFee'),
    taxPercent: '',
    maxNights: limits.nights,
  };
  const [fault] = faultsOf(draft);
  if (fault) return `${fault.field}: ${fault.problem.replace(/_/g, ' ')}`;

  const fives = Math.round(reviews * Math.sqrt(dice.fraction()));
  const threes = dice.whole(0, Math.floor((reviews - fives) / 2));
  const reputation = { ...NO_REPUTATION, ratingCounts: [0, 0, threes, reviews - fives - threes, fives] };
  return {
    id,
    hostId: dice.oneOf(hostIds),
    draft,
    reputation,
    blocks: inventBlocks(dice, openNights, today),
  };
}

export function staysInCsv(text: string, hostIds: string[], today: StayDate) {
  const stays: SampleStay[] = [];
  const skipped: Record<string, number> = {};
  const seen = new Map<string, number>();
  for (const cell of rowsOf(text, REQUIRED)) {
    const stay = cell ? stayOf(cell, seen, hostIds, today) : 'more cells than columns';
    if (typeof stay === 'string') skipped[stay] = (skipped[stay] ?? 0) + 1;
    else stays.push(stay);
  }
  return { stays, skipped };
}
