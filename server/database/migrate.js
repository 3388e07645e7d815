import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const folder = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const names = await readdir(folder);
  const migration = (name) => ({
    up: async (db) => sql.raw(await readFile(new URL(name, folder), 'utf8')).execute(db),
  });
  return Object.fromEntries(names.map((name) => [name, migration(name)]));
}

/** Applies the numbered SQL files in one transaction, one process at a time. */
export async function migrate(db) {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
