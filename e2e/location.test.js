import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { distanceKm } from '#rules/distance.js';
import { LISBON } from '#server/testing/people.js';
import { eventually, startApp, visit } from './support/app.js';
import { button } from './support/controls.js';
import { cutOff, isKept } from './support/device.js';
import { card } from './support/discovery.js';
import { listsOnly, map, PORTO, seekerWhoseFriendTrusts, trusted } from './support/portugal.js';
import { openTab, savedRow } from './support/saved-screen.js';

const { server, open } = await startApp();

const ana = await seekerWhoseFriendTrusts(server, trusted);
// The first look-up builds the index of places.
await ana.get('/places?q=Lisbon');

async function openPicker(page) {
  await button(page, /Change where to look/).click();
  return page.getByRole('dialog');
}

async function lookNear(page, typed, result) {
  const picker = await openPicker(page);
  await picker.getByRole('searchbox').fill(typed);
  await button(picker, result).click();
}

const nextFeedPoint = (page) =>
  page.waitForRequest(/\/feed\?.*lat=/).then((request) => {
    const { searchParams } = new URL(request.url());
    return { lat: Number(searchParams.get('lat')), lng: Number(searchParams.get('lng')) };
  });

describe('radius and looking near', () => {
  test('the radius says how many more it brings, and filters the list', async () => {
    const page = await open({ user: ana });
    await button(page, /Any distance/).click();
    await page.getByRole('radio', { name: /^Within 5 km\s*1 professional/ }).click();
    await listsOnly(page, ['Nuno Near']);

    await button(page, /Within 5 km/).click();
    await page.getByRole('radio', { name: /Within 10 km\s*No more/ }).waitFor();
    await page.getByRole('radio', { name: /Any distance\s*3 more/ }).waitFor();
    await page.getByRole('radio', { name: /Within 25 km\s*2 more/ }).click();
    await listsOnly(page, ['Nuno Near', 'Marta Middle', 'Mario Middle']);
  });

  test('changing home re-ranks at once, in miles where the locale has them', async () => {
    const mover = await seekerWhoseFriendTrusts(server, [trusted[1], trusted[3]]);
    const page = await open({ user: mover, locale: 'en-US' });
    await card(page, 'Marta Middle').getByText('11 mi').waitFor();
    const radii = (await openPicker(page)).getByRole('radio');
    await radii.filter({ hasText: /Within 15 mi\s*1 professional/ }).waitFor();
    const miles = (await radii.allTextContents()).flatMap((text) => text.match(/\d+(?= mi)/) ?? []);
    assert.deepEqual(miles, ['3', '5', '15', '30', '60']);
    await page.keyboard.press('Escape');

    await button(page, 'Settings').click();
    await button(page, /Edit profile/).click();
    await button(page, /^Home area/).click();
    const picker = page.getByRole('dialog', { name: 'Home area' });
    await picker.getByRole('searchbox').fill('Porto');
    await button(picker, 'Porto, Portugal').click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await page.goBack();
    await card(page, 'Paula Porto').getByText('under 1 mi').waitFor();
    const top = async (name) => (await card(page, name).boundingBox()).y;
    await eventually(async () =>
      assert.ok((await top('Paula Porto')) < (await top('Marta Middle'))),
    );
  });

  test('looking near another town moves distance and coverage, and one tap undoes it', async () => {
    const page = await open({ user: ana });
    await card(page, 'Paula Porto').getByText('Doesn’t cover this area').waitFor();

    await lookNear(page, 'oporto', /^Porto, Portugal/);
    await card(page, 'Paula Porto').getByText('under 1 km').waitFor();
    await card(page, 'Paula Porto').getByText('Covers this area').waitFor();
    assert.equal((await ana.get('/me')).homeLat, LISBON.lat);

    await page.getByRole('radio', { name: 'Local' }).click();
    await page.getByRole('heading', { name: 'No local picks near Porto' }).waitFor();
    await button(page, 'Show Circle').click();
    await button(page, 'Back to home').click();
    await card(page, 'Nuno Near').getByText('3 km').waitFor();
  });

  test('a street address gives its town, and the pin can be dragged from there', async () => {
    const page = await open({ user: ana });
    await lookNear(page, 'Rua de Santa Catarina 112, 4000-442 Porto', /^Porto, Portugal/);
    const picker = page.getByRole('dialog');
    await picker.getByText(/only roughly placed in Porto/).waitFor();
    await picker.getByText('Nearest large town: Porto, under 1 km away').waitFor();

    const pin = picker.getByRole('button', { name: 'Pin', exact: true });
    await pin.hover();
    const { x, y } = await pin.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 24, y - 100, { steps: 4 });
    await page.mouse.up();
    const [point] = await Promise.all([
      nextFeedPoint(page),
      button(picker, 'Use this spot').click(),
    ]);
    assert.ok(point.lat > PORTO.lat + 0.02 && distanceKm(point, PORTO) < 5, JSON.stringify(point));
  });

  test('a row says when it is abroad or needs the town, and Enter takes the first at once', async () => {
    const page = await open({ user: ana, locale: 'pt-PT' });
    const picker = await openPicker(page);
    const search = picker.getByRole('searchbox');
    await search.fill('Winnipeg');
    await button(picker, /^Winnipeg/)
      .first()
      .getByText('In another country.')
      .waitFor();
    await search.fill('1070');
    await picker.getByText(/Please type the town/).waitFor();
    await search.fill('Sintra');
    await search.press('Enter');
    await button(page, /^Near Sintra/).waitFor();
  });

  test('a long map link works, and what does not says why', async () => {
    const page = await open({ user: ana });
    const picker = await openPicker(page);
    const search = picker.getByRole('searchbox');
    await search.fill('95, 10');
    await picker.getByText(/Give the latitude first/).waitFor();
    await search.fill('12 Main Street');
    await picker.getByText('No place found').waitFor();

    await search.fill(
      `https://www.google.com/maps/place/${'Torre+'.repeat(40)}/@41.1456,-8.6146,17z`,
    );
    const [point] = await Promise.all([nextFeedPoint(page), button(picker, /^Porto,/).click()]);
    assert.deepEqual(point, { lat: 41.1456, lng: -8.6146 });
  });

  test("with location granted, it looks near the device's position by name", async () => {
    const geolocation = { latitude: PORTO.lat, longitude: PORTO.lng };
    const page = await open({ user: ana, permissions: ['geolocation'], geolocation });
    await button(await openPicker(page), 'Use my current position').click();
    await button(page, /Near Porto/).waitFor();
    await card(page, 'Paula Porto').getByText('under 1 km').waitFor();
  });

  test('with location denied, it says so and a typed place works', async () => {
    const page = await open({ user: ana, permissions: [] });
    const picker = await openPicker(page);
    await button(picker, 'Use my current position').click();
    await picker
      .getByRole('alert')
      .getByText(/isn’t allowed to see your location/)
      .waitFor();
    await picker.getByRole('searchbox').fill('Springfield, IL');
    await button(picker, 'Springfield, Illinois, United States').click();
    await button(page, /Near Springfield/).waitFor();
  });
});

