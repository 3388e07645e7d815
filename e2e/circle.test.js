import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatInviteCode } from '#rules/invite-code.js';
import { circleOf, signUpAll } from '#server/testing/circle.js';
import { newEmail } from '#server/testing/people.js';
import { startApp } from './support/app.js';
import { button, field } from './support/controls.js';

const { server, open } = await startApp();

const openCircle = (user) => open({ user, route: '/circle' });
const friendRow = (page, name) => button(page, new RegExp(`^${name}.*ecommend`));
const confirm = (page, title, action) =>
  button(page.getByRole('dialog', { name: title }), action).click();

test('Acceptance check 2: Connection request', async () => {
  const ana = await server.signUp({ name: 'Ana' });
  const ben = await server.signUp({ name: 'Ben', identifier: newEmail() });
  const [anaPage, benPage] = await Promise.all([openCircle(ana), openCircle(ben)]);

  await button(anaPage, 'Add someone').click();
  await field(anaPage, 'Their phone number or e-mail').fill(ben.identifier);
  await button(anaPage, 'Send request').click();
  await button(anaPage, `Cancel the request to ${ben.identifier}`).waitFor();
  assert.equal(await anaPage.getByText('Ben', { exact: true }).count(), 0);

  await button(benPage, 'Accept Ana').click();
  await friendRow(benPage, 'Ana').waitFor();
  await friendRow(anaPage, 'Ben').waitFor();
  await anaPage.getByText('Waiting for an answer').waitFor({ state: 'detached' });
});

test('a request is declined, a friend’s row leads to whom they trust, and a friend is removed', async () => {
  const [ana, ben, eve] = await signUpAll(server, 'Ana', 'Ben', 'Eve');
  await server.connect(ana, ben);
  await server.recommend(ben, await server.signUpProfessional({ name: 'Pia Pipes' }));
  await eve.post('/connections', { userId: ana.id });
  const page = await openCircle(ana);

  await button(page, 'Decline Eve').click();
  await page.getByText('Eve', { exact: true }).waitFor({ state: 'detached' });
  await friendRow(page, 'Ben').click();
  await page.getByText('Pia Pipes').filter({ visible: true }).waitFor();
  await button(page, 'Back').click();

  await button(page, 'Options for Ben').click();
  await button(page, 'Remove from circle').click();
  await confirm(page, 'Remove Ben?', 'Remove');
  await page.getByText('Your circle is empty').waitFor();
  assert.deepEqual(await circleOf(ana), { friends: [], incoming: [], sent: [] });
});

test('a typed invite code connects, and a friend can be blocked and unblocked', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { code } = await ben.get('/me/invite');
  const page = await openCircle(ana);

  await button(page, 'Add someone').click();
  const codeField = field(page, 'Or an invite code you were given');
  await codeField.fill('AAAAA-AAAAA');
  await button(page, 'Open invitation').click();
  await page.getByText('That invitation does not work').waitFor();
  await codeField.fill(formatInviteCode(code).toLowerCase());
  await button(page, 'Open invitation').click();
  await button(page, 'Accept invitation').click();
  await button(page, 'Go to your circle').click();

  await button(page, 'Options for Ben').click();
  await button(page, 'Block Ben').click();
  await confirm(page, 'Block Ben?', 'Block');
  await page.getByText('Your circle is empty').waitFor();

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Blocked people').click();
  await button(page, 'Unblock Ben').click();
  await page.getByText('Nobody is blocked').waitFor();
});
