import { needsProtection } from '../laws';
import { pick } from '../pick';
import type { HostListing, Listing } from './listing';

/**
 * The only way from a host's listing to what others see: the listing page, the search index and the copy on
 * a booking all start here. It never names the host, so one listing cannot be tied to another.
 */
export function publicCopy(listing: Omit<HostListing, 'hostId' | 'status' | 'takenDown'>): Listing {
  const guarded = needsProtection(listing.countryCode);
  const reviewCount = listing.ratingCounts.reduce((sum, count) => sum + count, 0);
  const stars = listing.ratingCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return {
    ...pick(listing, 'id', 'kind', 'style', 'title', 'description', 'houseRules', 'accessNotes', 'tips'),
    ...pick(listing, 'city', 'countryCode', 'approxLat', 'approxLng', 'timeZone', 'registrationNumber'),
    ...pick(listing, 'maxGuests', 'bedrooms', 'beds', 'bathrooms', 'amenities', 'childrenWelcome'),
    ...pick(listing, 'currency', 'nightlyPrice', 'cleaningFee', 'taxBasisPoints', 'taxPerGuestNight'),
    ...pick(listing, 'minNights', 'maxNights', 'noticeDays', 'sameDayCutoff', 'checkInHour', 'checkOutHour'),
    ...pick(listing, 'ratingCounts', 'welcomeAnswers', 'welcomeYes', 'hostCancellations'),
    ...pick(listing, 'photos', 'coverHash', 'holdAddress', 'createdAt'),
    ...(guarded ? {} : pick(listing, 'lgbtqOwned')),
    status: 'published',
    instantBook: listing.instantBook && !guarded,
    clothingOptional: listing.amenities.includes('clothing_optional'),
    reviewCount,
    ratingAvg: reviewCount ? Math.round((100 * stars) / reviewCount) / 100 : 0,
  };
}
