import { sql } from 'kysely';
import { chooseReading } from '#rules/search/query.js';
import { isOrdinary } from '#server/core/ordinary-words.js';
import { withKnownSpellings } from '#server/core/words.js';
import { prepared } from '#server/database/prepared.js';
import { everyoneListed, sharedTables } from './candidates.js';
import { countListed } from './overview.js';
import { searchSql } from './search-sql.js';

// Where anyone matches a common word, one of the first few does.
const LOOK_UPS_TO_FIND_ONE = 50;

async function findsAnyone({ db }, viewer, search) {
  // Local comes first, since it can stop at its first match without reading the circle.
  const [local, circle] = ['local', 'circle'].map((mode) => ({ mode, search }));
  const { rows } = await sql`
    ${prepared} with ${sharedTables(viewer, local, LOOK_UPS_TO_FIND_ONE)}
    select from (
      select ${everyoneListed(viewer, local)} union all select ${everyoneListed(viewer, circle)} limit 1
    ) listed where ${search.isPossible}`.execute(db);
  return rows.length > 0;
}

/**
 * The first reading of `text` that finds anyone for this viewer, with its SQL. Mode and filters
 * play no part, so that list, map and counts always read a search the same way.
 */
export async function readSearch(context, viewer, text, ignore) {
  if (!text) return undefined;
  const inFeed = {
    sqlOf: async (condition) => searchSql(viewer, await withKnownSpellings(context, condition)),
    findsAnyone: (search) => findsAnyone(context, viewer, search),
  };
  const chosen = await chooseReading(text, { isOrdinary, ignore }, inFeed);
  return { ...chosen.reading, ...chosen.sql };
}

/** How many more the trade would list, had the search not been narrowed. */
export async function countLeftOut(context, viewer, filters) {
  const { wholeTrade } = filters.search ?? {};
  if (!wholeTrade) return 0;
  const inTrade = await countListed(context, viewer, {
    ...filters,
    search: searchSql(viewer, wholeTrade),
  });
  return Math.max(0, inTrade - (await countListed(context, viewer, filters)));
}
