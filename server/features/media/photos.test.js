import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { fileTypes } from '#rules/attachments.js';
import { limits } from '#rules/limits.js';
import { claimingSize, picture } from '#server/testing/files.js';
import { decodingBytes } from './decoding-memory.js';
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
  const photos = await Promise.all(
    burst.map((bytes, uploader) => preparePhoto(bytes, fileTypes.jpeg, uploader)),
  );
  assert.deepEqual(
    photos.map(({ width }) => width),
    [4096, 4096, 800, 800, 800, 800],
  );
  assert.ok(busiest <= 2, `${busiest} at once`);
});

test("a photo does not wait behind another person's twelve", async () => {
  const photo = await picture(1600, 1200).jpeg().toBuffer();
  const finished = [];
  const prepare = (who) => preparePhoto(photo, fileTypes.jpeg, who).then(() => finished.push(who));
  await Promise.all([...Array(12).fill('album'), 'bystander'].map(prepare));
  assert.ok(finished.indexOf('bystander') < 6, finished.join());
});

test('an image is judged by the memory that it needs, before any is spent', async () => {
  const jpeg = (options) => picture().jpeg(options).toBuffer();
  const png = (options) => picture().png(options).toBuffer();
  const [progressive, fullColour] = [{ progressive: true }, { chromaSubsampling: '4:4:4' }];
  const demanding = [
    [await jpeg(progressive), 12_000, 10_000],
    [await jpeg({ ...progressive, ...fullColour }), 8000, 6000],
    [await png(progressive), 8000, 8000],
    [await png(), 500_000, 200],
  ];
  for (const [bytes, width, height] of demanding) {
    const { problem } = await preparePhoto(claimingSize(bytes, width, height), fileTypes.png);
    assert.equal(problem, 'imageTooDemanding', `${width} by ${height}`);
  }
  for (const [bytes, width, height] of [
    [await jpeg(progressive), 8160, 6120],
    [await jpeg(fullColour), 12_000, 10_000],
    [await jpeg(), 30_000, 4000],
  ]) {
    const facts = await sharp(claimingSize(bytes, width, height)).metadata();
    assert.ok(decodingBytes(facts) <= limits.imageDecodingBytes, `${width} by ${height}`);
  }
});

test("a heavy photo takes none of the server's own memory", async (t) => {
  const heavy = await picture(4000, 3000).jpeg({ progressive: true }).toBuffer();
  const { mock } = t.mock.method(sharp.prototype, 'toBuffer');
  const { photo, thumbnail } = await preparePhoto(heavy, fileTypes.jpeg);
  assert.equal(mock.callCount(), 0);
  assert.ok(Buffer.isBuffer(photo) && Buffer.isBuffer(thumbnail));
  assert.equal((await sharp(photo).metadata()).width, 4000);
  const { problem } = await preparePhoto(heavy.subarray(0, heavy.length / 8), fileTypes.png);
  assert.equal(problem, 'imageDamaged');
});
