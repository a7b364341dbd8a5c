import { mergeRanges, subtractRange, type DateRange, type Instant, type StayDate } from '../dates';
import type { ErrorCode } from '../errors';

export interface CalendarBlock extends DateRange {
  reason: 'host' | 'booking';
  /** The booking that holds the nights or, with the reason `host`, the one that the host cancelled. */
  bookingId?: string;
  /** The feed or file that the block was imported from. */
  sourceId?: string;
}

export const FILE_SOURCE = 'file';

export interface CalendarFeed {
  id: string;
  site: string;
  lastSuccessAt: Instant | null;
  lastError: ErrorCode | null;
}

/** What anyone may know of a calendar: which nights are taken, and not why. */
export const takenNights = (blocks: readonly CalendarBlock[], from: StayDate): DateRange[] =>
  mergeRanges(blocks).filter((range) => range.endDate > from);

const isOwnBlock = (block: CalendarBlock): boolean => !block.bookingId && !block.sourceId;

/** Blocks or frees nights by the host's hand, leaving bookings and imports as they are. */
export function setOwnNights(
  blocks: readonly CalendarBlock[],
  range: DateRange,
  blocked: boolean,
): CalendarBlock[] {
  const own = blocks.filter(isOwnBlock);
  const ranges = blocked ? mergeRanges([...own, range]) : own.flatMap((block) => subtractRange(block, range));
  return [
    ...blocks.filter((block) => !isOwnBlock(block)),
    ...ranges.map((part) => ({ ...part, reason: 'host' as const })),
  ];
}

/** An import replaces all that its source blocked before, since other sites move events and change their ids. */
export const replaceImported = (
  blocks: readonly CalendarBlock[],
  sourceId: string,
  ranges: readonly DateRange[],
): CalendarBlock[] => [
  ...blocks.filter((block) => block.sourceId !== sourceId),
  ...ranges.map((range) => ({ ...range, reason: 'host' as const, sourceId })),
];
