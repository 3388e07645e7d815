import { sql } from 'kysely';

/** Holds for a `users` row, by that name or `table`, that has a block with `userId`, either way. */
export const barredFrom = (userId, table = 'users') =>
  sql`exists (select from barred where barred.user_id = ${userId} and other_id = ${sql.table(table)}.id)`;

/** Holds for such a row that is active and has no block with `userId`. */
export const reachableBy = (userId, table = 'users') =>
  sql`(${sql.table(table)}.status = 'active' and not ${barredFrom(userId, table)})`;
