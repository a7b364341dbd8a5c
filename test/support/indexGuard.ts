import '../../dev/no-metadata-server';
import { Query, Transaction } from 'firebase-admin/firestore';
import { afterAll, afterEach, expect } from 'vitest';
import { missingIndex, missingIndexes, shapeOf } from './indexes';

// The emulator runs any query, while production refuses one that has no index. This fails every test in which
// the server runs such a query. Queries of the tests themselves and of dev tools need none.

Error.stackTraceLimit = Math.max(Error.stackTraceLimit, 30);

function isRunByServer() {
  const frames = new Error().stack.replaceAll('\\', '/').split('\n').slice(1);
  const caller = frames.find(
    (frame) => frame.includes('/') && !/node_modules|node:|indexGuard\.ts|functions\/src\/core\//.test(frame),
  );
  return caller?.includes('functions/src/');
}

function watch(prototype, method, queryOf) {
  const original = prototype[method];
  prototype[method] = function (...args) {
    const query = queryOf(this, ...args);
    if (query instanceof Query) {
      const missing = missingIndex(shapeOf(query.toProto().structuredQuery));
      if (missing && isRunByServer()) missingIndexes.add(JSON.stringify(missing));
    }
    return original.apply(this, args);
  };
}

watch(Query.prototype, 'get', (query) => query);
watch(Query.prototype, 'stream', (query) => query);
watch(Query.prototype, 'count', (query) => query);
watch(Transaction.prototype, 'get', (_, target) => target);

function expectNoneMissing() {
  const missing = [...missingIndexes];
  missingIndexes.clear();
  expect(missing, 'firestore.indexes.json lacks an index for a query that the server ran').toEqual([]);
}

afterEach(expectNoneMissing);
afterAll(expectNoneMissing);
