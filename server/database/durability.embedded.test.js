import assert from 'node:assert/strict';
import fs from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { runCommand, startServerProcess } from '#server/testing/process.js';
import { scratchData } from '#server/testing/scratch.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

test('a commit reaches the disk before it is acknowledged', async (t) => {
  const ana = await server.signUp();
  const log = join(server.env.DATA_DIR, 'database/pg_wal');
  const segments = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
  const calls = [];
  for (const name of ['writeSync', 'fsyncSync']) {
    const real = fs[name];
    t.mock.method(fs, name, (descriptor, ...rest) => {
      if (segments.includes(fs.fstatSync(descriptor).ino)) calls.push(name);
      return real(descriptor, ...rest);
    });
  }

  await ana.patch('/me', { displayName: 'Ana Sousa' });
  assert.deepEqual(calls.slice(-2), ['writeSync', 'fsyncSync']);
});

test('upkeep moves the checkpoint on, so that the log can be reused', async () => {
  const position = sql`select redo_lsn::text from pg_control_checkpoint()`;
  const before = await position.execute(server.context.db);
  await server.sweep();
  assert.notDeepEqual((await position.execute(server.context.db)).rows, before.rows);
});

test('a second server on the folder is refused', async () => {
  const { code, stderr } = await runCommand(['serve', '--test'], server.env);
  assert.equal(code, 1);
  assert.match(stderr, /^Another Goodword process is using the data folder .* Stop it first.*\n$/);
});

test('a database that cannot write its log stops the server, and loses nothing', async (t) => {
  const { env, remove } = await scratchData();
  const nodeFlags = ['--import', new URL('../testing/failing-disk.js', import.meta.url).href];
  const failing = await startServerProcess({ env, nodeFlags });
  const ana = await failing.signUp({ name: 'Ana' });

  fs.writeFileSync(join(env.DATA_DIR, 'full'), '');
  await assert.rejects(ana.patch('/me', { displayName: 'Never acknowledged' }));
  const { code, stderr } = await failing.ended;
  assert.equal(code, 1);
  assert.match(stderr, /disk is full/);

  const restarted = await startServerProcess({ env });
  t.after(() => restarted.stop().then(remove));
  const again = await restarted.signUp({ identifier: ana.identifier, name: null });
  assert.equal(again.displayName, 'Ana');
});
