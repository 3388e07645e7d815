import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openEmbedded } from '#server/database/embedded.js';

// Making an embedded database takes seconds, so tests copy an empty one.
const template = fileURLToPath(
  new URL('../../node_modules/@electric-sql/pglite/.empty', import.meta.url),
);

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'goodword-'));

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

async function copyEmptyDatabase(dataDir) {
  if (!existsSync(template)) {
    const draft = `${template}-${randomUUID()}`;
    await mkdir(draft);
    await (await openEmbedded(draft)).close();
    await rename(draft, template).catch(() => removeFolder(draft));
  }
  await cp(template, dataDir, { recursive: true });
}

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * `env` for a server with empty data: a new database on the PostgreSQL at `serverUrl`,
 * or with null an embedded one.
 */
export async function scratchData(serverUrl = process.env.SCRATCH_DATABASE_URL) {
  const DATA_DIR = await scratchFolder();
  if (!serverUrl) {
    await copyEmptyDatabase(DATA_DIR);
    return { env: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };
  }
  const name = `goodword_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href },
    async remove() {
      await administer(serverUrl, `drop database ${name} with (force)`);
      await removeFolder(DATA_DIR);
    },
  };
}
