import { sql } from 'kysely';
import { profileWords, recommendationWords, referralWords } from '#server/core/words.js';
import { inTransaction } from '#server/database/transaction.js';
import { wordIndexVersion as version } from './version.js';

const BATCH_ROWS = 200;

/** Each table with a `words` column: what its words come from, and how. Triggers see to `mentions`. */
const tables = {
  professionals: {
    columns: sql`category, other_categories, services, bio,
      (select display_name from users where id = user_id)`,
    wordsOf: profileWords,
  },
  referrals: { columns: sql`name, text`, wordsOf: referralWords },
  recommendations: { columns: sql`text`, wordsOf: recommendationWords },
};

/** Starts a rebuild if the stored words are another version's. One under way keeps its place. */
export const requireCurrentWords = ({ db }) =>
  sql`
    insert into word_index (version, tables_left) values (${version}, ${Object.keys(tables)})
    on conflict (only_row) do update
      set version = excluded.version, tables_left = excluded.tables_left, after_id = null
      where word_index.version <> excluded.version`.execute(db);

async function rewriteBatch(db, name, afterId) {
  const { columns, wordsOf } = tables[name];
  const { rows } = await sql`
    select id, words, ${columns} from ${sql.table(name)}
    where ${afterId ? sql`id > ${afterId}` : sql`true`} order by id limit ${BATCH_ROWS}`.execute(
    db,
  );
  const stale = rows
    .map((row) => ({ id: row.id, was: row.words, fresh: wordsOf(row) }))
    .filter(({ was, fresh }) => was !== fresh);
  // A row that was edited meanwhile has its fresh words already.
  await sql`
    update ${sql.table(name)} t set words = fresh
    from json_to_recordset(${JSON.stringify(stale)}) as stale (id uuid, was text, fresh text)
    where t.id = stale.id and t.words = was`.execute(db);
  return rows.length === BATCH_ROWS ? rows.at(-1).id : null;
}

/**
 * Does the next batch of a rebuild, and says whether there was one. Processes take turns by the
 * lock, and one that a later version has taken over from stops.
 */
export const rebuildSome = (context) =>
  inTransaction(context, async ({ db }) => {
    const { rows } = await sql`
      select tables_left, after_id from word_index
      where version = ${version} and tables_left <> '{}' for update`.execute(db);
    if (rows.length === 0) return false;
    const [{ tablesLeft, afterId }] = rows;
    const lastId = await rewriteBatch(db, tablesLeft[0], afterId);
    await sql`update word_index
      set tables_left = ${lastId ? tablesLeft : tablesLeft.slice(1)}, after_id = ${lastId}`.execute(
      db,
    );
    return true;
  });
