import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { refuse } from '@domain/errors';
import { limits } from '@domain/limits';

const LONGEST_SIDE = 2048;

/** A part of a picture, in fractions of its width and height. */
export interface Crop {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The system's picker needs no permission, and shows the app only what is chosen. */
export async function pickPhotos(most: number): Promise<string[]> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  }).catch(() => refuse('photo_unreadable'));
  // The picker of older Android phones ignores the limit.
  return picked.assets?.slice(0, most).map((asset) => asset.uri) ?? [];
}

/** Crops and shrinks a photo on the phone, and gives it as base64. */
export async function preparePhoto(
  uri: string,
  crop: Crop = { x: 0, y: 0, width: 1, height: 1 },
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync().catch(() => refuse('photo_unreadable'));
  if (Math.floor((whole.width * whole.height) / 1e6) > limits.photoMegapixels) refuse('photo_too_large');

  const [width, height] = [Math.floor(crop.width * whole.width), Math.floor(crop.height * whole.height)];
  context.crop({
    originX: Math.floor(crop.x * whole.width),
    originY: Math.floor(crop.y * whole.height),
    width,
    height,
  });
  if (Math.max(width, height) > LONGEST_SIDE)
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const result = await context.renderAsync();
  const { base64 } = await result.saveAsync({ format: SaveFormat.JPEG, compress: 0.88, base64: true });
  for (const bitmap of [whole, result, context]) bitmap.release();
  return base64 ?? refuse('photo_unreadable');
}
