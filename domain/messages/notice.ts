import type { Instant } from '../dates';

export const noticeKinds = [
  'booking_confirmed',
  'booking_received',
  'booking_failed',
  'request_received',
  'request_declined',
  'request_expired',
  'request_withdrawn',
  'payment_failed',
  'cancelled',
  'refunded',
  'message',
  'arrival',
  'review',
  'staff_alert',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** A line under the bell. */
export interface Notice {
  id: string;
  userId: string;
  kind: NoticeKind;
  bookingId: string | null;
  listingId: string | null;
  /** The stay's title. It leaves the app only in a push, and only for someone who asked for detail. */
  detail: string;
  /** The screen that a tap opens. */
  path: string;
  createdAt: Instant;
}
