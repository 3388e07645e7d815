import {
  box,
  BRASS,
  disc,
  GLINT,
  INK,
  oval,
  SHADE,
  shape,
  stroke,
  times,
  WHITE,
} from './shapes.js';

export const tree = ({ accent }) => [
  oval(0, 2, 70, 9, SHADE),
  stroke('M0 0v-190M0-110l40-50', '#7A5236', 18),
  disc(-52, -220, 66, '#3F9168'),
  disc(56, -226, 70, '#3F9168'),
  disc(0, -284, 80, '#55A97B'),
  times(7, (fruit) => disc(-78 + fruit * 27, -204 - ((fruit * 47) % 110), 8, accent)),
];

export const flowerBed = ({ main, accent, wood }) => [
  times(9, (index) => {
    const x = -152 + index * 38;
    const y = -120 - ((index * 29) % 64);
    return [
      stroke(`M${x}-60V${y}`, '#2F7D5B', 5),
      oval(x + 10, -84, 13, 20, '#4BA076'),
      times(5, (petal) =>
        disc(
          x + 12 * Math.sin(petal * 1.257),
          y - 12 * Math.cos(petal * 1.257),
          9,
          [accent, WHITE, main][index % 3],
        ),
      ),
      disc(x, y, 7, '#FFD45E'),
    ];
  }),
  box(-180, -68, 360, 68, wood, 5),
  stroke('M-176-34h352', SHADE, 3),
];

const sash = (x, y) => [
  box(x - 32, y, 64, 84, WHITE, 3),
  box(x - 26, y + 6, 52, 72, '#9CCBE8'),
  stroke(`M${x} ${y + 6}v72M${x - 26} ${y + 42}h52`, WHITE, 4),
];

export const house = ({ main, wall }) => [
  box(90, -424, 44, 90, '#B5654A'),
  box(-180, -270, 360, 270, wall),
  box(-180, -270, 360, 16, SHADE),
  shape('M-206-266l66-120h280l66 120z', '#4A5568'),
  times(3, (row) =>
    stroke(`M${-154 - row * 16} ${-356 + row * 30}h${308 + row * 32}`, '#FFFFFF26', 3),
  ),
  [-112, 0, 112].map((x) => sash(x, -238)),
  [-112, 112].map((x) => sash(x, -120)),
  box(-38, -128, 76, 128, WHITE, 4),
  box(-31, -121, 62, 121, main, 3),
  disc(18, -58, 4, BRASS),
];

export const frontDoor = ({ accent }) => [
  shape('M-124 0v-310a124 124 0 0 1 248 0V0z', '#FFFBF2'),
  shape('M-92-316a92 92 0 0 1 184 0z', '#9CCBE8'),
  stroke('M0-316v-92M0-316l-66-66M0-316l66-66', '#FFFBF2', 6),
  box(-84, -300, 168, 300, accent),
  [-66, 12].map((x) => [box(x, -280, 54, 116, SHADE, 3), box(x, -116, 54, 94, SHADE, 3)]),
  box(-28, -148, 56, 14, BRASS, 3),
  disc(68, -142, 9, BRASS),
  stroke('M0-236a11 11 0 1 0 .1 0', BRASS, 5),
  box(-150, 0, 300, 22, '#E5EAF0', 3),
];

export const lighthouse = () => [
  shape('M-130 10q10-50 60-50h140q50 0 60 50z', '#7C8798'),
  shape('M-52-38l16-220h72l16 220z', '#D6453D'),
  shape('M14-258h22l16 220h-30z', SHADE),
  box(-24, -304, 48, 44, '#FFE9A8'),
  shape('M-32-302a32 30 0 0 1 64 0z', '#D6453D'),
  stroke('M-46-260h92', INK, 7),
  [-200, -130].map((y) => box(-7, y, 14, 24, WHITE, 7)),
];

export const sailboat = ({ main, accent }) => [
  shape('M4-130v-170l96 170z', WHITE),
  shape('M-6-130v-136l-66 136z', accent),
  shape('M-84-120h190l-34 34h-126z', main),
  stroke('M-100-76h90M20-70h80', GLINT, 4),
];
