import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createChance } from '#server/sample/chance.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

test('people who recommend each other can all move at once, without a deadlock', async () => {
  const chance = createChance(1);
  const people = [];
  for (let made = 0; made < 5; made += 1) people.push(await server.signUpProfessional());
  for (const author of people) {
    const others = people.filter((other) => other !== author);
    for (const other of chance.shuffled(others)) await server.recommend(author, other);
  }

  // The API would hide a deadlock by trying again.
  const move = ({ id }, homeLat) =>
    server.context.db.updateTable('users').set({ homeLat }).where('id', '=', id).execute();
  for (const lat of [39.1, 39.2, 39.3]) await Promise.all(people.map((one) => move(one, lat)));

  const { items } = await people[0].get('/feed?mode=local&lat=38.72&lng=-9.14');
  assert.deepEqual(
    items.map(({ localCount }) => localCount),
    [4, 4, 4, 4, 4],
  );
});
