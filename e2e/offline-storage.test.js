import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { limits } from '#rules/limits.js';
import { anaWithSaved, notesOnServer } from '#server/testing/saved.js';
import { eventually, startApp, visit } from './support/app.js';
import { cachedTexts, cutOff, isKept, storedKeys } from './support/device.js';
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

test('an unsent change of an unknown kind is reported and kept, and the others are sent', async () => {
  const { ana, pat } = await anaWithSaved(server);
  const entry = (kind, payload) => ({ id: randomUUID(), kind, payload, order: 1, refusal: null });
  const keyOf = ({ id }) => `account:${ana.id}:outbox:${id}`;
  const unknown = entry('from-a-later-version', {});
  const note = entry('saved', { type: 'note', professionalId: pat.professionalId, note: 'Unsent' });

  const page = await open({ user: ana, route: null });
  await page.goto('/health');
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
    [unknown, note].map((stored) => [keyOf(stored), JSON.stringify(stored)]),
  );
  await visit(page, '/saved');
  await page.getByText('needs a newer version of the app').waitFor();
  await eventually(async () =>
    assert.deepEqual(await notesOnServer(ana), { 'Pat Plumber': 'Unsent' }),
  );
  assert.ok((await storedKeys(page)).includes(keyOf(unknown)));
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
