import { BRASS, IRON, IVORY, LAMPLIGHT, shade, shadow, tint } from '../../../../content/art/colour';
import { arcade, boards, glazing, railing, sashes, slats } from '../../../../content/art/parts/buildings';
import { thatch } from '../../../../content/art/parts/houses';
import { jetty, lantern } from '../../../../content/art/parts/props';
import {
  across,
  arch,
  type Art,
  boxOutline,
  circle,
  down,
  ellipse,
  mirrored,
  outlines,
  path,
  place,
  radial,
  rect,
  softShadow,
  stroke,
  times,
} from '../../../../content/art/svg';
import { type Style } from '../styles';
import { potted } from './decor';
import { padded } from './seating';

const frontDoor = (colour: string): Art => [
  arch(-52, -196, 104, 180, IVORY),
  arch(-42, -186, 84, 170, padded(colour)),
  path('M-34-146a34 33 0 0 1 68 0Z', LAMPLIGHT),
  mirrored(stroke(boxOutline(7, -130, 24, 44) + boxOutline(7, -74, 24, 44), shadow(0.25))),
  circle(34, -80, 4, BRASS),
  rect(-62, -18, 124, 10, '#eadccb'),
  rect(-74, -9, 148, 11, '#d6c4b4'),
  place(76, -120, 0.7, lantern()),
];

export const shuttered = (style: Style, shutters: string): Art => [
  mirrored(rect(32, -100, 26, 100, shutters, 2), boards(35, -96, 20, 94, 9)),
  sashes(-55, -100, 110, 100, 1, style.evening),
  times(7, (i) => [
    circle(i * 11 - 33, -2, 9, '#3f7d55'),
    circle(i * 11 - 32, -9 + (i % 2) * 6, 5, i % 2 ? '#f8a8b0' : '#e8506c'),
  ]),
  rect(-38, 4, 76, 14, '#b9664a', 3),
];

export const balconied = (style: Style): Art => [
  arch(-36, -116, 72, 122, IVORY),
  arch(-29, -109, 58, 115, style.evening ? down('#ffe7a8', '#f5b068') : down('#46587e', '#8fb4c8')),
  stroke('M0-108V4M-28-76H28', IVORY, 3),
  rect(-46, 12, 98, 14, shadow(0.16)),
  railing(-46, -32, 92, 38, IRON, 11),
  rect(-52, 6, 104, 8, IVORY),
];

export const awning = (width: number, colour: string): Art => {
  const count = Math.round(width / 52) * 2 + 1;
  const step = width / count;
  return [
    rect(-width / 2, 50, width, 44, down(shadow(0.3), shadow(0))),
    times(count, (i) => {
      const x = i * step - width / 2;
      return path(
        `M${x * 0.92} 0h${step * 0.92}L${x + step} 46v8a${step / 2} 10 0 0 1 ${-step} 0v-8Z`,
        padded(i % 2 ? IVORY : colour),
      );
    }),
  ];
};

const roofs = {
  tiles: (half) => [
    rect(half - 110, -124, 36, 80, '#b9664a'),
    path(`M${-half - 26} 0l80-86H${half - 54}l80 86Z`, down('#de7a4c', '#b9543c')),
    stroke(
      outlines(21, (i) => `M${((i - 10) * (half - 58)) / 10}-84L${((i - 10) * (half + 18)) / 10}-2`),
      shadow(0.16),
      3,
    ),
  ],
  mansard: (half) => [
    path(`M${-half - 6} 0l30-92H${half - 24}l30 92Z`, down('#66708f', '#474c6c')),
    times(Math.round(half / 65), (i) => [
      arch(i * 130 - half + 42, -72, 46, 66, IVORY),
      arch(i * 130 - half + 50, -64, 30, 50, LAMPLIGHT),
    ]),
    rect(-half - 12, -8, half * 2 + 24, 14, IVORY),
  ],
  cornice: (half) => [
    rect(-half - 4, -30, half * 2 + 8, 32, '#f3e4d0'),
    slats(-half, -16, half * 2, 16, 13),
    rect(-half - 12, -38, half * 2 + 24, 12, IVORY),
  ],
  gable: (half, wall) => [
    path(`M${-half} 1L0 ${-half * 0.7}L${half} 1Z`, wall),
    stroke(`M${-half - 14} 8L0 ${-half * 0.7}L${half + 14} 8`, IVORY, 16),
    circle(0, -half * 0.28, 24, IVORY),
    circle(0, -half * 0.28, 17, LAMPLIGHT),
  ],
} satisfies Record<string, (half: number, wall: string) => Art>;

