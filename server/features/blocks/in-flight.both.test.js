import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startChat } from '#server/testing/chat.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

test('a send in flight is stored before a block answers, or not at all', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  // Slow sends queue for the conversation, each having seen it open.
  await sql`create function dawdle() returns trigger language plpgsql
              as $$ begin perform pg_sleep(0.15); return new; end $$;
            create trigger dawdle before insert on messages for each row execute function dawdle()`.execute(
    server.context.db,
  );
  const path = `/conversations/${conversation.id}/messages`;
  const sends = Array.from({ length: 8 }, () =>
    seeker.request('POST', path, { id: randomUUID(), text: 'Hello' }),
  );
  await Promise.race(sends);
  await pro.post('/blocks', { userId: seeker.id });
  const { lastSeq } = await pro.get(path);

  const outcomes = (await Promise.all(sends)).map(({ status, body }) => body.code ?? status);
  assert.equal((await pro.get(path)).lastSeq, lastSeq);
  assert.deepEqual(outcomes.sort(), [
    ...Array(lastSeq).fill(200),
    ...Array(sends.length - lastSeq).fill('blocked'),
  ]);
});
