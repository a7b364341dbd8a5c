import { isDeepStrictEqual } from 'node:util';
import { refuse } from '@domain/errors';
import { contentOf, draftOf, type Draft } from '@domain/listings/draft';
import type { HostListing } from '@domain/listings/listing';
import { draftSchema } from '@domain/operations/hosting';
import type { Context } from '../core/context';
import { read } from '../core/store';
import { ownDraft } from './drafts';
import { eraseUnusedPhotos, photosLeftOut, retirePhotos } from './unusedPhotos';

/** Whether publishing would change anything. "80" and "80,00" are one price, and stray spaces do not count. */
export function hasChanges(draft: Draft, live: HostListing): boolean {
  const tidy = draftSchema.safeParse(draft).data;
  return !tidy || !isDeepStrictEqual(draftOf(contentOf(tidy)), draftOf(live));
}

/** Puts the draft back to what guests see. */
export async function restoreDraft(ctx: Context, id: string, uid: string): Promise<void> {
  const added = await ctx.db.runTransaction(async (tx) => {
    const draft = await ownDraft(ctx, id, uid, tx);
    const live = (await read(ctx.store.hostListings.doc(id), tx)) ?? refuse('not_found');
    const photos = await photosLeftOut(ctx, id, draft.photos, live.photos, tx);
    tx.update(ctx.store.drafts.doc(id), { draft: draftOf(live) });
    return retirePhotos(ctx, tx, photos);
  });
  await eraseUnusedPhotos(ctx, id, added);
}
