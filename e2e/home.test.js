import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '#rules/time.js';
import { eventually, startApp } from './support/app.js';
import { button } from './support/controls.js';
import { isKept } from './support/device.js';
import { card, cards, listedNames, newTown, service } from './support/discovery.js';
import { visit } from './support/pages.js';

const { server, open } = await startApp();

const lists = (page, names) =>
  eventually(async () => assert.deepEqual(await listedNames(page), names));
const leads = (page, name) =>
  eventually(async () => assert.equal((await listedNames(page))[0], name));

test('Acceptance check 1: Empty start', async () => {
  const page = await open({ user: await newTown(server).resident('Nina New') });

  await button(page, /^Add people you trust/).waitFor();
  await button(page, 'Create a profile').waitFor();
  await page.getByRole('radio', { name: 'Local' }).click();
  await page.getByRole('radio', { name: 'Local', checked: true }).waitFor();

  await button(page, /^Add connections/).click();
  await page.waitForURL('**/circle');
});

test('cards say who recommends, are ranked by trust, and explain their rank', async () => {
  const town = newTown(server);
  const viewer = await town.resident('Vera');
  const ana = await town.friendOf(viewer, 'Ana');
  const ben = await town.friendOf(viewer, 'Ben', { home: town.north(200) });
  const [lea, leo] = [await town.resident('Lea'), await town.resident('Leo')];
  await town.recommended([lea], 'One Local');
  await town.recommended([lea, leo, viewer], 'Three Locals');
  const single = await town.professional('One Friend', {
    ...town.north(3),
    services: [service('Boiler', 200), service('Tap', 45)],
  });
  await server.recommend(ana, single, { text: 'Came at midnight.' });
  await town.recommended([ana, ben, lea], 'Two Friends');

  const page = await open({ user: viewer });
  await lists(page, ['Two Friends', 'One Friend']);
  assert.match(
    await card(page, 'One Friend').innerText(),
    /^Recommended by Ana\n.*Came at midnight.*One Friend.*€45.*Plumbing · 3 km.*Trust score 4/s,
  );
  await card(page, 'Two Friends')
    .getByText(/^Recommended by (Ana|Ben) and 1 other in your circle$/)
    .waitFor();

  await page.getByRole('radio', { name: 'Local' }).click();
  await lists(page, ['Two Friends', 'One Friend', 'Three Locals', 'One Local']);
  await card(page, 'Three Locals').getByText('Recommended by you and 2 locals').waitFor();
  await card(page, 'One Local').getByText('Recommended by 1 local', { exact: true }).waitFor();

  await button(page, 'Trust score 8. Why this rank: Two Friends').click();
  const sheet = page.getByRole('dialog', { name: 'Why this rank' });
  await sheet.getByText('Lea', { exact: true }).waitFor();
  const explanation = await sheet.innerText();
  assert.match(explanation, /2 × 3 = 6.*2 × 1 = 2.*8 points.*Rank can’t be bought/s);
  assert.deepEqual(explanation.match(/\+\d/g).sort(), ['+1', '+3', '+4']);
});

test("friends' faces on a card lead to everyone they trust", async () => {
  const town = newTown(server);
  const viewer = await town.resident('Vera');
  const [ana, ben] = [await town.friendOf(viewer, 'Ana'), await town.friendOf(viewer, 'Ben')];
  await town.recommended([ana], 'By Ana');
  await town.recommended([ana, ben], 'By Both');
  const page = await open({ user: viewer });

  await button(card(page, 'By Both'), 'See whom a friend trusts').click();
  await button(page.getByRole('dialog'), /^Ben/).click();
  await page.getByRole('heading', { name: 'Ben' }).waitFor();
  await lists(page, ['By Both']);
  await page.getByText(/^Ben · /).waitFor();
  await button(page, 'Back').click();

  await button(card(page, 'By Ana'), 'See whom Ana trusts').click();
  await page.getByRole('heading', { name: 'Ana' }).waitFor();
  // Her face on her own page adds nothing to go back through.
  await button(card(page, 'By Ana'), 'See whom Ana trusts').click();
  await button(card(page, 'By Both'), 'See whom a friend trusts').click();
  await button(page.getByRole('dialog'), /^Ben/).click();
  await page.getByRole('heading', { name: 'Ben' }).waitFor();
  await button(page, 'Back').click();
  await page.getByRole('heading', { name: 'Ana' }).waitFor();
  await button(page, 'Back').click();
  await page.getByRole('searchbox').waitFor();

  await card(page, 'By Ana').getByText('Recommended by Ana').click();
  await page.getByRole('heading', { name: 'By Ana' }).waitFor();
});

test('chips count the trusted, the grid holds every category, and empty feeds offer ways out', async () => {
  const town = newTown(server);
  const viewer = await town.resident('Vera');
  const [friend, local] = [await town.friendOf(viewer, 'Ana'), await town.resident('Lea')];
  await town.recommended([friend], 'Paula Pipes');
  await town.recommended([friend], 'Eli Sparks', { category: 'electrical' });
  await town.recommended([local], 'Mona Hands', { category: 'massage' });
  await town.recommended([local], 'Rolf Roofs', {
    category: 'roofing',
    ...town.north(40),
    radiusKm: 60,
  });

  const page = await open({ user: viewer });
  await page.getByRole('checkbox', { name: 'Electrical, 1 trusted' }).click();
  await lists(page, ['Eli Sparks']);

  async function pickFromGrid(name) {
    await button(page, 'All categories').click();
    const tiles = page.getByRole('dialog').getByRole('checkbox');
    await tiles.nth(25).waitFor();
    await tiles.filter({ hasText: name }).click();
  }
  await pickFromGrid('Massage');
  await page.getByText('None in your circle').waitFor();
  await button(page, '2 in other categories').waitFor();
  await button(page, '1 in Local').click();
  await lists(page, ['Mona Hands']);

  await pickFromGrid('Roofing');
  await button(page, '1 more within 50 km').click();
  await lists(page, ['Rolf Roofs']);
});

