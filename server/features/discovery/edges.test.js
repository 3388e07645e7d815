import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { plumberProfile } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const DEGREES_PER_KM = 180 / (Math.PI * 6371);
const localIds = async (viewer, query = '') =>
  (await viewer.get(`/feed?mode=local${query}`)).items.map(({ id }) => id);

// Homes lie on a 0.01° grid: `inside` is the last one within 25 km, `outside` the next.
const places = [
  { where: 'on the equator', home: { lat: 0, lng: 0 }, inside: 0.22, outside: 0.23 },
  { where: 'at 78° N', home: { lat: 78, lng: 15 }, inside: 16.08, outside: 16.09 },
  {
    where: 'across longitude 180',
    home: { lat: -16.8, lng: 179.95 },
    inside: -179.82,
    outside: -179.81,
  },
];

for (const { where, home, inside, outside } of places) {
  test(`an author is local up to 25 km ${where}`, async () => {
    const viewer = await server.signUp({ home });
    const professional = await server.signUpProfessional(home);
    const counts = [];
    for (const lng of [outside, inside]) {
      await server.recommend(await server.signUp({ home: { ...home, lng } }), professional);
      counts.push((await viewer.get(`/professionals/${professional.profile.id}`)).localCount);
    }
    assert.deepEqual(counts, [0, 1]);
  });

  test(`a service radius and the radius filter include their edge ${where}`, async () => {
    const viewer = await server.signUp({ home });
    const at = async (km, radiusKm) => {
      const professional = await server.signUpProfessional({
        lat: home.lat + km * DEGREES_PER_KM,
        lng: home.lng,
        radiusKm,
      });
      await server.recommend(viewer, professional);
      return professional.profile.id;
    };
    const ids = [
      await at(10, 10),
      await at(10.001, 10),
      await at(100, 100),
      await at(100.001, 100),
      await at(10.001, 50),
    ];
    const shown = async (query) => {
      const listed = await localIds(viewer, query);
      return ids.map((id) => listed.includes(id));
    };
    assert.deepEqual(await shown(), [true, false, true, false, true]);
    assert.deepEqual(await shown('&radiusKm=10'), [true, false, false, false, false]);
  });
}

test('a map view may span longitude 180, and a professional beyond it covers the viewer', async () => {
  const viewer = await server.signUp({ home: { lat: 65, lng: 179.95 } });
  const professional = await server.signUpProfessional({ lat: 65, lng: -179.95, radiusKm: 5 });
  await server.recommend(viewer, professional);
  const pinsIn = async (bounds) =>
    (await viewer.get(`/feed/pins?mode=local&bounds=${bounds}`)).items.length;
  assert.deepEqual(
    [
      await pinsIn('179,64,-179,66'),
      await pinsIn('-180,-90,180,90'),
      await pinsIn('179,64,180,66'),
      await pinsIn('179,66,-179,67'),
    ],
    [1, 1, 0, 0],
  );
});

test('looking near another place moves distances but not who is local', async () => {
  const [home, away] = [
    { lat: 48.14, lng: 11.58 },
    { lat: 52.52, lng: 13.4 },
  ];
  const viewer = await server.signUp({ home });
  const [praisedAtHome, praisedAway] = [
    await server.signUpProfessional(away),
    await server.signUpProfessional(away),
  ];
  await server.recommend(await server.signUp({ home }), praisedAtHome);
  await server.recommend(await server.signUp({ home: away }), praisedAway);
  assert.deepEqual(await localIds(viewer), []);
  assert.deepEqual(await localIds(viewer, `&lat=${away.lat}&lng=${away.lng}`), [
    praisedAtHome.profile.id,
  ]);
});

test('bad filters are refused by name', async () => {
  const viewer = await server.signUp();
  const bad = {
    lat: 'lat=91&lng=0',
    lng: 'lat=1',
    q: `q=${'x'.repeat(201)}`,
    limit: 'limit=101',
    cursor: 'cursor=abc',
    mode: 'mode=all',
    radiusKm: 'radiusKm=-1',
  };
  for (const [field, query] of Object.entries(bad)) {
    const { status, body } = await viewer.request('GET', `/feed?${query}`);
    assert.deepEqual([status, body.field], [400, field]);
  }
});

test('a professional far away ranks by authors near the viewer, also after moving away', async () => {
  const [home, away] = [
    { lat: -33.9, lng: 18.4 },
    { lat: -26.2, lng: 28 },
  ];
  const people = [];
  for (let made = 0; made < 4; made += 1) people.push(await server.signUp({ home }));
  const [viewer, friend, ...neighbours] = people;
  await server.connect(viewer, friend);
  // Enough others to fill the first batch, so that only a true ceiling keeps the best in.
  for (let made = 0; made < 4; made += 1) {
    const other = await server.signUpProfessional(home);
    for (const author of [friend, neighbours[0]]) await server.recommend(author, other);
  }
  const best = await server.signUpProfessional(home);
  for (const author of [friend, ...neighbours]) await server.recommend(author, best);
  await best.put('/me/professional', { ...plumberProfile, ...away });

  const [first] = (await viewer.get('/feed?limit=1')).items;
  assert.deepEqual([first.id, first.trustScore], [best.profile.id, 6]);
});

test('someone with no home yet can look near a place, and has no locals there', async () => {
  const point = { lat: 35.7, lng: 139.7 };
  const [viewer, friend] = [
    await server.signUp({ name: null }),
    await server.signUp({ home: point }),
  ];
  await server.recommend(friend, await server.signUpProfessional(point));
  const near = `&${new URLSearchParams(point)}`;
  assert.equal((await localIds(friend, near)).length, 1);
  assert.deepEqual(await localIds(viewer, near), []);
  assert.equal((await viewer.get(`/feed/overview?q=work${near}`)).local.any, 0);
});

test('the best is found behind two full batches of professionals with higher ceilings', async () => {
  const home = { lat: 40.4, lng: -3.7 };
  const [viewer, neighbour] = [await server.signUp({ home }), await server.signUp({ home })];
  const outsiders = [];
  for (let made = 0; made < 3; made += 1)
    outsiders.push(await server.signUp({ home: { ...home, lat: 40.7 } }));
  for (let made = 0; made < 7; made += 1) {
    const decoy = await server.signUpProfessional(home);
    for (const author of [neighbour, ...outsiders]) await server.recommend(author, decoy);
  }
  const best = await server.signUpProfessional(home);
  for (const author of [viewer, neighbour]) await server.recommend(author, best);
  assert.deepEqual(await localIds(viewer, '&limit=1'), [best.profile.id]);
});
