import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { OperatorError } from '#server/operator-error.js';

const folder = new URL('migrations/', import.meta.url);

export const migrationNames = async () =>
  (await readdir(folder)).filter((name) => /^\d.*\.sql$/.test(name)).sort();

async function getMigrations() {
  const migration = (name) => ({
    up: async (db) => sql.raw(await readFile(new URL(name, folder), 'utf8')).execute(db),
  });
  return Object.fromEntries((await migrationNames()).map((name) => [name, migration(name)]));
}

/** The name of the newest migration that a database has had, or null. */
export async function lastMigration(db) {
  const probe = await sql`select to_regclass('kysely_migration') is not null as exists`.execute(db);
  if (!probe.rows[0].exists) return null;
  return (await sql`select max(name) as name from kysely_migration`.execute(db)).rows[0].name;
}

export async function refuseNewerDatabase(db) {
  const applied = await lastMigration(db);
  if (!applied || (await migrationNames()).includes(applied)) return;
  throw new OperatorError(
    'A newer Goodword has upgraded this database. Run that version, or restore an earlier backup.',
  );
}

// In another encoding, an emoji is refused or counts as four characters.
async function checkNewDatabase(db) {
  const { rows } = await sql`select current_setting('server_encoding') = 'UTF8'
    and has_schema_privilege(current_schema(), 'create') as fit`.execute(db);
  if (rows[0].fit) return;
  throw new OperatorError(
    'The database must be in UTF8, and its role must be allowed to create tables. ' +
      'Make it with: createdb --owner <role> --encoding UTF8 --template template0 <name>',
  );
}

/** Applies the numbered SQL files, or those up to `last`, in one transaction, one process at a time. */
export async function migrate(db, last) {
  await refuseNewerDatabase(db);
  const applied = await lastMigration(db);
  if (!applied) await checkNewDatabase(db);
  const newest = (await migrationNames()).at(-1);
  const isUpgrade = applied !== null && applied < (last ?? newest);
  if (isUpgrade) console.error('Upgrading the database. A large one takes some minutes.');
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
  // Until a rewritten table is vacuumed, the feed cannot read from its indexes alone.
  if (isUpgrade) await sql`vacuum analyze`.execute(db);
}
