import { writeFileSync } from 'node:fs';
import { countries } from 'countries-list';
import { languages } from '@domain/accounts/user';
import { currencyCodes } from '@domain/money/currencies';

const tables = [
  ['countries', 'region', Object.keys(countries)],
  ['currencies', 'currency', currencyCodes],
] as const;

// Hermes has no Intl.DisplayNames, so the app carries the names that Node's gives.
for (const language of languages) {
  for (const [folder, type, codes] of tables) {
    const names = new Intl.DisplayNames(language, { type });
    const nameOf = (code: string) => names.of(code)?.replace(/^./, (first) => first.toUpperCase());
    const table = Object.fromEntries(codes.map((code) => [code, nameOf(code)]));
    writeFileSync(`src/locales/${folder}/${language}.json`, `${JSON.stringify(table)}\n`);
  }
}
