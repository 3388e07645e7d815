import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';
import { LOCAL_POINTS } from '#rules/trust.js';
import {
  allOf,
  matchesSearch,
  nearbyCells,
  recommendedByFriends,
  recommendedIn,
  sharedTables,
} from './candidates.js';
import { ceiling, ceilingTable, circleWithinReachOf } from './ceiling.js';
import { scores, scoreTables } from './score.js';

// The best of a feed, exactly, without scoring the whole city. A professional passes through up
// to three stages: candidates.js finds them, ceiling.js says the most that they could score, and
// score.js what they do score. docs/trust-ranking.md works through an example.
//
// A *candidate* is a row of `candidateColumns`, and a *batch* a table of those to be scored.
// A *standing* is a row of `scores`. A *bar* is the last score on a page of the standings so far.

const BATCH_FACTOR = 1.5;
// A batch also has room for those on earlier pages. The cursor says how many, and may be forged.
const MOST_SEEN = 1000;
// So many more than a batch are looked up at once. For most viewers that is their whole circle.
const MORE_FROM_CIRCLE = 200;
// To fill one place in a batch, a search is checked in several cells, and for some who don't match.
const LOOK_UPS_PER_PLACE = 8;

/** A search's condition may read the first three. */
const candidateColumns = (circleCount, friendIds) => sql`
  p.id, p.category, p.other_categories, ${circleCount} as circle_count, ${friendIds} as friend_ids,
  ${ceiling(circleCount)} as ceiling`;

/** The candidates in `circleRows`, a table that holds part of `circle`. */
const candidatesFrom = (viewer, filters, circleRows) => sql`
  select ${candidateColumns(sql`circle_count`, sql`friend_ids`)}
  ${recommendedByFriends(viewer, filters, circleRows)}`;

/** The candidates in `cell` whom no friend recommends. */
const strangersIn = (viewer, filters, cell) => sql`
  select ${candidateColumns(sql`0`, sql`'{}'::uuid[]`)}
  ${recommendedIn(viewer, filters, cell)} and p.id not in (select id from circle)`;

const alsoInLocal = ({ mode }, query) => (mode === 'local' ? sql`union all ${query}` : sql``);

/** Holds for a row that `table` had no room for. With room left, it took all that it could. */
const leftOutOf = (table, room) => sql`(select count(*) from ${sql.table(table)}) = ${room}
  and id not in (select id from ${sql.table(table)})`;

/** The standings of those in `batch` who belong on this page or a later one. */
function standingsIn(viewer, { mode }, { after }, batch) {
  const belongs = allOf([
    mode === 'local' && sql`local_count > 0`,
    after &&
      sql`(-trust_score, distance_mm, id) > (${-after.trustScore}, ${after.distanceMm}, ${after.id})`,
  ]);
  return sql`select * from (${scores(viewer, batch)}) scored where ${belongs}`;
}

/** The bar that the table `standings` sets: 0, if it doesn't fill a page. */
const barOf = ({ count }, standings) => sql`select coalesce((
  select trust_score from ${sql.table(standings)}
  order by trust_score desc offset ${opaque(count - 1, 'int')} limit 1), 0)`;

/**
 * 1. The most promising candidates are scored, which sets a bar.
 * 2. Those whose ceiling reaches it contend. The best of them are scored, which raises the bar.
 * 3. The contenders who still reach it are scored.
 */
export function rankingQuery(viewer, filters, range) {
  const seen = Math.min(range.after?.seen ?? 0, MOST_SEEN);
  const size = Math.ceil(BATCH_FACTOR * (range.count + seen));
  const batchSize = opaque(size, 'bigint');
  const innerSize = opaque(size + MORE_FROM_CIRCLE, 'bigint');
  const matches = matchesSearch(filters);
  const firstBar = sql`(select score from first_bar)`;
  const cells = nearbyCells(viewer, filters.radiusKm);
  // Both read only the top of each cell's index, where the most recommended are.
  const topStrangers = sql`select top.* from unnest(${cells}) as nearby (cell), lateral (
    ${strangersIn(viewer, filters, sql`nearby.cell`)} and ${matches}
    order by p.live_count desc limit ${batchSize}) top`;
  const strangersAtBar = sql`${strangersIn(viewer, filters, sql`any(${cells})`)}
    and p.live_count >= ${firstBar} / ${sql.lit(LOCAL_POINTS)}`;

  return sql`
    with ${sharedTables(viewer, filters, LOOK_UPS_PER_PLACE * size)},
    ${ceilingTable(viewer)}, ${scoreTables(viewer)},

    inner_circle as (select * from circle order by circle_count desc limit ${innerSize}),
    inner_candidates as (${candidatesFrom(viewer, filters, 'inner_circle')}),
    first_batch as (
      select * from inner_candidates p where ${matches} ${alsoInLocal(filters, topStrangers)}
      order by ceiling desc limit ${batchSize}
    ),
    first_standings as (${standingsIn(viewer, filters, range, 'first_batch')}),
    first_bar (score) as (${barOf(range, 'first_standings')}),

    outer_circle as (
      select * from (${circleWithinReachOf(firstBar)}) circle
      where ${leftOutOf('inner_circle', innerSize)}
    ),
    contenders as (
      select * from (
        select * from (select * from inner_candidates ${alsoInLocal(filters, strangersAtBar)}) p
        where ${leftOutOf('first_batch', batchSize)}
        union all ${candidatesFrom(viewer, filters, 'outer_circle')}
      ) p where ceiling >= ${firstBar}
    ),
    second_batch as (
      -- OFFSET 0 sorts first, so that a search is checked for no more rows than the batch needs.
      select * from (select * from contenders order by ceiling desc offset 0) p
      where ${matches} limit ${batchSize}
    ),
    standings_so_far as (
      select * from first_standings union all ${standingsIn(viewer, filters, range, 'second_batch')}
    ),

    last_batch as (
      select * from contenders p where ${leftOutOf('second_batch', batchSize)}
        and ceiling >= (${barOf(range, 'standings_so_far')}) and ${matches}
    )
    select id, circle_count, friend_ids, local_count, distance_mm, trust_score
    from (
      select * from standings_so_far union all ${standingsIn(viewer, filters, range, 'last_batch')}
    ) standings
    order by trust_score desc, distance_mm, id
    limit ${opaque(range.count, 'int')}`;
}

/**
 * The standings of the best `range.count` professionals. For a later page, `range.after` is
 * `{ trustScore, distanceMm, id, seen }`: the last row so far, and how many there have been.
 */
export const rank = async ({ db }, viewer, filters, range) =>
  (
    await sql`${prepared} select id, circle_count, local_count, distance_mm, trust_score
    from (${rankingQuery(viewer, filters, range)}) standings`.execute(db)
  ).rows;
