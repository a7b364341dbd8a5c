import { alpha, gleam, IVORY, mix, shade, shadow, tint } from '../../../../content/art/colour';
import { slats } from '../../../../content/art/parts/buildings';
import { seeded } from '../../../../content/art/random';
import {
  across,
  type Art,
  boxOutline,
  down,
  HEIGHT,
  outlines,
  path,
  place,
  rect,
  stroke,
  times,
  WIDTH,
} from '../../../../content/art/svg';
import { type Composition, type Style } from '../styles';

export const FLOOR = 660;

function bond(top: number, width: number, height: number, colour: string): Art {
  const random = seeded(width);
  const columns = Math.ceil(WIDTH / width) + 1;
  const units = times(columns * Math.ceil((FLOOR - top) / height), (i) => {
    const row = Math.floor(i / columns);
    return boxOutline(((i % columns) - (row % 2) / 2) * width, top + row * height, width - 3, height - 3);
  });
  return [
    rect(0, top, WIDTH, FLOOR - top, tint(colour, 0.3)),
    path(units.join(''), colour),
    [gleam(0.12), shadow(0.07)].map((paint) => path(units.filter(() => random() < 0.22).join(''), paint)),
  ];
}

const walls = {
  plain: () => '',
  painted: (style) => rect(0, 0, WIDTH, FLOOR, style.feature),
  wainscot: (style) => [
    rect(0, 420, WIDTH, 240, style.feature),
    slats(0, 420, WIDTH, 240, 34),
    rect(0, 410, WIDTH, 13, tint(style.feature, 0.25)),
  ],
  panelled: (style) => [
    rect(0, 0, WIDTH, FLOOR, style.feature),
    [shadow(0.18), gleam(0.16)].map((edge, offset) =>
      stroke(
        outlines(
          6,
          (i) =>
            boxOutline(24 + i * 198 - offset * 3, 110 - offset * 3, 164, 340) +
            boxOutline(24 + i * 198 - offset * 3, 484 - offset * 3, 164, 130),
        ),
        edge,
        4,
      ),
    ),
  ],
  timber: (style) => bond(0, 420, 48, mix(style.wall, style.feature, 0.6)),
  brick: () => bond(0, 76, 30, '#a85c48'),
  tiled: (style) => bond(330, 68, 34, style.feature),
  papered: (style) =>
    path(
      outlines(
        160,
        (i) =>
          `M${(i % 16) * 80 + (Math.floor(i / 16) % 2) * 40} ${Math.floor(i / 16) * 66 + 40}c-14-20 14-20 0 0c20-14 20 14 0 0c14 20-14 20 0 0c-20 14-20-14 0 0Z`,
      ),
      alpha(style.feature, 0.6),
    ),
} satisfies Record<string, Composition>;

/** Where a floor joint lies at a depth from 0, at the wall, to 1, at the bottom of the picture. */
const floorPoint = (joint: number, depth: number) =>
  `${600 + joint * 60 * (1 + depth * 0.9)} ${FLOOR + depth * (HEIGHT - FLOOR)}`;
const floorPatch = (joint: number, width: number, far: number, near: number) =>
  `M${floorPoint(joint, far)}L${floorPoint(joint + width, far)}L${floorPoint(joint + width, near)}L${floorPoint(joint, near)}Z`;

const floors = {
  planks: (style) => {
    const random = seeded(4);
    return [
      rect(0, FLOOR, WIDTH, 240, style.floor),
      times(20, (i) =>
        path(floorPatch(i - 10, 1, i % 2, random(0.2, 0.8)), i % 3 ? gleam(0.08) : shadow(0.06)),
      ),
      stroke(
        outlines(21, (i) => `M${floorPoint(i - 10, 0)}L${floorPoint(i - 10, 1)}`),
        shadow(0.13),
      ),
    ];
  },
  chequered: (style) => [
    rect(0, FLOOR, WIDTH, 240, '#f3e8d8'),
    path(
      outlines(48, (i) => {
        const row = Math.floor(i / 8);
        return floorPatch(
          (i % 8) * 3 - 12 + (row % 2) * 1.5,
          1.5,
          (row / 6) ** 1.25,
          ((row + 1) / 6) ** 1.25,
        );
      }),
      mix(style.feature, style.floor, 0.3),
    ),
  ],
} satisfies Record<string, Composition>;

const rafter = (style: Style): Art => [
  path('M0 0H420L0 360Z', shade(style.wall, 0.1)),
  stroke('M0 240L280 0M0 120L140 0', shadow(0.1), 3),
  stroke('M-10 368L430-8', style.wood, 28),
];
const sideWall = (style: Style): Art => [
  path(`M0 0H110V${FLOOR}L0 740Z`, across(shade(style.wall, 0.08), shade(style.wall, 0.22))),
  path(`M110 ${FLOOR}v-18L0 716v24Z`, shade(IVORY, 0.16)),
];
const bothSides = (art: Art): Art => [art, place(WIDTH, 0, -1, art)];

const shapes = {
  square: (style) => [
    rect(0, 0, WIDTH, 62, tint(style.wall, 0.3)),
    rect(0, 62, WIDTH, 26, down(shadow(0.16), shadow(0))),
  ],
  corner: sideWall,
  alcove: (style) => bothSides(sideWall(style)),
  attic: (style) => bothSides(rafter(style)),
  beamed: (style) => [
    rect(0, 0, WIDTH, 84, shade(style.wood, 0.15)),
    rect(0, 84, WIDTH, 44, down(shadow(0.25), shadow(0))),
    times(7, (i) => [path(`M${i * 190 + 8} 108L${i * 230 - 122} 0h62L${i * 190 + 52} 108Z`, style.wood)]),
  ],
} satisfies Record<string, Composition>;

/** Builds the empty room, furnishes it and then lights the whole. */
export const room =
  (
    wall: keyof typeof walls,
    shape: keyof typeof shapes,
    floor: keyof typeof floors,
    furnish: Composition,
  ): Composition =>
  (style) => [
    rect(0, 0, WIDTH, FLOOR, style.wall),
    walls[wall](style),
    rect(0, FLOOR - 18, WIDTH, 18, tint(style.wall, 0.4)),
    floors[floor](style),
    rect(0, FLOOR - 90, WIDTH, 180, down(shadow(0), shadow(0.16), shadow(0))),
    shapes[shape](style),
    furnish(style),
    bothSides(rect(0, 0, 220, HEIGHT, across(shadow(style.evening ? 0.26 : 0.12), shadow(0)))),
  ];
