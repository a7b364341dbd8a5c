export interface DestinationSource {
  /** A slug that stays the same when the name or blurb changes. */
  id: string;
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  lat: number;
  lng: number;
  /** How far from the centre a stay still counts as being in this destination. */
  radiusKm: number;
  blurb: { en: string; es: string; fr: string; de: string };
  setting: 'city' | 'coast' | 'island' | 'desert' | 'mountain';
}
