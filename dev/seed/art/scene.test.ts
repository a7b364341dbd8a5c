import { describe, expect, it } from 'vitest';
import { expectWholePicture } from '../../../content/art/testing/expectWholePicture';
import { lookalikes } from '../../../content/art/testing/lookalikes';
import { drawScene, scenes } from './scene';

const variants = [0, 1, 2, 3, 4, 5, 6, 7];

describe.each(scenes)('the %s scene', (scene) => {
  it('fills the frame in every variant', async () => {
    await Promise.all(variants.map((variant) => expectWholePicture(drawScene(scene, variant))));
  });

  it('looks different in every variant', async () => {
    expect(await lookalikes(variants, (variant) => drawScene(scene, variant))).toEqual([]);
  });

  it('draws the same picture again when the variants wrap', () => {
    expect(drawScene(scene, 11)).toBe(drawScene(scene, 3));
  });
});
