import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { matcherOf } from '#rules/search/matcher.js';
import { readQuery } from '#rules/search/query.js';
import { viewerOf } from '#server/core/viewer.js';
import { conditionSql, withKnownSpellings, wordsHold } from '#server/core/words.js';
import { startTestServer } from '#server/testing/server.js';
import { inAnyCategory } from './candidates.js';
import { findPlace } from './place-in-search.js';
import { searchSql } from './search-sql.js';

const server = await startTestServer();
after(() => server.close());

const [DUBLIN, CORK] = [
  { lat: 53.33, lng: -6.25 },
  { lat: 51.9, lng: -8.47 },
];
const [viewer, friend] = [await server.signUp(), await server.signUp()];
await viewer.patch('/me', { homeLat: DUBLIN.lat, homeLng: DUBLIN.lng, homeLabel: 'Dublin' });
await server.connect(viewer, friend);

async function trusted(name, category, { services = ['Visit'], bio = '', ...place } = {}) {
  const priced = services.map((service, at) => ({
    name: service,
    price: 50 + at,
    currency: 'EUR',
    unit: 'fixed',
  }));
  const profile = { name, category, bio, services: priced, ...DUBLIN, ...place };
  await server.recommend(friend, await server.signUpProfessional(profile));
}
await trusted('Pat', 'plumbing', {
  services: ['Night call-out', 'New bathroom'],
  bio: 'Saturday in Dublin',
});
await trusted('Pia', 'plumbing', { bio: 'Heizungswartung, Anne-Marie’s エアコンクリーニング' });
await trusted('Con', 'plumbing', CORK);
await trusted('Tess', 'tutoring', { bio: 'Message me about reading. I also play piano.' });
await trusted('Kay', 'music-lessons', { services: ['Klavierunterricht'] });
await trusted('Gil', 'music-lessons', { services: ['Guitar'] });
await trusted('Hal', 'handyman', {
  services: ['Hedge trimming'],
  bio: 'Dent and driving rain? Loft too.',
});

const search = (q, more) => viewer.get(`/feed?${new URLSearchParams({ q, ...more })}`);
const namesIn = ({ items }) =>
  items
    .map((card) => card.displayName)
    .sort()
    .join(' ');

test('the trade decides the list, and where it has nobody the list is empty', async () => {
  const expected = {
    'tap dripping all night': 'Con Pat Pia',
    'plumber on saturday': 'Con Pat Pia',
    'leak in bath': 'Con Pat Pia',
    'tutor in reading': 'Tess',
    'my hedge is huge': 'Hal',
    'my wife needs a massage': '',
    dentist: '',
    'driving instructor': '',
    'mice in the loft': '',
    // An ordinary word, one slip from "message" and "massage"
    passage: '',
    messages: '',
  };
  for (const [q, names] of Object.entries(expected))
    assert.equal(namesIn(await search(q)), names, q);
});

test('a speciality narrows in either language, says how many more there are, and can be ignored', async () => {
  const narrowed = await search('piano lessons');
  assert.equal(namesIn(narrowed), 'Kay');
  const reading = { categories: ['music-lessons'], place: null, relaxed: false };
  assert.deepEqual(narrowed.search, { ...reading, narrowedBy: ['piano'], more: 1 });
  const whole = await search('piano lessons', { ignore: 'words' });
  assert.deepEqual(
    [namesIn(whole), whole.search],
    ['Gil Kay', { ...reading, narrowedBy: [], more: 0 }],
  );
  assert.equal(namesIn(await search('piano lessons', { ignore: 'trade' })), 'Kay Tess');
  const unmet = await search('cello lessons');
  assert.deepEqual([namesIn(unmet), unmet.search.relaxed], ['Gil Kay', true]);
});

test('a town in a search is looked near, within 25 km, by list, map and counts alike', async () => {
  for (const q of [
    'plumber in Cork',
    'plumber near cork',
    'Klempner in der Nähe von Cork',
    'plumber Cork',
    'Cork plumber',
    'plumber close to Cork',
    'plumber in Co. Cork',
    'plumber in Cork, Ireland',
    'in Cork',
  ]) {
    const found = await search(q);
    assert.equal(namesIn(found), 'Con', q);
    assert.match(found.search.place.label, /^Cork, .*Ir/, q);
    assert.ok(found.items[0].distanceKm < 5);
  }
  assert.equal(namesIn(await search('plumber in Dublin')), 'Pat Pia');
  assert.equal(namesIn(await viewer.get('/feed/pins?q=plumber in Cork')), 'Con');
  assert.equal((await viewer.get('/feed/overview?q=plumber in Cork')).categories.plumbing, 1);
  assert.equal(namesIn(await search('plumber in Cork', { ignore: 'place' })), 'Con Pat Pia');
  assert.equal(namesIn(await search('plumber in Cork', { radiusKm: 300 })), 'Con Pat Pia');
});

