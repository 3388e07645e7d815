import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { fileTypes } from '#rules/attachments.js';
import { picture } from '#server/testing/files.js';
import { preparePhoto } from './photos.js';

test('a burst of photos leaves pool threads free for other requests', async (t) => {
  const light = await picture(800, 600).jpeg().toBuffer();
  const heavy = await picture(4200, 4200).jpeg().toBuffer();
  const { toBuffer } = sharp.prototype;
  let [busy, busiest] = [0, 0];
  t.mock.method(sharp.prototype, 'toBuffer', function (options) {
    busiest = Math.max(busiest, ++busy);
    return toBuffer.call(this, options).finally(() => (busy -= 1));
  });

  const burst = [heavy, heavy, light, light, light, light];
  const photos = await Promise.all(burst.map((bytes) => preparePhoto(bytes, fileTypes.jpeg)));
  assert.deepEqual(
    photos.map(({ width }) => width),
    [4096, 4096, 800, 800, 800, 800],
  );
  assert.ok(busiest <= 2, `${busiest} at once`);
});
