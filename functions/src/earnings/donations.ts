import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { ERASED } from '@domain/accounts/user';
import type { Booking } from '@domain/bookings/booking';
import { totalsByCurrency } from '@domain/money/amounts';
import type { Currency, Money } from '@domain/money/currencies';
import type { Context } from '../core/context';
import { shardOf } from '../core/ids';
import { readAll } from '../core/store';

const SHARDS = 8;

/** One guest's total, under their id, or one shard of everyone's. */
export interface DonationTotal {
  byCurrency: Partial<Record<Currency, number>>;
}

export function addDonation(
  ctx: Context,
  tx: Transaction,
  { id, guestId, currency }: Booking,
  amount: number,
): void {
  const owners = [`all${shardOf(id, SHARDS)}`, guestId].filter((owner) => owner !== ERASED);
  for (const owner of amount ? owners : []) {
    tx.set(
      ctx.store.donationTotals.doc(owner),
      { byCurrency: { [currency]: FieldValue.increment(amount) } },
      { merge: true },
    );
  }
}

export async function donationsOf(ctx: Context, owners: string[]): Promise<Money[]> {
  const totals = await readAll(owners.map((owner) => ctx.store.donationTotals.doc(owner)));
  const amounts = totals.flatMap((total) => Object.entries(total?.byCurrency ?? {}));
  return totalsByCurrency(amounts.map(([currency, amount]) => ({ currency: currency as Currency, amount })));
}

export const donationsOfAll = (ctx: Context) =>
  donationsOf(
    ctx,
    Array.from({ length: SHARDS }, (_, shard) => `all${shard}`),
  );
