import pMap from 'p-map';
import { DAY, later, type Instant } from '@domain/dates';
import { refuse } from '@domain/errors';
import { photoPath } from '@domain/files';
import { photoSizes, type PhotoSize } from '@domain/listings/catalogue';
import type { Context } from '../core/context';
import type { FileRoute } from '../core/files';
import { randomId } from '../core/ids';
import { read, readAll, readQuery } from '../core/store';
import type { EncodedPhoto } from './encode';

/** Until a photo is published, its random id is the secret that lets it be seen. */
export interface Photo {
  id: string;
  ownerId: string | null;
  /** Null for a profile's or a destination's. */
  listingId: string | null;
  hash: string;
  isPublic: boolean;
  /** When to see whether its listing still shows it. */
  checkAt: Instant | null;
}

type Placement = Pick<Photo, 'ownerId' | 'listingId' | 'isPublic'>;

const sizeNames = Object.keys(photoSizes) as PhotoSize[];
const bytesRef = (ctx: Context, id: string, size: string) => ctx.store.photoBytes.doc(`${id}_${size}`);

export const photoBytes = async (ctx: Context, id: string, size: PhotoSize) =>
  (await read(bytesRef(ctx, id, size)))?.bytes;

async function saveEncoded(
  ctx: Context,
  { hash, sizes }: EncodedPhoto,
  placement: Placement,
  id = randomId(),
): Promise<Photo> {
  const photo = {
    ...placement,
    id,
    hash,
    checkAt: placement.listingId && later(ctx.now(), DAY).toISOString(),
  };
  const batch = ctx.db.batch().set(ctx.store.photos.doc(id), photo);
  for (const size of sizeNames) batch.set(bytesRef(ctx, id, size), { bytes: sizes[size] });
  await batch.commit();
  return photo;
}

export async function savePhoto(
  ctx: Context,
  original: Buffer,
  placement: Placement,
  id?: string,
): Promise<Photo> {
  const { encodePhoto } = await import('./encode');
  return saveEncoded(ctx, await encodePhoto(original), placement, id);
}

/** Gives the copy's id, or nothing if the photo is gone. */
export async function copyPhoto(ctx: Context, id: string, placement: Placement): Promise<string[]> {
  const [photo, small, card, full] = await Promise.all([
    read(ctx.store.photos.doc(id)),
    photoBytes(ctx, id, 'small'),
    photoBytes(ctx, id, 'card'),
    photoBytes(ctx, id, 'full'),
  ]);
  if (!photo || !small || !card || !full || (photo.ownerId && photo.ownerId !== placement.ownerId)) return [];
  return [(await saveEncoded(ctx, { hash: photo.hash, sizes: { small, card, full } }, placement)).id];
}

const partsOf = (ctx: Context, id: string) => [
  ctx.store.photos.doc(id),
  ...sizeNames.map((size) => bytesRef(ctx, id, size)),
];

export async function erasePhotos(ctx: Context, ids: string[]): Promise<void> {
  const erase = (id: string) =>
    partsOf(ctx, id)
      .reduce((batch, ref) => batch.delete(ref), ctx.db.batch())
      .commit();
  await pMap(ids, erase, { concurrency: 8 });
}

/** Of two uploads at once, the first to get here erases the other, which then changes nothing. */
export const replaceProfilePhoto = (ctx: Context, uid: string, photoId: string | null): Promise<void> =>
  ctx.db.runTransaction(async (tx) => {
    const all = await readQuery(
      ctx.store.photos.where('ownerId', '==', uid).where('listingId', '==', null),
      tx,
    );
    if (photoId && !all.some(({ id }) => id === photoId)) return;
    tx.update(ctx.store.users.doc(uid), { photoUrl: photoId && photoPath(photoId, 'small') });
    for (const ref of all.flatMap(({ id }) => (id === photoId ? [] : partsOf(ctx, id)))) tx.delete(ref);
  });

export const photoFile: FileRoute = async (ctx, { ids: [id = '', size = ''] }) => {
  const [photo, file] = await readAll([ctx.store.photos.doc(id), bytesRef(ctx, id, size)]);
  if (!photo || !file) refuse('not_found');
  return { type: 'image/webp', body: file.bytes, isPublic: photo.isPublic };
};
