import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#rules/time.js';
import { anaWithSaved, notesOnServer } from '#server/testing/saved.js';
import { eventually, startApp, visit } from './support/app.js';
import { button } from './support/controls.js';
import { cachedTexts, cutOff, isApi, isKept, storedKeys, unsentKeys } from './support/device.js';
import { storedSession } from './support/pages.js';
import { profileInOwnBrowser } from './support/profiles.js';
import { openTab, savedRow, writeNote } from './support/saved-screen.js';

const { server, open } = await startApp();

const card = (page, name) => page.getByRole('button', { name: new RegExp(`^(“.*” ?)?${name}`) });
const banner = (page, age) =>
  page.getByRole('status').filter({ hasText: 'Offline' }).getByText(age);

/** Ana's browser after one visit to Home. She has opened neither Saved nor a profile. */
async function returningUser(options) {
  const people = await anaWithSaved(server);
  const page = await open({ user: people.ana, ...options });
  await card(page, 'Eli Sparks').waitFor();
  await button(page, 'Remove Pat Plumber from Saved').waitFor();
  for (const text of ['Eli Sparks', 'Knows our boiler']) {
    await eventually(async () => assert.ok(await isKept(page, text)));
  }
  return { ...people, page };
}

async function findsEverything(page, age) {
  await card(page, 'Eli Sparks').waitFor();
  if (age) await banner(page, age).waitFor();
  await openTab(page, 'Saved');
  await savedRow(page, 'Pat Plumber').getByText('Knows our boiler').waitFor();
  if (age) await banner(page, age).waitFor();
  await card(page, 'Pat Plumber').click();
  await page.getByText('Thirty years under sinks.').waitFor();
  if (age) await banner(page, age).waitFor();
}

test('a cold start with the server down, then with no network, shows the feed, Saved and its profiles', async (t) => {
  const { page } = await returningUser({ serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  t.after(() => server.restart());
  await visit(page);
  await findsEverything(page, /^Updated/);

  await page.context().setOffline(true);
  await visit(page);
  await findsEverything(page, /^Updated/);
});

test('the cache outlives a failed refetch, 25 hours and 30 days', async () => {
  const { page } = await returningUser();
  await page.route(isApi, (route) =>
    route.request().url().endsWith('/health')
      ? route.continue()
      : route.fulfill({ status: 500, json: { code: 'internal', message: 'It broke.' } }),
  );
  await visit(page, '/saved');
  await page.getByRole('alert').getByText('It broke.').waitFor();
  await button(page, 'Retry').waitFor();
  await savedRow(page, 'Pat Plumber').waitFor();

  await cutOff(page);
  for (const [wait, age] of [
    [25 * HOUR, 'Updated 1 day ago'],
    [30 * DAY + HOUR, 'Updated 30 days ago'],
  ]) {
    await page.addInitScript((offset) => {
      Date.realNow ??= Date.now;
      Date.now = () => Date.realNow() + offset;
    }, wait);
    await visit(page);
    await findsEverything(page, age);
  }
});

test('a returning user sees the feed and Saved before any request has answered', async () => {
  const { page } = await returningUser();
  await page.route(isApi, () => {});
  await visit(page);
  await findsEverything(page);
});

test('edits made offline survive a restart and sync in order', async () => {
  const { page, ana } = await returningUser();
  await page.route(isApi, (route) => route.abort());
  await button(page, 'Save Eli Sparks').click();
  await openTab(page, 'Saved');
  await writeNote(page, 'Eli Sparks', 'First thought');
  await writeNote(page, 'Eli Sparks', 'Second thought');
  await button(page, 'Remove Pat Plumber from Saved').click();
  await page.getByText('Removed Pat Plumber').waitFor();

  await visit(page, '/saved');
  await savedRow(page, 'Eli Sparks').getByText('Second thought').waitFor();
  await page.getByText('Not synced yet').waitFor();
  assert.equal(await savedRow(page, 'Pat Plumber').count(), 0);
  assert.deepEqual(await notesOnServer(ana), { 'Pat Plumber': 'Knows our boiler' });

  await page.unroute(isApi);
  await eventually(async () =>
    assert.deepEqual(await notesOnServer(ana), { 'Eli Sparks': 'Second thought' }),
  );
  await page.getByText('Not synced yet').waitFor({ state: 'detached' });
});

test('a note outlasts a run of server faults, and never overwrites a newer one', async () => {
  const { page, ana } = await returningUser({ profileIn: profileInOwnBrowser });
  await button(page, 'Save Eli Sparks').click();
  await eventually(async () => assert.ok('Eli Sparks' in (await notesOnServer(ana))));
  await page.route('**/saved/*', (route) =>
    route.request().postData()?.includes('Unlucky')
      ? route.fulfill({ status: 500, json: { code: 'internal', message: 'It broke.' } })
      : route.continue(),
  );
  await openTab(page, 'Saved');
  await writeNote(page, 'Pat Plumber', 'Unlucky, and kept');
  await writeNote(page, 'Eli Sparks', 'Unlucky, and replaced');
  await writeNote(page, 'Eli Sparks', 'Newer');
  await eventually(async () => assert.equal((await notesOnServer(ana))['Eli Sparks'], 'Newer'));
  await savedRow(page, 'Pat Plumber').getByText('Unlucky, and kept').waitFor();
  await savedRow(page, 'Eli Sparks').getByText('Not synced yet').waitFor({ state: 'detached' });

  await page.unroute('**/saved/*');
  await page.reload();
  await eventually(async () => assert.deepEqual(await unsentKeys(page), []));
  assert.deepEqual(await notesOnServer(ana), {
    'Pat Plumber': 'Unlucky, and kept',
    'Eli Sparks': 'Newer',
  });
});

test('a second tab does not send an old note over a newer one', async () => {
  const { page, ana } = await returningUser();
  await page.route(isApi, (route) => route.abort());
  await openTab(page, 'Saved');
  await writeNote(page, 'Pat Plumber', 'Old');
  const lateTab = await page.context().newPage();
  await lateTab.route(isApi, (route) => route.abort());
  await visit(lateTab, '/saved');
  await lateTab.getByText('Not synced yet').waitFor();

  await writeNote(page, 'Pat Plumber', 'New');
  await page.unroute(isApi);
  await eventually(async () => assert.deepEqual(await unsentKeys(page), []));
  await lateTab.unroute(isApi);
  await lateTab.getByText('Not synced yet').waitFor({ state: 'detached' });
  assert.deepEqual(await notesOnServer(ana), { 'Pat Plumber': 'New' });
});

test('a corrupt cache is dropped, not fatal', async () => {
  const { page } = await returningUser();
  await page.goto('/health');
  await cachedTexts(page, { cutTo: 40 });
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.startsWith('account:'))) {
      localStorage[key] = localStorage[key].slice(0, 40);
    }
  });
  await visit(page);
  await findsEverything(page);
});

