import { FieldValue, type PartialWithFieldValue, type Transaction } from 'firebase-admin/firestore';
import { ERASED } from '@domain/accounts/user';
import { nightsOf, type StayDates } from '@domain/bookings/stayRules';
import { monthOf, plusDays } from '@domain/dates';
import type { EarningsRow } from '@domain/operations/hosting';
import type { Earnings } from '@domain/rewards/records';
import type { Context } from '../core/context';

/** A host's running totals for one month, so that the dashboard's reads do not grow with their bookings. */
export interface HostMonth {
  hostId: string;
  nights?: number;
  /** By listing and currency. */
  rows?: Record<string, EarningsRow>;
}

export const hostMonthRef = (ctx: Context, hostId: string, month: string) =>
  ctx.store.hostMonths.doc(`${hostId}_${month}`);

function addTo(
  ctx: Context,
  tx: Transaction,
  hostId: string,
  month: string,
  sums: PartialWithFieldValue<HostMonth>,
): void {
  if (hostId !== ERASED) tx.set(hostMonthRef(ctx, hostId, month), { ...sums, hostId }, { merge: true });
}

type Heading = Omit<EarningsRow, keyof Earnings> & { hostId: string };

export function addEarnings(
  ctx: Context,
  tx: Transaction,
  { hostId, month, listingId, title, currency }: Heading,
  { expected, due, paid }: Earnings,
): void {
  const { increment } = FieldValue;
  const row = {
    month,
    listingId,
    title,
    currency,
    expected: increment(expected),
    due: increment(due),
    paid: increment(paid),
  };
  addTo(ctx, tx, hostId, month, { rows: { [`${listingId}_${currency}`]: row } });
}

export function addNights(
  ctx: Context,
  tx: Transaction,
  hostId: string,
  stay: StayDates,
  sign: number,
): void {
  const months = Array.from({ length: nightsOf(stay) }, (_, night) => monthOf(plusDays(stay.checkIn, night)));
  for (const month of new Set(months)) {
    addTo(ctx, tx, hostId, month, {
      nights: FieldValue.increment(sign * months.filter((other) => other === month).length),
    });
  }
}
