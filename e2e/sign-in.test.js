import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleTown } from '#server/features/status/sample-accounts.js';
import { picture } from '#server/testing/files.js';
import { startApp } from './support/app.js';
import { button, field } from './support/controls.js';
import { askForCode, choosePhoto, choosePlace, signInAs } from './support/sign-in.js';
import { countingWrites } from './support/writes.js';

// The demo's settings, without its town: each test makes its own people.
const { server, open } = await startApp({ mode: 'demo', settings: { rateLimits: false } });

const alert = (page, text) => page.getByRole('alert').filter({ hasText: text });
const atHome = (page) => page.getByRole('tab', { name: 'Home' }).waitFor();

test('a newcomer follows an invite link through sign-in and onboarding, and joins by a tap', async () => {
  const ana = await server.signUp({ name: 'Ana' });
  const page = await open({ route: null });
  await page.goto((await ana.get('/me/invite')).url);
  await page.getByRole('link', { name: 'Join Ana’s circle' }).click();
  await field(page, 'Phone number or e-mail').waitFor();
  await page.getByRole('heading', { name: 'Ana invites you' }).waitFor();

  await askForCode(page, 'maria@example');
  await alert(page, 'Enter a phone number or an e-mail address.').waitFor();
  assert.equal(await field(page, 'Phone number or e-mail').inputValue(), 'maria@example');
  await askForCode(page, ' Maria@Example.COM ');
  await field(page, 'Code').fill('123456');
  await alert(page, 'That code is not right').waitFor();
  await button(page, 'Send a new code').click();
  await page.getByText('A new code is on its way.').waitFor();
  await field(page, 'Code').fill('000 000');

  await button(page, 'Continue').click();
  await alert(page, 'Fill this in.').waitFor();
  await field(page, 'Your name').fill('Maria <b>Ø</b> 🌱');
  await button(page, 'Continue').click();
  await choosePhoto(page, await picture().jpeg().toBuffer());
  await button(page, 'Continue').click();
  await page.getByText('Where is home?').waitFor();
  await button(page, 'Continue').click();
  await alert(page, 'Choose your town').waitFor();
  await choosePlace(page, 'Home area', 'Porto');
  await button(page, 'Continue').click();
  await button(page, /^Invite by link/).waitFor();
  await button(page, 'Continue').click();
  await page.getByText('With a verified number they count at once.').waitFor();
  await button(page, 'Skip').click();

  await page.getByText('Ana invites you to their circle').waitFor();
  assert.equal((await ana.get('/connections')).total, 0);
  await button(page, 'Accept invitation').click();
  await page.getByText('Ana is in your circle').waitFor();
  await button(page, 'Go to your circle').click();
  await button(page, 'Options for Ana').waitFor();

  const [{ person }] = (await ana.get('/connections')).items;
  assert.equal(person.displayName, 'Maria <b>Ø</b> 🌱');
  assert.equal((await ana.request('GET', person.photoUrl)).status, 200);
  assert.equal(
    (await server.signUp({ identifier: 'maria@example.com', name: null })).id,
    person.id,
  );
});

test('a national number signs in to the same account as its international form', async () => {
  await server.signUp({ name: 'Uma', identifier: '(0044) 7400-123456' });
  const page = await open({ locale: 'en-GB' });
  await signInAs(page, '07400 123456');
  await button(page, 'Settings').click();
  await page.getByRole('heading', { name: 'Uma' }).waitFor();
});

test('without a connection, Welcome says so and keeps what was typed', async () => {
  const page = await open();
  await page.context().setOffline(true);
  await askForCode(page, 'maria@example.com');
  await alert(page, 'No connection').waitFor();
  assert.equal(await field(page, 'Phone number or e-mail').inputValue(), 'maria@example.com');
});

test('the demo’s accounts are marked as sample data, and sign in with one tap', async () => {
  const [{ displayName, identifier }] = sampleTown.accounts;
  await server.signUp({ name: displayName, identifier });
  const { page, tap, wrote } = countingWrites(await open({ viewport: 'wide' }));
  await page.getByText('Sample data').waitFor();
  await tap(`Seeker: sign in as ${displayName}`, 'POST /auth/request-code', 'POST /auth/verify');
  await atHome(page);
  await wrote();
});
