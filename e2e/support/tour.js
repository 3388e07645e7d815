import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { eventually } from '#server/testing/wait.js';
import { drawn, navigate, settled, visit } from './pages.js';
import { discardProfile } from './profiles.js';

/** Matches the start of the text at "namespace:key". A label with no namespace is the text itself. */
function wording(label, language) {
  const [namespace, key] = label.split(':');
  const file = new URL(
    `../../mobile/assets/locales/${language}/${namespace}.json`,
    import.meta.url,
  );
  const text = key
    ? key.split('.').reduce((texts, part) => texts[part], JSON.parse(readFileSync(file)))
    : label;
  const literal = text.replace(/[.*+?^$()[\]|\\]/g, '\\$&');
  return new RegExp(`^${literal.replace(/{{\w+}}/g, '.+')}`);
}

/** Gives a wait that ends when the page has had all its answers from the server, and shows them. */
function watchLoading(page) {
  const pending = new Set();
  // The app never reads the answer to its probe, so that request never finishes.
  const counts = (request) =>
    request.resourceType() === 'fetch' && !request.url().endsWith('/health');
  page.on('request', (request) => counts(request) && pending.add(request));
  for (const end of ['requestfinished', 'requestfailed']) {
    page.on(end, (request) => pending.delete(request));
  }
  return async () => {
    do {
      await eventually(() =>
        assert.deepEqual(
          [...pending].map((request) => request.url()),
          [],
        ),
      );
      await settled(page);
      await drawn(page);
    } while (pending.size > 0);
  };
}

const sheetsOn = (page) => page.locator('[aria-modal=true]');

async function closeSheets(page) {
  for (let open = await sheetsOn(page).count(); open > 0; open -= 1) {
    await page.keyboard.press('Escape');
    await sheetsOn(page)
      .nth(open - 1)
      .waitFor({ state: 'detached' });
  }
}

async function openSheet(page, name) {
  const scope = (await sheetsOn(page).count()) > 0 ? sheetsOn(page).last() : page;
  const opener = scope
    .getByRole('button', { name })
    .or(scope.getByRole('switch', { name }))
    .first();
  await opener.focus();
  await page.keyboard.press('Enter');
  await page.waitForFunction(() => document.activeElement.closest('[aria-modal=true]'));
}

/**
 * Walks through the screens, sheets and pages of `everyScreen`, loading the app once for each
 * person, and gives all that `inspect(page)` finds. `prepare(page)` runs after each such load.
 */
export async function tour(open, { visits, pages }, { prepare, ...options }, inspect) {
  const found = [];
  async function stopAt(page, place) {
    found.push(...(await inspect(page)).map((fault) => `${place}: ${fault}`));
  }

  for (const { user, routes, sheets = {} } of visits) {
    const page = await open({ user, route: null, ...options });
    const loaded = watchLoading(page);
    await visit(page, routes[0]);
    await prepare?.(page);
    for (const route of routes) {
      if (route !== routes[0]) await navigate(page, route);
      await page.getByRole('main').or(sheetsOn(page)).first().waitFor();
      await loaded();
      await stopAt(page, route);
      await closeSheets(page);
      for (const labels of sheets[route] ?? []) {
        for (const label of labels) {
          await openSheet(page, wording(label, options.language));
          await loaded();
          await stopAt(page, `${route} ${label}`);
        }
        await closeSheets(page);
      }
    }
    await discardProfile(page.context());
  }

  const visitor = await open({ route: null, ...options });
  for (const path of pages) {
    await visitor.goto(path);
    await stopAt(visitor, path);
  }
  return found;
}
