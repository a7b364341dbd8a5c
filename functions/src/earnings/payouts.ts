import type { Payout } from '@domain/rewards/records';
import { stamp, type Context } from '../core/context';
import { referenceFor } from '../core/ids';
import { need } from '../core/store';
import { addEarnings } from './hostMonths';

export const newPayout = (
  ctx: Context,
  owed: Omit<Payout, 'reference' | 'status' | 'createdAt'>,
): Payout => ({
  ...owed,
  reference: referenceFor(owed.id),
  status: 'due',
  createdAt: stamp(ctx),
});

/** Only an exported payout can have been paid: until then its amount may still change. */
export const markPaid = (ctx: Context, id: string): Promise<void> =>
  ctx.db.runTransaction(async (tx) => {
    const { status, bookingId, amount } = await need(ctx.store.payouts.doc(id), tx);
    if (status !== 'exported') return;
    if (bookingId) {
      const settlement = await need(ctx.store.settlements.doc(bookingId), tx);
      tx.update(ctx.store.settlements.doc(bookingId), { paid: settlement.paid + amount });
      addEarnings(ctx, tx, settlement, { expected: 0, due: -amount, paid: amount });
    }
    tx.update(ctx.store.payouts.doc(id), { status: 'paid' });
  });
