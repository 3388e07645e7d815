import { mkdir, readFile, readlink, rm, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { MINUTE } from '#rules/time.js';
import { OperatorError } from '#server/operator-error.js';

export class FolderInUseError extends OperatorError {
  constructor(folder) {
    super(
      `Another Goodword process is using the data folder ${folder}. ` +
        'Stop it first, or set DATA_DIR to another folder. ' +
        'If it crashed in another container, its lock lapses within a minute.',
    );
  }
}

// A process id means something only on one machine, and inside one container.
const thisMachine = async () =>
  `${hostname()} ${await readlink('/proc/self/ns/pid').catch(() => '')}`;

// Linux tells when a process started, which sets it apart from a later one with the same id.
async function startOf(pid) {
  const stat = await readFile(`/proc/${pid}/stat`, 'utf8').catch(() => '');
  const [state, ...fields] = stat.slice(stat.lastIndexOf(')') + 2).split(' ');
  return state === 'Z' ? 'ended' : fields[18];
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code !== 'ESRCH';
  }
}

async function stateOfHolder(holderFile) {
  const holder = await readFile(holderFile, 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (holder?.machine !== (await thisMachine())) return 'unknown';
  if (!isRunning(holder.pid)) return 'dead';
  const start = await startOf(holder.pid);
  if (!start) return 'unknown';
  return start === holder.start ? 'alive' : 'dead';
}

/** Two embedded databases on one folder lose rows silently, so only one may open it. */
export async function lockFolder(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const lockfilePath = join(folder, 'lock');
  const holderFile = join(folder, 'lock-holder');

  const state = await stateOfHolder(holderFile);
  // A paused or busy holder lets its lock go stale, but will write again.
  if (state === 'alive') throw new FolderInUseError(folder);
  // A restart after a crash need not wait for the lock to go stale. Only one of several
  // starting processes can remove the holder's file, and that one clears the lock.
  if (state === 'dead') {
    await rm(holderFile).then(
      () => rm(lockfilePath, { recursive: true, force: true }),
      () => {},
    );
  }

  const options = { lockfilePath, stale: MINUTE, update: MINUTE / 12 };
  const release = await lockfile.lock(folder, options).catch((error) => {
    throw error.code === 'ELOCKED' ? new FolderInUseError(folder) : error;
  });
  const { pid } = process;
  const holder = { machine: await thisMachine(), pid, start: await startOf(pid) };
  await writeFile(holderFile, JSON.stringify(holder));
  return async () => {
    await rm(holderFile, { force: true });
    await release();
  };
}
