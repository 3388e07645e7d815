import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupSaved, searchSaved, sortSaved } from './saved-search.js';

const row = (day, note, displayName, category, service, trustScore, lat) => ({
  professionalId: displayName ?? 'gone',
  savedAt: `2027-01-0${day}T10:00:00.000Z`,
  note,
  professional: displayName && {
    displayName,
    category,
    areaLabel: category === 'plumbing' ? 'Cork' : 'Dublin',
    services: [{ name: service }],
    trustScore,
    lat,
    lng: 0,
    // As the server measured it, from somewhere else.
    distanceKm: 9 - lat,
  },
});

const rows = [
  row(1, 'Ask for Søren 👍', 'Jörg Müller', 'heating', 'Heizungswartung', 4, 9),
  row(2, '', 'Ana Łukasik', 'plumbing', 'Drain camera', 4, 2),
  row(3, '10% off in March, and careful', 'Will Best', 'massage', 'Deep tissue', 1, 0),
  row(4, 'Still has our key', null),
];

const home = { lat: 0, lng: 0 };

const ids = (found) => found.map(({ professionalId }) => professionalId);

for (const [query, expected] of [
  ['  ', ids(rows)],
  ['MUELLER', ['Jörg Müller']],
  ['luka', ['Ana Łukasik']],
  ['lukasic', ['Ana Łukasik']],
  ['will', ['Will Best']],
  ['soren', ['Jörg Müller']],
  ['deep tiss', ['Will Best']],
  ['ana drain', ['Ana Łukasik']],
  ['plumer', ['Ana Łukasik']],
  ['Heizung', ['Jörg Müller']],
  ['boiler broken', ['Jörg Müller']],
  ['bad back', ['Will Best']],
  ['our key', ['gone']],
  ['the boiler guy', ['Jörg Müller']],
  ['plumber in Cork', ['Ana Łukasik']],
  ['cork', ['Ana Łukasik']],
  ['wartung', ['Jörg Müller']],
  ['car', []],
  ['👍', ['Jörg Müller']],
  ['%', ['Will Best']],
  ['\\', []],
  ['ana zebra', []],
]) {
  test(`searching Saved for "${query}"`, () =>
    assert.deepEqual(ids(searchSaved(rows, query)), expected));
}

test('Saved sorts by recency, trust or distance, with the unavailable last where unknown', () => {
  assert.deepEqual(ids(sortSaved(rows, 'recent')), [
    'gone',
    'Will Best',
    'Ana Łukasik',
    'Jörg Müller',
  ]);
  assert.deepEqual(ids(sortSaved(rows, 'trust', home)), [
    'Ana Łukasik',
    'Jörg Müller',
    'Will Best',
    'gone',
  ]);
  assert.deepEqual(ids(sortSaved(rows, 'distance', home)), [
    'Will Best',
    'Ana Łukasik',
    'Jörg Müller',
    'gone',
  ]);
});

test('Saved groups in the order of the categories', () => {
  const categories = groupSaved(rows).map(({ category }) => category);
  assert.deepEqual(categories, ['plumbing', 'heating', 'massage', null]);
});
