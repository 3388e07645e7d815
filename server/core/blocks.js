import { sql } from 'kysely';

/** SQL for the ids of everyone who has a block with `userId`, either way. */
export const barredIdsOf = (userId) => sql`select other_id from barred where user_id = ${userId}`;

/** SQL that holds if there is no block between `userId` and the user whose id is `otherId`. */
export const unblocked = (userId, otherId) => sql`(${otherId} not in (${barredIdsOf(userId)}))`;

/** Holds for a `users` row, by that name or `table`, that has a block with `userId`. */
export const barredFrom = (userId, table = 'users') =>
  sql`(not ${unblocked(userId, sql.ref(`${table}.id`))})`;

/** Holds for such a row that is active and has no block with `userId`. */
export const reachableBy = (userId, table = 'users') =>
  sql`(${sql.table(table)}.status = 'active' and not ${barredFrom(userId, table)})`;
