import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';
import { CIRCLE_POINTS, LOCAL_POINTS } from '#rules/trust.js';

// Stage 3 of the ranking: exact scores, without reading any recommendation by a stranger.

// Up to about so many homes, checking each is quicker than searching the list.
const SHORT_LIST = 50;

export const points = (circleCount, localCount) =>
  sql`(${sql.lit(CIRCLE_POINTS)} * ${circleCount} + ${sql.lit(LOCAL_POINTS)} * ${localCount})`;

/** The `with` list that `scores` reads. */
export function scoreTables({ localHomes, isBlockedLocal }) {
  const before = localHomes.map(([first]) => first - 1);
  const last = localHomes.map(([, home]) => home);
  return sql`
    local_runs (before, last) as (
      select * from unnest(${opaque(`{${before}}`, 'int[]')}, ${opaque(`{${last}}`, 'int[]')})
    ),
    recommended_by_blocked (ids) as (
      select array(select professional_id from recommendations r where ${isBlockedLocal})
    )`;
}

/**
 * How many of the sorted `p.homes` are local, less those of blocked authors.
 * `width_bucket` is a binary search: it gives the number of homes up to a given one.
 */
const localCount = (viewer) => sql`(
  case when cardinality(p.homes) <= ${sql.lit(SHORT_LIST)}
    then (select count(*) filter (where ${viewer.isLocal}) from (select unnest(p.homes) as home) r)
    else (
      select coalesce(sum(width_bucket(last, p.homes) - width_bucket(before, p.homes)), 0)
      from local_runs)
  end - cardinality(array_positions((select ids from recommended_by_blocked), p.id)))::int`;

/**
 * A standing for each candidate in the table `batch`:
 * `id, circle_count, friend_ids, local_count, distance_mm, trust_score`.
 *
 * Appending nothing to a long list of homes fetches it from disk, and OFFSET 0 keeps the planner
 * from copying an expression to each place that uses it. So each is worked out once.
 */
export const scores = (viewer, batch) => sql`
  select *, ${points(sql`circle_count`, sql`local_count`)} as trust_score
  from (
    select p.id, circle_count, friend_ids, ${localCount(viewer)} as local_count,
      ${viewer.distanceMm} as distance_mm
    from ${sql.table(batch)} candidate, lateral (
      select id, x, y, z, author_homes || '{}' as homes from professionals
      where id = candidate.id offset 0
    ) p offset 0
  ) counted`;
