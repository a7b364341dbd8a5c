import { refuse, Refusal } from '../errors';
import { sumOf } from '../money/amounts';
import { fullRefund, fundedByHost, lateRefund, refundable, type RefundSplit } from '../money/refunds';
import { awardFor, hasPassed, isBeingAccepted, wasCaptured, type Booking } from './booking';
import {
  cancellingMove,
  canMove,
  moves,
  type Actor,
  type BookingEventType,
  type MoveName,
} from './lifecycle';

/** The id of the refund that cancelling makes. */
export const CANCELLATION_REFUND = 'cancellation';

const withEvent = (booking: Booking, type: BookingEventType, now: Date): Booking => ({
  ...booking,
  timeline: [...booking.timeline, { type, at: now.toISOString() }],
});

export const owingPayment = (booking: Booking, now: Date): Booking => ({
  ...booking,
  paymentOwedSince: booking.paymentOwedSince ?? now.toISOString(),
});

export const withRefund = (booking: Booking, id: string, split: RefundSplit, now: Date): Booking =>
  split.amount + split.points === 0
    ? booking
    : {
        ...owingPayment(booking, now),
        refunds: [...booking.refunds, { ...split, id, status: 'pending', createdAt: now.toISOString() }],
      };

/** The processor has confirmed a refund. */
export function withRefundDone(booking: Booking, id: string, now: Date): Booking {
  if (!booking.refunds.some((refund) => refund.id === id && refund.status === 'pending')) return booking;
  const refunds = booking.refunds.map((refund) =>
    refund.id === id ? { ...refund, status: 'done' as const } : refund,
  );
  const allDone = refunds.every((refund) => refund.status === 'done');
  return {
    ...withEvent(booking, 'refunded', now),
    refunds,
    paymentOwedSince: allDone ? null : booking.paymentOwedSince,
    paymentStatus: allDone && refundable(booking) === 0 ? 'refunded' : 'captured',
  };
}

const isLate = (booking: Booking, move: MoveName, now: Date): boolean =>
  move === 'guest_cancelled' && hasPassed(booking.freeCancellationUntil, now);

const refundFor = (booking: Booking, move: MoveName, now: Date): RefundSplit =>
  isLate(booking, move, now) ? lateRefund(booking) : fullRefund(booking);

function withCancellationRefund(booking: Booking, move: MoveName, now: Date): Booking {
  const refunded = withRefund(booking, CANCELLATION_REFUND, refundFor(booking, move, now), now);
  if (move === 'staff_cancelled' || isLate(booking, move, now)) return refunded;
  // Otherwise an earlier refund at the platform's cost would leave the host paid for a stay that owes them nothing.
  return { ...refunded, refunds: fundedByHost(refunded, refunded.refunds) };
}

/** The booking after a move, with whatever the move leaves owing to the payment processor. */
export function applyMove(booking: Booking, name: MoveName, now: Date): Booking {
  if (!canMove(booking.status, name)) refuse('already_answered');
  const moved: Booking = { ...withEvent(booking, name, now), status: moves[name].to };
  switch (moves[name].money) {
    case 'capture':
      return { ...moved, paymentStatus: 'captured', paymentOwedSince: null };
    case 'void':
      return owingPayment(moved, now);
    case 'refund':
      return withCancellationRefund(moved, name, now);
    default:
      return name === 'completed' ? { ...moved, completedAt: now.toISOString() } : moved;
  }
}

export interface Cancellation {
  move: MoveName;
  refund: { amount: number; points: number };
}

/** What cancelling right now would do, or why it cannot be done. */
export function planCancellation(booking: Booking, actor: Actor, now: Date): Cancellation | Refusal {
  if (isBeingAccepted(booking)) return new Refusal('already_answered');
  const move = cancellingMove(booking.status, actor);
  if (!move && booking.status === 'requested') return new Refusal('forbidden');
  if (!move) return new Refusal(booking.status === 'completed' ? 'cancel_too_late' : 'already_cancelled');
  if (moves[move].money === 'void') return { move, refund: { amount: 0, points: booking.pointsRedeemed } };
  if (actor !== 'staff' && hasPassed(booking.cancellableUntil, now)) return new Refusal('cancel_too_late');
  const { amount, points } = refundFor(booking, move, now);
  return { move, refund: { amount, points } };
}

/** The points that a booking in this state has given to its guest. The ledger records each change in them. */
export function pointsGiven(booking: Booking) {
  const voided = booking.status !== 'requested' && !wasCaptured(booking);
  return {
    returned: voided ? booking.pointsRedeemed : sumOf(booking.refunds, (refund) => refund.points),
    earned: booking.status === 'completed' ? awardFor(booking).total : 0,
  };
}
