import { Timestamp } from 'firebase-admin/firestore';
import type { Booking } from '@domain/bookings/booking';
import { DAY, later } from '@domain/dates';
import { refuse } from '@domain/errors';
import { NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import type { Order } from '@domain/operations/trips';
import type { Member } from '../core/callers';
import { requireAdapter, stamp, viaAdapter, type Context } from '../core/context';
import { attempt, logFailure } from '../core/failures';
import { sweep } from '../core/paging';
import { tellOfFailedBooking } from '../notifications/policy';
import type { PaymentRecord } from '../ports/payments';
import { refreshIndex } from '../search/upkeep';
import { placeHold, recordHold, releaseHold, type Hold } from './hold';

const lookUp = (ctx: Context, key: string) => viaAdapter(ctx, 'payments', (payments) => payments.lookUp(key));

async function pay(ctx: Context, booking: Booking, means: Order['payment']): Promise<PaymentRecord> {
  const { paymentId: key, total: amount, currency } = booking;
  const isFinal = (record: PaymentRecord) =>
    record.status !== 'authorized' || booking.paymentStatus === 'authorized';
  try {
    const record = await viaAdapter(ctx, 'payments', (payments) =>
      payments.authorize({ ...means, key, amount, currency, descriptor: NEUTRAL_DESCRIPTOR }),
    );
    return isFinal(record) ? record : await viaAdapter(ctx, 'payments', (payments) => payments.capture(key));
  } catch (error) {
    logFailure('paying', error);
    // Only the reply may have been lost. If that cannot be told, the hold stays for a retry or for the sweep.
    const record = await lookUp(ctx, key).catch(() => null);
    return record && isFinal(record) ? record : refuse('payment_pending');
  }
}

/** Leaves the guest with no charge under this key, whatever the processor has. */
async function undoPayment(ctx: Context, key: string): Promise<void> {
  let record = await lookUp(ctx, key);
  if (record?.status === 'authorized')
    record = await viaAdapter(ctx, 'payments', (payments) => payments.void(key));
  if (record?.status !== 'captured') return;
  const { amount } = record;
  await viaAdapter(ctx, 'payments', (payments) => payments.refund(key, `${key}_undo`, amount));
}

/** Hold, pay, record. Each step can be repeated, and a crash between two of them leaves a hold for the sweep. */
export async function checkOut(ctx: Context, order: Order, guest: Member): Promise<Booking> {
  requireAdapter(ctx, 'payments');
  const placed = await placeHold(ctx, order, guest);
  if (!('state' in placed)) return placed;

  const { booking } = placed;
  const indexed = refreshIndex(ctx, booking.listingId);
  const record = await pay(ctx, booking, order.payment).finally(() => indexed);
  const isPaid = record.status === booking.paymentStatus;
  const recorded = isPaid || !(await releaseHold(ctx, booking)) ? await recordHold(ctx, booking.id) : null;
  if (recorded) return recorded;

  if (isPaid) {
    // The sweep gave up on this hold while the card was being charged. Have it look again, should this fail.
    await ctx.store.holds.doc(booking.id).set({ state: 'released', sweepAt: stamp(ctx) });
    await attempt('undoing a payment', () => undoPayment(ctx, booking.paymentId));
  }
  return refuse('payment_failed');
}

async function settleHold(ctx: Context, hold: Hold, id: string): Promise<void> {
  if (hold.state === 'released') {
    await undoPayment(ctx, id);
    await ctx.store.holds
      .doc(id)
      .update({ sweepAt: null, expireAt: Timestamp.fromDate(later(ctx.now(), 7 * DAY)) });
  } else if ((await lookUp(ctx, id))?.status === hold.booking.paymentStatus) {
    await recordHold(ctx, id);
  } else if (await releaseHold(ctx, hold.booking)) {
    await tellOfFailedBooking(ctx, hold.booking);
    await undoPayment(ctx, id);
  }
}

export const sweepHolds = (ctx: Context) =>
  sweep('settling a hold', ctx.store.holds.where('sweepAt', '<=', stamp(ctx)), (hold, id) =>
    settleHold(ctx, hold, id),
  );
