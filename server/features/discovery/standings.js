import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';

/** SQL for the standings of given professionals, leaving out those closed to the viewer. */
export function standingsQuery(viewer, ids) {
  const wanted = opaque(ids, 'uuid[]');
  return sql`
    select p.id, cardinality(friend_ids) as circle_count, friend_ids, local_count,
      ${viewer.distanceMm} as distance_mm
    from professionals p, lateral (
      select coalesce(array_agg(r.author_id) filter (where ${viewer.inCircle}), '{}') as friend_ids,
        count(*) filter (where ${viewer.isLocal})::int as local_count
      from recommendations r where r.professional_id = p.id and ${viewer.sees}
    ) counts
    where p.id = any(${wanted}) and ${viewer.mayOpenProfile}
    order by array_position(${wanted}, p.id)`;
}
