import type { Booking } from '@domain/bookings/booking';
import { refuse } from '@domain/errors';
import { NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import type { Order } from '@domain/operations/trips';
import type { Member } from '../core/callers';
import { requireAdapter, stamp, viaAdapter, type Context } from '../core/context';
import { attempt, logFailure } from '../core/failures';
import { sweep } from '../core/paging';
import { read } from '../core/store';
import { tellOfFailedBooking } from '../notifications/policy';
import type { PaymentRecord } from '../ports/payments';
import { refreshIndex } from '../search/upkeep';
import { placeHold, type Hold } from './hold';
import { afterLook, hasGoneStale, recordHold, releaseHold } from './holdOutcomes';
import { capturePayment, lookUpPayment, undoPayment } from './processor';

async function pay(ctx: Context, booking: Booking, means: Order['payment']): Promise<PaymentRecord> {
  const { paymentId: key, total: amount, currency } = booking;
  const isFinal = (record: PaymentRecord) =>
    record.status !== 'authorized' || booking.paymentStatus === 'authorized';
  try {
    const record = await viaAdapter(ctx, 'payments', (payments) =>
      payments.authorize({ ...means, key, amount, currency, descriptor: NEUTRAL_DESCRIPTOR }),
    );
    return isFinal(record) ? record : await capturePayment(ctx, key);
  } catch (error) {
    logFailure('paying', error);
    // Only the reply may have been lost. If that cannot be told, the hold stays for a retry or for the sweep.
    const record = await lookUpPayment(ctx, key).catch(() => null);
    return record && isFinal(record) ? record : refuse('payment_pending');
  }
}

/** Hold, pay, record. Each step can be repeated, and a crash between two of them leaves a hold for the sweep. */
export async function checkOut(ctx: Context, order: Order, guest: Member): Promise<Booking> {
  requireAdapter(ctx, 'payments');
  const placed = await placeHold(ctx, order, guest);
  if (!('state' in placed)) return placed;

  const { booking } = placed;
  const indexed = refreshIndex(ctx, booking.listingId);
  const paying = hasGoneStale(booking, ctx.now()) ? Promise.resolve(null) : pay(ctx, booking, order.payment);
  const status = (await paying.finally(() => indexed))?.status;
  const recorded =
    (status === booking.paymentStatus && (await recordHold(ctx, booking))) ||
    (await releaseHold(ctx, booking, { guestKnows: true }));
  if (recorded) return recorded;

  if (status !== 'failed') await attempt('undoing a payment', () => undoPayment(ctx, booking.paymentId));
  return refuse('payment_failed');
}

async function settleHold(ctx: Context, hold: Hold, id: string): Promise<void> {
  if (hold.state === 'open') {
    const { booking } = hold;
    const isPaid =
      !hasGoneStale(booking, ctx.now()) && (await lookUpPayment(ctx, id))?.status === booking.paymentStatus;
    if (isPaid && (await recordHold(ctx, booking))) return;
    await releaseHold(ctx, booking, { guestKnows: false });
  }
  const released = await read(ctx.store.holds.doc(id));
  if (released?.state !== 'released') return;
  // The notice says that nothing was charged, so it waits until that is true.
  const record = await undoPayment(ctx, id);
  if (released.booking) await tellOfFailedBooking(ctx, released.booking);
  await ctx.store.holds.doc(id).set(afterLook(released, record !== null, ctx.now()));
}

export const sweepHolds = (ctx: Context) =>
  sweep('settling a hold', ctx.store.holds.where('sweepAt', '<=', stamp(ctx)), (hold, id) =>
    settleHold(ctx, hold, id),
  );
