import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';
import { CIRCLE_POINTS, LOCAL_POINTS } from '#rules/trust.js';
import {
  allOf,
  matchesSearch,
  nearbyCells,
  passesFilters,
  professionalsIn,
  sharedTables,
} from './candidates.js';
import { distanceMm } from '#server/core/geometry.js';
import { localCount, localTables, mostLocal } from './local-count.js';

const BATCH_FACTOR = 1.5;
// So many more than a batch are looked up at once. For most viewers that is their whole circle.
const INNER_CIRCLE_EXTRA = 200;
// To fill one place in a batch, a search is checked in several cells, and for some who don't match.
const LOOK_UPS_PER_PLACE = 8;

const points = (circle, local) =>
  sql`(${sql.lit(CIRCLE_POINTS)} * ${circle} + ${sql.lit(LOCAL_POINTS)} * ${local})`;

/**
 * The `circle` rows beyond the inner ones that may reach `bar`. A large circle recommends
 * thousands, but each needs many friends or more than a modest count to contend, and listing
 * everyone that popular is quicker than looking each up. Any modest count gives the same feed:
 * this one keeps that list within twice the circle's length.
 */
const outerCircle = (bar) => sql`
  with modest as materialized (
    select greatest(${bar} * 3 / 4, (
      select live_count from professionals where listed
      order by live_count desc offset (select 2 * count(*) from circle) limit 1
    )) as count
  )
  select * from circle where id not in (select id from inner_circle) and (
    ${points(sql`circle_count`, sql`(select count from modest)`)} >= ${bar}
    -- Read through an array, the list is always hashed, however long the planner expects it to be.
    or id in (select unnest(array(
      select id from professionals where listed and live_count > (select count from modest)
    ))))`;

/**
 * The best `count` professionals, exactly, without scoring the whole city.
 *
 * Nobody can score more than their `ceiling`. So a batch of the most promising is scored, the last
 * score needed from it sets a bar, and only those whose ceiling reaches the bar still contend.
 * A second batch, the best of these, raises the bar before the rest are scored.
 *
 * `after` is `{ trustScore, distanceMm, id, seen }`, the last row of the page before.
 */
function rankingQuery(viewer, filters, { count, after }) {
  const isLocalMode = filters.mode === 'local';
  const size = Math.ceil(BATCH_FACTOR * (count + (after?.seen ?? 0)));
  const batchSize = opaque(size, 'bigint');
  const wanted = passesFilters(viewer, filters);
  const matches = matchesSearch(filters);
  const localCeiling = mostLocal(viewer);
  const candidate = (
    circleCount,
    friendIds,
  ) => sql`p.id, p.category, p.other_categories, p.x, p.y, p.z,
    ${circleCount} as circle_count, ${friendIds} as friend_ids,
    ${points(circleCount, localCeiling)} as ceiling`;
  const known = (circleRows) => sql`
    select ${candidate(sql`p.circle_count`, sql`p.friend_ids`)}
    from ${professionalsIn(circleRows)} where ${wanted}`;

  // Walks down each nearby cell's index, most recommended first.
  const strangers = (until) =>
    isLocalMode
      ? sql`union all
          select p.* from unnest(${nearbyCells(viewer, filters.radiusKm)}) as nearby (cell),
          lateral (
            select ${candidate(sql`0`, sql`'{}'::uuid[]`)} from professionals p
            where p.cell = nearby.cell and p.live_count > 0
              and p.id not in (select id from circle) and ${wanted} and ${until}
          ) p`
      : sql``;

  // Sorted first, so that the search is checked for no more rows than the batch needs.
  const bestOf = (candidates) => sql`(
    select * from (select * from ${candidates} order by ceiling desc offset 0) p
    where ${matches} limit ${batchSize})`;

  const scores = (candidates) => sql`
    select * from (
      select *, ${points(sql`circle_count`, sql`local_count`)} as trust_score
      from (
        select id, circle_count, friend_ids, ${localCount} as local_count,
          ${distanceMm(viewer.point)} as distance_mm
        from ${candidates} p offset 0
      ) p
    ) p
    where ${allOf([
      isLocalMode && sql`local_count > 0`,
      after &&
        sql`(-trust_score, distance_mm, id) > (${-after.trustScore}, ${after.distanceMm}, ${after.id})`,
    ])}`;

  const barOf = (scored) => sql`coalesce((
    select trust_score from ${scored} order by 1 desc offset ${opaque(count - 1, 'int')} limit 1), 0)`;
  // A batch with room left has taken every candidate there is.
  const leftBy = (batch) =>
    sql`(select count(*) from ${batch}) = ${batchSize} and id not in (select id from ${batch})`;

  const firstBar = barOf(sql`first_scores`);
  return sql`
    ${prepared} with ${sharedTables(viewer, filters, LOOK_UPS_PER_PLACE * size)}, ${localTables(viewer)},
    inner_circle as materialized (
      select * from circle order by circle_count desc limit ${opaque(size + INNER_CIRCLE_EXTRA, 'bigint')}
    ),
    known as materialized (${known(sql`inner_circle`)}),
    first_batch as materialized (
      select * from ${bestOf(sql`known`)} best_known
      ${strangers(sql`${matches} order by p.live_count desc limit ${batchSize}`)}
      order by ceiling desc limit ${batchSize}
    ),
    first_scores as materialized (${scores(sql`first_batch`)}),
    outer_circle as (${outerCircle(firstBar)}),
    contenders as materialized (
      select * from (
        select * from (
          select * from known
          ${strangers(sql`p.live_count >= ${firstBar} / ${sql.lit(LOCAL_POINTS)} offset 0`)}
        ) p where ${leftBy(sql`first_batch`)}
        union all ${known(sql`outer_circle`)}
      ) p where ceiling >= ${firstBar}
    ),
    second_batch as materialized ${bestOf(sql`contenders`)},
    both_scores as materialized (
      select * from first_scores union all ${scores(sql`second_batch`)}
    ),
    last_batch as (
      select * from contenders p
      where ceiling >= ${barOf(sql`both_scores`)} and ${leftBy(sql`second_batch`)} and ${matches}
    )
    select * from both_scores union all ${scores(sql`last_batch`)}
    order by trust_score desc, distance_mm, id
    limit ${opaque(count, 'int')}`;
}

export const rank = async ({ db }, viewer, filters, range) =>
  (await rankingQuery(viewer, filters, range).execute(db)).rows;
