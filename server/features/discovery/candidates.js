import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';
import { limits } from '#rules/limits.js';
import { cellsWithin, insideBounds, MM_PER_KM } from '#server/core/geometry.js';

// Stage 1 of the ranking: who could be in a feed. Counting and search start from here too.
// A professional is always `p`.

// A search lists a word's mentions to save look-ups. A longer list than so many justify is not
// worth reading: the word is then so common that its first part has named most who match.
const MOST_LOOK_UPS = 6000;

export const allOf = (conditions) =>
  sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)})`;

/** `circle` has a row for each professional whom friends recommend: how many do, and who. */
const circleTable = (viewer) => sql`circle as (
  select r.professional_id as id, count(*)::int as circle_count, array_agg(r.author_id) as friend_ids
  from recommendations r where ${viewer.seesFromCircle} group by 1)`;

/** No professional beyond the largest service radius can cover the viewer. */
export const nearbyCells = (viewer, radiusKm = Infinity) =>
  opaque(cellsWithin(Math.min(radiusKm, limits.serviceRadiusKm.max), viewer.point), 'int[]');

/** A professional is listed under their category and under each of their others. */
export function inAnyCategory(ids) {
  const wanted = opaque(ids, 'text[]');
  return sql`(p.category = any(${wanted}) or p.other_categories && ${wanted})`;
}

const coversViewer = (viewer) => sql`${viewer.distanceMm} <= p.radius_km * ${sql.lit(MM_PER_KM)}`;

/** The cheap conditions on a professional `p`. With a search, `matchesSearch` must follow. */
const passesFilters = (viewer, { mode, category, radiusKm, bounds, search }) =>
  allOf([
    viewer.seesProfessional,
    category && inAnyCategory([category]),
    mode === 'local' && search?.mayMatchNearby,
    mode === 'local' && coversViewer(viewer),
    radiusKm && sql`${viewer.distanceMm} <= ${radiusKm * MM_PER_KM}`,
    bounds && insideBounds(bounds),
  ]);

export const matchesSearch = ({ mode, search }) =>
  (mode === 'local' ? search?.matchesNearby : search?.matches) ?? sql`true`;

/**
 * The `with` list that a statement over candidates starts with. `lookUps` is about how many
 * professionals it would check a search for, one by one, if not everyone.
 */
export function sharedTables(viewer, { mode, search }, lookUps = Infinity) {
  const lists = mode === 'local' && search ? search.tables(Math.min(lookUps, MOST_LOOK_UPS)) : [];
  return sql.join([circleTable(viewer), ...lists]);
}

/** `from` and `where` for those in `circleRows`, a table like `circle`, who pass the filters. */
export const recommendedByFriends = (viewer, filters, circleRows) => sql`
  from ${sql.table(circleRows)} join professionals p using (id)
  where ${passesFilters(viewer, filters)}`;

/** `from` and `where` for those in `cell` who have any recommendation and pass the filters. */
export const recommendedIn = (viewer, filters, cell) => sql`
  from professionals p
  where p.cell = ${cell} and p.live_count > 0 and ${passesFilters(viewer, filters)}`;

// For most viewers, the author who lives nearest to the professional settles it.
const hasLocalRecommendation = (viewer) => sql`(${viewer.seesNearestAsLocal} or exists (
  select from recommendations r where r.professional_id = p.id and ${viewer.seesFromLocal}))`;

/** `from` and `where` for every professional in a feed, unranked. CASE keeps the dear checks last. */
export function everyoneListed(viewer, filters) {
  const matches = matchesSearch(filters);
  return filters.mode === 'circle'
    ? sql`${recommendedByFriends(viewer, filters, 'circle')} and ${matches}`
    : sql`${recommendedIn(viewer, filters, sql`any(${nearbyCells(viewer)})`)}
        and case when ${matches} then ${hasLocalRecommendation(viewer)} end`;
}
