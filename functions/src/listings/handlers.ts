import { refuse } from '@domain/errors';
import { emptyDraft } from '@domain/listings/draft';
import type { ListingRow } from '@domain/operations/hosting';
import type { Handler } from '../core/callers';
import { pageOf } from '../core/paging';
import { read, readAll } from '../core/store';
import { hasChanges, restoreDraft } from './changes';
import { createDraft, newListingId, ownDraft } from './drafts';
import { changeListing, removeListing } from './lifecycle';
import { areaFor, checkCountry } from './location';
import { publish } from './publish';
import { eraseUnusedPhotos } from './unusedPhotos';

export const startListing: Handler<'startListing'> = async (ctx, _, { uid }) => {
  const listingId = newListingId(ctx);
  await createDraft(ctx, listingId, uid, emptyDraft);
  return { listingId };
};

export const openDraft: Handler<'openDraft'> = async (ctx, { listingId }, { uid }) => {
  const [draft, live] = await Promise.all([
    ownDraft(ctx, listingId, uid),
    read(ctx.store.hostListings.doc(listingId)),
  ]);
  return { draft, status: live?.status ?? 'draft' };
};

export const confirmPin: Handler<'confirmPin'> = (ctx, { pin, countryCode }, { uid }) => {
  checkCountry(ctx, pin, countryCode);
  return ctx.db.runTransaction((tx) => areaFor(ctx, tx, uid, pin));
};

export const publishListing: Handler<'publishListing'> = (ctx, { listingId, acceptPledge }, host) =>
  publish(ctx, listingId, host, acceptPledge ?? false);

export const setListingStatus: Handler<'setListingStatus'> = async (ctx, { listingId, status }, { uid }) => {
  await ownDraft(ctx, listingId, uid);
  if (status === 'removed') return removeListing(ctx, listingId);
  const changed = await changeListing(ctx, listingId, (listing) =>
    listing.takenDown ? refuse('listing_taken_down') : { status },
  );
  if (!changed) refuse('not_found');
};

export const discardChanges: Handler<'discardChanges'> = (ctx, { listingId }, { uid }) =>
  restoreDraft(ctx, listingId, uid);

export const discardPhoto: Handler<'discardPhoto'> = async (ctx, { listingId, photoId }, { uid }) => {
  await ownDraft(ctx, listingId, uid);
  await eraseUnusedPhotos(ctx, listingId, [photoId]);
};

export const listMyListings: Handler<'listMyListings'> = async (ctx, { cursor }, { uid }) => {
  const { items, next } = await pageOf(ctx.store.drafts.where('hostId', '==', uid), 'createdAt', cursor);
  const published = await readAll(items.map(({ id }) => ctx.store.hostListings.doc(id)));
  const rows = items.map(({ id, draft }, index): ListingRow => {
    const live = published[index];
    const { title, city, photos } = live ?? draft;
    return {
      id,
      title,
      city,
      cover: photos[0] ?? null,
      status: live?.status ?? 'draft',
      takenDown: live?.takenDown ?? false,
      hasChanges: live !== undefined && hasChanges(draft, live),
      price: live ? { amount: live.nightlyPrice, currency: live.currency } : null,
    };
  });
  return { items: rows, next };
};
