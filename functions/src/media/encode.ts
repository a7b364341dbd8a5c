import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { refuse } from '@domain/errors';
import { limits } from '@domain/limits';
import { photoSizes, type PhotoSize } from '@domain/listings/catalogue';

const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];
const FITS_A_DOCUMENT = 950_000;

export interface EncodedPhoto {
  hash: string;
  sizes: Record<PhotoSize, Buffer>;
}

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;
const unreadable = () => refuse('photo_unreadable');

/** Every size is drawn from bare pixels, so no metadata can come along, and least of all a GPS position. */
export async function encodePhoto(original: Buffer): Promise<EncodedPhoto> {
  if (original.length === 0) unreadable();
  const { format, width, height } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (Math.floor((width * height) / 1e6) > limits.photoMegapixels) refuse('photo_too_large');

  const upright = sharp(original, { failOn: 'error' })
    .autoOrient()
    .resize(within(photoSizes.full))
    .flatten({ background: 'white' });
  const { data, info } = await upright
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const scaled = (side: number) =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } }).resize(
      within(side),
    );
  const encode = async (size: PhotoSize, quality = 78): Promise<Buffer> => {
    const bytes = await scaled(photoSizes[size]).webp({ quality, effort: 2 }).toBuffer();
    if (bytes.length <= FITS_A_DOCUMENT) return bytes;
    return quality > 4 ? encode(size, Math.floor(quality / 2)) : refuse('photo_too_large');
  };

  const [small, card, full, tiny] = await Promise.all([
    encode('small'),
    encode('card'),
    encode('full'),
    scaled(48).ensureAlpha().raw().toBuffer({ resolveWithObject: true }),
  ]);
  return {
    hash: Buffer.from(rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data)).toString('base64'),
    sizes: { small, card, full },
  };
}
