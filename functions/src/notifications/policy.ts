import type { Booking } from '@domain/bookings/booking';
import type { BookingEventType } from '@domain/bookings/lifecycle';
import { DAY, later } from '@domain/dates';
import type { NoticeKind } from '@domain/messages/notice';
import type { Thread } from '@domain/messages/thread';
import { activeStaffIds } from '../accounts/accounts';
import { roles, type Role } from '../bookings/queries';
import { stamp, type Context } from '../core/context';
import { sweep } from '../core/paging';
import { read } from '../core/store';
import { notify } from './deliver';

type Hearers = Partial<Record<Role, NoticeKind>>;

/** Who hears of what. Nobody is told of what they have just done themselves, except that a stay is theirs. */
const hearers: Record<BookingEventType, Hearers> = {
  booked: { guest: 'booking_confirmed', host: 'booking_received' },
  requested: { host: 'request_received' },
  accepted: { guest: 'booking_confirmed' },
  capture_failed: { guest: 'payment_failed', host: 'payment_failed' },
  declined: { guest: 'request_declined' },
  expired: { guest: 'request_expired', host: 'request_expired' },
  withdrawn: { host: 'request_withdrawn' },
  request_closed: { guest: 'cancelled', host: 'cancelled' },
  guest_cancelled: { host: 'cancelled' },
  host_cancelled: { guest: 'cancelled' },
  staff_cancelled: { guest: 'cancelled', host: 'cancelled' },
  completed: { guest: 'review' },
  refunded: { guest: 'refunded' },
};

async function tell(
  ctx: Context,
  booking: Booking,
  who: Hearers,
  cause: string,
  path = `/trips/${booking.id}`,
): Promise<void> {
  const about = { bookingId: booking.id, listingId: booking.listingId, detail: booking.stay.title, path };
  await Promise.all(
    roles.map((role) => {
      const kind = who[role];
      return kind && notify(ctx, cause, { ...about, kind, userId: booking[`${role}Id`] });
    }),
  );
}

export const tellOfBookingEvent = (ctx: Context, booking: Booking, type: BookingEventType, eventId: string) =>
  tell(ctx, booking, hearers[type], eventId);

export const tellOfFailedBooking = (ctx: Context, booking: Booking) =>
  tell(ctx, booking, { guest: 'booking_failed' }, `${booking.id} failed`, '/notices');

/** Only the first unread message of a thread rings, so that a chat does not flood a mailbox. */
export async function tellOfMessage(ctx: Context, thread: Thread, messageId: string): Promise<void> {
  // Support may be answering about a private trip, which has to stay as quiet as the trip's own thread.
  const bookingId =
    thread.kind === 'support'
      ? ((await read(ctx.store.tickets.doc(thread.id)))?.bookingIds.at(-1) ?? null)
      : thread.bookingId;
  for (const userId of thread.unreadBy) {
    if (thread.unread.find((item) => item.userId === userId)?.messageId !== messageId) continue;
    await notify(ctx, `${thread.id} ${messageId}`, {
      userId,
      kind: 'message',
      bookingId,
      listingId: thread.listingId,
      detail: thread.title,
      path: `/inbox/${thread.id}`,
    });
  }
}

export async function alertStaff(ctx: Context, cause: string): Promise<void> {
  await Promise.all(
    (await activeStaffIds(ctx)).map((id) =>
      notify(ctx, cause, {
        userId: id,
        kind: 'staff_alert',
        bookingId: null,
        listingId: null,
        detail: '',
        path: '/notices',
      }),
    ),
  );
}

export function remindOfArrivals(ctx: Context) {
  const due = ctx.store.bookings
    .where('status', '==', 'confirmed')
    .where('reminded', '==', false)
    .where('arrivesAt', '<=', later(ctx.now(), DAY).toISOString());
  return sweep('reminding', due, async (booking) => {
    if (booking.arrivesAt > stamp(ctx))
      await tell(ctx, booking, { guest: 'arrival', host: 'arrival' }, `${booking.id} arrival`);
    await ctx.store.bookings.doc(booking.id).update({ reminded: true });
  });
}
