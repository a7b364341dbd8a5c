import pMap from 'p-map';
import type { Context } from '@server/core/context';
import { readAll } from '@server/core/store';
import { saveDrawing } from '../../scripts/destinations';
import { drawScene, scenes, type Scene } from './art/scene';

const VARIANTS = 8;

export const pictureId = (scene: Scene, variant: number) => `sample-${scene}-${variant}`;

const pictures = scenes.flatMap((scene) =>
  Array.from({ length: VARIANTS }, (_, variant) => ({ scene, variant, id: pictureId(scene, variant) })),
);

/** All sample stays share these. */
export const drawPictures = (ctx: Context) =>
  pMap(pictures, ({ id, scene, variant }) => saveDrawing(ctx, id, drawScene(scene, variant)), {
    concurrency: 4,
  });

export async function pictureHashes(ctx: Context): Promise<Map<string, string>> {
  const photos = await readAll(pictures.map(({ id }) => ctx.store.photos.doc(id)));
  return new Map(photos.flatMap((photo) => (photo ? [[photo.id, photo.hash]] : [])));
}
