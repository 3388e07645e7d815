import { sql } from 'kysely';

/** Makes other transactions that name this `key` wait until this one ends, in every process. */
export const takeTurn = ({ db }, key) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
