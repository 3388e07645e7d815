import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { say, sendOffer, startChat } from '#server/testing/chat.js';
import { eventually, startApp } from './support/app.js';
import { composer, mark, openChat, type } from './support/chat.js';
import { button } from './support/controls.js';

const { server, open } = await startApp();

const textsOnServer = async (person, { id }) =>
  (await person.get(`/conversations/${id}/messages`)).items.map(({ text }) => text);

const quoteCard = (page) => page.getByRole('group', { name: 'Quote' });

test('Acceptance check 3: Circle recommendation', async () => {
  const [a, b] = [await server.signUp({ name: 'Ana' }), await server.signUp({ name: 'Bruno' })];
  const plumber = await server.signUpProfessional({ name: 'Rui Costa' });
  await server.connect(a, b);
  const anas = await open({ user: a });
  const brunos = await open({ user: b, route: `/pro/${plumber.professionalId}` });

  await button(brunos, 'Request quote').click();
  assert.match(await composer(brunos).inputValue(), /quote for “Leak repair”/);
  await button(brunos, 'Send').click();
  await mark(brunos, 'Delivered').waitFor();

  await button(brunos, 'Back').click();
  await brunos
    .getByRole('button', { name: /^Recommend\b/ })
    .first()
    .click();
  await brunos.getByLabel('How did it go?').fill('Fixed our sink the same day.');
  await brunos.getByRole('checkbox', { name: 'I hired them' }).click();
  await button(brunos, 'Post recommendation').click();
  await brunos.getByText('Chatted here').waitFor();

  await anas.getByText(/Recommended by Bruno/).waitFor();
  await anas.getByText('Rui Costa').waitFor();
});

test('Acceptance check 6: Quote acceptance', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await say(seeker, conversation, 'Could you send a quote?');
  const [seekers, pros] = [
    await openChat(open, seeker, conversation),
    await openChat(open, pro, conversation),
  ];
  assert.equal(await button(seekers, 'Send quote').count(), 0);

  await button(pros, 'Send quote').click();
  const form = pros.getByRole('dialog', { name: 'Send quote' });
  await form.getByLabel('Amount').fill('1.200');
  await button(form, 'Send quote').click();
  await form.getByText('Fill this in.').waitFor();
  await form.getByText(/1200\.50/).waitFor();

  await form.getByLabel('Description').fill('Replace the trap');
  await form.getByLabel('Amount').fill('120.00');
  await form.getByLabel('Validity in days').fill('7');
  await button(form, 'Send quote').click();

  await quoteCard(seekers).getByText('€120', { exact: true }).waitFor();
  await quoteCard(pros)
    .getByText(/Valid for 7 days/)
    .waitFor();
  assert.equal(await button(pros, 'Accept').count(), 0);
  await button(seekers, 'Accept').click();
  for (const page of [seekers, pros]) await quoteCard(page).getByText('Accepted').waitFor();
});

test('Acceptance check 9: Offline send', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const [seekers, pros] = [
    await openChat(open, seeker, conversation),
    await openChat(open, pro, conversation),
  ];
  await seekers.getByText('Say hello').waitFor();

  await seekers.context().setOffline(true);
  await seekers.getByRole('status').getByText('Offline').waitFor();
  await type(seekers, 'Are you free on Monday?');
  await mark(seekers, 'Pending').waitFor();
  await say(pro, conversation, 'Sent while you were away');
  assert.deepEqual(await textsOnServer(pro, conversation), ['Sent while you were away']);

  await seekers.context().setOffline(false);
  await pros.getByText('Are you free on Monday?').waitFor();
  await seekers.getByText('Sent while you were away').waitFor();
  await mark(seekers, 'Read').waitFor();
  assert.equal(await mark(seekers, 'Pending').count(), 0);
  assert.equal((await textsOnServer(pro, conversation)).length, 2);
});

test('a message raises a banner and a badge; long history pages back; the sender can be reported and blocked', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  for (let number = 1; number <= 45; number += 1)
    await say(seeker, conversation, `Line ${number}.`);
  let connected;
  const page = await open({
    user: pro,
    before(opening) {
      connected = new Promise((resolve) =>
        opening.on('websocket', (socket) =>
          socket.on('framereceived', ({ payload }) => payload.startsWith('40') && resolve()),
        ),
      );
    },
  });
  await connected;

  await say(seeker, conversation, 'Buy my pills');
  await page.getByRole('status', { name: 'Notification' }).getByText('Buy my pills').waitFor();
  await page.getByRole('tab', { name: 'Chats, 46 unread' }).click();
  await page.getByRole('button', { name: /^Ana Sousa, .*46 unread/ }).click();
  await eventually(async () => assert.equal((await pro.get('/conversations')).unreadCount, 0));

  await page.getByRole('button', { name: /^Buy my pills/ }).click();
  await button(page, 'Report message').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await button(page, 'Send report').click();
  await page.getByText('Your report was sent').waitFor();

  await page.mouse.move(200, 300);
  await eventually(async () => {
    await page.mouse.wheel(0, -2000);
    assert.equal(await page.getByText('Line 1.').count(), 1);
  });

  await button(page, 'Conversation options').click();
  await button(page, 'Block Ana Sousa').click();
  await button(page.getByRole('dialog', { name: 'Block Ana Sousa?' }), 'Block').click();
  await page.getByText('You can’t exchange messages with this person.').waitFor();
  assert.equal(await composer(page).count(), 0);
});

// Last, since it moves the server's clock. The browsers' clocks stay eight days behind it.
test('Acceptance check 7: Expired quote', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await sendOffer(pro, conversation, { validDays: 7 });
  server.clock.advance(8 * DAY);

  const [seekers, pros] = [
    await openChat(open, seeker, conversation),
    await openChat(open, pro, conversation),
  ];
  for (const page of [seekers, pros]) await quoteCard(page).getByText('Expired').waitFor();
  assert.ok(await button(seekers, 'Accept').isDisabled());
});
