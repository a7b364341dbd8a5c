import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';
import { errorCodes } from '@domain/errors';
import { operations } from '@domain/operations';

const [APP, WORDS, CONSOLE] = ['src/locales', 'domain/words', 'console/locales'];
// Only the English forms mark a plural: `points_too_few` is an ordinary key.
const PLURAL = /_(one|other)$/;

const root = fileURLToPath(new URL('../..', import.meta.url));
const read = (path) => readFileSync(join(root, path), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
const textsOf = (folder, language) =>
  Object.fromEntries(flatten(JSON.parse(read(`${folder}/${language}.json`))));
const stemOf = (key) => key.replace(PLURAL, '');
const englishKeys = (folder) => [...new Set(Object.keys(textsOf(folder, 'en')).map(stemOf))];
const placeholdersOf = (text) => captures(text, /{{(.*?)}}/g).sort();

const sourceOf = (folder) =>
  readdirSync(join(root, folder), { withFileTypes: true })
    .filter(({ name }) => !/^(\.|node_modules$|dist$)|\.test\./.test(name))
    .map((entry) => {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) return sourceOf(path);
      return /\.tsx?$/.test(path) ? read(path) : '';
    })
    .join('\n');

const sources = {
  app: ['app', 'src'].map(sourceOf).join('\n'),
  server: ['domain', 'functions/src'].map(sourceOf).join('\n'),
  console: sourceOf('console'),
};

// In the console `t` reads the console's own file, and `appText` reads the app's.
const appTextCalls = captures(sources.console, /\b(appText\([^)]*)/g).join('\n');
const readers = {
  [APP]: [sources.app, appTextCalls].join('\n'),
  [WORDS]: [sources.app, sources.server, appTextCalls].join('\n'),
  [CONSOLE]: sources.console,
};

describe.each([APP, WORDS, CONSOLE])('%s', (folder) => {
  const english = textsOf(folder, 'en');

  test.each(['en', 'es', 'fr', 'de'])('%s has the English keys, with its own plural forms', (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expected = Object.keys(english).flatMap((key) =>
      PLURAL.test(key) ? pluralCategories.map((category) => `${stemOf(key)}_${category}`) : [key],
    );
    expect(Object.keys(textsOf(folder, language)).sort()).toEqual([...new Set(expected)].sort());
  });

  test.each(['es', 'fr', 'de'])('%s has the English placeholders', (language) => {
    for (const [key, text] of Object.entries(textsOf(folder, language))) {
      const original = english[key] ?? english[key.replace(/_[a-z]+$/, '_other')];
      if (original) expect.soft(placeholdersOf(text), key).toEqual(placeholdersOf(original));
    }
  });

  test('every English key is used', () => {
    const literals = new Set(captures(readers[folder], /['"`]([\w.]+)['"`]/g));
    const prefixes = captures(readers[folder], /`(\w+\.[\w.]*)\$\{/g);
    const isUsed = (key) => literals.has(key) || prefixes.some((prefix) => key.startsWith(prefix));
    expect(englishKeys(folder).filter((key) => !isUsed(key))).toEqual([]);
  });
});

test.each([
  ['app', 't', [APP, WORDS]],
  ['server', 't', [WORDS]],
  ['console', 't', [CONSOLE]],
  ['console', 'appText', [APP, WORDS]],
])('every key that the %s passes to %s() exists', (part, translator, folders) => {
  const keys = folders.flatMap(englishKeys);
  const call = new RegExp(String.raw`\b(?:${translator}|wordsIn\([^()]*\))\(([^,)]*)`, 'g');
  // The first argument may choose between keys, so what it compares is left out.
  const asked = captures(sources[part], call)
    .join('\n')
    .replace(/[!=]== '[^']*'/g, '');
  const literals = captures(asked.replace(/`.*/g, ''), /'([\w.]+)'/g);
  const prefixes = captures(asked, /`([\w.]+)\$\{/g);

  expect([...literals, ...prefixes]).not.toEqual([]);
  expect(literals.filter((key) => !keys.includes(key))).toEqual([]);
  expect(prefixes.filter((prefix) => !keys.some((key) => key.startsWith(prefix)))).toEqual([]);
});

test('every staff action has a name in the audit log', () => {
  const keys = englishKeys(CONSOLE);
  const audited = Object.keys(operations).filter(
    (name) => operations[name].who === 'staff' && operations[name].perHour,
  );
  expect(audited).toContain('refundAsStaff');
  expect(audited.filter((name) => !keys.includes(`auditActions.${name}`))).toEqual([]);
});

test('every error code has a message', () => {
  const keys = englishKeys(APP);
  expect(errorCodes.filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
});
