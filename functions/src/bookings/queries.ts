import { tripGroups, type BookingStatus, type TripGroup } from '@domain/bookings/lifecycle';
import type { Context } from '../core/context';
import { pageOf } from '../core/paging';

export const roles = ['guest', 'host'] as const;
export type Role = (typeof roles)[number];

export const bookingsOf = (ctx: Context, role: Role, uid: string, statuses: readonly BookingStatus[]) =>
  ctx.store.bookings.where(`${role}Id`, '==', uid).where('status', 'in', statuses);

/** Requests by how soon they lapse, stays to come by how soon they start, and the rest newest first. */
export function pageOfGroup(ctx: Context, role: Role, uid: string, group: TripGroup, cursor?: string | null) {
  const bookings = bookingsOf(ctx, role, uid, tripGroups[group]);
  if (group === 'pending') return pageOf(bookings, 'requestExpiresAt', cursor, { direction: 'asc' });
  return pageOf(bookings, 'checkIn', cursor, { direction: group === 'upcoming' ? 'asc' : 'desc' });
}
