import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { fileTypes } from '#rules/attachments.js';
import { limits } from '#rules/limits.js';
import { DAY, HOUR } from '#rules/time.js';
import { say, startChat } from '#server/testing/chat.js';
import {
  fileForm,
  heic,
  officeFile,
  pdf,
  picture,
  upload,
  uploadPhoto,
  zip,
} from '#server/testing/files.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();

const statusFor = async (person, path) => (await person.request('GET', path)).status;

async function everythingStored() {
  const entries = await readdir(join(server.env.DATA_DIR, 'media'), {
    recursive: true,
    withFileTypes: true,
  });
  const rows = await server.context.db.selectFrom('media').select('id').orderBy('id').execute();
  return {
    rows,
    files: entries
      .filter((entry) => entry.isFile())
      .map(({ name }) => name)
      .sort(),
  };
}

test('documents keep their name and bytes', async () => {
  const utf16 = Buffer.from('\ufeffPreço: 120 €\r\n', 'utf16le');
  const documents = [
    ['Orçamento 1.pdf', pdf(), 'pdf'],
    ['scan.pdf', Buffer.concat([Buffer.from('\r\n'), pdf()]), 'pdf'],
    ['largest.pdf', pdf(limits.documentBytes), 'pdf'],
    ['Bob’s (final) 100%.docx', officeFile(fileTypes.docx.mime), 'docx'],
    ['prices.XLSX', officeFile(fileTypes.xlsx.mime), 'xlsx'],
    ['car.txt', Buffer.from('BMW 320d, service due'), 'txt'],
    ['notepad.txt', utf16, 'txt'],
    ['big-endian.txt', Buffer.from(utf16).swap16(), 'txt'],
    ['ansi.txt', Buffer.from('Gießen', 'latin1'), 'txt'],
    ['page.txt', Buffer.from('<script>alert(1)</script>'), 'txt'],
  ];
  for (const [name, bytes, type] of documents) {
    const media = await upload(user, name, bytes);
    const { mime } = fileTypes[type];
    assert.deepEqual(
      [media.name, media.kind, media.mime, media.sizeBytes],
      [name, 'document', mime, bytes.length],
    );

    const { body, headers } = await user.request('GET', media.url);
    assert.ok(body.equals(bytes), name);
    assert.equal(
      decodeURIComponent(headers.get('content-disposition')),
      `attachment; filename*=UTF-8''${name}`,
    );
    assert.equal(headers.get('content-type'), mime);
    assert.equal(headers.get('cache-control'), 'no-store');
  }
});

test('a name arrives percent-encoded or in the address, as phones send it', async () => {
  assert.equal((await upload(user, 'Or%C3%A7amento%201.pdf', pdf())).name, 'Orçamento 1.pdf');
  const named = await user.post('/media?name=Notiz%20%C3%A4.txt', fileForm('4f2a', 'Hallo'));
  assert.equal(named.name, 'Notiz ä.txt');
});

test('photos are stored upright and without EXIF, with a thumbnail', async () => {
  // Where the stored top-left corner belongs once each orientation is applied.
  const corners = {
    1: [0, 0],
    2: [1, 0],
    3: [1, 1],
    4: [0, 1],
    5: [0, 0],
    6: [1, 0],
    7: [1, 1],
    8: [0, 1],
  };
  const mark = { create: { width: 200, height: 200, channels: 3, background: '#ff0000' } };
  const marked = await picture(900, 600)
    .composite([{ input: mark, left: 0, top: 0 }])
    .png()
    .toBuffer();

  for (const [orientation, [right, bottom]] of Object.entries(corners)) {
    const taken = await sharp(marked)
      .withMetadata({ orientation: Number(orientation) })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
      .jpeg()
      .toBuffer();
    const media = await upload(user, 'IMG.JPG', taken);
    assert.deepEqual([media.width, media.height], orientation < 5 ? [900, 600] : [600, 900]);

    for (const [path, longest] of [
      [media.url, 900],
      [media.thumbnailUrl, 640],
    ]) {
      const stored = sharp(await user.get(path));
      const { width, height, exif } = await stored.metadata();
      assert.deepEqual([Math.max(width, height), exif], [longest, undefined]);
      const spot = { left: right * (width - 1), top: bottom * (height - 1), width: 1, height: 1 };
      const [red] = await stored.extract(spot).raw().toBuffer();
      assert.ok(red > 200, `orientation ${orientation}`);
    }
  }
});

