import { sql } from 'kysely';
import { degrees, EARTH_RADIUS_KM, radians, unitVector } from '#rules/distance.js';

// Distances are compared in whole millimetres, so that floating-point noise neither moves an
// inclusive limit nor breaks a tie.
export const MM_PER_KM = 1e6;
const EARTH_RADIUS_MM = EARTH_RADIUS_KM * MM_PER_KM;

/** SQL for the great-circle distance from `point` to the professional `p`. */
export function distanceMm(point) {
  const { x, y, z } = unitVector(point);
  const chord = sql`sqrt((p.x - ${x}) * (p.x - ${x}) + (p.y - ${y}) * (p.y - ${y}) + (p.z - ${z}) * (p.z - ${z}))`;
  return sql`round(${sql.lit(2 * EARTH_RADIUS_MM)}::float8 * asin(least(1, ${chord} / 2)))`;
}

/** SQL for "the professional `p` is inside a map's view", which may span longitude 180. */
export function insideBounds([west, south, east, north]) {
  const width = east >= west ? east - west : east - west + 360;
  const middle = west + width / 2;
  return sql`(p.z between unit_z(${south}) and unit_z(${north})
    and cos(atan2(p.y, p.x) - radians(${middle})) >= cos(radians(${Math.min(width / 2, 180)})))`;
}

/** The 1° cells, numbered as in the professionals table, that reach within `km` of a point. */
export function cellsWithin(km, { lat, lng }) {
  const reach = (km + 0.001) / EARTH_RADIUS_KM;
  const holdsPole = Math.abs(lat) + degrees(reach) >= 90;
  const halfWidth = holdsPole ? 180 : degrees(Math.asin(Math.sin(reach) / Math.cos(radians(lat))));
  const cells = new Set();
  const northmost = Math.min(90, lat + degrees(reach));
  for (let row = Math.floor(Math.max(-90, lat - degrees(reach))); row <= northmost; row += 1) {
    for (let column = Math.floor(lng - halfWidth); column <= lng + halfWidth; column += 1) {
      cells.add((row + 90) * 360 + ((column + 540) % 360));
    }
  }
  return [...cells];
}
