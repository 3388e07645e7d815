import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startCluster } from '#server/testing/cluster.js';
import { connect } from './connect.js';
import { migrate } from './migrate.js';

const cluster = await startCluster();
after(() => cluster.stop());

async function connectedAs(parts, work) {
  const databaseUrl = Object.assign(new URL(cluster.url), parts).href;
  const { db, close } = await connect({ databaseUrl }, console);
  await work(db).finally(close);
}

test('a role needs only to own a UTF8 database, and is told if it does not', async () => {
  await connectedAs({}, async (db) => {
    await sql`create role plain login password 'secret'`.execute(db);
    await sql`create database own owner plain`.execute(db);
    await sql`create database latin owner plain encoding 'LATIN1' template template0`.execute(db);
  });
  const migrated = (pathname) =>
    connectedAs({ username: 'plain', password: 'secret', pathname }, migrate);

  await migrated('own');
  for (const unfit of ['latin', 'postgres']) await assert.rejects(migrated(unfit), /createdb/);
});
