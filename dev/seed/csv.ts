import { parse } from 'csv-parse/sync';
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
import { SetupProblem } from '../servers/prerequisites';
import { diceFrom, type Dice } from './dice';
import { inventDraft, type SampleStay } from './stays';

const REQUIRED = ['city', 'countryCode', 'currency', 'lat', 'lng', 'roomType', 'price'];
const YEAR = 365;
const kinds: Record<string, StayKind> = {
  entirehomeapt: 'entire',
  privateroom: 'private_room',
  sharedroom: 'shared_room',
  hotelroom: 'hotel_room',
};
const answers: Record<string, boolean> = {
  true: true,
  t: true,
  yes: true,
  1: true,
  false: false,
  f: false,
  no: false,
  0: false,
};

const plain = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');
type Cell = (column: string) => string;

function rowsOf(text: string): Cell[] {
  const lines = text.split(/\r\n|\r|\n/);
  const start = lines.findIndex((line) =>
    REQUIRED.every((column) =>
      line
        .split(/[,;\t|]/)
        .map(plain)
        .includes(plain(column)),
    ),
  );
  const delimiter = lines[start]?.match(/[,;\t|]/)?.[0];
  if (!delimiter) throw new SetupProblem(`No row names the columns ${REQUIRED.join(', ')}.`);
  const records = parse<Record<string, string>>(lines.slice(start).join('\n'), {
    delimiter,
    bom: true,
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: (header: string[]) => header.map(plain),
  });
  return records.map(
    (record) => (column) => record[plain(column)]?.normalize('NFC').replace(/\s+/g, ' ').trim() ?? '',
  );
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
function stayOf(cell: Cell, id: string, hostIds: string[], today: StayDate): SampleStay | string {
  const dice = diceFrom(shardOf(id, 2 ** 31));
  const count = (column: string, otherwise: number) => {
    const typed = readAmount(cell(column) || String(otherwise), 0);
    return typed.fault ? NaN : typed.amount;
  };
  const [kind, currency, countryCode] = [
    kinds[plain(cell('roomType'))],
    cell('currency').toUpperCase(),
    cell('countryCode').toUpperCase(),
  ];
  const [minNights, reviews, openNights] = [
    count('minNights', 1),
    count('reviewCount', 0),
    count('availability365', YEAR),
  ];
  const pin = parseCoordinates(`${cell('lat')}; ${cell('lng')}`);
  const instantBook = cell('instantBook') ? answers[plain(cell('instantBook'))] : dice.chance(0.7);

  if (!kind) return 'unknown room type';
  if (!isCurrency(currency)) return 'unknown currency';
  if (!pin || !/^[A-Z]{2}$/.test(countryCode)) return 'unreadable place';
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
    nightlyPrice: cell('price'),
    cleaningFee: cell('cleaningFee'),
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
  rowsOf(text).forEach((cell, index) => {
    const stay = stayOf(
      cell,
      derivedId(String(index), ...['city', 'lat', 'lng'].map(cell).map(plain)).slice(0, 20),
      hostIds,
      today,
    );
    if (typeof stay === 'string') skipped[stay] = (skipped[stay] ?? 0) + 1;
    else stays.push(stay);
  });
  return { stays, skipped };
}
