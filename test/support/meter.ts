import { v1 } from 'firebase-admin/firestore';

export interface Usage {
  reads: number;
  writes: number;
  /** The text, bytes and numbers in the documents read, with their field names. */
  bytes: number;
  /** How often each document was written, by path. */
  written: Record<string, number>;
  /** The paths that transactions read or wrote. */
  locked: string[];
}

interface Value {
  stringValue?: string;
  bytesValue?: Uint8Array;
  integerValue?: string;
  arrayValue?: { values: Value[] };
  mapValue?: Fields;
}
interface Fields {
  fields: Record<string, Value>;
}
type Stored = Fields & { name: string };

const ENTRIES_PER_COUNT_READ = 1_000;

const sizeOf = ({ stringValue, bytesValue, arrayValue, mapValue }: Value): number =>
  (stringValue ?? bytesValue)?.length ??
  arrayValue?.values.reduce((sum, value) => sum + sizeOf(value), 0) ??
  Object.entries(mapValue?.fields ?? {}).reduce((sum, [name, value]) => sum + name.length + sizeOf(value), 8);

const unused = (): Usage => ({ reads: 0, writes: 0, bytes: 0, written: {}, locked: [] });
const pathOf = (name: string) => name.slice(name.indexOf('/documents/') + '/documents/'.length);
const isStandIn = (path: string) => /^dev[A-Z]/.test(path);

let usage = unused();

function noteRead(name: string, document: Stored | undefined, inTransaction: unknown): void {
  const path = pathOf(name);
  if (isStandIn(path)) return;
  usage.reads += 1;
  if (document) usage.bytes += sizeOf({ mapValue: document });
  if (inTransaction) usage.locked.push(path);
}

// Every call of the Admin SDK ends in one of these four, so they are where the bill is counted.
const client = v1.FirestoreClient.prototype;
const { batchGetDocuments, runQuery, runAggregationQuery, commit } = client;

client.batchGetDocuments = function (request, options) {
  return batchGetDocuments
    .call(this, request, options)
    .on('data', (reply: { found?: Stored; missing?: string }) => {
      const name = reply.found?.name ?? reply.missing;
      if (name) noteRead(name, reply.found, request?.transaction ?? request?.newTransaction);
    });
};

client.runQuery = function (request, options) {
  // A query that finds nothing is billed one read.
  let minimum = isStandIn(request?.structuredQuery?.from?.[0]?.collectionId ?? '') ? 0 : 1;
  usage.reads += minimum;
  return runQuery.call(this, request, options).on('data', ({ document }: { document?: Stored }) => {
    if (!document) return;
    usage.reads -= minimum;
    minimum = 0;
    noteRead(document.name, document, request?.transaction ?? request?.newTransaction);
  });
};

client.runAggregationQuery = function (request, options) {
  return runAggregationQuery
    .call(this, request, options)
    .on('data', (reply: { result?: { aggregateFields: Fields['fields'] } }) => {
      const [count] = Object.values(reply.result?.aggregateFields ?? {});
      if (count) usage.reads += Math.ceil(Number(count.integerValue) / ENTRIES_PER_COUNT_READ) || 1;
    });
};

client.commit = function (this: typeof client, ...call: Parameters<typeof commit>) {
  const [{ writes, transaction }] = call;
  for (const write of writes ?? []) {
    const path = pathOf(write.update?.name ?? write.delete ?? '');
    if (isStandIn(path)) continue;
    usage.writes += 1;
    usage.written[path] = (usage.written[path] ?? 0) + 1;
    if (transaction) usage.locked.push(path);
  }
  return commit.apply(this, call);
} as typeof commit;

/** What this process has asked of Firestore since the last call, leaving out the stand-ins' own collections. */
export function takeUsage(): Usage {
  const taken = usage;
  usage = unused();
  return taken;
}
