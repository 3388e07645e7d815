import { randomBytes } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import Fastify from 'fastify';
import { openContext } from '#server/context.js';
import { FolderInUseError } from '#server/database/folder-lock.js';
import { modeOfFolder } from '#server/database/installation.js';
import { lastMigration, migrationNames } from '#server/database/migrate.js';
import { OperatorError } from '#server/operator-error.js';
import { tasks } from './tasks.js';

const addressFile = (settings) => join(settings.dataDir, 'control-address');

/**
 * A running server is the only process that may open its embedded database, so it runs the
 * operator's tasks itself, on a secret loopback address that only the folder's owner can read.
 */
export async function acceptTasks(context) {
  const secret = randomBytes(32).toString('hex');
  // An import of the whole world's postcodes is about 100 MB.
  const control = Fastify({ bodyLimit: 256 * 2 ** 20 });
  control.post(`/${secret}/:name`, ({ params, body }) =>
    tasks[params.name](context, body).then(
      (result) => ({ result }),
      (error) => ({ failure: error.message }),
    ),
  );
  const url = await control.listen({ host: '127.0.0.1', port: 0 });
  await writeFile(addressFile(context.settings), `${url}/${secret}`, { mode: 0o600 });
  return async () => {
    await rm(addressFile(context.settings), { force: true });
    await control.close();
  };
}

async function askServer(settings, name, options) {
  const address = await readFile(addressFile(settings), 'utf8').catch(() => {
    throw new FolderInUseError(settings.dataDir);
  });
  // Not fetch, which gives up on an answer after five minutes: a backup can take longer.
  const response = await new Promise((resolve, reject) => {
    const headers = { 'content-type': 'application/json' };
    request(`${address}/${name}`, { method: 'POST', headers }, resolve)
      .on('error', (error) =>
        // The address is a crashed server's, and another command holds the folder.
        reject(error.code === 'ECONNREFUSED' ? new FolderInUseError(settings.dataDir) : error),
      )
      .end(JSON.stringify(options));
  });
  const { result, failure } = await json(response);
  if (failure) throw new OperatorError(failure);
  return result;
}

async function requireUpgraded({ db }) {
  if ((await lastMigration(db)) >= (await migrationNames()).at(-1)) return;
  throw new OperatorError(
    'This data is from an older Goodword. Start the server once to upgrade it.',
  );
}

/** Runs a task here, or in the server that holds the data folder. */
export async function runTask(settings, name, options = {}) {
  // Opening a mistyped folder would make an empty database, and report on that.
  const mode = await modeOfFolder(settings.dataDir);
  if (!mode)
    throw new OperatorError(`There is no Goodword data in ${settings.dataDir}. Check DATA_DIR.`);
  let context;
  try {
    // A backup before an upgrade must still suit the old version, which may also be running.
    context = await openContext({ ...settings, mode, logLevel: 'error', asItIs: true });
  } catch (error) {
    if (error instanceof FolderInUseError) return askServer(settings, name, options);
    throw error;
  }
  try {
    if (name !== 'backup') await requireUpgraded(context);
    return await tasks[name](context, options);
  } finally {
    await context.close();
  }
}
