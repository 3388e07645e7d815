import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createRealtime } from '#server/realtime.js';
import { listenAs, say, startChat } from '#server/testing/chat.js';
import { startPooler } from '#server/testing/pooler.js';
import { scratchData } from '#server/testing/scratch.js';
import { startTestServer } from '#server/testing/server.js';
import { eventually } from '#server/testing/wait.js';

// Everything here runs behind PgBouncer in session mode, from the first migration on.
const data = await scratchData();
const pooler = await startPooler(data.env.DATABASE_URL);
const env = { DATABASE_URL: pooler.url, LOG_LEVEL: 'silent' };
const server = await startTestServer({ data, env });
after(() => server.close().finally(pooler.stop));

test('the feed and chat work, and requests alone have timeouts', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await server.recommend(seeker, pro);
  assert.equal((await seeker.get('/feed?mode=local')).items[0].id, pro.professionalId);
  assert.equal((await say(seeker, conversation, 'Hello')).seq, 1);

  const settings = sql`select array_agg(current_setting(name)) as values
    from unnest(array['jit', 'lock_timeout', 'statement_timeout']) as name`;
  const { db, patientDb } = server.context;
  assert.deepEqual((await settings.execute(db)).rows[0].values, ['off', '2s', '10s']);
  assert.deepEqual((await settings.execute(patientDb)).rows[0].values, ['off', '0', '0']);
  await server.sweep();
});

test('events of every size around the limit of NOTIFY reach another process', async (t) => {
  const other = await createRealtime({ log: server.context.log, databaseUrl: pooler.url });
  t.after(other.close);
  const ana = await server.signUp();
  const { heard } = await listenAs(t, server, ana);

  // One of these is exactly 8,000 bytes with its envelope.
  const lengths = Array.from({ length: 300 }, (_, at) => 7700 + at);
  for (const length of lengths) other.emit([ana.id], 'sized', 'a'.repeat(length));
  await eventually(async () =>
    assert.deepEqual((await heard('sized')).map(({ length }) => length).sort(), lengths),
  );
});

test('a locked row holds up only those who write to it, and not for long', async () => {
  const [stuck, free] = [await startChat(server), await startChat(server)];
  const holder = await server.context.pool.connect();
  await holder.query('begin');
  await holder.query('select from conversations where id = $1 for update', [stuck.conversation.id]);

  const path = `/conversations/${stuck.conversation.id}/messages`;
  const sends = Array.from({ length: 12 }, () =>
    stuck.seeker.request('POST', path, { id: randomUUID(), text: 'Hello' }),
  );
  try {
    const { status, body, headers } = await Promise.race(sends);
    assert.deepEqual([status, body.code, headers.get('retry-after')], [503, 'busy', '2']);
    assert.equal((await say(free.seeker, free.conversation, 'Hello')).seq, 1);
    const { rows } = await holder.query(`select count(*) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    assert.ok(rows[0].count <= 3, `${rows[0].count} connections wait`);
  } finally {
    await holder.query('rollback').finally(() => holder.release());
  }
  const stored = (await Promise.all(sends)).filter(({ status }) => status === 200);
  assert.equal((await stuck.seeker.get(path)).lastSeq, stored.length);
});
