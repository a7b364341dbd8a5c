import { LRUCache } from 'lru-cache';
import pMap from 'p-map';
import pRetry from 'p-retry';
import { refuse } from '@domain/errors';
import type { Context } from '../core/context';
import { readAll, type Store } from '../core/store';
import { candidateOf, type Candidate } from './candidates';
import { changedEntries, type Changes } from './entries';
import { directoryRef, headIdsOf, regionsIn, type Directory, type Head, type Regions } from './layout';
import { IndexMoved, readPages } from './pages';

const CACHED_STAYS = 150_000;

interface Shard {
  head: Head;
  fromPages: Candidate[];
  current: Candidate[];
}

interface Memory {
  directory: Directory | undefined;
  regions: Regions;
  shards: LRUCache<string, Shard>;
  /** Pages being read, so that searches that arrive together at a cold instance share one copy. */
  loading: Map<string, Promise<Candidate[]>>;
}

const memories = new WeakMap<Store, Memory>();

function memoryOf({ store }: Context): Memory {
  const memory = memories.get(store) ?? {
    directory: undefined,
    regions: {},
    shards: new LRUCache<string, Shard>({
      maxSize: CACHED_STAYS,
      sizeCalculation: (shard) => shard.current.length + 1,
    }),
    loading: new Map(),
  };
  memories.set(store, memory);
  return memory;
}

function loadPages(ctx: Context, id: string, head: Head): Promise<Candidate[]> {
  const { loading } = memoryOf(ctx);
  const pages =
    loading.get(head.version) ??
    readPages(ctx, id, head)
      .then((entries) => entries.map(candidateOf))
      .finally(() => loading.delete(head.version));
  loading.set(head.version, pages);
  return pages;
}

async function candidatesUnder(ctx: Context, id: string, head: Head | undefined): Promise<Candidate[]> {
  if (!head) return [];
  const { shards } = memoryOf(ctx);
  const cached = shards.get(id);
  const samePages = cached?.head.version === head.version;
  if (samePages && cached.head.changes === head.changes) return cached.current;

  const fromPages = samePages ? cached.fromPages : await loadPages(ctx, id, head);
  const changes: Changes = JSON.parse(head.changes);
  const changed = new Set(Object.keys(changes));
  const current = [
    ...fromPages.filter((stay) => !changed.has(stay.id)),
    ...changedEntries(changes).map(candidateOf),
  ];
  shards.set(id, { head, fromPages, current });
  return current;
}

export type RegionChoice = (region: string, countries: string[]) => boolean;

async function readOnce(ctx: Context, wanted: RegionChoice): Promise<Candidate[][]> {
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
  return pMap(ids, (id, index) => candidatesUnder(ctx, id, heads[index]), { concurrency: 8 });
}

/** The stays of the chosen regions as they are right now, in no order. */
export const readRegions = (ctx: Context, wanted: RegionChoice): Promise<Candidate[][]> =>
  pRetry(() => readOnce(ctx, wanted), {
    retries: 5,
    minTimeout: 0,
    shouldRetry: (error) => error instanceof IndexMoved,
  }).catch((error: unknown) => (error instanceof IndexMoved ? refuse('busy') : Promise.reject(error)));
