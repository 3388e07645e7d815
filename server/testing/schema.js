import { sql } from 'kysely';
import { connect } from '#server/database/connect.js';
import { migratedData } from './scratch.js';

const HEADING =
  "-- Today's schema, for reading. `npm run schema` writes it from the migrations, which say why.";

const columns = sql`
  select concat_ws(' ', attname, format_type(atttypid, atttypmod),
    'collate "' || nullif(collname, 'default') || '"',
    case when attnotnull then 'not null' end,
    case when attidentity <> '' then 'generated as identity'
      when attgenerated <> '' then 'generated always as (' || pg_get_expr(adbin, adrelid) || ') stored'
      else 'default ' || pg_get_expr(adbin, adrelid) end)
  from pg_attribute
  left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
  left join pg_collation on pg_collation.oid = attcollation
  where attrelid = t.oid and attnum > 0 and not attisdropped order by attnum`;

const constraints = sql`
  select pg_get_constraintdef(oid, true) from pg_constraint
  where conrelid = t.oid and contype <> 'n' order by contype desc, conname`;

const indexes = sql`
  select pg_get_indexdef(indexrelid, 0, true) || ';' from pg_index
  where indrelid = t.oid and not exists (
    select from pg_constraint where conindid = indexrelid and conrelid = t.oid)
  order by 1`;

const triggers = sql`
  select pg_get_triggerdef(oid, true) || ';' from pg_trigger
  where tgrelid = t.oid and not tgisinternal order by 1`;

const ownRelations = (kind) => sql`
  from pg_class t where relnamespace = current_schema()::regnamespace and relkind = ${kind}
    and relname not like 'kysely%' order by relname`;

const tables = sql`
  select concat_ws(e'\\n', 'CREATE TABLE ' || relname || ' (',
    '  ' || array_to_string(array(${columns}) || array(${constraints}), e',\\n  '),
    concat(')', ' WITH (' || array_to_string(reloptions, ', ') || ')', ';'),
    nullif(array_to_string(array(${indexes}) || array(${triggers}), e'\\n'), '')) as text
  ${ownRelations('r')}`;

const views = sql`
  select 'CREATE VIEW ' || relname || e' AS\\n' || pg_get_viewdef(oid, true) as text
  ${ownRelations('v')}`;

const functions = sql`
  select rtrim(pg_get_functiondef(oid), e'\\n') || ';' as text from pg_proc
  where pronamespace = current_schema()::regnamespace
    and not exists (select from pg_depend where objid = pg_proc.oid and deptype = 'e')
  order by proname`;

export const schemaFile = new URL('../database/schema.sql', import.meta.url);

/**
 * Each table with its own constraints, indexes and triggers, which pg_dump would scatter.
 * Always as the embedded database words it, since versions of PostgreSQL differ.
 */
export async function describeSchema() {
  const { env, remove } = await migratedData(null);
  const { db, close } = await connect({ dataDir: env.DATA_DIR }, console);
  const parts = [HEADING];
  try {
    for (const query of [tables, views, functions]) {
      parts.push(...(await query.execute(db)).rows.map(({ text }) => text));
    }
  } finally {
    await close();
    await remove();
  }
  return `${parts.join('\n\n')}\n`;
}
