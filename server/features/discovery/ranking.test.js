import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { toKm } from '#rules/units.js';
import { bruteForceFeed, rankFacts } from '#server/testing/brute-force.js';
import { randomTown, townCategories, townWords } from '#server/testing/random-town.js';
import { startTestServer } from '#server/testing/server.js';
import { rank } from './ranking.js';
import { readSearch } from './search.js';
import { viewerOf } from '#server/core/viewer.js';

const server = await startTestServer();
after(() => server.close());

function queryFor({ mode, category = '', radiusKm = '', word = '', near }) {
  return new URLSearchParams({ mode, category, radiusKm, q: word, ...near });
}

async function allPages(viewer, query, limit) {
  const cards = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await viewer.api.get(
      `/feed?${query}&limit=${limit}${cursor && `&cursor=${cursor}`}`,
    );
    assert.ok(page.nextCursor === null || page.items.length === limit);
    cards.push(...page.items);
    cursor = page.nextCursor;
  }
  return cards;
}

async function compareOneFeed({ chance, active, recommendations, somePoint }) {
  const sometimes = (value) => (chance.happens(0.25) ? value : undefined);
  const viewer = chance.pick(active());
  const filters = {
    mode: chance.pick(['circle', 'local', 'local']),
    category: sometimes(chance.pick(townCategories)),
    radiusKm: sometimes(chance.pick([10, 17.3, 25, 50])),
    word: sometimes(chance.pick(townWords)),
    near: sometimes(somePoint()),
  };
  const expectedWith = (others) =>
    bruteForceFeed(recommendations, viewer, { ...filters, ...others });
  const expected = expectedWith({});
  const query = queryFor(filters);

  const cards = await allPages(viewer, query, chance.pick([1, 2, 3, 20]));
  assert.deepEqual(cards.map(rankFacts), expected.map(rankFacts), `${query}`);
  cards.forEach((card, at) =>
    assert.ok(Math.abs(card.distanceKm - expected[at].distanceKm) < 1e-5),
  );

  const pins = await viewer.api.get(`/feed/pins?${query}`);
  assert.deepEqual(pins.items.map(rankFacts), expected.map(rankFacts), 'the map holds the list');

  const [unit, amount] = filters.word ? ['mi', 15] : ['km', 25];
  const overview = await viewer.api.get(`/feed/overview?${query}&unit=${unit}`);
  const [mode, category] = [chance.pick(['circle', 'local']), chance.pick(townCategories)];
  assert.equal(overview.categories[category] ?? 0, expectedWith({ category }).length);
  assert.equal(overview[mode][amount], expectedWith({ mode, radiusKm: toKm(amount, unit) }).length);
  assert.equal(overview[mode].any, expectedWith({ mode, radiusKm: undefined }).length);
  return expected.length;
}

const centres = {
  'on the equator': { lat: 0, lng: 0 },
  'across longitude 180': { lat: -16.8, lng: 179.95 },
  'at 78° N': { lat: 78.2, lng: 15.6 },
  'by the North Pole': { lat: 89.4, lng: -60 },
};

Object.entries(centres).forEach(([where, centre], at) => {
  test(`the feed matches a brute-force scorer through every kind of change, ${where}`, async () => {
    const town = await randomTown(server, { seed: 101 + at, centre, size: 30 });
    let compared = 0;
    for (const change of Object.values(town.changes)) {
      await change();
      await change();
      for (let round = 0; round < 3; round += 1) compared += await compareOneFeed(town);
    }
    assert.ok(compared > 60, `only ${compared} cards were compared`);
  });
});

test('a word too common to list is looked up for each professional, with the same result', async () => {
  const centre = { lat: 47, lng: 8 };
  const { active, recommendations, changes } = await randomTown(server, {
    seed: 105,
    centre,
    size: 20,
  });
  await changes.block();
  let compared = 0;
  for (const [at, person] of active().entries()) {
    const filters = { mode: 'local', word: townWords[at % townWords.length] };
    const viewer = viewerOf({
      id: person.api.id,
      homeLat: person.home.lat,
      homeLng: person.home.lng,
    });
    const read = await readSearch(server.context, viewer, filters.word);
    const search = { ...read, tables: () => read.tables(1) };
    const rows = await rank(server.context, viewer, { ...filters, search }, { count: 2 });
    const expected = bruteForceFeed(recommendations, person, filters).slice(0, 2);
    assert.deepEqual(rows.map(rankFacts), expected.map(rankFacts));
    compared += rows.length;
  }
  assert.ok(compared > 15, `only ${compared} rows were compared`);
});

test('a cursor that claims any number of earlier rows cannot make a search list every mention', async (t) => {
  const viewer = viewerOf(await server.signUp());
  const search = await readSearch(server.context, viewer, townWords[0]);
  const tables = t.mock.method(search, 'tables');
  const after = { trustScore: 1, distanceMm: 0, id: viewer.id, seen: 2 ** 31 - 1 };
  await rank(server.context, viewer, { mode: 'local', search }, { count: 21, after });
  const [lookUps] = tables.mock.calls[0].arguments;
  assert.ok(lookUps < 100_000, `it planned for ${lookUps} look-ups`);
});
