import { nightsOf, objectionTo } from '@domain/bookings/stayRules';
import type { DateRange, WallClock } from '@domain/dates';
import { distanceKm } from '@domain/geo';
import { centreOf, type Listing } from '@domain/listings/listing';
import { toDollars } from '@domain/money/currencies';
import { makeQuote } from '@domain/money/quote';
import type { InputOf } from '@domain/operations';
import { cardOf, type Bounds, type StayCard } from '@domain/search/search';
import { wallClock } from '@domain/zones';

export type Search = InputOf<'searchStays'>;

export interface KnownStay {
  listing: Listing;
  blocks: readonly DateRange[];
}

const dollarsOf = (listing: Listing) => toDollars(listing.nightlyPrice, listing.currency);

function passesFilters(listing: Listing, search: Search): boolean {
  const { price, kinds, styles } = search;
  return (
    listing.countryCode === (search.countryCode ?? listing.countryCode) &&
    listing.clothingOptional === (search.clothingOptional ?? listing.clothingOptional) &&
    listing.maxGuests >= (search.guests ?? 1) &&
    listing.ratingAvg >= (search.minRating ?? 0) &&
    (listing.childrenWelcome || !search.childrenWelcome) &&
    (listing.lgbtqOwned || !search.lgbtqOwned) &&
    (listing.instantBook || !search.instantOnly) &&
    (!kinds?.length || kinds.includes(listing.kind)) &&
    (!styles?.length || styles.some((style) => style === listing.style)) &&
    (search.amenities ?? []).every((amenity) => listing.amenities.includes(amenity)) &&
    (!price || dollarsOf(listing) >= toDollars(price.min ?? 0, price.currency)) &&
    (!price || dollarsOf(listing) <= toDollars(price.max ?? Infinity, price.currency)) &&
    distanceKm(search, centreOf(listing)) <= search.radiusKm
  );
}

function rankOf(listing: Listing, search: Search): [first: number, second: number] {
  const { ratingAvg, reviewCount } = listing;
  if (search.sort === 'price_low') return [dollarsOf(listing), 0];
  if (search.sort === 'price_high') return [-dollarsOf(listing), 0];
  if (search.sort === 'distance') return [distanceKm(search, centreOf(listing)), 0];
  if (search.sort === 'rating') return [-ratingAvg, -reviewCount];
  return [-(ratingAvg * reviewCount + 21.5) / (reviewCount + 5), 0];
}

/** Every result in order, worked out from whole listings by the rules of checkout. It shares no code with the index. */
export function bruteForce(stays: Iterable<KnownStay>, search: Search, now: Date): Listing[] {
  const { checkIn, checkOut } = search;
  const clocks: Record<string, WallClock> = {};
  const isBookable = ({ listing, blocks }: KnownStay) =>
    !checkIn ||
    !checkOut ||
    !objectionTo(
      { checkIn, checkOut, guests: 1 },
      listing,
      blocks,
      (clocks[listing.timeZone] ??= wallClock(now, listing.timeZone)),
    );

  return [...stays]
    .filter((stay) => passesFilters(stay.listing, search) && isBookable(stay))
    .map(({ listing }) => ({ listing, rank: rankOf(listing, search) }))
    .sort((a, b) => a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1] || (a.listing.id < b.listing.id ? -1 : 1))
    .map(({ listing }) => listing);
}

export const expectedCards = (listings: Listing[], { checkIn, checkOut, guests }: Search): StayCard[] =>
  listings.map((listing) => ({
    ...cardOf(listing),
    ...(checkIn &&
      checkOut && { total: makeQuote(listing, nightsOf({ checkIn, checkOut }), guests ?? 1).total }),
  }));

export const countInView = (listings: Listing[], { south, west, north, east }: Bounds): number =>
  listings
    .map(centreOf)
    .filter(({ lat }) => lat >= south && lat <= north)
    .filter(({ lng }) => (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east)).length;
