import type { Transaction } from 'firebase-admin/firestore';
import type { Booking } from '@domain/bookings/booking';
import { HOUR, MINUTE } from '@domain/dates';
import { urgentReasons, type Ticket, type TicketReason } from '@domain/support/records';
import { stamp, type Context } from '../core/context';
import { attempt } from '../core/failures';
import { read, readAll } from '../core/store';
import { ensureSupportThread, supportThreadId } from '../messages/threads';
import { alertStaff } from '../notifications/policy';

const LATE_CANCELLATION = 48 * HOUR;
const ALERT_EVERY = 5 * MINUTE;
const BOOKINGS_ATTACHED = 10;

const isUrgent = (reason: TicketReason) => (urgentReasons as readonly string[]).includes(reason);

/** Opens the member's ticket or adds to it. It reads, so it comes after a transaction's other reads. */
export async function raiseTicketIn(
  ctx: Context,
  tx: Transaction,
  userId: string,
  reason: TicketReason,
  bookingId: string | null,
  changes: Partial<Ticket> = {},
) {
  const ref = ctx.store.tickets.doc(supportThreadId(userId));
  const [stored, user] = await readAll([ref, ctx.store.users.doc(userId)], tx);
  if (!user) return;
  const open = stored?.status === 'open' ? stored : undefined;
  const urgent = isUrgent(reason);
  const attached = (stored?.bookingIds ?? []).filter((id) => id !== bookingId);
  tx.set(ref, {
    id: ref.id,
    userId,
    userName: user.displayName,
    status: 'open',
    urgent: urgent || (open?.urgent ?? false),
    reason: open && !urgent && (open.urgent || reason === 'question') ? open.reason : reason,
    bookingIds: [...attached, ...(bookingId ? [bookingId] : [])].slice(-BOOKINGS_ATTACHED),
    // A new emergency goes back to everyone: whoever had the ticket may be off shift.
    assigneeId: urgent ? null : (open?.assigneeId ?? null),
    answered: false,
    waitingSince: open && !open.answered ? open.waitingSince : stamp(ctx),
    ...changes,
  });
}

export async function raiseTicket(
  ctx: Context,
  userId: string,
  reason: TicketReason,
  bookingId: string | null,
  changes?: Partial<Ticket>,
): Promise<string> {
  const id = await ensureSupportThread(ctx, userId);
  await ctx.db.runTransaction((tx) => raiseTicketIn(ctx, tx, userId, reason, bookingId, changes));
  if (isUrgent(reason))
    await attempt('alerting staff', () =>
      alertStaff(ctx, `${id} ${Math.floor(ctx.now().getTime() / MINUTE)}`),
    );
  return id;
}

export async function escalateLateCancellation(
  ctx: Context,
  { id, guestId, arrivesAt, timeline }: Booking,
): Promise<void> {
  const cancelledAt = timeline.find(({ type }) => type === 'host_cancelled')?.at ?? '';
  if (Date.parse(arrivesAt) - Date.parse(cancelledAt) > LATE_CANCELLATION) return;
  const ticket = await read(ctx.store.tickets.doc(supportThreadId(guestId)));
  const raised = ticket?.reason === 'late_host_cancellation' && ticket.bookingIds.includes(id);
  if (!raised) await raiseTicket(ctx, guestId, 'late_host_cancellation', id);
}

/** Hands an agent's open tickets back to the queue, where the urgent ones alert everyone again. */
export async function releaseTickets(ctx: Context, staffId: string): Promise<void> {
  const held = ctx.store.tickets.where('status', '==', 'open').where('assigneeId', '==', staffId);
  await Promise.all((await held.get()).docs.map(({ ref }) => ref.update({ assigneeId: null })));
}

export async function repeatAlerts(ctx: Context) {
  const untaken = await ctx.store.tickets
    .where('status', '==', 'open')
    .where('urgent', '==', true)
    .where('assigneeId', '==', null)
    .limit(1)
    .get();
  if (!untaken.empty) await alertStaff(ctx, `queue ${Math.floor(ctx.now().getTime() / ALERT_EVERY)}`);
  return { alerted: !untaken.empty };
}
