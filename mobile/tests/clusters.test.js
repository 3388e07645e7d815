import fc from 'fast-check';
import {
  boundsOf,
  cameraFitting,
  drawnAt,
  lngNear,
  wrapLng,
  wrappedBounds,
} from '#mobile/features/map/camera';
import { clusterPins, groupsInView, openCluster } from '#mobile/features/map/clusters';

const size = { width: 358, height: 420 };

// Towns anywhere, often on longitude 180 or far north, with many pins sharing a spot.
const step = fc.integer({ min: -30, max: 30 });
const towns = fc
  .record({
    lat: fc.constantFrom(0, -16.8, 52.5, 78),
    lng: fc.constantFrom(0, 13.4, 179.99, -180),
    spacing: fc.constantFrom(0, 0.0002, 0.01, 0.1),
    offsets: fc.array(fc.tuple(step, step), { minLength: 1, maxLength: 60 }),
  })
  .map(({ lat, lng, spacing, offsets }) =>
    offsets.map(([north, east], id) => ({
      id,
      lat: lat + north * spacing,
      lng: wrapLng(lng + east * spacing),
      circleCount: id % 3 === 0 ? 1 : 0,
    })),
  );

const forAllTowns = (check) => fc.assert(fc.property(towns, check), { seed: 4, numRuns: 60 });

test('the fitted view holds every pin, each counted once', () => {
  forAllTowns((pins) => {
    const camera = cameraFitting(pins, size);
    const { west, south, east, north } = boundsOf(camera, size);
    const isInView = ({ lat, lng }) =>
      lat > south &&
      lat < north &&
      lngNear(lng, camera.lng) > west &&
      lngNear(lng, camera.lng) < east;
    expect(pins.every(isInView)).toBe(true);
    const groups = groupsInView(clusterPins(pins), camera, size);
    expect(groups.reduce((sum, { count }) => sum + count, 0)).toBe(pins.length);
  });
});

test('no marker covers another, at any zoom', () => {
  forAllTowns((pins) => {
    const tree = clusterPins(pins);
    const fitted = cameraFitting(pins, size);
    for (const zoom of [0, 0.25, 0.5, 0.75].map((less) => fitted.zoom - less)) {
      const spots = groupsInView(tree, { ...fitted, zoom }, size).map((at) => drawnAt(at, zoom));
      const gaps = spots.flatMap((a, at) =>
        spots.slice(0, at).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(44);
    }
  });
});

test('tapping clusters always ends at pins or a list, and reaches everyone', () => {
  forAllTowns((pins) => {
    const tree = clusterPins(pins);
    const reached = new Set();
    const tapped = new Set();
    function tapAll(camera) {
      for (const group of groupsInView(tree, camera, size)) {
        const { id, pin } = group;
        if (tapped.has(`${id} ${camera.zoom}`)) continue;
        tapped.add(`${id} ${camera.zoom}`);
        const opened = pin ? { pins: [pin] } : openCluster(tree, group, { camera, size });
        opened.pins?.forEach((member) => reached.add(member.id));
        if (!opened.camera) continue;
        expect(opened.camera.zoom).toBeGreaterThan(camera.zoom);
        tapAll(opened.camera);
      }
    }
    tapAll(cameraFitting(pins, size));
    expect(reached.size).toBe(pins.length);
  });
});

test("a cluster is marked when it holds a friend's pick", () => {
  const marks = [
    [0, 0],
    [0, 2],
  ].map((counts) => {
    const pins = counts.map((circleCount, id) => ({ id, lat: 0, lng: 0, circleCount }));
    return groupsInView(clusterPins(pins), cameraFitting(pins, size), size)[0].inCircle;
  });
  expect(marks).toEqual([false, true]);
});

test('bounds for the server stay within ±180', () => {
  const sides = (west, east) => wrappedBounds({ west, east });
  expect(sides(170, 190)).toEqual({ west: 170, east: -170 });
  expect(sides(-200, 200)).toEqual({ west: -180, east: 180 });
});
