import { hasPassed, isBeingAccepted, type Booking } from '@domain/bookings/booking';
import { applyMove, withRefundDone } from '@domain/bookings/changes';
import { sumOf } from '@domain/money/amounts';
import { requireAdapter, viaAdapter, type Context } from '../core/context';
import { logFailure } from '../core/failures';
import { sweep } from '../core/paging';
import { need } from '../core/store';
import { changeBooking } from './commit';
import { capturePayment, lookUpPayment, undoPayment } from './processor';

type Outcome = (current: Booking) => Booking;

async function finishAccepting(ctx: Context, { paymentId, cancellableUntil }: Booking): Promise<Outcome> {
  // If an outage outlasted the check-in day, the guest never got the address and owes nothing.
  const isTooLate = hasPassed(cancellableUntil, ctx.now());
  const status = (await (isTooLate ? lookUpPayment : capturePayment)(ctx, paymentId))?.status;
  if (status === 'authorized' && !isTooLate) throw new Error('The capture was neither made nor refused');
  return (current) => {
    if (!isBeingAccepted(current)) return current;
    if (status !== 'captured') return applyMove(current, 'capture_failed', ctx.now());
    const accepted = applyMove(current, 'accepted', ctx.now());
    return isTooLate ? applyMove(accepted, 'staff_cancelled', ctx.now()) : accepted;
  };
}

/** Does the one thing that the booking owes the processor next, and gives what the answer does to the booking. */
async function nextCall(ctx: Context, booking: Booking): Promise<Outcome> {
  if (isBeingAccepted(booking)) return finishAccepting(ctx, booking);

  const key = booking.paymentId;
  const refund = booking.refunds.find(({ status }) => status === 'pending');
  if (refund?.amount) {
    const { refunded } = await viaAdapter(ctx, 'payments', (payments) =>
      payments.refund(key, `${key}_${refund.id}`, refund.amount),
    );
    const soFar = booking.refunds.filter((other) => other === refund || other.status === 'done');
    if (refunded < sumOf(soFar, ({ amount }) => amount)) throw new Error('The refund was turned down');
  }
  if (refund) return (current) => withRefundDone(current, refund.id, ctx.now());

  const undone = await undoPayment(ctx, key);
  if (!undone) throw new Error('The processor does not know the payment');
  const paymentStatus = undone.status === 'failed' ? 'failed' : 'voided';
  return (current) => ({ ...current, paymentStatus, paymentOwedSince: null });
}

/** Brings the processor in line with what was decided for a booking. Running it twice at once does no harm. */
export async function settlePayment(ctx: Context, booking: Booking): Promise<Booking> {
  let current = booking;
  while (current.paymentOwedSince)
    current = await changeBooking(ctx, current.id, await nextCall(ctx, current));
  return current;
}

/** Decides first and pays after. If the processor fails, the decision stands and the sweep keeps trying. */
export async function changeAndSettle(
  ctx: Context,
  id: string,
  decide: (booking: Booking) => Booking,
): Promise<Booking> {
  requireAdapter(ctx, 'payments');
  const decided = await changeBooking(ctx, id, decide);
  return settlePayment(ctx, decided).catch((error: unknown) => {
    logFailure('settling a payment', error);
    return need(ctx.store.bookings.doc(id));
  });
}

export const owingBookings = (ctx: Context) => ctx.store.bookings.where('paymentOwedSince', '>', '');

export const sweepPayments = (ctx: Context) =>
  sweep('settling a payment', owingBookings(ctx), (booking) => settlePayment(ctx, booking));
