import { refuse } from '@domain/errors';
import { ownTrip } from '../bookings/views';
import type { Handler } from '../core/callers';
import { signLink } from '../core/files';
import { need } from '../core/store';
import { issueInvoices } from './issue';

export const listInvoices: Handler<'listInvoices'> = async (ctx, { bookingId }, { uid }) => ({
  invoices: await issueInvoices(ctx, await ownTrip(ctx, bookingId, uid)),
});

export const openInvoice: Handler<'openInvoice'> = async (ctx, { invoiceId }, guest) => {
  const { guestId, pdfUrl, number, bookingId } = await need(ctx.store.invoices.doc(invoiceId));
  if (guestId !== guest.uid) refuse('not_found');
  return { pdfUrl: await signLink(ctx, guest, pdfUrl), number, bookingId };
};

export const setBilling: Handler<'setBilling'> = async (ctx, { bookingId, billing }, guest) => {
  const { invoices } = await listInvoices(ctx, { bookingId }, guest);
  if (invoices.length === 0) refuse('not_found');
  await invoices
    .reduce((batch, { id }) => batch.update(ctx.store.invoices.doc(id), { billing }), ctx.db.batch())
    .commit();
};
