import assert from 'node:assert/strict';
import { cp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { decodeJwt } from 'jose';
import { signAccessToken } from '#server/core/sessions.js';
import { connect } from '#server/database/connect.js';
import { migrate } from '#server/database/migrate.js';
import { placeOf } from '#server/gateways/file-storage.js';
import { acceptTasks } from '#server/operator/control.js';
import { readSettings } from '#server/settings.js';
import { apiClient } from '#server/testing/client.js';
import { pdf, upload, uploadPhoto } from '#server/testing/files.js';
import { runCommand } from '#server/testing/process.js';
import { removeFolder, scratchData, scratchFolder } from '#server/testing/scratch.js';
import { startTestServer } from '#server/testing/server.js';
import { restoreBackup } from './restore.js';

const shelf = await scratchFolder();
const folder = join(shelf, 'monday');
const source = await startTestServer();
const stopTasks = await acceptTasks(source.context);
const target = await scratchData();
let restored;
after(async () => {
  await stopTasks();
  await Promise.all([source.close(), restored?.close() ?? target.remove(), removeFolder(shelf)]);
});

const ana = await source.signUp();
const [lost, zeroed, short, sound] = await Promise.all(
  Array.from({ length: 4 }, () => upload(ana, 'a.pdf', pdf())),
);
const photo = await uploadPhoto(ana);
const thumbnail = { id: `${photo.id}.thumbnail` };

const pathIn = (root, { id }) => join(root, 'media', placeOf(id));
const namedIn = (text) => text.match(/(?<=^ {2}media\/..\/).+/gm).sort();
const keysOf = (...files) => files.map(({ id }) => id).sort();
const tableIn = async (root, name) =>
  gunzipSync(await readFile(join(root, `${name}.jsonl.gz`))).toString();
const keysIn = async (root) => (await tableIn(root, 'installation')).match(/[0-9a-f]{64}/g);

test('a backup names a file that the server has lost', async () => {
  await source.context.storage.remove(lost.id);
  await source.visitor.post('/auth/request-code', { identifier: ana.identifier });
  const { code, stderr } = await runCommand(['backup', folder], source.env);
  assert.equal(code, 0);
  assert.deepEqual(namedIn(stderr), keysOf(lost));
});

test('a restore names each damaged file, and can restore the rest', async () => {
  await writeFile(pathIn(folder, zeroed), Buffer.alloc(zeroed.sizeBytes));
  await truncate(pathIn(folder, short), 10);
  await rm(pathIn(folder, thumbnail));
  await assert.rejects(restoreBackup(readSettings('real', target.env), folder), ({ message }) => {
    assert.deepEqual(namedIn(message), keysOf(zeroed, short, thumbnail));
    return /--skip-damaged/.test(message);
  });

  const { code, stderr } = await runCommand(['restore', '--skip-damaged', folder], target.env);
  assert.equal(code, 0, stderr);
  assert.deepEqual(namedIn(stderr), keysOf(lost, zeroed, short, thumbnail));

  restored = await startTestServer({ data: target });
  const there = await restored.signUp({ identifier: ana.identifier, name: null });
  const statusOf = async ({ url }) => (await there.request('GET', url)).status;
  assert.deepEqual(await Promise.all([zeroed, short, photo].map(statusOf)), [404, 404, 200]);
  assert.deepEqual(await there.get(sound.url), pdf());
});

test('nothing in a backup signs anyone in, at its server or at one restored from it', async () => {
  assert.equal(await tableIn(folder, 'one_time_codes'), '');
  assert.ok(!(await tableIn(folder, 'refresh_tokens')).includes(ana.session.refreshToken));

  const session = { id: decodeJwt(ana.session.accessToken).sid, userId: ana.id };
  async function statusAt(server, signing) {
    const token = await signAccessToken({ keys: { signing }, clock: server.clock }, session);
    return (await apiClient(server.url, () => token).request('GET', '/me')).status;
  }
  for (const server of [source, restored]) {
    assert.equal(await statusAt(server, server.context.keys.signing), 200);
    for (const hex of await keysIn(folder)) {
      assert.equal(await statusAt(server, Buffer.from(hex, 'hex')), 401);
    }
  }
});

test('a backup with no hashes names a short file, and an upgrade retires its key', async (t) => {
  const old = join(shelf, 'old');
  await cp(fileURLToPath(new URL('../testing/backup-of-0.1.0', import.meta.url)), old, {
    recursive: true,
  });
  const document = { id: 'ed2741d4-0ace-42aa-a99c-709367e3a9ef' };
  await truncate(pathIn(old, document), 10);
  const { env, remove } = await scratchData();
  const settings = readSettings('real', env);
  await assert.rejects(restoreBackup(settings, old), new RegExp(document.id));
  const { leftOut } = await restoreBackup(settings, old, { skipDamaged: true });
  assert.deepEqual(leftOut, [document.id]);

  const { db, close } = await connect(settings, console);
  t.after(() => close().then(remove));
  const signingKey = async () =>
    (await db.selectFrom('installation').selectAll().executeTakeFirst()).signingKey;
  const before = await signingKey();
  await migrate(db);
  assert.notDeepEqual(await signingKey(), before);
});
