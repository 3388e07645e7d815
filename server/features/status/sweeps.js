import { sql } from 'kysely';
import { MINUTE } from '../../../rules/time.js';

export default async function databaseUpkeep(app) {
  // The embedded database has no autovacuum, and the feed slows without one.
  if (!app.context.settings.databaseUrl) {
    app.sweeps.add('vacuum', ({ db }) => sql`vacuum analyze`.execute(db), { every: 60 * MINUTE });
  }
}
