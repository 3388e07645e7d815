import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sha256 } from '#server/core/hashes.js';
import { listenAs } from '#server/testing/chat.js';
import { circleOf, signUpAll } from '#server/testing/circle.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer({ settings: { trustedProxies: ['127.0.0.1'] } });
after(() => server.close());

const hashOf = ({ identifier }) => sha256(identifier);
const match = async (person, ...others) =>
  (await person.post('/contacts/match', { hashes: others.map(hashOf) })).items;
const lookUp = (person, { identifier }) => person.post('/connections/look-up', { identifier });

test('a match, and the request that follows it, show nothing of a person until they accept', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  assert.deepEqual(await match(ana, ben), [{ hash: hashOf(ben) }]);
  await lookUp(ana, ben);
  assert.deepEqual(await match(ana, ben), []);
  assert.deepEqual((await circleOf(ana)).sent, [ben.identifier]);
  assert.deepEqual((await circleOf(ben)).incoming, ['Ana']);
});

test('someone who switches off being found by their number is neither matched nor asked', async (t) => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  assert.equal(ben.findableByPhone, true);
  await ben.patch('/me', { findableByPhone: false });
  assert.equal((await ben.get('/me')).findableByPhone, false);
  const { heard } = await listenAs(t, server, ben);
  assert.deepEqual(await match(ana, ben), []);
  await lookUp(ana, ben);
  assert.deepEqual([await heard('notification'), (await circleOf(ben)).incoming], [[], []]);
});

test('one address matches 30,000 contacts a day, however many accounts it has', async (t) => {
  const accounts = await signUpAll(server, 'A', 'B', 'C', 'D');
  server.context.settings.rateLimits = true;
  t.after(() => (server.context.settings.rateLimits = false));
  const hashes = Array.from({ length: 5000 }, (_, index) => sha256(String(index)));
  const from = async (address, person) =>
    (await person.request('POST', '/contacts/match', { hashes }, { 'x-forwarded-for': address }))
      .body.code;
  const last = accounts.pop();
  for (const person of [...accounts, ...accounts]) {
    assert.equal(await from('192.0.2.1', person), undefined);
  }
  assert.equal(await from('192.0.2.1', last), 'too_many_contacts_from_address');
  for (const address of ['192.0.2.2', '192.0.2.3']) {
    assert.equal(await from(address, last), undefined);
  }
});
