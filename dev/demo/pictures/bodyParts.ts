import {
  AMBER,
  around,
  BLACK,
  box,
  disc,
  eye,
  GLASS,
  GREY,
  INK,
  LIGHT,
  line,
  PAINT,
  pipe,
  RED,
  ribs,
  shape,
  STEEL,
  times,
} from './pen';

const lens = (x: number, y: number, radius: number) =>
  disc(x, y, radius, STEEL) +
  disc(x, y, radius * 0.68, GLASS) +
  line(
    `M${x - radius * 0.4} ${y}q0 ${-radius * 0.4} ${radius * 0.4} ${-radius * 0.4}`,
    'white',
    4,
  );

const dial = (x: number) =>
  disc(x, 160, 46, LIGHT) +
  line(`M${x - 28} 180a34 34 0 1 1 56 0`, GREY, 5) +
  line(`M${x} 160l-22 -16`, RED, 4) +
  disc(x, 160, 5, INK);

export const car = [
  shape(
    'M28 214v-32q2-18 32-22l62-10 48-42q10-8 28-8h66q16 0 28 12l34 36 36 6q12 4 12 20v40z',
    PAINT,
  ),
  shape(
    'M140 152l38-34q6-6 18-6h26v39zM232 112h30q10 0 18 8l26 29-74 2z',
    GLASS,
  ),
  line('M227 154v54M134 158v32M204 166h12M282 164h12'),
  shape('M30 178q4-10 34-13l-6 15z', GLASS),
  box(354, 162, 19, 16, RED, 3),
  times(
    2,
    i => disc(98 + i * 204, 218, 34, BLACK) + eye(98 + i * 204, 218, 20),
  ),
].join('');

