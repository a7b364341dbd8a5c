import type { Booking } from '@domain/bookings/booking';
import { applyMove, planCancellation, type Cancellation } from '@domain/bookings/changes';
import type { Actor } from '@domain/bookings/lifecycle';
import { isRefusal, refuse } from '@domain/errors';
import type { Context } from '../core/context';
import { changeAndSettle } from './payments';

interface Terms {
  expectedRefund?: Cancellation['refund'] | null;
  reason?: string | null;
}

export async function cancel(
  ctx: Context,
  id: string,
  actorOf: (booking: Booking) => Actor,
  { expectedRefund, reason }: Terms = {},
) {
  let refund = { amount: 0, points: 0 };
  const booking = await changeAndSettle(ctx, id, (current) => {
    const [actor, now] = [actorOf(current), ctx.now()];
    const plan = planCancellation(current, actor, now);
    if (isRefusal(plan)) throw plan;
    refund = plan.refund;
    if (
      actor === 'guest' &&
      expectedRefund &&
      (expectedRefund.amount !== refund.amount || expectedRefund.points !== refund.points)
    ) {
      refuse('refund_changed', { refund });
    }
    const cancelReason = actor === 'host' ? reason || refuse('invalid_input', { field: 'reason' }) : '';
    return { ...applyMove(current, plan.move, now), cancelReason };
  });
  return { booking, refund };
}
