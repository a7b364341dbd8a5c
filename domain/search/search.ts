import type { Language } from '../accounts/user';
import type { Point } from '../geo';
import type { Listing } from '../listings/listing';
import { pick } from '../pick';

export const sortOrders = ['recommended', 'price_low', 'price_high', 'rating', 'distance'] as const;
export type SortOrder = (typeof sortOrders)[number];

export const MAX_RADIUS_KM = 5_000;

export const cardOf = (listing: Listing) => ({
  ...pick(listing, 'id', 'title', 'kind', 'style', 'city', 'countryCode', 'approxLat', 'approxLng'),
  ...pick(listing, 'currency', 'nightlyPrice', 'ratingAvg', 'reviewCount', 'instantBook', 'coverHash'),
  cover: listing.photos[0] ?? '',
});

export interface StayCard extends ReturnType<typeof cardOf> {
  /** With every fee, when the search had dates. */
  total?: number;
}

/** A map view. One that crosses the antimeridian has `west` greater than `east`. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Cluster extends Point {
  count: number;
  /** Given when zooming in would not part them: a lone stay, or the first few at one address. */
  stays: StayCard[];
}

export interface Destination extends Point {
  id: string;
  name: string;
  countryCode: string;
  radiusKm: number;
  blurb: Record<Language, string>;
  photoUrl: string;
  photoHash: string;
  featured: boolean;
  rank: number;
}
