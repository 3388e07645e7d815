import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOOPBACK_CODE } from '#server/settings.js';
import { circleOf, signUpAll } from '#server/testing/circle.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const lookUp = (person, { identifier }) => person.post('/connections/look-up', { identifier });
const nobody = { friends: [], incoming: [], sent: [] };

test('asking a friend’s number leaves nothing waiting, then or after they part', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { id } = await server.connect(ana, ben);
  assert.equal((await lookUp(ana, ben)).connected, true);
  assert.deepEqual((await circleOf(ana)).sent, []);
  await ben.delete(`/connections/${id}`);
  assert.deepEqual([await circleOf(ana), await circleOf(ben)], [nobody, nobody]);
});

test('a declined request stops waiting once the two connect', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  await ben.post(`/connections/${(await lookUp(ana, ben)).id}/decline`);
  await server.connect(ben, ana);
  assert.deepEqual(await circleOf(ana), { ...nobody, friends: ['Ben'] });
});

test('a request stops waiting when a friend adds the number that it went to', async () => {
  const ana = await server.signUp({ name: 'Ana' });
  const ben = await server.signUp({ name: 'Ben', identifier: newEmail() });
  const phone = newPhone();
  await server.connect(ana, ben);
  await lookUp(ana, { identifier: phone });
  await ben.post('/me/phone/request-code', { phone });
  await ben.post('/me/phone/verify', { phone, code: LOOPBACK_CODE });
  assert.deepEqual((await circleOf(ana)).sent, []);
});

test('a request made during a block never arrives, and a later one does', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  await ben.post('/blocks', { userId: ana.id });
  await lookUp(ana, ben);
  await ben.delete(`/blocks/${ana.id}`);
  assert.deepEqual(await circleOf(ben), nobody);
  assert.deepEqual((await circleOf(ana)).sent, [ben.identifier]);
  await lookUp(ana, ben);
  assert.deepEqual((await circleOf(ben)).incoming, ['Ana']);
});
