// The harness fails any test whose page asks another host for anything.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, startApp } from './support/app.js';
import { button } from './support/controls.js';
import { card } from './support/discovery.js';
import { listsOnly, map, seekerWhoseFriendTrusts, trusted } from './support/portugal.js';

const { server, open } = await startApp();

const ana = await seekerWhoseFriendTrusts(server, trusted);
// The first look-up builds the index of places.
await ana.get('/places?q=Lisbon');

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
  const seeker = await seekerWhoseFriendTrusts(
    server,
    names.map((name) => ({ name })),
  );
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
  const seeker = await seekerWhoseFriendTrusts(server, [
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
