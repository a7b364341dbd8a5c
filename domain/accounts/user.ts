import type { Instant } from '../dates';
import type { Currency } from '../money/currencies';

export const languages = ['en', 'es', 'fr', 'de'] as const;
export type Language = (typeof languages)[number];

export const CODE_LENGTH = 6;

/** Stands where the id of a deleted account stood. */
export const ERASED = 'erased';

export interface UserSettings {
  push: boolean;
  mail: boolean;
  sms: boolean;
  /** Lets a push name the stay. Mail and SMS never do. */
  pushDetail: boolean;
  codesBySms: boolean;
  redeemOnNextTrip: boolean;
}

export const defaultSettings: UserSettings = {
  push: true,
  mail: true,
  sms: false,
  pushDetail: false,
  codesBySms: false,
  redeemOnNextTrip: false,
};

/** The fields that their owner writes. */
export interface Profile {
  displayName: string;
  pronouns: string;
  language: Language;
  settings: UserSettings;
  noticesSeenAt: Instant;
}

export interface User extends Profile {
  id: string;
  email: string;
  phone: string | null;
  photoUrl: string | null;
  createdAt: Instant;
  isHost: boolean;
  pledgedAt: Instant | null;
  pointsBalance: number;
  /** The listing of each private trip, by booking. It lives here so that the host cannot tell. */
  privateTrips: Record<string, string>;
  deletionRequestedAt: Instant | null;
}

/** Checked by the rules and by every operation, so that a change need not wait for ID tokens to run out. */
export interface Access {
  status: 'active' | 'suspended' | 'deleted';
  staff: boolean;
  /** Sessions carry the epoch in which they began. Raising it ends them all. */
  epoch: number;
  /** Milliseconds since 1970, set on an account that floods others with messages. */
  mutedUntil: number;
}

/** As much of a person as the viewer may know. An empty name is one they may not know, or none was chosen. */
export interface Person {
  name: string;
  pronouns: string;
  photoUrl: string | null;
}

export interface PayoutDetails {
  holder: string;
  account: string;
  currency: Currency;
}

export interface TripLink {
  bookingId?: string | null;
  listingId?: string | null;
}

/** Whether something would give a private trip away, as would a question asked before booking it. */
export const concernsPrivateTrip = (
  { privateTrips }: Pick<User, 'privateTrips'>,
  { bookingId, listingId }: TripLink,
): boolean =>
  bookingId
    ? Object.keys(privateTrips).includes(bookingId)
    : Object.values(privateTrips).includes(listingId ?? '');
