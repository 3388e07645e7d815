import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const catalogueIn = async (language) =>
  (await fetch(`${server.url}/categories`, { headers: { 'accept-language': language } })).json();

test('anyone may read the catalogue, in their language', async () => {
  const { items, groups } = await catalogueIn('de');
  assert.equal(new Set(items.map(({ id }) => id)).size, 68);
  assert.ok(items.every(({ group }) => groups.some(({ id }) => id === group)));

  const { name, names, one, otherNames } = items.find(({ id }) => id === 'photography');
  assert.deepEqual([name, names.en], ['Fotografie', 'Photography']);
  assert.equal(one.en.accusative, 'a photographer');
  assert.deepEqual(Object.values(one.de), ['ein Fotograf', 'einen Fotografen', 'einem Fotografen']);
  assert.ok(otherNames.en.includes('videographer'));
});

test('health, legal and financial categories are sensitive', async () => {
  const { items } = await catalogueIn('en');
  const sensitive = items.filter((category) => category.sensitive).map(({ id }) => id);
  assert.equal(
    sensitive.sort().join(' '),
    'alternative-health counselling dentist doctor financial-advice legal midwife nutrition ' +
      'optician physiotherapy podiatry speech-therapy',
  );
});
