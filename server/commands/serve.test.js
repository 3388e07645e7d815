import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { openSocket } from '#server/testing/chat.js';
import { apiClient } from '#server/testing/client.js';
import { startServerProcess } from '#server/testing/process.js';
import { scratchData } from '#server/testing/scratch.js';
import { smsStandIn, smtpStandIn } from '#server/testing/stand-ins.js';
import { eventually } from '#server/testing/wait.js';

const smtp = await smtpStandIn();
const sms = await smsStandIn();
const data = await scratchData();
const server = await startServerProcess({
  args: ['serve'],
  env: {
    ...data.env,
    LOG_LEVEL: 'debug',
    ...smtp.env,
    ...sms.env,
  },
});
const { visitor } = server;
after(async () => {
  await server.stop();
  smtp.close();
  sms.close();
  await data.remove();
});

const phone = '+4915112345678';
const email = 'ana.sousa@example.com';
const secrets = [phone.slice(3), 'ana.sousa', 'nobody@', 'p@ss', 'p%40ss'];
let session;

test('a real server refuses 000000, and takes the code that it texted', async () => {
  let code;
  do {
    await visitor.post('/auth/request-code', { identifier: phone });
    code = sms.lastCode();
  } while (code === '000000');

  const fixed = await visitor.request('POST', '/auth/verify', {
    identifier: phone,
    code: '000000',
  });
  assert.deepEqual([fixed.status, fixed.body.code], [400, 'code_wrong']);
  session = await visitor.post('/auth/verify', { identifier: phone, code });
  secrets.push(session.accessToken.split('.')[2], session.refreshToken);
  assert.equal((await visitor.get('/config')).sample, null);
  assert.ok(!server.output.stderr.includes(code));
});

test("a code for an e-mail address goes through the operator's SMTP server", async () => {
  const german = { 'accept-language': 'de' };
  await visitor.request(
    'POST',
    '/auth/request-code',
    { identifier: ' Ana.Sousa@Example.COM' },
    german,
  );

  const [{ to, source }] = smtp.sent;
  assert.deepEqual(to, [email]);
  assert.match(source, /^From: Goodword <codes@goodword.example>/m);
  const [, code] = source.match(/^Subject: (\d{6}) ist dein Goodword-Code/m);
  assert.ok((await visitor.post('/auth/verify', { identifier: email, code })).accessToken);
  assert.ok(!server.output.stderr.includes(email));
});

test('a mail that is turned away is reported to the caller', async () => {
  const identifier = 'nobody@example.com';
  smtp.behaviour = 'refuse';
  const { status, body } = await visitor.request('POST', '/auth/request-code', { identifier });
  assert.deepEqual([status, body.code], [503, 'code_not_sent']);
});

test('the log is JSON, with no token, contact detail or query string', async () => {
  const ana = apiClient(server.url, () => session.accessToken);
  await ana.request('GET', '/feed?q=secretsearch&lat=38.71234&lng=-9.14');
  await ana.request('GET', `/no-such-route/${email}?token=${session.refreshToken}`);
  await ana.request('GET', '/invites/%E0%A4secretsearch');
  await ana.request('POST', '/connections/look-up', { identifier: email });
  await ana.post('/me/devices', { token: 'secretdevice' });
  await ana.post('/auth/refresh', { refreshToken: session.refreshToken });
  await ana.get('/me');
  await eventually(() => assert.match(server.output.stdout, /"route":"\/me"/));

  const log = server.output.stdout;
  const lines = log
    .slice(0, log.lastIndexOf('\n'))
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.ok(lines.some(({ req }) => req?.route === '/feed'));
  for (const secret of [...secrets, 'secretsearch', '38.71234', 'secretdevice']) {
    assert.ok(!log.includes(secret), `The log holds ${secret}`);
  }
});

test('asked to stop, it answers the request under way, sends sockets away and exits', async (t) => {
  const socket = openSocket(server.url, { token: () => session.accessToken });
  t.after(() => socket.close());
  await once(socket, 'connect');
  const slow = request(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${session.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const stopped = server.stop('SIGTERM');
  assert.equal((await once(socket, 'disconnect'))[0], 'transport close');
  await eventually(() => assert.rejects(visitor.get('/health'), { code: 'ECONNREFUSED' }));
  const [response] = await once(slow.end('{"displayName":"Ana"}'), 'response');

  assert.equal((await json(response)).displayName, 'Ana');
  assert.equal((await stopped).code, 0);
});
