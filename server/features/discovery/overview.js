import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';
import { feedModes, radiusChoices } from '#rules/trust.js';
import { toKm } from '#rules/units.js';
import { everyoneListed, inAnyCategory, sharedTables } from './candidates.js';
import { MM_PER_KM } from '#server/core/geometry.js';

/** How many professionals a feed lists. */
export async function countListed({ db }, viewer, filters) {
  const { rows } = await sql`
    ${prepared} with ${sharedTables(viewer, filters)}
    select count(*)::int ${everyoneListed(viewer, filters)}`.execute(db);
  return rows[0].count;
}

/**
 * `bands[n]` counts those in `category`, if one is given, whom `radii[n]` is the first to hold.
 * With `categoriesWithin`, `categories` counts those within that radius under each of their trades.
 */
async function countInBands({ db }, viewer, filters, { radii, category, categoriesWithin }) {
  const firstBeyond = radii.map((km) => Math.floor(km * MM_PER_KM) + 1);
  const categories = sql`
    select coalesce(json_object_agg(category, count order by category), '{}') from (
      select category, count(*) from (
        select category, band from listed union all select unnest(other_categories), band from listed
      ) trades where band <= ${opaque(radii.indexOf(categoriesWithin), 'int')} group by 1
    ) counted`;
  const { rows } = await sql`
    ${prepared} with ${sharedTables(viewer, filters)},
    listed as (
      select p.category, p.other_categories,
        width_bucket(${viewer.distanceMm}, ${opaque(firstBeyond, 'float8[]')}) as band
      ${everyoneListed(viewer, filters)}
    )
    select (${categoriesWithin ? categories : sql`null`}) as categories,
      coalesce(json_object_agg(band, count), '{}') as bands
    from (
      select band, count(*) from listed p
      where ${category ? inAnyCategory([category]) : sql`true`} group by 1
    ) counted`.execute(db);
  return rows[0];
}

/** How many each category, mode and radius would list, with the other filters as they are. */
export async function overview(context, viewer, filters) {
  const { mode, category, radiusKm = Infinity, unit = 'km', search } = filters;
  const choices = radiusChoices[unit]
    .map((amount) => [amount, toKm(amount, unit)])
    .concat([['any', Infinity]]);
  const radii = choices
    .map(([, km]) => km)
    .concat(radiusKm)
    .sort((a, b) => a - b);

  async function countIn(someMode) {
    const { bands, categories } = await countInBands(
      context,
      viewer,
      { mode: someMode, search },
      { radii, category, categoriesWithin: someMode === mode && radiusKm },
    );
    const within = (km) =>
      radii.reduce((sum, radius, at) => sum + (radius <= km ? (bands[at] ?? 0) : 0), 0);
    return {
      categories,
      byRadius: Object.fromEntries(choices.map(([name, km]) => [name, within(km)])),
    };
  }

  const [circle, local] = await Promise.all(feedModes.map(countIn));
  return {
    categories: { circle, local }[mode].categories,
    circle: circle.byRadius,
    local: local.byRadius,
  };
}
