import type { Transaction } from 'firebase-admin/firestore';
import { ERASED } from '@domain/accounts/user';
import { HOUR } from '@domain/dates';
import { limits } from '@domain/limits';
import { readMarkId, SUPPORT, SYSTEM, type Message, type Thread } from '@domain/messages/thread';
import type { Context } from '../core/context';
import { touchPulse } from '../core/pulse';
import { countUse } from '../core/rateLimit';
import { messagesOf, read, readAll } from '../core/store';
import { tellOfMessage } from '../notifications/policy';
import { raiseTicketIn } from '../support/tickets';
import { isShared } from './threads';

// The badge stops counting at "9+", so a thread need not remember more than this for each member.
const UNREAD_KEPT = 10;
const PREVIEW_LENGTH = 140;

/** Unread messages are a set and not a counter, so a trigger that repeats or comes late counts nothing twice. */
async function stillUnread(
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

/** Clients write messages themselves, so the rate limit acts afterwards, through the rules. */
async function muteIfFlooding(ctx: Context, { senderId, sentAt }: Message): Promise<void> {
  if ((await countUse(ctx, HOUR, 'messages', senderId)) < limits.messagesPerHour) return;
  await ctx.store.access.doc(senderId).update({ mutedUntil: Date.parse(sentAt) + HOUR });
}

export async function absorbMessage(ctx: Context, threadId: string, id: string): Promise<void> {
  const stored = await read(messagesOf(ctx.store, threadId).doc(id));
  if (!stored) return;
  const message = {
    ...stored,
    body: [...stored.body].slice(0, PREVIEW_LENGTH).join(''),
    sentAt: stored.sentAt.toDate().toISOString(),
  };
  const fromMember = ![SYSTEM, SUPPORT].includes(message.senderId);

  const absorbed = await ctx.db.runTransaction(async (tx) => {
    const before = await read(ctx.store.threads.doc(threadId), tx);
    if (!before) return null;
    const isLatest = message.sentAt > (before.lastMessageAt ?? '');
    const changes = {
      ...(await stillUnread(ctx, tx, before, message)),
      ...(isLatest && { lastMessage: message, lastMessageAt: message.sentAt }),
    };
    if (before.kind === 'support' && fromMember && isLatest)
      await raiseTicketIn(ctx, tx, message.senderId, 'question', null);
    tx.update(ctx.store.threads.doc(threadId), changes);
    return { thread: { ...before, ...changes }, wasShared: isShared(before) };
  });
  // Asking a question is what lets the guest watch the host's read mark.
  if (absorbed?.thread.kind === 'booking' && !absorbed.wasShared) await touchPulse(ctx, message.senderId);
  if (absorbed && message.senderId !== SYSTEM) await tellOfMessage(ctx, absorbed.thread, id);
  if (fromMember) await muteIfFlooding(ctx, message);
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
