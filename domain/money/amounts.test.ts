import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, half, shareOf, totalsByCurrency } from './amounts';
import { currencyCodes } from './currencies';

test('halves round up', () => {
  expect([half(1), half(2), half(301), shareOf(5, 1_000), shareOf(4, 1_000)]).toEqual([1, 1, 151, 1, 0]);
});

test('a share is exact for any safe integer', () => {
  const isExact = (amount, basisPoints) =>
    BigInt(shareOf(amount, basisPoints)) === (BigInt(amount) * BigInt(basisPoints) + 5_000n) / 10_000n;
  fc.assert(fc.property(fc.maxSafeNat(), fc.nat(10_000), isExact), { seed: 1, numRuns: 2_000 });
});

test.each([
  [35297, 'JPY', 'en', false, '¥35,297'],
  [35297, 'JPY', 'en', true, '¥35,297'],
  [160000000, 'IDR', 'en', false, 'IDR 1,600,000'],
  [160000000, 'IDR', 'en', true, 'IDR 1,600,000'],
  [160000050, 'IDR', 'en', true, 'IDR 1,600,000.50'],
  [8000, 'EUR', 'en', false, '€80'],
  [8000, 'EUR', 'en', true, '€80.00'],
  [7990, 'EUR', 'de', false, '79,90 €'],
  [-7500, 'USD', 'en', true, '-$75.00'],
  [12345, 'IQD', 'en', false, 'IQD 12.345'],
])('%i %s in %s (exact: %s) reads %s', (amount, currency, locale, exact, shown) => {
  expect(formatMoney(amount, currency, locale, exact).replace(/\s/g, ' ')).toBe(shown);
});

test('no currency loses or gains a digit on its way to the screen', () => {
  const digitsOf = (currency) => formatMoney(123456789, currency, 'en').replace(/\D/g, '');
  expect(currencyCodes.filter((currency) => digitsOf(currency) !== '123456789')).toEqual([]);
});

test('currencies are never added to each other', () => {
  const amounts = [
    [100, 'EUR'],
    [500, 'JPY'],
    [50, 'EUR'],
    [7, 'USD'],
    [-7, 'USD'],
  ];
  expect(totalsByCurrency(amounts.map(([amount, currency]) => ({ amount, currency })))).toEqual([
    { amount: 150, currency: 'EUR' },
    { amount: 500, currency: 'JPY' },
  ]);
});
