import table from './currencies.json';

export type Currency = keyof typeof table.rows;

/** A whole number of minor units with its currency. */
export interface Money {
  amount: number;
  currency: Currency;
}

export const currencyCodes = (Object.keys(table.rows) as Currency[]).sort();
export const RATES_DATE = table.date;

const row = (currency: Currency) => table.rows[currency] as [number, number, number];

export const isCurrency = (code: unknown): code is Currency => currencyCodes.includes(code as Currency);

export const currencyOfCountry = (countryCode: string): Currency =>
  (table.byCountry as Record<string, Currency>)[countryCode] ?? 'USD';

/** ISO 4217's number of decimals, which differs from `Intl`'s for several currencies. */
export const exponentOf = (currency: Currency): number => row(currency)[0];

/**
 * The minor units that earn one point and that 100 points buy. It is near one US dollar everywhere:
 * counted in plain minor units, a cheap stay in rupiah would earn a fortune to spend in pounds.
 */
export const pointUnitOf = (currency: Currency): number => row(currency)[2];

const minorPerDollar = (currency: Currency) => row(currency)[1] * 10 ** exponentOf(currency);

/** For filters, sorting and "about …" lines. Nobody is ever charged a converted amount. */
export const convert = (amount: number, from: Currency, to: Currency): number =>
  Math.round(toDollars(amount, from) * minorPerDollar(to));

export const toDollars = (amount: number, currency: Currency): number => amount / minorPerDollar(currency);
