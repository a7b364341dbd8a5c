import type { User } from '@domain/accounts/user';
import { refuse } from '@domain/errors';
import { needsProtection } from '@domain/laws';
import { unreadCount, type Thread } from '@domain/messages/thread';
import type { ThreadRow } from '@domain/operations/messages';
import { pick } from '@domain/pick';
import { personOf, usersById } from '../accounts/accounts';
import { roleIn } from '../bookings/views';
import type { Handler } from '../core/callers';
import { derivedId } from '../core/ids';
import { pageOf } from '../core/paging';
import { need, read } from '../core/store';
import { blockRef, ensureBookingThread, ensureThread, ownThread } from './threads';

const othersIn = (thread: Thread, uid: string) => thread.memberIds.filter((id) => id !== uid);
const hidesOther = (thread: Thread, uid: string) => thread.hostHidden && thread.memberIds[0] === uid;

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
  const [users, block] = await Promise.all([
    usersById(ctx, others),
    read(ctx.store.blocks.doc(thread.pairId)),
  ]);
  return {
    ...rowOf(thread, uid, users),
    otherId: hidesOther(thread, uid) ? null : (others[0] ?? null),
    blockedByMe: block?.blockedBy.includes(uid) ?? false,
    canWrite: !block && others.every((id) => users.get(id)?.deletionRequestedAt === null),
  };
};

export const openBookingThread: Handler<'openBookingThread'> = async (ctx, { bookingId }, { uid }) => {
  const booking = await need(ctx.store.bookings.doc(bookingId));
  roleIn(booking, uid);
  return { threadId: await ensureBookingThread(ctx, booking) };
};

export const askHost: Handler<'askHost'> = async (ctx, { listingId }, { uid }) => {
  const listing = await read(ctx.store.hostListings.doc(listingId));
  if (listing?.status !== 'published') refuse('listing_unavailable');
  if (listing.hostId === uid) refuse('own_listing');
  const memberIds = [uid, listing.hostId];
  if (await read(blockRef(ctx, memberIds))) refuse('cannot_message');
  const id = derivedId('question', uid, listingId);
  return {
    threadId: await ensureThread(ctx, {
      id,
      kind: 'booking',
      memberIds,
      listingId,
      title: listing.title,
      hostHidden: needsProtection(listing.countryCode),
    }),
  };
};

export const setBlocked: Handler<'setBlocked'> = async (ctx, { threadId, blocked }, { uid }) => {
  const { kind, memberIds } = await ownThread(ctx, threadId, uid);
  if (kind === 'support') refuse('forbidden');
  const ref = blockRef(ctx, memberIds);
  await ctx.db.runTransaction(async (tx) => {
    const others = (await read(ref, tx))?.blockedBy.filter((id) => id !== uid) ?? [];
    const blockedBy = blocked ? [...others, uid] : others;
    if (blockedBy.length) tx.set(ref, { memberIds, blockedBy });
    else tx.delete(ref);
  });
};
