import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { limits } from '#rules/limits.js';
import { isRefusal } from '#mobile/platform/retry.js';
import { DAY, MINUTE } from '#rules/time.js';
import { listenAs, startChat } from '#server/testing/chat.js';
import { fileForm, pdf } from '#server/testing/files.js';
import { startTestServer } from '#server/testing/server.js';
import { spendQuota } from '#server/core/quotas.js';
import { uploads } from '#server/features/media/routes.js';

const server = await startTestServer({ settings: { rateLimits: true } });
after(() => server.close());
const { seeker, conversation } = await startChat(server);

test('a flood of messages is held back for a minute, not refused for good', async (t) => {
  const { socket } = await listenAs(t, server, seeker);
  const start = server.clock.now();
  const now = t.mock.method(server.clock, 'now', () => start);
  const message = { id: randomUUID(), conversationId: conversation.id, text: 'Hello' };
  const send = () => socket.emitWithAck('message:send', message);

  const answers = await Promise.all(Array.from({ length: limits.messagesPerMinute + 1 }, send));
  const { error } = answers.pop();
  assert.ok(answers.every((answer) => answer.message));
  assert.deepEqual([error.status, isRefusal(error)], [429, false]);

  now.mock.restore();
  server.clock.advance(MINUTE);
  assert.equal((await send()).message.id, message.id);
});

test('uploads are limited by the day', async () => {
  const send = () => seeker.request('POST', '/media', fileForm('a.pdf', pdf()));
  await spendQuota(server.context, uploads, seeker.id, limits.uploadsPerDay - 1);
  assert.equal((await send()).status, 200);
  assert.equal((await send()).body.code, 'too_many_uploads');
  server.clock.advance(DAY);
  assert.equal((await send()).status, 200);
});
