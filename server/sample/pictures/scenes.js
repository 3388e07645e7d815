import * as equipment from './equipment.js';
import * as furniture from './furniture.js';
import * as outdoors from './outdoors.js';
import {
  box,
  disc,
  GLINT,
  SHADE,
  shape,
  stroke,
  svg,
  times,
  transformed,
  WHITE,
} from './shapes.js';

const WIDTH = 800;
const HEIGHT = 600;
const FLOOR = 500;
// Cut off the top, so that the pieces stand in the middle and a card's wide crop holds them whole.
const HEADROOM = 100;

const pieces = { ...furniture, ...equipment, ...outdoors };

const palettes = [
  { wall: '#DCE9E2', main: '#2F6F62', accent: '#E9A23B', wood: '#C08B57' },
  { wall: '#F6E3D3', main: '#35548C', accent: '#DE6B48', wood: '#B67C4B' },
  { wall: '#D7E4F4', main: '#2E5AAC', accent: '#F2B544', wood: '#CB9B68' },
  { wall: '#F4DCDA', main: '#3E7C78', accent: '#C9524A', wood: '#C4905E' },
  { wall: '#F3EBCF', main: '#C4623D', accent: '#3D7A8C', wood: '#A9744A' },
  { wall: '#E3DFF1', main: '#5B5398', accent: '#EE9A76', wood: '#C99B6D' },
];

const floor = (color) => [
  box(0, FLOOR - 24, WIDTH, 124, color),
  times(3, (board) => stroke(`M0 ${FLOOR + 10 + board * 34}h${WIDTH}`, '#0F172A0F', 2)),
];

const grid = (width, height, color, stagger) =>
  times(Math.ceil(FLOOR / height), (row) => [
    stroke(`M0 ${row * height}h${WIDTH}`, color, 2),
    stroke(
      times(
        WIDTH / width + 1,
        (column) => `M${(column + (row % 2) * stagger) * width} ${row * height}v${height}`,
      ).join(''),
      color,
      2,
    ),
  ]);

const sky = (color) => [
  box(0, 0, WIDTH, HEIGHT, color),
  disc(680, 110, 48, '#FFE9A8'),
  [
    [70, 110],
    [470, 60],
  ].map(([x, y]) => [box(x, y, 150, 36, WHITE, 18), disc(x + 60, y + 4, 30, WHITE)]),
];

const hills = shape('M0 400q160-110 360-30t440-40v200H0z', '#A5D1B0');

const backdrops = {
  room: ({ wall }) => [
    box(0, 0, WIDTH, HEIGHT, wall),
    floor('#E4C9A4'),
    box(0, FLOOR - 42, WIDTH, 18, WHITE),
  ],
  tiles: ({ wall }) => [
    box(0, 0, WIDTH, HEIGHT, wall),
    grid(80, 40, '#FFFFFF99', 0.5),
    floor('#B9C3CF'),
  ],
  bricks: () => [
    box(0, 0, WIDTH, HEIGHT, '#B9694E'),
    grid(50, 22, '#FFFFFF30', 0.5),
    floor('#B9C3CF'),
  ],
  garden: () => [sky('#CDE8F8'), hills, box(0, FLOOR - 40, WIDTH, 140, '#7DBE84')],
  street: () => [sky('#CDE8F8'), hills, floor('#AAB4C2'), box(0, FLOOR - 30, WIDTH, 10, SHADE)],
  bay: ({ wall }) => [
    sky(wall),
    shape('M380 340q140-110 300-50t120 20v30z', '#8FB7A8'),
    box(0, 340, WIDTH, 260, '#5FA3CF'),
    times(8, (wave) => stroke(`M${(wave * 197) % 720} ${360 + wave * 15}h70`, GLINT, 4)),
    shape('M0 480q400-40 800 10v110H0z', '#F1DDB4'),
  ],
};

