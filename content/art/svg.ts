import { alpha, shade } from './colour';

export const WIDTH = 1200;
export const HEIGHT = 900;

/** SVG markup, nested freely and painted in order from back to front. */
export type Art = string | readonly Art[];
export type Paint = string | { id: string; definition: string };

function idFor(markup: string): string {
  let hash = 0;
  for (let i = 0; i < markup.length; i++) hash = (hash * 131 + markup.charCodeAt(i)) % 9_999_999_999_971;
  return `d${hash.toString(36)}`;
}

function define(tag: string, attributes: string, content: string) {
  const id = idFor(tag + attributes + content);
  return { id, definition: `<defs><${tag} id="${id}" ${attributes}>${content}</${tag}></defs>` };
}

const stops = (colours: string[]) =>
  colours.map((colour, i) => `<stop offset="${i / (colours.length - 1)}" stop-color="${colour}"/>`).join('');

export const down = (...colours: string[]): Paint =>
  define('linearGradient', 'x2="0" y2="1"', stops(colours));
export const across = (...colours: string[]): Paint => define('linearGradient', '', stops(colours));
export const radial = (...colours: string[]): Paint => define('radialGradient', '', stops(colours));

function filled(element: string, paint: Paint): Art {
  if (typeof paint === 'string') return `<${element} fill="${paint}"/>`;
  return [paint.definition, `<${element} fill="url(#${paint.id})"/>`];
}

export const rect = (x: number, y: number, width: number, height: number, paint: Paint, radius = 0) =>
  filled(`rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`, paint);
export const ellipse = (x: number, y: number, rx: number, ry: number, paint: Paint) =>
  filled(`ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"`, paint);
export const circle = (x: number, y: number, radius: number, paint: Paint) =>
  ellipse(x, y, radius, radius, paint);
export const path = (outline: string, paint: Paint) => filled(`path d="${outline}"`, paint);
export const stroke = (outline: string, colour: string, width = 2): Art =>
  `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const boxOutline = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;
export const archOutline = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y + height}V${y + width / 2}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y + height}Z`;
export const dotOutline = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}c0 ${-ry * 1.33} ${rx * 2} ${-ry * 1.33} ${rx * 2} 0s${-rx * 2} ${ry * 1.33} ${-rx * 2} 0Z`;
export const arch = (x: number, y: number, width: number, height: number, paint: Paint) =>
  path(archOutline(x, y, width, height), paint);

export const times = <Item>(count: number, draw: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => draw(index));

/** Joins many small outlines, since one long path rasterises faster than many elements. */
export const outlines = (count: number, draw: (index: number) => string) => times(count, draw).join('');

export const transform = (list: string, ...art: Art[]): Art => [`<g transform="${list}">`, art, '</g>'];

/** Stands a part's origin at x, y. A negative scale turns it to face the other way. */
export const place = (x: number, y: number, scale: number, ...art: Art[]) =>
  transform(`translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})`, art);
export const turn = (degrees: number, ...art: Art[]) => transform(`rotate(${degrees})`, art);
export const mirrored = (...art: Art[]): Art => [art, place(0, 0, -1, art)];

/** A symmetrical body, lit from the left, from the outline of its right half. */
export const solid = (rightHalf: string, colour: string, depth = 0.2): Art => [
  place(0.6, 0, -1, path(rightHalf, colour)),
  path(rightHalf, shade(colour, depth)),
];

export function clip(outline: string, ...art: Art[]): Art {
  const { id, definition } = define('clipPath', '', `<path d="${outline}"/>`);
  return [definition, `<g clip-path="url(#${id})">`, art, '</g>'];
}

export const glow = (x: number, y: number, radius: number, colour: string, strength = 0.6) =>
  circle(
    x,
    y,
    radius,
    radial(...[1, 0.55, 0.24, 0.07, 0].map((falloff) => alpha(colour, strength * falloff))),
  );

export const softShadow = (x: number, y: number, rx: number, ry = rx / 7) =>
  ellipse(x, y, rx, ry, radial('#2a1b4566', '#2a1b4544', '#2a1b4500'));

const flatten = (art: Art): string[] => (typeof art === 'string' ? [art] : art.flatMap(flatten));
const isDefinition = (piece: string) => piece.startsWith('<defs>');

/** Makes a whole SVG document, with each gradient and clip defined once. */
export function picture(art: Art, width = WIDTH, height = HEIGHT): string {
  const pieces = flatten(art);
  const content = [
    ...new Set(pieces.filter(isDefinition)),
    ...pieces.filter((piece) => !isDefinition(piece)),
  ];
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"`,
    ` viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">`,
    content.join('').replace(/(\.\d{3})\d+/g, '$1'),
    '</svg>',
  ].join('');
}
