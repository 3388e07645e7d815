import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '#rules/time.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const listFor = async (viewer, { profile }, query = '') =>
  viewer.get(`/professionals/${profile.id}/recommendations${query}`);
const statesOf = async (author) =>
  (await author.get('/me/recommendations')).items.map(({ state }) => state);
const post = (author, { profile }, fields) =>
  author.request('POST', '/recommendations', {
    professionalId: profile.id,
    serviceName: 'Leak repair',
    text: 'Quick and tidy.',
    hired: true,
    ...fields,
  });

async function passTime(milliseconds) {
  server.clock.advance(milliseconds);
  await server.sweep();
}

test('a new e-mail account waits, unseen, and is verified at 7 days even across a restart', async () => {
  const [author, neighbour, professional] = [
    await server.signUp({ identifier: newEmail() }),
    await server.signUp(),
    await server.signUpProfessional(),
  ];
  const pending = await server.recommend(author, professional);
  assert.deepEqual([pending.state, pending.waitingFor], ['pending', ['account']]);
  assert.equal(new Date(pending.accountReadyAt) - new Date(author.createdAt), 7 * DAY);
  assert.equal((await listFor(author, professional)).items.length, 1);

  await passTime(7 * DAY - HOUR);
  assert.deepEqual((await listFor(neighbour, professional)).items, []);
  await server.restart();
  await passTime(HOUR);
  const [seen] = (await listFor(neighbour, professional)).items;
  assert.deepEqual([seen.state, seen.waitingFor], ['verified', undefined]);
});

test('adding a phone verifies what was waiting for it', async () => {
  const author = await server.signUp({ identifier: newEmail() });
  await server.recommend(author, await server.signUpProfessional());
  const phone = newPhone();
  await author.post('/me/phone/request-code', { phone });
  await author.post('/me/phone/verify', { phone, code: '000000' });
  assert.deepEqual(await statesOf(author), ['verified']);
});

test('one that is still pending after 30 days is rejected', async () => {
  const author = await server.signUp();
  const { waitingFor } = await server.recommend(author, await server.signUpProfessional(), {
    hired: false,
  });
  assert.deepEqual(waitingFor, ['contact']);
  await passTime(30 * DAY - HOUR);
  assert.deepEqual(await statesOf(author), ['pending']);
  await passTime(HOUR);
  assert.deepEqual(await statesOf(author), ['rejected']);
});

test('a new one replaces the old, also when both arrive at once', async () => {
  const [author, professional] = [await server.signUp(), await server.signUpProfessional()];
  await Promise.all([1, 2, 3].map(() => server.recommend(author, professional)));
  assert.deepEqual((await statesOf(author)).sort(), ['verified', 'withdrawn', 'withdrawn']);
  assert.equal((await author.get(`/professionals/${professional.profile.id}`)).trustScore, 1);
});

test('only the author can withdraw', async () => {
  const [author, professional] = [await server.signUp(), await server.signUpProfessional()];
  const { id } = await server.recommend(author, professional);
  assert.equal((await professional.request('DELETE', `/recommendations/${id}`)).status, 404);
  assert.deepEqual(await statesOf(author), ['verified']);
  assert.equal((await author.delete(`/recommendations/${id}`)).state, 'withdrawn');
});

test('spam stays pending with its reason, while many clients may write the same praise', async () => {
  const [author, first, second] = [
    await server.signUp(),
    await server.signUpProfessional(),
    await server.signUpProfessional(),
  ];
  const text = 'Came out the same evening and fixed it without any fuss at all.';
  const reasonFor = async (...args) => (await server.recommend(...args)).spamReason ?? 'none';
  assert.equal(
    await reasonFor(author, first, { text: 'Deals at www.cheap-pipes.example.com' }),
    'link',
  );
  assert.equal(await reasonFor(author, first, { text }), 'none');
  assert.equal(await reasonFor(author, first, { text }), 'none');
  assert.equal(await reasonFor(author, second, { text: text.toUpperCase() }), 'pasted');
  assert.equal(await reasonFor(await server.signUp(), first, { text }), 'none');
});

test('refusals name their cause', async () => {
  const [author, professional] = [await server.signUp(), await server.signUpProfessional()];
  const hidden = await server.signUpProfessional({ published: false });
  assert.equal((await post(professional, professional)).body.code, 'own_profile');
  assert.equal((await post(author, hidden)).status, 404);
  assert.equal(
    (await post(author, professional, { serviceName: 'Other' })).body.field,
    'serviceName',
  );
  for (const text of ['Too short', '🙂'.repeat(501), `  Good.${' '.repeat(20)}`]) {
    assert.equal((await post(author, professional, { text })).body.field, 'text');
  }
  assert.equal((await post(author, professional, { text: '🙂'.repeat(500) })).status, 200);
});

test('a profile lists the circle first, page by page, and shows a local friend once', async () => {
  const [viewer, professional] = [await server.signUp(), await server.signUpProfessional()];
  const farFriend = await server.signUp({ name: 'Far friend', home: { lat: 52.52, lng: 13.4 } });
  const nearFriend = await server.signUp({ name: 'Near friend' });
  for (const friend of [farFriend, nearFriend]) await server.connect(viewer, friend);
  for (const author of [
    farFriend,
    nearFriend,
    await server.signUp({ name: 'Neighbour' }),
    viewer,
  ]) {
    await server.recommend(author, professional, { text: `Words of ${author.displayName}` });
  }
  const first = await listFor(viewer, professional, '?limit=3');
  const second = await listFor(viewer, professional, `?limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ author }) => author.displayName),
    ['Near friend', 'Far friend', viewer.displayName, 'Neighbour'],
  );
  const card = await viewer.get(`/professionals/${professional.profile.slug}`);
  assert.deepEqual(
    [card.trustScore, card.recommenderCount, card.excerpt.text],
    [9, 4, 'Words of Near friend'],
  );
  assert.deepEqual(
    card.recommenders.map(({ id }) => id),
    [nearFriend.id, farFriend.id, viewer.id],
  );
});

test('a card tells the viewer’s own recommendation even when others’ faces fill it', async () => {
  const [viewer, professional] = [await server.signUp(), await server.signUpProfessional()];
  const cardFor = (person) => person.get(`/professionals/${professional.profile.id}`);
  await server.recommend(viewer, professional);
  for (let count = 0; count < 3; count += 1)
    await server.recommend(await server.signUp(), professional);
  const { recommenders, recommendedByViewer } = await cardFor(viewer);
  assert.ok(recommendedByViewer && !recommenders.some(({ isViewer }) => isViewer));
  assert.equal((await cardFor(professional)).recommendedByViewer, false);
});

test('a friend’s list goes by category, keeps a service’s old name, and is closed to others', async () => {
  const [viewer, friend] = [await server.signUp(), await server.signUp()];
  await server.connect(viewer, friend);
  const plumber = await server.signUpProfessional();
  await server.recommend(friend, plumber);
  await server.recommend(friend, await server.signUpProfessional({ category: 'electrical' }));
  await plumber.put('/me/professional', {
    ...plumber.profile,
    services: [{ ...plumber.profile.services[0], name: 'Renamed' }],
  });
  const { items } = await viewer.get(`/people/${friend.id}/trusted`);
  assert.deepEqual(
    items.map((item) => [item.professional.category, item.serviceName]),
    [
      ['electrical', 'Leak repair'],
      ['plumbing', 'Leak repair'],
    ],
  );
  assert.equal((await plumber.request('GET', `/people/${friend.id}/trusted`)).status, 404);
});
