import type { CollectionReference } from 'firebase-admin/firestore';
import type { Finding } from '@domain/support/records';
import type { Context } from '../core/context';
import { pagesOf } from '../core/paging';

export type Problem = Omit<Finding, 'invariant'>;

export interface Invariant {
  name: Finding['invariant'];
  /** The ids to check, a page at a time. */
  subjects(ctx: Context): AsyncIterable<string[]>;
  check(ctx: Context, ids: string[]): Promise<Problem[]>;
}

export async function* idsIn<T>(collection: CollectionReference<T>): AsyncGenerator<string[]> {
  for await (const docs of pagesOf(collection.select())) yield docs.map((doc) => doc.id);
}

/** The documents whose field names one of a sorted page of ids, and perhaps some between them. */
export const belongingTo = <T>(collection: CollectionReference<T>, field: keyof T & string, ids: string[]) =>
  collection.where(field, '>=', ids[0]).where(field, '<=', ids.at(-1));

/** A problem for each claim that does not hold. */
export const unless = (subjectId: string, claims: Record<string, boolean>): Problem[] =>
  Object.entries(claims).flatMap(([problem, holds]) => (holds ? [] : [{ subjectId, problem }]));