test('after a change of account, nothing of the first shows or is sent', async () => {
  const { page, ana, bea } = await returningUser({ profileIn: profileInOwnBrowser });
  await page.context().setOffline(true);
  await button(page, 'Save Eli Sparks').click();
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await button(page, 'Discard and continue').click();
  await page.waitForURL(/\/welcome/);
  await eventually(async () => assert.deepEqual(await storedKeys(page), []));
  await eventually(async () => assert.deepEqual(await cachedTexts(page), []));

  // Bea signs in from a second tab, which the first one follows without a reload.
  await page.context().setOffline(false);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/health');
  await otherTab.evaluate(
    (tokens) => localStorage.setItem('tokens', tokens),
    await storedSession(bea),
  );
  await openTab(page, 'Saved');
  await page.getByText('Nobody saved yet').waitFor();
  const anaElsewhere = await server.signUp({ identifier: ana.identifier, name: null });
  assert.deepEqual(await notesOnServer(anaElsewhere), { 'Pat Plumber': 'Knows our boiler' });
  assert.deepEqual(await notesOnServer(bea), {});
});

test('an expired token is refreshed once, for the requests and the socket together', async () => {
  const { page, ana } = await returningUser();
  let refreshes = 0;
  page.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));
  await page.goto('/health');
  await eventually(() => assert.equal(server.context.realtime.io.of('/').sockets.size, 0));
  server.clock.advance(DAY);

  await visit(page, '/saved');
  await writeNote(page, 'Pat Plumber', 'Still signed in');
  await eventually(async () => {
    assert.deepEqual(await notesOnServer(ana), { 'Pat Plumber': 'Still signed in' });
    assert.equal((await server.context.realtime.io.in(ana.id).fetchSockets()).length, 1);
  });
  assert.equal(refreshes, 1);
});
