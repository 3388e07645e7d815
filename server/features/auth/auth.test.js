import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { sha256 } from '#server/core/hashes.js';
import { openSocket } from '#server/testing/chat.js';
import { apiClient } from '#server/testing/client.js';
import { newEmail } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';

let lastCode;
const codeDelivery = { send: async ({ code }) => (lastCode = code) };
const server = await startTestServer({ mode: 'real', replacements: { codeDelivery } });
after(() => server.close());
test.beforeEach(() => server.clock.advance(DAY));

const call = (path, body) => server.visitor.request('POST', path, body);
const ask = (identifier, region) => call('/auth/request-code', { identifier, region });
const verify = (identifier, code, region) => call('/auth/verify', { identifier, code, region });
const refresh = ({ refreshToken }) => call('/auth/refresh', { refreshToken });
const statusOfMe = async ({ accessToken }) =>
  (await apiClient(server.url, () => accessToken).request('GET', '/me')).status;
const wrongCode = () => (lastCode === '111111' ? '222222' : '111111');

async function signIn(identifier = newEmail(), region) {
  await ask(identifier, region);
  return (await verify(identifier, ` ${lastCode.slice(0, 3)} ${lastCode.slice(3)} `, region)).body;
}

test('every spelling of an identifier is one account', async () => {
  for (const spellings of [
    [' Name@Example.COM ', 'name@example.com'],
    ['+44 7400 123456', '07400 123456', '(0044) 7400-123456'],
  ]) {
    const ids = new Set();
    for (const spelling of spellings) ids.add((await signIn(spelling, 'GB')).user.id);
    assert.equal(ids.size, 1);
  }
  assert.match((await ask('07400 123456')).body.message, /^identifier: Add the country code/);
});

test('a code works once, and for ten minutes', async () => {
  const identifier = newEmail();
  await ask(identifier);
  server.clock.advance(9 * MINUTE);
  const statuses = (
    await Promise.all([verify(identifier, lastCode), verify(identifier, lastCode)])
  ).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [200, 400]);
  await ask(identifier);
  server.clock.advance(10 * MINUTE);
  assert.equal((await verify(identifier, lastCode)).body.code, 'code_expired');
});

test('a code dies after five wrong tries, and an identifier gets twenty a day', async () => {
  const identifier = newEmail();
  for (let round = 1; round <= 4; round += 1) {
    await ask(identifier);
    const tries = await Promise.all(
      Array.from({ length: 5 }, () => verify(identifier, wrongCode())),
    );
    assert.ok(tries.every(({ body }) => body.code === 'code_wrong'));
    assert.equal(
      (await verify(identifier, lastCode)).body.code,
      round < 4 ? 'code_expired' : 'too_many_wrong_codes',
    );
  }
  await ask(identifier);
  assert.equal((await verify(identifier, lastCode)).status, 429);
  server.clock.advance(DAY);
  assert.equal(await statusOfMe(await signIn(identifier)), 200);
});

test('an identifier gets five codes an hour, and an address thirty', async () => {
  const identifier = newEmail();
  const statuses = (await Promise.all(Array.from({ length: 7 }, () => ask(identifier)))).map(
    ({ status }) => status,
  );
  assert.deepEqual(statuses.sort(), [200, 200, 200, 200, 200, 429, 429]);
  for (let sent = 5; sent < 30; sent += 1) assert.equal((await ask(newEmail())).status, 200);
  assert.equal((await ask(newEmail())).status, 429);
  server.clock.advance(HOUR);
  assert.equal((await ask(identifier)).status, 200);
});

test('a rotated refresh token works until its successor is used', async () => {
  const first = await signIn();
  server.clock.advance(HOUR);
  assert.equal(await statusOfMe(first), 401);
  await refresh(first);
  const { body: second } = await refresh(first);
  assert.equal(await statusOfMe(second), 200);
  assert.equal((await refresh(second)).status, 200);
  assert.equal((await refresh(first)).status, 401);
});

test('reuse of a replaced refresh token ends that chain, and no other', async () => {
  const identifier = newEmail();
  const [copied, otherDevice] = [await signIn(identifier), await signIn(identifier)];
  let thief = copied;
  for (let turn = 0; turn < 3; turn += 1) thief = (await refresh(thief)).body;
  assert.equal((await refresh({ refreshToken: 'made.up' })).status, 401);
  assert.equal(await statusOfMe(thief), 200);

  assert.equal((await refresh(copied)).status, 401);
  assert.deepEqual([await statusOfMe(thief), (await refresh(thief)).status], [401, 401]);
  assert.equal((await refresh(otherDevice)).status, 200);
});

test('a refresh token from before there were chains works, and starts one', async () => {
  const { user } = await signIn();
  const old = { refreshToken: randomBytes(32).toString('base64url') };
  await server.context.pool.query(
    `with session as (update sessions set chain_hash = null where user_id = $1 returning id)
     update refresh_tokens set token_hash = $2 from session where session_id = id`,
    [user.id, sha256(old.refreshToken)],
  );
  const { body: latest } = await refresh((await refresh(old)).body);
  assert.equal(await statusOfMe(latest), 200);
  await refresh(old);
  assert.equal(await statusOfMe(latest), 401);
});

test("signing out everywhere ends each of a user's sessions and sockets", async (t) => {
  const identifier = newEmail();
  const [here, there, stranger] = [
    await signIn(identifier),
    await signIn(identifier),
    await signIn(),
  ];
  const socket = openSocket(server.url, { token: () => there.accessToken });
  t.after(() => socket.close());
  await once(socket, 'connect');
  await Promise.all([
    once(socket, 'disconnect'),
    apiClient(server.url, () => here.accessToken).post('/auth/sign-out-everywhere'),
  ]);
  for (const session of [here, there]) {
    assert.deepEqual([await statusOfMe(session), (await refresh(session)).status], [401, 401]);
  }
  assert.equal(await statusOfMe(stranger), 200);
});

test('a session outlives a restart, and ends at sign-out', async () => {
  const session = await signIn();
  await server.restart();
  assert.equal(await statusOfMe(session), 200);
  await call('/auth/sign-out', { refreshToken: session.refreshToken });
  assert.deepEqual([await statusOfMe(session), (await refresh(session)).status], [401, 401]);
});

test('tokens that arrive together each get their own user, for fifteen minutes', async () => {
  const sessions = [];
  for (const identifier of [newEmail(), newEmail(), newEmail()]) {
    await ask(identifier);
    sessions.push((await verify(identifier, lastCode)).body);
  }
  const [ana, ended, ben] = sessions;
  await call('/auth/sign-out', { refreshToken: ended.refreshToken });
  async function whoIs({ accessToken }) {
    const headers = { authorization: `Bearer ${accessToken}` };
    const { id, code } = (await server.app.inject({ url: '/me', headers })).json();
    return id ?? code;
  }

  server.clock.advance(14 * MINUTE);
  assert.deepEqual(await Promise.all([ben, ended, ana, ben].map(whoIs)), [
    ben.user.id,
    'signed_out',
    ana.user.id,
    ben.user.id,
  ]);
  server.clock.advance(2 * MINUTE);
  assert.equal(await whoIs(ana), 'signed_out');
});
