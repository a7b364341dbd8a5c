import { isBeingAccepted, type Booking } from '@domain/bookings/booking';
import { applyMove, withRefundDone } from '@domain/bookings/changes';
import { requireAdapter, viaAdapter, type Context } from '../core/context';
import { logFailure } from '../core/failures';
import { sweep } from '../core/paging';
import { need } from '../core/store';
import { changeBooking } from './commit';

/** Makes the one call that the booking owes next, and gives what its answer does to the booking. */
async function nextCall(ctx: Context, booking: Booking): Promise<(current: Booking) => Booking> {
  const key = booking.paymentId;
  if (isBeingAccepted(booking)) {
    const { status } = await viaAdapter(ctx, 'payments', (payments) => payments.capture(key));
    if (status === 'authorized') throw new Error('The capture was neither made nor refused');
    return (current) =>
      isBeingAccepted(current)
        ? applyMove(current, status === 'captured' ? 'accepted' : 'capture_failed', ctx.now())
        : current;
  }

  const refund = booking.refunds.find(({ status }) => status === 'pending');
  if (refund) {
    if (refund.amount)
      await viaAdapter(ctx, 'payments', (payments) =>
        payments.refund(key, `${key}_${refund.id}`, refund.amount),
      );
    return (current) => withRefundDone(current, refund.id, ctx.now());
  }

  const { status } = await viaAdapter(ctx, 'payments', (payments) => payments.void(key));
  if (status !== 'voided' && status !== 'failed') throw new Error('The payment could not be voided');
  return (current) => ({ ...current, paymentStatus: status, paymentOwedSince: null });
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
