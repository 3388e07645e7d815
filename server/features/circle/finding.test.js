import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { toE164 } from '#rules/identifier.js';
import { formatInviteCode } from '#rules/invite-code.js';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { spendQuota } from '#server/core/quotas.js';
import { listenAs } from '#server/testing/chat.js';
import { circleOf, signUpAll } from '#server/testing/circle.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';
import { sha256 } from '#server/core/hashes.js';

const server = await startTestServer();
after(() => server.close());

const lookUp = (person, identifier) => person.post('/connections/look-up', { identifier });

async function answerFirst(person, answer) {
  const { items } = await person.get('/connections/incoming');
  return person.post(`/connections/${items[0].id}/${answer}`);
}

test('a look-up tells its sender the same of a member, a blocker, a decliner and nobody', async (t) => {
  const [ana, member, blocker, decliner] = await signUpAll(server, 'Ana', 'M', 'B', 'D');
  await blocker.post('/blocks', { userId: ana.id });
  const { heard } = await listenAs(t, server, ana);
  const identifiers = [member.identifier, blocker.identifier, decliner.identifier, newPhone()];
  for (const typed of identifiers) {
    const reply = await lookUp(ana, typed);
    assert.deepEqual(reply, { id: reply.id, createdAt: reply.createdAt, person: null, typed });
  }
  await answerFirst(decliner, 'decline');

  assert.deepEqual((await circleOf(ana)).sent.sort(), identifiers.sort());
  assert.deepEqual(await heard('circle:changed'), []);
  assert.deepEqual((await circleOf(member)).incoming, ['Ana']);
  assert.deepEqual((await circleOf(blocker)).incoming, []);
  assert.deepEqual((await circleOf(decliner)).incoming, []);
});

test('a look-up waits for someone who joins later, and gives their name once accepted', async () => {
  const ana = await server.signUp({ name: 'Ana' });
  const identifier = newEmail();
  await lookUp(ana, ` ${identifier.toUpperCase()} `);
  const ben = await server.signUp({ name: 'Ben', identifier });
  assert.equal((await answerFirst(ben, 'accept')).requestedBy, ana.id);
  assert.deepEqual(await circleOf(ana), { friends: ['Ben'], incoming: [], sent: [] });
});

test('a look-up crosses with a look-up or a request, and counts as one request', async () => {
  const [ana, ben, cy] = await signUpAll(server, 'Ana', 'Ben', 'Cy');
  await lookUp(ana, ben.identifier);
  await ana.post('/connections', { userId: ben.id });
  assert.deepEqual((await circleOf(ben)).incoming, ['Ana']);
  await lookUp(ben, ana.identifier);
  await lookUp(ana, cy.identifier);
  await cy.post('/connections', { userId: ana.id });
  assert.deepEqual(await circleOf(ana), { friends: ['Ben', 'Cy'], incoming: [], sent: [] });
});

test('an old look-up does not let a removed friend back in', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { id } = await server.connect(ana, ben);
  await lookUp(ana, ben.identifier);
  await ana.delete(`/connections/${id}`);
  assert.equal((await ben.post('/connections', { userId: ana.id })).state, 'pending');
});

test('a look-up can be taken back, and is forgotten after 30 days', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  await ana.delete(`/connections/${(await lookUp(ana, ben.identifier)).id}`);
  assert.deepEqual((await circleOf(ben)).incoming, []);

  await lookUp(ana, ben.identifier);
  server.clock.advance(limits.lookupDays * DAY);
  await server.sweep();
  assert.deepEqual([(await circleOf(ana)).sent, (await circleOf(ben)).incoming], [[], []]);
});

