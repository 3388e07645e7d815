import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_CODE } from '#server/settings.js';
import { startApp, visit } from './support/app.js';
import { button, field } from './support/controls.js';
import { askForCode, choosePlace, signInAs } from './support/sign-in.js';

const { server, open } = await startApp();

const invitation = (page) => page.getByText('Ana invites you to their circle');

async function fromAnInvitation() {
  const { code } = await (await server.signUp({ name: 'Ana' })).get('/me/invite');
  return open({ route: `/invite/${code}` });
}

test('a restart keeps “Enter your code”, and the link that the sign-in began from', async () => {
  await server.signUp({ identifier: 'maria@example.com' });
  const page = await fromAnInvitation();
  await askForCode(page, 'maria@example.com');
  await field(page, 'Code').waitFor();
  await visit(page);
  await field(page, 'Code').fill(LOOPBACK_CODE);
  await invitation(page).waitFor();
});

test('the link of a sign-up that was given up is not shown to the next account', async () => {
  await server.signUp({ identifier: 'next@example.com' });
  const page = await fromAnInvitation();
  await signInAs(page, 'first@example.com');
  await field(page, 'Your name').waitFor();
  await page.evaluate(() => localStorage.removeItem('tokens'));
  await visit(page, '/welcome');
  await signInAs(page, 'next@example.com');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  assert.equal(new URL(page.url()).pathname.includes('invite'), false);
  assert.equal(await invitation(page).count(), 0);
});

test('a restart in onboarding carries on at the same step, with the place chosen', async () => {
  const page = await open();
  await signInAs(page, 'halfway@example.com');
  await field(page, 'Your name').fill('Hal');
  await button(page, 'Continue').click();
  await button(page, 'Skip for now').click();
  await choosePlace(page, 'Home area', 'Porto');
  await button(page, /^Home area: Porto/).waitFor();
  await visit(page);
  await button(page, /^Home area: Porto/).waitFor();
});
