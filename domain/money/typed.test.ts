import { expect, test } from 'vitest';
import { readAmount } from './typed';

test.each([
  ['79,90', 2, 7990],
  ['19.99', 2, 1999],
  [' 80 ', 2, 8000],
  ['4.35', 2, 435],
  ['.5', 2, 50],
  ['0.500', 2, 50],
  ['80,-', 2, 8000],
  ['€ 80', 2, 8000],
  ['80 eur', 2, 8000],
  ['R$ 1.234,56', 2, 123456],
  ['1,234.56', 2, 123456],
  ['1\u202f234,5', 2, 123450],
  ['1’234.50', 2, 123450],
  ['₹1,23,456', 2, 12345600],
  ['Rp 1.600.000', 2, 160000000],
  ['1,600,000', 2, 160000000],
  ['10,505', 0, 10505],
  ['１０５０５円', 0, 10505],
  ['12.345', 3, 12345],
  ['7,5 %', 2, 750],
])('"%s" with %i decimals is %i', (text, exponent, amount) => {
  expect(readAmount(text, exponent)).toEqual({ amount });
});

test.each([
  ['1.234', 2],
  ['1,234', 2],
  ['1600.000', 2],
  ['12,345', 3],
])('"%s" with %i decimals could mean two things', (text, exponent) => {
  expect(readAmount(text, exponent)).toEqual({ fault: 'amount_ambiguous' });
});

test.each([
  '',
  'free',
  '-80',
  '1e3',
  '80-90',
  '8 0',
  '1.2.3',
  '1.2345',
  '80k',
  '2k€',
  '2k$',
  '80 mil',
  '2 Mio',
  '9'.repeat(20),
])('"%s" is not guessed at', (text) => expect(readAmount(text, 2)).toEqual({ fault: 'amount_unreadable' }));

test.each(['100.5', '1600.000'])('"%s" is no amount of yen', (text) => {
  expect(readAmount(text, 0)).toEqual({ fault: 'amount_unreadable' });
});
