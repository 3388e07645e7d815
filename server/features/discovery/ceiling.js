import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';
import { squaresOutside } from '#server/core/homes.js';
import { points } from './score.js';

// Stage 2 of the ranking: the most that a professional can score, from an index alone.

/** The `with` entry that `ceiling` reads. */
export const ceilingTable = ({ localHomes }) =>
  sql`outside (squares) as (select ${opaque(squaresOutside(localHomes), 'varbit')})`;

/**
 * The ceiling of a professional `p`: their score if every author were local, less one for each
 * square on the map of their authors that has no local home.
 */
export const ceiling = (circleCount) =>
  points(
    circleCount,
    sql`(p.live_count - bit_count(p.author_squares & (select squares from outside))::int)`,
  );

/**
 * The rows of `circle` that may reach `bar`, so that the thousands whom a large circle recommends
 * need not be looked up. To contend takes many friends, or more than a `modest` number of
 * recommendations. Any number gives the same feed: this one keeps the list of those who have more
 * within twice the circle's length.
 */
export const circleWithinReachOf = (bar) => sql`
  with modest (count) as (
    select greatest(${bar} * 3 / 4, (
      select live_count from professionals where listed
      order by live_count desc offset (select 2 * count(*) from circle) limit 1))
  )
  select * from circle
  where ${points(sql`circle_count`, sql`(select count from modest)`)} >= ${bar}
    or id in (select id from professionals where listed and live_count > (select count from modest))`;
