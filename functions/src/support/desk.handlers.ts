import { wasCaptured } from '@domain/bookings/booking';
import { withRefund } from '@domain/bookings/changes';
import { tripGroups } from '@domain/bookings/lifecycle';
import { refuse } from '@domain/errors';
import { chosenRefund, refundable } from '@domain/money/refunds';
import { email, id as idField } from '@domain/operations/fields';
import type { AccountCard } from '@domain/operations/staff';
import { accountIdOf } from '../accounts/accounts';
import { cancel } from '../bookings/cancel';
import { changeAndSettle } from '../bookings/payments';
import { bookingsOf, roles } from '../bookings/queries';
import { arrivalFor } from '../bookings/views';
import type { Handler } from '../core/callers';
import type { Context } from '../core/context';
import { pageOf } from '../core/paging';
import { need, read, readAll, readQuery } from '../core/store';

async function accountCard(ctx: Context, id: string): Promise<AccountCard | null> {
  const [user, access] = await readAll([ctx.store.users.doc(id), ctx.store.access.doc(id)]);
  if (!user || !access || access.status === 'deleted') return null;
  const maskedEmail = user.email.replace(/^(.).*@(.).*(\.[^.]*)$/, '$1•••@$2•••$3');
  return {
    id,
    name: user.displayName,
    maskedEmail,
    isHost: user.isHost,
    createdAt: user.createdAt,
    status: access.status,
  };
}

export const lookUp: Handler<'lookUp'> = async (ctx, { text }) => {
  const address = email.safeParse(text).data;
  if (address) return { found: 'account', id: (await accountIdOf(ctx, address)) ?? refuse('not_found') };

  const [referenced] = await readQuery(
    ctx.store.bookings.where('reference', '==', text.toUpperCase().replace(/[\s#-]/g, '')).limit(1),
  );
  const id = referenced?.id ?? idField.safeParse(text).data ?? refuse('not_found');
  const [booking, user] = await readAll([ctx.store.bookings.doc(id), ctx.store.users.doc(id)]);
  return booking || user ? { found: booking ? 'booking' : 'account', id } : refuse('not_found');
};

export const inspectAccount: Handler<'inspectAccount'> = async (ctx, { userId }) => {
  const account = (await accountCard(ctx, userId)) ?? refuse('not_found');
  const statuses = Object.values(tripGroups).flat();
  const pages = await Promise.all(
    roles.map((role) => pageOf(bookingsOf(ctx, role, userId, statuses), 'checkIn', null)),
  );
  return { account, bookings: pages.flatMap((page) => page.items) };
};

export const inspectBooking: Handler<'inspectBooking'> = async (ctx, { bookingId }) => {
  const booking = await need(ctx.store.bookings.doc(bookingId));
  const [guest, host, opened] = await Promise.all([
    accountCard(ctx, booking.guestId),
    accountCard(ctx, booking.hostId),
    read(ctx.store.staffThreads.doc(bookingId)),
  ]);
  const arrival = opened ? await arrivalFor(ctx, booking) : null;
  return {
    booking,
    guest,
    host,
    threadId: opened ? bookingId : null,
    arrivalNotes: arrival?.arrivalNotes ?? null,
  };
};

export const cancelAsStaff: Handler<'cancelAsStaff'> = async (ctx, { bookingId }) => {
  await cancel(ctx, bookingId, () => 'staff');
};

/** The refund is set aside on the booking under its lock, so two agents cannot both give the same money back. */
export const refundAsStaff: Handler<'refundAsStaff'> = async (
  ctx,
  { bookingId, amount, fundedBy, requestId },
) => {
  await changeAndSettle(ctx, bookingId, (booking) => {
    const earlier = booking.refunds.find(({ id }) => id === requestId);
    if (earlier) return earlier.amount === amount ? booking : refuse('request_reused');
    if (!wasCaptured(booking) || amount > refundable(booking)) refuse('refund_too_large');
    return withRefund(booking, requestId, chosenRefund(booking, amount, fundedBy), ctx.now());
  });
};

export const listAudit: Handler<'listAudit'> = (ctx, { cursor }) =>
  pageOf(ctx.store.auditLog, 'createdAt', cursor);
