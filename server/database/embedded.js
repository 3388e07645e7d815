import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { syncFolder, syncTree } from '#server/disk.js';
import { startThread } from './embedded-thread.js';
import { lockFolder } from './folder-lock.js';

const DRAFT = 'database-draft-';

// Made aside and renamed, so that an interrupted first start leaves no half of a database.
async function createDatabase(dataDir, folder) {
  for (const name of await readdir(dataDir)) {
    if (name.startsWith(DRAFT)) await rm(join(dataDir, name), { recursive: true, maxRetries: 5 });
  }
  const draft = await mkdtemp(join(dataDir, DRAFT));
  const program = fileURLToPath(new URL('create-embedded.js', import.meta.url));
  await promisify(execFile)(process.execPath, [program, draft]);
  await syncTree(draft);
  await rename(draft, folder);
  await syncFolder(dataDir);
}

async function start(dataDir) {
  const folder = join(dataDir, 'database');
  if (!fs.existsSync(join(folder, 'PG_VERSION'))) await createDatabase(dataDir, folder);
  return startThread(folder);
}

/** Opens the PostgreSQL that runs inside this process, as settings for a one-connection pool. */
export async function openEmbedded(dataDir) {
  const unlock = await lockFolder(dataDir);
  const thread = await start(dataDir).catch(async (error) => {
    await unlock();
    throw error;
  });
  return {
    poolConfig: {
      stream: thread.openSocket,
      user: 'postgres',
      ssl: false,
      max: 1,
      pipeline: true,
      idleTimeoutMillis: 0,
      // A client that takes the place of a broken one finds the same session.
      onConnect: (client) => client.query('rollback; deallocate all'),
    },
    async close() {
      await thread.close();
      await unlock();
    },
  };
}
