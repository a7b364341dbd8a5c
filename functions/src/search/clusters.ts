import { roundPoint, type Point } from '@domain/geo';
import type { Bounds, Cluster, StayCard } from '@domain/search/search';
import type { Entry } from './entries';
import { Shortlist } from './shortlist';
import type { Table } from './table';

const CELLS_ACROSS = 5;
const STAYS_AT_ONE_ADDRESS = 10;

interface Cell {
  count: number;
  first: Point;
  sum: Point;
  /** The cheapest stays, until the cell holds two different points. */
  together: Shortlist | null;
}

// Cells are a power of two in size and fixed to the globe, so pins stay put while the map is dragged.
const cellSize = (span: number) => 2 ** Math.round(Math.log2(Math.max(span, 1e-4) / CELLS_ACROSS));

export function clusterCollector({ south, west, north, east }: Bounds, toCard: (entry: Entry) => StayCard) {
  const wraps = west > east;
  const [high, wide] = [cellSize(north - south), cellSize(east - west + (wraps ? 360 : 0))];
  const cells = new Map<number, Cell>();

  function openCell(key: number, first: Point): Cell {
    const cell = { count: 0, first, sum: { lat: 0, lng: 0 }, together: new Shortlist(STAYS_AT_ONE_ADDRESS) };
    cells.set(key, cell);
    return cell;
  }

  return {
    add(table: Table, row: number) {
      const lat = table.lat[row]!;
      const lng = table.lng[row]!;
      if (lat < south || lat > north || (wraps ? lng < west && lng > east : lng < west || lng > east)) return;
      const key = (Math.floor(lat / high) & 63) * 128 + (Math.floor(lng / wide) & 63) * 2 + Number(lng < 0);
      const cell = cells.get(key) ?? openCell(key, { lat, lng });
      cell.count += 1;
      cell.sum.lat += lat;
      cell.sum.lng += lng;
      if (cell.first.lat !== lat || cell.first.lng !== lng) cell.together = null;
      cell.together?.offer(table.dollars[row]!, table, row);
    },
    result: (): Cluster[] =>
      [...cells.values()].map(({ count, sum, together }) => ({
        ...roundPoint({ lat: sum.lat / count, lng: sum.lng / count }, 5),
        count,
        stays: together?.stays().map(({ entry }) => toCard(entry)) ?? [],
      })),
  };
}
