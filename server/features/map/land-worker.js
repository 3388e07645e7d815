// Turns Natural Earth's coastlines into flat rings of longitude, latitude pairs, at several scales.
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { sendBuilt } from '#server/background-build.js';
import { stepBetween } from './step.js';

// In degrees. A wide view reads a coarse copy, so that no crop visits many more points than it keeps.
const TOLERANCES = [0.64, 0.16, 0.04, 0.01, 0];

const topology = createRequire(import.meta.url)('world-atlas/land-10m.json');

// On the globe a ring may step from 180 to -180; on a flat map it must carry on past 180.
function flatten(ring) {
  const points = [];
  let previous = ring[0][0];
  for (const [lng, lat] of ring) {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    points.push(previous, lat);
  }
  // Only Antarctica's coast goes all the way round, and is closed over the pole.
  if (Math.abs(previous - ring[0][0]) > 180) points.push(previous, -90, ring[0][0], -90);
  return points;
}

function boxOf(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  points.forEach((value, at) => {
    box[at % 2] = Math.min(box[at % 2], value);
    box[2 + (at % 2)] = Math.max(box[2 + (at % 2)], value);
  });
  return box;
}

function centreOnMap(points) {
  const [west, , east] = boxOf(points);
  const shift = 360 * Math.round((west + east) / 2 / 360);
  return points.map((value, at) => (at % 2 === 0 ? value - shift : value));
}

function thinned(points, tolerance) {
  const kept = points.slice(0, 2);
  for (let last = 0, at = 2; at < points.length; at += 2) {
    if (stepBetween(points, last, at) < tolerance) continue;
    kept.push(points[at], points[at + 1]);
    last = at;
  }
  return kept;
}

function packed(rings) {
  const starts = [0];
  for (const ring of rings) starts.push(starts.at(-1) + ring.length);
  const points = new Float32Array(starts.at(-1));
  rings.forEach((ring, at) => points.set(ring, starts[at]));
  return {
    points,
    starts: Uint32Array.from(starts),
    boxes: Float32Array.from(rings.flatMap(boxOf)),
  };
}

const rings = topology.objects.land.geometries
  .flatMap((geometry) => feature(topology, geometry).geometry.coordinates.flat())
  .map((ring) => centreOnMap(flatten(ring)));

sendBuilt(
  TOLERANCES.map((tolerance) => ({
    tolerance,
    ...packed(rings.map((ring) => thinned(ring, tolerance)).filter(({ length }) => length > 4)),
  })),
);
