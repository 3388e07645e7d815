import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { limits } from '#rules/limits.js';
import { openSocket } from '#server/testing/chat.js';
import { pdf } from '#server/testing/files.js';
import { serverWithLimitCases } from '#server/testing/past-limits.js';
import { startTestServer } from '#server/testing/server.js';

const { server, seeker, cases, close } = await serverWithLimitCases();
after(close);

for (const [limit, words, call] of cases) {
  test(`with little memory, the refusal names the limit: ${limit}`, async () => {
    const { status, body } = await call();
    assert.ok(status >= 400 && status < 500, `Status ${status}`);
    assert.match(body.message, words);
  });
}

test('a body that never ends is refused while it is still being sent', async () => {
  const part = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
  const bodies = [
    ['/blocks', 'application/json', Buffer.alloc(limits.jsonBodyBytes + 1, ' ')],
    ['/media', 'multipart/form-data; boundary=edge', part + pdf(limits.documentBytes + 100)],
  ];
  for (const [path, type, start] of bodies) {
    const headers = { authorization: `Bearer ${await seeker.token()}`, 'content-type': type };
    const endless = request(server.url + path, { method: 'POST', headers });
    endless.write(start);
    const [{ statusCode }] = await once(endless, 'response');
    endless.on('error', () => {}).destroy();
    assert.equal(statusCode, 413);
  }
});

test('a socket that sends too much, or too often, is closed', async (t) => {
  const strict = await startTestServer({ settings: { rateLimits: true } });
  t.after(() => strict.close());
  const ana = await strict.signUp();
  const excesses = [
    (socket) => socket.emit('read', 'a'.repeat(limits.jsonBodyBytes)),
    (socket) => {
      for (let sent = 0; sent <= limits.requestsPerMinute; sent += 1) socket.emit('read', {});
    },
  ];
  for (const exceed of excesses) {
    const socket = openSocket(strict.url, ana, { reconnection: false });
    await once(socket, 'connect');
    exceed(socket);
    assert.match((await once(socket, 'disconnect'))[0], /^transport/);
  }
});

test('a visitor behind the proxy has one request limit, whatever their port or IPv6 suffix', async (t) => {
  const env = { TRUSTED_PROXIES: '127.0.0.1' };
  const strict = await startTestServer({ env, settings: { rateLimits: true } });
  t.after(() => strict.close());
  async function statusFrom(address) {
    const headers = { 'x-forwarded-for': address };
    return (await strict.visitor.request('GET', '/config', undefined, headers)).status;
  }
  for (let sent = 1; sent <= limits.requestsPerMinute; sent += 1) {
    assert.equal(await statusFrom(`[2001:db8::${sent}]:${sent}`), 200);
  }
  assert.deepEqual(
    [await statusFrom('2001:db8::ffff'), await statusFrom('2001:db8:1::1')],
    [429, 200],
  );
});
