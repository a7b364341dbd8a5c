import { hasLapsed, type Booking } from '@domain/bookings/booking';
import { applyMove } from '@domain/bookings/changes';
import { stamp, type Context } from '../core/context';
import { sweep } from '../core/paging';
import { changeBooking } from './commit';
import { changeAndSettle } from './payments';

export function expireRequests(ctx: Context) {
  const due = ctx.store.bookings
    .where('status', '==', 'requested')
    .where('requestExpiresAt', '<=', stamp(ctx));
  const expire = (booking: Booking) =>
    hasLapsed(booking, ctx.now()) ? applyMove(booking, 'expired', ctx.now()) : booking;
  return sweep('expiring a request', due, ({ id }) => changeAndSettle(ctx, id, expire));
}

export function completeStays(ctx: Context) {
  const due = ctx.store.bookings.where('status', '==', 'confirmed').where('endsAt', '<=', stamp(ctx));
  const complete = (booking: Booking) =>
    booking.status === 'confirmed' ? applyMove(booking, 'completed', ctx.now()) : booking;
  return sweep('completing a stay', due, ({ id }) => changeBooking(ctx, id, complete), 24);
}
