import {
  FieldPath,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import { limits } from '@domain/limits';
import type { Page } from '@domain/operations/define';
import { attempt } from './failures';

/** One screenful of a query, ordered by a field that holds text. */
export async function pageOf<T>(
  query: Query<T>,
  field: keyof T & string,
  cursor: string | null | undefined,
  { direction = 'desc', size = limits.page }: { direction?: OrderByDirection; size?: number } = {},
): Promise<Page<T>> {
  const ordered = query
    .orderBy(field, direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(size + 1);
  const { docs } = await (cursor ? ordered.startAfter(...cursor.split('|')) : ordered).get();
  const last = docs.length > size ? docs[size - 1] : undefined;
  return {
    items: docs.slice(0, size).map((doc) => doc.data()),
    next: last ? `${last.get(field)}|${last.id}` : null,
  };
}

export async function* pagesOf<T>(query: Query<T>, size = 300): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let last: QueryDocumentSnapshot<T> | undefined;
  do {
    const { docs } = await (last ? query.startAfter(last) : query).limit(size).get();
    if (docs.length) yield docs;
    last = docs[size - 1];
  } while (last);
}

export interface Tally {
  done: number;
  failed: number;
}

/** Works through a query in bounded memory. A record that fails is left for the next run and stops no other. */
export async function sweep<T>(
  name: string,
  query: Query<T>,
  work: (data: T, id: string) => Promise<unknown>,
  concurrency = 8,
): Promise<Tally> {
  const tally = { done: 0, failed: 0 };
  for await (const docs of pagesOf(query)) {
    const results = await pMap(docs, (doc) => attempt(name, () => work(doc.data(), doc.id)), { concurrency });
    for (const worked of results) tally[worked ? 'done' : 'failed'] += 1;
  }
  return tally;
}

export const chunksOf = <T>(items: readonly T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
