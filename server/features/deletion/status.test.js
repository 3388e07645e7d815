import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const statusFor = (accessToken) =>
  server.visitor.request('POST', '/auth/deletion-status', { accessToken });

test('a device learns of its account’s deletion from its last token, and of nothing else', async () => {
  const leaver = await server.signUp();
  const { accessToken } = leaver.session;
  assert.equal((await statusFor(accessToken)).status, 404);

  const status = await leaver.delete('/me');
  server.clock.advance(20 * DAY);
  assert.deepEqual((await statusFor(accessToken)).body, status);
  assert.equal((await statusFor(`${accessToken.slice(0, -8)}AAAAAAAA`)).status, 404);
});