test('a photo that grows when it is encoded anew is stored within the limit', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const grain = sharp({ create: { width: 3000, height: 2400, channels: 3, noise } });
  const compact = await grain.png({ palette: true, effort: 1, dither: 0 }).toBuffer();
  assert.ok((await sharp(compact).png().toBuffer()).length > limits.imageBytes);

  const media = await upload(user, 'grain.png', compact);
  const stored = await user.get(media.url);
  assert.ok(stored.length <= limits.imageBytes, `${stored.length} bytes`);
  const { width, height } = await sharp(stored).metadata();
  assert.deepEqual([media.sizeBytes, media.width, media.height], [stored.length, width, height]);
  assert.ok(width > 1500);
});

test('content decides the type, whatever the name says', async () => {
  const media = await upload(user, 'screenshot.jpg', await picture().png().toBuffer());
  assert.deepEqual([media.mime, media.name], ['image/png', 'screenshot.png']);
});

test('a refused file says why and leaves nothing behind', async () => {
  const jpeg = await picture(600, 400).jpeg().toBuffer();
  const padded = (size) => Buffer.concat([jpeg], size);
  const vast = await picture().png().toBuffer();
  vast.writeUInt32BE(12_000, 16);
  vast.writeUInt32BE(10_001, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);

  const unsupported = [415, /^File type not supported$/];
  const refused = [
    ['IMG.jpg', heic(), ...unsupported],
    ['notes.txt', heic(), ...unsupported],
    ['report.docx', zip({ 'readme.txt': 'hello' }), ...unsupported],
    ['macro.docx', officeFile('application/vnd.ms-word.document.macroenabled'), ...unsupported],
    ['moving.png', await picture().gif().toBuffer(), ...unsupported],
    ['page.html', '<h1>Hello</h1>', ...unsupported],
    ['fake.pdf', 'Hello', ...unsupported],
    ['empty.txt', '', 400, /empty/],
    ['cut.jpg', jpeg.subarray(0, jpeg.length / 2), 400, /damaged/],
    ['plan.pdf', pdf(limits.documentBytes + 1), 413, /20 MB/],
    ['photo.jpg', padded(limits.imageBytes + 1), 413, /10 MB/],
    ['photo.pdf', padded(limits.imageBytes + 1), 413, /10 MB/],
    ['panorama.jpg', padded(3 * limits.documentBytes), 413, /10 MB/],
    ['vast.png', vast, 413, /120 megapixels/],
  ];
  const before = await everythingStored();
  for (const [name, bytes, status, message] of refused) {
    const answer = await user.request('POST', '/media', fileForm(name, bytes));
    assert.equal(answer.status, status, name);
    assert.match(answer.body.message, message);
  }
  for (const body of [{ file: 'x' }, new FormData(), undefined]) {
    assert.equal((await user.request('POST', '/media', body)).body.code, 'file_missing');
  }
  assert.equal(
    (await server.visitor.request('POST', '/media', fileForm('a.pdf', pdf()))).status,
    401,
  );
  assert.deepEqual(await everythingStored(), before);
});

test('an upload that breaks off leaves nothing behind', { timeout: 60_000 }, async () => {
  const before = await everythingStored();
  const untilFiles = async (count) => {
    while ((await everythingStored()).files.length !== count) await pause(10);
  };
  const headers = {
    authorization: `Bearer ${await user.token()}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const sending = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {});
  sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  sending.write(pdf(100_000));
  await untilFiles(before.files.length + 1);

  sending.destroy();
  await untilFiles(before.files.length);
  assert.deepEqual(await everythingStored(), before);
});

test('an upload is private until it is attached', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const photo = await uploadPhoto(owner);
  const statuses = (path) =>
    Promise.all([owner, stranger, server.visitor].map((who) => statusFor(who, path)));
  assert.deepEqual(await statuses(photo.url), [200, 404, 404]);
  assert.deepEqual(await statuses(photo.thumbnailUrl), [200, 404, 404]);

  const { photoUrl } = await owner.patch('/me', { photoId: photo.id });
  assert.deepEqual(await statuses(photoUrl), [200, 200, 200]);
  await owner.patch('/me', { photoId: null });
  assert.deepEqual(await statuses(photoUrl), [200, 404, 404]);
});

test('uploads that nothing uses are swept after a day', async () => {
  const { seeker, conversation } = await startChat(server);
  const [loose, portrait, sent] = [
    await uploadPhoto(seeker),
    await uploadPhoto(seeker),
    await uploadPhoto(seeker),
  ];
  await seeker.patch('/me', { photoId: portrait.id });
  await say(seeker, conversation, '', { mediaId: sent.id });
  const statusesAfter = async (wait) => {
    server.clock.advance(wait);
    await server.sweep();
    return Promise.all([loose, portrait, sent].map(({ url }) => statusFor(seeker, url)));
  };

  assert.deepEqual(await statusesAfter(DAY - HOUR), [200, 200, 200]);
  assert.deepEqual(await statusesAfter(2 * HOUR), [404, 200, 200]);
  assert.equal((await everythingStored()).files.length, 4);
});
