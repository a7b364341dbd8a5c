import type { Transaction } from 'firebase-admin/firestore';
import { hostCopy, wasCaptured, type Booking } from '@domain/bookings/booking';
import { refuse } from '@domain/errors';
import { needsProtection } from '@domain/laws';
import type { Arrival } from '@domain/listings/listing';
import { pick } from '@domain/pick';
import type { Acquaintance } from '../accounts/people';
import type { Context } from '../core/context';
import { need, readAll } from '../core/store';
import type { Role } from './queries';

/** Someone else's booking is answered like one that does not exist. */
export function roleIn(booking: Booking, uid: string): Role {
  if (booking.guestId === uid) return 'guest';
  return booking.hostId === uid ? 'host' : refuse('not_found');
}

/** A booking of which the caller is the guest or the host. */
export async function ownBooking(ctx: Context, bookingId: string, uid: string) {
  const booking = await need(ctx.store.bookings.doc(bookingId));
  return { booking, role: roleIn(booking, uid) };
}

export async function ownTrip(
  ctx: Context,
  bookingId: string,
  uid: string,
  tx?: Transaction,
): Promise<Booking> {
  const booking = await need(ctx.store.bookings.doc(bookingId), tx);
  return booking.guestId === uid ? booking : refuse('not_found');
}

export const copyFor = (booking: Booking, uid: string): Booking =>
  roleIn(booking, uid) === 'host' ? hostCopy(booking) : booking;

/** How much the viewer may know of the other party. */
export function acquaintanceIn(booking: Booking, viewer: Role): Acquaintance {
  if (viewer === 'host')
    return booking.status === 'confirmed' || booking.status === 'completed' ? 'all' : 'name';
  return needsProtection(booking.stay.countryCode) && !wasCaptured(booking) ? 'nothing' : 'all';
}

/** The host's latest directions, such as a new door code, unless the listing has since moved or gone. */
export async function arrivalFor(ctx: Context, { id, listingId, stay }: Booking): Promise<Arrival | null> {
  const [asBooked, live] = await readAll([ctx.store.arrivals.doc(id), ctx.store.hostListings.doc(listingId)]);
  if (!asBooked) return null;
  const samePlace =
    live &&
    live.status !== 'removed' &&
    live.approxLat === stay.approxLat &&
    live.approxLng === stay.approxLng;
  return samePlace ? pick(live, 'address', 'lat', 'lng', 'arrivalNotes') : asBooked;
}
