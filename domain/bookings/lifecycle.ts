export type BookingStatus = 'requested' | 'confirmed' | 'declined' | 'expired' | 'cancelled' | 'completed';
export type Actor = 'guest' | 'host' | 'staff' | 'system';

interface Move {
  /** `held` is the moment before a booking exists, while its dates are held and its payment is tried. */
  from: readonly (BookingStatus | 'held')[];
  to: BookingStatus;
  by: Actor;
  /** `lock` keeps the nights off the market, so that a host cannot cancel in order to sell them dearer. */
  nights: 'keep' | 'free' | 'lock';
  money: 'authorize' | 'capture' | 'void' | 'refund' | 'none';
}

/** Every way in which a booking changes status. Each move writes an event of the same name. */
export const moves = {
  booked: { from: ['held'], to: 'confirmed', by: 'guest', nights: 'keep', money: 'capture' },
  requested: { from: ['held'], to: 'requested', by: 'guest', nights: 'keep', money: 'authorize' },
  accepted: { from: ['requested'], to: 'confirmed', by: 'host', nights: 'keep', money: 'capture' },
  capture_failed: { from: ['requested'], to: 'declined', by: 'system', nights: 'free', money: 'void' },
  declined: { from: ['requested'], to: 'declined', by: 'host', nights: 'free', money: 'void' },
  expired: { from: ['requested'], to: 'expired', by: 'system', nights: 'free', money: 'void' },
  withdrawn: { from: ['requested'], to: 'cancelled', by: 'guest', nights: 'free', money: 'void' },
  request_closed: { from: ['requested'], to: 'cancelled', by: 'staff', nights: 'free', money: 'void' },
  guest_cancelled: { from: ['confirmed'], to: 'cancelled', by: 'guest', nights: 'free', money: 'refund' },
  host_cancelled: { from: ['confirmed'], to: 'cancelled', by: 'host', nights: 'lock', money: 'refund' },
  staff_cancelled: {
    from: ['confirmed', 'completed'],
    to: 'cancelled',
    by: 'staff',
    nights: 'free',
    money: 'refund',
  },
  completed: { from: ['confirmed'], to: 'completed', by: 'system', nights: 'keep', money: 'none' },
} as const satisfies Record<string, Move>;

export type MoveName = keyof typeof moves;
export type BookingEventType = MoveName | 'refunded';

export const canMove = (status: BookingStatus, name: MoveName): boolean =>
  (moves[name] as Move).from.includes(status);

/** The move by which this actor calls a booking off, if they have one. */
export const cancellingMove = (status: BookingStatus, actor: Actor): MoveName | undefined =>
  (Object.keys(moves) as MoveName[]).find(
    (name) => moves[name].to === 'cancelled' && moves[name].by === actor && canMove(status, name),
  );

/** Those of a booking that may still lead to a stay. */
export const liveStatuses: readonly BookingStatus[] = ['requested', 'confirmed'];

export const tripGroups = {
  upcoming: ['confirmed'],
  pending: ['requested'],
  past: ['completed'],
  cancelled: ['cancelled', 'declined', 'expired'],
} as const satisfies Record<string, readonly BookingStatus[]>;

export type TripGroup = keyof typeof tripGroups;
export const tripGroupNames = Object.keys(tripGroups) as TripGroup[];
