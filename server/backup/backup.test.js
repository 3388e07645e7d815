import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cp, readdir, rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { openContext } from '#server/context.js';
import { markFolder } from '#server/database/installation.js';
import { acceptTasks, runTask } from '#server/operator/control.js';
import { readSettings } from '#server/settings.js';
import { say } from '#server/testing/chat.js';
import { apiClient } from '#server/testing/client.js';
import { livedInWorld } from '#server/testing/lived-in-world.js';
import { runCommand } from '#server/testing/process.js';
import { removeFolder, scratchData, scratchFolder } from '#server/testing/scratch.js';
import { startTestServer } from '#server/testing/server.js';
import { createBackup } from './create.js';
import { restoreBackup } from './restore.js';
import { dataTables } from './tables.js';

const shelf = await scratchFolder();
const folder = join(shelf, 'monday');
// Always embedded, so that the run on PostgreSQL moves an embedded install there.
const source = await startTestServer({ data: await scratchData(null) });
const stopTasks = await acceptTasks(source.context);
const world = await livedInWorld(source);
// As if it had been uploaded while the backup was being made.
const strayKey = randomUUID();
await source.context.storage.put(strayKey, Buffer.from('No record names this file.'));
const target = await scratchData();
let restored;
let there;
after(async () => {
  await stopTasks();
  await Promise.all([source.close(), restored?.close() ?? target.remove(), removeFolder(shelf)]);
});

async function contents({ db }) {
  const tables = {};
  for (const { name, columns } of await dataTables(db)) {
    const list = sql.join(columns.map((column) => sql.id(column)));
    const { rows } = await sql`select ${list} from ${sql.id(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  // A restore makes a new signing key, and keeps no live code.
  tables.installation = await db
    .selectFrom('installation')
    .select(['mode', 'hashingKey'])
    .execute();
  delete tables.one_time_codes;
  return tables;
}

test('a running server makes a backup, but never over another', async () => {
  await say(world.owner, world.conversation, 'Quotes " \\ (a,b) {c} \t\n NULL 你好 👨‍👩‍👧');
  await sql`insert into users (created_at, home_lat, home_lng)
            select now(), random(), -random() from generate_series(1, 2500)`.execute(
    source.context.db,
  );

  const { code, stdout } = await runCommand(['backup', folder], source.env);
  assert.equal(code, 0);
  assert.match(stdout, /^Saved 25\d\d accounts/);
  await assert.rejects(runTask(source.context.settings, 'backup', { folder }), /is not empty/);
  assert.deepEqual(await readdir(shelf), ['monday']);
});

test('a damaged backup is refused, and leaves the database fit for another try', async () => {
  const damages = [
    (copy) => truncate(join(copy, 'users.jsonl.gz'), 50_000),
    (copy) => rm(join(copy, 'media'), { recursive: true }),
  ];
  for (const [index, damage] of damages.entries()) {
    const copy = join(shelf, `damaged-${index}`);
    await cp(folder, copy, { recursive: true });
    await damage(copy);
    await assert.rejects(restoreBackup(readSettings('real', target.env), copy), /is damaged/);
  }
  await assert.rejects(restoreBackup(readSettings('real', target.env), shelf), /is not a backup/);
});

test('a restore gives the same rows and files, and the server carries on', async () => {
  const { code, stderr } = await runCommand(['restore', folder], target.env);
  assert.equal(code, 0, stderr);
  restored = await startTestServer({ data: target });
  assert.deepEqual(await contents(restored.context), await contents(source.context));
  assert.equal(await restored.context.storage.read(strayKey), null);

  const { owner, pro, document, conversation } = world;
  const { refreshToken } = owner.session;
  const { accessToken } = await restored.visitor.post('/auth/refresh', { refreshToken });
  there = apiClient(restored.url, () => accessToken);
  for (const path of ['/me', '/feed?mode=local&q=tidy', '/conversations', document.url]) {
    assert.deepEqual(await there.get(path), await owner.get(path));
  }
  assert.equal((await restored.signUp({ identifier: owner.identifier, name: null })).id, owner.id);

  await say(there, conversation, 'After the move');
  await restored.recommend(await restored.signUp(), pro);
  const localCount = async (viewer) => (await viewer.get('/feed?mode=local')).items[0].localCount;
  assert.equal(await localCount(there), (await localCount(owner)) + 1);
});

test('a backup taken during writes holds one moment', async (t) => {
  let writing = true;
  const writer = (async () => {
    while (writing) await say(there, world.conversation, 'Meanwhile');
  })();
  const busy = join(shelf, 'busy');
  await createBackup(restored.context, { folder: busy }).finally(() => (writing = false));
  await writer;

  const { env, remove } = await scratchData();
  await restoreBackup(readSettings('real', env), busy);
  const { db, close } = await openContext(readSettings('test', env));
  t.after(() => close().then(remove));
  const { rows } = await sql`select last_seq, (select count(*) from messages) as messages
                             from conversations where id = ${world.conversation.id}`.execute(db);
  assert.equal(rows[0].lastSeq, rows[0].messages);
});

test('a restore never overwrites data, and a mistyped folder is not backed up', async () => {
  await restored.stop();
  await assert.rejects(restoreBackup(readSettings('real', target.env), folder), /never overwrites/);
  const nowhere = readSettings('real', { DATA_DIR: join(shelf, 'typo') });
  await assert.rejects(runTask(nowhere, 'backup', { folder }), /no Goodword data in/);
});

test("a database that is not the folder's own is not backed up", async (t) => {
  const { env, remove } = await scratchData();
  t.after(remove);
  await markFolder(env.DATA_DIR, 'real');
  const { code, stderr } = await runCommand(['backup', join(shelf, 'empty')], env);
  assert.equal(code, 1);
  assert.match(stderr, /belongs to a server whose data is not in/);
});
