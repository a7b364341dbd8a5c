import { expect, test } from 'vitest';
import { lawNoticeFor, needsProtection } from './laws';

test.each([
  ['SA', 'death_penalty', true],
  ['NG', 'death_penalty', true],
  ['MA', 'criminalised', true],
  ['EG', 'in_practice', true],
  ['ID', 'in_practice', true],
  ['PS', 'in_regions', true],
  ['HU', 'expression', false],
  ['US', 'expression', false],
  ['NA', null, false],
  ['DE', null, false],
  ['', null, false],
])('"%s" gets the notice %s; its hosts are guarded: %s', (country, notice, guarded) => {
  expect([lawNoticeFor(country), needsProtection(country)]).toEqual([notice, guarded]);
});
