import { open, readdir, statfs } from 'node:fs/promises';
import { join } from 'node:path';

async function syncPath(path, flags) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export async function syncFolder(path) {
  // Windows cannot open a folder, and journals its entries itself.
  if (process.platform !== 'win32') await syncPath(path, 'r');
}

/** Resolves once everything in a folder would survive a power cut. */
export async function syncTree(folder) {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const path = join(folder, entry.name);
    await (entry.isDirectory() ? syncTree(path) : syncPath(path, 'r+'));
  }
  await syncFolder(folder);
}

export async function freeBytes(folder) {
  const { bavail, bsize, blocks } = await statfs(folder);
  // Some network file systems report no size at all.
  return blocks > 0 ? bavail * bsize : Infinity;
}

export const orNullIfMissing = (promise) =>
  promise.catch((error) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
