import { sql } from 'kysely';
import { entryWords } from '#rules/search/entry-words.js';
import { needlesOf, reduceCondition } from '#rules/search/matcher.js';
import { TAIL_MARK, textWords } from '#rules/search/words.js';
import { opaque } from '#server/database/prepared.js';

// What the `words` columns hold, and rules/search/matcher.js as SQL over them.

// With more spellings than this, it is quicker to ask first which of them any text holds.
const FEW_SPELLINGS = 12;

export const recommendationWords = ({ text }) => textWords(text).join(' ');

export const referralWords = ({ name, text }) =>
  entryWords({ name, texts: [text ?? ''] }).join(' ');

export const profileWords = ({ displayName, category, otherCategories = [], services, bio }) =>
  entryWords({
    categories: [category, ...otherCategories],
    name: displayName ?? '',
    services: services.map(({ name }) => name),
    texts: [bio],
  }).join(' ');

const joined = (parts, operator, ifNone) =>
  parts.length > 0 ? sql`(${sql.join(parts, operator)})` : ifNone;

/** A condition as SQL, given the SQL for being in some `trades` and for holding a `needle`. */
export const conditionSql = (condition, { trades, needle }) =>
  reduceCondition(condition, {
    all: (parts) => joined(parts, sql` and `, sql`true`),
    any: (parts) => joined(parts, sql` or `, sql`false`),
    trades,
    needle,
  });

const startsAs = ({ prefix, findsTails }) => sql`(
  word between ${opaque(prefix, 'text')} and ${opaque(`${prefix}\u{10ffff}`, 'text')}
  ${findsTails ? sql`` : sql`and word not like ${sql.lit(`%${TAIL_MARK}`)}`})`;

/** SQL for a `words` column holding what a needle finds. It reads the whole text. */
export const wordsHold = (column, needle) => sql`exists (
  select from string_to_table(${column} collate "C", ' ') as word
  where word = any(${opaque(needle.spellings, 'text[]')})
    or ${needle.prefix === null ? sql`false` : startsAs(needle)})`;

// One index range for each spelling. Given OR or ANY, the planner may read every other word too.
const rangesOf = (needle, condition) =>
  [
    needle.prefix !== null &&
      sql`select * from mentions where ${startsAs(needle)} and ${condition}`,
    needle.spellings.length > 0 &&
      sql`select spelled.* from unnest(${opaque(needle.spellings, 'text[]')}) as spelling,
        lateral (select * from mentions where word = spelling and ${condition} offset 0) spelled`,
  ].filter(Boolean);

/** SQL for the mentions `r` that a needle finds, among those that meet a `condition`. */
export const mentionsOf = (needle, condition) =>
  sql`${joined(rangesOf(needle, condition), sql` union all `, sql`(select * from mentions limit 0)`)} r`;

/** SQL that is false only if no text holds a needle. ORDER BY keeps the planner on the index. */
export const mayBeKnown = (needle) =>
  needle.prefix === null || needle.spellings.length > 0
    ? sql`true`
    : sql`(select word from mentions where ${startsAs(needle)} order by word limit 1) is not null`;

const inMentions = (guesses) => sql`
  select guess from unnest(${guesses}::text[]) as guess
  where exists (select from mentions where word = guess offset 0)`;

/**
 * The same condition, less the hundreds of misspellings that no text holds. `selectKnown(guesses)` is
 * SQL for each `guess` among them that some text does hold.
 */
export async function withKnownSpellings({ db }, condition, selectKnown = inMentions) {
  const hasMany = ({ spellings }) => spellings.length > FEW_SPELLINGS;
  const guesses = needlesOf(condition)
    .filter(hasMany)
    .flatMap(({ spellings }) => spellings);
  if (guesses.length === 0) return condition;
  const { rows } = await selectKnown(guesses).execute(db);
  const known = new Set(rows.map(({ guess }) => guess));
  return reduceCondition(condition, {
    all: (all) => ({ all }),
    any: (any) => ({ any }),
    trades: (trades) => ({ trades }),
    needle: (needle) =>
      hasMany(needle)
        ? { ...needle, spellings: needle.spellings.filter((one) => known.has(one)) }
        : needle,
  });
}
