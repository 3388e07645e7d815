import {
  box,
  BRASS,
  disc,
  GLINT,
  INK,
  oval,
  SHADE,
  shape,
  STEEL,
  stroke,
  times,
  transformed,
  WHITE,
} from './shapes.js';

// Each piece takes a palette, and stands on the floor at 0,0 with up as negative y.

const shadow = (reach) => oval(0, 2, reach, 10, SHADE);
const legs = (reach, height, color) =>
  stroke(`M${-reach} 0l6 ${-height}M${reach} 0l-6 ${-height}`, color, 10);

export const plant = ({ accent }) => [
  shadow(44),
  [-46, -24, 0, 22, 48].map((angle, index) =>
    transformed(
      `translate(0 -58) rotate(${angle}) scale(${index % 2 ? 1.15 : 0.9})`,
      shape('M0 0C-34-60-20-120 0-150 20-120 34-60 0 0z', index % 2 ? '#2F7D5B' : '#4BA076'),
      stroke('M0 0v-120', GLINT, 2),
    ),
  ),
  shape('M-38-70h76l-10 70h-56z', accent),
];

export const seaWindow = () => [
  box(-92, -400, 184, 220, WHITE, 8),
  box(-80, -388, 160, 196, '#C4E4F7'),
  disc(38, -344, 20, '#FFE9A8'),
  shape('M-80-240q40-46 96-6v54h-96z', '#86BC94'),
  box(-80, -240, 160, 48, '#6BAED6'),
  stroke('M0-388v196M-80-290h160', WHITE, 8),
  box(-104, -186, 208, 12, WHITE, 5),
];

export const print = ({ main, accent, wood }) => [
  box(-58, -390, 116, 140, wood, 4),
  box(-50, -382, 100, 124, '#FFFBF2'),
  disc(14, -342, 20, accent),
  shape('M-38-270v-30q24-40 46-6t30 0v36z', main),
];

export const pendant = ({ accent }) => [
  shape('M-40-372h80l80 250h-240z', '#FFF3C43D'),
  stroke('M0-520v110', INK, 3),
  disc(0, -372, 14, '#FFE9A8'),
  shape('M-46-372a46 46 0 0 1 92 0z', accent),
];

export const sofa = ({ main, accent, wood }) => [
  shadow(190),
  legs(150, 30, wood),
  box(-160, -170, 320, 120, main, 30),
  box(-160, -170, 320, 120, SHADE, 30),
  transformed('rotate(-10 -90 -120)', box(-126, -154, 70, 70, accent, 14)),
  transformed('rotate(8 90 -120)', box(56, -154, 70, 70, '#FFF6E5', 14)),
  box(-170, -88, 340, 62, main, 18),
  [-190, 146].map((x) => box(x, -122, 44, 96, main, 20)),
  stroke('M-140-56h280M0-86v28', SHADE, 3),
];

export const armchair = ({ main, accent, wood }) => [
  shadow(100),
  legs(64, 36, wood),
  box(-70, -220, 140, 170, main, 44),
  box(-70, -220, 140, 170, SHADE, 44),
  box(-38, -156, 76, 66, accent, 16),
  box(-80, -96, 160, 64, main, 18),
  [-98, 62].map((x) => box(x, -130, 36, 96, main, 18)),
];

export const bookcase = ({ main, accent, wood }) => [
  shadow(110),
  box(-100, -380, 200, 380, wood, 6),
  times(4, (row) => [
    box(-88, -368 + row * 92, 176, 80, '#0F172A38'),
    times(5 + (row % 3), (book) => {
      const height = 50 + ((book * 7 + row * 11) % 22);
      const color = [main, '#FFF6E5', accent, INK][(book + row) % 4];
      const x = row % 2 ? 64 - book * 21 : -82 + book * 21;
      return box(x, -288 + row * 92 - height, 18, height, color, 2);
    }),
  ]),
];

export const bath = ({ accent }) => [
  shadow(170),
  stroke('M-140-130v-240q0-30 36-30t36 30', BRASS, 8),
  shape('M-98-352a30 22 0 0 1 60 0z', BRASS),
  times(5, (bubble) => disc(20 + bubble * 24, -142 - (bubble % 2) * 10, 20, '#F0F8FF')),
  legs(112, 30, BRASS),
  shape('M-170-130h340c0 80-30 108-90 108h-160c-60 0-90-28-90-108z', WHITE),
  box(-182, -142, 364, 20, '#EDF1F6', 10),
  box(-30, -144, 66, 84, accent, 6),
  stroke('M-28-76h62', GLINT, 5),
];

