import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { listenAs, offer, say, sendOffer, startChat } from '#server/testing/chat.js';
import { circleOf, signUpAll } from '#server/testing/circle.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const block = (blocker, blocked) => blocker.post('/blocks', { userId: blocked.id });
const codeOf = async (person, ...request) => (await person.request(...request)).body.code;

for (const side of ['seeker', 'pro']) {
  test(`once the ${side} blocks, neither can message, quote or accept a quote`, async (t) => {
    const chat = await startChat(server);
    const { seeker, pro, conversation } = chat;
    const [blocker, blocked] = side === 'seeker' ? [seeker, pro] : [pro, seeker];
    const quote = await sendOffer(pro, conversation);
    const { socket } = await listenAs(t, server, blocked);
    await block(blocker, blocked);

    const path = `/conversations/${conversation.id}`;
    const message = { id: randomUUID(), conversationId: conversation.id, text: 'Hello?' };
    assert.equal((await socket.emitWithAck('message:send', message)).error.code, 'blocked');
    assert.equal(await codeOf(seeker, 'POST', `${path}/messages`, message), 'blocked');
    assert.equal(await codeOf(pro, 'POST', `${path}/messages`, message), 'blocked');
    assert.equal(await codeOf(pro, 'POST', `${path}/quotes`, offer), 'blocked');
    assert.equal(await codeOf(seeker, 'POST', `/quotes/${quote.id}/accept`), 'blocked');

    await blocker.delete(`/blocks/${blocked.id}`);
    assert.equal((await say(blocked, conversation, 'Hello again')).seq, 2);
  });
}

test('a block ends the connection and stops requests and invitations, both ways', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  await server.connect(ana, ben);
  await block(ana, ben);
  await block(ana, ben);
  await ben.delete(`/blocks/${ana.id}`);

  for (const [one, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    const { code } = await other.get('/me/invite');
    assert.deepEqual((await circleOf(one)).friends, []);
    assert.equal(
      await codeOf(one, 'POST', '/connections', { userId: other.id }),
      'person_unavailable',
    );
    assert.equal(await codeOf(one, 'POST', `/invites/${code}/accept`), 'invite_unknown');
  }
  assert.deepEqual((await ana.get('/blocks')).items, [
    { id: ben.id, displayName: 'Ben', photoUrl: null },
  ]);
  assert.deepEqual((await ben.get('/blocks')).items, []);

  await ana.delete(`/blocks/${ben.id}`);
  assert.deepEqual(await circleOf(ana), { friends: [], incoming: [], sent: [] });
});

test('a block hides recommendations and profiles from the two, and from nobody else', async () => {
  const [ana, ben, cy] = await signUpAll(server, 'Ana', 'Ben', 'Cy');
  const pro = await server.signUpProfessional();
  await server.recommend(ben, pro);
  const profile = `/professionals/${pro.professionalId}`;
  const countFor = async (viewer) => (await viewer.get(`${profile}/recommendations`)).items.length;

  await block(ben, ana);
  assert.deepEqual([await countFor(ana), await countFor(cy)], [0, 1]);
  await block(pro, ana);
  assert.equal(await codeOf(ana, 'GET', profile), 'profile_unavailable');
  assert.equal((await cy.get(profile)).localCount, 1);
});

test('blocking oneself or nobody is refused', async () => {
  const ana = await server.signUp();
  assert.equal(await codeOf(ana, 'POST', '/blocks', { userId: ana.id }), 'that_is_you');
  assert.equal(
    await codeOf(ana, 'POST', '/blocks', { userId: randomUUID() }),
    'person_unavailable',
  );
});
