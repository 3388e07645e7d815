import assert from 'node:assert/strict';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openContext } from '#server/context.js';
import { createFolderStorage } from '#server/gateways/file-storage.js';
import { readSettings } from '#server/settings.js';
import { runCommand } from '#server/testing/process.js';
import { removeFolder, scratchData, scratchFolder } from '#server/testing/scratch.js';
import { markFolder } from './installation.js';

const open = (mode, env) => openContext(readSettings(mode, env));

test("a test server refuses a real server's database, which keeps its keys", async (t) => {
  const { env, remove } = await scratchData();
  t.after(remove);
  const first = await open('real', env);
  await first.close();

  await rm(join(env.DATA_DIR, 'mode'));
  await assert.rejects(open('test', env), /belongs to a real server, so a test server will not/);

  const second = await open('real', env);
  await second.close();
  assert.deepEqual(second.keys, first.keys);
});

test("no mode opens another's data folder, or leaves anything in it", async (t) => {
  const modes = ['real', 'demo', 'test'];
  for (const owner of modes) {
    const DATA_DIR = await scratchFolder();
    t.after(() => removeFolder(DATA_DIR));
    await markFolder(DATA_DIR, owner);
    for (const mode of modes.filter((other) => other !== owner)) {
      await assert.rejects(open(mode, { DATA_DIR }), /This data belongs to .* will not open it/);
    }
    assert.deepEqual(await readdir(DATA_DIR), ['mode']);
  }
});

test('a folder with uploads is not given an empty database', async (t) => {
  const { env, remove } = await scratchData();
  t.after(remove);
  await createFolderStorage(join(env.DATA_DIR, 'media')).put('aa1', Buffer.from('A photo'));
  await assert.rejects(open('real', env), /belongs to a server whose data is not in/);
});

test('a database that a newer Goodword has migrated is refused', async (t) => {
  const { env, remove } = await scratchData();
  t.after(remove);
  const { db, close } = await open('real', env);
  await sql`insert into kysely_migration values ('999-future.sql', now())`
    .execute(db)
    .finally(close);
  await assert.rejects(open('real', env), /A newer Goodword has upgraded this database/);
  const { code, stderr } = await runCommand(['reports'], env);
  assert.equal(code, 1);
  assert.match(stderr, /^A newer Goodword has upgraded this database\..*\n$/);
});
