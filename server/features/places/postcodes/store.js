import { sql } from 'kysely';
import { OperatorError } from '#server/operator-error.js';
import { loadPlaceIndex } from '../place-index.js';
import { buildPostalIndex } from './postal-index.js';

const NO_SUCH_TABLE = '42P01';

/** Puts each of `countries`, `{ country, lines }`, in place of what that country had: all or none. */
export async function importPostcodes({ db }, { countries }) {
  await db
    .insertInto('postcodes')
    .values(countries)
    .onConflict((conflict) =>
      conflict.column('country').doUpdateSet({ lines: sql`excluded.lines` }),
    )
    .execute()
    .catch((error) => {
      if (error.code !== NO_SUCH_TABLE) throw error;
      throw new OperatorError(
        'The data is from an earlier version. Start the server once, then import.',
      );
    });
  return {};
}

// A process keeps one index, and builds it again when any process has imported something else.
let built = {};

async function build(db, towns) {
  const imported = await db.selectFrom('postcodes').select(['country', 'lines']).execute();
  return buildPostalIndex(towns, imported);
}

/** All that place search reads: `{ towns, postal }`. */
export async function loadGazetteer({ db }) {
  const towns = await loadPlaceIndex();
  const digests = await db.selectFrom('postcodes').select('digest').orderBy('country').execute();
  const version = digests.map(({ digest }) => digest).join();
  if (built.version !== version) {
    built = { version, postal: build(db, towns) };
    built.postal.catch(() => (built = {}));
  }
  return { towns, postal: await built.postal };
}
