import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#rules/time.js';
import { say, sendOffer, startChat } from '#server/testing/chat.js';
import { pdf, zip } from '#server/testing/files.js';
import { eventually, startApp, visit } from './support/app.js';
import { attach, composer, mark, openChat, type } from './support/chat.js';
import { button } from './support/controls.js';
import { newProfile } from './support/pages.js';
import { isApi } from './support/device.js';

const { server, open } = await startApp();

const textsOf = async (person) => {
  const [{ id }] = (await person.get('/conversations')).items;
  return (await person.get(`/conversations/${id}/messages`)).items.map(({ text }) => text);
};

test('an upload that hangs or meets a full disk says why, and holds up no other chat', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const other = await server.signUpProfessional({ name: 'Eli Sparks' });
  const otherChat = await seeker.post('/conversations', { professionalId: other.professionalId });
  await say(other, otherChat, 'Hello');
  await say(pro, conversation, 'Send me the plans');
  // A false clock stays with its profile.
  const page = await open({ user: seeker, route: '/chats', profileIn: newProfile });
  await page.clock.install();
  const goTo = (name) => button(page, new RegExp(`^${name}`)).click();
  const held = [];
  await page.route('**/media?*', (route) => held.push(route));

  await goTo('Rui Costa');
  await attach(page, /^File/, 'plans.pdf', pdf(5000));
  await eventually(() => assert.equal(held.length, 1));
  await button(page, 'Back').click();
  await goTo('Eli Sparks');
  await type(page, 'Can you come?');
  await mark(page, 'Delivered').waitFor();

  await button(page, 'Back').click();
  await goTo('Rui Costa');
  await page.clock.fastForward(MINUTE);
  await page.getByText('The transfer stalled').waitFor();
  await eventually(() => assert.equal(held.length, 2));
  await held[1].fulfill({ status: 507, json: { code: 'disk_full', message: 'Out of storage' } });
  await page.getByRole('alert').getByText('Out of storage').waitFor();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  // The jump in time may also have timed out a reload, whose notice is above.
  await button(page, 'Retry').last().click();
  await mark(page, 'Delivered').waitFor();
});

test('a first message to a saved professional is queued offline, and outlives a restart', async () => {
  const seeker = await server.signUp();
  const pro = await server.signUpProfessional({ name: 'Rui Costa' });
  await seeker.put(`/saved/${pro.professionalId}`, {});
  let isOffline = false;
  async function before(page) {
    await page.route(isApi, (route) => (isOffline ? route.abort() : route.continue()));
    await page.routeWebSocket(/socket\.io/, (socket) =>
      isOffline ? socket.close() : socket.connectToServer(),
    );
  }
  const page = await open({ user: seeker, route: '/saved', before });
  await button(page, 'Message Rui Costa').waitFor();
  isOffline = true;

  await button(page, 'Message Rui Costa').click();
  await type(page, 'Our boiler is out');
  await type(page, 'Are you free today?');
  await mark(page, 'Pending').nth(1).waitFor();
  await visit(page, '/chats');
  await button(page, /^Rui Costa.*Are you free today\?, Pending/).click();
  await composer(page).fill('Half a thought');

  isOffline = false;
  await mark(page, 'Delivered').nth(1).waitFor();
  assert.deepEqual(await textsOf(pro), ['Our boiler is out', 'Are you free today?']);
  assert.equal(await composer(page).inputValue(), 'Half a thought');
});

test('Chats shows the latest message, not an older one that was refused', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const page = await openChat(open, seeker, conversation);
  await attach(page, /^File/, 'report.docx', zip({ 'readme.txt': 'hello' }));
  await mark(page, 'Not sent').waitFor();
  await say(pro, conversation, 'Nothing came');
  await visit(page, '/chats');
  await button(page, /^Rui Costa.*Nothing came/).waitFor();
});

test('a message that arrives while the reader is scrolled up is announced, and stays unread', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  for (let count = 1; count <= 30; count += 1) await say(pro, conversation, `Line ${count}`);
  const page = await openChat(open, seeker, conversation);
  const readUpTo = async () => (await pro.get(`/conversations/${conversation.id}`)).otherReadSeq;
  await eventually(async () => assert.equal(await readUpTo(), 30));
  await page.getByText('Line 12', { exact: true }).scrollIntoViewIfNeeded();
  await button(page, 'Latest message').waitFor();

  await say(pro, conversation, 'See example.com/prices, or call +44 7400 123456.');
  await button(page, '1 new message').waitFor();
  assert.equal(await readUpTo(), 30);
  await button(page, '1 new message').click();
  await eventually(async () => assert.equal(await readUpTo(), 31));

  const target = (name) => page.getByRole('link', { name }).getAttribute('href');
  assert.equal(await target('example.com/prices'), 'https://example.com/prices');
  assert.equal(await target('+44 7400 123456'), 'tel:+447400123456');
});

test('a quote with a slip is withdrawn, and can no longer be accepted', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await sendOffer(pro, conversation, { amount: 12 });
  const seekers = await openChat(open, seeker, conversation);
  const pros = await openChat(open, pro, conversation);
  await button(seekers, 'Accept').waitFor();

  await button(pros, 'Withdraw').click();
  await button(pros, 'Withdraw quote').click();
  for (const page of [pros, seekers]) {
    await page.getByRole('group', { name: 'Quote' }).getByText('Withdrawn').waitFor();
    await page.getByText('Quote for €12 withdrawn').waitFor();
  }
  assert.equal(await button(seekers, 'Accept').count(), 0);
});

test('a draft is one text on every screen, and Request quote adds to it', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await say(pro, conversation, 'Hello');
  // Where version 0.2 kept it.
  const key = `account:${seeker.id}:draft:${conversation.id}`;
  const before = (page) =>
    page.addInitScript((name) => localStorage.setItem(name, '"It drips at night."'), key);
  const page = await openChat(open, seeker, conversation, { before });
  await page.getByRole('link', { name: /Rui Costa/ }).click();
  await button(page, 'Request quote').click();
  await eventually(async () =>
    assert.match(await composer(page).inputValue(), /^It drips at night\.\n.*“Leak repair”/),
  );

  await button(page, 'Send').click();
  await mark(page, 'Delivered').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Request quote').waitFor();
  await button(page, 'Back').click();
  assert.equal(await composer(page).inputValue(), '');
});
