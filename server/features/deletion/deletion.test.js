import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { DAY, later } from '#rules/time.js';
import { LOOPBACK_CODE } from '#server/settings.js';
import { listenAs, say, sendOffer } from '#server/testing/chat.js';
import { circleOf, signUpAll } from '#server/testing/circle.js';
import { pdf, upload, uploadPhoto } from '#server/testing/files.js';
import { buyPlus, fillGallery } from '#server/testing/gallery.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';
import { identifierHash, sha256 } from '#server/core/hashes.js';

const server = await startTestServer();
after(() => server.close());

const { visitor } = server;

async function signIn(identifier) {
  await visitor.post('/auth/request-code', { identifier });
  return visitor.post('/auth/verify', { identifier, code: LOOPBACK_CODE });
}

/** The tables, whichever exist, in which a row mentions any of `traces`. */
async function tablesHolding(traces) {
  const { db } = server.context;
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    db,
  );
  const holding = [];
  for (const { tablename } of rows) {
    const found = await sql`
      select from ${sql.table(tablename)} t
      where t::text ilike any(${traces.map((trace) => `%${trace}%`)})`.execute(db);
    if (found.rows.length > 0) holding.push(tablename);
  }
  return holding.sort();
}

async function storedFiles() {
  const keys = [];
  for await (const { key } of server.context.storage.list()) keys.push(key);
  return keys.sort();
}

test('a deletion request hides the person everywhere at once, and signs them out', async (t) => {
  const [ana, stranger] = await signUpAll(server, 'Ana', 'Stranger');
  const leaver = await server.signUpProfessional({ name: 'Leona Leaving' });
  const otherPro = await server.signUpProfessional();
  await server.connect(ana, leaver);
  await server.recommend(ana, leaver);
  await server.recommend(leaver, otherPro);
  await ana.put(`/saved/${leaver.professionalId}`, { note: '' });
  await leaver.post('/connections', { userId: otherPro.id });
  const { code } = await leaver.get('/me/invite');
  const conversation = await ana.post('/conversations', { professionalId: leaver.professionalId });
  await say(leaver, conversation, 'Hello');
  const { socket } = await listenAs(t, server, leaver);
  const disconnected = new Promise((resolve) => socket.once('disconnect', resolve));

  const views = [
    [ana, 'GET', '/feed?mode=circle'],
    [ana, 'GET', '/feed?mode=local&q=leona'],
    [ana, 'GET', '/professionals?name=leona'],
    [ana, 'GET', `/professionals/${leaver.professionalId}`],
    [ana, 'GET', `/professionals/${otherPro.professionalId}/recommendations`],
    [ana, 'GET', '/saved'],
    [ana, 'GET', '/connections'],
    [ana, 'GET', '/conversations'],
    [otherPro, 'GET', '/connections/incoming'],
    [stranger, 'GET', `/invites/${code}`],
    [stranger, 'POST', '/contacts/match', { hashes: [sha256(leaver.identifier)] }],
    [visitor, 'GET', `/p/${leaver.profile.slug}`],
  ];
  async function assertShown(expected) {
    for (const [viewer, ...request] of views) {
      const { body } = await viewer.request(...request);
      const shown = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      const isThere = /leona/i.test(shown) || shown.includes(sha256(leaver.identifier));
      assert.equal(isThere, expected, request[1]);
    }
  }

  await assertShown(true);
  const status = await leaver.delete('/me');
  await assertShown(false);
  assert.equal((await ana.get(`/professionals/${otherPro.professionalId}`)).trustScore, 0);
  assert.equal(
    (await ana.get(`/conversations/${conversation.id}`)).other.displayName,
    'Deleted user',
  );

  await disconnected;
  const { refreshToken } = leaver.session;
  assert.equal((await leaver.request('GET', '/me')).status, 401);
  assert.equal((await visitor.request('POST', '/auth/refresh', { refreshToken })).status, 401);
  const { accessToken, user } = await signIn(leaver.identifier);
  assert.deepEqual([accessToken, user.status, user.erasedBy], [null, 'deleting', status.erasedBy]);
  assert.equal(status.erasedBy, later(status.deletionRequestedAt, 30 * DAY).toISOString());
});

