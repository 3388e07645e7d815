import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { orNullIfMissing, syncFolder } from '#server/disk.js';

const KEY = /^[a-z0-9]{2}[a-z0-9.-]*$/;
const SHARD_LENGTH = 2;
const OWNER_ONLY = { folder: 0o700, file: 0o600 };

/** Where a file lies inside a storage's folder. */
export const placeOf = (key) => `${key.slice(0, SHARD_LENGTH)}/${key}`;

async function makeFolder(path) {
  const created = await mkdir(path, { recursive: true, mode: OWNER_ONLY.folder });
  if (created) await syncFolder(dirname(path));
}

async function* filesIn(folder) {
  for (const name of (await orNullIfMissing(readdir(folder))) ?? []) {
    // Such as the .nfs files that stand in for deleted ones on a shared folder.
    if (!KEY.test(name)) continue;
    const facts = await orNullIfMissing(stat(join(folder, name)));
    if (facts?.isFile()) yield { key: name, sizeBytes: facts.size, modifiedAt: facts.mtime };
  }
}

/**
 * Files by key, in a folder that several processes may share. A file is written under a random
 * name in `incoming/`, synced and then renamed, so a reader sees all of it or none of it.
 * A `source` is a Buffer, a stream or any async iterable of Buffers.
 */
export function createFolderStorage(folder) {
  const incoming = join(folder, 'incoming');

  function pathOf(key) {
    if (!KEY.test(key)) throw new Error(`Not a storage key: ${JSON.stringify(key)}`);
    return join(folder, placeOf(key));
  }

  async function withDraft(source, { flush }, use) {
    await makeFolder(incoming);
    const path = join(incoming, randomUUID());
    const file = createWriteStream(path, { flags: 'wx', mode: OWNER_ONLY.file, flush });
    const closed = new Promise((resolve) => file.once('close', resolve));
    try {
      await pipeline(Buffer.isBuffer(source) ? [source] : source, file);
      return await use({ path, sizeBytes: file.bytesWritten });
    } finally {
      // A source can fail before the file is even open; removing it earlier would miss it.
      await closed;
      await rm(path, { force: true });
    }
  }

  return {
    /** Resolves to the size in bytes, once the file would survive a power cut. */
    async put(key, source) {
      const target = pathOf(key);
      return withDraft(source, { flush: true }, async ({ path, sizeBytes }) => {
        await makeFolder(dirname(target));
        await rename(path, target);
        await syncFolder(dirname(target));
        return sizeBytes;
      });
    },

    /** Lends `use` the source as a local file `{ path, sizeBytes }`, which is gone afterwards. */
    spool: (source, use) => withDraft(source, { flush: false }, use),

    /** Resolves to `{ stream, sizeBytes }`, or to null if there is no such file. */
    async read(key) {
      const handle = await orNullIfMissing(open(pathOf(key), 'r'));
      if (!handle) return null;
      const { size } = await handle.stat();
      return { stream: handle.createReadStream(), sizeBytes: size };
    },

    remove: async (key) => rm(pathOf(key), { force: true }),

    /** Yields `{ key, sizeBytes, modifiedAt }` for every complete file. */
    async *list() {
      for (const shard of (await orNullIfMissing(readdir(folder))) ?? []) {
        if (shard.length === SHARD_LENGTH) yield* filesIn(join(folder, shard));
      }
    },

    /** Clears what a crash left half-written. Newer drafts may be another process's work. */
    async removeDraftsBefore(date) {
      for await (const { key, modifiedAt } of filesIn(incoming)) {
        if (modifiedAt < date) await rm(join(incoming, key), { force: true });
      }
    },
  };
}
