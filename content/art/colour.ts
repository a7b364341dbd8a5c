const channel = (colour: string, index: number) => parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16);
const hexByte = (value: number) => Math.round(value).toString(16).padStart(2, '0');

export const LAMPLIGHT = '#ffd98a';
export const IVORY = '#fffaf0';
export const IRON = '#2f2b3f';
export const BRASS = '#d6a247';

/** Blends two `#rrggbb` colours; an amount of 1 gives the second. */
export function mix(from: string, to: string, amount: number): string {
  const blend = (index: number) => channel(from, index) * (1 - amount) + channel(to, index) * amount;
  return `#${[0, 1, 2].map(blend).map(hexByte).join('')}`;
}

/** Shadows lean violet and highlights lean warm, because plain black and white look muddy. */
export const shade = (colour: string, amount = 0.2) => mix(colour, '#2a1b45', amount);
export const tint = (colour: string, amount = 0.2) => mix(colour, '#fff6dc', amount);

/** A see-through colour, which rasterises much faster than a group with an opacity. */
export const alpha = (colour: string, opacity: number) => colour + hexByte(opacity * 255);
export const shadow = (opacity: number) => alpha('#2a1b45', opacity);
export const gleam = (opacity: number) => alpha('#ffffff', opacity);
