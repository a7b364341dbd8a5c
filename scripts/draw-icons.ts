import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import {
  type Art,
  circle,
  clip,
  dotOutline,
  down,
  glow,
  path,
  picture,
  place,
  radial,
  rect,
  stroke,
} from '../content/art/svg';

const SIZE = 1024;
const CENTRE = SIZE / 2;
const ASSETS = join(__dirname, '..', 'assets');
const DUSK = down('#7760b8', '#6750a4', '#4f378b');

/** Android may mask an adaptive icon down to a circle 61% as wide as the image. */
const SAFE_ZONE_SCALE = 0.74;

const GLASS = 'M-166-108H166L118 232H-118Z';
const FLAME = 'M16-50C0 10 64 40 64 104a64 64 0 0 1-128 0Q-64 66-42 40q2 24 16 32C-36 20-20-22 16-50Z';

const frame = (colour: string): Art => [
  stroke(dotOutline(0, -298, 38), colour, 22),
  [
    'M-48-244H48Q96-164 204-126v12H-204v-12Q-96-164-48-244Z',
    'M-140 236H140v12H72Q56 286 0 288Q-56 286-72 248H-140Z',
  ].map((outline) => [path(outline, colour), stroke(outline, colour, 24)]),
  stroke(GLASS, colour, 28),
  circle(0, 312, 22, colour),
];

const litLantern = (scale: number): Art =>
  place(
    CENTRE,
    CENTRE,
    scale,
    glow(0, 60, 500, '#ffab5c', 0.95),
    path(GLASS, radial('#ffdf80', '#ffbe4a', '#f7962e')),
    glow(0, 84, 130, '#fff6d0', 0.9),
    path(FLAME, '#fffdf4'),
    frame('#fff6e6'),
  );

function badge(radius: number, lanternScale: number): Art {
  const [far, corner] = [SIZE - radius, `A${radius} ${radius} 0 0 1`];
  const outline = `M${radius} 0H${far}${corner} ${SIZE} ${radius}V${far}${corner} ${far} ${SIZE}H${radius}${corner} 0 ${far}V${radius}${corner} ${radius} 0Z`;
  return clip(outline, rect(0, 0, SIZE, SIZE, DUSK), litLantern(lanternScale));
}

const icons = [
  { file: 'icon.png', size: SIZE, art: badge(0, 1.06), opaque: true },
  { file: 'adaptive-icon.png', size: SIZE, art: litLantern(SAFE_ZONE_SCALE) },
  {
    file: 'monochrome-icon.png',
    size: SIZE,
    art: place(CENTRE, CENTRE, SAFE_ZONE_SCALE, frame('#ffffff'), path(FLAME, '#ffffff')),
  },
  // The disc gives the pale frame its own ground, so one image serves light and dark splash screens.
  { file: 'splash-icon.png', size: SIZE, art: badge(CENTRE, 0.98) },
  { file: 'favicon.png', size: 48, art: badge(230, 1.28) },
  { file: 'logo.png', size: 192, art: badge(230, 1.06) },
];

async function drawIcons() {
  await mkdir(ASSETS, { recursive: true });
  for (const { file, size, art, opaque } of icons) {
    const image = sharp(Buffer.from(picture(art, SIZE, SIZE))).resize(size);
    // The App Store refuses an icon that has an alpha channel.
    await (opaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(join(ASSETS, file));
  }
}

void drawIcons();
