import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { newEmail } from '#server/testing/people.js';
import { eventually, startApp, visit } from './support/app.js';
import { storedKeys } from './support/device.js';
import { button } from './support/controls.js';
import { card, cards, newTown, service } from './support/discovery.js';

const { server, open } = await startApp();

const sheetOn = (page) => page.getByRole('dialog', { name: /^Recommend / });
const words = (page) => sheetOn(page).getByLabel('How did it go?');

async function post(page, text) {
  await words(page).fill(text);
  await sheetOn(page).getByRole('checkbox', { name: 'I hired them' }).click();
  await button(page, 'Post recommendation').click();
}

test('Acceptance check 5: Self-recommendation', async () => {
  const pro = await newTown(server).professional('Paula Pipes');
  const page = await open({ user: pro, route: `/pro/${pro.profile.slug}?recommend=1` });

  await button(page, 'Edit profile').waitFor();
  await page.getByText('Leak repair').waitFor();
  assert.equal(await button(page, 'Recommend').count(), 0);
  assert.equal(await sheetOn(page).count(), 0);
});

test('a professional whom nobody recommends is found by name, and the sheet loses nothing', async () => {
  const town = newTown(server);
  await town.professional('Quirin Quell', {
    services: [service('Tap', 40), service('Boiler', 90)],
  });
  const author = await town.resident('Ana');
  const page = await open({ user: author });

  await button(page, 'Add').click();
  await button(page, /^Recommend someone/).click();
  await page.getByRole('searchbox', { name: 'The professional’s name' }).fill('quirin');
  await button(page, /Quirin Quell/).click();

  await words(page).fill('Good');
  await button(page, 'Post recommendation').click();
  for (const message of [
    'Choose the service',
    'at least 10 characters',
    'Confirm that you hired',
  ]) {
    await page.getByRole('alert').filter({ hasText: message }).waitFor();
  }
  await words(page).fill('Good, see www.example.com');
  await page.getByText('A text with a link can’t be verified').waitFor();

  await sheetOn(page).getByRole('radio', { name: 'Boiler' }).click();
  await page.context().setOffline(true);
  await post(page, 'Warm again within the hour.');
  await page.getByRole('alert').filter({ hasText: 'No connection' }).waitFor();
  assert.equal(await words(page).inputValue(), 'Warm again within the hour.');

  await page.context().setOffline(false);
  await page.getByText('Offline', { exact: true }).first().waitFor({ state: 'hidden' });
  await button(page, 'Post recommendation').click();
  await page.getByTestId('own-recommendation').getByText('Verified').waitFor();
  const { items } = await author.get('/me/recommendations');
  assert.deepEqual(
    items.map(({ serviceName, text }) => [serviceName, text]),
    [['Boiler', 'Warm again within the hour.']],
  );
});

test('My recommendations replaces and withdraws', async () => {
  const town = newTown(server);
  const author = await town.resident('Ana');
  await town.recommended([author], 'Paula Pipes');
  const page = await open({ user: author, route: '/my-recommendations' });

  await button(page, 'Replace').click();
  await sheetOn(page).getByText('This replaces your earlier recommendation').waitFor();
  await post(page, 'Even better the second time.');
  await sheetOn(page).waitFor({ state: 'detached' });
  await button(page, 'Back').click();

  const entry = (text) =>
    page.getByTestId('own-recommendation').filter({ hasText: text, visible: true });
  await entry('Quick and tidy.').getByText('Withdrawn').waitFor();
  await button(entry('Even better'), 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await entry('Even better').getByText('Withdrawn').waitFor();
});

test("a client writes on a professional's link first, and signs up after", async () => {
  const pro = await newTown(server).professional('Paula Pipes');
  const owner = await open({ user: pro, route: `/pro/${pro.profile.id}` });
  await button(owner, 'Ask clients').click();
  await owner
    .getByRole('img', { name: /QR code/ })
    .locator('svg')
    .waitFor();
  const link = await owner.getByText(/\/recommend\//).innerText();

  const client = await open({ route: null });
  await client.goto(link);
  await client.getByLabel('How did it go?').fill('Fixed our kitchen tap.');
  await client.reload();
  await client.getByLabel('I hired them').check();
  await button(client, 'Continue').click();
  await client.getByText('What you wrote is waiting').waitFor();
  await client.getByRole('heading', { name: 'Put in a good word for Paula' }).waitFor();
  await client.getByLabel('Phone number or e-mail').fill(newEmail());
  await button(client, 'Send code').click();
  await client.getByLabel('Code', { exact: true }).fill('000000');
  await client.getByRole('textbox', { name: /name/i }).fill('Cleo Client');
  await button(client, 'Continue').click();
  await button(client, 'Skip for now').click();
  await button(client, /Choose a place/).click();
  await client.getByRole('searchbox').fill('Lisbon');
  await button(client, /^Lisbon/)
    .first()
    .click();
  await button(client, 'Continue').click();
  await button(client, 'Finish').click();
  await button(
    client.getByRole('dialog', { name: 'Recommend Paula Pipes' }),
    'Post recommendation',
  ).click();
  await button(client, 'Done').click();
  await client.getByTestId('own-recommendation').getByText('Fixed our kitchen tap.').waitFor();
  assert.doesNotMatch((await storedKeys(client)).join(), /handover/);
});

test('Acceptance check 4: Pending recommendation', async () => {
  const town = newTown(server);
  const pro = await town.professional('Paula Pipes');
  const friend = await town.resident('Vera');
  const author = await town.friendOf(friend, 'Nina New', { identifier: newEmail() });
  await town.recommended([await town.friendOf(friend, 'Ana')], 'Eli Sparks');
  server.clock.advance(DAY);

  const page = await open({ user: author, route: `/pro/${pro.profile.id}` });
  await button(page, 'Recommend').click();
  await post(page, 'Fixed our kitchen tap.');
  await page.getByRole('dialog').getByText('Your account is new').waitFor();
  await button(page, 'Done').click();
  await page.getByTestId('own-recommendation').getByText('Pending').waitFor();

  const other = await open({ user: friend });
  await card(other, 'Eli Sparks').waitFor();
  assert.equal(await cards(other).count(), 1);
  await visit(other, `/pro/${pro.profile.id}`);
  await other.getByText('No recommendations from your circle or area yet').waitFor();
  await eventually(async () => assert.equal(await other.getByRole('progressbar').count(), 0));
  assert.equal(await other.getByText('Fixed our kitchen tap.').count(), 0);
});
