import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { limits } from '#rules/limits.js';
import { inTransaction } from '#server/database/transaction.js';
import { removeUploadsOf } from '#server/features/media/removal.js';
import { listenAs, offer, say, sendOffer, startChat } from '#server/testing/chat.js';
import { pdf, upload, uploadPhoto } from '#server/testing/files.js';
import { plumberProfile } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';
import { eraseChats } from './erasure.js';

const server = await startTestServer();
after(() => server.close());

const messagesOf = (person, { id }, query = '') =>
  person.get(`/conversations/${id}/messages?${query}`);
const draft = ({ id }, text, more) => ({ id: randomUUID(), conversationId: id, text, ...more });

test('a message is stored once, acked, and reaches both people', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const [mine, theirs] = [await listenAs(t, server, seeker), await listenAs(t, server, pro)];
  const sent = draft(conversation, '你好 👨‍👩‍👧 مرحبا <script>');

  const { message } = await mine.socket.emitWithAck('message:send', sent);
  mine.socket.emit('message:send', sent);

  assert.deepEqual([message.id, message.seq, message.text], [sent.id, 1, sent.text]);
  assert.deepEqual(await mine.heard('message:ack'), Array(2).fill({ id: sent.id, message }));
  assert.deepEqual(await mine.heard('message:new'), [message]);
  assert.deepEqual(await theirs.heard('message:new'), [message]);
  assert.deepEqual((await messagesOf(pro, conversation)).items, [message]);
});

test('messages sent at once get one gapless order, and pages cover it both ways', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const ids = Array.from({ length: 25 }, () => randomUUID());
  const send = (id, index) => say(index % 2 ? seeker : pro, conversation, 'Hello', { id });
  await Promise.all([...ids.map(send), ...ids.map(send)]);

  async function walk(parameter, start) {
    const pages = [];
    for (let from = start; from !== null;) {
      const page = await messagesOf(
        pro,
        conversation,
        `limit=10${from === '' ? '' : `&${parameter}=${from}`}`,
      );
      pages.push(page.items.map(({ seq }) => seq));
      from = page.nextCursor;
    }
    return pages;
  }
  const numbers = ids.map((_, index) => index + 1);
  assert.deepEqual((await walk('cursor', '')).reverse().flat(), numbers);
  assert.deepEqual((await walk('after', 0)).flat(), numbers);
  assert.deepEqual(await walk('after', 25), [[]]);
  await assert.rejects(messagesOf(pro, conversation, 'cursor='), /cursor/);
});

test('a refused message says why, and the next one goes through', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const { socket, heard } = await listenAs(t, server, seeker);
  const taken = await say(pro, conversation, 'Hello');
  const refused = [
    [draft(conversation, '😀'.repeat(limits.message + 1)), /at most 4,000/],
    [draft(conversation, ' \0\n'), /Write a message/],
    [draft(conversation, '', { mediaId: (await uploadPhoto(pro)).id }), /attachment/],
    [draft(conversation, 'Mine now', { id: taken.id }), /already has this id/],
  ];
  for (const [message] of refused) socket.emit('message:send', message);
  socket.emit('message:send', draft(conversation, '😀'.repeat(limits.message)));

  const acks = await heard('message:ack');
  refused.forEach(([{ id }, reason], index) => {
    assert.equal(acks[index].id, id);
    assert.match(acks[index].error.message, reason);
  });
  assert.equal(acks.at(-1).message.seq, 2);
});

test('the list has last messages and unread counts, which read marks clear', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  assert.deepEqual((await pro.get('/conversations')).items, []);
  const other = await server.signUp({ name: 'Bo' });
  const second = await other.post('/conversations', { professionalId: pro.professionalId });
  for (const text of ['One', 'Two', 'Three']) await say(seeker, conversation, text);
  await say(pro, conversation, 'Written offline, before seeing those');
  server.clock.advance(1000);
  await say(other, second, 'Hi');

  const first = await pro.get('/conversations?limit=1');
  const rest = await pro.get(`/conversations?cursor=${first.nextCursor}`);
  const rows = [...first.items, ...rest.items].map((row) => [
    row.other.displayName,
    row.lastMessage.seq,
    row.unreadCount,
  ]);
  assert.deepEqual(rows, [
    ['Bo', 1, 1],
    ['Ana Sousa', 4, 3],
  ]);
  assert.equal(first.unreadCount, 4);

  const [reader, writer] = [await listenAs(t, server, pro), await listenAs(t, server, seeker)];
  const read = (seq) => reader.socket.emitWithAck('read', { conversationId: conversation.id, seq });
  await read(2);
  assert.equal((await pro.get('/conversations')).unreadCount, 2);
  await read(1);
  await read(99);
  assert.deepEqual(
    (await writer.heard('read')).map(({ seq }) => seq),
    [2, 2, 4],
  );
  assert.equal((await seeker.get(`/conversations/${conversation.id}`)).otherReadSeq, 4);
});

test('a seeker has one conversation with a professional, and none with a hidden one', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const open = (person) =>
    person.request('POST', '/conversations', { professionalId: pro.professionalId });
  assert.equal((await open(pro)).body.code, 'own_profile');

  await pro.put('/me/professional', { ...plumberProfile, published: false });
  assert.equal((await open(seeker)).body.id, conversation.id);
  assert.equal((await open(await server.signUp())).status, 404);
});

