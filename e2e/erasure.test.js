import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { say, startChat } from '#server/testing/chat.js';
import { eventually, startApp, visit } from './support/app.js';
import { openChat } from './support/chat.js';
import { isKept } from './support/device.js';

const { server, open } = await startApp();

const SECRET = 'The door code is 4711';

async function erase(person) {
  await person.delete('/me');
  server.clock.advance(30 * DAY);
  await server.sweep();
}

const scrollBackTo = (page, text) =>
  eventually(async () => {
    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, -4000);
    assert.equal(await page.getByText(text).count(), 1);
  });

test('an erased message goes from the device, however far back it was read', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await say(pro, conversation, 'Hello');
  await say(seeker, conversation, SECRET);
  for (let line = 1; line <= 150; line += 1) {
    // Another one further on, since what is older than the last page takes two requests.
    if (line === 105) await say(seeker, conversation, `${SECRET}, as I said`);
    await say(pro, conversation, `Line ${line}.`);
  }
  const page = await openChat(open, pro, conversation);
  await scrollBackTo(page, 'Hello');
  await eventually(async () => assert.ok(await isKept(page, 'Hello')));
  await page.goto('/health');

  await erase(seeker);
  await visit(page, `/chat/${conversation.id}`);
  await scrollBackTo(page, 'Hello');
  await eventually(async () => {
    assert.equal(await page.getByText(SECRET).count(), 0);
    assert.equal(await isKept(page, SECRET), false);
  });
});

test('an erased message goes from the device even if its chat is never opened again', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await say(pro, conversation, 'How do I get in?');
  await say(seeker, conversation, SECRET);
  const page = await openChat(open, pro, conversation);
  await eventually(async () => assert.ok(await isKept(page, 'How do I get in?')));
  await page.goto('/health');

  await erase(seeker);
  await visit(page);
  await eventually(async () => assert.equal(await isKept(page, SECRET), false));
  assert.ok(await isKept(page, 'How do I get in?'));
});