export const bodyParts = {
  Headlight: [
    eye(120, 104, 11, BLACK),
    eye(290, 76, 11, BLACK),
    shape(
      'M48 190q8-66 70-82l214-26q26 0 20 28-12 84-70 100l-210 8q-26-2-24-28z',
      BLACK,
    ),
    shape(
      'M62 188q8-54 60-67l204-25q14 0 12 14-10 72-58 87l-202 8q-17-2-16-17z',
      GLASS,
    ),
    lens(132, 163, 33),
    lens(222, 153, 39),
    shape('M282 112l42-5q-6 52-42 72z', AMBER),
  ],
  'Tail light': [
    shape('M62 108l220-24q54 0 58 56v40q-2 38-44 38H112q-42-30-50-110z', RED),
    shape('M76 156l264-10v32H88z', GLASS),
    shape('M260 149l80-3v32h-80z', AMBER),
    times(6, i => disc(116 + i * 36, 128 - i * 2.5, 10, '#ff8a75')),
    ribs(10, 130, 190, 18, 16, '#8d1d19'),
  ],
  'Fog light': [
    around(3, box(187, 52, 26, 40, BLACK) + eye(200, 54, 14, BLACK)),
    disc(200, 150, 82, BLACK),
    lens(200, 150, 68),
    disc(200, 150, 12, AMBER),
  ],
  Door: [
    shape(
      'M84 138l76-80q14-14 40-14h104l10 94-6 100q0 12-14 12H104q-14 0-16-14z',
      PAINT,
    ),
    shape('M108 134l62-66q10-10 30-10h92l7 76z', GLASS),
    shape('M108 134l34-36v36z', BLACK),
    box(252, 154, 42, 11, STEEL),
    box(88, 200, 221, 9, BLACK, 2),
  ],
  'Door mirror': [
    shape('M62 236l26-92 34 58 56-14 10 26-66 26z', BLACK),
    shape(
      'M122 120q6-42 66-44l104 2q46 6 46 56 0 60-60 66l-116 4q-46-6-40-84z',
      PAINT,
    ),
    shape(
      'M140 124q4-30 50-32l98 2q34 4 34 40 0 46-46 50l-108 4q-32-4-28-64z',
      GLASS,
    ),
    line('M190 160l44-48M218 164l26-28', 'white', 6),
  ],
  Fender: [
    shape(
      'M46 160q60-62 290-84l12 14v150h-58q-4-104-92-104-80 0-90 92H62l8-44z',
      PAINT,
    ),
    line('M94 222q12-100 104-100 98 0 106 112', GREY, 2),
    box(304, 118, 26, 11, AMBER),
  ],
  Bumper: [
    shape(
      'M34 112l78 10 18 22h140l18-22 78-10q8 70-14 102-152 24-304 0-22-32-14-102z',
      PAINT,
    ),
    shape('M136 172h128l18 36q-82 8-164 0z', BLACK),
    line('M136 184h128M130 197h140', GREY),
    lens(78, 186, 17),
    lens(322, 186, 17),
  ],
  Hood: [
    shape(
      'M92 62q108 22 216 0l44 138q-26 24-72 26l-12 14H132l-12-14q-46-2-72-26z',
      PAINT,
    ),
    line('M136 84q-4 80 14 140M264 84q4 80-14 140', GREY, 2),
    box(160, 90, 12, 6, INK),
    box(228, 90, 12, 6, INK),
  ],
  'Trunk lid': [
    shape('M96 66q104 16 208 0l40 70-18 100H74L56 136z', PAINT),
    line('M56 136q144 14 288 0'),
    shape('M59 152l66 6-10 34H66zM341 152l-66 6 10 34h49z', RED),
    box(142, 166, 116, 9, STEEL),
    box(154, 186, 92, 30, LIGHT, 3),
  ],
  'Radiator grille': [
    shape('M44 98q156-22 312 0l-38 112q-118 16-236 0z', STEEL),
    shape('M62 110q138-18 276 0l-30 89q-108 13-216 0z', BLACK),
    times(3, i =>
      pipe(`M${76 + i * 8} ${130 + i * 24}H${324 - i * 8}`, LIGHT, 5),
    ),
    eye(200, 152, 26),
  ],
  'Window regulator': [
    line('M232 62Q110 100 126 176q20 56 118 60', INK, 5),
    pipe('M232 56q16 90 12 186', LIGHT, 18),
    box(206, 118, 70, 30, BLACK),
    box(74, 176, 74, 36, STEEL, 12),
    eye(146, 170, 32, BLACK),
    eye(232, 58, 14),
    eye(244, 238, 14),
  ],
  'Steering wheel': [
    pipe('M112 144h176M200 160l-26 74M200 160l26 74', GREY, 22),
    pipe('M200 56a94 94 0 1 0 .1 0', '#3b424b', 18),
    box(156, 112, 88, 78, BLACK, 28),
    eye(200, 148, 14),
  ],
  'Instrument cluster': [
    shape('M44 200q0-116 156-116t156 116q0 20-24 20H68q-24 0-24-20z', BLACK),
    dial(122),
    dial(278),
    box(178, 142, 44, 36, GLASS, 3),
    disc(188, 118, 6, AMBER),
    disc(212, 118, 6, RED),
  ],
  'Seat belt': [
    pipe('M132 190L186 62l94 150', '#4b535d', 22),
    eye(186, 58, 19),
    box(92, 172, 76, 72, STEEL),
    eye(130, 208, 26, BLACK),
    box(268, 208, 32, 40, STEEL),
    box(278, 228, 12, 11, INK, 2),
    box(256, 192, 54, 26, BLACK),
  ],
  'Wiper motor': [
    pipe('M254 140l62-62', LIGHT, 14),
    eye(316, 78, 13),
    eye(222, 224, 15),
    eye(304, 196, 15),
    box(62, 128, 140, 78, BLACK, 24),
    box(184, 120, 28, 94, STEEL),
    disc(252, 164, 56, STEEL),
    eye(252, 164, 32, BLACK),
  ],
};
