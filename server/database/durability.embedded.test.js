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

const preloading = (name) => ['--import', new URL(`../testing/${name}`, import.meta.url).href];

test('a commit reaches the disk before it is acknowledged', async (t) => {
  const { env, remove } = await scratchData(null);
  const watched = await startServerProcess({ env, nodeFlags: preloading('watched-disk.js') });
  t.after(() => watched.stop().then(remove));
  const ana = await watched.signUp();
  const record = join(env.DATA_DIR, 'log-calls');
  fs.writeFileSync(record, '');

  await ana.patch('/me', { displayName: 'Ana Sousa' });
  const calls = fs.readFileSync(record, 'utf8').trim().split('\n');
  assert.deepEqual(calls.slice(-2), ['writeSync', 'fsyncSync']);
});

test('what needs no database is answered while the database is busy', async () => {
  let isBusy = true;
  const query = sql`select pg_sleep(3)`.execute(server.context.db).then(() => (isBusy = false));
  const waiting = Array.from({ length: 5 }, () => server.visitor.get('/health'));
  await server.visitor.get('/config');
  assert.ok(isBusy);
  await Promise.all([query, ...waiting]);
});

test('a failed query leaves the session fit for the next client', async () => {
  const { pool } = server.context;
  const ana = await server.signUp();
  await assert.rejects(pool.query('begin; select 1 / 0'), { code: '22012' });
  await assert.rejects(pool.query('select 1 / $1', [0]), { code: '22012' });
  assert.equal((await ana.get('/me')).id, ana.id);
  const { rows } = await pool.query('select $1::text as echo', ['ä'.repeat(2_000_000)]);
  assert.equal(rows[0].echo.length, 2_000_000);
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
  const failing = await startServerProcess({ env, nodeFlags: preloading('failing-disk.js') });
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