describe('a distance is from the place that the screen names', () => {
  const [nuno, marta, , paula] = trusted;

  async function openWithSaved(fields) {
    const user = await seekerWhoseFriendTrusts(server, [fields, paula]);
    const { id } = (await user.get('/feed')).items.find((item) => item.displayName === fields.name);
    await user.put(`/saved/${id}`, {});
    const page = await open({ user });
    await lookNear(page, 'oporto', /^Porto, Portugal/);
    await card(page, 'Paula Porto').getByText('under 1 km').waitFor();
    await eventually(async () => assert.ok(await isKept(page, '"savedAt"')));
    return page;
  }

  test("while looking elsewhere, Saved's list and map both measure from home", async () => {
    const page = await openWithSaved(marta);
    await openTab(page, 'Saved');
    await savedRow(page, 'Marta Middle').getByText('18 km').waitFor();
    await button(page, 'Show on the map').click();
    await button(map(page), /^Marta Middle/).click();
    const miniCard = page.getByRole('group', { name: 'Selected professional' });
    await miniCard.getByTestId('professional-card').getByText('18 km').waitFor();
    await miniCard.getByText('Covers this area').waitFor();
  });

  test('offline and looking elsewhere, a new save and a saved profile are measured anew', async () => {
    const page = await openWithSaved(nuno);
    await page.context().setOffline(true);
    await button(page, 'Save Paula Porto').click();
    await openTab(page, 'Saved');
    await savedRow(page, 'Paula Porto').getByText('270 km').waitFor();
    await page.getByRole('radio', { name: /distance|nearest/i }).click();
    const top = async (name) => (await savedRow(page, name).boundingBox()).y;
    await eventually(async () => assert.ok((await top('Nuno Near')) < (await top('Paula Porto'))));

    await savedRow(page, 'Nuno Near').getByText('Nuno Near').click();
    await page.getByText('270 km from Porto').waitFor();
    await page.getByText(/^Doesn’t cover this area · travels/).waitFor();
  });

  test("after a move on another device the map follows, and the old home's feeds are gone", async () => {
    const mover = await seekerWhoseFriendTrusts(server, [nuno, paula]);
    const page = await open({ user: mover, viewport: 'wide' });
    async function chooseRadius(name) {
      await (await openPicker(page)).getByRole('radio', { name }).click();
    }
    await chooseRadius(/^Within 5 km/);
    await listsOnly(page, ['Nuno Near']);
    await chooseRadius(/^Within 10 km/);
    await button(map(page), /^Nuno Near/).waitFor();

    await mover.patch('/me', { homeLat: PORTO.lat, homeLng: PORTO.lng, homeLabel: 'Porto' });
    await listsOnly(page, ['Paula Porto']);
    const boxOf = (locator) => locator.boundingBox();
    await eventually(async () => {
      const home = await boxOf(map(page).getByRole('img', { name: 'Distances start here' }));
      const pin = await boxOf(button(map(page), /^Paula Porto/));
      assert.ok(Math.hypot(home.x - pin.x, home.y - pin.y) < 3);
    });

    await cutOff(page);
    await visit(page);
    await listsOnly(page, ['Paula Porto']);
    await chooseRadius(/^Within 5 km/);
    await listsOnly(page, []);
  });
});
