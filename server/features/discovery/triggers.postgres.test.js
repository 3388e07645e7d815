import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '#server/testing/server.js';
import { eventually } from '#server/testing/wait.js';

const server = await startTestServer();
after(() => server.close());
const { pool } = server.context;

// PostgreSQL fires a table's triggers in the order of their names.
async function reverseTriggers() {
  const { rows } = await pool.query(`
    select format('alter trigger %I on %s rename to %I', tgname, tgrelid::regclass,
      't' || 100 + row_number() over (order by tgname desc) || '_' || txid_current()) as statement
    from pg_trigger where not tgisinternal`);
  for (const { statement } of rows) await pool.query(statement);
}

async function assertSomeoneWaits() {
  const { rowCount } = await pool.query(`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  assert.ok(rowCount > 0);
}

test('a recommendation posted during a move is counted and found, in either order of triggers', async () => {
  for (const lat of [10, 20]) {
    const home = { lat, lng: 30 };
    const author = await server.signUp({ home });
    const professional = await server.signUpProfessional();
    const mover = await pool.connect();
    await mover.query('begin');
    await mover.query('update professionals set lat = $1, lng = 30 where id = $2', [
      lat,
      professional.profile.id,
    ]);
    const posted = server.recommend(author, professional, { text: 'Caught our stray quokka.' });
    await eventually(assertSomeoneWaits);
    await mover.query('commit').finally(() => mover.release());
    await posted;

    const { items } = await author.get('/feed?mode=local&q=quokka');
    assert.deepEqual(
      items.map(({ id, localCount }) => [id, localCount]),
      [[professional.profile.id, 1]],
    );
    await reverseTriggers();
  }
});
