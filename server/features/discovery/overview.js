import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';
import { feedModes, radiusChoices } from '#rules/trust.js';
import { toKm } from '#rules/units.js';
import { everyoneListed, sharedTables } from './candidates.js';
import { MM_PER_KM } from '#server/core/geometry.js';

/** How many professionals a feed lists. */
export async function countListed({ db }, viewer, filters) {
  const { rows } = await sql`
    ${prepared} with ${sharedTables(viewer, filters)}
    select count(*)::int ${everyoneListed(viewer, filters)}`.execute(db);
  return rows[0].count;
}

/**
 * Rows of `{ category, withinKm, count, asMain }`. A professional is counted under the least of
 * `radii` that holds them and, if `byCategory`, under each of their categories. `asMain` counts
 * each of them only once.
 */
async function countInBands({ db }, viewer, filters, { radii, byCategory }) {
  const firstBeyond = radii.map((km) => Math.floor(km * MM_PER_KM) + 1);
  const counts = byCategory
    ? sql`select category, band, count(*)::int, sum(main)::int as as_main from (
        select category, band, 1 as main from listed
        union all select unnest(other_categories), band, 0 from listed
      ) trades group by 1, 2`
    : sql`select band, count(*)::int as as_main from listed group by 1`;
  const { rows } = await sql`
    ${prepared} with ${sharedTables(viewer, filters)},
    listed as (
      select p.category, p.other_categories,
        width_bucket(${viewer.distanceMm}, ${opaque(firstBeyond, 'float8[]')}) as band
      ${everyoneListed(viewer, filters)}
    ) ${counts}`.execute(db);
  return rows.map(({ category, band, count, asMain }) => ({
    category,
    withinKm: radii[band] ?? Infinity,
    count,
    asMain,
  }));
}

function total(rows, category, km) {
  const share = (row) => (category ? row.count * (row.category === category) : row.asMain);
  return rows.reduce((sum, row) => sum + (row.withinKm <= km ? share(row) : 0), 0);
}

/** How many each category, mode and radius would list, with the other filters as they are. */
export async function overview(context, viewer, filters) {
  const { mode, category, radiusKm = Infinity, unit = 'km', search } = filters;
  const choices = radiusChoices[unit].map((amount) => [amount, toKm(amount, unit)]);
  const radii = [...choices.map(([, km]) => km), radiusKm]
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  const [circle, local] = await Promise.all(
    feedModes.map((someMode) =>
      countInBands(
        context,
        viewer,
        { mode: someMode, search },
        { radii, byCategory: someMode === mode || Boolean(category) },
      ),
    ),
  );

  const byRadius = (rows) => ({
    ...Object.fromEntries(choices.map(([amount, km]) => [amount, total(rows, category, km)])),
    any: total(rows, category, Infinity),
  });
  const categories = {};
  for (const row of { circle, local }[mode].filter(({ withinKm }) => withinKm <= radiusKm)) {
    categories[row.category] = (categories[row.category] ?? 0) + row.count;
  }
  return {
    categories: Object.fromEntries(Object.entries(categories).sort()),
    circle: byRadius(circle),
    local: byRadius(local),
  };
}
