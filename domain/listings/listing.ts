import type { Instant } from '../dates';
import type { Point } from '../geo';
import type { Pricing } from '../money/quote';
import type { Amenity, StayKind, StayStyle, TipCategory } from './catalogue';

export interface HostTip {
  title: string;
  body: string;
  category: TipCategory;
}

export interface StayRules {
  maxGuests: number;
  minNights: number;
  maxNights: number;
  instantBook: boolean;
  /** Days of notice for an instant booking. With none, `sameDayCutoff` is the hour when today closes. */
  noticeDays: number;
  sameDayCutoff: number;
}

/** What a host says about a stay and anyone may read. */
export interface StayFacts extends Pricing, StayRules {
  kind: StayKind;
  style: StayStyle | null;
  title: string;
  description: string;
  houseRules: string;
  accessNotes: string;
  registrationNumber: string;
  city: string;
  countryCode: string;
  bedrooms: number;
  beds: number;
  bathrooms: number;
  amenities: Amenity[];
  childrenWelcome: boolean;
  photos: string[];
  checkInHour: number;
  checkOutHour: number;
  tips: HostTip[];
  holdAddress: boolean;
}

/** How to find the door and open it. */
export interface Arrival extends Point {
  address: string;
  arrivalNotes: string;
}

export interface ListingContent extends StayFacts, Arrival {
  lgbtqOwned: boolean;
}

export interface Area {
  approxLat: number;
  approxLng: number;
}

export interface Reputation {
  /** How many reviews gave one star, two stars and so on. */
  ratingCounts: number[];
  welcomeAnswers: number;
  welcomeYes: number;
  hostCancellations: number;
}

interface ServerFacts extends Area, Reputation {
  id: string;
  timeZone: string;
  /** The cover's ThumbHash, which draws a blurred placeholder. */
  coverHash: string;
  createdAt: Instant;
}

export type ListingStatus = 'draft' | 'published' | 'paused' | 'removed';

/** The whole listing as last published. Only its host may see it. */
export interface HostListing extends ListingContent, ServerFacts {
  hostId: string;
  status: Exclude<ListingStatus, 'draft'>;
  takenDown: boolean;
}

/** The public copy. */
export interface Listing extends StayFacts, ServerFacts {
  status: 'published';
  clothingOptional: boolean;
  lgbtqOwned?: boolean;
  ratingAvg: number;
  reviewCount: number;
}

export const NO_REPUTATION: Reputation = {
  ratingCounts: [0, 0, 0, 0, 0],
  welcomeAnswers: 0,
  welcomeYes: 0,
  hostCancellations: 0,
};

export const centreOf = (area: Area): Point => ({ lat: area.approxLat, lng: area.approxLng });
