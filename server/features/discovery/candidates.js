import { sql } from 'kysely';
import { opaque } from '../../database/prepared.js';
import { limits } from '../../../rules/limits.js';
import { cellsWithin, distanceMm, insideBounds, MM_PER_KM } from './geometry.js';

// SQL for who could be in a feed. Ranking, counting and search all start from these pieces.

export const allOf = (conditions) =>
  sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)})`;

/** A `circle (id, circle_count)` table of the professionals whom the viewer's friends recommend. */
export const circleTable = (viewer) => sql`circle as materialized (
  select r.professional_id as id, count(*)::int as circle_count
  from recommendations r where ${viewer.seesFromCircle} group by 1)`;

// OFFSET 0, here and below, keeps a subquery as one index probe for each row. Without it the
// planner may turn it into a join over the whole city.
export const circleProfessionals = sql`circle, lateral (select * from professionals where id = circle.id offset 0) p`;

/** No professional beyond the largest service radius can cover the viewer. */
export const nearbyCells = (viewer, radiusKm = Infinity) =>
  opaque(cellsWithin(Math.min(radiusKm, limits.serviceRadiusKm.max), viewer.point), 'int[]');

const coversViewer = (viewer) =>
  sql`${distanceMm(viewer.point)} <= p.radius_km * ${sql.lit(MM_PER_KM)}`;

const localRecommendations = (viewer) =>
  sql`from recommendations r where r.professional_id = p.id and ${viewer.seesFromLocal}`;

export const localCount = (viewer) => sql`(select count(*)::int ${localRecommendations(viewer)})`;

const latest = sql`(select true as live, p.latest_author_id as author_id, p.latest_x as x, p.latest_y as y, p.latest_z as z)`;

const hasLocal = (viewer) => sql`(
  exists (select from ${latest} r where ${viewer.seesFromLocal})
  or exists (select ${localRecommendations(viewer)} offset 0))`;

/** The cheap conditions on a professional `p`. With a search, `matchesSearch` must follow. */
export const passesFilters = (viewer, { mode, category, radiusKm, bounds, search }) =>
  allOf([
    viewer.seesProfessional,
    category && sql`p.category = ${opaque(category, 'text')}`,
    mode === 'local' && search?.mayMatch,
    mode === 'local' && coversViewer(viewer),
    radiusKm && sql`${distanceMm(viewer.point)} <= ${radiusKm * MM_PER_KM}`,
    bounds && insideBounds(bounds),
  ]);

export const matchesSearch = (search) => search?.matches ?? sql`true`;

/** The `with` list that a statement using `passesFilters` starts with. */
export const sharedTables = (viewer, search) =>
  sql.join([circleTable(viewer), ...(search?.tables ?? [])]);

/** Everyone in the Circle or the Local feed, unranked, as rows of `(mode, category, distance_mm)`. */
export function everyoneListed(viewer, search) {
  const columns = sql`p.category, ${distanceMm(viewer.point)} as distance_mm`;
  return sql`
    select 'circle' as mode, ${columns}
    from ${circleProfessionals} where ${passesFilters(viewer, { mode: 'circle', search })}
      and ${matchesSearch(search)}
    union all
    select 'local', ${columns}
    from (
      select p.id, p.category, p.x, p.y, p.z, p.latest_author_id, p.latest_x, p.latest_y, p.latest_z
      from professionals p
      where p.cell = any(${nearbyCells(viewer)}) and p.live_count > 0
        and ${passesFilters(viewer, { mode: 'local', search })} and ${matchesSearch(search)} offset 0
    ) p where ${hasLocal(viewer)}`;
}
