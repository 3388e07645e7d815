import { mirror } from './furniture.js';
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

// What the trades work with, placed like the furniture.

export const treatmentTable = ({ main, accent, wood }) => [
  oval(0, 2, 200, 10, SHADE),
  stroke('M-150 0v-130M150 0v-130M-150-30l90-96M150-30l-90-96', wood, 11),
  box(-196, -158, 392, 38, main, 18),
  box(-70, -162, 170, 88, WHITE, 8),
  stroke('M-66-92h162', accent, 6),
  [
    [-160, -176],
    [-124, -176],
    [-142, -206],
  ].map(([x, y]) => [disc(x, y, 19, WHITE), stroke(`M${x} ${y}a5 5 0 1 1 8 6`, STEEL, 2)]),
];

export const weights = ({ main, accent }) => [
  oval(0, 2, 180, 10, SHADE),
  stroke('M-100 0v-300M100 0v-300M-130 0h60M70 0h60', INK, 13),
  stroke('M-190-240h380', STEEL, 9),
  [-1, 1].map((side) => [
    box(side * 138 - 12, -296, 24, 112, main, 8),
    box(side * 162 - 9, -278, 18, 76, accent, 7),
  ]),
  [-36, 36].map((x) => [
    stroke(`M${x - 16}-46c-10-44 42-44 32 0`, INK, 8),
    disc(x, -27, 28, x < 0 ? accent : main),
  ]),
];

export const exerciseBall = ({ accent }) => [
  oval(0, 2, 60, 9, SHADE),
  disc(0, -68, 70, accent),
  stroke('M-44-88q12-28 42-32', GLINT, 8),
];

export const salonChair = ({ main }) => [
  transformed('translate(0 60) scale(1.25)', mirror()),
  oval(0, -2, 70, 10, STEEL),
  stroke('M0-6v-70', STEEL, 16),
  box(-62, -220, 124, 130, main, 30),
  box(-76, -108, 152, 38, main, 16),
  stroke('M-84-96v-52h24M84-96v-52h-24', INK, 9),
  stroke('M-22-196v70M22-196v70', SHADE, 4),
];

export const bottles = ({ main, accent, wood }) =>
  [-330, -230].map((y, row) => [
    times(5, (index) => {
      const height = 34 + ((index + row) % 3) * 10;
      const x = -80 + index * 34;
      return [
        box(x + 7, y - height - 12, 10, 14, INK, 2),
        box(x, y - height, 24, height, [main, WHITE, accent][(index + row) % 3], 7),
      ];
    }),
    box(-96, y, 192, 10, wood, 4),
  ]);

export const desk = ({ main, accent, wood }) => [
  oval(0, 2, 190, 10, SHADE),
  stroke('M-160 0l14-150M160 0l-14-150', INK, 9),
  box(-186, -164, 372, 18, wood, 6),
  box(-76, -276, 152, 104, INK, 8),
  box(-68, -268, 136, 88, WHITE, 3),
  times(5, (bar) =>
    box(-54 + bar * 23, -208 - bar * 11, 15, 20 + bar * 11, bar === 4 ? accent : main, 3),
  ),
  box(-92, -174, 184, 10, STEEL, 5),
  times(3, (book) =>
    box(108 + (book % 2) * 6, -178 - book * 14, 62, 14, [main, WHITE, accent][book], 3),
  ),
  stroke('M-140-168l-22-80 40-60', INK, 6),
  transformed('rotate(-30 -116 -310)', shape('M-146-290a30 32 0 0 1 60 0z', accent)),
];

export const piano = ({ main }) => [
  oval(0, 2, 180, 10, SHADE),
  box(-160, -280, 320, 270, INK, 8),
  box(-170, -290, 340, 16, '#3C475C', 5),
  box(-48, -254, 96, 76, '#FFFBF2', 3),
  times(4, (line) => stroke(`M-36 ${-238 + line * 15}h72`, STEEL, 2)),
  box(-164, -168, 328, 34, WHITE, 3),
  times(20, (key) => key % 7 !== 2 && key % 7 !== 6 && box(-153 + key * 15.6, -168, 9, 21, INK)),
  stroke('M-66 6v-70M66 6v-70', BRASS, 9),
  box(-86, -86, 172, 28, main, 12),
];

