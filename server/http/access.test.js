import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { signAccessToken } from '#server/core/sessions.js';
import { operationsOf } from '#server/testing/api-examples.js';
import { listenAs } from '#server/testing/chat.js';
import { apiClient } from '#server/testing/client.js';
import { buyPlus } from '#server/testing/gallery.js';
import { livedInWorld, SECRET } from '#server/testing/lived-in-world.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());
const operations = await operationsOf(server);
const world = await livedInWorld(server);

test('these routes, and no others, are public', () => {
  assert.deepEqual(
    operations
      .filter(({ isPublic }) => isPublic)
      .map(({ name }) => name)
      .sort(),
    [
      'GET /ask/{*}',
      'GET /categories',
      'GET /claim/{*}',
      'GET /config',
      'GET /health',
      'GET /invite/{*}',
      'GET /links/ask/{code}',
      'GET /links/claim/{code}',
      'GET /links/invite/{code}',
      'GET /links/recommend/{code}',
      'GET /media/{id}',
      'GET /media/{id}/thumbnail',
      'GET /p/{*}',
      'GET /recommend/{*}',
      'POST /auth/deletion-status',
      'POST /auth/refresh',
      'POST /auth/request-code',
      'POST /auth/sign-out',
      'POST /auth/verify',
      'POST /claims/{code}/remove',
    ],
  );
});

test('every other route refuses a missing, unsigned, foreign, expired or ended token', async () => {
  const { keys, clock } = server.context;
  const claims = decodeJwt(await world.owner.token());
  const session = { id: claims.sid, userId: claims.sub };
  const leaver = await server.signUp();
  await leaver.post('/auth/sign-out', { refreshToken: leaver.session.refreshToken });
  const tokens = [
    null,
    new UnsecuredJWT(claims).encode(),
    await signAccessToken({ keys: { signing: randomBytes(32) }, clock }, session),
    await signAccessToken({ keys, clock: { now: () => new Date('2020-01-01') } }, session),
    await leaver.token(),
  ];
  for (const { name, example, send } of operations.filter(({ isPublic }) => !isPublic)) {
    const call = await example(world);
    for (const token of tokens) {
      assert.equal(
        (
          await send(
            apiClient(server.url, () => token),
            call,
          )
        ).status,
        401,
        name,
      );
    }
  }
});

const records = [
  'connection',
  'request',
  'lookup',
  'recommendation',
  'referral',
  'ask',
  'answer',
  'friendsAsk',
  'list',
  'receivedList',
  'conversation',
  'message',
  'quote',
  'document',
  'looseUpload',
];
const privateIds = records.map((name) => world[name].id);
const { owner, pro, friend, blocked, galleryImage, conversation } = world;
const knownIds = [owner.id, friend.id, blocked.id, pro.id, pro.professionalId, galleryImage.id];

/** The call once for each of its ids, with that id replaced. */
const aimedAt = (call, id) =>
  ['params', 'body'].flatMap((part) =>
    Object.entries(call[part] ?? {})
      .filter(([, value]) => /^[\da-f-]{36}$/.test(value))
      .map(([key]) => ({ ...call, [part]: { ...call[part], [key]: id } })),
  );

test("no route shows or changes another user's private records", async () => {
  const reads = operations.filter(({ method }) => method === 'GET');
  async function whatTheySee() {
    const views = {};
    for (const { name, example, send } of reads.filter(({ name }) => !/map|places/.test(name))) {
      const call = await example(world);
      const { body } = await send(world[call.as], call);
      views[name] = Buffer.isBuffer(body) ? body : { ...body, serverTime: null };
    }
    return views;
  }
  const before = await whatTheySee();
  assert.match(JSON.stringify(before), new RegExp(SECRET));

  // Far from the owner, whose recommendation is for their circle and their neighbours.
  const home = { lat: -33.87, lng: 151.21 };
  let calls = 0;
  for (const { name, method, example, send } of operations) {
    if (name.startsWith('POST /auth')) continue;
    // A client in the same trade, so that nothing is refused merely for lack of a profile or plan.
    const stranger = await server.signUpProfessional({ name: 'Stranger', home, ...home });
    await buyPlus(stranger);
    const call = await example(world);
    const answer = async (attempt) => {
      const { status, body } = await send(stranger, attempt);
      const shown = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
      assert.ok(status < 500 && !shown.includes(SECRET), `${name}: ${status} ${shown}`);
      calls += 1;
      return status;
    };
    await answer(call);
    for (const attempt of knownIds.flatMap((id) => aimedAt(call, id))) await answer(attempt);
    for (const attempt of privateIds.flatMap((id) => aimedAt(call, id))) {
      const status = await answer(attempt);
      // An id that is no list's is free for a new list of the stranger's own.
      if (name === 'PUT /lists/{id}' && attempt.params.id !== world.list.id) continue;
      // Removing what one does not have may succeed; the comparison below shows that it did nothing.
      assert.ok(status >= 400 || method === 'DELETE', `${name} took ${JSON.stringify(attempt)}`);
    }
    if (name !== 'DELETE /me') await stranger.delete('/me');
  }

  assert.ok(calls > 400);
  assert.deepEqual(await whatTheySee(), before);
});

test("no socket event reaches into another user's conversation", async (t) => {
  const { socket } = await listenAs(t, server, friend);
  const events = {
    'message:send': { id: randomUUID(), conversationId: conversation.id, text: 'Hello' },
    read: { conversationId: conversation.id, seq: 1 },
  };
  for (const [name, payload] of Object.entries(events)) {
    assert.equal((await socket.emitWithAck(name, payload)).error.status, 404);
  }
});
