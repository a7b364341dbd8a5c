import type { Booking } from '@domain/bookings/booking';
import type { Instant } from '@domain/dates';
import { refuse } from '@domain/errors';
import { toMajor } from '@domain/money/amounts';
import type { MoneyLine } from '@domain/operations/staff';
import { owingBookings, settlePayment } from '../bookings/payments';
import type { Handler } from '../core/callers';
import { requireAdapter, stamp } from '../core/context';
import { csvHeader, csvRows } from '../core/csv';
import { attempt } from '../core/failures';
import { pageOf } from '../core/paging';
import { need, read, readAll, readQuery } from '../core/store';
import { donationsOfAll } from '../earnings/donations';
import { markPaid } from '../earnings/payouts';
import { latestReconciliation } from '../reconciliation/reconcile';

const BATCH = 100;

export const listPayouts: Handler<'listPayouts'> = (ctx, { status, cursor }) =>
  pageOf(ctx.store.payouts.where('status', '==', status), 'createdAt', cursor, {
    direction: status === 'paid' ? 'desc' : 'asc',
    size: BATCH,
  });

export const exportPayouts: Handler<'exportPayouts'> = (ctx, { payoutIds }) =>
  ctx.db.runTransaction(async (tx) => {
    const found = await readAll(
      [...new Set(payoutIds)].map((id) => ctx.store.payouts.doc(id)),
      tx,
    );
    const payouts = found.map((payout) => payout ?? refuse('not_found'));
    const details = await readAll(
      payouts.map(({ userId }) => ctx.store.payoutDetails.doc(userId)),
      tx,
    );

    const rows = payouts.flatMap(({ id, reference, status, amount, currency }, index) => {
      const payee = details[index];
      if (!payee || status === 'paid') return [];
      tx.update(ctx.store.payouts.doc(id), { status: 'exported' });
      return [[reference, payee.holder, payee.account, currency, toMajor(amount, currency)]];
    });
    return {
      csv: csvHeader(['reference', 'holder', 'account', 'currency', 'amount']) + csvRows(rows),
      skipped: payouts.length - rows.length,
    };
  });

export const markPayoutsPaid: Handler<'markPayoutsPaid'> = async (ctx, { payoutIds }) => {
  if ((await readAll(payoutIds.map((id) => ctx.store.payouts.doc(id)))).includes(undefined))
    refuse('not_found');
  for (const id of payoutIds) await markPaid(ctx, id);
};

export const listDonations: Handler<'listDonations'> = async (ctx, { cursor }) => {
  const [{ items, next }, totals] = await Promise.all([
    pageOf(ctx.store.settlements.where('donatedAt', '>', ''), 'donatedAt', cursor),
    donationsOfAll(ctx),
  ]);
  return {
    items: items.map(({ id, reference, currency, donation, donatedAt }) => ({
      id,
      reference,
      currency,
      amount: donation,
      at: donatedAt ?? '',
    })),
    next,
    totals,
  };
};

const lineOf = ({ id, reference, total, currency }: Booking, at: Instant): MoneyLine => ({
  id,
  reference,
  amount: total,
  currency,
  at,
});

export const listStuckPayments: Handler<'listStuckPayments'> = async (ctx) => {
  const [holds, bookings] = await Promise.all([
    readQuery(ctx.store.holds.where('sweepAt', '<=', stamp(ctx)).limit(BATCH)),
    readQuery(owingBookings(ctx).limit(BATCH)),
  ]);
  return {
    holds: holds.flatMap((hold) => (hold.booking ? [lineOf(hold.booking, hold.booking.createdAt)] : [])),
    bookings: bookings.map((booking) => lineOf(booking, booking.paymentOwedSince ?? '')),
  };
};

export const retryPayment: Handler<'retryPayment'> = async (ctx, { bookingId }) => {
  requireAdapter(ctx, 'payments');
  const booking = await need(ctx.store.bookings.doc(bookingId));
  if (!(await attempt('retrying a payment', () => settlePayment(ctx, booking)))) refuse('busy');
};

export const getReconciliation: Handler<'getReconciliation'> = async (ctx) => ({
  latest: (await read(latestReconciliation(ctx))) ?? null,
});