interface Facade {
  wall: string;
  bays: number;
  floors: number;
  roof: keyof typeof roofs;
  opening: Art;
  door?: string;
  doorBay?: number;
  clad?: boolean;
}

/** The front of a building, in bays 130 wide and floors 150 high above a taller ground floor. */
export function facade({
  wall,
  bays,
  floors,
  roof,
  opening,
  door,
  doorBay = Math.floor(bays / 2),
  clad,
}: Facade): Art {
  const [half, height] = [bays * 65, floors * 150 + 60];
  const middleOf = (bay: number) => bay * 130 - half + 65;
  return [
    softShadow(20, 2, half * 1.3, 22),
    rect(-half, -height, half * 2, height, across(tint(wall, 0.12), wall, shade(wall, 0.1))),
    clad ? boards(-half, -height, half * 2, height, 15) : '',
    rect(-half, -26, half * 2, 26, shade(wall, 0.16)),
    rect(-half, -height, half * 2, 34, down(shadow(0.22), shadow(0))),
    place(0, -height, 1, roofs[roof](half, wall)),
    times(bays * floors, (i) =>
      door && i === doorBay
        ? ''
        : place(middleOf(i % bays), i < bays ? -66 : -80 - Math.floor(i / bays) * 150, 0.92, opening),
    ),
    door ? place(middleOf(doorBay), 0, 0.95, frontDoor(door)) : '',
  ];
}

export const porch = (half: number, roof: string): Art => [
  rect(-half, -190, half * 2, 50, down(shadow(0.3), shadow(0))),
  mirrored(railing(70, -66, half - 76, 58, IVORY, 17), stroke(`M70-190V-4M${half - 6}-190V-4`, IVORY, 11)),
  path(`M${-half - 20}-188l30-34H${half - 10}l30 34Z`, roof),
  rect(-half - 20, -192, half * 2 + 40, 9, IVORY),
];

export const hotelEntrance = (colour: string): Art => [
  ellipse(0, 30, 260, 40, radial('#ffd98a88', '#ffd98a00')),
  glazing(-130, -160, 260, 160, true, '#8a6238'),
  path('M-60 0H60l50 110H-110Z', colour),
  place(0, -206, 1, awning(340, colour)),
  mirrored(place(190, 20, 0.6, potted('olive', IRON))),
];

/** One flat-roofed, glass-fronted storey. */
export const pavilion = (style: Style, width: number, wall = IVORY): Art => [
  rect(-width / 2, -180, width, 180, across(wall, shade(wall, 0.1))),
  rect(width / 2 - 110, -180, 110, 180, style.wood),
  slats(width / 2 - 110, -180, 110, 180, 11),
  glazing(-width / 2 + 26, -156, width - 160, 152, style.evening),
  rect(-width / 2, -180, width, 34, down(shadow(0.3), shadow(0))),
  rect(-width / 2 - 30, -198, width + 60, 20, wall, 2),
  place(width / 2 - 55, -90, 0.6, lantern()),
];

export const loggia = (width: number, wall: string): Art => [
  rect(-width / 2, -190, width, 190, across(wall, shade(wall, 0.12)), 8),
  arcade(
    -width / 2 + 10,
    -152,
    width - 20,
    152,
    Math.round(width / 130),
    down('#a8605a', '#f5b068', '#ffe2a0'),
  ),
  rect(-width / 2 - 8, -198, width + 16, 14, tint(wall, 0.5), 6),
];

export const thatchedHut = (style: Style): Art => [
  softShadow(10, 0, 280, 22),
  jetty(-212, -40, 400, 36, style.wood),
  rect(-170, -230, 340, 188, style.wood),
  slats(-170, -230, 340, 188, 12),
  glazing(-110, -190, 220, 146, true, shade(style.wood, 0.4)),
  place(0, -214, 1.5, thatch('#d0a05c')),
  mirrored(railing(110, -96, 100, 52, tint(style.wood, 0.4), 20)),
];
