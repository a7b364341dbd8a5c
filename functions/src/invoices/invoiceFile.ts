import { join } from 'node:path';
import type { Language } from '@domain/accounts/user';
import type { Booking } from '@domain/bookings/booking';
import { formatMoney } from '@domain/money/amounts';
import type { Invoice } from '@domain/operations/trips';
import { todayIn } from '@domain/zones';
import { FONTS_FOLDER } from '../core/assets';
import { ownerOfLink, type FileRoute } from '../core/files';
import { need } from '../core/store';
import { wordsIn } from '../core/words';
import type { InvoiceSheet } from './pdf/render';

/** Of the stay, only the city and the dates go on paper: an employer or a relative may read it. */
function sheetOf(
  invoice: Invoice,
  original: Invoice,
  booking: Booking,
  language: Language,
  issuer: string[],
): InvoiceSheet {
  const t = wordsIn(language);
  const { kind, billing, currency } = invoice;
  const money = (amount: number) => formatMoney(amount, currency, language, true);
  const day = (date: string) =>
    new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' }).format(new Date(date));
  const issuedAt = new Date(invoice.issuedAt);
  return {
    title: invoice.neutralTitle,
    heading: t(`invoice.${kind}`),
    number: invoice.number,
    issuedAt,
    language,
    issuer,
    billedTo: {
      label: t('invoice.billedTo'),
      lines: [billing.name, billing.company, billing.taxId && t('invoice.taxId', billing)].filter(Boolean),
    },
    facts: [
      { label: t('invoice.issued'), value: day(todayIn(booking.stay.timeZone, issuedAt)) },
      ...(kind === 'credit_note' ? [{ label: t('invoice.corrects'), value: original.number }] : []),
      { label: t('invoice.city'), value: booking.stay.city },
      { label: t('invoice.checkIn'), value: day(booking.checkIn) },
      { label: t('invoice.checkOut'), value: day(booking.checkOut) },
    ],
    lines: invoice.lines.map(({ item, amount }) => ({
      label: t(`price.${item}`, { count: booking.nights, price: money(booking.nightlyPrice) }),
      amount: money(amount),
    })),
    total: { label: t('price.total'), amount: money(invoice.amount) },
    footer: t(`invoice.footer.${kind}`, { currency }),
  };
}

/** Drawn on request and never stored, so a corrected or erased name leaves no old copy behind. */
export const invoiceFile: FileRoute = async (ctx, request) => {
  const { invoices, bookings, users } = ctx.store;
  const uid = await ownerOfLink(ctx, request);
  const invoice = await need(invoices.doc(request.ids[0] ?? ''));
  const [original, booking, { language }, { renderInvoice }] = await Promise.all([
    need(invoices.doc(invoice.bookingId)),
    need(bookings.doc(invoice.bookingId)),
    need(users.doc(uid)),
    import('./pdf/render'),
  ]);
  const { issuer, assetsDir } = ctx.settings;
  return {
    type: 'application/pdf',
    body: await renderInvoice(
      sheetOf(invoice, original, booking, language, issuer),
      join(assetsDir, FONTS_FOLDER),
    ),
  };
};