export const guitar = ({ wood }) => [
  oval(0, 2, 56, 8, SHADE),
  box(-9, -290, 18, 160, '#5B3A24'),
  box(-14, -326, 28, 44, wood, 6),
  oval(0, -56, 60, 56, '#E2A355'),
  oval(0, -128, 44, 42, '#E2A355'),
  disc(0, -104, 18, '#4A2E1C'),
  box(-20, -52, 40, 9, '#4A2E1C', 3),
  stroke('M-4-48v-250M4-48v-250', GLINT, 1.5),
];

export const playTent = ({ main, accent, wood }) => [
  stroke('M-250-420q250 110 500 0', WHITE, 3),
  times(7, (flag) => {
    const y = -367 - (flag - 3) ** 2 * 3.9;
    return shape(`M${flag * 66 - 218} ${y}h40l-20 42z`, [main, accent, WHITE][flag % 3]);
  }),
  stroke('M-120 0L18-300M120 0L-18-300', wood, 8),
  shape('M0-262L124 0h-248z', '#FFFBF2'),
  shape('M0-160L56 0h-112z', main),
  [
    [140, 0, accent],
    [186, 0, main],
    [162, -42, BRASS],
  ].map(([x, y, color]) => box(x, y - 42, 42, 42, color, 6)),
];

export const dog = ({ accent, wood }) => [
  oval(0, 2, 110, 10, SHADE),
  stroke('M66-26q56-6 50-66', wood, 18),
  shape('M-52 0v-150h70q70 60 62 150z', wood),
  oval(-20, -84, 26, 50, '#FFF6E5'),
  [-46, 6].map((x) => oval(x, -8, 24, 12, '#FFF6E5')),
  box(-56, -152, 80, 16, accent, 8),
  oval(-18, -198, 56, 52, wood),
  [-72, 36].map((x) => oval(x, -188, 18, 42, '#6B4226')),
  oval(-18, -158, 9, 14, '#E8766F'),
  oval(-18, -178, 28, 21, '#FFF6E5'),
  oval(-18, -186, 11, 8, INK),
  [-40, 4].map((x) => disc(x, -210, 6, INK)),
];

export const tripod = ({ accent }) => [
  stroke('M0-190L-70 0M0-190L70 0M0-190V6', INK, 7),
  box(-22, -286, 44, 24, INK, 6),
  box(-62, -272, 124, 80, INK, 12),
  disc(0, -232, 31, STEEL),
  disc(0, -232, 23, '#27496D'),
  disc(-8, -240, 6, GLINT),
  disc(44, -256, 6, accent),
];

const wheels = (reach) =>
  [-reach, reach].map((x) => [disc(x, -38, 40, INK), disc(x, -38, 20, '#DDE3EA')]);

export const car = ({ main }) => [
  oval(0, 2, 230, 12, SHADE),
  shape('M-220-40v-56q0-24 34-30l50-66q8-10 24-10h140q18 0 28 12l54 62q110 10 110 56v32z', main),
  shape('M-150-128l38-56h64v56zM-34-128v-56h68l48 56z', '#D7ECF8'),
  box(192, -98, 26, 16, '#FFE9A8', 7),
  stroke('M-24-108h22', GLINT, 6),
  wheels(130),
];

export const van = ({ main, accent }) => [
  oval(0, 2, 230, 12, SHADE),
  shape('M-220-40v-190q0-20 20-20h290q20 0 30 18l50 92q50 10 50 50v50z', WHITE),
  shape('M60-226h40l44 84h-84z', '#A9D3EC'),
  box(-220, -118, 430, 24, main),
  box(-220, -90, 440, 8, accent),
  wheels(130),
];