test('look-ups are limited by the day, and one’s own number is refused', async (t) => {
  const ana = await server.signUp();
  server.context.settings.rateLimits = true;
  t.after(() => (server.context.settings.rateLimits = false));
  const attempt = (identifier) => ana.request('POST', '/connections/look-up', { identifier });
  assert.equal((await attempt(ana.identifier)).body.code, 'that_is_you');
  for (let sent = 0; sent < limits.lookupsPerDay; sent += 1) await lookUp(ana, newEmail());
  assert.equal((await attempt(newEmail())).body.code, 'too_many_lookups');

  // By number, as from contacts, they count as the requests that they are.
  const requests = { name: 'connection requests', limit: limits.requestsPerDay, window: DAY };
  await spendQuota(server.context, requests, ana.id, limits.requestsPerDay - 1);
  assert.equal((await attempt(newPhone())).status, 200);
  assert.equal((await attempt(newPhone())).body.code, 'too_many_connection_requests');
});

test('reading an invitation connects nobody, and accepting it does', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { code, url } = await ana.get('/me/invite');
  assert.equal(url, `${server.url}/invite/${code}`);
  const { person, relation } = await ben.get(`/invites/${formatInviteCode(code).toLowerCase()}`);
  assert.deepEqual([person.displayName, relation], ['Ana', 'none']);
  assert.deepEqual(await circleOf(ana), { friends: [], incoming: [], sent: [] });
  assert.equal((await ana.request('POST', `/invites/${code}/accept`)).body.code, 'that_is_you');

  const { id } = await ben.post(`/invites/${code}/accept`);
  assert.deepEqual((await circleOf(ana)).friends, ['Ben']);

  await ana.delete(`/connections/${id}`);
  assert.equal((await ben.post(`/invites/${code}/accept`)).state, 'pending');
  assert.equal((await ben.get(`/invites/${code}`)).relation, 'asked');
});

test('an invitation stays the same until it is replaced', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const old = await ana.get('/me/invite');
  assert.deepEqual(await ana.get('/me/invite'), old);
  const fresh = await ana.post('/me/invite/renew');
  assert.equal((await ben.request('POST', `/invites/${old.code}/accept`)).status, 404);
  assert.equal((await ben.post(`/invites/${fresh.code}/accept`)).state, 'accepted');
});

test('contacts match in any format, leaving out those who cannot be asked', async () => {
  const [ana, friend, asked, blocker] = await signUpAll(server, 'Ana', 'F', 'A', 'B');
  await server.signUp({ name: 'Gia', identifier: '+390212345678' });
  await server.signUp({ name: 'Uma', identifier: '+44 7400 123456' });
  const unnamed = await server.signUp({ name: null });
  await server.connect(ana, friend);
  await ana.post('/connections', { userId: asked.id });
  await blocker.post('/blocks', { userId: ana.id });

  const known = [ana, friend, asked, blocker, unnamed].map(({ identifier }) => identifier);
  const book = ['02 1234 5678', '(0044) 7400-123456', newPhone(), ...known];
  const hashes = book.map((number) => sha256(toE164(number, 'IT')));
  const { items } = await ana.post('/contacts/match', { hashes });
  assert.deepEqual(items, [{ hash: hashes[0] }, { hash: hashes[1] }]);
  const stored = await server.context.db.selectFrom('users').select('phoneHash').execute();
  assert.ok(stored.every(({ phoneHash }) => !hashes.includes(phoneHash)));
});

test('a match takes 5,000 hashes, and an account 10,000 a day', async () => {
  const ana = await server.signUp();
  const match = (count) =>
    ana.request('POST', '/contacts/match', {
      hashes: Array.from({ length: count }, (_, index) => sha256(String(index))),
    });
  assert.equal((await match(5001)).body.message, 'hashes: At most 5,000 are allowed.');
  assert.deepEqual([(await match(5000)).status, (await match(5000)).status], [200, 200]);
  const refused = await match(1);
  assert.equal(refused.status, 429);
  assert.match(refused.body.message, /10,000 contacts/);
  server.clock.advance(DAY);
  assert.equal((await match(1)).status, 200);

  const unhashed = await ana.request('POST', '/contacts/match', { hashes: [ana.identifier] });
  assert.equal(unhashed.body.field, 'hashes.0');
});
