import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { scoreSentences } from '#server/testing/sentences.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const viewer = await server.signUp();
const friend = await server.signUp({ name: 'Bea' });
await server.connect(viewer, friend);

const service = (name) => [{ name, price: 50, currency: 'EUR', unit: 'fixed' }];
async function trusted(fields, text) {
  const professional = await server.signUpProfessional({
    bio: '',
    services: service('Visit'),
    ...fields,
  });
  await server.recommend(friend, professional, text && { text });
  return professional;
}

for (const category of ['plumbing', 'physiotherapy', 'electrical', 'car-repair', 'cleaning']) {
  await trusted({ name: 'Kim Doe', category });
}
await trusted({
  name: 'Øystein Łukasz Gießen',
  category: 'legal',
  bio: 'From Tromsø by way of Łódź and München.',
});
await trusted(
  { name: 'Marta Reis', services: service('Kombucha brewing') },
  'Rescued our aquarium on a Sunday.',
);
await trusted({ name: '王小明', category: 'tutoring' }, 'خدمة ممتازة وسريعة');

const search = (q) => viewer.get(`/feed?${new URLSearchParams({ q })}`);
const namesFor = async (q) => (await search(q)).items.map(({ displayName }) => displayName);

test('case, accents and special letters are folded', async () => {
  for (const q of ['Tromso', 'Lodz', 'Giessen', 'MÜNCHEN', 'muenchen', 'oystein lukasz']) {
    assert.deepEqual(await namesFor(q), ['Øystein Łukasz Gießen'], q);
  }
  for (const q of ['小明', 'ممتازة']) assert.deepEqual(await namesFor(q), ['王小明'], q);
});

test('words match by their start, in any order, with one typo, across all texts', async () => {
  for (const q of ['reis marta', 'Mar', 'kombuhca', 'sundya', 'marta plumber', 'sunday kombucha']) {
    assert.deepEqual(await namesFor(q), ['Marta Reis'], q);
  }
  assert.deepEqual((await namesFor('plumer')).sort(), ['Kim Doe', 'Marta Reis']);
  assert.deepEqual(await namesFor('marta tromso'), []);
});

test('a card says what matched', async () => {
  const matchFor = async (q) => (await search(q)).items[0].match;
  assert.deepEqual(await matchFor('marta'), {
    source: 'name',
    text: 'Marta Reis',
    marks: [[0, 5]],
  });
  assert.deepEqual(await matchFor('kombucha'), {
    source: 'service',
    text: 'Kombucha brewing',
    marks: [[0, 8]],
  });
  assert.equal((await matchFor('tromso')).source, 'bio');
  assert.deepEqual(await matchFor('Rohrbruch'), { source: 'category', text: 'plumbing' });
  assert.deepEqual(await matchFor('rescued'), {
    source: 'recommendation',
    text: 'Rescued our aquarium on a Sunday.',
    authorName: 'Bea',
    marks: [[0, 7]],
  });
});

test('a friend’s words are quoted before those of locals', async () => {
  const professional = await trusted({ name: 'Nils Knot' }, 'Untangled our hammock.');
  for (const text of ['Mended a hammock.', 'Hung my hammock.', 'Knows a hammock.'])
    await server.recommend(await server.signUp(), professional, { text });
  assert.equal((await search('hammock')).items[0].match.authorName, 'Bea');
});

test('a problem does not find other trades through everyday words', async () => {
  await trusted(
    { name: 'Carla Mop', category: 'cleaning', bio: 'A careful cleaner.' },
    'Not bad at all, and she came back with a power washer for the paint.',
  );
  await trusted({ name: 'Wanda Wash', category: 'cleaning', services: service('Car repairs') });
  for (const q of ['bad back', 'back pain', 'no power', 'car']) {
    const names = await namesFor(q);
    assert.ok(names.includes('Kim Doe') && !names.includes('Carla Mop'), q);
  }
  assert.ok((await namesFor('car')).includes('Wanda Wash'));
  const sources = (await search('cleaner')).items.map(({ match }) => match.source);
  assert.deepEqual(sources, ['category', 'category', 'category']);
});

test('punctuation, emoji and control characters are only text', async () => {
  for (const q of ['%', '_', "'", '\\', '🦄', "' or 1=1; --", 'zq%'])
    assert.deepEqual(await namesFor(q), [], q);
  assert.deepEqual(await namesFor('mar\u0000ta'), ['Marta Reis']);
});

test('a renamed professional is found by the new name only, in the feed and by name', async () => {
  const professional = await trusted({ name: 'Quentin Oldname' });
  await professional.patch('/me', { displayName: 'Quentin Freshfield' });
  assert.deepEqual(
    [await namesFor('oldname'), await namesFor('freshfield')],
    [[], ['Quentin Freshfield']],
  );
  const byName = async (name) => (await viewer.get(`/professionals?name=${name}`)).items.length;
  assert.deepEqual(
    [await byName('freshfeild'), await byName('oldname'), await byName('kombucha')],
    [1, 0, 0],
  );
});

test('a professional whom nobody recommends is found by name but is in no feed', async () => {
  await server.signUpProfessional({ name: 'Ulrike Unsung' });
  await server.signUpProfessional({ name: 'Ulrike Unpublished', published: false });
  assert.deepEqual(await namesFor('ulrike'), []);
  const { items } = await viewer.get('/professionals?name=ulrike');
  assert.deepEqual(
    items.map(({ displayName }) => displayName),
    ['Ulrike Unsung'],
  );
});

test('Find by name knows hyphens, letter forms and a slip in a short word', async () => {
  const typedFor = {
    'Anne-Marie Roux': 'annemarie',
    'Karlheinz Zott': 'Karl-Heinz',
    'علي حسن': 'علی',
    'Paul Rohr': 'Paul Ror',
    ヤマダエアコンクリーニング: 'クリーニング',
    'Terrassenüberdachung Zink': 'Überdachung',
  };
  for (const name of Object.keys(typedFor)) await trusted({ name, category: 'tutoring' });
  for (const [name, typed] of Object.entries(typedFor)) {
    const { items } = await viewer.get(`/professionals?${new URLSearchParams({ name: typed })}`);
    assert.deepEqual(
      [items.map((card) => card.displayName), await namesFor(typed)],
      [[name], [name]],
      typed,
    );
  }
});

test('95 in 100 model-labelled sentences reach their trade, and at most one another', async () => {
  for (const [name, least] of Object.entries({ queries: 1000, 'blind-queries': 600 })) {
    const file = new URL(`../../testing/model-labelled-${name}.tsv`, import.meta.url);
    const { total, right, another, misses } = await scoreSentences(file);
    assert.ok(
      total >= least && right >= 0.95 * total && another <= 0.01 * total,
      JSON.stringify(misses),
    );
  }
});
