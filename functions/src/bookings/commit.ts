import type { Transaction } from 'firebase-admin/firestore';
import { ERASED } from '@domain/accounts/user';
import { awardFor, type Booking, type PaymentMethod, type PaymentStatus } from '@domain/bookings/booking';
import { pointsGiven } from '@domain/bookings/changes';
import { moves, type BookingEventType } from '@domain/bookings/lifecycle';
import { GOOD_STANDING, standingAfter } from '@domain/bookings/standing';
import type { Money } from '@domain/money/currencies';
import { NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import { writeBlocks } from '../calendars/calendar';
import type { Context } from '../core/context';
import { need, read } from '../core/store';
import { writeListing } from '../listings/lifecycle';
import { postPoints } from '../rewards/ledger';
import { refreshIndex } from '../search/upkeep';

export interface Payment extends Money {
  id: string;
  bookingId: string;
  guestId: string;
  method: PaymentMethod;
  status: PaymentStatus;
  descriptor: string;
}

/** Something that happened to a booking and has yet to reach its invoices, thread, notices and totals. */
export interface BookingEvent {
  bookingId: string;
  memberIds: string[];
  type: BookingEventType;
  /** What the guest wrote with their request. */
  note: string;
  /** How many deliveries have left some of it undone. */
  failures?: number;
}

const newEventOf = (before: Booking | null, after: Booking) =>
  after.timeline.length > (before?.timeline.length ?? 0) ? after.timeline.at(-1)?.type : undefined;

function postPointChanges(ctx: Context, tx: Transaction, before: Booking, after: Booking): void {
  const [had, has] = [pointsGiven(before), pointsGiven(after)];
  const awarded = has.earned > had.earned ? awardFor(after) : { base: 0, bonus: 0 };
  const { id } = after;
  postPoints(ctx, tx, after.guestId, id, [
    { id: `${id}_back${after.refunds.length}`, reason: 'reversal', delta: has.returned - had.returned },
    { id: `${id}_earn`, reason: 'earn', delta: awarded.base },
    { id: `${id}_earn_bonus`, reason: 'earn_bonus', delta: awarded.bonus },
    { id: `${id}_unearn`, reason: 'reversal', delta: Math.min(0, has.earned - had.earned) },
  ]);
}

/** Writes a booking together with its payment, its event and the points that follow from the change. */
export function writeBooking(
  ctx: Context,
  tx: Transaction,
  before: Booking | null,
  after: Booking,
  note = '',
): void {
  const { id, guestId, hostId, currency } = after;
  tx.set(ctx.store.bookings.doc(id), after);
  if (before?.paymentStatus !== after.paymentStatus) {
    tx.set(ctx.store.payments.doc(after.paymentId), {
      id: after.paymentId,
      bookingId: id,
      guestId,
      currency,
      amount: after.total,
      method: after.paymentMethod,
      status: after.paymentStatus,
      descriptor: NEUTRAL_DESCRIPTOR,
    });
  }
  const type = newEventOf(before, after);
  if (type)
    tx.set(ctx.store.bookingEvents.doc(`${id}_${after.timeline.length}`), {
      bookingId: id,
      memberIds: [guestId, hostId],
      type,
      note,
    });
  if (before && guestId !== ERASED) postPointChanges(ctx, tx, before, after);
}

/**
 * The one way a booking changes once it exists. `decide` is pure and sees the booking under lock; the calendar,
 * the guest's standing and the listing's record follow in the same transaction, as the table of moves says.
 */
export async function changeBooking(
  ctx: Context,
  id: string,
  decide: (booking: Booking) => Booking,
): Promise<Booking> {
  const { bookings, calendars, hostListings, standings } = ctx.store;
  const { booking, reindex } = await ctx.db.runTransaction(async (tx) => {
    const before = await need(bookings.doc(id), tx);
    const after = decide(before);
    if (after === before) return { booking: before, reindex: false };

    const { listingId, guestId } = after;
    const event = newEventOf(before, after);
    const nights = event && event !== 'refunded' ? moves[event].nights : 'keep';
    const countsForGuest =
      event && guestId !== ERASED && (before.status === 'requested' || event === 'guest_cancelled');
    const calendar = nights === 'keep' ? undefined : await read(calendars.doc(listingId), tx);
    const listing = nights === 'lock' ? await read(hostListings.doc(listingId), tx) : undefined;
    const standing = countsForGuest ? await read(standings.doc(guestId), tx) : undefined;

    writeBooking(ctx, tx, before, after);
    if (calendar) {
      const blocks = calendar.blocks.flatMap((block) => {
        if (block.bookingId !== id) return [block];
        return nights === 'lock' ? [{ ...block, reason: 'host' as const }] : [];
      });
      writeBlocks(ctx, tx, listingId, blocks);
    }
    if (listing)
      writeListing(ctx, tx, listing, { ...listing, hostCancellations: listing.hostCancellations + 1 });
    if (countsForGuest)
      tx.set(standings.doc(guestId), standingAfter(standing ?? GOOD_STANDING, id, event, ctx.now()));
    if (after.status !== before.status && after.status !== 'confirmed') tx.delete(ctx.store.arrivals.doc(id));
    return { booking: after, reindex: calendar !== undefined };
  });
  if (reindex) await refreshIndex(ctx, booking.listingId);
  return booking;
}
