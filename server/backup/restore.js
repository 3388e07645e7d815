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
import { findMedia } from '#server/core/uploads.js';
import { mediaIdOf } from '#server/features/media/store.js';
import { createFolderStorage } from '#server/gateways/file-storage.js';
import { createLog } from '#server/log.js';
import { OperatorError } from '#server/operator-error.js';
import { copyFiles, measureFiles } from './files.js';
import { readManifest } from './manifest.js';
import { loadTables } from './tables.js';

async function checkBackup(manifest, files) {
  if (!(await migrationNames()).includes(manifest.migration)) {
    throw new OperatorError('This backup was made by a newer Goodword. Upgrade, then restore it.');
  }
  if (!isDeepStrictEqual(await measureFiles(files), manifest.media)) {
    throw new OperatorError('The backup is damaged: its media files are not those that it lists.');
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

function explainDamage(error) {
  if (!/^(Z_|ENOENT)/.test(error.code)) throw error;
  throw new OperatorError(`The backup is damaged: ${error.message}.`);
}

/**
 * Loads a backup into a database that no server has started on, all or nothing. The schema is that
 * of the backup's day; the next start migrates it.
 */
export async function restoreBackup(settings, folder) {
  const manifest = await readManifest(folder);
  const files = createFolderStorage(join(folder, 'media'));
  await checkBackup(manifest, files);
  refuseOtherMode(await modeOfFolder(settings.dataDir), manifest.mode);

  const { db, close } = await connect(settings, createLog('error'));
  try {
    await checkTarget(db, manifest);
    await migrate(db, manifest.migration);
    await db
      .withoutPlugins()
      .transaction()
      .execute(async (transaction) => {
        await loadTables(transaction, folder, manifest.rows).catch(explainDamage);
        await markFolder(settings.dataDir, manifest.mode);
        // A file uploaded or removed during the backup has no record, so nothing would erase it.
        const hasRecord = (key) => findMedia({ db: transaction }, mediaIdOf(key));
        await copyFiles(files, createFolderStorage(join(settings.dataDir, 'media')), hasRecord);
      });
    await sql`vacuum analyze`.execute(db);
    return manifest;
  } finally {
    await close();
  }
}
