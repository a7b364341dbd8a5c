import { DAY, later, type Instant } from '../dates';
import type { BookingEventType } from './lifecycle';

/** What a guest has lately done that costs hosts something and the guest nothing. */
export interface Standing {
  openRequests: string[];
  withdrawals: Instant[];
  cancellations: Instant[];
}

export const GOOD_STANDING: Standing = { openRequests: [], withdrawals: [], cancellations: [] };
export const requestCaps = { open: 5, withdrawn: 10 };
const CANCELLATIONS_BEFORE_VETTING = 3;

const recent = (moments: Instant[], now: Date) =>
  moments.filter((at) => at > later(now, -30 * DAY).toISOString());

/** Booking and cancelling for free would otherwise be a way to collect hosts' addresses. */
export const mustRequest = (standing: Standing, now: Date): boolean =>
  recent(standing.cancellations, now).length >= CANCELLATIONS_BEFORE_VETTING;

export const mayRequest = (standing: Standing, now: Date): boolean =>
  standing.openRequests.length < requestCaps.open &&
  recent(standing.withdrawals, now).length < requestCaps.withdrawn;

export function standingAfter(
  standing: Standing,
  bookingId: string,
  event: BookingEventType | null,
  now: Date,
): Standing {
  const noted = (moments: Instant[], when: BookingEventType) => [
    ...recent(moments, now),
    ...(event === when ? [now.toISOString()] : []),
  ];
  return {
    openRequests: standing.openRequests.filter((id) => id !== bookingId),
    withdrawals: noted(standing.withdrawals, 'withdrawn'),
    cancellations: noted(standing.cancellations, 'guest_cancelled'),
  };
}
