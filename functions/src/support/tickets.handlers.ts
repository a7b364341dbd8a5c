import { FieldValue } from 'firebase-admin/firestore';
import { refuse } from '@domain/errors';
import { SUPPORT } from '@domain/messages/thread';
import { activeStaffIds } from '../accounts/accounts';
import { usersById } from '../accounts/people';
import { ownBooking } from '../bookings/views';
import type { Handler } from '../core/callers';
import { stamp } from '../core/context';
import { pageOf } from '../core/paging';
import { amend, messagesOf, need, read } from '../core/store';
import {
  ensureSupportThread,
  openToStaff,
  ownBookingThread,
  postOnce,
  supportThreadId,
} from '../messages/threads';
import { raiseTicket } from './tickets';

export const askSupport: Handler<'askSupport'> = async (ctx, { bookingId, reason }, { uid }) => {
  // Merely opening the help thread queues nothing: the first message does.
  if (!bookingId && reason === 'question') return { threadId: await ensureSupportThread(ctx, uid) };
  if (bookingId) await openToStaff(ctx, await ownBookingThread(ctx, bookingId, uid));
  return { threadId: await raiseTicket(ctx, uid, reason, bookingId ?? null) };
};

export const listStaff: Handler<'listStaff'> = async (ctx) => {
  const users = await usersById(ctx, await activeStaffIds(ctx));
  return {
    staff: [...users.values()].map(({ id, displayName, email }) => ({ id, name: displayName || email })),
  };
};

/** `from` is whom the agent saw on the ticket, so that two who take it at once do not both believe they have it. */
export const assignTicket: Handler<'assignTicket'> = (ctx, { ticketId, from, to }) =>
  ctx.db.runTransaction(async (tx) => {
    const ref = ctx.store.tickets.doc(ticketId);
    if ((await need(ref, tx)).assigneeId !== from) refuse('ticket_taken');
    if (to && !(await activeStaffIds(ctx)).includes(to)) refuse('not_found');
    tx.update(ref, { assigneeId: to });
  });

export const resolveTicket: Handler<'resolveTicket'> = (ctx, { ticketId }) =>
  amend(ctx.store.tickets.doc(ticketId), { status: 'resolved', urgent: false });

export const addTicketNote: Handler<'addTicketNote'> = async (ctx, { ticketId, body }, { uid }) => {
  const { userId } = await need(ctx.store.tickets.doc(ticketId));
  const ref = ctx.store.ticketNotes.doc();
  await ref.set({ id: ref.id, ticketId, userId, staffId: uid, body, createdAt: stamp(ctx) });
};

export const listTicketNotes: Handler<'listTicketNotes'> = (ctx, { ticketId, cursor }) =>
  pageOf(ctx.store.ticketNotes.where('ticketId', '==', ticketId), 'createdAt', cursor);

export const writeToMember: Handler<'writeToMember'> = async (
  ctx,
  { userId, body, requestId, bookingId },
) => {
  if ((await need(ctx.store.users.doc(userId))).deletionRequestedAt) refuse('not_found');
  if (bookingId) await ownBooking(ctx, bookingId, userId);
  const ticketId = supportThreadId(userId);
  // A repeat must not mark as answered what the member has asked since.
  if (await read(messagesOf(ctx.store, ticketId).doc(requestId))) return { ticketId };
  await raiseTicket(ctx, userId, 'question', bookingId ?? null, { answered: true });
  await postOnce(ctx, {
    id: requestId,
    threadId: ticketId,
    senderId: SUPPORT,
    body,
    sentAt: FieldValue.serverTimestamp(),
  });
  return { ticketId };
};
