import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { categories, categoryIds } from '../categories.js';
import { readQuery } from './query.js';
import { categoriesFromServices, suggestCategories } from './suggest.js';
import { vocabulary } from './vocabulary/index.js';
import { tradeNames } from './vocabulary/trade-names.js';

const categoriesOf = (query) => readQuery(query).at(-1).categories;
const bestCategory = (query) => categoriesOf(query)[0];

const findsAll = (examples) => {
  const found = Object.keys(examples).map((query) => [query, bestCategory(query)]);
  assert.deepEqual(Object.fromEntries(found), examples);
};

describe('the category of a search', () => {
  test('every category has words in both languages, and is found by its own name', () => {
    for (const { id, name } of categories.filter(({ id }) => id !== 'other')) {
      assert.deepEqual(Object.keys(vocabulary[id]), ['en', 'de']);
      for (const text of [name.en, name.de, ...tradeNames[id].en, ...tradeNames[id].de]) {
        assert.equal(bestCategory(text), id, text);
      }
    }
  });

  test('everyday problems, in any word order', () => {
    findsAll({
      'leaking tap': 'plumbing',
      'pipe burst': 'plumbing',
      'fuse keeps tripping': 'electrical',
      'locked myself out': 'locksmith',
      Rohrbruch: 'plumbing',
      'Auto springt nicht an': 'car-repair',
    });
    assert.deepEqual(categoriesOf('bad back'), ['physiotherapy', 'massage']);
  });

  test('inflected words', () => {
    findsAll({
      clogged: 'plumbing',
      shelves: 'handyman',
      puppies: 'pet-care',
      Elektrikerin: 'electrical',
      'verstopfter Abfluss': 'plumbing',
      gemäht: 'gardening',
      aufzubauen: 'handyman',
    });
  });

  test('German compounds that the vocabulary does not spell out', () => {
    findsAll({
      Küchenabfluss: 'plumbing',
      Heckenschnitt: 'gardening',
      Dachrinnenreinigung: 'roofing',
      Klavierunterricht: 'music-lessons',
      Mathenachhilfe: 'tutoring',
      Winterreifen: 'car-repair',
      Knieschmerzen: 'physiotherapy',
      Mietrecht: 'legal',
    });
  });

  test('one typo, case and spelled-out umlauts', () => {
    findsAll({
      plumer: 'plumbing',
      electrican: 'electrical',
      tiolet: 'plumbing',
      SCHLUESSELDIENST: 'locksmith',
      Stuerberater: 'accounting',
    });
  });

  test('the start of the last word, while it is being typed', () => {
    findsAll({ plu: 'plumbing', elektr: 'electrical', 'need a babys': 'childcare' });
  });

  test('an ambiguous word follows its neighbours', () => {
    findsAll({
      'leaking roof': 'roofing',
      'leaking radiator': 'heating',
      'move a piano': 'moving',
      'learn piano': 'music-lessons',
      'haircut for my dog': 'pet-care',
      'hair removal': 'beauty',
      'Hecke schneiden': 'gardening',
      'Spitzen schneiden': 'hairdressing',
      'Nägel lackieren': 'beauty',
      'Türen lackieren': 'painting',
    });
  });
});

test('where a word stands decides between trades', () => {
  findsAll({
    'mice in the loft': 'pest-control',
    'Catering für Hochzeit': 'catering',
    'my builder left the walls bare, need a plasterer': 'plastering',
    'a socket in the garden': 'electrical',
    'my dog keeps being sick': 'vet',
    'Spanish lessons': 'language-lessons',
    'translate a Spanish contract': 'translation',
    'Küchen montieren': 'carpentry',
  });
});

test('names, and work that no category covers, lead to no trade for sure', () => {
  const names = ['Peter', 'Walter', 'Rose', 'Maria', 'Martin', 'Brown', 'tune my piano', 'other'];
  for (const text of names) assert.deepEqual(suggestCategories(text), [], text);
  // A name is looked for before any guess at a trade.
  for (const name of ['Baumann', 'Jan']) assert.deepEqual(readQuery(name)[0].categories, [], name);
});

test('a speciality or a name narrows a trade, which is there to fall back on', () => {
  const ways = (query) => readQuery(query).map((one) => [...one.categories, ...one.narrowedBy]);
  assert.deepEqual(ways('piano lessons'), [['music-lessons', 'piano'], ['music-lessons']]);
  assert.deepEqual(ways('Klavierunterricht'), [['music-lessons', 'Klavier'], ['music-lessons']]);
  assert.deepEqual(ways('I need Anna the plumber'), [[], ['plumbing', 'Anna'], ['plumbing']]);
  assert.deepEqual(ways('plumber on saturday night'), [['plumbing']]);
});

test('services suggest the trades that a profile lacks', () => {
  const services = ['Flat-pack assembly', 'Hedge trimming', 'Lawns and tiling', 'Call-out'];
  assert.deepEqual(categoriesFromServices(services, ['handyman']), [
    { id: 'gardening', service: 'Hedge trimming' },
    { id: 'tiling', service: 'Lawns and tiling' },
  ]);
});

test('any text gives few readings, and only real categories', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (query) => {
      const readings = readQuery(query);
      assert.ok(readings.length >= 1 && readings.length <= 5);
      assert.ok(readings.flatMap((one) => one.categories).every((id) => categoryIds.includes(id)));
    }),
    { seed: 3 },
  );
});
