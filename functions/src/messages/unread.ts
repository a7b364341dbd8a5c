import type { Transaction } from 'firebase-admin/firestore';
import { ERASED } from '@domain/accounts/user';
import { readMarkId, SYSTEM, type Message, type Thread } from '@domain/messages/thread';
import type { Context } from '../core/context';
import { read, readAll } from '../core/store';

// The badge stops counting at "9+", so a thread need not remember more than this for each member.
const UNREAD_KEPT = 10;

/** Unread messages are a set and not a counter, so a trigger that repeats or comes late counts nothing twice. */
export async function stillUnread(
  ctx: Context,
  tx: Transaction,
  thread: Thread,
  message?: Message,
): Promise<Pick<Thread, 'unread' | 'unreadBy'>> {
  const members = thread.memberIds.filter((userId) => userId !== ERASED);
  const marks = await readAll(
    members.map((userId) => ctx.store.readMarks.doc(readMarkId(thread.id, userId))),
    tx,
  );
  const unread = members.flatMap((userId, index) => {
    const readAt = marks[index]?.readAt.toDate().toISOString() ?? '';
    const known = thread.unread.filter((item) => item.userId === userId);
    const isNews =
      message &&
      ![userId, SYSTEM].includes(message.senderId) &&
      !known.some((item) => item.messageId === message.id);
    const all = isNews ? [...known, { userId, messageId: message.id, sentAt: message.sentAt }] : known;
    return all.filter((item) => item.sentAt > readAt).slice(0, UNREAD_KEPT);
  });
  return { unread, unreadBy: [...new Set(unread.map((item) => item.userId))] };
}

export async function absorbReadMark(ctx: Context, id: string): Promise<void> {
  const mark = await read(ctx.store.readMarks.doc(id));
  if (!mark) return;
  await ctx.db.runTransaction(async (tx) => {
    const ref = ctx.store.threads.doc(mark.threadId);
    const thread = await read(ref, tx);
    if (thread?.unreadBy.includes(mark.userId)) tx.update(ref, await stillUnread(ctx, tx, thread));
  });
}
