import sharp from 'sharp';
import { expect } from 'vitest';

export async function expectWholePicture(svg: string): Promise<void> {
  // A renderer skips a malformed shape silently, so look in the markup itself.
  expect(svg).not.toMatch(/NaN|undefined|Infinity|--\d/);
  const { data, info } = await sharp(Buffer.from(svg))
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 1200, height: 900 });
  expect(data.every((opacity) => opacity >= 250)).toBe(true);
}
