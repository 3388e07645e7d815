import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { scratchData } from '#server/testing/scratch.js';
import { connect } from './connect.js';
import { opaque, prepared } from './prepared.js';

let data, db, close;

before(async () => {
  data = await scratchData();
  ({ db, close } = await connect(
    { dataDir: data.env.DATA_DIR, databaseUrl: data.env.DATABASE_URL },
    console,
  ));
  await sql`create table sample_notes (note_id int, extra_fields jsonb)`.execute(db);
});

after(async () => {
  await close();
  await data.remove();
});

const firstRow = async (query) => (await query.execute(db)).rows[0];
const countNotes = sql`${prepared} select count(*) from sample_notes where note_id < 0`;

test('names change their case on the way, and keys inside JSON do not', async () => {
  const row = { noteId: 1, extraFields: { snake_key: 1, camelKey: 2 } };
  assert.deepEqual(await db.insertInto('sampleNotes').values(row).returningAll().execute(), [row]);
});

test('a prepared statement sends a repeated fragment once, and each run its own values', async () => {
  function sum(first, second) {
    const twice = opaque(first, 'int');
    return sql`${prepared} select ${twice} + ${opaque(second, 'int')} + ${twice} as total`;
  }
  assert.deepEqual(sum(1, 1).compile(db).parameters, [1, 1]);
  assert.equal(sum(1, 1).compile(db).sql, sum(2, 30).compile(db).sql);
  assert.deepEqual(await firstRow(sum(2, 30)), { total: 34 });
});

test('statements sent together each get their own answer, also beside one that fails', async () => {
  const share = (parts) => firstRow(sql`${prepared} select 12 / ${opaque(parts, 'int')} as share`);
  const answers = await Promise.allSettled([1, 2, 0, 3, 0, 4].map(share));
  assert.deepEqual(
    answers.map(({ value, reason }) => value?.share ?? reason.code),
    [12, 6, '22012', 4, '22012', 3],
  );
});

test('a stream of reads neither holds up a transaction nor sees into it', async () => {
  const seen = new Set();
  let isOver = false;
  async function keepReading() {
    while (!isOver) seen.add((await firstRow(countNotes)).count);
  }
  const readers = [keepReading(), keepReading(), keepReading()];
  const undone = db.transaction().execute(async (transaction) => {
    for (const noteId of [-1, -2, -3]) {
      await transaction.insertInto('sampleNotes').values({ noteId }).execute();
      assert.equal((await countNotes.execute(transaction)).rows[0].count, -noteId);
    }
    throw new Error('undone');
  });
  await assert.rejects(undone, /undone/).finally(() => (isOver = true));
  await Promise.all(readers);
  assert.deepEqual([...seen], [0]);
});
