/** How far apart, in degrees along both axes, two points of a flat list of pairs are. */
export const stepBetween = (points, from, to) =>
  Math.abs(points[to] - points[from]) + Math.abs(points[to + 1] - points[from + 1]);
