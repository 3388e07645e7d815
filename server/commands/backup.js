import { resolve } from 'node:path';
import { restoreBackup } from '#server/backup/restore.js';
import { runTask } from '#server/operator/control.js';
import { readSettings } from '#server/settings.js';

const contents = ({ rows, media }) =>
  `${rows.users} accounts, ${Object.values(rows).reduce((sum, count) => sum + count)} rows in all ` +
  `and ${media.files} media files`;

export async function backup(name) {
  const folder = resolve(name);
  const manifest = await runTask(readSettings('real'), 'backup', { folder });
  console.log(`Saved ${contents(manifest)} to ${folder}.`);
  console.log("It holds the server's keys and private files: guard it as you do the server.");
}

export async function restore(name) {
  const settings = readSettings('real');
  const manifest = await restoreBackup(settings, resolve(name));
  const place = settings.databaseUrl ? `PostgreSQL and ${settings.dataDir}` : settings.dataDir;
  console.log(`Restored ${contents(manifest)}, as of ${manifest.createdAt}, to ${place}.`);
}
