import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_CODE } from '#server/settings.js';
import { say } from '#server/testing/chat.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { eventually, startApp, visit } from './support/app.js';
import { button, field } from './support/controls.js';
import { card } from './support/discovery.js';
import { choosePlace, signInAs } from './support/sign-in.js';

const { server, open } = await startApp();

test('Acceptance check 12: Deletion request', async () => {
  const ana = await server.signUp({ name: 'Ana' });
  const ben = await server.signUp({ name: 'Ben' });
  const leaver = await server.signUpProfessional({ name: 'Leo Leaving' });
  await server.connect(ana, ben);
  await server.recommend(ben, leaver);
  const conversation = await ana.post('/conversations', { professionalId: leaver.professionalId });
  await say(leaver, conversation, 'Tomorrow works.');
  const [anaPage, page] = await Promise.all([
    open({ user: ana }),
    open({ user: leaver, route: '/settings' }),
  ]);
  await card(anaPage, 'Leo Leaving').waitFor();

  await button(page, 'Request account deletion').click();
  await page.getByText('Hidden at once').waitFor();
  await button(page, 'Request account deletion').last().click();
  await button(page, 'Delete my account').click();
  const status = page.getByRole('heading', { name: 'Your account is being deleted' });
  await status.waitFor();

  assert.deepEqual((await ana.get('/feed?mode=circle')).items, []);
  await card(anaPage, 'Leo Leaving').waitFor({ state: 'detached' });
  await anaPage.getByRole('tab', { name: /^Chats/ }).click();
  await anaPage.getByText('Deleted user').waitFor();

  await button(page, 'Back to sign-in').click();
  await signInAs(page, leaver.identifier);
  await status.waitFor();
  await page.getByText(/^Erased by \d+ \w+ \d{4}$/).waitFor();
});

test('name, home, phone, switches and language are changed in Settings, and last', async () => {
  const ana = await server.signUp({ name: 'Ana', identifier: newEmail() });
  const taken = (await server.signUp()).identifier;
  const page = await open({ user: ana, route: '/settings' });

  await button(page, /Edit profile$/).click();
  await field(page, 'Your name').fill('Ana Sousa');
  await choosePlace(page, 'Home area', 'Porto');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Ana Sousa' }).waitFor();

  async function tryPhone(phone) {
    await field(page, 'Phone number').fill(phone);
    await button(page, 'Send code').click();
    await field(page, 'Code').fill(LOOPBACK_CODE);
  }
  await button(page, /^Phone number/).click();
  await tryPhone(taken);
  await page.getByText('That phone number belongs to another account.').waitFor();
  // A restart, as when fetching the code costs the app its process.
  await page.reload();
  await button(page, /^Phone number/).click();
  await button(page, 'Change number').click();
  await tryPhone(newPhone());
  await page.getByText('Verified', { exact: true }).waitFor();

  await button(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'Quotes' }).click();
  await eventually(async () => {
    const { homeLabel, phoneVerified, notifications } = await ana.get('/me');
    assert.match(homeLabel, /^Porto/);
    assert.deepEqual(
      [phoneVerified, notifications.quotes, notifications.messages],
      [true, false, true],
    );
  });
  await button(page, 'Back').click();

  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('heading', { name: 'Einstellungen' }).waitFor();
  await visit(page, '/settings');
  await button(page, 'Abmelden').click();
  await button(page, 'Code senden').waitFor();
});
