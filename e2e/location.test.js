import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { distanceKm } from '#rules/distance.js';
import { LISBON } from '#server/testing/people.js';
import { eventually, startApp, visit } from './support/app.js';
import { cutOff, isKept } from './support/device.js';
import { openTab, savedRow } from './support/saved-screen.js';

const { server, open } = await startApp();

const PORTO = { lat: 41.15, lng: -8.61 };
const kmNorth = (km) => ({ lat: LISBON.lat + km / 111.2, lng: LISBON.lng });

async function seekerWhoseFriendTrusts(professionals) {
  const seeker = await server.signUp({ name: 'Ana' });
  const friend = await server.signUp({ name: 'Bea', home: PORTO });
  await server.connect(seeker, friend);
  for (const fields of professionals) {
    await server.recommend(friend, await server.signUpProfessional(fields));
  }
  return seeker;
}

const trusted = [
  { name: 'Nuno Near', ...kmNorth(3) },
  { name: 'Marta Middle', category: 'electrical', ...kmNorth(18) },
  { name: 'Mario Middle', category: 'massage', ...kmNorth(18.4) },
  { name: 'Paula Porto', ...PORTO },
];
const ana = await seekerWhoseFriendTrusts(trusted);
// The first look-up builds the index of places.
await ana.get('/places?q=Lisbon');

const button = (scope, name) => scope.getByRole('button', { name });
const map = (page) => page.getByRole('region', { name: 'Map' });
const card = (page, name) => page.getByTestId('professional-card').filter({ hasText: name });

const listsOnly = (page, names) =>
  eventually(async () => {
    const cards = await page.getByTestId('professional-card').allTextContents();
    const listed = cards.map((text) => trusted.find(({ name }) => text.includes(name)).name);
    assert.deepEqual(listed.sort(), [...names].sort());
  });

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
    const mover = await seekerWhoseFriendTrusts([trusted[1], trusted[3]]);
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
    const user = await seekerWhoseFriendTrusts([fields, paula]);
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
    const mover = await seekerWhoseFriendTrusts([nuno, paula]);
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

