import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const folder = new URL('migrations/', import.meta.url);

export const migrationNames = async () =>
  (await readdir(folder)).filter((name) => /^\d.*\.sql$/.test(name)).sort();

async function getMigrations() {
  const migration = (name) => ({
    up: async (db) => sql.raw(await readFile(new URL(name, folder), 'utf8')).execute(db),
  });
  return Object.fromEntries((await migrationNames()).map((name) => [name, migration(name)]));
}

/** Applies the numbered SQL files, or those up to `last`, in one transaction, one process at a time. */
export async function migrate(db, last) {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
}
