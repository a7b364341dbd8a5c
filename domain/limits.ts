/** Lengths in characters and counts. Forms and schemas read them here; firestore.rules repeats those it needs. */
export const limits = {
  name: 60,
  pronouns: 30,
  title: 80,
  description: 4_000,
  notes: 2_000,
  address: 300,
  shortText: 120,
  typedAmount: 30,
  tipTitle: 60,
  tipBody: 500,
  tips: 6,
  review: 2_000,
  message: 2_000,
  messagesPerHour: 600,
  reason: 500,
  guests: 30,
  rooms: 50,
  nights: 90,
  noticeDays: 14,
  photos: 20,
  photoMegabytes: 5,
  photoMegapixels: 50,
  calendarMegabytes: 2,
  feeds: 5,
  priceInDollars: 100_000,
  page: 20,
} as const;

export const MEGABYTE = 1024 * 1024;

/** Every stored document carries this in its field `v`. */
export const FORMAT_VERSION = 1;
