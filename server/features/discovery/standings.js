import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';

/** SQL for the ids of some standings. */
export const idsOf = (standings) =>
  opaque(
    standings.map(({ id }) => id),
    'uuid[]',
  );

/** Rows like those of `rank` for given professionals, leaving out those closed to the viewer. */
export async function standingsOf({ db }, viewer, ids) {
  const { rows } = await sql`
    ${prepared} select p.id, cardinality(friend_ids) as circle_count, friend_ids, local_count,
      ${viewer.distanceMm} as distance_mm
    from professionals p, lateral (
      select coalesce(array_agg(r.author_id) filter (where ${viewer.inCircle}), '{}') as friend_ids,
        count(*) filter (where ${viewer.isLocal})::int as local_count
      from recommendations r where r.professional_id = p.id and ${viewer.sees}
    ) counts
    where p.id = any(${opaque(ids, 'uuid[]')}) and ${viewer.mayOpenProfile}
    order by array_position(${ids}::uuid[], p.id)`.execute(db);
  return rows;
}
