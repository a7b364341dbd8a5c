import { z } from 'zod';
import type { Person } from '../accounts/user';
import type { DateRange, WallClock } from '../dates';
import { limits } from '../limits';
import { amenities, stayKinds, stayStyles } from '../listings/catalogue';
import type { Listing } from '../listings/listing';
import type { Place, PlaceLabel } from '../search/places';
import { MAX_RADIUS_KM, sortOrders, type Cluster, type Destination, type StayCard } from '../search/search';
import { reads, type Page } from './define';
import {
  amount,
  bounds,
  currency,
  guests,
  id,
  nothing,
  ofListing,
  paged,
  point,
  stayDate,
  text,
} from './fields';
import type { Review } from './trips';

const someOf = <const Names extends readonly string[]>(names: Names) =>
  z.array(z.enum(names)).max(names.length).nullish();

const criteria = point.extend({
  radiusKm: z.number().positive().max(MAX_RADIUS_KM),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullish(),
  checkIn: stayDate.nullish(),
  checkOut: stayDate.nullish(),
  guests: guests.nullish(),
  price: z.object({ currency, min: amount.nullish(), max: amount.nullish() }).nullish(),
  kinds: someOf(stayKinds),
  styles: someOf(stayStyles),
  amenities: someOf(amenities),
  /** True requires it and false leaves it out. */
  clothingOptional: z.boolean().nullish(),
  childrenWelcome: z.boolean().nullish(),
  lgbtqOwned: z.boolean().nullish(),
  instantOnly: z.boolean().nullish(),
  minRating: z.number().min(0).max(5).nullish(),
});
export type Criteria = z.output<typeof criteria>;

export interface StayView {
  listing: Listing;
  host: Person;
  taken: DateRange[];
  /** The time at the listing, by the server's clock. */
  clock: WallClock;
  isOwn: boolean;
}

export const searchOperations = {
  ping: reads('anyone', nothing).gives(),
  findPlaces: reads('anyone', z.object({ text: text(limits.address) })).gives<{ places: Place[] }>(),
  geocodeAddress: reads('anyone', z.object({ address: text(limits.address) })).gives<{ places: Place[] }>(),
  labelMap: reads('anyone', bounds).gives<{ labels: PlaceLabel[] }>(),
  listDestinations: reads('anyone', nothing).gives<{ destinations: Destination[] }>(),

  searchStays: reads(
    'anyone',
    criteria.extend({ sort: z.enum(sortOrders).nullish(), ...paged.shape }),
  ).gives<{ total: number; stays: StayCard[]; next: string | null }>(),
  mapStays: reads('anyone', criteria.extend({ view: bounds })).gives<{ clusters: Cluster[] }>(),
  getStay: reads('anyone', ofListing).gives<StayView>(),
  getStayCards: reads('anyone', z.object({ listingIds: z.array(id).max(limits.page) })).gives<{
    stays: StayCard[];
  }>(),
  listReviews: reads('anyone', paged.extend(ofListing.shape)).gives<Page<Review>>(),
};
