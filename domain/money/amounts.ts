import { exponentOf, type Currency, type Money } from './currencies';

const WHOLE = 10_000;

/** A share given in hundredths of a percent. Halves round up, and no product leaves the safe integers. */
export const shareOf = (amount: number, basisPoints: number): number =>
  Math.floor(amount / WHOLE) * basisPoints + Math.floor(((amount % WHOLE) * basisPoints + WHOLE / 2) / WHOLE);

export const half = (amount: number): number => shareOf(amount, WHOLE / 2);

export const sumOf = <T>(items: readonly T[], value: (item: T) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

export function totalsByCurrency(amounts: readonly Money[]): Money[] {
  const totals = new Map<Currency, number>();
  for (const { amount, currency } of amounts) totals.set(currency, (totals.get(currency) ?? 0) + amount);
  return [...totals].map(([currency, amount]) => ({ amount, currency })).filter(({ amount }) => amount !== 0);
}

export const toMajor = (amount: number, currency: Currency): number => amount / 10 ** exponentOf(currency);

const formats = new Map<string, Intl.NumberFormat>();

/** Whole amounts drop their decimals. In a column of figures, `exact` keeps those that the currency customarily shows. */
export function formatMoney(amount: number, currency: Currency, locale: string, exact = false): string {
  const major = toMajor(amount, currency);
  const digits = !Number.isInteger(major) ? exponentOf(currency) : exact ? undefined : 0;
  const key = `${locale} ${currency} ${digits}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format.format(major);
}
