import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';
import { feedModes, radiusChoicesKm } from '#rules/trust.js';
import { everyoneListed, sharedTables } from './candidates.js';
import { distanceMm, MM_PER_KM } from '#server/core/geometry.js';

/** Rows of `{ category, withinKm, count }`, each professional under the least of `radii` that holds them. */
async function countListed({ db }, viewer, filters, radii) {
  const firstBeyond = radii.map((km) => Math.floor(km * MM_PER_KM) + 1);
  const { rows } = await sql`
    ${prepared} with ${sharedTables(viewer, filters)}
    select p.category, width_bucket(${distanceMm(viewer.point)}, ${opaque(firstBeyond, 'float8[]')}) as band,
      count(*)::int
    ${everyoneListed(viewer, filters)} group by 1, 2`.execute(db);
  return rows.map((row) => ({ ...row, withinKm: radii[row.band] ?? Infinity }));
}

const total = (rows, km) =>
  rows.reduce((sum, { withinKm, count }) => sum + (withinKm <= km ? count : 0), 0);

/** How many each category, mode and radius would list, with the other filters as they are. */
export async function overview(context, viewer, { mode, category, radiusKm = Infinity, search }) {
  const radii = [...radiusChoicesKm, radiusKm].filter(Number.isFinite).sort((a, b) => a - b);
  const [circle, local] = await Promise.all(
    feedModes.map((someMode) => countListed(context, viewer, { mode: someMode, search }, radii)),
  );

  const byRadius = (rows) => {
    const wanted = rows.filter((row) => !category || row.category === category);
    const counts = radiusChoicesKm.map((km) => [km, total(wanted, km)]);
    return { ...Object.fromEntries(counts), any: total(wanted, Infinity) };
  };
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
