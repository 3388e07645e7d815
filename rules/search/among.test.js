import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { searchAmong } from './among.js';
import { readQuery } from './query.js';
import { tradeNames } from './vocabulary/trade-names.js';
import { textWords } from './words.js';

const finds = (query, entry) => searchAmong([entry], query, (row) => row).length === 1;

test('stored words are folded, distinct and free of stop words', () => {
  assert.deepEqual(textWords('The tap and the TAP in Łódź, Tromsø, Gießen'), [
    'tap',
    'lodz',
    'tromso',
    'giessen',
  ]);
});

test('words are found inside words', () => {
  for (const [query, text] of [
    ['Überdachung', 'Terrassenüberdachung'],
    ['wartung', 'Heizungswartung'],
    ['kurs', 'Töpferkurs'],
    ['annemarie', 'Anne-Marie'],
    ['Anne-Marie', 'Annemarie'],
    ['Karl-Heinz', 'Karlheinz'],
    ['クリーニング', 'エアコンクリーニング'],
    ['エアコンクリーニング', '格安エアコンクリーニングです'],
    ['ล้างแอร์', 'บริการล้างแอร์บ้าน'],
    ['청소', '에어컨청소'],
    ['علی', 'علي'],
    ['كريم', 'کریم'],
    ['كهرباء', 'الكهرباء'],
  ]) {
    assert.ok(finds(query, { texts: [text] }), query);
  }
});

test('but not where letters only happen to meet', () => {
  for (const [query, text] of [
    ['car', 'careful'],
    ['tom', 'customer'],
    ['mended', 'recommended'],
    ['king', 'networking'],
    ['クリーニング', 'グンニーリク'],
    ["% _ ' \\ 🔧 \0", 'anything'],
  ]) {
    assert.ok(!finds(query, { texts: [text] }), query);
  }
});

test('a common word alone may be the start of a name', () => {
  assert.ok(finds('An', { name: 'Anna' }));
});

test('a slip in a short word is forgiven where something is broken', () => {
  assert.ok(finds('fuze blown', { categories: ['electrical'] }));
  assert.ok(finds('lok broken', { categories: ['locksmith'] }));
  assert.ok(!finds('message', { categories: ['massage'] }));
});

test('a service counts for the trade that it names, or for its own problem', () => {
  const handyman = (service) => ({ categories: ['handyman'], services: [service] });
  assert.ok(finds('gardener', handyman('Gardening')));
  assert.ok(finds('my hedge is overgrown', handyman('Hedge trimming')));
  assert.ok(!finds('my tap leaks', handyman('Roof leak repair')));
});

test('a name that starts like its trade hides nobody while the trade is being typed', () => {
  const rows = ['Murphy Carpentry', 'Kim Doe'].map((name) => ({ categories: ['carpentry'], name }));
  assert.deepEqual(
    searchAmong(rows, 'carpen', (row) => row),
    rows,
  );
});

test('adding any text to one professional never removes another from a search for their trade', () => {
  const wrappings = [
    '#',
    'a good # on saturday',
    '# tonight please',
    'suche dringend # für morgen',
  ];
  const search = fc
    .tuple(fc.constantFrom(...Object.keys(tradeNames)), fc.nat(), fc.constantFrom(...wrappings))
    .map(([id, pick, wrapping]) => {
      const names = [...tradeNames[id].en, ...tradeNames[id].de];
      return { id, query: wrapping.replace('#', names[pick % names.length]) };
    });
  const field = fc.constantFrom('name', 'services', 'texts');
  fc.assert(
    fc.property(search, field, fc.lorem(), fc.boolean(), ({ id, query }, where, noise, echoes) => {
      const [quiet, wordy] = [
        { categories: [id], name: 'Kim Doe' },
        { categories: [id], name: 'Lee Roe' },
      ];
      const added = echoes ? `${noise} ${query}` : noise;
      const changed = { ...wordy, [where]: where === 'name' ? added : [added] };
      const listsQuiet = (other) =>
        searchAmong([quiet, other], query, (row) => row).includes(quiet);
      // Asking for a speciality, as "tennis coach" does, is asking for less than the trade.
      fc.pre(readQuery(query).every(({ narrowedBy }) => narrowedBy.length === 0));
      assert.deepEqual([listsQuiet(wordy), listsQuiet(changed)], [true, true]);
    }),
    { seed: 16, numRuns: 500 },
  );
});
