import type { Transaction } from 'firebase-admin/firestore';
import type { Instant } from '@domain/dates';
import { refuse } from '@domain/errors';
import type { Draft } from '@domain/listings/draft';
import { stamp, type Context } from '../core/context';
import { sweep } from '../core/paging';
import { read, readAll } from '../core/store';
import { erasePhotos } from '../media/photos';

/** Every listing has one, live or not: edits collect here until they are published. */
export interface StoredDraft {
  id: string;
  hostId: string;
  createdAt: Instant;
  draft: Draft;
}

export const newListingId = (ctx: Context): string => ctx.store.drafts.doc().id;

export async function createDraft(ctx: Context, id: string, hostId: string, draft: Draft): Promise<void> {
  await ctx.db
    .batch()
    .create(ctx.store.drafts.doc(id), { id, hostId, createdAt: stamp(ctx), draft })
    .create(ctx.store.calendars.doc(id), { hostId, blocks: [], exportToken: null })
    .commit();
}

/** The draft as its host typed it. Someone else's listing is answered like one that does not exist. */
export async function ownDraft(
  ctx: Context,
  listingId: string,
  uid: string,
  tx?: Transaction,
): Promise<Draft> {
  const stored = await read(ctx.store.drafts.doc(listingId), tx);
  if (stored?.hostId !== uid) refuse('not_found');
  return stored.draft;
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
  const shown = new Set([...(stored?.draft.photos ?? []), ...(live?.photos ?? [])]);
  const unused = await readAll(photoIds.filter((id) => !shown.has(id)).map((id) => ctx.store.photos.doc(id)));
  await erasePhotos(
    ctx,
    unused.flatMap((photo) => (photo?.listingId === listingId ? [photo.id] : [])),
  );
  return photoIds.filter((id) => shown.has(id));
}

export const sweepStrayPhotos = (ctx: Context) =>
  sweep(
    'checking a photo',
    ctx.store.photos.where('checkAt', '<=', stamp(ctx)),
    async ({ id, listingId }) => {
      const kept = listingId ? await eraseUnusedPhotos(ctx, listingId, [id]) : [id];
      if (kept.length) await ctx.store.photos.doc(id).update({ checkAt: null });
    },
  );
