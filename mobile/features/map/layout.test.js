import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { appendOnly } from './append-only.js';
import { boundsOf, cameraFitting, cameraUncovering, isWithinBounds } from './camera.js';
import { clusterPins, groupsInView } from './clusters.js';
import { stacking } from './marker-frames.js';
import { mainPoints } from './opening-view.js';
import { tagsFor } from './tags.js';

const home = { lat: 52.5, lng: 13.4 };
const size = { width: 390, height: 720 };
const covered = { top: 150, bottom: 80 };

const around = (count, degrees) =>
  Array.from({ length: count }, (_, at) => ({
    id: `${degrees} ${at}`,
    lat: home.lat + degrees * Math.sin(at) * ((at + 1) / count),
    lng: home.lng + degrees * Math.cos(at) * ((at + 1) / count),
  }));

function open(pins) {
  const camera = cameraFitting(mainPoints(pins, home), size, 12, covered);
  const groups = groupsInView(clusterPins(pins), camera, size);
  const named = { groups, center: home, centerName: 'Home', nameOf: ({ rank }) => `No. ${rank}` };
  return { camera, groups, tags: tagsFor(named, { camera, size, covered }) };
}

test('a map opens on most results, clear of the controls, with home and the best named', () => {
  const [near, far] = [around(32, 0.1), around(16, 3).slice(8)];
  const { camera, groups, tags } = open([...near, ...far]);
  const isShown = (pin) => isWithinBounds(pin, boundsOf(camera, size, covered));
  assert.deepEqual([near.every(isShown), far.some(isShown)], [true, false]);
  assert.ok(Math.max(...groups.map(({ count }) => count)) < 16);
  assert.deepEqual(
    tags.slice(0, 2).map(({ label }) => label),
    ['Home', 'No. 0'],
  );
});

test('home is named even under a pin, by a tag that lies over every pin', () => {
  const { tags } = open(around(30, 0));
  assert.deepEqual(
    tags.map(({ label, side }) => [label, side]),
    [
      ['Home', 'above'],
      ['No. 0', 'below'],
    ],
  );
  assert.ok(stacking.tag > stacking.result);
});

test('a chosen pin is brought clear of what covers the map', () => {
  const camera = { ...home, zoom: 11 };
  const offset = fc.double({ min: -0.5, max: 0.5, noNaN: true });
  fc.assert(
    fc.property(offset, offset, fc.nat(400), (north, east, bottom) => {
      const [pin, cover] = [
        { lat: home.lat + north, lng: home.lng + east },
        { top: 150, bottom },
      ];
      const moved = cameraUncovering(pin, camera, size, cover) ?? camera;
      assert.ok(isWithinBounds(pin, boundsOf(moved, size, cover)));
      assert.equal(cameraUncovering(pin, moved, size, cover), null);
    }),
    { seed: 4 },
  );
});

test('native markers are only ever removed or appended, in the order of their zIndex', () => {
  const kinds = Object.keys(stacking);
  const marker = fc.nat(12).map((id) => ({ id, kind: kinds[id % kinds.length] }));
  const frames = fc.array(fc.uniqueArray(marker, { selector: ({ id }) => id }));
  fc.assert(
    fc.property(frames, (all) => {
      let shown = [];
      for (const markers of all) {
        const before = shown.map(({ key }) => key);
        shown = appendOnly(shown, markers);
        const after = shown.map(({ key }) => key);
        const kept = before.filter((key) => after.includes(key));
        assert.deepEqual(after.slice(0, kept.length), kept);
        assert.deepEqual(
          shown.map(({ kind }) => stacking[kind]),
          markers.map(({ kind }) => stacking[kind]).sort(),
        );
      }
    }),
    { seed: 4 },
  );
});
