import type { mediaOperations } from './hosting';
import type { OperationName } from './index';
import type { searchOperations } from './search';

export type Endpoint = 'api' | 'search' | 'media';

// Listed by name, and checked by type, so that the app can route a call without loading the schemas.
const elsewhere: Partial<Record<OperationName, Endpoint>> = {
  ping: 'search',
  findPlaces: 'search',
  geocodeAddress: 'search',
  labelMap: 'search',
  listDestinations: 'search',
  searchStays: 'search',
  mapStays: 'search',
  getStay: 'search',
  getStayCards: 'search',
  listReviews: 'search',
  addListingPhoto: 'media',
  setProfilePhoto: 'media',
  duplicateListing: 'media',
} satisfies Record<keyof typeof searchOperations, 'search'> & Record<keyof typeof mediaOperations, 'media'>;

export const endpointOf = (name: OperationName): Endpoint => elsewhere[name] ?? 'api';
