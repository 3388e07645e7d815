import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startTestServer } from '#server/testing/server.js';
import { rebuildSome, requireCurrentWords } from './rebuild.js';

const server = await startTestServer();
after(() => server.close());

const ana = await server.signUp();
const pro = await server.signUpProfessional({ name: 'Anne-Marie Roux' });
await server.recommend(ana, pro, { text: 'Baute unsere Terrassenüberdachung.' });

const run = (query) => query.execute(server.context.db);
const mentions = async () => (await run(sql`select * from mentions order by word, author_id`)).rows;
const current = await mentions();

async function leaveOlderWords() {
  await run(sql`update professionals set words = 'anne marie roux outdated'`);
  await run(sql`update recommendations set words = 'baute terrassenuberdachung'`);
  await run(sql`update word_index set version = 'older'`);
}

const counts = async () => [
  (await ana.get('/feed?mode=local&q=Überdachung')).items.length,
  (await ana.get('/professionals?name=annemarie')).items.length,
];

test('words that another version stored are rebuilt at the next start', async () => {
  await leaveOlderWords();
  assert.deepEqual(await counts(), [0, 0]);
  await server.restart();
  assert.deepEqual(await counts(), [1, 1]);
  assert.deepEqual(await mentions(), current);
});

test('a rebuild that was cut off goes on from its place, and processes share it', async () => {
  await leaveOlderWords();
  await requireCurrentWords(server.context);
  await rebuildSome(server.context);
  assert.deepEqual(await counts(), [0, 1]);

  async function asOneProcess() {
    await requireCurrentWords(server.context);
    let batches = 0;
    while (await rebuildSome(server.context)) batches += 1;
    return batches;
  }
  const [first, second] = await Promise.all([asOneProcess(), asOneProcess()]);
  assert.equal(first + second, 2);
  assert.deepEqual(await mentions(), current);
});

test('a process leaves a rebuild that a later version has begun', async () => {
  await run(sql`update word_index set version = 'later', tables_left = '{professionals}'`);
  assert.equal(await rebuildSome(server.context), false);
});
