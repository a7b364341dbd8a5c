import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAmount } from '@domain/money/typed';

const exponents = fc.constantFrom(0, 2, 3);
const runs = { seed: 8, numRuns: 5_000 };
const significant = (digits) => digits.replace(/\D/g, '').replace(/^0+|0+$/g, '');

test('any text gives a fault or a whole amount made of the digits that were typed', () => {
  const figures = fc.string({
    unit: fc.constantFrom(..."00112359.,.,' ’-€$ek５"),
    maxLength: 22,
    size: 'small',
  });
  fc.assert(
    fc.property(fc.oneof(figures, fc.string({ unit: 'binary' })), exponents, (text, exponent) => {
      const { amount, fault } = readAmount(text, exponent);
      if (fault) return void expect(['amount_unreadable', 'amount_ambiguous']).toContain(fault);
      expect(Number.isSafeInteger(amount) && amount >= 0).toBe(true);
      expect(significant(String(amount))).toBe(significant(text.normalize('NFKC')));
    }),
    runs,
  );
});

test('an amount written as any country writes it is read exactly, or asked about', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'es-ES', 'pt-BR', 'sv-SE');
  const amounts = fc.oneof(
    fc.nat(2_000_000),
    fc.nat(2_000).map((whole) => whole * 1_000),
    fc.nat(),
  );
  fc.assert(
    fc.property(amounts, exponents, locales, fc.boolean(), (amount, exponent, locale, padded) => {
      const text = (amount / 10 ** exponent).toLocaleString(locale, {
        // Without its decimals, a thousand dinars in German is one dinar in English.
        minimumFractionDigits: padded || exponent === 3 ? exponent : 0,
        maximumFractionDigits: exponent,
      });
      const mayAsk = /^\d+[.,]\d{3}$/.test(text) ? [{ fault: 'amount_ambiguous' }] : [];
      expect([{ amount }, ...mayAsk]).toContainEqual(readAmount(text, exponent));
    }),
    runs,
  );
});
