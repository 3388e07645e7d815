import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { limits } from '#rules/limits.js';
import { listenAs } from '#server/testing/chat.js';
import { circleOf, signUpAll } from '#server/testing/circle.js';
import { addFriends } from '#server/testing/fill-to-limit.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const nobody = { friends: [], incoming: [], sent: [] };
const ask = (asker, other) => asker.post('/connections', { userId: other.id });

test('a request waits on both sides until it is accepted, and each side hears of it', async (t) => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const [anaHears, benHears] = [await listenAs(t, server, ana), await listenAs(t, server, ben)];
  const request = await ask(ana, ben);
  assert.equal(request.state, 'pending');
  assert.deepEqual(await ask(ana, ben), request);
  assert.deepEqual(await circleOf(ana), { ...nobody, sent: ['Ben'] });
  assert.deepEqual(await circleOf(ben), { ...nobody, incoming: ['Ana'] });

  assert.equal((await ben.post(`/connections/${request.id}/accept`)).state, 'accepted');
  assert.equal((await ben.post(`/connections/${request.id}/accept`)).state, 'accepted');
  assert.deepEqual(await circleOf(ana), { ...nobody, friends: ['Ben'] });
  assert.deepEqual(await circleOf(ben), { ...nobody, friends: ['Ana'] });

  const told = async ({ heard }) =>
    (await heard('notification')).map(({ event, from }) => [event, from.displayName]);
  assert.deepEqual(await told(benHears), [['requested', 'Ana']]);
  assert.deepEqual(await told(anaHears), [['accepted', 'Ben']]);
});

test('only the person who was asked can answer', async () => {
  const [ana, ben, eve] = await signUpAll(server, 'Ana', 'Ben', 'Eve');
  const { id } = await ask(ana, ben);
  for (const person of [ana, eve]) {
    for (const answer of ['accept', 'decline']) {
      assert.equal((await person.request('POST', `/connections/${id}/${answer}`)).status, 404);
    }
  }
  assert.equal((await eve.request('DELETE', `/connections/${id}`)).status, 404);
  assert.deepEqual((await circleOf(ben)).incoming, ['Ana']);
});

test('crossed requests become one accepted connection, even at the same moment', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const [one, other] = await Promise.all([ask(ana, ben), ask(ben, ana)]);
  assert.equal(one.id, other.id);
  assert.deepEqual(await circleOf(ana), { ...nobody, friends: ['Ben'] });
});

test('a declined or cancelled request is gone, and can be sent again', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const endings = [
    (id) => ben.post(`/connections/${id}/decline`),
    (id) => ana.delete(`/connections/${id}`),
  ];
  for (const end of endings) {
    const { id, state } = await ask(ana, ben);
    assert.equal(state, 'pending');
    await end(id);
    assert.deepEqual([await circleOf(ana), await circleOf(ben)], [nobody, nobody]);
    assert.equal((await ben.request('POST', `/connections/${id}/accept`)).status, 404);
  }
});

test('removing a friend takes their recommendations off the Circle feed', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { id } = await server.connect(ana, ben);
  await server.recommend(ben, await server.signUpProfessional());
  assert.equal((await ana.get('/connections')).items[0].recommendationCount, 1);
  assert.equal((await ana.get('/feed?mode=circle')).items.length, 1);

  await ben.delete(`/connections/${id}`);
  assert.deepEqual(await circleOf(ana), nobody);
  assert.deepEqual((await ana.get('/feed?mode=circle')).items, []);
});

test('asking oneself, nobody or a malformed id is refused with the reason', async () => {
  const ana = await server.signUp();
  const refusal = async (userId) => (await ana.request('POST', '/connections', { userId })).body;
  assert.equal((await refusal(ana.id.toUpperCase())).code, 'that_is_you');
  assert.equal((await refusal(crypto.randomUUID())).code, 'person_unavailable');
  assert.equal((await refusal('ben')).field, 'userId');
});

test('friends are paged by name and searched without regard to accents', async () => {
  const [me, ...friends] = await signUpAll(server, 'Me', 'zoe', 'Émile', 'Ada', 'Łukasz', '100%');
  for (const friend of friends) await server.connect(me, friend);
  const names = ({ items }) => items.map(({ person }) => person.displayName);

  const first = await me.get('/connections?limit=3');
  const second = await me.get(`/connections?limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual([...names(first), ...names(second)], ['100%', 'Ada', 'Émile', 'Łukasz', 'zoe']);
  assert.deepEqual([first.total, second.nextCursor], [5, null]);
  assert.deepEqual(names(await me.get('/connections?q=LUK')), ['Łukasz']);
  assert.deepEqual(names(await me.get('/connections?q=%25')), ['100%']);
});

test('requests are paged without gaps or repeats', async () => {
  const [me, ...askers] = await signUpAll(server, 'Me', 'A', 'B', 'C');
  for (const asker of askers) await ask(asker, me);
  const first = await me.get('/connections/incoming?limit=2');
  const second = await me.get(`/connections/incoming?limit=2&cursor=${first.nextCursor}`);
  const names = [...first.items, ...second.items].map(({ person }) => person.displayName);
  assert.deepEqual(names.sort(), ['A', 'B', 'C']);
});

test('a full circle takes nobody more, and the refusal names the limit', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  await addFriends(server.context, ana, limits.connections);
  const { id } = await ask(ben, ana);
  const { status, body } = await ana.request('POST', `/connections/${id}/accept`);
  assert.deepEqual([status, body.message], [409, 'A circle holds at most 5,000 people.']);
});
