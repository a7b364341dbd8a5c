import { alpha, IVORY, shade } from '../../../../content/art/colour';
import { dome, glazing } from '../../../../content/art/parts/buildings';
import { broadLeaves, cypress, flowering, palm, pine, tree } from '../../../../content/art/parts/plants';
import { bulb, garland, parasol, streetLamp } from '../../../../content/art/parts/props';
import { across, type Art, mirrored, place, rect, stroke, times } from '../../../../content/art/svg';
import { suitcase } from '../parts/decor';
import { balconied, facade, hotelEntrance, loggia, porch, shuttered } from '../parts/facades';
import { lawn, pavement, STONE } from '../parts/grounds';
import { type Composition, type Style } from '../styles';

const balconyFloors = (style: Style, width: number, floors: number, wall: string): Art =>
  times(floors, (floor) =>
    place(
      0,
      -floor * 110,
      1,
      rect(-width / 2, -110, width, 110, across(wall, shade(wall, 0.12))),
      glazing(-width / 2 + 22, -92, width - 44, 84, style.evening, wall),
      rect(-width / 2 - 10, -42, width + 20, 34, alpha('#c9ecf0', 0.45)),
      [-10, -118].map((y) => rect(-width / 2 - 18, y, width + 36, 14, IVORY, 7)),
    ),
  );

export const hotel: Composition[] = [
  (style) => [
    style.view(),
    pavement(),
    place(
      600,
      760,
      0.95,
      facade({ wall: '#f8e2c0', bays: 7, floors: 3, roof: 'mansard', opening: balconied(style) }),
      hotelEntrance('#a8383f'),
    ),
    [100, 1100].map((x) => place(x, 816, 1.3, streetLamp())),
  ],
  (style) => [
    style.view(),
    pavement(STONE),
    place(
      560,
      570,
      1,
      balconyFloors(style, 680, 2, IVORY),
      place(-70, -220, 1, balconyFloors(style, 460, 1, IVORY)),
      place(260, -226, 0.42, parasol(style.accent)),
    ),
    place(560, 760, 1, loggia(780, IVORY), hotelEntrance(style.fabric)),
    place(1060, 810, 1.25, palm(-20)),
    place(100, 810, 1, palm(20)),
  ],
  (style) => [
    style.view(),
    pavement('#7a6c8c'),
    [190, 1010].map((x) =>
      place(
        x,
        760,
        0.8,
        facade({
          wall: '#5f4868',
          bays: 3,
          floors: 3,
          roof: 'cornice',
          opening: balconied({ ...style, evening: false }),
        }),
      ),
    ),
    place(600, 570, 1, balconyFloors(style, 480, 4, style.wall)),
    place(600, 760, 1, loggia(520, style.feature), hotelEntrance(style.accent)),
    place(880, 810, 0.6, suitcase(style.fabric)),
  ],
  (style) => [
    style.view(),
    lawn(700),
    place(
      600,
      730,
      0.88,
      facade({
        wall: '#c47a5c',
        bays: 7,
        floors: 2,
        roof: 'mansard',
        clad: true,
        opening: shuttered(style, IVORY),
      }),
      facade({ wall: '#d08868', bays: 3, floors: 3, roof: 'gable', clad: true, opening: balconied(style) }),
      hotelEntrance(style.accent),
    ),
    place(80, 780, 1.5, tree('#5f9454')),
    [290, 930].map((x) => flowering(x, 770, 130, 36, '#fbe0e6')),
  ],
  (style) => [
    style.view(),
    pavement(STONE),
    place(
      600,
      760,
      1,
      mirrored(place(270, 0, 1, balconyFloors(style, 320, 3, '#f3a898'))),
      times(3, (i) =>
        rect(-130 + i * 36, -480 - i * 50, 260 - i * 72, 480 + i * 50, across('#fff6ea', '#f0d4c8'), 14),
      ),
      stroke('M-26-540V-240M0-560V-240M26-540V-240', '#4fb0a4', 11),
      hotelEntrance(style.fabric),
    ),
    [90, 1110].map((x) => place(x, 810, 0.95, palm(0, '#3f7a62', 560))),
  ],
  (style) => [
    style.view(),
    lawn(700, '#6fb060'),
    place(
      600,
      730,
      1,
      facade({ wall: IVORY, bays: 6, floors: 2, roof: 'tiles', opening: shuttered(style, style.feature) }),
      porch(420, '#b9543c'),
      hotelEntrance(style.feature),
    ),
    place(110, 820, 1.4, palm(30)),
    place(1110, 880, 1.4, broadLeaves()),
  ],
  (style) => [
    style.view(),
    pavement('#c4bcc0'),
    place(
      600,
      760,
      0.92,
      [-330, 330, 0].map((x) =>
        place(
          x,
          0,
          x ? 0.85 : 1.15,
          facade({
            wall: x ? '#96603f' : '#b9784a',
            bays: 3,
            floors: 2,
            roof: 'gable',
            clad: true,
            opening: shuttered({ ...style, evening: true }, style.fabric),
          }),
        ),
      ),
      hotelEntrance(style.accent),
    ),
    [70, 1130].map((x) => place(x, 810, 1.55, pine('#2c624e'))),
  ],
  (style) => [
    style.view(),
    pavement('#c9a4ac'),
    place(
      600,
      760,
      0.85,
      facade({ wall: '#f6dcd0', bays: 5, floors: 2, roof: 'cornice', opening: balconied(style) }),
      mirrored(
        place(
          420,
          0,
          1,
          place(0, -548, 1.5, dome('#6f68a8')),
          facade({ wall: '#eec4bc', bays: 2, floors: 3, roof: 'cornice', opening: balconied(style) }),
        ),
      ),
      garland(-290, -500, 580, 0, 50, 12, bulb),
      hotelEntrance(style.fabric),
    ),
    [70, 1130].map((x) => place(x, 800, 1.2, cypress('#3f5860'))),
  ],
];
