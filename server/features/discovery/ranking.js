import { sql } from 'kysely';
import { opaque, prepared } from '../../database/prepared.js';
import { CIRCLE_POINTS, LOCAL_POINTS } from '../../../rules/trust.js';
import {
  allOf,
  circleProfessionals,
  circleTable,
  localCount,
  matchesSearch,
  nearbyCells,
  passesFilters,
  sharedTables,
} from './candidates.js';
import { distanceMm } from './geometry.js';

const FIRST_BATCH_FACTOR = 1.5;

const points = (circle, local) =>
  sql`(${sql.lit(CIRCLE_POINTS)} * ${circle} + ${sql.lit(LOCAL_POINTS)} * ${local})`;

/**
 * The best `count` professionals, exactly, without scoring the whole city.
 *
 * Nobody can score more than their `ceiling`, which takes every live recommendation as local.
 * So the best by ceiling are scored first, the last score needed from them sets a bar, and of
 * the others only those whose ceiling reaches the bar are scored too.
 *
 * `after` is `{ trustScore, distanceMm, id, seen }`, the last row of the page before.
 */
function rankingQuery(viewer, filters, { count, after }) {
  const isLocalMode = filters.mode === 'local';
  const batchSize = opaque(Math.ceil(FIRST_BATCH_FACTOR * (count + (after?.seen ?? 0))), 'bigint');
  const wanted = passesFilters(viewer, filters);
  const matches = matchesSearch(filters.search);
  const candidate = (circleCount) => sql`p.id, p.category, ${circleCount} as circle_count,
    ${points(circleCount, sql`p.live_count`)} as ceiling, ${distanceMm(viewer.point)} as distance_mm`;

  // Walks down each nearby cell's index, most recommended first.
  const strangers = (until) =>
    isLocalMode
      ? sql`union all
          select p.* from unnest(${nearbyCells(viewer, filters.radiusKm)}) as nearby (cell),
          lateral (
            select ${candidate(sql`0`)} from professionals p
            where p.cell = nearby.cell and p.live_count > 0
              and p.id not in (select id from circle) and ${wanted} and ${matches} ${until}
          ) p`
      : sql``;

  const scored = (candidates) => sql`
    select * from (
      select p.*, ${points(sql`circle_count`, sql`local_count`)} as trust_score
      from (select p.*, ${localCount(viewer)} as local_count from ${candidates} p offset 0) p
    ) p
    where ${allOf([
      isLocalMode && sql`local_count > 0`,
      after &&
        sql`(-trust_score, distance_mm, id) > (${-after.trustScore}, ${after.distanceMm}, ${after.id})`,
    ])}`;

  const bar = sql`(select score from bar)`;
  return sql`
    ${prepared} with ${sharedTables(viewer, filters.search)},
    known as materialized (
      select ${candidate(sql`circle.circle_count`)}
      from ${circleProfessionals} where ${wanted}
    ),
    first_batch as materialized (
      select * from (
        select * from (select * from known order by ceiling desc offset 0) p
        where ${matches} limit ${batchSize}
      ) best_known
      ${strangers(sql`order by p.live_count desc limit ${batchSize}`)}
      order by ceiling desc limit ${batchSize}
    ),
    first_scores as materialized (${scored(sql`first_batch`)}),
    bar as materialized (
      select coalesce(
        (select trust_score from first_scores order by 1 desc offset ${opaque(count - 1, 'int')} limit 1), 0
      ) as score
    ),
    second_batch as (
      select * from (
        select * from known p where ceiling >= ${bar} and ${matches}
        ${strangers(sql`and p.live_count >= ${bar} / ${sql.lit(LOCAL_POINTS)} offset 0`)}
      ) p where id not in (select id from first_batch)
    )
    select id, circle_count, local_count, trust_score, distance_mm
    from (select * from first_scores union all ${scored(sql`second_batch`)}) p
    order by trust_score desc, distance_mm, id
    limit ${opaque(count, 'int')}`;
}

export const rank = async ({ db }, viewer, filters, range) =>
  (await rankingQuery(viewer, filters, range).execute(db)).rows;

/** The same rows as `rank` for given professionals, leaving out those closed to the viewer. */
export async function standingsOf({ db }, viewer, ids) {
  const { rows } = await sql`
    ${prepared} with ${circleTable(viewer)}
    select p.id, coalesce(circle_count, 0) as circle_count, ${localCount(viewer)} as local_count,
      ${viewer.point ? distanceMm(viewer.point) : sql`null`} as distance_mm
    from professionals p left join circle using (id)
    where p.id = any(${opaque(ids, 'uuid[]')}) and ${viewer.mayOpenProfile}
    order by array_position(${ids}::uuid[], p.id)`.execute(db);
  return rows;
}
