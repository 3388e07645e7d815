import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { generateWorld, idOf } from '../../../bench/world/generate.js';
import { loadWorld } from '../../../bench/world/load.js';
import { bruteForceFeed, rankFacts } from '#server/testing/brute-force.js';
import { apiClient } from '#server/testing/client.js';
import { startTestServer } from '#server/testing/server.js';
import { fullScansIn, statementsDuring } from '#server/testing/query-plans.js';
import { startSession } from '#server/core/sessions.js';

// Large enough that the query's short cuts leave most professionals unread.
const world = generateWorld({ users: 6000, seed: 3, cityCount: 2 });
const { chance, people, professionals, recommendations, words } = world;
const server = await startTestServer();
after(() => server.close());
await loadWorld(server.context.pool, world);

async function viewerWith(person, newFriends) {
  const id = idOf('user', person.index);
  const ids = newFriends.map(({ index }) => idOf('user', index));
  await sql`
    insert into connections (user_a, user_b, state, requested_by, created_at)
    select least(other, ${id}), greatest(other, ${id}), 'accepted', other, now()
    from unnest(${ids}::uuid[]) as other on conflict do nothing`.execute(server.context.db);
  const { accessToken } = await startSession(server.context, id);
  return {
    api: apiClient(server.url, () => accessToken),
    home: person.home,
    friends: new Set([...world.friendsOf(person), ...newFriends]),
    blocked: new Set(),
  };
}

// Viewers befriend only others, so that one's circle never changes another's.
const [viewers, others] = [people.slice(-20), people.slice(0, -20)];

for (const circleSize of [0, 200, 1000]) {
  test(`two pages match a brute-force scorer in a city, with ${circleSize} more friends`, async () => {
    let compared = 0;
    for (const person of viewers.splice(0, 5)) {
      const viewer = await viewerWith(person, chance.some(others, circleSize));
      for (let round = 0; round < 8; round += 1) {
        const sometimes = (value) => (chance.happens(0.4) ? value : '');
        const mode = chance.pick(['circle', 'local']);
        const category = sometimes(chance.pick(professionals).category);
        const word = sometimes(words[chance.pick([0, 9, 99])]);
        const limit = chance.pick([1, 5, 20]);
        const path = `/feed?${new URLSearchParams({ mode, category, q: word, limit })}`;

        const { items, nextCursor } = await viewer.api.get(path);
        if (nextCursor) items.push(...(await viewer.api.get(`${path}&cursor=${nextCursor}`)).items);
        const expected = bruteForceFeed(recommendations, viewer, { mode, category, word });
        assert.deepEqual(items.map(rankFacts), expected.slice(0, 2 * limit).map(rankFacts), path);
        compared += items.length;
      }
    }
    assert.ok(compared > 200, `only ${compared} cards were compared`);
  });
}

test('a cursor that claims any number of earlier rows still gives a page', async () => {
  const { api } = await viewerWith(viewers[0], []);
  const key = [1000, 0, professionals[0].id, 2 ** 31 - 1];
  const cursor = Buffer.from(JSON.stringify(key)).toString('base64url');
  assert.equal((await api.get(`/feed?mode=local&cursor=${cursor}`)).items.length, 20);
});

test('a forged cursor asks no more of the database than a real one for page 51', async (t) => {
  const { api } = await viewerWith(viewers[1], []);
  const statementsFor = async (seen) => {
    const key = [1000, 0, professionals[0].id, seen];
    const cursor = Buffer.from(JSON.stringify(key)).toString('base64url');
    return statementsDuring(t, () => api.get(`/feed?mode=local&cursor=${cursor}`));
  };
  const [forged, real] = [await statementsFor(2 ** 31 - 1), await statementsFor(1000)];
  const ranking = (statements) => statements.find(({ text }) => text.includes('first_batch'));
  assert.ok(ranking(real));
  assert.deepEqual(ranking(forged), ranking(real));
});

test('no statement behind the feed, its map or its chips reads a whole table or index', async (t) => {
  const { api } = await viewerWith(viewers[2], []);
  const filters = ['', 'category=plumbing&radiusKm=10', `q=${words[9]}`, 'q=plumber'];
  const paths = ['circle', 'local'].flatMap((mode) => [
    ...filters.map((filter) => `/feed?mode=${mode}&${filter}`),
    `/feed/pins?mode=${mode}&bounds=-180,-90,180,90`,
  ]);
  for (const path of [...paths, '/feed/overview', `/feed/overview?q=${words[9]}`]) {
    const statements = await statementsDuring(t, () => api.get(path));
    assert.ok(statements.length > 0);
    assert.deepEqual(await fullScansIn(server.context.pool, statements), [], path);
  }

  const unindexed = [
    { text: 'select from professionals where bio = $1', values: [''] },
    { text: 'select from connections where state = $1', values: [''] },
  ];
  assert.equal((await fullScansIn(server.context.pool, unindexed)).length, 2);
});
