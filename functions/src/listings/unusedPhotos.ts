import type { Transaction } from 'firebase-admin/firestore';
import { DAY, later } from '@domain/dates';
import { stamp, type Context } from '../core/context';
import { sweep } from '../core/paging';
import { readAll, readExisting } from '../core/store';
import { erasePhotos, type Photo } from '../media/photos';

const CHECK_AGAIN_AFTER = 7 * DAY;

export const photosOf = (ctx: Context, listingId: string) =>
  ctx.store.photos.where('listingId', '==', listingId);

/** Those of `photoIds` that are the listing's own and not among `shown`. A draft can name anyone's photo. */
export async function photosLeftOut(
  ctx: Context,
  listingId: string,
  photoIds: string[],
  shown: string[],
  tx?: Transaction,
): Promise<Photo[]> {
  const leftOut = photoIds.filter((id) => !shown.includes(id));
  return (await readExisting(ctx.store.photos, leftOut, tx)).filter((photo) => photo.listingId === listingId);
}

/** Leaves photos that a listing no longer shows to the sweep, in case erasing them is cut short. Gives their ids. */
export function retirePhotos(ctx: Context, tx: Transaction, photos: Photo[]): string[] {
  for (const { id } of photos) tx.update(ctx.store.photos.doc(id), { isPublic: false, checkAt: stamp(ctx) });
  return photos.map(({ id }) => id);
}

/** Erases those of a listing's own photos that neither its draft nor its live version shows, and gives the rest. */
export async function eraseUnusedPhotos(
  ctx: Context,
  listingId: string,
  photoIds: string[],
): Promise<string[]> {
  const [stored, live] = await readAll([
    ctx.store.drafts.doc(listingId),
    ctx.store.hostListings.doc(listingId),
  ]);
  const shown = [...(stored?.draft.photos ?? []), ...(live?.photos ?? [])];
  const unused = (await photosLeftOut(ctx, listingId, photoIds, shown)).map(({ id }) => id);
  await erasePhotos(ctx, unused);
  return photoIds.filter((id) => shown.includes(id));
}

/** A photo is watched until it is published, since the app may drop it from a draft and never get to say so. */
async function checkPhoto(ctx: Context, { id, listingId, isPublic }: Photo): Promise<void> {
  const kept = listingId ? await eraseUnusedPhotos(ctx, listingId, [id]) : [id];
  const checkAt = isPublic ? null : later(ctx.now(), CHECK_AGAIN_AFTER).toISOString();
  if (kept.length) await ctx.store.photos.doc(id).update({ checkAt });
}

export const sweepStrayPhotos = (ctx: Context) =>
  sweep('checking a photo', ctx.store.photos.where('checkAt', '<=', stamp(ctx)), (photo) =>
    checkPhoto(ctx, photo),
  );
