import type { Entry } from './entries';
import { lineOf, type Table } from './table';

/** Keeps the first few of the stays it is offered, without sorting the rest. The id settles a tie. */
export class Shortlist {
  private readonly best: { key: number; id: string; line: string }[] = [];

  constructor(private readonly size: number) {}

  offer(key: number, table: Table, row: number): void {
    const { best, size } = this;
    const id = table.id[row]!;
    let place = best.length;
    for (; place > 0; place -= 1) {
      const other = best[place - 1]!;
      if (other.key < key || (other.key === key && other.id < id)) break;
    }
    if (place === size) return;
    best.splice(place, 0, { key, id, line: lineOf(table, row) });
    if (best.length > size) best.pop();
  }

  /** Lowest key first. */
  stays(): { key: number; entry: Entry }[] {
    return this.best.map(({ key, line }) => ({ key, entry: JSON.parse(line) }));
  }
}
