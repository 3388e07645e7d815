import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { colors } from '#rules/tokens.js';
import { anaWithSaved } from '#server/testing/saved.js';
import { eventually, startApp, visit } from './support/app.js';
import { card } from './support/discovery.js';

const { server, open } = await startApp();

const SCRIPT_BUDGET = 500_000;
const laterScript = /deferred-screens|socket-library/;
const tab = (page, name) => page.getByRole('tab', { name });

const { ana } = await anaWithSaved(server);

// German is the larger case, as it comes on top of English.
test('Home needs at most 500 kB of gzipped script, and the rest may arrive late', async () => {
  const page = await open({ user: ana, route: null, language: 'de' });
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  let sockets = 0;
  page.on('websocket', () => (sockets += 1));
  await page.route(laterScript, (route) => route.abort());
  await page.goto('/app/');
  await card(page, 'Eli Sparks').waitFor();

  let size = 0;
  for (const script of scripts) {
    assert.match(script.headers()['content-encoding'], /br|gzip/);
    assert.match(script.headers()['cache-control'], /immutable/);
    size += gzipSync(await script.body(), { level: 9 }).length;
  }
  assert.ok(size > 0 && size <= SCRIPT_BUDGET, `Home needs ${size} bytes of script`);

  await tab(page, 'Gemerkt').click();
  const retry = page.getByRole('button', { name: 'Erneut versuchen' });
  await retry.waitFor();
  await page.unroute(laterScript);
  await retry.click();
  await page.getByText('Knows our boiler').waitFor();
  await eventually(() => assert.ok(sockets > 0));
});

test('English stands in until German can be fetched, which then works offline', async () => {
  const page = await open({ user: ana, route: null, language: 'de', serviceWorkers: 'allow' });
  const notFirstScript = /\/index-\w+\.js/;
  await page.route(notFirstScript, (route) => route.abort());
  await visit(page);
  await tab(page, 'Saved').waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.unroute(notFirstScript);
  await page.context().setOffline(true);
  await visit(page);
  await tab(page, 'Gemerkt').waitFor();
});

const rgb = (hex) =>
  `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;

// Chromium drops the change event of a media query that is read just after a switch. A busy app
// may do so at any moment, so every query that it reads more than once is read without pause.
function keepReadingQueries() {
  const { get: read } = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches');
  const reads = new Map();
  Object.defineProperty(MediaQueryList.prototype, 'matches', {
    get() {
      reads.set(this, (reads.get(this) ?? 0) + 1);
      return read.call(this);
    },
  });
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    reads.forEach((count, query) => count > 1 && read.call(query));
    port2.postMessage(null);
  };
  window.startReading = () => port2.postMessage(null);
}

test('icons are in the font that was cut for the web, and follow the system into dark mode', async () => {
  const before = (page) => page.addInitScript(keepReadingQueries);
  const page = await open({ user: ana, colorScheme: 'light', before });
  await card(page, 'Eli Sparks').waitFor();
  const icons = () =>
    page
      .locator('[style*=ionicons]')
      .evaluateAll((all) => all.map((icon) => [icon.textContent, getComputedStyle(icon).color]));
  await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
  const drawn = await icons();
  assert.ok(drawn.length > 10);
  assert.deepEqual(
    drawn.filter(([glyph]) => !/^\p{Private_Use}$/u.test(glyph)),
    [],
  );

  await page.evaluate(() => window.startReading());
  for (const colorScheme of ['dark', 'light', 'dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const palette = Object.values(colors[colorScheme]).map(rgb);
    await eventually(async () => {
      assert.deepEqual(
        (await icons()).filter(([, color]) => !palette.includes(color)),
        [],
      );
    });
  }
});
