import { gleam, IRON, IVORY } from '../../../../content/art/colour';
import { railing } from '../../../../content/art/parts/buildings';
import { cottage } from '../../../../content/art/parts/houses';
import { ground, paving } from '../../../../content/art/parts/land';
import { agave, broadLeaves, fern, flowering, palm, pine, tree } from '../../../../content/art/parts/plants';
import { bulb, garland, hammock, lantern, parasol } from '../../../../content/art/parts/props';
import { down, mirrored, outlines, path, place, stroke, WIDTH } from '../../../../content/art/svg';
import { potted, rug, wovenPendant } from '../parts/decor';
import { awning, loggia, thatchedHut } from '../parts/facades';
import { coffeeTable } from '../parts/furniture';
import { decking, firePit, parapet, pergola, STONE, swimmingPool, swimRing } from '../parts/grounds';
import { longTable, tableForTwo } from '../parts/kitchen';
import { caneChair, lounger, pouf, sofa } from '../parts/seating';
import { type Composition } from '../styles';

export const pool: Composition[] = [
  (style) => [
    style.view(),
    paving(610, STONE),
    place(600, 620, 1.25, mirrored(place(330, 0, 1, loggia(390, '#f0b888')))),
    place(0, 24, 1, swimmingPool('lane', '#149cb0')),
    place(
      600,
      0,
      1,
      mirrored(place(300, 690, 0.75, potted('lemon')), place(470, 810, 1.05, potted('geranium'))),
    ),
    flowering(180, 376, 170, 40, '#d9408c'),
  ],
  (style) => [
    style.view(),
    decking(740, style.floor),
    swimmingPool('infinity'),
    place(600, 810, 2.1, parasol(style.fabric)),
    place(380, 820, 1.15, lounger(style.accent)),
    place(830, 820, -1.15, lounger(style.accent)),
    place(1110, 820, 1.1, potted('olive', IVORY)),
  ],
  (style) => [
    place(0, -110, 1, style.view()),
    decking(620, '#7d5a58'),
    railing(0, 540, WIDTH, 80, '#c9bcd8', 40),
    swimmingPool('corner', '#1490d0'),
    garland(0, 130, WIDTH, 40, 110, 16, bulb),
    place(90, 670, 1, potted('fern', style.linen)),
    place(270, 700, 0.8, lounger(style.fabric)),
    place(150, 810, 1, lounger(style.fabric)),
    place(820, 760, 1.2, swimRing(IVORY)),
  ],
  (style) => [
    style.view(),
    ground(620, '#8cb862'),
    place(230, 640, 1.3, cottage(IVORY, style.fabric)),
    swimmingPool('wide'),
    place(900, 660, 0.95, parasol(style.fabric)),
    [620, 820].map((x) => place(x, 668, 0.65, lounger(style.accent))),
    place(1120, 690, 1.5, tree('#5f9454')),
    flowering(70, 660, 100, 44, '#b48ae0'),
    place(430, 780, 1, swimRing('#fbd040')),
  ],
  (style) => [
    style.view(),
    paving(620, STONE),
    swimmingPool('kidney'),
    place(120, 690, 1, palm(20, '#3f7a62', 480)),
    place(980, 650, 1, parasol(style.accent)),
    [400, 860].map((x) => place(x, 652, 0.65, lounger(style.fabric))),
    place(680, 760, 1.3, swimRing('#ff8fa0')),
    place(1120, 840, 1.2, agave()),
  ],
  (style) => [
    style.view(),
    decking(620, style.floor),
    place(800, 650, 1.05, palm(50)),
    place(270, 650, 0.85, thatchedHut(style)),
    place(60, 0, 1, swimmingPool('round', '#10a8a4')),
    place(940, 660, -0.7, lounger(style.accent)),
    place(80, 900, 1.45, broadLeaves()),
    place(1150, 880, 1.4, fern()),
    place(600, 770, 1, swimRing(style.fabric)),
  ],
  (style) => [
    style.view(),
    decking(650, style.floor),
    railing(0, 580, WIDTH, 70, style.wood, 40),
    swimmingPool('wide', '#2a9cb8'),
    stroke(
      outlines(5, (i) => `M${340 + i * 130} ${750 + (i % 2) * 30}q-22-30 0-60t0-60`),
      gleam(0.25),
      14,
    ),
    [70, 1130].map((x) => place(x, 690, 1.6, pine('#2c624e'))),
    [210, 990].map((x) => place(x, 682, 1.1, lantern())),
  ],
  (style) => [
    style.view(),
    paving(740, '#dcb4ac'),
    swimmingPool('infinity', '#8a78c0'),
    place(130, 800, 1.4, palm(60, '#3f4c60')),
    place(1090, 800, 1.2, palm(-50, '#3f4c60')),
    place(600, 830, 0.85, sofa(style, 2, IVORY)),
    [350, 850].map((x) => place(x, 816, 1.3, lantern())),
  ],
];

