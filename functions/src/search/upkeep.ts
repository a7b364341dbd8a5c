import { FieldValue, GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { centreOf, type Area } from '@domain/listings/listing';
import type { Context } from '../core/context';
import { attempt, hasStatus } from '../core/failures';
import { randomId } from '../core/ids';
import { sweep } from '../core/paging';
import { readAll, snapshotsOf, type Store } from '../core/store';
import { entryOf, type Changes, type Entry } from './entries';
import { inGroups } from './groups';
import { directoryRef, regionOf } from './layout';
import { IndexMoved } from './pages';
import { writeChanges } from './writer';

/** Written with every change to a listing or its calendar, so that a crash cannot leave the index wrong for good. */
export function markStale(ctx: Context, tx: Transaction, listingId: string, wasAt?: Area): void {
  // The nonce makes sure that the marker's update time moves, which is what `reindex` goes by.
  const marker = {
    nonce: randomId(),
    ...(wasAt && { leftRegions: FieldValue.arrayUnion(regionOf(centreOf(wasAt))) }),
  };
  tx.set(ctx.store.searchMarkers.doc(listingId), marker, { merge: true });
}

async function reindex(ctx: Context, ids: string[]): Promise<void> {
  const { searchMarkers, listings, calendars } = ctx.store;
  // Markers first: a stay that changes after its marker was read has a newer marker, and that fails the batch.
  const markers = (await snapshotsOf(ids.map((id) => searchMarkers.doc(id)))).filter(({ exists }) => exists);
  if (!markers.length) return;
  const [published, nights, directory] = await Promise.all([
    readAll(markers.map(({ id }) => listings.doc(id))),
    readAll(markers.map(({ id }) => calendars.doc(id))),
    directoryRef(ctx).get(),
  ]);

  const batch = ctx.db.batch();
  const byRegion: Record<string, Changes> = {};
  markers.forEach((marker, index) => {
    const listing = published[index];
    for (const region of marker.data()?.leftRegions ?? []) (byRegion[region] ??= {})[marker.id] = null;
    if (listing)
      (byRegion[regionOf(centreOf(listing))] ??= {})[marker.id] = entryOf(
        listing,
        nights[index]?.blocks ?? [],
      );
    batch.delete(marker.ref, { lastUpdateTime: marker.updateTime });
  });
  await writeChanges(ctx, batch, directory, byRegion);
  await batch.commit();
}

const lostRace = (error: unknown) =>
  error instanceof IndexMoved ||
  hasStatus(
    error,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  );

const queues = new WeakMap<Store, (id: string) => Promise<void>>();

/** The changes that one instance has in hand go in one batch. Racing each other for a busy head, most would lose. */
function reindexWithOthers(ctx: Context, id: string): Promise<void> {
  const queue = queues.get(ctx.store) ?? inGroups((ids) => reindex(ctx, ids));
  queues.set(ctx.store, queue);
  // The fault may lie with another stay of the group, so this one gets a try by itself.
  return queue(id).catch((error: unknown) => (lostRace(error) ? Promise.reject(error) : reindex(ctx, [id])));
}

/** Of the instances that change one head together only one wins, so the rest spread out and try again. */
const reindexInTurn = (ctx: Context, id: string) =>
  pRetry(() => reindexWithOthers(ctx, id), {
    retries: 10,
    minTimeout: 30,
    factor: 1.4,
    randomize: true,
    shouldRetry: lostRace,
  });

/** Call it before replying, so that the next search sees the change. If it fails, the sweep finishes the work. */
export const refreshIndex = (ctx: Context, listingId: string) =>
  attempt('indexing', () => reindexInTurn(ctx, listingId));

export const sweepMarkers = (ctx: Context) =>
  sweep('indexing', ctx.store.searchMarkers, (_, id) => reindexInTurn(ctx, id), 2);

/** For loading many stays at once: one rewrite for each region, however many stays it gains. */
export async function indexInBulk(ctx: Context, entries: Iterable<Entry>): Promise<void> {
  const byRegion: Record<string, Changes> = {};
  for (const entry of entries) (byRegion[regionOf(centreOf(entry.card))] ??= {})[entry.card.id] = entry;
  for (const [region, changes] of Object.entries(byRegion)) {
    const batch = ctx.db.batch();
    await writeChanges(ctx, batch, await directoryRef(ctx).get(), { [region]: changes });
    await batch.commit();
  }
}
