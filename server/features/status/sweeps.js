import { sql } from 'kysely';
import { MINUTE } from '../../../rules/time.js';

export default async function databaseUpkeep(app) {
  if (app.context.settings.databaseUrl) return;
  // The embedded database has no autovacuum, and the feed slows without one.
  app.sweeps.add('vacuum', ({ db }) => sql`vacuum analyze`.execute(db), { every: 60 * MINUTE });
  // Nor has it a checkpointer: its log, and the recovery after a crash, would grow without end.
  app.sweeps.add('checkpoint', ({ db }) => sql`checkpoint`.execute(db), { every: 2 * MINUTE });
}
