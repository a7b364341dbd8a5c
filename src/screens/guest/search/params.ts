import type { StayDates } from '@domain/bookings/stayRules';
import { isStayDate } from '@domain/dates';
import { limits } from '@domain/limits';
import { amenities, stayKinds, stayStyles } from '@domain/listings/catalogue';
import { exponentOf, isCurrency } from '@domain/money/currencies';
import { readAmount } from '@domain/money/typed';
import type { Criteria } from '@domain/operations/search';
import type { Place } from '@domain/search/places';
import type { Circle } from '@/components/map/types';

/** A search as it stands in the route. A link may hold anything, so what cannot be read counts as not set. */
export type Params = Record<string, string | undefined>;

export const filterNames = [
  'min',
  'max',
  'kinds',
  'styles',
  'amenities',
  'co',
  'children',
  'owned',
  'instant',
  'rating',
];
export const noFilters: Params = Object.fromEntries(filterNames.map((name) => [name, undefined]));

export const definedIn = (params: Params) =>
  Object.fromEntries(Object.entries(params).filter((entry): entry is [string, string] => Boolean(entry[1])));

// Choices go by their position, so that a link or the browser's history holds no word about the community.
export const encodeChoices = <T>(all: readonly T[], chosen: T[]) =>
  chosen.map((choice) => all.indexOf(choice)).join('.') || undefined;
export const decodeChoices = <T>(all: readonly T[], text = '') =>
  all.filter((_, index) => String(text).split('.').includes(String(index)));

export const datesIn = ({ checkIn = '', checkOut = '' }: Params): StayDates | null =>
  isStayDate(checkIn) && isStayDate(checkOut) && checkIn < checkOut ? { checkIn, checkOut } : null;

export const guestsIn = ({ guests }: Params): number =>
  Math.min(limits.guests, Math.max(1, Math.floor(Number(guests)) || 1));

export const tripParams = (dates: StayDates | null, guests: number): Params => ({
  checkIn: dates?.checkIn,
  checkOut: dates?.checkOut,
  guests: String(guests),
});

export const circleParams = ({ lat, lng, radiusKm }: Circle): Params => ({
  lat: lat.toFixed(4),
  lng: lng.toFixed(4),
  km: radiusKm.toFixed(1),
  near: undefined,
});

export const placeParams = (place: Omit<Place, 'region'>): Params => ({
  ...circleParams(place),
  place: place.name,
  country: place.countryCode,
  whole: place.kind === 'country' ? '1' : undefined,
});

export function circleIn(params: Params): Circle | null {
  const circle = { lat: Number(params.lat), lng: Number(params.lng), radiusKm: Number(params.km) };
  return Object.values(circle).every(Number.isFinite) ? circle : null;
}

export function priceIn(params: Params, end: 'min' | 'max') {
  const typed = String(params[end] ?? '').trim();
  return typed && isCurrency(params.currency) ? readAmount(typed, exponentOf(params.currency)) : null;
}

export function criteriaIn(params: Params, circle: Circle): Criteria {
  const [min, max] = [priceIn(params, 'min'), priceIn(params, 'max')].map((price) =>
    price && !price.fault ? price.amount : undefined,
  );
  return {
    ...circle,
    ...datesIn(params),
    guests: guestsIn(params),
    countryCode: params.whole ? params.country : undefined,
    price: isCurrency(params.currency) && (min || max) ? { currency: params.currency, min, max } : undefined,
    kinds: decodeChoices(stayKinds, params.kinds),
    styles: decodeChoices(stayStyles, params.styles),
    amenities: decodeChoices(amenities, params.amenities),
    clothingOptional: params.co ? params.co === '1' : undefined,
    childrenWelcome: Boolean(params.children),
    lgbtqOwned: Boolean(params.owned),
    instantOnly: Boolean(params.instant),
    minRating: Number(params.rating) || undefined,
  };
}