test('a word is a town only where it is meant as one', async () => {
  const towns = {
    'plumber in Bath': 'Bath',
    'tutor in Reading': 'Reading',
    'electrician near Derby': 'Derby',
    'Maler in Köln': 'Köln',
    'roofer in Milton Keynes on Friday': 'Milton Keynes',
    'Maler in 50823 Köln': 'Köln',
    'Maler in Köln-Ehrenfeld': 'Köln',
    'Maler in Frankfurt Oder': 'Frankfurt (Oder)',
    'plumber Dublin 8': 'Dublin',
    'plumber in Washington': 'Washington',
    'plumber in Ireland': undefined,
    'plumber in Wales': undefined,
    'plumber in Kerry': undefined,
    'cork flooring': undefined,
    'leak in bath': undefined,
    'help in reading': undefined,
    'lessons in English': undefined,
    'Nachhilfe in Mathe': undefined,
    'wedding in March': undefined,
    'Riss in Mauer': undefined,
    'plumber Marta': undefined,
  };
  for (const [q, town] of Object.entries(towns)) {
    assert.equal((await search(q)).search.place?.label.split(',')[0], town, q);
  }
  assert.match((await search('plumber in Dublin, Ohio')).search.place.label, /^Dublin, Ohio/);
});

test('an everyday word is not taken for what some language calls a city', async () => {
  const townIn = async (text) => (await findPlace(text, { near: { lat: 50.9, lng: 6.9 } })).place;
  assert.equal(await townIn('tattoo of my name'), null);
  assert.equal((await townIn('plumber Cologne')).name, 'Köln');
});

test('a name that holds the whole search does not take the place of its trade', async () => {
  await trusted('The Female Electrician', 'electrical');
  await trusted('Eve', 'electrical');
  const { items, search: reading } = await search('female electrician');
  assert.deepEqual([items.length, reading.narrowedBy, reading.more], [1, ['female'], 1]);
  assert.equal(namesIn(await search('electrici')), 'Eve The Female Electrician');
});

test('a card shows and prices the service that holds the problem', async () => {
  const { match, lowestPrice } = (await search('new bathroom')).items.find(
    (card) => card.displayName === 'Pat',
  );
  assert.deepEqual([match.text, match.marks, lowestPrice.price], ['New bathroom', [[4, 12]], 51]);
});

test('the SQL finds what the matcher in JavaScript finds', async () => {
  const { context } = server;
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', viewer.id)
    .executeTakeFirst();
  const { rows: entries } = await sql`
    select p.id, p.category || p.other_categories as categories,
      string_to_array(concat_ws(' ', p.words, r.words), ' ') as words
    from professionals p join recommendations r on r.professional_id = p.id`.execute(context.db);
  const words =
    `plumber piano hedge wartung tung heizungswartung annemarie anne-marie クリーニング pat kay
    night bathroom unterricht klavier message saturday guitar loft the call-out`.split(/\s+/);
  const typed = fc
    .tuple(
      fc.constantFrom(...words),
      fc.nat(14),
      fc.constantFrom('whole', 'whole', 'start', 'slip'),
    )
    .map(
      ([word, at, how]) =>
        ({
          whole: word,
          start: word.slice(0, at + 1),
          slip: word.slice(0, at) + word.slice(at + 1),
        })[how],
    );

  await fc.assert(
    fc.asyncProperty(fc.array(typed, { minLength: 1, maxLength: 2 }), async (query) => {
      for (const { condition } of readQuery(query.join(' '))) {
        const inSql = searchSql(viewerOf(user), await withKnownSpellings(context, condition));
        const inColumn = conditionSql(condition, {
          trades: inAnyCategory,
          needle: (needle) => wordsHold(sql`concat_ws(' ', p.words, own.words)`, needle),
        });
        // With room for few mentions, most lists are cut short.
        for (const lookUps of [0.1, 100]) {
          const { rows } = await sql`
            with ${sql.join([sql`nothing as (select)`, ...inSql.tables(lookUps)])}
            select p.id, ${inSql.matches} and ${inSql.isPossible} as plain, ${inColumn} as in_column,
              ${inSql.mayMatchNearby} and ${inSql.matchesNearby} as nearby, p.lat > 53 as is_near
            from professionals p join recommendations own on own.professional_id = p.id`.execute(
            context.db,
          );
          for (const { id, plain, inColumn, nearby, isNear } of rows) {
            const expected = matcherOf(condition)(entries.find((entry) => entry.id === id));
            assert.deepEqual(
              [plain, inColumn, isNear ? nearby : expected],
              [expected, expected, expected],
            );
          }
        }
      }
    }),
    { seed: 16, numRuns: 80 },
  );
});
