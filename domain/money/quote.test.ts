import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumOf } from './amounts';
import { currencyCodes, pointUnitOf, toDollars } from './currencies';
import { pointsEarned, worthOfPoints } from './points';
import { linesOf, makeQuote } from './quote';
import { chosenRefund, fullRefund, lateRefund, settle } from './refunds';

const pricing = (currency, nightlyPrice, more = {}) => ({
  currency,
  nightlyPrice,
  cleaningFee: 0,
  taxBasisPoints: 0,
  taxPerGuestNight: 0,
  ...more,
});
const loft = pricing('EUR', 100_00, { cleaningFee: 20_00 });

test('three nights at 100 with cleaning at 20 come to 356', () => {
  expect(makeQuote(loft, 3, 2)).toMatchObject({
    subtotal: 300_00,
    serviceFee: 36_00,
    total: 356_00,
    ngoAmount: 3_60,
  });
});

test('yen have no minor unit to round to', () => {
  expect(makeQuote(pricing('JPY', 10_505), 3, 1)).toMatchObject({
    subtotal: 31_515,
    serviceFee: 3_782,
    ngoAmount: 378,
    total: 35_297,
  });
});

test('taxes are a share of the subtotal and an amount for each guest and night', () => {
  expect(makeQuote({ ...loft, taxBasisPoints: 750, taxPerGuestNight: 2_00 }, 3, 2)).toMatchObject({
    taxes: 34_50,
    total: 390_50,
  });
});

test('points cover half the subtotal at most, and a debt covers nothing', () => {
  expect(makeQuote(loft, 2, 1, 50_000)).toMatchObject({ pointsRedeemed: 10_000, pointsDiscount: 100_00 });
  expect(makeQuote(loft, 2, 1, -300)).toMatchObject({ pointsRedeemed: 0, pointsDiscount: 0 });
});

test('entire places, villas and hotel rooms earn triple', () => {
  const kinds = ['entire', 'villa', 'hotel_room', 'private_room', 'shared_room', 'bnb'];
  expect(kinds.map((kind) => pointsEarned(300_99, 'USD', kind).total)).toEqual([
    900, 900, 900, 300, 300, 300,
  ]);
});

test('a stay paid with card and points is refunded to both', () => {
  const paid = { ...makeQuote(loft, 3, 1, 15_000), refunds: [] };
  expect(fullRefund(paid)).toMatchObject({ amount: 206_00, points: 15_000 });
  expect(lateRefund(paid)).toMatchObject({ amount: 75_00, points: 7_500 });
  expect(settle({ ...paid, refunds: [lateRefund(paid)] })).toEqual({
    refunded: 75_00,
    hostShare: 170_00,
    donation: 3_60,
    platformPart: -42_60,
  });
});

describe('in every currency', () => {
  const stay = fc.record({
    nightlyPrice: fc.oneof(fc.integer({ min: 1, max: 50_000 }), fc.integer({ min: 1 })),
    cleaningFee: fc.nat(100_000),
    taxBasisPoints: fc.nat(10_000),
    taxPerGuestNight: fc.nat(5_000),
    nights: fc.integer({ min: 1, max: 90 }),
    guests: fc.integer({ min: 1, max: 30 }),
    points: fc.nat(2_000_000),
    goodwill: fc.array(fc.tuple(fc.integer({ min: 1, max: 110 }), fc.constantFrom('host', 'platform')), {
      maxLength: 3,
    }),
    cancellation: fc.constantFrom(fullRefund, lateRefund, null),
  });

  function forEveryStay(check) {
    for (const [seed, currency] of currencyCodes.entries()) {
      const run = ({ nights, guests, points, goodwill, cancellation, ...prices }) => {
        const paid = { ...makeQuote({ ...prices, currency }, nights, guests, points), refunds: [] };
        for (const [percent, funder] of goodwill)
          paid.refunds.push(chosenRefund(paid, Math.ceil((paid.total * percent) / 100), funder));
        if (cancellation) paid.refunds.push(cancellation(paid));
        check(paid, points);
      };
      fc.assert(fc.property(stay, run), { seed, numRuns: 50 });
    }
  }

  test("a quote's lines are whole and add up", () =>
    forEveryStay((quote, balance) => {
      expect(linesOf(quote).every(({ amount }) => Number.isSafeInteger(amount))).toBe(true);
      expect(sumOf(linesOf(quote), ({ amount }) => amount)).toBe(quote.total);
      expect(quote.pointsDiscount).toBeLessThanOrEqual(quote.subtotal / 2);
      expect(quote.pointsRedeemed).toBeLessThanOrEqual(balance);
      expect(worthOfPoints(quote.pointsRedeemed, quote.currency)).toBe(quote.pointsDiscount);
    }));

  test('refunds never pass what was paid', () =>
    forEveryStay(({ refunds, total, pointsRedeemed }) => {
      expect(refunds.flatMap(Object.values).every((part) => Number.isInteger(part) && part >= 0)).toBe(true);
      expect(sumOf(refunds, ({ amount }) => amount)).toBeLessThanOrEqual(total);
      expect(sumOf(refunds, ({ points }) => points)).toBeLessThanOrEqual(pointsRedeemed);
    }));

  test("what was paid is the refund, the host's share, the donation and the platform's part", () =>
    forEveryStay((paid) => {
      const { refunded, hostShare, donation, platformPart } = settle(paid);
      expect(refunded + hostShare + donation + platformPart).toBe(paid.total);
      expect(hostShare).toBeGreaterThanOrEqual(0);
    }));

  test('a free cancellation leaves nothing with anyone else', () =>
    forEveryStay((paid) => {
      const refunds = [fullRefund({ ...paid, refunds: [] })];
      expect(settle({ ...paid, refunds })).toEqual({
        refunded: paid.total,
        hostShare: 0,
        donation: 0,
        platformPart: 0,
      });
    }));

  test('the point unit is 100 minor units, or else about a dollar', () => {
    const plain = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD'];
    const isFarOff = (code) => Math.abs(toDollars(pointUnitOf(code), code) - 1) > 0.05;
    expect(plain.map(pointUnitOf)).toEqual([100, 100, 100, 100, 100, 100]);
    expect(currencyCodes.filter((code) => !plain.includes(code) && isFarOff(code))).toEqual([]);
  });

  test('earning in one and redeeming in another never returns more than the service fee', () => {
    const isProfitable = (earnedIn, spentIn, units) => {
      const { subtotal, serviceFee } = makeQuote(pricing(earnedIn, units * pointUnitOf(earnedIn)), 1, 1);
      const back = worthOfPoints(pointsEarned(subtotal, earnedIn, 'villa').total, spentIn);
      return toDollars(back, spentIn) > toDollars(serviceFee, earnedIn);
    };
    const pairs = currencyCodes.flatMap((from) => currencyCodes.map((to) => [from, to]));
    expect(
      pairs.filter((pair) => [1, 2, 7, 290, 100_000].some((units) => isProfitable(...pair, units))),
    ).toEqual([]);
  });
});
