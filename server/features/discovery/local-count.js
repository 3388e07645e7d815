import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';
import { LOCAL_KM } from '#rules/trust.js';
import { liesWithin } from '#server/core/geometry.js';
import { squaresOutside } from '#server/core/homes.js';

// SQL for how many local recommendations a professional `p` has, without reading each of them.

// The distance in the database's `distant_count`, and a little for rounding.
const DISTANT_KM = 50.01;

/** The tables that `localCount` reads. */
export const localTables = ({ localHomes, isBlockedLocal }) => sql`
  local_runs as materialized (
    select * from unnest(
      ${opaque(
        localHomes.map(([first]) => first - 1),
        'int[]',
      )},
      ${opaque(
        localHomes.map(([, last]) => last),
        'int[]',
      )}
    ) as run (before, last)
  ),
  hidden as materialized (
    select array(select professional_id from recommendations r where ${isBlockedLocal}) as ids
  )`;

/** Two binary searches for each run of local homes. Appending nothing fetches a long list once. */
export const localCount = sql`(
  (
    select coalesce(sum(width_bucket(last, homes) - width_bucket(before, homes)), 0)::int
    from (select author_homes || '{}' as homes from professionals where id = p.id offset 0) authors, local_runs
  ) - cardinality(array_positions((select ids from hidden), p.id)))`;

/**
 * The most that `localCount` can be. Far from the viewer's home, only distant authors can be local.
 * Nearer, each of the authors' squares that has no local home holds at least one who is not.
 */
export const mostLocal = ({ home, point, localHomes }) => sql`(case
  when ${liesWithin(DISTANT_KM + LOCAL_KM, home ?? point)}
  then p.live_count - bit_count(p.author_squares & ${opaque(squaresOutside(localHomes), 'varbit')})::int
  else p.distant_count end)`;

export const hasLocal = (viewer) => sql`(${viewer.seesNearestAsLocal} or exists (
  select from recommendations r where r.professional_id = p.id and ${viewer.seesFromLocal} offset 0))`;
