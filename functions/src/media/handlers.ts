import pMap from 'p-map';
import { refuse } from '@domain/errors';
import { limits } from '@domain/limits';
import type { Handler } from '../core/callers';
import { read } from '../core/store';
import { createDraft, newListingId, ownDraft } from '../listings/drafts';
import { copyPhoto, replaceProfilePhoto, savePhoto } from './photos';

export const addListingPhoto: Handler<'addListingPhoto'> = async (
  ctx,
  { listingId, base64, replaces },
  { uid },
) => {
  const { photos } = await ownDraft(ctx, listingId, uid);
  if (photos.filter((id) => id !== replaces).length >= limits.photos) refuse('too_many_photos');
  const photo = await savePhoto(ctx, Buffer.from(base64, 'base64'), {
    ownerId: uid,
    listingId,
    isPublic: false,
  });
  return { photoId: photo.id };
};

export const setProfilePhoto: Handler<'setProfilePhoto'> = async (ctx, { base64 }, { uid }) => {
  const photo = await savePhoto(ctx, Buffer.from(base64, 'base64'), {
    ownerId: uid,
    listingId: null,
    isPublic: false,
  });
  await replaceProfilePhoto(ctx, uid, photo.id);
};

/** The copy gets photos of its own, so that removing one listing takes nothing from the other. */
export const duplicateListing: Handler<'duplicateListing'> = async (ctx, input, { uid }) => {
  const draft = await ownDraft(ctx, input.listingId, uid);
  if ((await read(ctx.store.hostListings.doc(input.listingId)))?.takenDown) refuse('listing_taken_down');
  const listingId = newListingId(ctx);
  const photos = await pMap(
    draft.photos,
    (id) => copyPhoto(ctx, id, { ownerId: uid, listingId, isPublic: false }),
    { concurrency: 4 },
  );
  await createDraft(ctx, listingId, uid, { ...draft, photos: photos.flat() });
  return { listingId };
};
