import type { BookingEventType } from '../bookings/lifecycle';
import type { Instant } from '../dates';

/** Senders that are not accounts. */
export const SUPPORT = 'support';
export const SYSTEM = 'system';

export interface Message {
  id: string;
  threadId: string;
  senderId: string;
  body: string;
  /** Set on the lines that report what happened to the booking. */
  event?: BookingEventType;
  sentAt: Instant;
}

export interface Thread {
  id: string;
  kind: 'booking' | 'support';
  /** Null for support, and for a question asked before booking. */
  bookingId: string | null;
  listingId: string | null;
  title: string;
  /** The guest, then the host. */
  memberIds: string[];
  /** The id of the block between the members, should one exist. */
  pairId: string;
  hostHidden: boolean;
  lastMessage: Message | null;
  lastMessageAt: Instant | null;
  unread: { userId: string; messageId: string; sentAt: Instant }[];
  unreadBy: string[];
}

export const readMarkId = (threadId: string, userId: string): string => `${threadId}_${userId}`;

export const unreadCount = (thread: Pick<Thread, 'unread'>, userId: string): number =>
  thread.unread.filter((item) => item.userId === userId).length;
