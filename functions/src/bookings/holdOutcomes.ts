import { Timestamp } from 'firebase-admin/firestore';
import { hasPassed, type Booking } from '@domain/bookings/booking';
import { standingAfter } from '@domain/bookings/standing';
import { DAY, later } from '@domain/dates';
import { writeBlocks } from '../calendars/calendar';
import { stamp, type Context } from '../core/context';
import { read, readAll } from '../core/store';
import { postPoints } from '../rewards/ledger';
import { refreshIndex } from '../search/upkeep';
import { writeBooking } from './commit';
import { HOLD_LIFETIME, nextSweep, type ReleasedHold } from './hold';

const WATCHED_FOR = 7 * DAY;

/** After a long outage, nobody is to pay for a stay that began without them or a request that has lapsed. */
export const hasGoneStale = (booking: Booking, now: Date): boolean =>
  hasPassed(booking.requestExpiresAt ?? booking.cancellableUntil, now);

/** Turns a paid hold into its booking. Gives null if it was released first, or if either person has left. */
export const recordHold = (ctx: Context, { id, guestId, hostId }: Booking): Promise<Booking | null> =>
  ctx.db.runTransaction(async (tx) => {
    const { holds, bookings, arrivals, users, access } = ctx.store;
    const [[hold, booked, guest], host] = await Promise.all([
      readAll([holds.doc(id), bookings.doc(id), access.doc(guestId)], tx),
      // Without a lock: closing the host's account calls off a booking that slips past this.
      read(access.doc(hostId)),
    ]);
    if (hold?.state !== 'open') return booked ?? null;
    if (guest?.status === 'deleted' || host?.status === 'deleted') return null;
    const { booking, arrival, note } = hold;
    writeBooking(ctx, tx, null, booking, note);
    tx.set(arrivals.doc(id), arrival).delete(holds.doc(id));
    if (booking.pointsRedeemed) tx.update(users.doc(guestId), { 'settings.redeemOnNextTrip': false });
    return booking;
  });

/** Gives the dates and the points back. If the hold became a booking first, it gives that and changes nothing. */
export async function releaseHold(
  ctx: Context,
  booking: Booking,
  { guestKnows }: { guestKnows: boolean },
): Promise<Booking | null> {
  const { id, listingId, guestId, pointsRedeemed } = booking;
  const { holds, bookings, calendars, standings } = ctx.store;
  const recorded = await ctx.db.runTransaction(async (tx) => {
    const [hold, booked, calendar, standing] = await readAll(
      [holds.doc(id), bookings.doc(id), calendars.doc(listingId), standings.doc(guestId)],
      tx,
    );
    if (hold?.state !== 'open') return booked ?? null;
    tx.set(holds.doc(id), {
      state: 'released',
      releasedAt: stamp(ctx),
      sweepAt: nextSweep(ctx),
      ...(!guestKnows && { booking }),
    });
    const others = calendar?.blocks.filter((block) => block.bookingId !== id);
    if (others) writeBlocks(ctx, tx, listingId, others);
    if (standing) tx.set(standings.doc(guestId), standingAfter(standing, id, null, ctx.now()));
    postPoints(ctx, tx, guestId, id, [{ id: `${id}_back`, reason: 'reversal', delta: pointsRedeemed }]);
    return null;
  });
  await refreshIndex(ctx, listingId);
  return recorded;
}

/** A call that timed out may still land, so a payment that the processor has not seen is looked for again, ever more rarely. */
export function afterLook({ state, releasedAt }: ReleasedHold, wasFound: boolean, now: Date): ReleasedHold {
  const age = now.getTime() - Date.parse(releasedAt);
  return wasFound || age >= WATCHED_FOR
    ? { state, releasedAt, sweepAt: null, expireAt: Timestamp.fromDate(later(now, WATCHED_FOR)) }
    : { state, releasedAt, sweepAt: later(now, Math.max(age, HOLD_LIFETIME)).toISOString() };
}
