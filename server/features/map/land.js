import { builtInBackground } from '../../background-build.js';
import { worldShifts } from './world-shifts.js';

export const loadLand = builtInBackground(new URL('./land-worker.js', import.meta.url));

// Detail finer than this share of the crop is left out.
const DETAIL = 1 / 1000;

const rounded = (degrees) => Math.round(degrees * 1000) / 1000;

// One bit for each edge that a point lies beyond.
const edgesBeyond = (lng, lat, { west, south, east, north }) =>
  (lng < west) | ((lng > east) << 1) | ((lat < south) << 2) | ((lat > north) << 3);

// A point beyond the same edge as both its neighbours can go, and nothing in view changes.
function cropRing({ points, starts }, ring, shift, bounds, tolerance) {
  const kept = [];
  const keptEdges = [];
  for (let at = starts[ring]; at < starts[ring + 1]; at += 2) {
    const [lng, lat] = [points[at] + shift, points[at + 1]];
    const edges = edgesBeyond(lng, lat, bounds);
    const last = kept.length - 2;
    if (Math.abs(lng - kept[last]) + Math.abs(lat - kept[last + 1]) < tolerance) continue;
    while (edges & keptEdges[keptEdges.length - 1] & keptEdges[keptEdges.length - 2]) {
      keptEdges.pop();
      kept.length -= 2;
    }
    kept.push(lng, lat);
    keptEdges.push(edges);
  }
  return keptEdges.map((_, at) => [rounded(kept[2 * at + 1]), rounded(kept[2 * at])]);
}

/** The coastlines within the bounds as rings of [lat, lng], to be filled by the even-odd rule. */
export function cropLand(land, bounds) {
  const { west, south, east, north } = bounds;
  const tolerance = Math.max(east - west, north - south) * DETAIL;
  const rings = [];
  for (const shift of worldShifts(bounds)) {
    for (let ring = 0; ring < land.starts.length - 1; ring += 1) {
      const [left, bottom, right, top] = land.boxes.subarray(4 * ring, 4 * ring + 4);
      if (left + shift > east || right + shift < west || bottom > north || top < south) continue;
      const cropped = cropRing(land, ring, shift, bounds, tolerance);
      if (cropped.length > 2) rings.push(cropped);
    }
  }
  return rings;
}
