import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadPhoto } from '#server/testing/files.js';
import { eventually, startApp, visit } from './support/app.js';
import { button } from './support/controls.js';
import { card, listedNames, newTown, service } from './support/discovery.js';

const { server, open } = await startApp();

const town = newTown(server);
const viewer = await town.resident('Vera');
const ana = await town.friendOf(viewer, 'Ana');
const plumber = await town.professional('Paula Pipes', {
  bio: 'Twenty years of <b>pipes</b>.',
  services: [service('Leak repair', 60, 'hour'), service('New bathroom', 2400, 'from')],
  socialLinks: [{ kind: 'instagram', url: 'https://instagram.com/paulapipes' }],
});
for (const photo of [await uploadPhoto(plumber), await uploadPhoto(plumber)]) {
  await plumber.post('/me/professional/gallery', { mediaId: photo.id });
}
await server.recommend(ana, plumber, { text: 'Came at midnight.' });
await town.recommended([ana], 'Eli Sparks', { category: 'electrical' });

const route = `/pro/${plumber.profile.id}`;
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

test('a profile opens at once from its card, then shows all that it holds', async () => {
  const page = await open({ user: viewer, permissions: ['clipboard-read', 'clipboard-write'] });
  const held = [];
  await page.route(`**/professionals/${plumber.profile.id}`, (request) => held.push(request));
  await card(page, 'Paula Pipes').click();
  await page.getByRole('heading', { name: 'Paula Pipes' }).waitFor();
  await shown(page, 'Recommended by Ana');
  await eventually(() => assert.equal(held.length, 1));
  await held[0].continue();

  for (const text of ['Twenty years of <b>pipes</b>.', 'from €2,400', 'Lisbon, Portugal']) {
    await shown(page, text);
  }

  await button(page, 'Photo 1 of 2').click();
  const gallery = page.getByRole('dialog', { name: 'Gallery' });
  await button(gallery, 'Next photo').click();
  await gallery.getByText('Photo 2 of 2').waitFor();
  await button(gallery, 'Close').click();

  await page.route(
    (url) => url.origin !== server.url,
    (request) => request.abort(),
  );
  await page.evaluate(() => {
    window.opened = [];
    window.open = (url) => window.opened.push(String(url));
  });
  await button(page, 'Open in map').click();
  await page.getByRole('link', { name: 'Instagram' }).click();
  const [map, link] = await page.evaluate(() => window.opened);
  assert.ok(map?.includes(String(plumber.profile.lng)));
  assert.match(link, /instagram\.com\/paulapipes/);

  await button(page, 'Share link').click();
  await shown(page, 'Copied to the clipboard');
  assert.equal(
    await page.evaluate(() => navigator.clipboard.readText()),
    plumber.profile.publicUrl,
  );

  await button(page, 'Request quote').click();
  await button(page.getByRole('dialog'), /New bathroom/).click();
  await page.waitForURL('**/chat/**');
  assert.match(await page.getByRole('textbox').inputValue(), /quote for “New bathroom”/);
});

test("a friend's face, or their row in Circle, leads to everyone they trust, by category", async () => {
  const page = await open({ user: viewer, route });
  await button(page.getByTestId('recommendation'), /^Ana/).click();

  await page.getByRole('heading', { name: 'Ana' }).waitFor();
  await page.getByRole('heading', { name: 'Electrical' }).waitFor();
  await page.getByRole('heading', { name: 'Plumbing' }).waitFor();
  assert.deepEqual(await listedNames(page), ['Eli Sparks', 'Paula Pipes']);
  await card(page, 'Paula Pipes').getByText('Came at midnight.').waitFor();

  await visit(page, '/circle');
  await button(page, /Ana/).first().click();
  await card(page, 'Eli Sparks').waitFor();
});

test('recommendations come circle first, with their evidence, page by page, and can be reported', async () => {
  for (let number = 1; number <= 22; number += 1) {
    await server.recommend(await town.resident(`Local ${number}`), plumber);
  }
  const path = `/professionals/${plumber.profile.id}/recommendations`;
  const { nextCursor } = await viewer.get(path);
  const [onSecondPage] = (await viewer.get(`${path}?cursor=${nextCursor}`)).items;

  const page = await open({ user: viewer, route });
  const first = page.getByTestId('recommendation').first();
  assert.match(
    await first.innerText(),
    /Ana.*In your circle.*Came at midnight.*Leak repair · \d+ \w+ \d{4}.*Says they hired/s,
  );

  await button(first, /^More about/).click();
  await button(page, 'Report recommendation').click();
  await page.getByRole('radio', { name: 'Untrue or a scam' }).click();
  await button(page, 'Send report').click();
  await shown(page, 'Your report was sent');

  await page.mouse.move(200, 400);
  await eventually(async () => {
    await page.mouse.wheel(0, 2000);
    assert.equal(await page.getByText(onSecondPage.author.displayName, { exact: true }).count(), 1);
  });
});

test("an unknown profile gives the server's message", async () => {
  const page = await open({ user: viewer, route: '/pro/nobody-here' });
  await shown(page, 'Profile not available');
  await button(page, 'Go to Home').waitFor();
});
