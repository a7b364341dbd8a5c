import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nightsBetween } from '@domain/dates';
import { contentOf, faultsOf } from '@domain/listings/draft';
import { sumOf } from '@domain/money/amounts';
import { draftSchema } from '@domain/operations/hosting';
import { SetupProblem } from '../servers/prerequisites';
import { staysInCsv } from './csv';

const HEADER =
  'city,countryCode,currency,lat,lng,roomType,price,minNights,reviewCount,availability365,instantBook';
const LISBON = 'Lisbon,PT,EUR,38.7139,-9.1394,Private room,48,2,17,120,true';
const PHUKET = 'Phuket,TH,THB,7.8961,98.2966,Entire home/apt,1450,1,0,365,false';
const file = (...rows) => [HEADER, ...rows].join('\n');
const CLEAN = file(LISBON, PHUKET);
const CONTINENTAL = CLEAN.replaceAll(',', ';').replaceAll('.', ',');

const load = (text) => staysInCsv(text, ['host'], '2031-01-01');
const meaningOf = (text) => load(text).stays.map(({ draft, ...stay }) => ({ ...stay, ...contentOf(draft) }));

test('a row becomes a stay with its price, place and open nights', () => {
  const [lisbon, phuket] = meaningOf(CLEAN);
  expect(lisbon).toMatchObject({ kind: 'private_room', nightlyPrice: 4_800, lat: 38.7139, lng: -9.1394 });
  expect(sumOf(lisbon.blocks, ({ startDate, endDate }) => nightsBetween(startDate, endDate))).toBe(245);
  expect(phuket).toMatchObject({ kind: 'entire', nightlyPrice: 145_000, instantBook: false, blocks: [] });
});

test.each([
  ['a byte order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['a title above the header', `Stays "2031\n\n${CLEAN}`],
  ['a row of units below it', file(',,,deg,deg,,per night', LISBON, PHUKET)],
  ['semicolons and decimal commas', CONTINENTAL],
  ['a comma for thousands', CLEAN.replace('1450', '"1,450"')],
  ['a point for thousands', CONTINENTAL.replace('1450', '1.450')],
  ['exponents', CLEAN.replace('38.7139', '3.87139E+01').replace('1450', '1.45e3')],
  ['full-width letters and digits', CLEAN.replace('Lisbon', 'Ｌｉｓｂｏｎ').replace('38', '３８')],
])('a file with %s gives the same stays under the same ids', (_, text) => {
  expect(meaningOf(text)).toEqual(meaningOf(CLEAN));
});

test('rows that look the same are separate stays', () => {
  expect(new Set(meaningOf(file(LISBON, LISBON)).map(({ id }) => id)).size).toBe(2);
});

test.each([
  ['more cells than columns', LISBON.replace('48', '1,048')],
  ['unknown room type', LISBON.replace('Private room', 'constructor')],
  ['instantBook is neither true nor false', LISBON.replace('true', 'constructor')],
  ['nightlyPrice: amount ambiguous', LISBON.replace('48', '1.048')],
  ['nightlyPrice: price missing', LISBON.replace('48', '0')],
  ['unreadable place', LISBON.replace('38.7139', 'NaN')],
])('a row is skipped and counted under "%s"', (reason, row) => {
  expect(load(file(row))).toEqual({ stays: [], skipped: { [reason]: 1 } });
});

test('a broken quote is reported with its line', () => {
  expect(() => load(`Stays\n${file(LISBON, `"${PHUKET}`)}`)).toThrow(/^The file is not valid CSV.* line 4/);
});

test('a damaged file gives stays that could be published, or a plain message', () => {
  const junk = fc.oneof(
    fc.constantFrom('"', ',', '\n', '-', 'e9', '9999999999', '\0', ''),
    fc.string({ unit: 'binary' }),
  );
  const damage = fc.array(fc.tuple(fc.nat(CLEAN.length - HEADER.length), fc.nat(4), junk), { maxLength: 4 });
  fc.assert(
    fc.property(damage, (edits) => {
      const text = edits.reduce(
        (sofar, [at, cut, put]) =>
          sofar.slice(0, HEADER.length + at) + put + sofar.slice(HEADER.length + at + cut),
        CLEAN,
      );
      let stays = [];
      try {
        ({ stays } = load(text));
      } catch (error) {
        expect(error).toBeInstanceOf(SetupProblem);
      }
      for (const { draft } of stays) expect(faultsOf(draftSchema.parse(draft))).toEqual([]);
    }),
    { seed: 8, numRuns: 1_000 },
  );
});
