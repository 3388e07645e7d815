import { sql } from 'kysely';
import { chooseReading } from '#rules/search/query.js';
import { isOrdinary } from '#server/core/ordinary-words.js';
import { conditionSql, withKnownSpellings, wordsHold } from '#server/core/words.js';
import { opaque, prepared } from '#server/database/prepared.js';
import { placeAndWords } from '#server/features/discovery/search-input.js';

const all = (conditions) => sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
const inCategories = (ids) => sql`r.category = any(${opaque(ids, 'text[]')})`;

/**
 * SQL that holds if any shared referral has this word, or with the `ending` ":*" one that starts so.
 * MATERIALIZED keeps the planner on the index, where it would hope for an early hit in the table.
 */
const isInAnyReferral = (word, ending = '') => sql`exists (
  with holding as materialized (
    select from referrals where live and array_to_tsvector(string_to_array(words, ' '))
      @@ (array_to_tsvector(array[${word}])::text || ${sql.lit(ending)})::tsquery)
  select from holding)`;

const inReferrals = (guesses) => sql`
  select guess from unnest(${guesses}::text[]) as guess where ${isInAnyReferral(sql`guess`)}`;

// Splitting each of a large circle's texts is slow, so only those that pass LIKE are split.
function holdsNeedle(needle) {
  const { prefix, spellings } = needle;
  const parts = [...spellings.map((word) => `${word} `), ...(prefix === null ? [] : [prefix])];
  const patterns = opaque(
    parts.map((part) => `% ${part}%`),
    'text[]',
  );
  const mayBeKnown =
    prefix && spellings.length === 0 ? isInAnyReferral(opaque(prefix, 'text'), ':*') : sql`true`;
  return sql`(${mayBeKnown} and ' ' || r.words || ' ' like any(${patterns})
    and ${wordsHold(sql`r.words`, needle)})`;
}

// Friend by friend, so that it can stop at the first match without reading the whole circle.
async function findsAnyone({ db }, user, matches) {
  const { rows } = await sql`
    ${prepared} select from friends, lateral (
      select from referrals r where r.live and r.author_id = friend_id and ${matches} offset 0) r
    where user_id = ${user.id} limit 1`.execute(db);
  return rows.length > 0;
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
    findsAnyone: (matches) => findsAnyone(context, request.user, matches),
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
