import { sql } from 'kysely';

/**
 * For a query's `$call`: `count` rows in falling order of a time and an id column, starting behind
 * the row whose two values are `after`.
 */
export const newestFirst =
  (time, id, { count, after }) =>
  (query) =>
    query
      .$if(Boolean(after), (rows) =>
        rows.where(sql`(${sql.ref(time)}, ${sql.ref(id)}) < (${sql.join(after)})`),
      )
      .orderBy(time, 'desc')
      .orderBy(id, 'desc')
      .limit(count);
