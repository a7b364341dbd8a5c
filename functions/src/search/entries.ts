import { dayNumber, mergeRanges, type DateRange } from '@domain/dates';
import type { Listing } from '@domain/listings/listing';
import { pick } from '@domain/pick';
import { cardOf } from '@domain/search/search';

/** All that search needs of a stay, its card included, so that results cost no further reads. */
export const entryOf = (listing: Listing, blocks: readonly DateRange[]) => ({
  card: cardOf(listing),
  ...pick(listing, 'cleaningFee', 'taxBasisPoints', 'taxPerGuestNight', 'amenities', 'childrenWelcome'),
  ...pick(
    listing,
    'maxGuests',
    'minNights',
    'maxNights',
    'instantBook',
    'noticeDays',
    'sameDayCutoff',
    'timeZone',
  ),
  ...(listing.lgbtqOwned && { lgbtqOwned: true }),
  /** Day numbers in order: start, end, start, end… */
  taken: mergeRanges(blocks).flatMap((range) => [dayNumber(range.startDate), dayNumber(range.endDate)]),
});

export type Entry = ReturnType<typeof entryOf>;

export const toLines = (entries: readonly Entry[]): Buffer =>
  Buffer.from(entries.map((entry) => `${JSON.stringify(entry)}\n`).join(''));

export const fromLines = (lines: Buffer): Entry[] =>
  lines
    .toString()
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));

/** New entries, by listing. Null is a stay that has left. */
export type Changes = Record<string, Entry | null>;

export const changedEntries = (changes: Changes): Entry[] =>
  Object.values(changes).filter((entry) => entry !== null);

export const applyChanges = (entries: readonly Entry[], changes: Changes): Entry[] => [
  ...entries.filter((entry) => !Object.hasOwn(changes, entry.card.id)),
  ...changedEntries(changes),
];
