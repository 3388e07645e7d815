import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { listenAs, offer, openSocket, say, startChat } from '#server/testing/chat.js';
import { claimingSize, fileForm, picture, upload } from '#server/testing/files.js';
import { openRawSocket, unfinishedFrame } from '#server/testing/raw-socket.js';
import { startTestServer } from '#server/testing/server.js';
import { eventually } from '#server/testing/wait.js';

const server = await startTestServer({
  env: { PUBLIC_URL: 'https://goodword.example' },
  settings: { rateLimits: true },
});
after(() => server.close());
const bystander = await startChat(server);

const times = (length, make) => Array.from({ length }, make);
const from = (address) => ({ 'x-forwarded-for': address });

/** So that a slow machine's test stays within one minute. */
function stopClock(t) {
  const now = server.clock.now();
  return t.mock.method(server.clock, 'now', () => now);
}

async function spend(socket, count) {
  for (let sent = 1; sent < count; sent += 1) socket.emit('unheard of');
  await socket.emitWithAck('read', {});
}

test("a bystander's feed does not wait behind thirty searches", async () => {
  const ana = await server.signUp();
  const typos =
    'plumer electrican carpnter paintr rofer gardner cleanr mechnic tutr masage loksmith tilr';
  const finished = [];
  const load = (person, query) =>
    person.get(`/feed?mode=local${query}`).then(() => finished.push(person.id));
  const searches = times(30, () => load(ana, `&q=${typos}`));
  await Promise.race(searches);
  await Promise.all([load(bystander.seeker, ''), ...searches]);
  assert.ok(finished.indexOf(bystander.seeker.id) < 20);
});

test('a user has twenty sockets, and a closed one makes room', async (t) => {
  const ana = await server.signUp();
  function open() {
    const socket = openSocket(server.url, ana, { reconnection: false });
    t.after(() => socket.close());
    return new Promise((resolve) =>
      socket.on('connect', () => resolve({ socket })).on('connect_error', resolve),
    );
  }
  const answers = await Promise.all(times(limits.socketsPerUser + 5, open));
  const refusals = answers.filter(({ socket }) => !socket);
  assert.deepEqual(
    refusals.map(({ data, message }) => [data.status, /\b20\b/.test(message)]),
    Array(5).fill([429, true]),
  );
  answers.find(({ socket }) => socket).socket.close();
  await eventually(async () => assert.ok((await open()).socket));
});

test('an address has fifty sockets that have not signed in, with small frames', async (t) => {
  async function open(address) {
    const answer = await openRawSocket(server.url, from(address));
    t.after(() => answer.socket?.destroy());
    return answer;
  }
  const answers = await Promise.all(times(60, () => open('192.0.2.1')));
  const sockets = answers.map(({ socket }) => socket).filter(Boolean);
  assert.equal(sockets.length, limits.unsignedSocketsPerAddress);
  assert.match(answers.find(({ status }) => status === 400).body, /50 sockets/);
  assert.ok((await open('192.0.2.2')).socket);

  sockets[0].write(unfinishedFrame(limits.socketEventBytes + 1));
  await once(sockets[0], 'close');
  await eventually(async () => assert.ok((await open('192.0.2.1')).socket));
});

test('handshakes that are reset while they wait leave the server serving', async () => {
  const handshake = [
    'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
    ...[
      'host: goodword',
      'connection: upgrade',
      'upgrade: websocket',
      'x-forwarded-for: 192.0.2.3',
    ],
    '\r\n',
  ].join('\r\n');
  const { port } = new URL(server.url);
  const sockets = times(100, () => connect(port, '127.0.0.1').on('error', () => {}));
  await Promise.all(sockets.map((socket) => once(socket, 'connect')));
  for (const socket of sockets) socket.write(handshake);
  await Promise.race(sockets.map((socket) => once(socket, 'data')));
  for (const socket of sockets) socket.resetAndDestroy();
  const { socket } = await openRawSocket(server.url, from('192.0.2.3'));
  assert.ok(socket.destroy());
});

