import { refuse } from '@domain/errors';
import { contentOf, faultsOf, type Draft } from '@domain/listings/draft';
import { NO_REPUTATION } from '@domain/listings/listing';
import { draftSchema } from '@domain/operations/hosting';
import { admit, type Member } from '../core/callers';
import { stamp, type Context } from '../core/context';
import { attempt } from '../core/failures';
import { readAll } from '../core/store';
import { refreshIndex } from '../search/upkeep';
import { ownDraft } from './drafts';
import { writeListing } from './lifecycle';
import { areaFor, checkCountry, timeZoneAt } from './location';
import { eraseUnusedPhotos, photosLeftOut, retirePhotos } from './unusedPhotos';

function tidied(typed: Draft): Draft {
  const { data, error } = draftSchema.safeParse(typed);
  return data ?? refuse('invalid_input', { field: error?.issues[0]?.path.join('.') });
}

/** Makes the draft the live listing, all at once, so that guests never see half an edit. */
export async function publish(
  ctx: Context,
  id: string,
  { uid, epoch }: Member,
  acceptPledge: boolean,
): Promise<void> {
  const { hostListings, users, access, photos } = ctx.store;
  const formerPhotos = await ctx.db.runTransaction(async (tx) => {
    const draft = tidied(await ownDraft(ctx, id, uid, tx));
    const [before, host, standing] = await readAll(
      [hostListings.doc(id), users.doc(uid), access.doc(uid)],
      tx,
    );
    const pictures = await readAll(
      draft.photos.map((photoId) => photos.doc(photoId)),
      tx,
    );
    const dropped = await photosLeftOut(ctx, id, before?.photos ?? [], draft.photos, tx);
    admit(standing, epoch);
    if (before?.status === 'removed') refuse('not_found');
    if (before?.takenDown) refuse('listing_taken_down');

    const faults = faultsOf(draft);
    const allOwn = pictures.every(
      (photo) => photo && (photo.listingId === id || before?.photos.includes(photo.id)),
    );
    if (!allOwn) faults.push({ step: 'photos', field: 'photos', problem: 'photo_lost' });
    if (faults.length) refuse('listing_incomplete', { faults });
    if (!host?.pledgedAt && !acceptPledge) refuse('pledge_required');

    const content = contentOf(draft);
    checkCountry(ctx, content, content.countryCode);
    writeListing(ctx, tx, before, {
      ...(before ?? { ...NO_REPUTATION, id, hostId: uid, createdAt: stamp(ctx), takenDown: false }),
      ...content,
      ...(await areaFor(ctx, tx, uid, content)),
      timeZone: await timeZoneAt(content),
      coverHash: pictures[0]?.hash ?? '',
      status: 'published',
    });
    for (const photo of pictures)
      if (photo && !photo.isPublic) tx.update(photos.doc(photo.id), { isPublic: true, checkAt: null });
    if (!host?.pledgedAt) tx.update(users.doc(uid), { isHost: true, pledgedAt: stamp(ctx) });
    return retirePhotos(ctx, tx, dropped);
  });
  await refreshIndex(ctx, id);
  if (formerPhotos.length) await attempt('erasing photos', () => eraseUnusedPhotos(ctx, id, formerPhotos));
}
