import { writeFileSync } from 'node:fs';
import { countries } from 'countries-list';
import { languages } from '@domain/accounts/user';

// Hermes has no Intl.DisplayNames, so the app carries the names that Node's gives.
for (const language of languages) {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const table = Object.fromEntries(Object.keys(countries).map((code) => [code, names.of(code)]));
  writeFileSync(`src/locales/countries/${language}.json`, `${JSON.stringify(table)}\n`);
}
