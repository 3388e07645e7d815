import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { lastMigration } from '#server/database/migrate.js';
import { orNullIfMissing, syncFolder } from '#server/disk.js';
import { createFolderStorage } from '#server/gateways/file-storage.js';
import { OperatorError } from '#server/operator-error.js';
import { writeChecksums } from './checksums.js';
import { checkFiles, copyFiles, measureFiles } from './files.js';
import { writeManifest } from './manifest.js';
import { dumpTables } from './tables.js';

const dumpSnapshot = (db, folder) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => ({
      migration: await lastMigration(snapshot),
      rows: await dumpTables(snapshot, folder),
    }));

async function fill({ db, storage, settings, clock }, folder) {
  const copies = createFolderStorage(join(folder, 'media'));
  // The first pass keeps files that go after the snapshot; the second, those that came before it.
  const copied = await copyFiles(storage, copies);
  const now = clock.now();
  const database = await dumpSnapshot(db.withoutPlugins(), folder);
  await copyFiles(storage, copies, (key) => !copied.has(key));
  const media = await measureFiles(copies);
  // After the snapshot, which holds up the embedded database; and blind to newer uploads.
  const { faulty: lacking } = await checkFiles(db.withoutPlugins(), copies, { until: now });
  await writeChecksums(folder);
  const createdAt = now.toISOString();
  return writeManifest(folder, { createdAt, mode: settings.mode, ...database, media, lacking });
}

/** Writes the database as of one moment, and the media, into a new folder. */
export async function createBackup(context, { folder }) {
  if ((await orNullIfMissing(readdir(folder)))?.length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder for the backup.`);
  }
  await mkdir(dirname(folder), { recursive: true });
  // Only a whole backup bears the name that was asked for.
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const manifest = await fill(context, draft);
    await syncFolder(draft);
    await rename(draft, folder);
    await syncFolder(dirname(folder));
    return manifest;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
