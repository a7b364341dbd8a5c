import { Timestamp, type FieldValue } from 'firebase-admin/firestore';
import { ERASED } from '@domain/accounts/user';
import type { Booking } from '@domain/bookings/booking';
import { refuse } from '@domain/errors';
import { SYSTEM, type Message, type Thread } from '@domain/messages/thread';
import type { BookingEvent } from '../bookings/commit';
import { acquaintanceIn, ownBooking } from '../bookings/views';
import type { Context } from '../core/context';
import { unlessExists } from '../core/failures';
import { derivedId } from '../core/ids';
import { messagesOf, need } from '../core/store';
import { blockRef } from './blocks';

/** Messages carry the database's own time, which is the only time that the rules can check. */
export interface StoredMessage extends Omit<Message, 'sentAt'> {
  sentAt: Timestamp;
}

export const supportThreadId = (uid: string): string => derivedId('support', uid);

type Opening = Pick<Thread, 'id' | 'kind' | 'memberIds'> &
  Partial<Pick<Thread, 'bookingId' | 'listingId' | 'title' | 'hostHidden'>>;

export async function ensureThread(ctx: Context, opening: Opening): Promise<string> {
  const thread: Thread = {
    bookingId: null,
    listingId: null,
    title: '',
    hostHidden: false,
    ...opening,
    pairId: blockRef(ctx, opening).id,
    lastMessage: null,
    lastMessageAt: null,
    unread: [],
    unreadBy: [],
  };
  await unlessExists(ctx.store.threads.doc(thread.id).create(thread));
  return thread.id;
}

export const ensureSupportThread = (ctx: Context, uid: string) =>
  ensureThread(ctx, { id: supportThreadId(uid), kind: 'support', memberIds: [uid] });

const ensureBookingThread = (ctx: Context, booking: Booking) =>
  ensureThread(ctx, {
    id: booking.id,
    kind: 'booking',
    bookingId: booking.id,
    listingId: booking.listingId,
    title: booking.stay.title,
    memberIds: [booking.guestId, booking.hostId],
    hostHidden: acquaintanceIn(booking, 'guest') === 'nothing',
  });

export const ownBookingThread = async (ctx: Context, bookingId: string, uid: string): Promise<string> =>
  ensureBookingThread(ctx, (await ownBooking(ctx, bookingId, uid)).booking);

/** A question that was opened and never asked is the guest's alone. */
export const isShared = (thread: Thread): boolean => Boolean(thread.bookingId || thread.lastMessageAt);

export const isOpenTo = (thread: Thread, uid: string): boolean =>
  isShared(thread) ? thread.memberIds.includes(uid) : thread.memberIds[0] === uid;

export async function ownThread(ctx: Context, threadId: string, uid: string): Promise<Thread> {
  const thread = await need(ctx.store.threads.doc(threadId));
  return isOpenTo(thread, uid) ? thread : refuse('not_found');
}

/** Only a member's report or call for help does this. It is noted apart, where the other member cannot see it. */
export async function openToStaff(ctx: Context, threadId: string): Promise<void> {
  const { memberIds } = await need(ctx.store.threads.doc(threadId));
  await ctx.store.staffThreads.doc(threadId).set({ memberIds });
}

export const postOnce = (
  ctx: Context,
  message: Omit<Message, 'sentAt'> & { sentAt: Timestamp | FieldValue },
) => unlessExists(messagesOf(ctx.store, message.threadId).doc(message.id).create(message));

export async function postBookingEvent(
  ctx: Context,
  booking: Booking,
  event: BookingEvent & { id: string; createTime: Timestamp },
): Promise<void> {
  const threadId = await ensureBookingThread(ctx, booking);
  if (event.type === 'accepted') await ctx.store.threads.doc(threadId).update({ hostHidden: false });
  // Dated by the event, so that lines delivered out of order still read in order.
  await postOnce(ctx, {
    id: event.id,
    threadId,
    senderId: SYSTEM,
    body: '',
    event: event.type,
    sentAt: event.createTime,
  });
  if (event.note && booking.guestId !== ERASED) {
    const sentAt = Timestamp.fromMillis(event.createTime.toMillis() + 1);
    await postOnce(ctx, {
      id: `${event.id}_note`,
      threadId,
      senderId: booking.guestId,
      body: event.note,
      sentAt,
    });
  }
}
