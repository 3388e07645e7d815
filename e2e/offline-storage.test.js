import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { limits } from '#rules/limits.js';
import { plumberProfile } from '#server/testing/people.js';
import { anaWithSaved, notesOnServer } from '#server/testing/saved.js';
import { eventually, startApp, visit } from './support/app.js';
import { field } from './support/controls.js';
import { cachedTexts, cutOff, isApi, isKept, leaveOnDevice, storedKeys } from './support/device.js';
import { profileInOwnBrowser } from './support/profiles.js';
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
  await eventually(async () => assert.ok(await isKept(page, `Note ${rows.length}.`)));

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
  await leaveOnDevice(page, { stored: [unknown, note].map((each) => [keyOf(each), each]) });
  await visit(page, '/saved');
  await page.getByText('needs a newer version of the app').waitFor();
  await eventually(async () =>
    assert.deepEqual(await notesOnServer(ana), { 'Pat Plumber': 'Unsent' }),
  );
  assert.ok((await storedKeys(page)).includes(keyOf(unknown)));
});

test('what version 0.2 left on a device opens whole: Saved, unsent changes, drafts, choices', async () => {
  const { ana, pat, eli } = await anaWithSaved(server);
  await ana.put('/me/professional', plumberProfile);
  const prefix = `account:${ana.id}:`;
  const professional = await ana.get(`/professionals/${eli.professionalId}`);
  const savedAt = new Date().toISOString();
  const unsent = [
    { type: 'note', professionalId: pat.professionalId, note: 'Still unsent' },
    { type: 'save', professionalId: professional.id, savedAt, available: true, professional },
  ].map((payload, order) => ({ id: randomUUID(), kind: 'saved', payload, order, refusal: null }));
  const cached = [
    [['saved'], (await ana.get('/saved')).items],
    [['own-profile'], await ana.get('/me/professional')],
    [['account-value', 'profile-edits'], { bio: 'Half a sentence' }],
    [['account-value', 'feed-scope'], { mode: 'local', radii: { circle: null, local: 25 } }],
  ].map(([queryKey, data]) => [
    `${prefix}cache:${JSON.stringify(queryKey)}`,
    { version: 1, queryKey, persist: 'always', updatedAt: Date.now(), data },
  ]);

  const page = await open({ user: ana, route: null });
  await page.goto('/health');
  await leaveOnDevice(page, {
    cached,
    stored: [
      [`${prefix}user`, await ana.get('/me')],
      ...unsent.map((entry) => [`${prefix}outbox:${entry.id}`, entry]),
    ],
  });
  await cutOff(page);
  for (let start = 1; start <= 2; start += 1) {
    await visit(page, '/saved');
    await savedRow(page, 'Pat Plumber').getByText('Still unsent').waitFor();
    await savedRow(page, 'Eli Sparks').waitFor();
    await visit(page, '/my-profile');
    assert.equal(await field(page, 'Bio').inputValue(), 'Half a sentence');
  }
  await visit(page);
  await page.getByRole('radio', { name: 'Local', checked: true }).waitFor();

  await page.unroute(isApi);
  const notes = { 'Pat Plumber': 'Still unsent', 'Eli Sparks': '' };
  await eventually(async () => assert.deepEqual(await notesOnServer(ana), notes));
});

test('a tab that is signed out by another clears the cache that it wrote', async () => {
  const { ana } = await anaWithSaved(server);
  const page = await open({ user: ana, profileIn: profileInOwnBrowser });
  await eventually(async () => assert.ok(await isKept(page, 'Knows our boiler')));

  const otherTab = await page.context().newPage();
  await otherTab.goto('/health');
  await otherTab.evaluate(() => localStorage.clear());
  await page.waitForURL(/\/welcome/);
  await eventually(async () => assert.deepEqual(await cachedTexts(page), []));
});