test('a third account reads nothing, by route, socket or file address', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const third = await server.signUpProfessional();
  const { socket, heard } = await listenAs(t, server, third);
  const [photo, report] = [await uploadPhoto(seeker), await upload(pro, 'report.pdf', pdf())];
  const secret = await say(seeker, conversation, 'Secret', { mediaId: photo.id });
  await say(pro, conversation, '', { mediaId: report.id });
  const quote = await sendOffer(pro, conversation);
  await (
    await listenAs(t, server, seeker)
  ).socket.emitWithAck('read', { conversationId: conversation.id });

  const base = `/conversations/${conversation.id}`;
  const files = [photo.url, photo.thumbnailUrl, report.url];
  for (const path of [
    base,
    `${base}/messages`,
    `${base}/messages?after=0`,
    `/quotes/${quote.id}`,
    ...files,
  ]) {
    const answers = await Promise.all([seeker, pro, third].map((who) => who.request('GET', path)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [200, 200, 404],
      path,
    );
    assert.ok((await server.visitor.request('GET', path)).status >= 401, path);
  }
  const writes = [
    [`${base}/messages`, secret],
    [`${base}/quotes`, offer],
    [`/quotes/${quote.id}/accept`],
  ];
  for (const [path, body] of writes)
    assert.equal((await third.request('POST', path, body)).status, 404, path);

  // Nor through a conversation of their own, by repeating a message's id or attaching its file.
  const own = await third.post('/conversations', { professionalId: pro.professionalId });
  const attempts = [
    ['message:send', secret],
    ['read', { conversationId: conversation.id }],
    ['message:send', draft(own, 'Hi', { id: secret.id })],
    ['message:send', draft(own, 'Hi', { mediaId: photo.id })],
  ];
  for (const attempt of attempts)
    assert.deepEqual(Object.keys(await socket.emitWithAck(...attempt)), ['error']);
  for (const event of ['message:new', 'quote:update', 'read', 'notification'])
    assert.deepEqual(await heard(event), []);
  assert.deepEqual(await third.get('/conversations'), {
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
});

test('a block stops messages and quotes both ways, but not the ack of an earlier one', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const earlier = await say(seeker, conversation, 'Hello');
  const quote = await sendOffer(pro, conversation);
  await pro.post('/blocks', { userId: seeker.id });

  const base = `/conversations/${conversation.id}`;
  const attempts = [
    [seeker, `${base}/messages`, draft(conversation, 'Hi')],
    [pro, `${base}/messages`, draft(conversation, 'Hi')],
    [pro, `${base}/quotes`, offer],
    [seeker, `/quotes/${quote.id}/accept`],
    [seeker, '/conversations', { professionalId: pro.professionalId }],
  ];
  for (const [who, path, body] of attempts)
    assert.equal((await who.request('POST', path, body)).body.code, 'blocked');
  assert.deepEqual(await say(seeker, conversation, 'Hello', { id: earlier.id }), earlier);
  assert.equal((await seeker.get(base)).closed, 'blocked');
});

test('a deleting user shows as "Deleted user", and erasure empties what they sent', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const report = await upload(pro, 'report.pdf', pdf());
  await say(seeker, conversation, 'Mine');
  await say(pro, conversation, 'Theirs', { mediaId: report.id });
  await seeker.post(`/quotes/${(await sendOffer(pro, conversation)).id}/accept`);
  await pro.delete('/me');

  const { other, closed } = await seeker.get(`/conversations/${conversation.id}`);
  assert.deepEqual([other.displayName, closed], ['Deleted user', 'deleted']);
  await assert.rejects(say(seeker, conversation, 'Hello?'), /deleted their account/);

  await inTransaction(server.context, async (context) => {
    await eraseChats(context, pro.id);
    await removeUploadsOf(context, pro.id);
  });
  const left = (await messagesOf(seeker, conversation)).items.map((item) => [
    item.kind,
    item.text,
    item.media,
    item.quote,
  ]);
  assert.deepEqual(left, [
    ['text', 'Mine', null, null],
    ...Array(3).fill(['erased', '', null, null]),
  ]);
  assert.equal(await server.context.storage.read(report.id), null);
});

test('a socket that missed the deletion of its account can write nothing', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const { socket } = await listenAs(t, server, seeker);
  t.mock.method(server.context.realtime, 'disconnect', () => {});
  await seeker.delete('/me');

  const { error } = await socket.emitWithAck('message:send', draft(conversation, 'Still here'));
  assert.equal(error?.code, 'conversation_unknown');
  assert.deepEqual((await messagesOf(pro, conversation)).items, []);
});

test('a recommendation with hired: false is verified by the first message', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  assert.equal((await server.recommend(seeker, pro, { hired: false })).state, 'pending');

  await say(seeker, conversation, 'Are you free on Monday?');
  const [{ state, evidence }] = (await seeker.get('/me/recommendations')).items;
  assert.deepEqual(
    [state, evidence],
    ['verified', { hired: false, chatted: true, acceptedQuote: false }],
  );
});

test('only a published number is given to call, and only to the seeker', async () => {
  const pro = await server.signUpProfessional({ identifier: '+351912000111' });
  const seeker = await server.signUp();
  const { id } = await seeker.post('/conversations', { professionalId: pro.profile.id });
  const numbers = async () => [
    (await seeker.request('GET', `/professionals/${pro.profile.id}`)).body.phone,
    (await seeker.get(`/conversations/${id}`)).phone,
    (await pro.get(`/conversations/${id}`)).phone,
  ];
  const change = (fields) => pro.request('PATCH', '/me/professional', fields);
  assert.deepEqual(await numbers(), [null, null, null]);

  await change({ socialLinks: [{ kind: 'phone', url: '+351 210 000 000' }] });
  assert.deepEqual(await numbers(), ['+351210000000', '+351210000000', null]);
  await change({ published: false });
  assert.deepEqual(await numbers(), [undefined, null, null]);
});
