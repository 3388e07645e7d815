import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { randomTown, townWords } from '#server/testing/random-town.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const SECRET = 'axolotl';
const searches = [
  '',
  SECRET,
  'axo',
  'axolotel',
  `${townWords[0]} ${SECRET}`,
  `plumber ${SECRET}`,
  townWords[1],
];

/** Every answer that could carry something from a recommendation. */
async function everythingSeenBy({ api, friends }, professionals) {
  const feeds = ['/feed', '/feed/pins', '/feed/overview'].flatMap((route) =>
    ['circle', 'local'].flatMap((mode) =>
      searches.map((q) => `${route}?${new URLSearchParams({ mode, q })}`),
    ),
  );
  const paths = [
    ...feeds,
    ...professionals.flatMap(({ id, profile }) => [
      `/professionals/${id}`,
      `/professionals/${id}/recommendations`,
      `/p/${profile.slug}`,
    ]),
    ...[...friends.keys()].map((friend) => `/people/${friend.api.id}/trusted`),
    ...[
      '/professionals?name=sam',
      `/professionals?name=${SECRET}`,
      '/me/recommendations',
      '/me/professional',
    ],
    ...['/saved', '/connections', '/conversations'],
  ];
  const seen = {};
  for (const path of paths) {
    const { status, body } = await api.request('GET', path);
    seen[path] = { status, body };
  }
  return seen;
}

async function rejectPending() {
  server.clock.advance(31 * DAY);
  await server.sweep();
}

for (const seed of [7, 8]) {
  test(`recommendations that a viewer may not see change no answer (seed ${seed})`, async () => {
    const centre = { lat: 10 * seed - 40, lng: 20 };
    const { chance, active, professionals } = await randomTown(server, { seed, centre, size: 12 });
    // A professional, so that the view of one's own profile is covered too.
    const [viewer] = active();
    const [friend, neighbour, blocked] = [
      await server.signUp({ home: viewer.home }),
      await server.signUp({ home: viewer.home }),
      await server.signUp({ home: viewer.home }),
    ];
    const stranger = await server.signUp({ home: { ...viewer.home, lat: viewer.home.lat + 0.23 } });
    viewer.friends.set({ api: friend }, await server.connect(viewer.api, friend));
    await viewer.api.post('/blocks', { userId: blocked.id });
    for (const { id } of professionals.slice(1)) await viewer.api.put(`/saved/${id}`, { note: '' });
    await rejectPending();
    const before = await everythingSeenBy(viewer, professionals);

    const text = `Fine ${SECRET} ${townWords[1]}.`;
    const some = () => chance.some(professionals.slice(1), 4);
    for (const author of [friend, neighbour]) {
      for (const professional of some())
        await server.recommend(author, professional, { text, hired: false });
    }
    await rejectPending();
    for (const author of [friend, neighbour]) {
      for (const professional of some()) {
        const { id } = await server.recommend(author, professional, { text });
        await author.delete(`/recommendations/${id}`);
      }
      for (const professional of some())
        await server.recommend(author, professional, { text, hired: false });
    }
    for (const professional of professionals)
      await server.recommend(stranger, professional, { text });
    for (const professional of some()) await server.recommend(blocked, professional, { text });

    const states = (await friend.get('/me/recommendations')).items.map(({ state }) => state);
    assert.deepEqual(new Set(states), new Set(['pending', 'withdrawn', 'rejected']));
    assert.deepEqual(await everythingSeenBy(viewer, professionals), before);

    // The same text from a friend does show, so the comparison can fail.
    await server.recommend(friend, professionals[1], { text });
    assert.equal((await viewer.api.get(`/feed?q=${SECRET}`)).items[0].match.text, text);
  });
}
