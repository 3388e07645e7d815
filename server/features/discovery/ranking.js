import { sql } from 'kysely';
import { opaque, prepared } from '../../database/prepared.js';
import { CIRCLE_POINTS, LOCAL_POINTS } from '../../../rules/trust.js';
import {
  allOf,
  circleProfessionals,
  matchesSearch,
  nearbyCells,
  passesFilters,
  sharedTables,
} from './candidates.js';
import { distanceMm } from './geometry.js';
import { localCount, localTables, mostLocal } from './local-count.js';

const BATCH_FACTOR = 1.5;
// To fill one place in a batch, a search is checked in several cells, and for some who don't match.
const LOOK_UPS_PER_PLACE = 8;

const points = (circle, local) =>
  sql`(${sql.lit(CIRCLE_POINTS)} * ${circle} + ${sql.lit(LOCAL_POINTS)} * ${local})`;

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
  const candidate = (circleCount) => sql`p.id, p.category, p.x, p.y, p.z,
    ${circleCount} as circle_count, ${points(circleCount, localCeiling)} as ceiling`;

  // Walks down each nearby cell's index, most recommended first.
  const strangers = (until) =>
    isLocalMode
      ? sql`union all
          select p.* from unnest(${nearbyCells(viewer, filters.radiusKm)}) as nearby (cell),
          lateral (
            select ${candidate(sql`0`)} from professionals p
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
        select id, circle_count, ${localCount} as local_count,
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
    known as materialized (
      select ${candidate(sql`p.circle_count`)} from ${circleProfessionals} where ${wanted}
    ),
    first_batch as materialized (
      select * from ${bestOf(sql`known`)} best_known
      ${strangers(sql`${matches} order by p.live_count desc limit ${batchSize}`)}
      order by ceiling desc limit ${batchSize}
    ),
    first_scores as materialized (${scores(sql`first_batch`)}),
    contenders as materialized (
      select * from (
        select * from known
        ${strangers(sql`p.live_count >= ${firstBar} / ${sql.lit(LOCAL_POINTS)} offset 0`)}
      ) p where ceiling >= ${firstBar} and ${leftBy(sql`first_batch`)}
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

/** The same rows as `rank` for given professionals, leaving out those closed to the viewer. */
export async function standingsOf({ db }, viewer, ids) {
  const { rows } = await sql`
    ${prepared} select p.id, counts.*, ${viewer.point ? distanceMm(viewer.point) : sql`null`} as distance_mm
    from professionals p, lateral (
      select count(*) filter (where ${viewer.inCircle})::int as circle_count,
        count(*) filter (where ${viewer.isLocal})::int as local_count
      from recommendations r where r.professional_id = p.id and ${viewer.sees}
    ) counts
    where p.id = any(${opaque(ids, 'uuid[]')}) and ${viewer.mayOpenProfile}
    order by array_position(${ids}::uuid[], p.id)`.execute(db);
  return rows;
}
