import { randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { OperatorError } from '#server/operator-error.js';

const BATCH_ROWS = 1000;

// The migrator's own records, and socket events in passing.
const notData = ['kysely_migration', 'kysely_migration_lock', 'socket_io_attachments'];

/**
 * Nothing in a backup may sign anyone in. So it holds no live code, which is short enough to guess
 * from its hash, and a stand-in for the signing key. Refresh tokens are hashes of random values.
 */
function rowsToKeep(table) {
  if (table === 'one_time_codes') return sql`select null where false`;
  const standIn = { signing_key: `\\x${randomBytes(32).toString('hex')}` };
  const row =
    table === 'installation'
      ? sql`jsonb_populate_record(t.*, ${sql.lit(JSON.stringify(standIn))})`
      : sql`t.*`;
  return sql`select (${row})::text as row from ${sql.id(table)} t`;
}

const rowsOf = async (db, query) => (await query.execute(db)).rows;
const fileOf = (folder, table) => join(folder, `${table}.jsonl.gz`);

/** Every table that holds data, with the columns that can be written. */
export const dataTables = (db) =>
  rowsOf(
    db,
    sql`select relname::text as name, array_agg(attname::text order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = current_schema()::regnamespace and relkind = 'r'
          and relname <> all(${notData}) and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );

/**
 * Writes each table as lines of JSON, each a batch of rows in PostgreSQL's own text form, which
 * keeps every value exactly. Call it in a transaction. Gives the number of rows by table.
 */
export async function dumpTables(db, folder) {
  await sql`set local datestyle = iso; set local extra_float_digits = 3`.execute(db);
  const counts = {};
  async function* batches(name) {
    counts[name] = 0;
    await sql`declare dump no scroll cursor for ${rowsToKeep(name)}`.execute(db);
    for (;;) {
      const rows = await rowsOf(db, sql`fetch ${sql.lit(BATCH_ROWS)} from dump`);
      if (rows.length === 0) break;
      counts[name] += rows.length;
      yield `${JSON.stringify(rows.map(({ row }) => row))}\n`;
    }
    await sql`close dump`.execute(db);
  }
  for (const { name } of await dataTables(db)) {
    const file = createWriteStream(fileOf(folder, name), { mode: 0o600, flush: true });
    await pipeline(batches(name), createGzip(), file);
  }
  return counts;
}

async function loadTable(db, folder, { name, columns }) {
  const table = sql.id(name);
  const list = sql.join(columns.map((column) => sql.id(column)));
  let count = 0;
  await pipeline(createReadStream(fileOf(folder, name)), createGunzip(), async (text) => {
    let rest = '';
    for await (const chunk of text.setEncoding('utf8')) {
      const lines = chunk.split('\n');
      lines[0] = rest + lines[0];
      rest = lines.pop();
      for (const rows of lines.map((line) => JSON.parse(line))) {
        await sql`insert into ${table} (${list}) overriding system value
                  select ${list} from unnest(${rows}::${table}[])`.execute(db);
        count += rows.length;
      }
    }
  });
  return count;
}

const explainDamage = (table) => (error) => {
  if (!/^(Z_|ENOENT)/.test(error.code) && !(error instanceof SyntaxError)) throw error;
  throw new OperatorError(`The backup is damaged: ${fileOf('', table.name)} cannot be read.`);
};

async function resumeSequences(db, { name, columns }) {
  const counters = await rowsOf(
    db,
    sql`select * from unnest(${columns}::text[]) as name,
          pg_get_serial_sequence(quote_ident(${name}), name) as sequence
        where sequence is not null`,
  );
  for (const { name: column, sequence } of counters) {
    await sql`select setval(${sequence}, max(${sql.id(column)})) from ${sql.id(name)}`.execute(db);
  }
}

/**
 * Fills the empty tables from a dump. Call it in a transaction. Triggers are off, since what they
 * derive is in the dump too, and foreign keys are checked at the end, since tables refer in circles.
 */
export async function loadTables(db, folder, counts) {
  const tables = await dataTables(db);
  const foreignKeys = await rowsOf(
    db,
    sql`select conrelid::regclass::text as owner, conname::text as name,
          pg_get_constraintdef(oid) as definition
        from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`,
  );
  const alter = (table, change) => sql`alter table ${table} ${change}`.execute(db);

  for (const { owner, name } of foreignKeys) {
    await alter(sql.raw(owner), sql`drop constraint ${sql.id(name)}`);
  }
  for (const table of tables) {
    await alter(sql.id(table.name), sql`disable trigger user`);
    const count = await loadTable(db, folder, table).catch(explainDamage(table));
    if (count !== counts[table.name]) {
      throw new OperatorError(`The backup is damaged: rows of "${table.name}" are missing.`);
    }
    await resumeSequences(db, table);
    await alter(sql.id(table.name), sql`enable trigger user`);
  }
  for (const { owner, name, definition } of foreignKeys) {
    await alter(sql.raw(owner), sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
  }
}
