import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { categories, categoryIds } from '../categories.js';
import { indexWords, parseQuery } from './query.js';
import { tradeNames } from './vocabulary/trade-names.js';

const bestCategory = (query) => parseQuery(query).categories[0];

const findsAll = (examples) => {
  const found = Object.keys(examples).map((query) => [query, bestCategory(query)]);
  assert.deepEqual(Object.fromEntries(found), examples);
};

describe('the category of a search', () => {
  test('every category has words in both languages, and is found by its own name', () => {
    for (const { id, name } of categories.filter(({ id }) => id !== 'other')) {
      assert.deepEqual(Object.keys(tradeNames[id]), ['en', 'de']);
      for (const text of [name.en, name.de])
        assert.ok(parseQuery(text).categories.includes(id), text);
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
    assert.deepEqual(parseQuery('bad back').categories, ['physiotherapy', 'massage']);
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

describe('the terms of a search', () => {
  test('a name beside a trade must match as text', () => {
    assert.deepEqual(parseQuery('I need Anna the plumber').terms, [
      { words: ['anna'], categories: [] },
      { words: ['plumber'], categories: ['plumbing'] },
    ]);
  });

  test('names that resemble problem words match no category outright', () => {
    for (const name of ['Peter', 'Walter', 'Rose', 'Baumann', 'Maria', 'Martin', 'Jan', 'Brown']) {
      assert.deepEqual(parseQuery(name).terms[0].categories, [], name);
    }
  });

  test('a speciality must be in the texts, with its category to fall back on', () => {
    assert.deepEqual(parseQuery('piano lessons'), {
      terms: [
        { words: ['piano'], categories: [] },
        { words: ['lessons'], categories: ['music-lessons'] },
      ],
      categories: ['music-lessons'],
    });
  });

  test('a common word alone is kept, since it may be the start of a name', () => {
    assert.deepEqual(parseQuery('An').terms, [{ words: ['an'], categories: [] }]);
  });

  test('symbols are no words', () => {
    assert.deepEqual(parseQuery("% _ ' \\ 🔧 \0"), { terms: [], categories: [] });
  });

  test('any text gives few terms and only real categories', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (query) => {
        const parsed = parseQuery(query);
        assert.ok(parsed.terms.length <= 12);
        assert.ok(parsed.categories.every((id) => categoryIds.includes(id)));
      }),
      { seed: 3 },
    );
  });
});

test('indexed words are folded, distinct and free of stop words', () => {
  assert.deepEqual(indexWords('The tap and the TAP in Łódź, Tromsø, Gießen'), [
    'tap',
    'lodz',
    'tromso',
    'giessen',
  ]);
});
