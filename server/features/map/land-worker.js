// Turns Natural Earth's coastlines into flat rings of longitude, latitude pairs, at several scales.
import { createRequire } from 'node:module';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';
import { sendBuilt } from '#server/background-build.js';

// In degrees. A wide view reads a coarse copy, so that no crop visits many more points than it keeps.
const TOLERANCES = [0.64, 0.16, 0.04, 0.01, 0];

const topology = createRequire(import.meta.url)('world-atlas/land-10m.json');

// On the globe a ring may step from 180 to -180; on a flat map it must carry on past 180.
function flatten(ring) {
  const [[start]] = ring;
  let previous = start;
  const points = ring.map(([lng, y]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return { x: previous, y };
  });
  // Only Antarctica's coast goes all the way round, and is closed over the pole.
  if (Math.abs(previous - start) > 180) points.push({ x: previous, y: -90 }, { x: start, y: -90 });
  return points;
}

const boxOf = (points) =>
  points.reduce(
    ([west, south, east, north], { x, y }) => [
      Math.min(west, x),
      Math.min(south, y),
      Math.max(east, x),
      Math.max(north, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

function centreOnMap(points) {
  const [west, , east] = boxOf(points);
  const shift = 360 * Math.round((west + east) / 2 / 360);
  return shift === 0 ? points : points.map(({ x, y }) => ({ x: x - shift, y }));
}

function packed(rings) {
  const starts = [0];
  for (const ring of rings) starts.push(starts.at(-1) + 2 * ring.length);
  const points = new Float32Array(starts.at(-1));
  rings.forEach((ring, at) =>
    ring.forEach(({ x, y }, step) => points.set([x, y], starts[at] + 2 * step)),
  );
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
    ...packed(rings.map((ring) => simplify(ring, tolerance)).filter(({ length }) => length > 3)),
  })),
);
