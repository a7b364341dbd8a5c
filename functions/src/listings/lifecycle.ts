import type { Transaction } from 'firebase-admin/firestore';
import type { HostListing } from '@domain/listings/listing';
import { publicCopy } from '@domain/listings/publicCopy';
import { changeBlocks } from '../calendars/calendar';
import type { Context } from '../core/context';
import { read, readQuery } from '../core/store';
import { erasePhotos } from '../media/photos';
import { markStale, refreshIndex } from '../search/upkeep';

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

/** The calendar stays, and so do bookings, which carry their own copy of the listing and its address. */
export async function removeListing(ctx: Context, id: string): Promise<void> {
  await changeListing(ctx, id, () => ({
    status: 'removed',
    address: '',
    arrivalNotes: '',
    lat: 0,
    lng: 0,
    photos: [],
  }));
  const photos = await readQuery(ctx.store.photos.where('listingId', '==', id));
  await erasePhotos(
    ctx,
    photos.map((photo) => photo.id),
  );

  await changeBlocks(ctx, id, async (blocks, tx) => {
    const feeds = await tx.get(ctx.store.calendarFeeds.where('listingId', '==', id));
    for (const feed of feeds.docs) tx.delete(feed.ref);
    tx.delete(ctx.store.drafts.doc(id)).update(ctx.store.calendars.doc(id), { exportToken: null });
    return blocks.filter((block) => !block.sourceId);
  });
}
