import { Timestamp } from 'firebase-admin/firestore';

const mapValues = (value, change) =>
  Array.isArray(value)
    ? value.map(change)
    : Object.fromEntries(Object.entries(value).map(([field, inner]) => [field, change(inner)]));

function toJson(value) {
  if (value instanceof Timestamp) return { $time: value.toDate().toISOString() };
  if (value instanceof Uint8Array) return { $bytes: Buffer.from(value).toString('base64') };
  return value && typeof value === 'object' ? mapValues(value, toJson) : value;
}

function fromJson(value) {
  if (value?.$time) return Timestamp.fromDate(new Date(value.$time));
  if (value?.$bytes !== undefined) return Buffer.from(value.$bytes, 'base64');
  return value && typeof value === 'object' ? mapValues(value, fromJson) : value;
}

/** Every document as it is stored, by path, with the payment stand-in's records. */
export async function dump({ db, store }) {
  const found = await Promise.all(
    [...Object.keys(store), 'devPayments'].map((name) => db.collectionGroup(name).get()),
  );
  return Object.fromEntries(
    found.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, toJson(doc.data())])),
  );
}

export const restore = ({ db }, documents) =>
  Object.entries(documents)
    .reduce((batch, [path, data]) => batch.set(db.doc(path), fromJson(data)), db.batch())
    .commit();
