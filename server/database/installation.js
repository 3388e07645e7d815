import { randomBytes } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { orNullIfMissing } from '#server/disk.js';
import { OperatorError } from '#server/operator-error.js';
import { migrate, refuseNewerDatabase } from './migrate.js';

const owners = { real: 'a real server', demo: 'the demo', test: 'a test server' };

// Demo and test servers let anyone in with a fixed code, so no mode opens another's data.
export function refuseOtherMode(owner, mode) {
  if (owner && owner !== mode) {
    throw new OperatorError(
      `This data belongs to ${owners[owner]}, so ${owners[mode]} will not open it. ` +
        'Point DATA_DIR or DATABASE_URL elsewhere.',
    );
  }
}

// The folder is marked as well as the database, since with PostgreSQL it holds only media.
export const modeOfFolder = (dataDir) => orNullIfMissing(readFile(join(dataDir, 'mode'), 'utf8'));

export async function markFolder(dataDir, mode) {
  if (await modeOfFolder(dataDir)) return;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(join(dataDir, 'mode'), mode, { flush: true });
}

/** The mode and keys of a database, unless no server has ever started on it. */
export async function findInstallation(db) {
  const probe = sql`select to_regclass('installation') is not null as exists`;
  const { rows } = await probe.execute(db).catch((error) => {
    throw new OperatorError(
      `The database did not answer (${error.message || error.code}). ` +
        'Check DATABASE_URL, and that PostgreSQL is running.',
    );
  });
  return rows[0].exists ? db.selectFrom('installation').selectAll().executeTakeFirst() : undefined;
}

const wrongDatabase = ({ dataDir, databaseUrl }) =>
  new OperatorError(
    `${dataDir} belongs to a server whose data is not in ` +
      (databaseUrl
        ? 'the database at DATABASE_URL. Check it, restore a backup into it, '
        : 'the embedded database. Set DATABASE_URL as that server had it, restore a backup, ') +
      'or point DATA_DIR elsewhere.',
  );

async function install(db, { mode }) {
  await migrate(db);
  await db
    .insertInto('installation')
    .values({ mode, signingKey: randomBytes(32), hashingKey: randomBytes(32) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return findInstallation(db);
}

/**
 * Migrates the database and returns its keys, which the first start generates.
 * With the setting `asItIs`, the database must be in use already, and is not migrated.
 */
export async function openInstallation(db, storage, settings) {
  const { mode, dataDir, asItIs } = settings;
  // Asked first, since another process may install and take an upload in between.
  const hasUploads = !(await storage.list().next()).done;
  const found = await findInstallation(db);
  refuseOtherMode(found?.mode, mode);
  // New keys would sign every user out, and a backup would hold nobody.
  if (!found && (hasUploads || asItIs)) throw wrongDatabase(settings);

  if (asItIs) await refuseNewerDatabase(db);
  const installation = asItIs ? found : await install(db, settings);
  refuseOtherMode(installation.mode, mode);
  await markFolder(dataDir, mode);
  return {
    signing: installation.signingKey,
    hashing: installation.hashingKey,
  };
}
