import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_CODE } from '#server/settings.js';
import { startApp, visit } from './support/app.js';
import { field } from './support/controls.js';
import { askForCode, signInAs } from './support/sign-in.js';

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
