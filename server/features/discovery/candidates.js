import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';
import { limits } from '#rules/limits.js';
import { cellsWithin, distanceMm, insideBounds, MM_PER_KM } from '#server/core/geometry.js';
import { hasLocal } from './local-count.js';

// SQL for who could be in a feed. Ranking, counting and search all start from these pieces.

// A search is checked at most for everyone who covers the viewer: about so many in a large city.
const MOST_LOOK_UPS = 12_000;

export const allOf = (conditions) =>
  sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)})`;

/** A `circle` table of the professionals whom the viewer's friends recommend. */
const circleTable = (viewer) => sql`circle as materialized (
  select r.professional_id as id, count(*)::int as circle_count, array_agg(r.author_id) as friend_ids
  from recommendations r where ${viewer.seesFromCircle} group by 1)`;

// OFFSET 0, here and below, keeps a subquery as one index probe for each row. Without it the
// planner may turn it into a join over the whole city.
export const professionalsIn = (circleRows) => sql`(
  select * from ${circleRows} known, lateral (
    select true as listed, user_id, category, other_categories, radius_km, x, y, z, live_count, distant_count, author_squares
    from professionals where id = known.id and listed offset 0
  ) p) p`;

/** No professional beyond the largest service radius can cover the viewer. */
export const nearbyCells = (viewer, radiusKm = Infinity) =>
  opaque(cellsWithin(Math.min(radiusKm, limits.serviceRadiusKm.max), viewer.point), 'int[]');

/** A professional is listed under their category and under each of their others. */
export function inAnyCategory(ids) {
  const wanted = opaque(ids, 'text[]');
  return sql`(p.category = any(${wanted}) or p.other_categories && ${wanted})`;
}

const coversViewer = (viewer) =>
  sql`${distanceMm(viewer.point)} <= p.radius_km * ${sql.lit(MM_PER_KM)}`;

/** The cheap conditions on a professional `p`. With a search, `matchesSearch` must follow. */
export const passesFilters = (viewer, { mode, category, radiusKm, bounds, search }) =>
  allOf([
    viewer.seesProfessional,
    category && inAnyCategory([category]),
    mode === 'local' && search?.mayMatchNearby,
    mode === 'local' && coversViewer(viewer),
    radiusKm && sql`${distanceMm(viewer.point)} <= ${radiusKm * MM_PER_KM}`,
    bounds && insideBounds(bounds),
  ]);

export const matchesSearch = ({ mode, search }) =>
  (mode === 'local' ? search?.matchesNearby : search?.matches) ?? sql`true`;

/**
 * The `with` list that a statement using `passesFilters` starts with. `lookUps` is about how many
 * professionals it would check a search for, one by one, if not everyone.
 */
export function sharedTables(viewer, { mode, search }, lookUps = Infinity) {
  const lists = mode === 'local' && search ? search.tables(Math.min(lookUps, MOST_LOOK_UPS)) : [];
  return sql.join([circleTable(viewer), ...lists]);
}

/** The `from` and `where` clauses for every professional `p` in a feed, unranked. */
export function everyoneListed(viewer, filters) {
  const [wanted, matches] = [passesFilters(viewer, filters), matchesSearch(filters)];
  return filters.mode === 'circle'
    ? sql`from ${professionalsIn(sql`circle`)} where ${wanted} and ${matches}`
    : sql`from professionals p
        where p.cell = any(${nearbyCells(viewer)}) and p.live_count > 0 and ${wanted}
          and case when ${matches} then ${hasLocal(viewer)} end`;
}
