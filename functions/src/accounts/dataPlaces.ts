import type { DocumentData, DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { ERASED, type User } from '@domain/accounts/user';
import type { Thread } from '@domain/messages/thread';
import { NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import { pick } from '@domain/pick';
import type { Context } from '../core/context';
import { pagesOf } from '../core/paging';
import { read } from '../core/store';
import { blockRef, isBlocking } from '../messages/blocks';
import { isOpenTo } from '../messages/threads';
import { withoutReason } from '../support/audit';

export type Doc = DocumentSnapshot<unknown>;

export interface Place {
  find(collection: Query<unknown>, user: User, ctx: Context): Query<unknown> | DocumentReference<unknown>;
  /** What the person is given of a document. Without this they are given all of it. */
  show?(data: DocumentData, uid: string, ctx: Context): unknown;
  erase(doc: Doc, uid: string, ctx: Context): Promise<unknown>;
}

export const remove = (doc: Doc) => doc.ref.delete();
export const only =
  (...fields: string[]) =>
  (data: DocumentData) =>
    Object.fromEntries(fields.map((field) => [field, data[field]]));
export const where =
  (field: string): Place['find'] =>
  (collection, user) =>
    collection.where(field, '==', user.id);
export const among =
  (field: string): Place['find'] =>
  (collection, user) =>
    collection.where(field, 'array-contains', user.id);

/** The one document that bears the person's id. */
export const own = (name: string): Place => ({
  find: (_, user, ctx) => ctx.db.collection(name).doc(user.id),
  erase: remove,
});
export const theirs = (field: string, show?: Place['show']): Place => ({
  find: where(field),
  show,
  erase: remove,
});
/** Kept for the books or for the other party, with nothing that names the person. */
export const kept = (field: string, blanks: DocumentData = {}, show?: Place['show']): Place => ({
  find: where(field),
  show,
  erase: (doc) => doc.ref.update({ [field]: ERASED, ...blanks }),
});

export async function showThread(data: DocumentData, uid: string, ctx: Context) {
  const thread = data as Thread;
  if (!isOpenTo(thread, uid)) return undefined;
  const blockedByMe = isBlocking(await read(blockRef(ctx, thread)), thread, uid);
  return { ...pick(thread, 'id', 'kind', 'bookingId', 'title'), blockedByMe };
}

export function leaveThread(doc: Doc, uid: string) {
  const { kind, memberIds, title } = doc.data() as Thread;
  if (kind === 'support') return doc.ref.delete();
  return doc.ref.update({
    memberIds: memberIds.map((id) => (id === uid ? ERASED : id)),
    title: memberIds[1] === uid ? NEUTRAL_DESCRIPTOR : title,
    lastMessage: null,
    unread: [],
    unreadBy: [],
  });
}

/** A title can name its host, and other people's notices and reports quote it. */
export async function eraseListing(doc: Doc, _: string, { store }: Context) {
  const quotes = [
    [store.notices, 'detail'],
    [store.reports, 'excerpt'],
  ] as [Query<unknown>, string][];
  for (const [collection, field] of quotes) {
    for await (const docs of pagesOf(collection.where('listingId', '==', doc.id)))
      await Promise.all(docs.map(({ ref }) => ref.update({ [field]: '' })));
  }
  return remove(doc);
}

/** An agent's reason for acting on a record is free text and may name the person. The rest of the entry stays. */
export const withReasons = (place: Place): Place => ({
  ...place,
  async erase(doc, uid, ctx) {
    for (const entry of (await ctx.store.auditLog.where('targets', 'array-contains', doc.id).get()).docs)
      await entry.ref.update({ details: withoutReason(entry.data().details) });
    return place.erase(doc, uid, ctx);
  },
});
