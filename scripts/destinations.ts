import pMap from 'p-map';
import sharp from 'sharp';
import { photoPath } from '@domain/files';
import { pick } from '@domain/pick';
import type { Context } from '@server/core/context';
import { read } from '@server/core/store';
import { savePhoto } from '@server/media/photos';
import { drawDestination } from '../content/art/destination';
import { destinations } from '../content/destinations';

const FEATURED_AT_FIRST = 12;

export const saveDrawing = async (ctx: Context, id: string, svg: string) =>
  savePhoto(
    ctx,
    await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer(),
    { ownerId: null, listingId: null, isPublic: true },
    id,
  );

/** Can be run again: it keeps what staff chose to feature. */
export async function loadDestinations(ctx: Context): Promise<number> {
  const load = async (source: (typeof destinations)[number], rank: number) => {
    const ref = ctx.store.destinations.doc(source.id);
    const photo = await saveDrawing(ctx, `destination-${source.id}`, drawDestination(source.id));
    await ref.set({
      ...pick(source, 'id', 'name', 'countryCode', 'lat', 'lng', 'radiusKm', 'blurb'),
      photoUrl: photoPath(photo.id, 'card'),
      photoHash: photo.hash,
      featured: (await read(ref))?.featured ?? rank < FEATURED_AT_FIRST,
      rank,
    });
  };
  return (await pMap(destinations, load, { concurrency: 4 })).length;
}