test('a long feed pages, keeps its place, and takes news without jumping', async () => {
  const town = newTown(server);
  const viewer = await town.resident('Vera');
  const [ana, ben] = [await town.friendOf(viewer, 'Ana'), await town.friendOf(viewer, 'Ben')];
  for (let km = 1; km <= 24; km += 1)
    await town.recommended([ana], `Plumber ${km}`, town.north(km));
  assert.ok((await viewer.get('/feed')).nextCursor);
  const page = await open({ user: viewer });
  const last = card(page, 'Plumber 24');
  await page.mouse.move(200, 500);
  await eventually(async () => {
    await page.mouse.wheel(0, 3000);
    assert.ok((await last.count()) === 1 && (await last.boundingBox()).y < 600);
  });
  await last.getByText('Plumber 24').click();
  await page.getByRole('heading', { name: 'Plumber 24' }).waitFor();
  await button(page, 'Back').click();
  await eventually(async () => assert.ok((await last.boundingBox()).y < 600));
  const place = await last.boundingBox();

  await town.recommended([ana, ben], 'New Favourite');
  await button(page, 'New recommendations').waitFor();
  assert.deepEqual(await last.boundingBox(), place);

  await button(page, 'New recommendations').click();
  await leads(page, 'New Favourite');

  // At the top and untouched, the list takes news by itself.
  await town.recommended([ana, ben, viewer], 'Newer Favourite');
  await leads(page, 'Newer Favourite');
});

test('one round of requests fills Home, and the last feed outlasts a failing server', async () => {
  const town = newTown(server);
  const viewer = await town.resident('Vera');
  await town.recommended([await town.friendOf(viewer, 'Ana')], 'Paula Pipes');
  const isFeed = (url) => url.pathname.startsWith('/feed');

  // As after signing in, the device holds the account but no feed.
  const page = await open({ user: viewer, before: (fresh) => fresh.route(isFeed, () => {}) });
  await eventually(async () => assert.ok(await isKept(page, 'Vera')));

  // Every call waits, so a feed that needed an earlier answer would never be asked for.
  const isCall = (url) => url.origin === server.url && !url.pathname.startsWith('/app');
  const waiting = [];
  await page.route(isCall, (route) => waiting.push(route));
  await visit(page);
  const urlOf = (route) => new URL(route.request().url());
  const feedPaths = () =>
    waiting
      .map(urlOf)
      .filter(isFeed)
      .map(({ pathname }) => pathname);
  const round = ['/feed', '/feed/overview', '/feed/referrals', '/feed/referrals/overview'];
  await eventually(() => assert.equal(feedPaths().length, round.length));
  await page.getByRole('progressbar').first().waitFor();
  await Promise.all(waiting.map((route) => route.continue()));
  await cards(page).waitFor();
  assert.deepEqual(feedPaths().sort(), round);
  await page.unrouteAll();

  await eventually(async () => assert.ok(await isKept(page, 'Paula Pipes')));
  await page.route(isFeed, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await button(page, 'Retry').waitFor();
  await lists(page, ['Paula Pipes']);

  await page.context().setOffline(true);
  await page.getByText('Offline').first().waitFor();
  await lists(page, ['Paula Pipes']);
});

test('coming back to Home shows what locals did meanwhile', async () => {
  const town = newTown(server);
  const page = await open({ user: await town.resident('Vera') });
  await page.getByRole('radio', { name: 'Local' }).click();
  await button(page, /^Add people you trust/).waitFor();
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByText('No chats yet').waitFor();

  await town.recommended([await town.resident('Lola')], 'Paula Pipes');
  // Long enough to be stale. The feed's own timer would take longer than this test waits.
  await page.evaluate((ahead) => {
    const { now } = Date;
    Date.now = () => now() + ahead;
  }, 20 * SECOND);
  await page.getByRole('tab', { name: 'Home' }).click();
  await lists(page, ['Paula Pipes']);
});

test('a professional sees a new recommendation as it arrives', async () => {
  const town = newTown(server);
  const paula = await town.professional('Paula Pipes');
  const page = await open({ user: paula });
  await button(page, /^Add people you trust/).waitFor();

  await server.recommend(await town.resident('Lola'), paula);
  await button(page, '1 in Local').waitFor();
});

test('away from home, an empty Local blames the distance only when no filter is the cause', async () => {
  const lisbon = await server.signUp({ name: 'Vera' });
  const porto = { lat: 41.15, lng: -8.61 };
  await server.recommend(
    lisbon,
    await server.signUpProfessional({ name: 'Paula Porto', ...porto }),
  );
  const page = await open({ user: lisbon });
  await page.getByRole('radio', { name: 'Local' }).click();
  await button(page, /^Near home/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('porto');
  await button(page.getByRole('dialog'), /^Porto, Portugal/)
    .first()
    .click();
  await lists(page, ['Paula Porto']);

  await button(page, 'All categories').click();
  await page.getByRole('dialog').getByRole('checkbox').filter({ hasText: 'Massage' }).click();
  await button(page, '1 in another category').click();
  await lists(page, ['Paula Porto']);
});
