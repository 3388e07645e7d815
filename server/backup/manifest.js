import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '#server/operator-error.js';

const NAME = 'goodword-backup.json';

const manifestShape = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  mode: z.enum(['real', 'demo', 'test']),
  migration: z.string(),
  rows: z.record(z.string(), z.number()),
  media: z.object({ files: z.number(), bytes: z.number() }),
  // Files that the server itself had lost.
  lacking: z.array(z.string()).default([]),
});

export async function writeManifest(folder, facts) {
  const manifest = { format: 1, ...facts };
  await writeFile(join(folder, NAME), JSON.stringify(manifest, null, 2), { flush: true });
  return manifest;
}

export const readManifest = (folder) =>
  readFile(join(folder, NAME), 'utf8')
    .then((text) => manifestShape.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(`${folder} is not a backup that this version of Goodword can read.`);
    });
