import { builtInBackground } from '#server/background-build.js';
import { stepBetween } from './step.js';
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
    if (kept.length > 0 && stepBetween(points, kept.at(-1), at) < tolerance) continue;
    const edges = edgesBeyond(points[at] + shift, points[at + 1], bounds);
    while (kept.length > 1 && edges & keptEdges.at(-1) & keptEdges.at(-2)) {
      kept.pop();
      keptEdges.pop();
    }
    kept.push(at);
    keptEdges.push(edges);
  }
  return kept.map((at) => [rounded(points[at + 1]), rounded(points[at] + shift)]);
}

/** The coastlines within the bounds as rings of [lat, lng], to be filled by the even-odd rule. */
export function cropLand(scales, bounds) {
  const { west, south, east, north } = bounds;
  const tolerance = Math.max(east - west, north - south) * DETAIL;
  const land = scales.find((scale) => scale.tolerance <= tolerance);
  const { boxes } = land;
  const rings = [];
  for (const shift of worldShifts(bounds)) {
    for (let ring = 0; ring < land.starts.length - 1; ring += 1) {
      const southWest = edgesBeyond(boxes[4 * ring] + shift, boxes[4 * ring + 1], bounds);
      const northEast = edgesBeyond(boxes[4 * ring + 2] + shift, boxes[4 * ring + 3], bounds);
      if (southWest & northEast) continue;
      const cropped = cropRing(land, ring, shift, bounds, tolerance);
      if (cropped.length > 2) rings.push(cropped);
    }
  }
  return rings;
}
