import { sql } from 'kysely';
import { readQuery } from '#rules/search/query.js';
import { isOrdinary } from '#server/core/ordinary-words.js';
import { conditionSql, wordsHold } from '#server/core/words.js';
import { opaque } from '#server/database/prepared.js';
import { placeAndWords } from '#server/features/discovery/search-input.js';
import { sharedWith } from './circle.js';

const all = (conditions) => sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
const inCategories = (ids) => sql`r.category = any(${opaque(ids, 'text[]')})`;

/** The first reading of the search that finds any of the circle's referrals. They have no place. */
async function matchesSearch({ db }, request) {
  const { words } = await placeAndWords(request);
  if (!words) return null;
  const readings = readQuery(words, { isOrdinary, ignore: request.query.ignore }).map(
    ({ condition }) =>
      conditionSql(condition, {
        trades: inCategories,
        needle: (needle) => wordsHold(sql`r.words`, needle),
      }),
  );
  for (const matches of readings.slice(0, -1)) {
    const query = sql`select from referrals r where ${sharedWith(request.user)} and ${matches} limit 1`;
    if ((await query.execute(db)).rows.length > 0) return matches;
  }
  return readings.at(-1);
}

/** A request's filters, and whose page it is, as SQL over a referral `r`. */
export async function referralFilter(context, request) {
  const { category, friendId } = request.query;
  return all(
    [
      category && inCategories([category]),
      friendId && sql`r.author_id = ${opaque(friendId, 'uuid')}`,
      await matchesSearch(context, request),
    ].filter(Boolean),
  );
}