test('erasure leaves nothing of the person in any table or in the media store', async () => {
  const [email, phone] = [newEmail(), newPhone()];
  const place = { lat: 38.81, lng: -9.27 };
  const [ana, ben, cy] = await signUpAll(server, 'Ana', 'Ben', 'Cy');
  const otherPro = await server.signUpProfessional();
  await ana.patch('/me', { photoId: (await uploadPhoto(ana)).id });
  const othersFiles = await storedFiles();

  const leaver = await server.signUpProfessional({
    name: 'Zyxwa Quorn',
    identifier: email,
    home: { ...place, label: 'Vorpalton' },
    ...place,
    areaLabel: 'Vorpalton',
    bio: `Write to ${email}`,
  });
  await leaver.post('/me/phone/request-code', { phone });
  await leaver.post('/me/phone/verify', { phone, code: LOOPBACK_CODE });
  await leaver.patch('/me', { photoId: (await uploadPhoto(leaver)).id });
  await leaver.get('/me/invite');
  await buyPlus(leaver);
  await fillGallery(leaver, 2);
  await server.connect(ana, leaver);
  await leaver.post('/blocks', { userId: cy.id });
  await leaver.post('/connections/look-up', { identifier: 'quorn.senior@example.com' });
  await leaver.put(`/saved/${otherPro.professionalId}`, { note: 'Near Vorpalton' });
  await server.recommend(leaver, otherPro, { text: 'The best in Vorpalton.' });
  const praise = await server.recommend(ana, leaver, { text: 'Zyxwa was on time.' });
  await ana.put(`/saved/${leaver.professionalId}`, { note: 'Ask for Zyxwa' });
  await ben.post('/connections/look-up', { identifier: phone });

  const conversation = await ana.post('/conversations', { professionalId: leaver.professionalId });
  await say(ana, conversation, 'Are you free?');
  const file = await upload(leaver, 'Quorn invoice.pdf', pdf());
  const message = await say(leaver, conversation, `Call ${phone}`, { mediaId: file.id });
  await sendOffer(leaver, conversation, { description: 'Work by Zyxwa' });
  const complaint = { reason: 'other', details: 'About Zyxwa' };
  await ana.post('/reports', { kind: 'message', targetId: message.id, ...complaint });
  await leaver.post('/reports', { kind: 'recommendation', targetId: praise.id, ...complaint });

  const hashes = [email, phone].map((value) => identifierHash(server.context, { value }));
  const traces = ['zyxwa', 'quorn', 'vorpalton', '38.81,', ',-9.27', email, phone, ...hashes];
  await leaver.delete('/me');
  server.clock.advance(27 * DAY);
  await server.sweep();
  assert.equal((await signIn(email)).user.status, 'deleting');
  assert.ok((await tablesHolding(traces)).length >= 10);
  assert.notDeepEqual(await storedFiles(), othersFiles);

  server.clock.advance(DAY);
  await visitor.post('/auth/request-code', { identifier: phone });
  await server.restart();
  await server.sweep();
  assert.deepEqual(await tablesHolding(traces), []);
  assert.deepEqual(await tablesHolding([leaver.id]), ['conversations', 'messages', 'users']);
  assert.deepEqual(await storedFiles(), othersFiles);

  const kept = await ana.get(`/conversations/${conversation.id}/messages`);
  assert.deepEqual(
    kept.items.map(({ text }) => text),
    ['Are you free?', '', ''],
  );
  assert.equal(
    (await ana.get(`/conversations/${conversation.id}`)).other.displayName,
    'Deleted user',
  );
  assert.deepEqual(await circleOf(ana), { friends: [], incoming: [], sent: [] });
  const { user } = await signIn(email);
  assert.deepEqual([user.status, user.onboarded, user.id === leaver.id], ['active', false, false]);
});