// The harness fails any test whose page asks another host for anything.
describe('the map', () => {
  test('a cluster zooms in, and a pin opens a mini card and then the profile', async () => {
    const page = await open({ user: ana });
    await card(page, 'Nuno Near').waitFor();
    assert.equal(await page.evaluate(() => window.L), undefined, 'Leaflet waits for the first map');
    await button(page, 'Show map').click();
    // It opens on the three around Lisbon, not on the whole way to Porto.
    await map(page).getByText('Nuno Near', { exact: true }).waitFor();
    await map(page).getByText('Home', { exact: true }).waitFor();
    await button(page, '1 more outside this view. Show all').click();
    await map(page).getByText('Coimbra').waitFor();
    // Both lie under a marker, and are named beside it.
    await map(page).getByText('Lisbon', { exact: true }).waitFor();
    await map(page).getByText('Porto', { exact: true }).waitFor();

    await button(map(page), '3 professionals, with picks from your circle').click();
    await button(map(page), 'Nuno Near, Plumbing, recommended in your circle').click();
    const miniCard = page.getByRole('group', { name: 'Selected professional' });
    await miniCard.getByText('Recommended by Bea').click();
    await page.getByRole('heading', { name: 'Nuno Near' }).waitFor();

    await page.goBack();
    await button(page, 'Close the card').click();
    await button(page, 'Recentre the map').click();
    await button(page, /outside this view/).click();
    await button(map(page), /^Paula Porto/).press('Enter');
    await miniCard.getByText('Paula Porto').waitFor();
  });

  test('on a small phone it fills the screen, and the chosen pin stays in view', async () => {
    const page = await open({ user: ana, viewport: { width: 320, height: 568 } });
    await button(page, 'Show map').click();
    const pin = button(map(page), /^Nuno Near, /);
    await pin.click();
    const frame = await map(page).boundingBox();
    assert.deepEqual([frame.width, frame.y + frame.height], [320, 568]);
    const miniCard = page.getByTestId('professional-card');
    await eventually(async () => {
      const [{ y, height }, below] = [await pin.boundingBox(), await miniCard.boundingBox()];
      assert.ok(y >= frame.y && y + height <= below.y, `${y} to ${y + height}`);
    });
  });

  test('on a wide screen it stands beside the list and follows its filters', async () => {
    const page = await open({ user: ana, viewport: 'wide' });
    await button(map(page), /^Nuno Near/).waitFor();
    await page.getByRole('searchbox').fill('electrician');
    await listsOnly(page, ['Marta Middle']);
    await button(map(page), /^Marta Middle, Electrical/).waitFor();
    assert.equal(await button(map(page), /in your circle|from your circle/).count(), 1);
    await map(page).getByText('10 km').waitFor();
  });

  test("each of 30 professionals at one town's centre can be opened", async () => {
    const names = Array.from({ length: 30 }, (_, at) => `Centre ${at + 10}`);
    const seeker = await seekerWhoseFriendTrusts(names.map((name) => ({ name })));
    const page = await open({ user: seeker });
    await button(page, 'Show map').click();
    await button(map(page), /^30 professionals/).click();
    const list = page.getByRole('dialog', { name: '30 professionals here' });
    await eventually(async () =>
      assert.deepEqual((await list.getByText(/^Centre \d+$/).allTextContents()).sort(), names),
    );
    await button(list, /Centre 39/).click();
    await page.getByRole('heading', { name: 'Centre 39' }).waitFor();
  });

  test('pins on both sides of longitude 180 are in one view', async () => {
    const seeker = await seekerWhoseFriendTrusts([
      { name: 'Wes West', lat: -16.8, lng: 179.9 },
      { name: 'Eve East', lat: -16.8, lng: -179.9 },
    ]);
    await seeker.patch('/me', { homeLat: -16.8, homeLng: -179.95, homeLabel: 'Taveuni, Fiji' });
    const page = await open({ user: seeker, viewport: 'wide' });
    const frame = await map(page).boundingBox();
    const west = await button(map(page), /^Wes West/).boundingBox();
    const east = await button(map(page), /^Eve East/).boundingBox();
    assert.ok(frame.x < west.x && west.x + 200 < east.x && east.x < frame.x + frame.width);
  });

  test('where pins are capped it says so, and a closer view asks for its own', async () => {
    // The real cap takes over 500 professionals, so it is lowered on the way to the app.
    const capAtTwo = (page) =>
      page.route(/\/feed\/pins/, async (route) => {
        const { items } = await ana.get(`/feed/pins${new URL(route.request().url()).search}`);
        await route.fulfill({ json: { items: items.slice(0, 2), capped: items.length > 2 } });
      });
    const page = await open({ user: ana, viewport: 'wide', before: capAtTwo });
    await map(page).getByText('Showing the 2 most trusted. Zoom in for more.').waitFor();

    // Mario, third by rank, works next door to Marta.
    const { x, y } = await button(map(page), /^Marta Middle/).boundingBox();
    await page.mouse.move(x + 24, y + 24);
    await page.mouse.wheel(0, -2000);
    await button(map(page), /^Mario Middle/).waitFor();
    assert.equal(
      await map(page)
        .getByText(/most trusted/)
        .count(),
      0,
    );
  });

  test("the map button opens the professional's spot in a new tab", async () => {
    const page = await open({ user: ana });
    await page.evaluate(() => {
      window.open = (...request) => (window.opened = request);
    });
    await card(page, 'Paula Porto').getByText('Paula Porto').click();
    await page.getByRole('heading', { name: 'Paula Porto' }).waitFor();
    await button(page, /\bmaps?\b/i).click();
    const [address, target] = await page.evaluate(() => window.opened);
    assert.match(address, /^https:\/\/www\.openstreetmap\.org\/\?mlat=41\.150*&mlon=-8\.610*#/);
    assert.equal(target, '_blank');
  });
});
