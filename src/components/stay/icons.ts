import type { Amenity, StayKind, TipCategory } from '@domain/listings/catalogue';
import type { IconName } from '../Icon';

export const iconOfKind: Record<StayKind, IconName> = {
  entire: 'home-outline',
  private_room: 'door',
  shared_room: 'bunk-bed-outline',
  hotel_room: 'office-building-outline',
  villa: 'home-modern',
  bnb: 'coffee-outline',
};

export const iconOfAmenity: Record<Amenity, IconName> = {
  wifi: 'wifi',
  pool: 'pool',
  remote_work: 'laptop',
  clothing_optional: 'white-balance-sunny',
  kitchen: 'stove',
  air_conditioning: 'snowflake',
  heating: 'radiator',
  washer: 'washing-machine',
  breakfast: 'food-croissant',
  parking: 'parking',
  hot_tub: 'hot-tub',
  sauna: 'heat-wave',
  gym: 'dumbbell',
  terrace: 'balcony',
  beach: 'beach',
  pets: 'paw-outline',
  self_check_in: 'key-outline',
  step_free_entrance: 'wheelchair-accessibility',
  step_free_bathroom: 'shower',
  lift: 'elevator-passenger-outline',
};

export const iconOfTip: Record<TipCategory, IconName> = {
  nightlife: 'glass-cocktail',
  food: 'silverware-fork-knife',
  culture: 'drama-masks',
  safety: 'shield-outline',
  other: 'lightbulb-outline',
};
