import type { User } from '@domain/accounts/user';
import { refuse } from '@domain/errors';
import { unreadCount, type Thread } from '@domain/messages/thread';
import type { ThreadRow } from '@domain/operations/messages';
import { pick } from '@domain/pick';
import { personOf, usersById } from '../accounts/people';
import type { Handler } from '../core/callers';
import { derivedId } from '../core/ids';
import { pageOf } from '../core/paging';
import { read } from '../core/store';
import { blockRef, hidesOther, isBlocking, isStopped, meetingAt, withBlocking } from './blocks';
import { ensureThread, isShared, ownBookingThread, ownThread } from './threads';

const othersIn = (thread: Thread, uid: string) => thread.memberIds.filter((id) => id !== uid);

const rowOf = (thread: Thread, uid: string, users: Map<string, User>): ThreadRow => ({
  ...pick(thread, 'id', 'kind', 'bookingId', 'listingId', 'title', 'lastMessage'),
  other: personOf(users.get(othersIn(thread, uid)[0] ?? ''), hidesOther(thread, uid) ? 'nothing' : 'name'),
  unread: unreadCount(thread, uid),
});

export const listThreads: Handler<'listThreads'> = async (ctx, { cursor }, { uid }) => {
  // A thread shows once it has a line, so a host does not learn of a guest who looked and never wrote.
  const started = ctx.store.threads.where('memberIds', 'array-contains', uid).where('lastMessageAt', '>', '');
  const { items, next } = await pageOf(started, 'lastMessageAt', cursor);
  const users = await usersById(
    ctx,
    items.flatMap((thread) => othersIn(thread, uid)),
  );
  return { items: items.map((thread) => rowOf(thread, uid, users)), next };
};

export const getThread: Handler<'getThread'> = async (ctx, { threadId }, { uid }) => {
  const thread = await ownThread(ctx, threadId, uid);
  const others = othersIn(thread, uid);
  const [users, block] = await Promise.all([usersById(ctx, others), read(blockRef(ctx, thread))]);
  return {
    ...rowOf(thread, uid, users),
    // Given for merely opening a question, it would let anyone sort listings by host unseen.
    otherId: isShared(thread) && !hidesOther(thread, uid) ? (others[0] ?? null) : null,
    blockedByMe: isBlocking(block, thread, uid),
    canWrite:
      !isStopped(block, thread, uid) && others.every((id) => users.get(id)?.deletionRequestedAt === null),
  };
};

export const openBookingThread: Handler<'openBookingThread'> = async (ctx, { bookingId }, { uid }) => ({
  threadId: await ownBookingThread(ctx, bookingId, uid),
});

export const askHost: Handler<'askHost'> = async (ctx, { listingId }, { uid }) => {
  const listing = await read(ctx.store.hostListings.doc(listingId));
  if (listing?.status !== 'published') refuse('listing_unavailable');
  if (listing.hostId === uid) refuse('own_listing');
  const meeting = meetingAt(listing, uid);
  if (isStopped(await read(blockRef(ctx, meeting)), meeting, uid)) refuse('cannot_message');
  const id = derivedId('question', uid, listingId);
  return { threadId: await ensureThread(ctx, { ...meeting, id, kind: 'booking', title: listing.title }) };
};

export const setBlocked: Handler<'setBlocked'> = async (ctx, { threadId, blocked }, { uid }) => {
  const thread = await ownThread(ctx, threadId, uid);
  if (thread.kind === 'support') refuse('forbidden');
  const ref = blockRef(ctx, thread);
  await ctx.db.runTransaction(async (tx) => {
    const block = withBlocking(await read(ref, tx), thread, uid, blocked);
    if (block.blockedBy.length) tx.set(ref, block);
    else tx.delete(ref);
  });
};
