import { FieldPath, type CollectionReference } from 'firebase-admin/firestore';
import type { Finding } from '@domain/support/records';
import type { Context } from '../core/context';
import { pagesOf } from '../core/paging';
import type { Store } from '../core/store';

export type Problem = Omit<Finding, 'invariant'>;

interface Subjects {
  ids: string[];
  /** Given back as `after`, it leads to the next page. Null when there is known to be none. */
  next: string | null;
}

export interface Invariant {
  name: Finding['invariant'];
  /** The ids to check, a page at a time. An empty `after` is the start. */
  subjects(ctx: Context, after: string): AsyncIterable<Subjects>;
  check(ctx: Context, ids: string[]): Promise<Problem[]>;
}

export const sortedPage = (ids: string[]): Subjects => ({ ids, next: ids.at(-1) ?? null });

export const idsIn = (collection: keyof Store): Invariant['subjects'] =>
  async function* (ctx, after) {
    const all = ctx.store[collection].select().orderBy(FieldPath.documentId());
    for await (const docs of pagesOf(after ? all.startAfter(after) : all))
      yield sortedPage(docs.map((doc) => doc.id));
  };

/** The documents whose field names one of a sorted page of ids, and perhaps some between them. */
export const belongingTo = <T>(collection: CollectionReference<T>, field: keyof T & string, ids: string[]) =>
  collection.where(field, '>=', ids[0]).where(field, '<=', ids.at(-1));

/** A problem for each claim that does not hold. */
export const unless = (subjectId: string, claims: Record<string, boolean>): Problem[] =>
  Object.entries(claims).flatMap(([problem, holds]) => (holds ? [] : [{ subjectId, problem }]));
