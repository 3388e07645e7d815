import { sql } from 'kysely';
import { MINUTE } from '#rules/time.js';

async function vacuumChangedTables({ db }) {
  const { rows } = await sql`
    select c.relname from pg_stat_user_tables s join pg_class c on c.oid = s.relid
    where n_mod_since_analyze > 50 + 0.02 * c.reltuples`.execute(db);
  for (const { relname } of rows) await sql`vacuum analyze ${sql.id(relname)}`.execute(db);
}

export default async function databaseUpkeep(app) {
  if (app.context.settings.databaseUrl) return;
  // The embedded database has no autovacuum, and the feed slows without one.
  app.sweeps.add('vacuum', vacuumChangedTables);
  // Nor has it a checkpointer: its log, and the recovery after a crash, would grow without end.
  app.sweeps.add('checkpoint', ({ db }) => sql`checkpoint`.execute(db), { every: 2 * MINUTE });
}
