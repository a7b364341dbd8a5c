import { AsyncLocalStorage } from 'node:async_hooks';
import { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { outcomeOf } from '../props';

const BOOKKEEPING = /^(rateLimits|auditLog)\//;
const written = new AsyncLocalStorage();

// Every write, in a transaction or not, is added to a batch.
for (const method of ['create', 'set', 'update', 'delete']) {
  const original = WriteBatch.prototype[method];
  WriteBatch.prototype[method] = function (ref, ...rest) {
    written.getStore()?.push(ref.path);
    return original.call(this, ref, ...rest);
  };
}

const { runTransaction } = Firestore.prototype;
Firestore.prototype.runTransaction = async function (...args) {
  const ifCommitted = [];
  const result = await written.run(ifCommitted, () => runTransaction.apply(this, args));
  written.getStore()?.push(...ifCommitted);
  return result;
};

/** A call's outcome, and the documents that it wrote besides rate counters and the audit log. */
export async function watch(call) {
  const paths = [];
  const outcome = await written.run(paths, () => outcomeOf(call()));
  return { outcome, wrote: paths.filter((path) => !BOOKKEEPING.test(path)) };
}
