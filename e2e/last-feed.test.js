import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, startApp, visit } from './support/app.js';
import { button } from './support/controls.js';
import { cutOff, isApi, isKept } from './support/device.js';
import { card, listedNames, newTown } from './support/discovery.js';

const { server, open } = await startApp();

const PORTO = { lat: 41.15, lng: -8.61 };

const searchBox = (page) => page.getByRole('searchbox', { name: 'Search', exact: true });
const lists = (page, names) =>
  eventually(async () => assert.deepEqual(await listedNames(page), names));

/** Home, for somebody whose friend trusts two professionals in town and one in Porto. */
async function openHome() {
  const town = newTown(server);
  const ana = await town.resident('Ana');
  const bea = await town.friendOf(ana, 'Bea');
  await town.recommended([bea], 'Pat Plumber');
  await town.recommended([bea], 'Eli Sparks', { category: 'electrical', ...town.north(2) });
  await town.recommended([bea], 'Paula Porto', PORTO);
  const page = await open({ user: ana });
  await lists(page, ['Pat Plumber', 'Eli Sparks', 'Paula Porto']);
  return page;
}

async function searchInLocal(page) {
  await searchBox(page).fill('sparks');
  await lists(page, ['Eli Sparks']);
  await page.getByRole('radio', { name: 'Local' }).click();
  await eventually(async () => assert.ok(await isKept(page, '"mode":"local","q":"sparks"')));
}

async function restartOffline(page) {
  await cutOff(page);
  await visit(page);
  await page
    .getByRole('status')
    .filter({ hasText: 'Offline' })
    .getByText(/^Updated/)
    .waitFor();
}

test('a start without the server shows the last search, with its words', async () => {
  const page = await openHome();
  await searchInLocal(page);
  for (let start = 1; start <= 2; start += 1) {
    await restartOffline(page);
    await lists(page, ['Eli Sparks']);
    assert.equal(await searchBox(page).inputValue(), 'sparks');
    assert.ok(await page.getByRole('radio', { name: 'Local' }).isChecked());
  }

  await page.unroute(isApi);
  await visit(page);
  await lists(page, ['Pat Plumber', 'Eli Sparks']);
  assert.equal(await searchBox(page).inputValue(), '');
});

test('a start without the server shows the last place under its name, and home is a tap away', async () => {
  const page = await openHome();
  await button(page, /Change where to look/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Porto, Portugal');
  await button(page.getByRole('dialog'), /^Porto/)
    .first()
    .click();
  await lists(page, ['Paula Porto', 'Eli Sparks', 'Pat Plumber']);
  await eventually(async () => assert.ok(await isKept(page, '"near":{')));

  await restartOffline(page);
  await button(page, /Near Porto/).waitFor();
  await lists(page, ['Paula Porto', 'Eli Sparks', 'Pat Plumber']);

  await button(page, 'Back to home').click();
  await button(page, /Near home/).waitFor();
  await lists(page, ['Pat Plumber', 'Eli Sparks', 'Paula Porto']);
});

test('a choice that never loaded does not replace the last feed', async () => {
  const page = await openHome();
  await eventually(async () => assert.ok(await isKept(page, 'Paula Porto')));
  await cutOff(page);
  await page.getByRole('radio', { name: 'Local' }).click();
  await button(page, 'Retry').waitFor();

  await restartOffline(page);
  await card(page, 'Paula Porto').waitFor();
  assert.ok(await page.getByRole('radio', { name: 'Circle' }).isChecked());
});
