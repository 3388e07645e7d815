import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { listenAs, say, startChat } from '#server/testing/chat.js';
import { fileForm, pdf, picture } from '#server/testing/files.js';
import { startTestServer } from '#server/testing/server.js';
import { eventually } from '#server/testing/wait.js';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
after(() => server.close());
const { db, settings, storage } = server.context;

async function leftovers() {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(join(settings.dataDir, 'media'), options).catch(() => []);
  const records = await db.selectFrom('media').select('id').execute();
  return { files: entries.filter((entry) => entry.isFile()).length, records: records.length };
}
const none = { files: 0, records: 0 };

function assertDiskFull({ status, body }) {
  assert.equal(status, 507);
  assert.match(body.message, /run out of storage, so nothing was saved/);
}

test('an upload that is cut off leaves no file and no record', async () => {
  const ana = await server.signUp();
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await ana.token()}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': 5_000_000,
    },
  }).on('error', () => {});
  upload.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  upload.write(pdf(500_000));
  await eventually(async () => assert.equal((await leftovers()).files, 1));

  upload.destroy();
  await eventually(async () => assert.deepEqual(await leftovers(), none));
});

test('a disk that fills during an upload gives a clear error, and keeps no half', async (t) => {
  const ana = await server.signUp();
  const { put } = storage;
  async function* overflowing(bytes) {
    yield bytes.subarray(0, 10);
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  t.mock.method(storage, 'put', (key, bytes) =>
    put(key, key.endsWith('thumbnail') ? overflowing(bytes) : bytes),
  );
  const form = fileForm('photo.jpg', await picture().jpeg().toBuffer());

  assertDiskFull(await ana.request('POST', '/media', form));
  assert.deepEqual(await leftovers(), none);
});

test("a database's full disk gives the same error, and undoes the whole write", async () => {
  const { seeker, conversation } = await startChat(server);
  await sql`create function no_room() returns trigger language plpgsql
              as $$ begin raise disk_full; end $$;
            create trigger no_room after insert on messages execute function no_room()`.execute(db);
  const path = `/conversations/${conversation.id}/messages`;
  assertDiskFull(await seeker.request('POST', path, { id: randomUUID(), text: 'Hello' }));

  await sql`drop function no_room cascade`.execute(db);
  assert.equal((await say(seeker, conversation, 'Hello')).seq, 1);
});

test('with only the reserve left, writes are refused while reads and removals go on', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  await seeker.put(`/saved/${pro.professionalId}`, {});
  const { socket } = await listenAs(t, server, seeker);
  const message = { id: randomUUID(), conversationId: conversation.id, text: 'Hello' };
  const { reservedBytes } = settings;

  settings.reservedBytes = Infinity;
  assertDiskFull(await seeker.request('POST', '/media', fileForm('a.pdf', pdf())));
  assert.equal((await socket.emitWithAck('message:send', message)).error.status, 507);
  assert.equal((await seeker.get('/saved')).items.length, 1);
  await seeker.delete(`/saved/${pro.professionalId}`);

  settings.reservedBytes = reservedBytes;
  assert.equal((await socket.emitWithAck('message:send', message)).message.seq, 1);
});
