import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { limits } from '#rules/limits.js';
import { anaWithSaved, notesOnServer } from '#server/testing/saved.js';
import { eventually, startApp, visit } from './support/app.js';
import { cachedTexts, cutOff, isApi, isKept, storedKeys } from './support/device.js';
import { savedRow } from './support/saved-screen.js';

const { server, open } = await startApp();

/** Copies of the user's one saved row, newest first, each with the longest bio. */
async function savedRows(user, length) {
  const [row] = (await user.get('/saved')).items;
  return Array.from({ length }, (_, at) => {
    const id = randomUUID();
    const bio = `Story ${at + 1}. `.padEnd(limits.bio, 'More of it. ');
    const professional = { ...row.professional, id, displayName: `Copy ${at + 1}`, bio };
    return { ...row, professionalId: id, note: `Note ${at + 1}.`, professional };
  });
}

async function findsSaved(page, number) {
  await page.getByRole('searchbox').fill(`Copy ${number}`);
  await savedRow(page, `Copy ${number}`).getByText(`Note ${number}.`).waitFor();
}

test('the longest Saved list is whole offline, down to the oldest profile', async () => {
  const { ana } = await anaWithSaved(server);
  const rows = await savedRows(ana, limits.saved);
  const page = await open({ user: ana, route: null });
  await page.route('**/saved?*', (route) => {
    const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const end = start + limits.pageSize;
    const nextCursor = end < rows.length ? String(end) : null;
    return route.fulfill({ json: { items: rows.slice(start, end), nextCursor } });
  });
  await visit(page, '/saved');
  await savedRow(page, 'Copy 1').waitFor();
  await eventually(async () => assert.ok(await isKept(page, 'Note 1.')));

  await cutOff(page);
  await visit(page, '/saved');
  await findsSaved(page, rows.length);
  await page.getByRole('button', { name: new RegExp(`^Copy ${rows.length}`) }).click();
  await page.getByText(`Story ${rows.length}.`).waitFor();
});

/** A browser as version 0.1 left it: Saved in pieces in local storage, and a note unsent. */
async function upgradedBrowser(options) {
  const { ana, pat } = await anaWithSaved(server);
  const data = [...(await ana.get('/saved')).items, ...(await savedRows(ana, 400))];
  const saved = { version: 1, queryKey: ['saved'], persist: 'always', updatedAt: Date.now(), data };
  const pieces = JSON.stringify(saved).match(/.{1,300000}/g);
  const payload = { type: 'note', professionalId: pat.professionalId, note: 'Still unsent' };
  const entry = { id: randomUUID(), kind: 'saved', payload, order: 1, refusal: null };
  const prefix = `account:${ana.id}:`;

  const page = await open({ user: ana, route: null, ...options });
  await page.goto('/health');
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
    [
      [`${prefix}user`, JSON.stringify(await ana.get('/me'))],
      [`${prefix}outbox:${entry.id}`, JSON.stringify(entry)],
      ...pieces.map((piece, at) => [`${prefix}cache:["saved"]#${at}`, piece]),
    ],
  );
  await cutOff(page);
  return { ana, page };
}

async function opensWholeTwice(page) {
  for (let start = 1; start <= 2; start += 1) {
    await visit(page, '/saved');
    await savedRow(page, 'Pat Plumber').getByText('Still unsent').waitFor();
    await findsSaved(page, 400);
  }
}

test('a cache in local storage opens whole and moves out, and the outbox is sent', async () => {
  const { ana, page } = await upgradedBrowser();
  await opensWholeTwice(page);
  assert.deepEqual(
    (await storedKeys(page)).filter((key) => key.includes(':cache:')),
    [],
  );

  await page.unroute(isApi);
  await eventually(async () =>
    assert.deepEqual(await notesOnServer(ana), { 'Pat Plumber': 'Still unsent' }),
  );
});

test('a cache that cannot move stays where it is, and opens whole', async () => {
  const denyDatabases = () => {
    indexedDB.open = () => {
      throw new DOMException('Denied', 'SecurityError');
    };
  };
  const { page } = await upgradedBrowser({ before: (tab) => tab.addInitScript(denyDatabases) });
  await opensWholeTwice(page);
});

test('a tab that is signed out by another clears the cache that it wrote', async () => {
  const { ana } = await anaWithSaved(server);
  const page = await open({ user: ana });
  await eventually(async () => assert.ok(await isKept(page, 'Knows our boiler')));

  const otherTab = await page.context().newPage();
  await otherTab.goto('/health');
  await otherTab.evaluate(() => localStorage.clear());
  await page.waitForURL(/\/welcome/);
  await eventually(async () => assert.deepEqual(await cachedTexts(page), []));
});
