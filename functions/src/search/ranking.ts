import type { Point } from '@domain/geo';
import { limits } from '@domain/limits';
import type { SortOrder } from '@domain/search/search';
import type { Candidate } from './candidates';
import { separationFrom } from './matching';

/** Lower comes first, and the id settles a tie. */
function sortKey(sort: SortOrder, from: Point): (stay: Candidate) => number {
  switch (sort) {
    case 'recommended':
      return (stay) => -stay.merit;
    case 'price_low':
      return (stay) => stay.dollars;
    case 'price_high':
      return (stay) => -stay.dollars;
    case 'rating':
      return ({ entry: { card } }) => -(Math.round(card.ratingAvg * 100) * 1e7 + card.reviewCount);
    case 'distance':
      return separationFrom(from);
  }
}

/**
 * The next page, picked in one pass without sorting the rest. The cursor is a place in the order and not a
 * count, so a stay booked between two pages makes no other repeat or go missing.
 */
export function nextPage(
  stays: readonly Candidate[],
  sort: SortOrder,
  from: Point,
  cursor: string | null | undefined,
) {
  const keyOf = sortKey(sort, from);
  const [seenKey, seenId = ''] = cursor?.split('|') ?? [];
  const after = Number(seenKey ?? -Infinity);
  const best: { key: number; stay: Candidate }[] = [];

  for (const stay of stays) {
    const key = keyOf(stay);
    if (key < after || (key === after && stay.id <= seenId)) continue;
    let place = best.length;
    for (; place > 0; place -= 1) {
      const other = best[place - 1] as (typeof best)[number];
      if (other.key < key || (other.key === key && other.stay.id < stay.id)) break;
    }
    if (place > limits.page) continue;
    best.splice(place, 0, { key, stay });
    best.length = Math.min(best.length, limits.page + 1);
  }

  const last = best.length > limits.page ? best[limits.page - 1] : undefined;
  return {
    page: best.slice(0, limits.page).map(({ stay }) => stay),
    next: last ? `${last.key}|${last.stay.id}` : null,
  };
}
