import { wasCaptured, type Booking } from '@domain/bookings/booking';
import { linesOf, NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import type { Billing, Invoice } from '@domain/operations/trips';
import { stamp, type Context } from '../core/context';
import { shardOf } from '../core/ids';
import { read, readAll } from '../core/store';

// Each series runs without gaps. There are several, so that invoices do not all queue on one counter.
const SERIES = 'ABCDEFGHJKLMNPQR';

export const NO_BILLING: Billing = { name: '', company: '', taxId: '' };

type Paper = Pick<Invoice, 'id' | 'kind' | 'amount' | 'lines'>;

function papersFor(booking: Booking): Paper[] {
  if (!wasCaptured(booking)) return [];
  const credits = booking.refunds
    .filter(({ status, amount }) => status === 'done' && amount > 0)
    .map(({ id, amount }): Paper => ({
      id: `${booking.id}_${id}`,
      kind: 'credit_note',
      amount: -amount,
      lines: [{ item: 'refund', amount: -amount }],
    }));
  return [{ id: booking.id, kind: 'invoice', amount: booking.total, lines: linesOf(booking) }, ...credits];
}

/** Gives the booking's invoice and then its credit notes, issuing any that are missing. */
export async function issueInvoices(ctx: Context, booking: Booking): Promise<Invoice[]> {
  const papers = papersFor(booking);
  const refs = papers.map(({ id }) => ctx.store.invoices.doc(id));
  const known = await readAll(refs);
  if (known.every((invoice) => invoice !== undefined)) return known;

  const series = ctx.store.invoiceSeries.doc(
    `${ctx.now().getUTCFullYear()}-${SERIES[shardOf(booking.id, SERIES.length)]}`,
  );
  return ctx.db.runTransaction(async (tx) => {
    const issued = await readAll(refs, tx);
    let last = (await read(series, tx))?.last ?? 0;
    const invoices = papers.map((paper, index) => {
      if (issued[index]) return issued[index];
      last += 1;
      const invoice: Invoice = {
        ...paper,
        bookingId: booking.id,
        guestId: booking.guestId,
        currency: booking.currency,
        number: `${series.id}-${String(last).padStart(6, '0')}`,
        neutralTitle: NEUTRAL_DESCRIPTOR,
        billing: issued[0]?.billing ?? NO_BILLING,
        pdfUrl: `/invoices/${paper.id}`,
        issuedAt: stamp(ctx),
      };
      tx.create(ctx.store.invoices.doc(paper.id), invoice);
      return invoice;
    });
    tx.set(series, { last });
    return invoices;
  });
}
