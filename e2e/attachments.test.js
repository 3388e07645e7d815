import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startChat } from '../server/testing/chat.js';
import { heic, pdf, picture, zip } from '../server/testing/files.js';
import { eventually, startApp, visit } from './support/app.js';
import { mark, openChat, type } from './support/chat.js';
import { button } from './support/controls.js';

const { server, open } = await startApp();

async function choose(page, option, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog', { name: 'Attach' }).getByRole('button', { name: option }).click();
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: name.endsWith('.jpg') ? 'image/jpeg' : '' });
}

async function attach(page, ...file) {
  await button(page, 'Attach').click();
  await choose(page, ...file);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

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
