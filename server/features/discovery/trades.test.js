import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { plumberProfile } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const otherCategories = ['gardening', 'painting'];
const [viewer, friend] = [await server.signUp(), await server.signUp()];
const handyman = await server.signUpProfessional({ category: 'handyman', otherCategories });
const gardener = await server.signUpProfessional({ category: 'gardening' });
await server.connect(viewer, friend);
for (const professional of [handyman, gardener]) await server.recommend(friend, professional);

test('a profile is listed under each of its trades, at one score', async () => {
  for (const route of ['/feed?mode=circle', '/feed?mode=local', '/feed/pins?mode=local']) {
    const found = [];
    for (const category of ['handyman', ...otherCategories, 'plumbing']) {
      const { items } = await viewer.get(`${route}&category=${category}`);
      const card = items.find(({ id }) => id === handyman.profile.id);
      found.push(card && [card.trustScore, card.category, card.otherCategories]);
    }
    const listed = [4, 'handyman', otherCategories];
    assert.deepEqual(found, [listed, listed, listed, undefined], route);
  }
});

test('a profile counts on the chip of each trade, and once in a total', async () => {
  const { categories, circle, local } = await viewer.get('/feed/overview');
  assert.deepEqual(categories, { gardening: 2, handyman: 1, painting: 1 });
  assert.deepEqual([circle.any, local.any], [2, 2]);
  assert.equal((await viewer.get('/feed/overview?category=painting')).circle.any, 1);
});

test('the public page names every trade', async () => {
  const page = await (await fetch(`${server.url}/p/${handyman.profile.slug}`)).text();
  for (const name of ['Gardening', 'Painting']) assert.match(page, new RegExp(`${name}[^<]*</li>`));
});

test('a repeated trade is kept once, and a fourth or an unknown one is refused', async () => {
  const owner = await server.signUp();
  const save = (others) =>
    owner.request('PUT', '/me/professional', { ...plumberProfile, otherCategories: others });
  const stored = async (others) => (await save(others)).body.otherCategories;
  assert.deepEqual(await stored(['heating', 'heating']), ['heating']);
  assert.deepEqual(await stored(['plumbing', 'roofing']), ['roofing']);
  assert.deepEqual(await stored(undefined), []);
  for (const others of [['heating', 'roofing', 'moving'], ['wizardry']]) {
    const { status, body } = await save(others);
    assert.equal(status, 400);
    assert.match(body.field, /^otherCategories/);
  }
});
