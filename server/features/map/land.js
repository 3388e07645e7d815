import { clipPolygon } from 'lineclip';
import { builtInBackground } from '#server/background-build.js';
import { worldShifts } from './world-shifts.js';

export const loadLand = builtInBackground(new URL('./land-worker.js', import.meta.url));

// Detail finer than this share of the crop is left out.
const DETAIL = 1 / 1000;

const rounded = (degrees) => Math.round(degrees * 1000) / 1000;

function ringAt({ points, starts }, ring, shift) {
  const pairs = [];
  for (let at = starts[ring]; at < starts[ring + 1]; at += 2)
    pairs.push([points[at] + shift, points[at + 1]]);
  return pairs;
}

/** The coastlines within the bounds as rings of [lat, lng], to be filled by the even-odd rule. */
export function cropLand(scales, bounds) {
  const { west, south, east, north } = bounds;
  const tolerance = Math.max(east - west, north - south) * DETAIL;
  const land = scales.find((scale) => scale.tolerance <= tolerance);
  const rings = [];
  for (const shift of worldShifts(bounds)) {
    for (let ring = 0; ring < land.starts.length - 1; ring += 1) {
      const [left, bottom, right, top] = land.boxes.subarray(4 * ring, 4 * ring + 4);
      if (left + shift > east || right + shift < west || bottom > north || top < south) continue;
      const clipped = clipPolygon(ringAt(land, ring, shift), [west, south, east, north]);
      if (clipped.length > 2) rings.push(clipped.map(([lng, lat]) => [rounded(lat), rounded(lng)]));
    }
  }
  return rings;
}
