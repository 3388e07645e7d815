import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '#server/testing/server.js';
import { sampleTown } from '#server/features/status/sample-accounts.js';
import { drawUpTown } from './blueprint.js';
import { seedSampleTown } from './town.js';
import { trades } from './trades/index.js';

const server = await startTestServer();
after(() => server.close());
await seedSampleTown(server.context);

function signInAs(wanted) {
  const { identifier } = sampleTown.accounts.find(({ role }) => role === wanted);
  return server.signUp({ identifier, name: null });
}

const itemsAt = async (person, path) => (await person.get(path)).items;

test('the town is the same every time, and nobody in it can be reached', () => {
  const [first, second] = [drawUpTown(), drawUpTown()];
  assert.deepEqual(first.recommendations, second.recommendations);
  assert.equal(new Set(first.people.map(({ identifier }) => identifier)).size, 300);
  assert.ok(first.people.every(({ identifier }) => identifier.endsWith('@example.com')));
});

test('every trade has professionals, and the real rules verify every recommendation', async () => {
  const valuesOf = async (table, column) =>
    (await server.context.db.selectFrom(table).select(column).distinct().execute()).map(
      (row) => row[column],
    );
  assert.deepEqual(
    (await valuesOf('professionals', 'category')).sort(),
    Object.keys(trades).sort(),
  );
  assert.deepEqual(await valuesOf('recommendations', 'state'), ['verified']);
  assert.ok((await valuesOf('professionals', 'otherCategories')).some((ids) => ids.length > 0));
});

test("the seeker finds a friends' plumber first, and something on every tab", async () => {
  const seeker = await signInAs('seeker');
  const [first] = await itemsAt(seeker, '/feed?mode=circle');
  assert.deepEqual(
    [first.displayName, first.category, first.circleCount],
    ['Tomasz Nowak', 'plumbing', 4],
  );
  assert.equal((await itemsAt(seeker, '/saved')).length, 8);
  const referrals = await itemsAt(seeker, '/feed/referrals');
  assert.deepEqual(
    referrals.map(({ circleCount }) => circleCount),
    [2, 1, 1],
  );
  const [chat] = await itemsAt(seeker, '/conversations');
  assert.equal(chat.lastMessage.quote.state, 'sent');
  assert.ok(chat.unreadCount > 0);
});

test('the seeker has an ask with answers, and one that she can answer', async () => {
  const seeker = await signInAs('seeker');
  const [friends, own] = (await seeker.get('/updates')).asks;
  const { answers } = await seeker.get(`/asks/${own.id}`);
  assert.deepEqual(
    answers.map(({ referral, recommended }) => [referral.category, recommended]),
    [
      ['roofing', true],
      ['roofing', false],
    ],
  );
  assert.equal((await itemsAt(seeker, `/asks/${friends.id}/choices`))[0].matches, true);
});

test('the seeker has a list with three quotes, and one from a friend', async () => {
  const seeker = await signInAs('seeker');
  const { itemIds } = (await itemsAt(seeker, '/lists')).find(({ name }) => name === 'New shower');
  const rows = await Promise.all(itemIds.map((id) => seeker.get(`/saved/${id}`)));
  assert.deepEqual(rows.map(({ latestQuote }) => latestQuote.amount).sort(), [495, 640, 820]);
  assert.equal((await itemsAt(seeker, '/received-lists'))[0].count, 3);
});

test('the newcomer has no circle yet, but sees what locals recommend', async () => {
  const newcomer = await signInAs('newcomer');
  assert.deepEqual(await itemsAt(newcomer, '/feed?mode=circle'), []);
  assert.equal((await itemsAt(newcomer, '/feed?mode=local')).length, 20);
});
