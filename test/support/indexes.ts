import { isDeepStrictEqual } from 'node:util';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

export const ascending = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
export const descending = (fieldPath) => ({ fieldPath, order: 'DESCENDING' });
export const containing = (fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' });

/** The field's own setting, or else that of the nearest map around it, or else its collection's. */
export function overrideOf(collection, fieldPath) {
  const paths = fieldPath.split('.').map((_, index, parts) => parts.slice(0, parts.length - index).join('.'));
  return [...paths, '*']
    .map((path) => fieldOverrides.find((one) => one.collectionGroup === collection && one.fieldPath === path))
    .find(Boolean);
}

function hasOwnIndex(collection, queryScope, { fieldPath, ...mode }) {
  const override = overrideOf(collection, fieldPath);
  if (!override) return queryScope === 'COLLECTION' && fieldPath !== '__name__';
  return override.indexes.some((index) => isDeepStrictEqual(index, { ...mode, queryScope }));
}

/**
 * The index that production would ask for, or null if firestore.indexes.json serves the query. `matches` are the
 * fields tested for equality or membership, and `orders` those that are sorted or ranged over.
 */
export function missingIndex({ collectionGroup, queryScope = 'COLLECTION', matches = [], orders = [] }) {
  const fields = [...matches, ...orders];
  const fits = (index) =>
    index.collectionGroup === collectionGroup &&
    index.queryScope === queryScope &&
    isDeepStrictEqual(new Set(index.fields.slice(0, matches.length)), new Set(matches)) &&
    isDeepStrictEqual(index.fields.slice(matches.length), orders);
  const isServed =
    orders.length === 0 || fields.length === 1
      ? fields.every((field) => hasOwnIndex(collectionGroup, queryScope, field))
      : indexes.some(fits);
  return isServed ? null : { collectionGroup, queryScope, fields };
}

const filtersIn = (filter) =>
  filter?.compositeFilter?.filters.flatMap(filtersIn) ??
  (filter ? [filter.fieldFilter ?? filter.unaryFilter] : []);

/** Reads a StructuredQuery, the form in which a query goes to Firestore. */
export function shapeOf({ from: [source], where, orderBy = [] }) {
  const fieldsWith = (pattern) => [
    ...new Set(filtersIn(where).flatMap(({ op, field }) => (pattern.test(op) ? [field.fieldPath] : []))),
  ];
  const named = orderBy.map(({ field, direction }) => ({ fieldPath: field.fieldPath, order: direction }));
  const ranged = fieldsWith(/THAN|NOT/).filter((path) => !named.some(({ fieldPath }) => fieldPath === path));
  const orders = [...named, ...ranged.sort().map(ascending)];
  // Every index ends with the document's name, in the direction of its last field.
  const last = orders.at(-1);
  if (last?.fieldPath === '__name__' && last.order === (orders.at(-2)?.order ?? 'ASCENDING')) orders.pop();
  return {
    collectionGroup: source.collectionId,
    queryScope: source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    matches: [...fieldsWith(/^(EQUAL|IN|IS_NULL)$/).map(ascending), ...fieldsWith(/^ARRAY/).map(containing)],
    orders,
  };
}

/** Filled by the guard as tests run. */
export const missingIndexes = new Set<string>();
