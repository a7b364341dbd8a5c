import sharp from 'sharp';

/** The mean difference per colour channel, out of 255, under which two thumbnails pass for one picture. */
const LEAST_DIFFERENCE = 12;

const thumbnail = (svg: string) => sharp(Buffer.from(svg)).resize(48, 36).removeAlpha().raw().toBuffer();

const difference = (a: Buffer, b: Buffer) =>
  a.reduce((sum, value, i) => sum + Math.abs(value - b.readUInt8(i)), 0) / a.length;

/** The names of each pair of pictures that look nearly the same at thumbnail size. */
export async function lookalikes<Name>(names: Name[], draw: (name: Name) => string): Promise<Name[][]> {
  const pictures = await Promise.all(
    names.map(async (name) => ({ name, pixels: await thumbnail(draw(name)) })),
  );
  return pictures.flatMap((a, i) =>
    pictures
      .slice(i + 1)
      .filter((b) => difference(a.pixels, b.pixels) < LEAST_DIFFERENCE)
      .map((b) => [a.name, b.name]),
  );
}