export const terrace: Composition[] = [
  (style) => [
    place(0, -70, 1, style.view()),
    paving(660, '#dc9c74'),
    railing(0, 520, WIDTH, 140, IRON, 28),
    place(600, 40, 2.2, awning(560, style.feature)),
    place(580, 810, 1.25, tableForTwo(style)),
    place(130, 790, 1.3, potted('lemon')),
    place(1060, 800, 1.25, potted('geranium')),
  ],
  (style) => [
    place(0, -60, 1, style.view()),
    paving(660, '#f6ead6'),
    parapet('#ffffff'),
    place(600, 740, 1, pergola(IVORY)),
    flowering(210, 160, 210, 66, '#e0358c'),
    flowering(1050, 170, 130, 54, '#e0358c'),
    place(480, 770, 1, sofa(style, 3)),
    place(850, 820, 0.95, coffeeTable(style)),
    place(1120, 820, 1, potted('agave')),
  ],
  (style) => [
    place(0, -120, 1, style.view()),
    decking(660, style.floor),
    parapet('#5f4458'),
    garland(0, 110, WIDTH, 90, 90, 15, bulb),
    garland(0, 260, WIDTH, -170, 80, 15, bulb),
    place(400, 770, 1.05, sofa(style, 2)),
    place(740, 820, 1, firePit()),
    place(990, 790, 1, caneChair(style)),
    place(90, 790, 1.15, potted('olive', style.linen)),
  ],
  (style) => [
    style.view(),
    paving(670, STONE),
    place(600, 750, 1, pergola(style.wood)),
    [170, 600, 1030].map((x) => flowering(x, 140, 230, 56, '#b896e8', '#5f9454')),
    [450, 750].map((x) => place(x, 320, 0.65, wovenPendant())),
    place(600, 820, 1.15, longTable(style)),
    place(90, 820, 1, potted('geranium')),
  ],
  (style) => [
    place(0, -50, 1, style.view()),
    paving(660, '#e6b08c'),
    parapet(style.linen),
    place(600, 800, 1.1, rug(style.linen, style.accent)),
    place(860, 740, 1.9, parasol(style.accent)),
    [350, 820].map((x) => place(x, 790, 1.1, caneChair(style))),
    place(585, 826, 0.85, coffeeTable(style)),
    place(110, 800, 1.3, potted('agave', IVORY)),
  ],
  (style) => [
    style.view(),
    decking(680, style.floor),
    railing(0, 590, WIDTH, 90, style.wood, 50),
    place(600, 760, 1, pergola(style.wood)),
    place(600, 590, 2.12, hammock(style.accent)),
    place(90, 840, 1.35, potted('broad', style.linen)),
    place(1110, 830, 1.2, potted('fern')),
    place(850, 820, 1, pouf(style.fabric)),
    place(380, 300, 0.8, wovenPendant()),
  ],
  (style) => [
    style.view(),
    decking(670, style.floor),
    railing(0, 560, WIDTH, 110, style.wood, 44),
    place(600, 810, 1.1, firePit()),
    place(290, 790, 1.1, sofa(style, 1)),
    place(910, 790, 1.1, sofa(style, 1, style.accent)),
    garland(0, 100, WIDTH, 0, 60, 15, bulb),
    [100, 1100].map((x) => place(x, 810, 1.5, lantern())),
  ],
  (style) => [
    style.view(),
    paving(660, '#d6aca4'),
    railing(0, 560, WIDTH, 100, style.linen, 40),
    path(
      `M0 0H1200V690${outlines(3, () => 'h-34V300a166 170 0 0 0-332 0V690h-34')}Z`,
      down('#c9a0b8', '#f3d4cc'),
    ),
    [400, 800].map((x) => place(x, 380, 1.2, lantern())),
    place(600, 820, 1.2, tableForTwo(style)),
    place(110, 810, 1.15, potted('fern', style.fabric)),
    place(1090, 810, 1.15, potted('lemon', style.fabric)),
  ],
];
