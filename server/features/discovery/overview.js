import { sql } from 'kysely';
import { prepared } from '../../database/prepared.js';
import { radiusChoicesKm } from '../../../rules/trust.js';
import { everyoneListed, sharedTables } from './candidates.js';
import { MM_PER_KM } from './geometry.js';

const total = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

/** How many each category, mode and radius would list, with the other filters as they are. */
export async function overview({ db }, viewer, { mode, category, radiusKm, search }) {
  const within = (km) => sql`count(*) filter (where distance_mm <= ${km * MM_PER_KM})`;
  const { rows } = await sql`
    ${prepared} with ${sharedTables(viewer, search)}
    select mode, category, count(*) as "any", ${within(radiusKm ?? Infinity)} as chosen,
      ${sql.join(radiusChoicesKm.map((km) => sql`${within(km)} as ${sql.id(String(km))}`))}
    from (${everyoneListed(viewer, search)} offset 0) listed
    group by mode, category order by category`.execute(db);

  const countsIn = (someMode) => {
    const wanted = rows.filter(
      (row) => row.mode === someMode && (!category || row.category === category),
    );
    return Object.fromEntries(
      [...radiusChoicesKm, 'any'].map((radius) => [radius, total(wanted, radius)]),
    );
  };
  const chips = rows.filter((row) => row.mode === mode && row.chosen > 0);
  return {
    categories: Object.fromEntries(chips.map((row) => [row.category, row.chosen])),
    circle: countsIn('circle'),
    local: countsIn('local'),
  };
}
