import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { MINUTE } from '../../rules/time.js';
import { OperatorError } from '../operator-error.js';

export class FolderInUseError extends OperatorError {
  constructor(folder) {
    super(
      `Another Goodword process is using the data folder ${folder}. ` +
        'Stop it first, or set DATA_DIR to another folder.',
    );
  }
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code !== 'ESRCH';
  }
}

async function holderHasDied(holderFile) {
  const [host, pid] = (await readFile(holderFile, 'utf8').catch(() => '')).split('\n');
  return host === hostname() && !isRunning(Number(pid));
}

/** Two embedded databases on one folder lose rows silently, so only one may open it. */
export async function lockFolder(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const lockfilePath = join(folder, 'lock');
  const holderFile = join(folder, 'lock-holder');
  const options = { lockfilePath, stale: MINUTE };

  // A restart after a crash need not wait for the lock to go stale. Only one of several
  // starting processes can remove the holder's file, and that one clears the lock.
  if (await holderHasDied(holderFile)) {
    await rm(holderFile).then(
      () => rm(lockfilePath, { recursive: true, force: true }),
      () => {},
    );
  }

  const release = await lockfile.lock(folder, options).catch((error) => {
    throw error.code === 'ELOCKED' ? new FolderInUseError(folder) : error;
  });
  await writeFile(holderFile, `${hostname()}\n${process.pid}`);
  return async () => {
    await rm(holderFile, { force: true });
    await release();
  };
}
