import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_CODE } from '#server/settings.js';
import { say, startChat } from '#server/testing/chat.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { startApp, visit } from './support/app.js';
import { button, field } from './support/controls.js';

const { server, open } = await startApp();

/** The server gets the next such request, and the page never hears the answer. */
async function loseReply(page, method, path) {
  let isLost = false;
  await page.route(`**${path}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.continue();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

const openSheet = (user, { professionalId }) =>
  open({ user, route: `/pro/${professionalId}?recommend=1` });

async function post(page, text) {
  await page.getByLabel('How did it go?').fill(text);
  await page.getByRole('checkbox', { name: 'I hired them' }).click();
  await button(page, 'Post recommendation').click();
}

const statesOf = async (author) =>
  (await author.get('/me/recommendations')).items.map(({ state }) => state);

test('a recommendation whose reply is lost is found, and posted once', async () => {
  const author = await server.signUp();
  const service = (name, price) => ({ name, price, currency: 'EUR', unit: 'fixed' });
  const services = [service('Tap', 60), service('Bathroom', 4500), service('Estimate', 0)];
  const page = await openSheet(author, await server.signUpProfessional({ services }));
  await loseReply(page, 'POST', '/recommendations');
  await page.getByRole('radio', { name: 'Tap' }).click();
  await post(page, 'Fixed our kitchen tap.');
  await page.getByText('Your recommendation is live').waitFor();
  assert.deepEqual(await statesOf(author), ['verified']);
  await page.getByText('from €60').waitFor();
});

test('a text that would be held costs no live recommendation without a question', async () => {
  const author = await server.signUp();
  const [pro, other] = [await server.signUpProfessional(), await server.signUpProfessional()];
  const text = 'Always on time, very tidy and fairly priced as well.';
  await server.recommend(author, other, { text });
  await server.recommend(author, pro);
  const page = await openSheet(author, pro);
  await post(page, text);
  await page.getByText(/same text for another professional.*stop counting/s).waitFor();
  await button(page, 'Edit text').click();
  assert.deepEqual(await statesOf(author), ['verified', 'verified']);
});

test('a phone is verified from the sheet that asks for one', async () => {
  const author = await server.signUp({ identifier: newEmail() });
  const page = await openSheet(author, await server.signUpProfessional());
  await post(page, 'Fixed our kitchen tap.');
  const pending = page.getByRole('dialog', { name: 'Saved, but not verified yet' });
  await button(pending, 'Verify a phone number').click();
  await field(page, 'Phone number').fill(newPhone());
  await button(page, 'Send code').click();
  await field(page, /code/i).fill(LOOPBACK_CODE);
  await pending.waitFor({ state: 'detached' });
  await page.getByTestId('own-recommendation').getByText('Verified', { exact: true }).waitFor();
});

test('a deletion does what the privacy page says, and shows even if its reply is lost', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await say(seeker, conversation, 'See you on Monday');
  const page = await open({ user: seeker, route: '/settings/delete' });
  const otherDevice = await open({ user: seeker, route: '/settings' });
  const privacyPage = String(await server.visitor.get('/privacy'));
  assert.match(privacyPage, /messages and files that you sent stay .* until then/);

  await loseReply(page, 'DELETE', '/me');
  await button(page, 'Request account deletion').click();
  await button(page, 'Delete my account').click();
  for (const device of [page, otherDevice]) {
    await device.getByRole('heading', { name: 'Your account is being deleted' }).waitFor();
  }
  const { items } = await pro.get(`/conversations/${conversation.id}/messages`);
  assert.equal(items[0].text, 'See you on Monday');
});

test('a receipt that meets a fault is sent again, and Plus is not offered twice', async () => {
  const pro = await server.signUpProfessional();
  const page = await open({ user: pro, route: '/plans' });
  await page.route('**/entitlements/verify', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Try again.' } }),
  );
  await button(page, 'Buy Plus').click();
  await page.getByText('Your purchase is waiting to be confirmed').waitFor();
  await visit(page, '/plans');
  await page.getByText('Your purchase is waiting to be confirmed').waitFor();
  assert.ok(await button(page, 'Buy Plus').isDisabled());

  await page.unrouteAll();
  await page.getByText(/^Plus is active until/).waitFor();
});

test('a professional in Britain starts with pounds', async () => {
  const page = await open({ user: await server.signUp(), route: '/my-profile', locale: 'en-GB' });
  await button(page, /^Add (a )?service/).click();
  await page.getByRole('dialog').getByText('GBP').waitFor();
});
