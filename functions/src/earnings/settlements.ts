import { wasCaptured, type Booking } from '@domain/bookings/booking';
import { monthOf, type Instant } from '@domain/dates';
import { settle } from '@domain/money/refunds';
import { pick } from '@domain/pick';
import { stamp, type Context } from '../core/context';
import { read, readAll } from '../core/store';
import { addDonation } from './donations';
import { addEarnings, addNights } from './hostMonths';
import { newPayout } from './payouts';

interface Counted {
  expected: number;
  earned: number;
  donation: number;
  occupies: boolean;
}

/** What one booking has added to the totals so far. It is also that booking's line in the donation ledger. */
export interface Settlement
  extends
    Counted,
    Pick<
      Booking,
      'id' | 'reference' | 'hostId' | 'guestId' | 'listingId' | 'currency' | 'checkIn' | 'checkOut'
    > {
  title: string;
  month: string;
  paid: number;
  payouts: number;
  donatedAt: Instant | null;
}

const NOTHING_YET = {
  expected: 0,
  earned: 0,
  donation: 0,
  occupies: false,
  paid: 0,
  payouts: 0,
  donatedAt: null,
};

function countOf(booking: Booking): Counted {
  const { hostShare, donation } = settle(booking);
  if (booking.status === 'confirmed') return { expected: hostShare, earned: 0, donation: 0, occupies: true };
  return { expected: 0, earned: hostShare, donation, occupies: booking.status === 'completed' };
}

/** Moves the totals and the host's payout by the difference between the booking and what was last counted. */
export const syncSettlement = (ctx: Context, id: string): Promise<void> =>
  ctx.db.runTransaction(async (tx) => {
    const { bookings, settlements, payouts } = ctx.store;
    const [booking, stored] = await readAll([bookings.doc(id), settlements.doc(id)], tx);
    if (!booking || !wasCaptured(booking)) return;
    const was = stored ?? NOTHING_YET;
    const now = countOf(booking);
    if ((Object.keys(now) as (keyof Counted)[]).every((part) => now[part] === was[part])) return;

    const owed = now.earned - was.earned;
    const latest = owed && was.payouts ? await read(payouts.doc(`${id}_${was.payouts}`), tx) : undefined;
    const open = latest?.status === 'due' ? latest : undefined;
    const settlement: Settlement = {
      ...pick(
        booking,
        'id',
        'reference',
        'hostId',
        'guestId',
        'listingId',
        'currency',
        'checkIn',
        'checkOut',
      ),
      ...now,
      title: booking.stay.title,
      month: monthOf(booking.checkOut),
      paid: was.paid,
      payouts: was.payouts + (owed && !open ? 1 : 0),
      donatedAt: now.donation ? (was.donatedAt ?? stamp(ctx)) : null,
    };

    tx.set(settlements.doc(id), settlement);
    addEarnings(ctx, tx, settlement, { expected: now.expected - was.expected, due: owed, paid: 0 });
    addDonation(ctx, tx, booking, now.donation - was.donation);
    if (now.occupies !== was.occupies) addNights(ctx, tx, booking.hostId, booking, now.occupies ? 1 : -1);
    if (!owed) return;

    const ref = payouts.doc(`${id}_${settlement.payouts}`);
    const amount = (open?.amount ?? 0) + owed;
    if (amount === 0) tx.delete(ref);
    else
      tx.set(
        ref,
        newPayout(ctx, {
          id: ref.id,
          userId: booking.hostId,
          kind: 'host',
          bookingId: id,
          currency: booking.currency,
          amount,
        }),
      );
  });
