import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLocalPush } from '#server/gateways/push.js';
import { listenAs, say, sendOffer, startChat } from '#server/testing/chat.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const kinds = ['messages', 'quotes', 'connections', 'recommendations'];

/** Gives a professional one occasion of each kind, and returns the notifications that came. */
async function notificationsWith(t, switches) {
  const { seeker, pro, conversation } = await startChat(server);
  await pro.patch('/me', { notifications: switches });
  const { heard } = await listenAs(t, server, pro);

  await say(seeker, conversation, 'Are you free?');
  await seeker.post(`/quotes/${(await sendOffer(pro, conversation)).id}/accept`);
  await seeker.post('/connections', { userId: pro.id });
  await server.recommend(seeker, pro);

  assert.equal((await heard('message:new')).length, 3);
  return heard('notification');
}

test('messages, quotes, connection requests and recommendations each notify', async (t) => {
  const notifications = await notificationsWith(t, {});
  assert.deepEqual(
    notifications.map(({ kind, event }) => `${kind} ${event}`),
    ['messages text', 'quotes accepted', 'connections requested', 'recommendations received'],
  );
  assert.deepEqual(
    [notifications[0].from.displayName, notifications[0].text],
    ['Ana Sousa', 'Are you free?'],
  );
});

for (const off of kinds) {
  test(`switching off ${off} silences only those`, async (t) => {
    const notifications = await notificationsWith(t, { [off]: false });
    assert.deepEqual(
      notifications.map(({ kind }) => kind),
      kinds.filter((kind) => kind !== off),
    );
  });
}

test('a kind that is newer than the account is on', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const older = "update users set notifications = notifications - 'messages' where id = $1";
  await server.context.pool.query(older, [pro.id]);
  const { heard } = await listenAs(t, server, pro);
  await say(seeker, conversation, 'Are you free?');
  assert.equal((await heard('notification')).length, 1);
  assert.equal((await pro.get('/me')).notifications.messages, true);
});

test('a device registers with the gateway, whose failure loses no message', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const register = t.mock.method(server.context.push, 'register');
  await pro.post('/me/devices', { token: 'device-1' });
  assert.deepEqual(register.mock.calls[0].arguments, ['device-1', pro.id]);

  t.mock.method(server.context.push, 'notify', () => Promise.reject(new Error('vendor is down')));
  t.mock.method(server.context.log, 'error', () => {});
  assert.equal((await say(seeker, conversation, 'Hello')).seq, 1);
});

test('the local gateway logs neither tokens nor what was written', async () => {
  const lines = [];
  const push = createLocalPush({
    log: { info: (...line) => lines.push(line) },
  });
  await push.register('secret', 'ana');
  await push.notify('ana', { kind: 'messages', text: 'secret' });
  assert.equal(lines.length, 2);
  assert.doesNotMatch(JSON.stringify(lines), /secret/);
});
