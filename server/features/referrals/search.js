import { sql } from 'kysely';
import { chooseReading } from '#rules/search/query.js';
import { isOrdinary } from '#server/core/ordinary-words.js';
import { conditionSql, withKnownSpellings, wordsHold } from '#server/core/words.js';
import { opaque, prepared } from '#server/database/prepared.js';
import { placeAndWords } from '#server/features/discovery/search-input.js';
import { sharedWith } from './circle.js';

const all = (conditions) => sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
const inCategories = (ids) => sql`r.category = any(${opaque(ids, 'text[]')})`;

const inReferrals = (guesses) => sql`
  select distinct guess
  from (select words from referrals where live and string_to_array(words, ' ') && ${opaque(guesses, 'text[]')} offset 0) r,
    string_to_table(words, ' ') as guess
  where guess in (select unnest(${guesses}::text[]))`;

// Splitting each of a large circle's texts is slow, so only those that pass LIKE are split.
function holdsNeedle(needle) {
  const { prefix, spellings } = needle;
  const parts = [...spellings.map((word) => `${word} `), ...(prefix === null ? [] : [prefix])];
  const patterns = opaque(
    parts.map((part) => `% ${part}%`),
    'text[]',
  );
  return sql`(' ' || r.words || ' ' like any(${patterns}) and ${wordsHold(sql`r.words`, needle)})`;
}

/** The first reading of the search that finds any of the circle's referrals. They have no place. */
async function matchesSearch(context, request) {
  const { words } = await placeAndWords(request);
  if (!words) return null;
  const inCircle = {
    async sqlOf(condition) {
      const known = await withKnownSpellings(context, condition, inReferrals);
      return conditionSql(known, { trades: inCategories, needle: holdsNeedle });
    },
    async findsAnyone(matches) {
      const query = sql`${prepared} select from referrals r where ${sharedWith(request.user)} and ${matches} limit 1`;
      return (await query.execute(context.db)).rows.length > 0;
    },
  };
  return (await chooseReading(words, { isOrdinary, ignore: request.query.ignore }, inCircle)).sql;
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