// A scene is a backdrop, then pieces from back to front, each at its distance from the left.
const scenes = {
  bathroom: ['tiles', { bath: 260, basin: 630 }],
  washroom: ['tiles', { radiator: 160, basin: 430, plant: 670 }],
  bathByWindow: ['tiles', { seaWindow: 500, bath: 380, plant: 690 }],
  kitchen: ['tiles', { kitchen: 330, pendant: 150, plant: 690 }],
  livingRoom: ['room', { print: 330, pendant: 560, sofa: 350, plant: 680 }],
  library: ['room', { bookcase: 170, pendant: 410, bookcase2: 640, armchair: 410 }],
  windowSeat: ['room', { seaWindow: 250, radiator: 250, print: 560, armchair: 560 }],
  boilerRoom: ['tiles', { boiler: 240, seaWindow: 560, radiator: 560 }],
  decorating: ['room', { ladder: 260, seaWindow: 620 }],
  freshRoom: ['room', { seaWindow: 300, sofa: 300, bucket: 650 }],
  movingDay: ['room', { seaWindow: 560, boxes: 270, plant: 690 }],
  playroom: ['room', { playTent: 380, plant: 110 }],
  dogAtHome: ['room', { print: 240, armchair: 240, dog: 540 }],
  treatmentRoom: ['room', { bottles: 520, treatmentTable: 440, plant: 120 }],
  clinic: ['room', { seaWindow: 300, treatmentTable: 300, exerciseBall: 650 }],
  gym: ['bricks', { weights: 310, exerciseBall: 650 }],
  studio: ['room', { seaWindow: 640, weights: 280, exerciseBall: 620 }],
  salon: ['room', { bottles: 600, salonChair: 330, plant: 110 }],
  twoChairs: ['tiles', { salonChair: 190, pendant: 400, salonChair2: 610 }],
  study: ['room', { bookcase: 650, desk: 290 }],
  office: ['room', { seaWindow: 620, desk: 290, plant: 690 }],
  musicRoom: ['room', { piano: 320, print: 650, guitar: 620 }],
  guitarCorner: ['bricks', { pendant: 300, armchair: 300, guitar: 540, plant: 690 }],
  garage: ['bricks', { pendant: 220, pendant2: 580, car: 400 }],
  doorway: ['bricks', { frontDoor: 400, plant: 170, plant2: 630 }],
  house: ['garden', { house: 320, tree: 660 }],
  terrace: ['street', { house: 200, house2: 600 }],
  garden: ['garden', { tree: 150, flowerBed: 500 }],
  orchard: ['garden', { tree: 140, tree2: 660, flowerBed: 400 }],
  park: ['garden', { tree: 620, dog: 300 }],
  road: ['street', { tree: 690, car: 330 }],
  delivery: ['street', { house: 560, van: 270 }],
  beach: ['bay', { sailboat: 600, dog: 260 }],
  harbour: ['bay', { lighthouse: 240, sailboat: 560 }],
  shoot: ['bay', { sailboat: 220, tripod: 540 }],
};

export const scenesByCategory = {
  plumbing: ['bathroom', 'kitchen', 'washroom', 'bathByWindow'],
  electrical: ['livingRoom', 'kitchen', 'library'],
  heating: ['boilerRoom', 'windowSeat', 'washroom'],
  carpentry: ['library', 'kitchen', 'study'],
  painting: ['decorating', 'doorway', 'livingRoom'],
  roofing: ['house', 'terrace', 'delivery'],
  locksmith: ['doorway', 'delivery'],
  'car-repair': ['garage', 'road'],
  handyman: ['decorating', 'library', 'livingRoom'],
  cleaning: ['freshRoom', 'kitchen', 'bathroom'],
  gardening: ['garden', 'house', 'orchard'],
  moving: ['delivery', 'movingDay'],
  childcare: ['playroom', 'garden'],
  'elder-care': ['windowSeat', 'harbour'],
  'pet-care': ['park', 'beach', 'dogAtHome'],
  'personal-training': ['gym', 'studio'],
  massage: ['treatmentRoom', 'windowSeat'],
  physiotherapy: ['clinic', 'studio'],
  hairdressing: ['salon', 'twoChairs'],
  beauty: ['treatmentRoom', 'salon'],
  tutoring: ['study', 'library'],
  'music-lessons': ['musicRoom', 'guitarCorner'],
  accounting: ['office', 'doorway'],
  legal: ['study', 'doorway'],
  'it-help': ['office', 'study'],
  photography: ['harbour', 'beach', 'shoot', 'doorway'],
  building: ['house', 'terrace'],
  plastering: ['decorating', 'freshRoom'],
  tiling: ['bathroom', 'kitchen'],
  flooring: ['livingRoom', 'library'],
  glazing: ['windowSeat', 'bathByWindow'],
  paving: ['garden', 'terrace'],
  solar: ['house', 'terrace'],
  chimney: ['terrace', 'livingRoom'],
  architecture: ['house', 'study'],
  'appliance-repair': ['kitchen', 'washroom'],
  'pest-control': ['house', 'kitchen'],
  'waste-removal': ['delivery', 'movingDay'],
  tailoring: ['study', 'doorway'],
  'bike-repair': ['park', 'doorway'],
  'driving-lessons': ['road', 'garage'],
  'language-lessons': ['study', 'library'],
  catering: ['kitchen', 'delivery'],
  florist: ['garden', 'orchard'],
  dentist: ['clinic', 'doorway'],
  counselling: ['windowSeat', 'livingRoom'],
  vet: ['dogAtHome', 'park'],
  yoga: ['studio', 'beach'],
  'financial-advice': ['office', 'study'],
};

/** A gallery illustration, as SVG. */
export function drawScene(chance, name) {
  const [backdrop, placed] = scenes[name];
  const palette = chance.pick(palettes);
  const mirrored = chance.happens(0.5) ? `translate(${WIDTH} 0) scale(-1 1)` : 'scale(1)';
  // A digit after a piece's name lets a scene hold it twice.
  const drawn = Object.entries(placed).map(([piece, x]) =>
    transformed(
      `translate(${x} ${FLOOR + 10}) scale(0.86)`,
      pieces[piece.replace(/\d$/, '')](palette),
    ),
  );
  const framed = `translate(0 ${-HEADROOM}) ${mirrored}`;
  return svg(WIDTH, HEIGHT - HEADROOM, transformed(framed, backdrops[backdrop](palette), drawn));
}
