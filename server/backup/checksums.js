import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join, relative, sep } from 'node:path';
import { orNullIfMissing } from '#server/disk.js';

// In the format of `sha256sum`, which can so check a backup without restoring it.
const NAME = 'SHA256SUMS';

export async function hashOf(stream) {
  const hash = createHash('sha256');
  for await (const chunk of stream) hash.update(chunk);
  return hash.digest('hex');
}

async function* linesFor(root, folder = root) {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) yield* linesFor(root, path);
    else if (entry.name !== NAME) {
      const name = relative(root, path).replaceAll(sep, '/');
      yield `${await hashOf(createReadStream(path))}  ${name}\n`;
    }
  }
}

export const writeChecksums = (folder) =>
  writeFile(join(folder, NAME), linesFor(folder), { flush: true });

/** Each file's hash, by its name without a folder. Null for a backup from before 0.3.0. */
export async function readChecksums(folder) {
  const text = await orNullIfMissing(readFile(join(folder, NAME), 'utf8'));
  const lines = text?.matchAll(/^(\w{64}) {2}(.+)$/gm);
  return lines ? new Map(Array.from(lines, ([, hash, path]) => [basename(path), hash])) : null;
}
