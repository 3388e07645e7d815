import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { listenAs, offer, say, sendOffer, startChat } from '#server/testing/chat.js';
import { fileForm, pdf, upload } from '#server/testing/files.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer({ env: { ACCOUNT_STORAGE_MB: '1' } });
after(() => server.close());

const MEGABYTE = 2 ** 20;

test('of uploads at once, only those that fit are kept, and a sweep frees their room', async () => {
  const ana = await server.signUp();
  const send = () => ana.request('POST', '/media', fileForm('a.pdf', pdf(400_000)));
  const answers = await Promise.all([send(), send(), send(), send()]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 403, 403]);
  assert.match(answers.find(({ status }) => status === 403).body.message, /limit of 1 MB/);

  server.clock.advance(2 * DAY);
  await server.sweep();
  assert.equal((await send()).status, 200);
});

test('messages and quotes count too, and a full account can still answer a quote', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const quote = await sendOffer(pro, conversation);
  await upload(pro, 'a.pdf', pdf(MEGABYTE - 5000));
  await upload(seeker, 'a.pdf', pdf(MEGABYTE - 1200));
  const last = await say(seeker, conversation, 'ä'.repeat(500));

  const { socket } = await listenAs(t, server, seeker);
  const path = `/conversations/${conversation.id}`;
  const message = { id: randomUUID(), conversationId: conversation.id, text: 'Hi' };
  const codes = [
    (await seeker.request('POST', `${path}/messages`, message)).body.code,
    (await socket.emitWithAck('message:send', message)).error.code,
    (await pro.request('POST', `${path}/quotes`, offer)).body.code,
  ];
  assert.deepEqual(codes, Array(3).fill('storage_used_up'));
  assert.equal((await say(seeker, conversation, last.text, { id: last.id })).seq, last.seq);
  assert.equal((await seeker.post(`/quotes/${quote.id}/accept`)).state, 'accepted');
});
