import { expect, test } from 'vitest';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { ascending, containing, descending, missingIndex } from '../support/indexes';

// The server's queries are checked as they run, by test/support/indexGuard.ts.
test.each([
  ['notices', [ascending('userId')], [descending('createdAt')]],
  ['threads', [containing('unreadBy')], []],
  ['messages', [], [ascending('sentAt')]],
  ['messages', [], [descending('sentAt')]],
  ['savedStays', [], [descending('savedAt')]],
  [
    'tickets',
    [ascending('status')],
    [descending('urgent'), ascending('answered'), ascending('waitingSince')],
  ],
])('the query that the app or the console runs on %s has its index', (collectionGroup, matches, orders) => {
  expect(missingIndex({ collectionGroup, matches, orders })).toBeNull();
});

test.each([
  ['sorts the other way', 'notices', 'COLLECTION', [ascending('userId')], [ascending('createdAt')]],
  ['filters on an exempt field', 'bookings', 'COLLECTION', [ascending('stay.city')], []],
  ['sorts an exempt collection', 'searchHeads', 'COLLECTION', [], [ascending('version')]],
  ['spans a collection group', 'savedStays', 'COLLECTION_GROUP', [], [descending('savedAt')]],
])('a query that %s is found to lack one', (_, collectionGroup, queryScope, matches, orders) => {
  expect(missingIndex({ collectionGroup, queryScope, matches, orders })).toEqual({
    collectionGroup,
    queryScope,
    fields: [...matches, ...orders],
  });
});

test('the file holds nothing that a deploy would refuse', () => {
  expect(indexes.filter(({ fields }) => fields.length < 2)).toEqual([]);
  expect(new Set(indexes.map((index) => JSON.stringify(index))).size).toBe(indexes.length);
  const fields = fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(new Set(fields).size).toBe(fields.length);
});
