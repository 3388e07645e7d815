import { resolve } from 'node:path';
import { listOfFiles } from '#server/backup/files.js';
import { restoreBackup } from '#server/backup/restore.js';
import { runTask } from '#server/operator/control.js';
import { readSettings } from '#server/settings.js';

const contents = ({ rows, media }) =>
  `${rows.users} accounts, ${Object.values(rows).reduce((sum, count) => sum + count)} rows in all ` +
  `and ${media.files} media files`;

function warnOf(keys, words) {
  if (keys?.length > 0) console.error(`${words}:\n${listOfFiles(keys)}`);
}

export async function backup(name) {
  const folder = resolve(name);
  const manifest = await runTask(readSettings('real'), 'backup', { folder });
  console.log(`Saved ${contents(manifest)} to ${folder}.`);
  console.log("It holds your users' private data and files: guard it as you do the server.");
  warnOf(
    manifest.lacking,
    'The server has lost these files, or part of them, so the backup lacks them',
  );
}

export async function restore(name, options) {
  const settings = readSettings('real');
  const manifest = await restoreBackup(settings, resolve(name), options);
  const place = settings.databaseUrl ? `PostgreSQL and ${settings.dataDir}` : settings.dataDir;
  console.log(`Restored ${contents(manifest)}, as of ${manifest.createdAt}, to ${place}.`);
  warnOf(manifest.leftOut, 'These files were missing or damaged, and are left out');
}