export const mirror = () => [
  disc(0, -320, 72, BRASS),
  disc(0, -320, 66, '#DDEEF7'),
  stroke('M-30-310l44-44M-12-292l30-30', WHITE, 6),
];

export const basin = ({ main, wood }) => [
  shadow(96),
  mirror(),
  legs(70, 36, INK),
  box(-88, -146, 176, 114, main, 8),
  stroke('M-84-90h168', SHADE, 3),
  stroke('M-18-118h36M-18-62h36', BRASS, 6),
  stroke('M0-180v-36q0-14 22-10', BRASS, 7),
  shape('M-58-190h116q-4 36-40 36h-36q-36 0-40-36z', WHITE),
  box(-96, -156, 192, 12, wood, 4),
];

export const kitchen = ({ main, accent, wood }) => [
  shadow(250),
  times(4, (door) => [
    box(-240 + door * 120, -160, 120, 160, main),
    box(-228 + door * 120, -146, 96, 126, SHADE, 4),
    disc(-180 + door * 120, -128, 6, BRASS),
  ]),
  stroke('M-110-172v-60q0-26 26-26t26 26', STEEL, 8),
  box(-250, -176, 500, 18, wood, 4),
  box(90, -224, 84, 48, accent, 10),
  stroke('M80-222h104M124-232h16', INK, 7),
  box(30, -310, 210, 10, wood, 3),
  times(4, (jar) =>
    box(48 + jar * 46, -356 + (jar % 2) * 14, 34, 46 - (jar % 2) * 14, jar % 2 ? accent : WHITE, 7),
  ),
];

export const radiator = () => [
  stroke('M-110 0v-44h220v44', BRASS, 7),
  times(8, (fin) => box(-98 + fin * 25, -150, 21, 124, WHITE, 10)),
];

export const boiler = ({ main }) => [
  times(4, (pipe) => stroke(`M${-45 + pipe * 30}-190v186`, '#C77B4A', 8)),
  box(-22, -520, 44, 110, '#E5EAF0'),
  box(-80, -420, 160, 236, WHITE, 16),
  box(-62, -254, 124, 50, INK, 10),
  box(-22, -240, 44, 22, '#8FE3C8', 4),
  [-42, 42].map((x) => disc(x, -229, 9, STEEL)),
  shape('M0-372c34 34 26 66 0 66s-30-26-14-42q12 4 14-24z', main),
];

export const ladder = ({ main, accent, wood }) => [
  box(-130, -440, 190, 330, main, 10),
  shadow(100),
  stroke('M-70 0l50-300h40l50 300M-58-70h116M-46-145h92M-33-220h66', wood, 11),
  box(-26, -352, 52, 48, WHITE, 5),
  box(-26, -338, 52, 20, accent),
  box(92, -60, 64, 60, STEEL, 6),
  box(92, -44, 64, 26, main),
];

export const boxes = () =>
  [
    [-150, 0, 160, 130],
    [20, 0, 130, 104],
    [-116, -130, 124, 100],
    [36, -104, 84, 66],
  ].map(([x, floor, width, height], index) => [
    box(x, floor - height, width, height, index % 3 ? '#DDB27C' : '#CB9B62', 4),
    box(x + width / 2 - 11, floor - height, 22, height / 3, '#F5E3C3'),
    box(x + 12, floor - 32, 36, 20, WHITE, 2),
  ]);

export const bucket = ({ main, accent, wood }) => [
  shadow(70),
  stroke('M20-60l44-270', wood, 9),
  times(4, (bubble) => disc(-36 + bubble * 24, -92 - (bubble % 2) * 8, 18, WHITE)),
  shape('M-56-90h112l-12 90h-88z', accent),
  [-200, -290].map((y, index) =>
    shape(
      `M${index * 50 - 60} ${y}q4 20 22 24-18 4-22 24-4-20-22-24 18-4 22-24z`,
      index ? main : WHITE,
    ),
  ),
];
