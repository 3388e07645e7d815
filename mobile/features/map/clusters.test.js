import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boundsOf, cameraFitting, drawnAt, lngNear, wrapLng, wrappedBounds } from './camera.js';
import { clusterPins, groupsInView, openCluster } from './clusters.js';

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
    assert.ok(pins.every(isInView));
    const groups = groupsInView(clusterPins(pins), camera, size);
    assert.equal(
      groups.reduce((sum, { count }) => sum + count, 0),
      pins.length,
    );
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
      assert.ok(Math.min(...gaps) > 44);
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
        assert.ok(opened.camera.zoom > camera.zoom);
        tapAll(opened.camera);
      }
    }
    tapAll(cameraFitting(pins, size));
    assert.equal(reached.size, pins.length);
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
  assert.deepEqual(marks, [false, true]);
});

test('bounds for the server stay within ±180', () => {
  const sides = (west, east) => wrappedBounds({ west, east });
  assert.deepEqual(sides(170, 190), { west: 170, east: -170 });
  assert.deepEqual(sides(-200, 200), { west: -180, east: 180 });
});
