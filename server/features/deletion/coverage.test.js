import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dataTables } from '#server/backup/tables.js';
import { startTestServer } from '#server/testing/server.js';
import { ownedRows } from './erasure.js';

const server = await startTestServer();
after(() => server.close());

const camelCase = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

// Columns that refer to a user and are not in `ownedRows`, each with what erases it.
const erasedOtherwise = {
  'conversations.seekerId': 'stays, to say "Deleted user"',
  'conversations.providerId': 'stays, to say "Deleted user"',
  'messages.senderId': 'eraseChats empties the message',
  'media.uploadedBy': 'removeUploadsOf',
};

// Ids with no foreign key, which could be a user's for all that the database knows.
const unchecked = {
  'reports.targetId': "a user's only if it is also the report's authorId",
  'connections.requestedBy': 'goes with its connection',
  'wordIndex.afterId': 'marks how far a rebuild has come',
  'referrals.copyOf': "is a referral's id",
  'mentions.authorId': 'a trigger removes it with its recommendation',
  'professionals.nearestAuthorId': 'a trigger replaces it when that recommendation goes',
};

const { rows: idColumns } = await server.context.pool.query(`
  select relname as table, attname as column, confrelid::regclass::text as target
  from pg_class join pg_attribute on attrelid = pg_class.oid
  left join pg_constraint on conrelid = attrelid and contype = 'f' and attnum = any(conkey)
  where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p')
    and atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and attname <> 'id' and not attisdropped`);
const mayNameUser = idColumns.filter(({ target }) => target === 'users' || target === null);

test('erasure handles every column that can name a user', () => {
  const handled = [
    ...Object.entries(ownedRows).flatMap(([table, all]) => all.map((one) => `${table}.${one}`)),
    ...Object.keys({ ...erasedOtherwise, ...unchecked }),
  ];
  const found = mayNameUser.map(({ table, column }) => camelCase(`${table}.${column}`));
  assert.ok(found.includes('sessions.userId'));
  assert.deepEqual(
    found.filter((column) => !handled.includes(column)),
    [],
  );
});

test('a backup holds every such column', async () => {
  const tables = await dataTables(server.context.db);
  const isKept = ({ table, column }) =>
    tables.some(({ name, columns }) => name === table && columns.includes(column));
  assert.deepEqual(
    mayNameUser.filter((column) => !isKept(column)),
    [],
  );
});
