import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import rates from '@fawazahmed0/currency-api/v1/currencies/usd.json';
import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';

const TABLE = 'domain/money/currencies.json';
const NEAR_DOLLAR = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD'];
const perDollar: Record<string, number | undefined> = rates.usd;

type Row = [exponent: number, perDollar: number, pointUnit: number];
const rows: Record<string, Row> = existsSync(TABLE) ? JSON.parse(readFileSync(TABLE, 'utf8')).rows : {};
const byCountry: Record<string, string> = {};

for (const [country, { currency }] of Object.entries(countries)) {
  const code = currency.find((candidate) => currencies[candidate] && perDollar[candidate.toLowerCase()]);
  if (!code) continue;
  const exponent = currencies[code].decimals;
  const rate = Number(perDollar[code.toLowerCase()]?.toPrecision(6));
  const aboutOneDollar = NEAR_DOLLAR.includes(code) ? 100 : Number((rate * 10 ** exponent).toPrecision(2));
  // A point unit is set once: moving it would change the worth of points that people already hold.
  rows[code] = [exponent, rate, rows[code]?.[2] ?? aboutOneDollar];
  byCountry[country] = code;
}

writeFileSync(TABLE, `${JSON.stringify({ date: rates.date, rows, byCountry })}\n`);
console.log(`${Object.keys(rows).length} currencies at the rates of ${rates.date}`);
