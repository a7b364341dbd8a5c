import { refuse } from '@domain/errors';
import type { Point } from '@domain/geo';
import { limits } from '@domain/limits';
import type { SortOrder } from '@domain/search/search';
import { separationFrom } from './matching';
import { Shortlist } from './shortlist';
import type { OfStay, Table } from './table';

/** Lower comes first. */
function sortKey(sort: SortOrder, from: Point): OfStay<number> {
  switch (sort) {
    case 'recommended':
      return (table, row) => -table.merit[row]!;
    case 'price_low':
      return (table, row) => table.dollars[row]!;
    case 'price_high':
      return (table, row) => -table.dollars[row]!;
    case 'rating':
      return (table, row) => -(Math.round(table.ratingAvg[row]! * 100) * 1e7 + table.reviewCount[row]!);
    case 'distance':
      return separationFrom(from);
  }
}

/**
 * Counts the stays it is given and picks the next page of them. The cursor is a place in the order and not a
 * count, so a stay booked between two pages makes no other repeat or go missing.
 */
export function pageCollector(sort: SortOrder, from: Point, cursor: string | null | undefined) {
  const keyOf = sortKey(sort, from);
  const [seenKey, seenId = ''] = cursor?.split('|') ?? [];
  const after = Number(seenKey ?? -Infinity);
  if (Number.isNaN(after)) refuse('invalid_input', { field: 'cursor' });
  const shortlist = new Shortlist(limits.page + 1);
  let total = 0;

  return {
    add(table: Table, row: number) {
      total += 1;
      const key = keyOf(table, row);
      if (key > after || (key === after && table.id[row]! > seenId)) shortlist.offer(key, table, row);
    },
    result() {
      const best = shortlist.stays();
      const last = best.length > limits.page ? best[limits.page - 1] : undefined;
      return {
        total,
        page: best.slice(0, limits.page).map(({ entry }) => entry),
        next: last ? `${last.key}|${last.entry.card.id}` : null,
      };
    },
  };
}
