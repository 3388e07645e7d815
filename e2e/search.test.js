import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, startApp, visit } from './support/app.js';
import { button } from './support/controls.js';
import { isKept } from './support/device.js';
import { card, cards, listedNames, newTown, service } from './support/discovery.js';

const { server, open } = await startApp();

const town = newTown(server);
const viewer = await town.resident('Vera');
const [ana, ben] = [await town.friendOf(viewer, 'Ana'), await town.friendOf(viewer, 'Ben')];
await town.recommended([ana, ben], 'Paula Pipes');
await town.recommended([ana], 'Jörg Müller', {
  ...town.north(1),
  bio: 'Trained in Tromsø and Łódź.',
  services: [service('Plumber on call', 80)],
});
const electrician = await town.professional('Eli Sparks', {
  ...town.north(2),
  category: 'electrical',
  services: [service('Sauna wiring', 300)],
});
await server.recommend(ana, electrician, { text: 'Rescued our narrowboat.' });
const outOfReach = await town.resident('Stranger', { home: town.north(300) });
await server.recommend(outOfReach, electrician, { text: 'Wired our zeppelin.' });

const searchBox = (page) => page.getByRole('searchbox', { name: 'Search' });

async function finds(page, query, names) {
  const answered = page.waitForResponse((response) => {
    const { pathname, searchParams } = new URL(response.url());
    return pathname === '/feed' && searchParams.get('q') === query;
  });
  await searchBox(page).fill(query);
  assert.equal((await answered).status(), 200);
  await page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
  await eventually(async () => assert.deepEqual(await listedNames(page), names, query));
}

test('a burst pipe leads to a conversation with a trusted plumber in three taps', async () => {
  const page = await open({ user: viewer, hasTouch: true });

  await searchBox(page).tap();
  await page.keyboard.type('burst pipe');
  await button(page, 'Remove Plumbing').waitFor();
  assert.deepEqual(await listedNames(page), ['Paula Pipes', 'Jörg Müller']);

  await card(page, 'Paula Pipes').tap();
  await page
    .getByRole('main')
    .last()
    .getByText(/Recommended by (Ana|Ben) and 1 other in your circle/)
    .waitFor();

  await button(page, 'Message').tap();
  await page.waitForURL('**/chat/**');
});

test('search forgives, shows what matched, never reorders, and keeps to what the viewer may see', async () => {
  const page = await open({ user: viewer });
  await cards(page).first().waitFor();

  await finds(page, 'plumer', ['Paula Pipes', 'Jörg Müller']);
  await finds(page, 'MUELLER jorg', ['Jörg Müller']);
  await finds(page, 'Sicherung fliegt raus', ['Eli Sparks']);
  await finds(page, 'lodz', ['Jörg Müller']);
  await cards(page).getByText('About: Trained in Tromsø and Łódź.').waitFor();
  await finds(page, 'sauna', ['Eli Sparks']);
  await cards(page).getByText('Offers: Sauna wiring').waitFor();
  await cards(page).getByText('Rescued our narrowboat.').waitFor();
  await finds(page, 'narrowb', ['Eli Sparks']);
  await cards(page).getByText('narrowboat', { exact: true }).waitFor();
  await finds(page, 'zeppelin', []);
  await finds(page, "%_'\\ zzz 🔧", []);
  await button(page, 'Find someone by name').waitFor();
});

test('chips show how a search was read, and take it apart', async () => {
  // The list of towns takes seconds to load, once.
  await viewer.get('/places?q=Cork');
  const page = await open({ user: viewer });
  const lists = (names) => eventually(async () => assert.deepEqual(await listedNames(page), names));

  await finds(page, 'plumber Jörg', ['Jörg Müller']);
  await button(page, 'Remove Jörg').waitFor();
  await button(page, '1 more in Plumbing').click();
  await lists(['Paula Pipes', 'Jörg Müller']);

  await finds(page, 'plumber in Cork', []);
  await button(page, 'Remove Cork').click();
  await lists(['Paula Pipes', 'Jörg Müller']);
  await button(page, 'Remove Plumbing').click();
  await lists(['Paula Pipes', 'Jörg Müller', 'Eli Sparks']);
  assert.equal(await searchBox(page).inputValue(), '');
});

test('a category that the app has never heard of gets its name from the server', async () => {
  const page = await open({ user: viewer });
  const rewrite = (path, change) =>
    page.route(
      (url) => url.pathname === path,
      async (route) => route.fulfill({ json: change(await (await route.fetch()).json()) }),
    );
  const names = { en: 'Swimming pools', de: 'Poolpflege' };
  await rewrite('/categories', (all) => ({
    ...all,
    items: [...all.items, { ...all.items[0], id: 'pools', names }],
  }));
  await rewrite('/feed', (feed) => ({
    ...feed,
    items: feed.items.map((item) => ({ ...item, otherCategories: ['pools'] })),
  }));
  await searchBox(page).fill('Paula');
  await cards(page)
    .getByText(/Plumbing, (Swimming pools|Pools)/)
    .waitFor();
  await page.reload();
  await cards(page)
    .getByText(/Plumbing, Swimming pools/)
    .first()
    .waitFor();
});

test('a name that nobody recommends leads to the profile, not to the Recommend sheet', async () => {
  await server.signUpProfessional({ name: 'Xaver Unsung' });
  const page = await open({ user: viewer });
  await finds(page, 'xaver', []);
  await button(page, 'Find someone by name').click();
  await button(page, /^Xaver Unsung/).click();

  await button(page, 'Request quote').click({ trial: true });
  assert.equal(await page.getByRole('dialog').count(), 0);
});

test('a slow reply never replaces a newer one', async () => {
  const page = await open({ user: viewer });
  const slow = [];
  await page.route(
    (url) => url.searchParams.get('q') === 'electrician',
    (route) => slow.push(route),
  );

  await searchBox(page).fill('electrician');
  await eventually(() => assert.ok(slow.length > 0));
  await finds(page, 'Paula', ['Paula Pipes']);

  await Promise.allSettled(slow.map((route) => route.continue()));
  await page.evaluate(() => fetch('/health'));
  assert.deepEqual(await listedNames(page), ['Paula Pipes']);
});

test('recent searches are kept on the device, and can be cleared', async () => {
  const page = await open({ user: viewer });
  await searchBox(page).click();
  await button(page, 'Leaking tap').waitFor();
  await finds(page, 'sauna', ['Eli Sparks']);
  await searchBox(page).press('Enter');
  await eventually(async () => assert.ok(await isKept(page, '["sauna"]')));

  await visit(page);
  await searchBox(page).click();
  await button(page, 'sauna').click();
  await cards(page).getByText('Offers: Sauna wiring').waitFor();

  await searchBox(page).fill('');
  await button(page, 'Clear history').click();
  await button(page, 'Leaking tap').waitFor();
});
