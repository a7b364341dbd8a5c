import { distanceKm, type Point } from '@domain/geo';
import type { Place } from '@domain/search/places';
import { cell, PlaceType, UNITS_PER_DEGREE, type Area, type Asset } from './asset';

/** Provinces go by the name of their capital, as in "Ronda, Málaga". */
const PROVINCE_REACH_KM = 110;

/** Every other type of place is a destination to the app. */
const KINDS: Record<number, Place['kind']> = {
  [PlaceType.town]: 'town',
  [PlaceType.district]: 'town',
  [PlaceType.country]: 'country',
};

const utf8 = new TextDecoder();

/** Reads places by id. Ids run from 0 to `count`, the most important place first. */
export class PlaceTable {
  readonly count: number;
  private readonly countries: Map<string, Area>;

  constructor(private readonly asset: Asset) {
    this.count = asset.columns.lat.length;
    this.countries = new Map(asset.countries.map((country) => [country.countryCode, country]));
  }

  lat(id: number): number {
    return (this.asset.columns.lat[id] ?? NaN) / UNITS_PER_DEGREE;
  }

  lng(id: number): number {
    return (this.asset.columns.lng[id] ?? NaN) / UNITS_PER_DEGREE;
  }

  point(id: number): Point {
    return { lat: this.lat(id), lng: this.lng(id) };
  }

  is(id: number, type: keyof typeof PlaceType): boolean {
    return this.asset.columns.placeType[id] === PlaceType[type];
  }

  /** Whether a stay may give the place as its town. That goes on invoices, where "Castro" would say too much. */
  isSettlement(id: number): boolean {
    return cell(this.asset.columns.placeType, id) <= PlaceType.destination;
  }

  name(id: number): string {
    const { titleStart, titleText } = this.asset.columns;
    return utf8.decode(titleText.subarray(cell(titleStart, id), cell(titleStart, id + 1)));
  }

  areas(id: number): [region: Area, country: Area] {
    const region = this.asset.regions[cell(this.asset.columns.area, id)];
    const country = region && this.countries.get(region.countryCode);
    if (!region || !country) throw new Error(`Place ${id} lies in no country.`);
    return [region, country];
  }

  /** Whether people would name `outer` to say where `inner` is. */
  surrounds(outer: number, inner: number): boolean {
    const { population, area, radiusKm } = this.asset.columns;
    const km = distanceKm(this.point(outer), this.point(inner));
    if (this.is(outer, 'locality')) return outer !== inner && km <= cell(radiusKm, outer);
    if (!this.isSettlement(outer) || cell(population, outer) <= cell(population, inner)) return false;
    return km <= Math.max(cell(radiusKm, outer), area[outer] === area[inner] ? PROVINCE_REACH_KM : 0);
  }

  place(id: number): Place {
    const [{ region, countryCode }] = this.areas(id);
    const name = this.name(id);
    return {
      name,
      region: region === name ? null : region,
      countryCode,
      kind: KINDS[cell(this.asset.columns.placeType, id)] ?? 'destination',
      ...this.point(id),
      radiusKm: cell(this.asset.columns.radiusKm, id),
    };
  }

  /** The first `limit` places that a reader can tell apart in a list. */
  distinct(ids: number[], limit: number): Place[] {
    const places = new Map<string, Place>();
    for (const id of ids) {
      if (places.size === limit) break;
      const place = this.place(id);
      const caption = [place.name, place.region, place.countryCode].join();
      if (!places.has(caption)) places.set(caption, place);
    }
    return [...places.values()];
  }
}
