import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startChat } from '#server/testing/chat.js';
import { heic, pdf, picture, zip } from '#server/testing/files.js';
import { eventually, startApp, visit } from './support/app.js';
import { attach, choose, mark, openChat, type } from './support/chat.js';
import { button } from './support/controls.js';
import { unsentKeys } from './support/device.js';
import { profileInOwnBrowser } from './support/profiles.js';

const { server, open } = await startApp();

test('Acceptance check 8: Oversized upload', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const [seekers, pros] = [
    await openChat(open, seeker, conversation),
    await openChat(open, pro, conversation),
  ];
  const uploads = [];
  pros.on('request', (request) => request.url().includes('/media') && uploads.push(request.url()));

  await button(pros, 'Attach').click();
  await choose(pros, /^File/, 'plans.pdf', pdf(25 * 1024 * 1024));
  await pros.getByRole('alert').getByText('Documents can be up to 20 MB.').waitFor();
  await choose(pros, /^File/, 'IMG_1.heic', heic());
  await pros.getByRole('alert').getByText('File type not supported').waitFor();
  assert.deepEqual(uploads, []);
  assert.deepEqual(await server.context.db.selectFrom('media').select('id').execute(), []);

  // One within the limit reaches the other side, with its name and bytes.
  await choose(pros, /^File/, 'Orçamento 1.pdf', pdf(5000));
  const downloading = seekers.waitForEvent('download');
  await button(seekers, 'Open Orçamento 1.pdf').click();
  const download = await downloading;
  assert.equal(download.suggestedFilename(), 'Orçamento 1.pdf');
  assert.deepEqual(await readFile(await download.path()), pdf(5000));
});

test('queued files outlive a reload, and a refused one holds up nothing', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const page = await openChat(open, seeker, conversation);
  await page.route('**/media?*', (route) => route.abort());

  await attach(page, /^File/, 'report.docx', zip({ 'readme.txt': 'hello' }));
  await attach(page, /^Gallery/, 'sink.jpg', await picture().jpeg().toBuffer());
  await type(page, 'That is the sink');
  await mark(page, 'Pending').nth(2).waitFor();

  await page.goto('about:blank');
  await page.unrouteAll();
  await visit(page, `/chat/${conversation.id}`);
  await page.getByRole('alert').getByText('File type not supported').waitFor();
  await mark(page, 'Delivered').nth(1).waitFor();
  const { items } = await pro.get(`/conversations/${conversation.id}/messages`);
  assert.deepEqual(
    items.map(({ text, media }) => media?.name ?? text),
    ['sink.jpg', 'That is the sink'],
  );

  await button(page, 'Remove').click();
  await page.getByText('report.docx').waitFor({ state: 'detached' });
  await button(page, 'Open photo').click();
  const photo = page.getByRole('img', { name: 'sink.jpg' });
  await eventually(async () =>
    assert.equal(await photo.evaluate((image) => image.naturalWidth), 60),
  );
});

/** A browser tells a tab of another's writes to local storage a moment later. This one, never. */
function keepOutboxAsFirstRead() {
  const { getItem } = Storage.prototype;
  const firstRead = {};
  Storage.prototype.getItem = function (key) {
    const value = getItem.call(this, key);
    return key.includes(':outbox:') ? (firstRead[key] ??= value) : value;
  };
  window.addEventListener('storage', (event) => event.stopImmediatePropagation());
}

async function secondTab(page, conversation, initScript) {
  const tab = await page.context().newPage();
  if (initScript) await tab.addInitScript(initScript);
  await visit(tab, `/chat/${conversation.id}`);
  return tab;
}

for (const [outcome, settle, names] of [
  ['sent', (page, upload) => upload.continue(), ['plans.pdf', 'Thanks']],
  ['cancelled', (page) => button(page, 'Cancel').click(), ['Thanks']],
]) {
  test(`a file that one tab has ${outcome} is not refused in another`, async () => {
    const { seeker, pro, conversation } = await startChat(server);
    const page = await openChat(open, seeker, conversation, { profileIn: profileInOwnBrowser });
    const held = [];
    await page.route('**/media?*', (route) => held.push(route));
    await attach(page, /^File/, 'plans.pdf', pdf(5000));
    await eventually(() => assert.equal(held.length, 1));
    const lateTab = await secondTab(page, conversation, keepOutboxAsFirstRead);
    await mark(lateTab, 'Pending').waitFor();

    await settle(page, held[0]);
    await mark(page, 'Pending').waitFor({ state: 'detached' });
    // Entries go in order, so once this one is delivered, the file has had its turn.
    await type(lateTab, 'Thanks');
    await mark(lateTab, 'Delivered')
      .nth(names.length - 1)
      .waitFor();

    assert.equal(await mark(lateTab, 'Not sent').count(), 0);
    await eventually(async () => assert.deepEqual(await unsentKeys(page), []));
    const { items } = await pro.get(`/conversations/${conversation.id}/messages`);
    assert.deepEqual(
      items.map(({ text, media }) => media?.name ?? text),
      names,
    );
  });
}

test('a refused file that one tab removes goes from the other', async () => {
  const { seeker, conversation } = await startChat(server);
  const page = await openChat(open, seeker, conversation, { profileIn: profileInOwnBrowser });
  await attach(page, /^File/, 'report.docx', zip({ 'readme.txt': 'hello' }));
  await mark(page, 'Not sent').waitFor();
  const otherTab = await secondTab(page, conversation);
  await mark(otherTab, 'Not sent').waitFor();

  await button(page, 'Remove').click();
  await otherTab.getByText('report.docx').waitFor({ state: 'detached' });
});

test('a queued file that the browser has lost is reported, not dropped', async () => {
  const { seeker, conversation } = await startChat(server);
  const page = await openChat(open, seeker, conversation);
  await page.route('**/media?*', (route) => route.abort());
  await attach(page, /^File/, 'plans.pdf', pdf(5000));
  await eventually(async () => assert.equal((await unsentKeys(page)).length, 1));

  await page.goto('/health');
  await page.evaluate(() => void indexedDB.deleteDatabase('goodword-files'));
  await visit(page, `/chat/${conversation.id}`);
  await mark(page, 'Not sent').waitFor();
});
