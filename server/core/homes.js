import { degrees, EARTH_RADIUS_KM, radians } from '#rules/distance.js';
import { MM_PER_KM } from './geometry.js';

// The grid of homes, numbered as by the database's `home_number` and `square_bit`.
const PER_DEGREE = 100;
const COLUMNS = 360 * PER_DEGREE;
const SQUARE = { rows: 3, columns: 4 };
const FOLD = 32;

/** The columns from `west` to `east` as runs in order: two, where they cross longitude 180. */
function columnRuns(west, east) {
  if (east - west + 1 >= COLUMNS) return [[0, COLUMNS - 1]];
  if (west > east) return [];
  const [first, last] = [west, east].map((lng) => (lng + 1.5 * COLUMNS) % COLUMNS);
  return first <= last
    ? [[first, last]]
    : [
        [0, last],
        [first, COLUMNS - 1],
      ];
}

/** Every home within `km` of a point, to the millimetre, as ascending `[first, last]` numbers. */
export function homesWithin(km, { lat, lng }) {
  const reach = (km + 0.5 / MM_PER_KM) / EARTH_RADIUS_KM;
  const south = Math.ceil(Math.max(-90, lat - degrees(reach)) * PER_DEGREE);
  const north = Math.floor(Math.min(90, lat + degrees(reach)) * PER_DEGREE);
  const runs = [];
  for (let row = south; row <= north; row += 1) {
    // The spherical law of cosines, solved for the difference in longitude.
    const [from, to] = [radians(lat), radians(row / PER_DEGREE)];
    const cosine =
      (Math.cos(reach) - Math.sin(from) * Math.sin(to)) / (Math.cos(from) * Math.cos(to));
    // Half a turn each way could round to one column short of the whole row.
    const halfWidth = cosine <= -1 ? 360 : degrees(Math.acos(Math.min(1, cosine)));
    const west = Math.ceil((lng - halfWidth) * PER_DEGREE);
    const east = Math.floor((lng + halfWidth) * PER_DEGREE);
    const start = (row + 90 * PER_DEGREE) * COLUMNS;
    for (const [first, last] of columnRuns(west, east)) runs.push([start + first, start + last]);
  }
  return runs;
}

/** The bits of `author_squares` that no home in `runs` can set. */
export function squaresOutside(runs) {
  const bits = Buffer.alloc(FOLD * FOLD, '1');
  for (const run of runs) {
    const row = Math.floor(run[0] / COLUMNS / SQUARE.rows) % FOLD;
    const [first, last] = run.map((home) => Math.floor((home % COLUMNS) / SQUARE.columns));
    for (let column = first; column <= last && column < first + FOLD; column += 1) {
      bits[row * FOLD + (column % FOLD)] = '0'.charCodeAt(0);
    }
  }
  return bits.toString();
}
