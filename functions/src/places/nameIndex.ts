import { cell, type Columns } from './asset';

/** A place found under one of its names. Ten points of score are worth about three times the people. */
export interface Match {
  id: number;
  score: number;
  nameType: number;
}

/** Rows of the index, from the first up to but without the last. */
export type Rows = readonly [from: number, to: number];

/** Enough rows for every San Antonio and Springfield that anyone would mean. */
export const MAX_NAMESAKES = 300;

/** A name given to locate another place means one of its best-known bearers. */
export const LIKELY_NAMESAKES = 3;

export const isEmpty = ([from, to]: Rows): boolean => from === to;

export const rankedIds = (matches: Pick<Match, 'id' | 'score'>[]): number[] => [
  ...new Set([...matches].sort((a, b) => b.score - a.score || a.id - b.id).map(({ id }) => id)),
];

/** Where a row's key sorts in relation to the key sought. */
const Order = { before: 0, equal: 1, longer: 2, after: 3 } as const;

/** Finds places by name, with binary searches over the asset's bytes. */
export class NameIndex {
  private readonly all: Rows;

  constructor(private readonly columns: Columns) {
    this.all = [0, columns.keyPlace.length];
  }

  named(key: string): Rows {
    return this.rows(key, Order.longer, this.all);
  }

  startingWith(prefix: string, within = this.all): Rows {
    return this.rows(prefix, Order.after, within);
  }

  /** The best of the rows, best first. It walks down the score tree, so a wide range costs no more. */
  best([from, to]: Rows, limit: number): Match[] {
    const { scoreTree, keyPlace, nameType } = this.columns;
    const firstLeaf = keyPlace.length;
    const nodesByScore: number[][] = [];
    const enqueue = (node: number) => (nodesByScore[cell(scoreTree, node)] ??= []).push(node);
    for (let left = from + firstLeaf, right = to + firstLeaf; left < right; left >>= 1, right >>= 1) {
      if (left & 1) enqueue(left++);
      if (right & 1) enqueue(--right);
    }

    const matches: Match[] = [];
    let score = nodesByScore.length - 1;
    while (score >= 0 && matches.length < limit) {
      const node = nodesByScore[score]?.pop();
      if (node === undefined) {
        score--;
      } else if (node < firstLeaf) {
        enqueue(2 * node + 1);
        enqueue(2 * node);
      } else {
        const row = node - firstLeaf;
        matches.push({ id: cell(keyPlace, row), score, nameType: cell(nameType, row) });
      }
    }
    return matches;
  }

  private rows(key: string, endOrder: number, [from, to]: Rows): Rows {
    const bytes = Buffer.from(key);
    const first = this.firstRow(bytes, Order.equal, from, to);
    const found = first < to && this.order(first, bytes) < endOrder;
    return [first, found ? this.firstRow(bytes, endOrder, first, to) : first];
  }

  private firstRow(key: Uint8Array, order: number, low: number, high: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.order(middle, key) < order) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private order(row: number, key: Uint8Array): number {
    const { keyStart, keyText } = this.columns;
    const start = cell(keyStart, row);
    const length = cell(keyStart, row + 1) - start;
    for (let at = 0; at < key.length; at++) {
      const difference = at < length ? cell(keyText, start + at) - cell(key, at) : -1;
      if (difference !== 0) return difference < 0 ? Order.before : Order.after;
    }
    return length === key.length ? Order.equal : Order.longer;
  }
}
