import type { Transaction } from 'firebase-admin/firestore';
import type { HostListing } from '@domain/listings/listing';
import { publicCopy } from '@domain/listings/publicCopy';
import { feedsOf, writeBlocks } from '../calendars/calendar';
import type { Context } from '../core/context';
import { attempt } from '../core/failures';
import { need, read, readQuery } from '../core/store';
import { erasePhotos } from '../media/photos';
import { markStale, refreshIndex } from '../search/upkeep';
import { photosOf, retirePhotos } from './unusedPhotos';

/** The one way a listing is written: with its public copy, and a note for the index. Call `refreshIndex` after. */
export function writeListing(
  ctx: Context,
  tx: Transaction,
  before: HostListing | undefined,
  after: HostListing,
): void {
  tx.set(ctx.store.hostListings.doc(after.id), after);
  if (after.status === 'published') tx.set(ctx.store.listings.doc(after.id), publicCopy(after));
  else tx.delete(ctx.store.listings.doc(after.id));
  markStale(ctx, tx, after.id, before);
}

/** Says whether there was a listing to change: a draft that was never published has none. */
export async function changeListing(
  ctx: Context,
  id: string,
  change: (listing: HostListing) => Partial<HostListing>,
): Promise<boolean> {
  const found = await ctx.db.runTransaction(async (tx) => {
    const listing = await read(ctx.store.hostListings.doc(id), tx);
    if (!listing || listing.status === 'removed') return false;
    writeListing(ctx, tx, listing, { ...listing, ...change(listing) });
    return true;
  });
  await refreshIndex(ctx, id);
  return found;
}

/**
 * The calendar stays, and so do bookings, which carry their own copy of the listing and its address. It is one
 * transaction, or a publish could come between and leave a live listing with no draft to reach it by.
 */
export async function removeListing(ctx: Context, id: string): Promise<void> {
  const { hostListings, drafts, calendars } = ctx.store;
  const photoIds = await ctx.db.runTransaction(async (tx) => {
    const listing = await read(hostListings.doc(id), tx);
    const { blocks } = await need(calendars.doc(id), tx);
    const feeds = await tx.get(feedsOf(ctx, id));
    const photos = await readQuery(photosOf(ctx, id), tx);

    const blanks = { address: '', arrivalNotes: '', lat: 0, lng: 0, photos: [] };
    if (listing) writeListing(ctx, tx, listing, { ...listing, ...blanks, status: 'removed' });
    for (const feed of feeds.docs) tx.delete(feed.ref);
    tx.delete(drafts.doc(id)).update(calendars.doc(id), { exportToken: null });
    writeBlocks(
      ctx,
      tx,
      id,
      blocks.filter((block) => !block.sourceId),
    );
    return retirePhotos(ctx, tx, photos);
  });
  await refreshIndex(ctx, id);
  await attempt('erasing photos', () => erasePhotos(ctx, photoIds));
}
