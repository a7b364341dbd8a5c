export const stayKinds = ['entire', 'private_room', 'shared_room', 'hotel_room', 'villa', 'bnb'] as const;
export type StayKind = (typeof stayKinds)[number];

export const stayStyles = [
  'apartment',
  'vacation_home',
  'resort',
  'gay_hotel',
  'gay_friendly_hotel',
] as const;
export type StayStyle = (typeof stayStyles)[number];

/** Search gives each amenity one bit, so there can be 31. */
export const amenities = [
  'wifi',
  'pool',
  'remote_work',
  'clothing_optional',
  'kitchen',
  'air_conditioning',
  'heating',
  'washer',
  'breakfast',
  'parking',
  'hot_tub',
  'sauna',
  'gym',
  'terrace',
  'beach',
  'pets',
  'self_check_in',
  'step_free_entrance',
  'step_free_bathroom',
  'lift',
] as const;
export type Amenity = (typeof amenities)[number];

export const tipCategories = ['nightlife', 'food', 'culture', 'safety', 'other'] as const;
export type TipCategory = (typeof tipCategories)[number];

/** The longest side, in pixels, of each size in which a photo is kept. */
export const photoSizes = { small: 320, card: 720, full: 1600 } as const;
export type PhotoSize = keyof typeof photoSizes;
