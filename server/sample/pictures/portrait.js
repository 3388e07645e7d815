import { box, disc, INK, oval, SHADE, shape, stroke, svg, transformed, WHITE } from './shapes.js';

const backdrops = ['#BFDBFE', '#FDE0B2', '#C7EBD5', '#FBD0D0', '#DDD6FE', '#BAE6F0', '#F8E7A1'];
const clothes = ['#2563EB', '#0F766E', '#C2410C', '#334155', '#9D2B5B', '#D99A1E', '#4C5FA8'];

const parting = 'M76 122C68 62 104 50 130 50s58 14 50 72c-16-8-30-22-38-40-12 20-38 34-66 40z';
const centreParting =
  'M76 126C70 66 100 50 128 50s58 16 52 76c-22-10-42-26-52-48-10 22-30 38-52 48z';
const curls = (color, radius, reach, from, to) =>
  Array.from({ length: 11 }, (_, index) => {
    const angle = ((from + ((to - from) * index) / 10) * Math.PI) / 180;
    return disc(128 + reach * Math.cos(angle), 106 - reach * Math.sin(angle), radius, color);
  });

// Each style is what lies behind the head, then what lies over it.
const hairstyles = {
  women: [
    (color) => [
      shape('M68 118c0-92 120-92 120 0l8 86q-68 26-136 0z', color),
      shape(parting, color),
    ],
    (color) => [box(66, 54, 124, 124, color, 52), shape(centreParting, color)],
    (color) => [disc(128, 44, 24, color), shape(centreParting, color)],
    (color) => [curls(color, 25, 54, -50, 230), curls(color, 16, 42, 15, 165)],
    (color) => [
      box(66, 50, 124, 150, color, 56),
      shape('M76 104c0-66 104-66 104 0q-52-12-104 0z', color),
    ],
  ],
  men: [
    (color) => [
      '',
      shape('M78 118C64 70 92 44 132 46c44-6 60 34 46 72l-10-28c-24 6-56 0-72-8z', color),
    ],
    (color) => ['', shape('M79 116c-8-82 106-82 98 0l-9-26q-40-18-80 0z', color)],
    (color) => ['', curls(color, 15, 44, 10, 170)],
    (color) => [
      '',
      shape(
        'M78 118c-10-40 2-58 22-64 22-20 62-14 74-6-2 8-4 12-6 14 14 12 16 32 10 56l-10-30q-40 4-78-2z',
        color,
      ),
    ],
  ],
};

const necklines = [
  (skin) => oval(128, 190, 25, 20, skin),
  (skin) => shape('M102 188h52l-26 38z', skin),
  (skin) => [
    shape('M106 186h44l-22 30z', skin),
    shape('M106 182l22 32-20 10-14-32zM150 182l-22 32 20 10 14-32z', WHITE),
  ],
];

const beard = (color) =>
  shape('M80 122c0 76 96 76 96 0-6 16-14 22-24 20q-24-12-48 0c-10 2-18-4-24-20z', color);

const glasses = stroke(
  'M123 119a15 14 0 1 0 0 .1zM133 119a15 14 0 1 1 0 .1zM123 117q5-4 10 0',
  INK,
  3,
);

const mouths = [
  shape('M112 148h32c-2 17-30 17-32 0z', WHITE),
  stroke('M114 150q14 12 28 0', '#A8443C', 4),
];

/** A head-and-shoulders illustration, as SVG. */
export function drawPortrait(chance, { gender, skin, hair }) {
  const [behind, over] = chance.pick(hairstyles[gender])(hair);
  const isBearded = gender === 'men' && chance.happens(0.4);
  const tilt = `rotate(${chance.integer(-5, 5)} 128 170)`;
  const figure = [
    transformed(tilt, behind),
    shape('M34 262c0-56 40-74 94-74s94 18 94 74z', chance.pick(clothes)),
    chance.pick(necklines)(skin),
    box(110, 156, 36, 42, skin, 12),
    shape('M110 164h36v14q-18 14-36 0z', SHADE),
    transformed(
      tilt,
      [79, 177].map((x) => disc(x, 124, 10, skin)),
      gender === 'women' && chance.happens(0.5) && [78, 178].map((x) => disc(x, 139, 5, '#E8B84A')),
      box(80, 62, 96, 114, skin, 48),
      [99, 157].map((x) => oval(x, 138, 10, 7, '#E8605026')),
      isBearded && beard(hair),
      over,
      [108, 148].map((x) => [
        oval(x, 120, 4.5, 5.5, '#1F1A1C'),
        stroke(`M${x - 8} 107q8-5 16 0`, hair, 3.5),
      ]),
      stroke('M123 136q5 5 10 0', '#5A2A1447', 3.5),
      isBearded ? mouths[0] : chance.pick(mouths),
      chance.happens(0.22) && glasses,
    ),
  ];
  return svg(
    320,
    320,
    box(0, 0, 320, 320, chance.pick(backdrops)),
    transformed('scale(1.25)', figure),
  );
}
