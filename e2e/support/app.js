import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { after, afterEach } from 'node:test';
import { startTestServer } from '#server/testing/server.js';
import { launchBrowser } from './browser.js';
import { openPage } from './pages.js';

export { eventually } from '#server/testing/wait.js';
export { visit } from './pages.js';

/**
 * One real server and one browser for a test file. `open(options)` gives a page, which is closed
 * after the test; an uncaught error or a request to another host fails that test.
 */
export async function startApp(serverOptions) {
  const isBuilt = existsSync(new URL('../../web/index.html', import.meta.url));
  assert.ok(isBuilt, 'There is no web build. Run "npm run build" first.');

  const [server, browser] = await Promise.all([startTestServer(serverOptions), launchBrowser()]);
  const faults = [];

  afterEach(async () => {
    const found = [...faults];
    await Promise.all(browser.contexts().map((context) => context.close()));
    faults.length = 0;
    assert.deepEqual(found, []);
  });
  after(() => Promise.all([browser.close(), server.close()]));

  return { server, open: (options) => openPage(browser, server.url, options, faults) };
}
