import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { connect } from '#server/database/connect.js';
import { migrate, migrationNames } from '#server/database/migrate.js';

// Making and migrating a database takes seconds, so tests copy a template. The embedded ones lie
// inside their package, and so go when it is upgraded.
const embeddedTemplates = fileURLToPath(
  new URL('../../node_modules/@electric-sql/pglite/.templates', import.meta.url),
);

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'goodword-'));

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

const newName = () => `goodword_${randomUUID().replaceAll('-', '')}`;
const urlOf = (serverUrl, name) => Object.assign(new URL(serverUrl), { pathname: name }).href;

async function migratedTemplate() {
  const hash = createHash('md5');
  for (const name of await migrationNames()) {
    hash.update(name);
    hash.update(await readFile(new URL(`../database/migrations/${name}`, import.meta.url)));
  }
  return { name: `goodword_template_${hash.digest('hex')}`, fill: migrate };
}

const emptyTemplate = { name: 'goodword_template_empty', fill: async () => {} };

async function fillDatabase(place, { fill }) {
  const { db, close } = await connect(place, console);
  await fill(db).finally(close);
}

async function copyEmbedded(template, dataDir) {
  const folder = join(embeddedTemplates, template.name);
  if (!existsSync(folder)) {
    const draft = join(embeddedTemplates, newName());
    await mkdir(draft, { recursive: true });
    if (template !== emptyTemplate) await copyEmbedded(emptyTemplate, draft);
    await fillDatabase({ dataDir: draft }, template);
    await rename(draft, folder).catch(() => removeFolder(draft));
  }
  await cp(folder, dataDir, { recursive: true });
}

async function administer(serverUrl, work) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await work(client).finally(() => client.end());
}

const copyOnPostgres = (template, serverUrl, name) =>
  administer(serverUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [template.name]);
    const made = await client.query('select from pg_database where datname = $1', [template.name]);
    if (made.rowCount === 0) {
      const draft = newName();
      await client.query(`create database ${draft}`);
      await fillDatabase({ databaseUrl: urlOf(serverUrl, draft) }, template);
      await client.query(`alter database ${draft} rename to ${template.name}`);
    }
    await client.query(`create database ${name} template ${template.name}`);
  });

async function copyOf(template, serverUrl = process.env.SCRATCH_DATABASE_URL) {
  const DATA_DIR = await scratchFolder();
  if (!serverUrl) {
    await copyEmbedded(template, DATA_DIR);
    return { env: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };
  }
  const name = newName();
  await copyOnPostgres(template, serverUrl, name);
  return {
    env: { DATA_DIR, DATABASE_URL: urlOf(serverUrl, name) },
    async remove() {
      await administer(serverUrl, (client) => client.query(`drop database ${name} with (force)`));
      await removeFolder(DATA_DIR);
    },
  };
}

/**
 * `env` for a server with empty data: a new database on the PostgreSQL at `serverUrl`,
 * or with null an embedded one.
 */
export const scratchData = (serverUrl) => copyOf(emptyTemplate, serverUrl);

/** The same, with today's tables made already. */
export const migratedData = async (serverUrl) => copyOf(await migratedTemplate(), serverUrl);
