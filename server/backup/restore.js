import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { connect } from '#server/database/connect.js';
import {
  findInstallation,
  markFolder,
  modeOfFolder,
  refuseOtherMode,
} from '#server/database/installation.js';
import { lastMigration, migrate, migrationNames } from '#server/database/migrate.js';
import { createFolderStorage } from '#server/gateways/file-storage.js';
import { openGateways } from '#server/gateways/index.js';
import { createLog } from '#server/log.js';
import { OperatorError } from '#server/operator-error.js';
import { readChecksums } from './checksums.js';
import { checkFiles, copyFiles, listOfFiles, measureFiles } from './files.js';
import { readManifest } from './manifest.js';
import { loadTables } from './tables.js';

async function checkVersion(manifest) {
  if (!(await migrationNames()).includes(manifest.migration)) {
    throw new OperatorError('This backup was made by a newer Goodword. Upgrade, then restore it.');
  }
}

async function checkTarget(db, manifest) {
  const startAfresh = 'Point DATA_DIR at a new folder, or DATABASE_URL at an empty database.';
  if (await findInstallation(db)) {
    throw new OperatorError(
      `There is Goodword data here already, and a restore never overwrites any. ${startAfresh}`,
    );
  }
  if ((await lastMigration(db)) > manifest.migration) {
    throw new OperatorError(
      `An earlier attempt left tables here that are newer than this backup's. ${startAfresh}`,
    );
  }
}

/** The media files to restore, and the keys of those that cannot be. */
async function sortFiles(db, files, { folder, manifest, skipDamaged }) {
  const checksums = await readChecksums(folder);
  const { whole, faulty } = await checkFiles(db, files, { checksums });
  if (skipDamaged) return { whole, faulty };

  const wasLacking = new Set(manifest.lacking);
  const damaged = faulty.filter((key) => !wasLacking.has(key));
  const refuse = (detail) => {
    throw new OperatorError(
      `The backup is damaged: ${detail}\nAdd --skip-damaged to restore the rest.`,
    );
  };
  if (damaged.length > 0) refuse(`these files are missing or changed.\n${listOfFiles(damaged)}`);
  // Without hashes, only the totals can tell of a short thumbnail.
  if (!checksums && !isDeepStrictEqual(await measureFiles(files), manifest.media)) {
    refuse('its media files are not those that it lists.');
  }
  return { whole, faulty };
}

/**
 * Loads a backup into a database that no server has started on, all or nothing. The schema is that
 * of the backup's day; the next start migrates it. Gives its manifest, and the files `leftOut`.
 */
export async function restoreBackup(settings, folder, { skipDamaged } = {}) {
  const manifest = await readManifest(folder);
  const files = createFolderStorage(join(folder, 'media'));
  await checkVersion(manifest);
  refuseOtherMode(await modeOfFolder(settings.dataDir), manifest.mode);

  const log = createLog('error');
  const { storage } = await openGateways(settings, log);
  const { db, close } = await connect(settings, log);
  try {
    await checkTarget(db, manifest);
    await migrate(db, manifest.migration);
    const leftOut = await db
      .withoutPlugins()
      .transaction()
      .execute(async (transaction) => {
        await loadTables(transaction, folder, manifest.rows);
        // Or whoever has a copy of the backup could sign tokens for this server.
        await sql`update installation set signing_key = ${randomBytes(32)}`.execute(transaction);
        const { whole, faulty } = await sortFiles(transaction, files, {
          folder,
          manifest,
          skipDamaged,
        });
        await markFolder(settings.dataDir, manifest.mode);
        // A file uploaded or removed during the backup has no record, so nothing would erase it.
        const hasRecord = (key) => whole.has(key);
        await copyFiles(files, storage, hasRecord);
        return faulty;
      });
    await sql`vacuum analyze`.execute(db);
    return { ...manifest, leftOut };
  } finally {
    await close();
  }
}
