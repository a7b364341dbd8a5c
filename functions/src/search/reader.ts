import { LRUCache } from 'lru-cache';
import pMap from 'p-map';
import pRetry from 'p-retry';
import { refuse } from '@domain/errors';
import { MEGABYTE } from '@domain/limits';
import type { Context } from '../core/context';
import { readAll, type Store } from '../core/store';
import { changedEntries, toLines, type Changes, type Entry } from './entries';
import { directoryRef, headIdsOf, regionsIn, type Directory, type Head, type Regions } from './layout';
import { IndexMoved, readPages } from './pages';
import { bytesIn, lineOf, tableOf, type OfStay, type Table } from './table';

const CACHE_BYTES = 128 * MEGABYTE;

interface Shard {
  head: Head;
  paged: Table;
  /** For each row of `paged`, whether the head has a later word on that stay. */
  outdated: boolean[];
  recent: Table;
}

interface Memory {
  directory: Directory | undefined;
  regions: Regions;
  shards: LRUCache<string, Shard>;
  /** Pages being read, so that searches that arrive together at a cold instance share one copy. */
  loading: Map<string, Promise<Table>>;
}

const memories = new WeakMap<Store, Memory>();

function memoryOf({ store }: Context): Memory {
  const memory = memories.get(store) ?? {
    directory: undefined,
    regions: {},
    shards: new LRUCache<string, Shard>({
      maxSize: CACHE_BYTES,
      sizeCalculation: ({ paged, recent, head }) => bytesIn(paged) + bytesIn(recent) + head.changes.length,
    }),
    loading: new Map(),
  };
  memories.set(store, memory);
  return memory;
}

function loadPages(ctx: Context, id: string, head: Head): Promise<Table> {
  const { loading } = memoryOf(ctx);
  const pages =
    loading.get(head.version) ??
    readPages(ctx, id, head)
      .then(tableOf)
      .finally(() => loading.delete(head.version));
  loading.set(head.version, pages);
  return pages;
}

async function shardUnder(ctx: Context, id: string, head: Head): Promise<Shard> {
  const { shards } = memoryOf(ctx);
  const cached = shards.get(id);
  const samePages = cached?.head.version === head.version;
  if (samePages && cached.head.changes === head.changes) return cached;

  const paged = samePages ? cached.paged : await loadPages(ctx, id, head);
  const changes: Changes = JSON.parse(head.changes);
  const changed = new Set(Object.keys(changes));
  const outdated = paged.id.map((listingId) => changed.has(listingId));
  const shard = { head, paged, outdated, recent: tableOf(toLines(changedEntries(changes))) };
  shards.set(id, shard);
  return shard;
}

export type RegionChoice = (region: string, countries: string[]) => boolean;

async function readHeads(ctx: Context, wanted: RegionChoice) {
  const memory = memoryOf(ctx);
  const headIds = () =>
    Object.entries(memory.regions).flatMap(([region, facts]) =>
      facts && wanted(region, facts.countries) ? headIdsOf(region, facts.heads) : [],
    );

  // The directory rides along with the heads that it named last time, so a warm search is one round trip.
  const ids = headIds();
  const [directory, ...heads] = await readAll<[Directory, ...Head[]]>([
    directoryRef(ctx),
    ...ids.map((id) => ctx.store.searchHeads.doc(id)),
  ]);
  if (directory?.regions !== memory.directory?.regions)
    Object.assign(memory, { directory, regions: regionsIn(directory) });
  if (headIds().join() !== ids.join()) throw new IndexMoved();

  // Cached ones first, or a search too wide for the cache would push out each one just before it needed it.
  return ids
    .map((id, index) => ({ id, head: heads[index] }))
    .sort((a, b) => Number(memory.shards.has(b.id)) - Number(memory.shards.has(a.id)));
}

export interface Collector<Result> {
  add: OfStay<void>;
  result(): Result;
}

function scanShard({ paged, outdated, recent }: Shard, matches: OfStay<boolean>, add: OfStay<void>): void {
  for (let row = 0; row < outdated.length; row += 1)
    if (!outdated[row] && matches(paged, row)) add(paged, row);
  for (let row = 0; row < recent.id.length; row += 1) if (matches(recent, row)) add(recent, row);
}

/**
 * Hands a collector the matching stays of the chosen regions as they are right now, in no order. It holds only a
 * few heads' stays at a time, so a search of a continent needs little more memory than one of a city.
 */
export function scanRegions<Result>(
  ctx: Context,
  wanted: RegionChoice,
  matches: OfStay<boolean>,
  newCollector: () => Collector<Result>,
): Promise<Result> {
  async function scanOnce() {
    const { add, result } = newCollector();
    await pMap(
      await readHeads(ctx, wanted),
      async ({ id, head }) => head && scanShard(await shardUnder(ctx, id, head), matches, add),
      { concurrency: 8 },
    );
    return result();
  }
  return pRetry(scanOnce, {
    retries: 5,
    minTimeout: 0,
    shouldRetry: (error) => error instanceof IndexMoved,
  }).catch((error: unknown) => (error instanceof IndexMoved ? refuse('busy') : Promise.reject(error)));
}

class IndexedStay {
  constructor(
    readonly id: string,
    private readonly table: Table,
    private readonly row: number,
  ) {}

  get entry(): Entry {
    return JSON.parse(lineOf(this.table, this.row));
  }
}

/** Every stay of the chosen regions, as a search would see it. */
export const readRegions = (ctx: Context, wanted: RegionChoice): Promise<IndexedStay[]> =>
  scanRegions(
    ctx,
    wanted,
    () => true,
    () => {
      const stays: IndexedStay[] = [];
      return {
        add: (table, row) => stays.push(new IndexedStay(table.id[row]!, table, row)),
        result: () => stays,
      };
    },
  );
