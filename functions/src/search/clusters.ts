import { roundPoint } from '@domain/geo';
import type { Bounds, Cluster, StayCard } from '@domain/search/search';
import type { Candidate } from './candidates';

const CELLS_ACROSS = 5;
const STAYS_AT_ONE_ADDRESS = 10;

interface Cell {
  count: number;
  lat: number;
  lng: number;
  /** Emptied as soon as the cell holds two different points. */
  together: Candidate[];
}

// Cells are a power of two in size and fixed to the globe, so pins stay put while the map is dragged.
const cellSize = (span: number) => 2 ** Math.round(Math.log2(Math.max(span, 1e-4) / CELLS_ACROSS));

export function clustersOf(
  stays: readonly Candidate[],
  view: Bounds,
  toCard: (stay: Candidate) => StayCard,
): Cluster[] {
  const width = view.east >= view.west ? view.east - view.west : view.east - view.west + 360;
  const [high, wide] = [cellSize(view.north - view.south), cellSize(width)];
  const cells = new Map<number, Cell>();

  for (const stay of stays) {
    const { approxLat: lat, approxLng: lng } = stay.entry.card;
    if (lat < view.south || lat > view.north || (lng - view.west + 360) % 360 > width) continue;
    const key = (Math.floor(lat / high) & 63) * 128 + (Math.floor(lng / wide) & 63) * 2 + Number(lng < 0);
    const cell = cells.get(key);
    if (!cell) {
      cells.set(key, { count: 1, lat, lng, together: [stay] });
      continue;
    }
    cell.count += 1;
    cell.lat += lat;
    cell.lng += lng;
    const first = cell.together[0]?.entry.card;
    if (first && (first.approxLat !== lat || first.approxLng !== lng)) cell.together = [];
    else if (first && cell.together.length < STAYS_AT_ONE_ADDRESS) cell.together.push(stay);
  }

  return [...cells.values()].map(({ count, lat, lng, together }) => ({
    ...roundPoint({ lat: lat / count, lng: lng / count }, 5),
    count,
    stays: together.map(toCard),
  }));
}
