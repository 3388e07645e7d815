import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { OperatorError } from '../operator-error.js';
import { migrate } from './migrate.js';

const owners = { real: 'a real server', demo: 'the demo', test: 'a test server' };

const read = (db) => db.selectFrom('installation').selectAll().executeTakeFirst();

// Demo and test servers let anyone in with a fixed code, so no mode opens another's data.
function refuseOtherMode(installation, mode) {
  if (installation && installation.mode !== mode) {
    throw new OperatorError(
      `This data belongs to ${owners[installation.mode]}, so ${owners[mode]} will not open it. ` +
        'Point DATA_DIR or DATABASE_URL elsewhere.',
    );
  }
}

/** Migrates the database and returns its keys, which the first start generates. */
export async function openInstallation(db, mode) {
  const { rows } = await sql`select to_regclass('installation') is not null as exists`.execute(db);
  if (rows[0].exists) refuseOtherMode(await read(db), mode);

  await migrate(db);
  await db
    .insertInto('installation')
    .values({ mode, signingKey: randomBytes(32), hashingKey: randomBytes(32) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const installation = await read(db);
  refuseOtherMode(installation, mode);
  return { signing: installation.signingKey, hashing: installation.hashingKey };
}
