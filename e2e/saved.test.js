import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plumberProfile } from '#server/testing/people.js';
import { anaWithSaved, notesOnServer } from '#server/testing/saved.js';
import { eventually, startApp } from './support/app.js';
import { button, doubleTap } from './support/controls.js';
import { openTab, savedRow, writeNote } from './support/saved-screen.js';

const { server, open } = await startApp();

const serverHolds = (user, notes) =>
  eventually(async () => assert.deepEqual(await notesOnServer(user), notes));

// The list reuses its rows, so only their positions tell the order.
const showsInOrder = (page, names) =>
  eventually(async () => {
    const rows = await page
      .getByRole('group')
      .evaluateAll((groups) =>
        groups.map((group) => [group.getBoundingClientRect().top, group.ariaLabel]),
      );
    assert.deepEqual(
      rows.sort(([a], [b]) => a - b).map(([, name]) => name),
      names,
    );
  });

test('a save from a card shows at once on the profile and in Saved, and in a Home search', async () => {
  const { ana } = await anaWithSaved(server);
  const page = await open({ user: ana });
  await button(page, 'Save Eli Sparks').click();
  await page.getByTestId('professional-card').getByText('Eli Sparks', { exact: true }).click();
  await page.waitForURL(/\/pro\//);
  await button(page, 'Remove Eli Sparks from Saved').waitFor();
  await button(page, 'Back').click();

  await page.getByRole('searchbox').fill('knows our');
  await savedRow(page, 'From your Saved').getByText('Pat Plumber').waitFor();

  await openTab(page, 'Saved');
  await savedRow(page, 'Eli Sparks').getByText('Recommended by Bea').waitFor();
  await serverHolds(ana, { 'Eli Sparks': '', 'Pat Plumber': 'Knows our boiler' });
});

test('Saved is searched, sorted, grouped, mapped and shared without its notes', async () => {
  const { ana, pat, eli } = await anaWithSaved(server);
  const away = await server.signUpProfessional({ name: 'Al Away' });
  await ana.put(`/saved/${eli.professionalId}`);
  await ana.put(`/saved/${away.professionalId}`, { note: 'Has our key' });
  await away.put('/me/professional', { ...plumberProfile, published: false });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open({ user: ana, route: '/saved', permissions });

  await showsInOrder(page, ['Al Away', 'Eli Sparks', 'Pat Plumber']);
  assert.match(await savedRow(page, 'Al Away').innerText(), /Unavailable[^]*Has our key/);
  await button(page, 'Call Pat Plumber').waitFor();
  assert.equal(await button(page, 'Call Eli Sparks').count(), 0);

  await page.getByRole('radio', { name: 'Distance' }).click();
  await showsInOrder(page, ['Pat Plumber', 'Eli Sparks', 'Al Away']);
  await page.getByRole('checkbox', { name: 'By category' }).click();
  await page.getByRole('heading', { name: 'Plumbing · 2' }).waitFor();
  await page.getByRole('searchbox').fill('electrican');
  await showsInOrder(page, ['Eli Sparks']);
  await button(page, 'Clear search').click();

  await button(page, 'Share several').click();
  await page.getByRole('checkbox', { name: 'Pat Plumber' }).click();
  await page.getByRole('checkbox', { name: 'Eli Sparks' }).click();
  await button(page, 'Share 2').click();
  await page.getByText('Copied to the clipboard').waitFor();
  assert.deepEqual((await page.evaluate(() => navigator.clipboard.readText())).split('\n\n'), [
    'Professionals I trust:',
    `Eli Sparks (Electrical)\n${eli.profile.publicUrl}`,
    `Pat Plumber (Plumbing)\n${pat.profile.publicUrl}`,
  ]);

  await button(page, 'Show on the map').click();
  await page.getByRole('button', { name: /^Pat Plumber, Plumbing/ }).click();
  await button(page, 'Remove Pat Plumber from Saved').waitFor();
});

test('a note that is too long is kept in the field with its error', async () => {
  const { ana } = await anaWithSaved(server);
  const page = await open({ user: ana, route: '/saved', language: 'de' });
  await page.getByText('Knows our boiler').click();
  await page.getByRole('textbox').fill('🔧'.repeat(201));
  await button(page, 'Notiz speichern').click();
  await page.getByText('Verwende höchstens 200 Zeichen.').waitFor();
  await page.getByText('201/200').waitFor();
  assert.equal(await page.getByRole('textbox').inputValue(), '🔧'.repeat(201));
});

test('a swipe removes a row, and Undo brings it back with its note and its place', async () => {
  const { ana, eli } = await anaWithSaved(server);
  await ana.put(`/saved/${eli.professionalId}`);
  const page = await open({ user: ana, route: '/saved', hasTouch: true });
  await showsInOrder(page, ['Eli Sparks', 'Pat Plumber']);

  const { y } = await savedRow(page, 'Pat Plumber').boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, x) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: y + 40 }] : [] });
  await touch('touchStart', 300);
  for (let x = 280; x >= 60; x -= 20) await touch('touchMove', x);
  await touch('touchEnd');

  await page.getByText('Removed Pat Plumber').waitFor();
  await showsInOrder(page, ['Eli Sparks']);
  await button(page, 'Undo').click();
  await showsInOrder(page, ['Eli Sparks', 'Pat Plumber']);
  await serverHolds(ana, { 'Eli Sparks': '', 'Pat Plumber': 'Knows our boiler' });
  assert.equal((await savedRow(page, 'Pat Plumber').boundingBox()).x, 16);
});

test('of two devices editing one note, the last wins and shows the text that lost', async () => {
  const { ana } = await anaWithSaved(server);
  const phone = await open({ user: ana, route: '/saved' });
  const laptop = await open({ user: ana, route: '/saved', viewport: 'wide' });
  await savedRow(phone, 'Pat Plumber').waitFor();

  await phone.context().setOffline(true);
  await writeNote(phone, 'Pat Plumber', 'Written first');
  await writeNote(laptop, 'Pat Plumber', 'Written second');
  await serverHolds(ana, { 'Pat Plumber': 'Written second' });

  await phone.context().setOffline(false);
  await serverHolds(ana, { 'Pat Plumber': 'Written first' });
  await savedRow(laptop, 'Pat Plumber').getByText('Written first').waitFor();

  await phone.reload();
  await phone.getByRole('status').getByText('Written second').waitFor();
  await doubleTap(button(phone, 'Use this'));
  await serverHolds(ana, { 'Pat Plumber': 'Written second' });
  await button(phone, 'Use this').waitFor({ state: 'detached' });
});
