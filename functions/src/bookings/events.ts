import { FieldValue } from 'firebase-admin/firestore';
import { ERASED } from '@domain/accounts/user';
import { moves } from '@domain/bookings/lifecycle';
import type { Context } from '../core/context';
import { attempt } from '../core/failures';
import { sweep } from '../core/paging';
import { touchPulse } from '../core/pulse';
import { need } from '../core/store';
import { syncSettlement } from '../earnings/settlements';
import { issueInvoices } from '../invoices/issue';
import { postBookingEvent } from '../messages/threads';
import { tellOfBookingEvent } from '../notifications/policy';
import { escalateLateCancellation } from '../support/tickets';

/**
 * Carries an event to all that follows from it, then deletes it. Each follower works from the booking as it now
 * stands and can be repeated, so one that fails simply leaves the event for the sweep.
 */
export async function deliverEvent(ctx: Context, id: string): Promise<void> {
  const stored = await ctx.store.bookingEvents.doc(id).get();
  const event = stored.data();
  if (!event || !stored.createTime) return;
  const { createTime } = stored;
  const booking = await need(ctx.store.bookings.doc(event.bookingId));
  const members = [booking.guestId, booking.hostId].filter((uid) => uid !== ERASED);
  // Events can come late and out of order, and "your stay is confirmed" must not follow its cancellation.
  const isStillTrue = event.type === 'refunded' || moves[event.type].to === booking.status;

  const outcomes = await Promise.all([
    attempt('invoicing', () => issueInvoices(ctx, booking)),
    attempt('adding up earnings', () => syncSettlement(ctx, booking.id)),
    attempt('posting an event', () => postBookingEvent(ctx, booking, { ...event, id, createTime })),
    attempt('notifying', async () => isStillTrue && tellOfBookingEvent(ctx, booking, event.type, id)),
    attempt(
      'escalating',
      async () => event.type === 'host_cancelled' && escalateLateCancellation(ctx, booking),
    ),
  ]);
  await Promise.all(members.map((uid) => touchPulse(ctx, uid)));
  if (outcomes.every(Boolean)) await stored.ref.delete();
  else await attempt('counting a failure', () => stored.ref.update({ failures: FieldValue.increment(1) }));
}

export const sweepEvents = (ctx: Context) =>
  sweep('delivering an event', ctx.store.bookingEvents, (_, id) => deliverEvent(ctx, id), 1);
