import { HOUR } from '@domain/dates';
import { limits } from '@domain/limits';
import { SUPPORT, SYSTEM, type Message } from '@domain/messages/thread';
import type { Context } from '../core/context';
import { touchPulse } from '../core/pulse';
import { countUse } from '../core/rateLimit';
import { messagesOf, read } from '../core/store';
import { tellOfMessage } from '../notifications/policy';
import { raiseTicketIn } from '../support/tickets';
import { isShared } from './threads';
import { stillUnread } from './unread';

const PREVIEW_LENGTH = 140;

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