test("a bystander's photo does not wait behind an album of twelve", async () => {
  const [ana, photo] = [await server.signUp(), await picture(2400, 1800).jpeg().toBuffer()];
  const finished = [];
  const send = (person) => upload(person, 'a.jpg', photo).then(() => finished.push(person.id));
  const album = times(12, () => send(ana));
  await Promise.race(album);
  await Promise.all([send(bystander.seeker), ...album]);
  assert.ok(finished.indexOf(bystander.seeker.id) < 10, `${finished.indexOf(bystander.seeker.id)}`);
});

test("a user's sockets and requests share one limit", async (t) => {
  const ana = await server.signUp();
  server.clock.advance(MINUTE);
  stopClock(t);
  const [one, two] = [await listenAs(t, server, ana), await listenAs(t, server, ana)];
  for (const { socket } of [one, two]) await spend(socket, limits.requestsPerMinute / 2 - 1);

  const { status, body, headers } = await ana.request('GET', '/me');
  assert.deepEqual([status, headers.get('retry-after')], [429, '60']);
  assert.match(body.message, /1,200 a minute/);
  assert.equal((await say(bystander.seeker, bystander.conversation, 'Hello')).text, 'Hello');
});

test('messages and quotes over HTTP count with those of the socket', async (t) => {
  const { pro, conversation } = await startChat(server);
  const now = stopClock(t);
  const { socket } = await listenAs(t, server, pro);
  await Promise.all(
    times(limits.messagesPerMinute - 1, () => socket.emitWithAck('message:send', {})),
  );
  await say(pro, conversation, 'The last');

  const path = `/conversations/${conversation.id}`;
  for (const [kind, body] of [
    ['messages', { id: randomUUID(), text: 'One more' }],
    ['quotes', offer],
  ]) {
    const answer = await pro.request('POST', `${path}/${kind}`, body);
    assert.deepEqual([answer.status, /300 a minute/.test(answer.body.message)], [429, true]);
  }
  assert.equal((await pro.get(`${path}/messages`)).lastSeq, 1);
  now.mock.restore();
  server.clock.advance(MINUTE);
  assert.equal((await say(pro, conversation, 'One more')).seq, 2);
});

test('bad tokens count against their address, and not against its signed-in users', async (t) => {
  stopClock(t);
  const statusOf = async (authorization) => {
    const headers = { ...from('192.0.2.3'), authorization };
    return (await server.app.inject({ url: '/me', headers })).statusCode;
  };
  for (let sent = 0; sent < limits.requestsPerMinute; sent += 1) {
    assert.equal(await statusOf(`Bearer wrong-${sent}`), 401);
  }
  assert.equal(await statusOf('Bearer wrong'), 429);
  assert.equal(await statusOf(`Bearer ${await bystander.seeker.token()}`), 200);
});

test('a small progressive JPEG of 120 megapixels is refused, and told why', async () => {
  const vast = claimingSize(await picture().jpeg({ progressive: true }).toBuffer(), 12_000, 10_000);
  const { status, body } = await bystander.seeker.request(
    'POST',
    '/media',
    fileForm('a.jpg', vast),
  );
  assert.deepEqual([status, body.code], [413, 'image_too_demanding']);
  assert.match(body.message, /150 MB of memory.*progressive/);
});

test('what waits for a client that has hung up is not done', async () => {
  const { seeker, conversation } = await startChat(server);
  const path = `/conversations/${conversation.id}/messages`;
  const hangUp = new AbortController();
  const headers = {
    authorization: `Bearer ${await seeker.token()}`,
    'content-type': 'application/json',
  };
  let arrived = 0;
  const count = () => (arrived += 1);
  server.app.server.on('request', count);

  await server.context.db.transaction().execute(async (holder) => {
    await sql`select from conversations where id = ${conversation.id} for update`.execute(holder);
    const sends = times(12, () => {
      const body = JSON.stringify({ id: randomUUID(), text: 'Hello' });
      return fetch(server.url + path, { method: 'POST', headers, body, signal: hangUp.signal });
    });
    await eventually(() => assert.equal(arrived, sends.length));
    hangUp.abort();
    await Promise.allSettled(sends);
    await server.visitor.get('/config');
  });
  server.app.server.off('request', count);
  assert.ok((await say(seeker, conversation, 'Still here')).seq < 12);
});
