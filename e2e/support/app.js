import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { after, afterEach } from 'node:test';
import { startTestServer } from '#server/testing/server.js';
import { openPage } from './pages.js';
import { discardProfile, emptyProfile, holdBrowser, releaseBrowser } from './profiles.js';

export { eventually } from '#server/testing/wait.js';
export { visit } from './pages.js';

// The files of a process use one address in turn, or the browser could keep nothing for the next.
let port;

/**
 * A real server and a browser for a test file. `open(options)` gives a page, which is closed
 * after the test; an uncaught error or a request to another host fails that test.
 */
export async function startApp(serverOptions) {
  const isBuilt = existsSync(new URL('../../web/index.html', import.meta.url));
  assert.ok(isBuilt, 'There is no web build. Run "npm run build" first.');

  // Another process may have taken the port meanwhile.
  const starting = startTestServer({ ...serverOptions, port }).catch(() =>
    startTestServer(serverOptions),
  );
  // Awaited alone, an earlier file's promise would make node:test give that file the hooks below.
  const [server, browser] = await Promise.all([starting, holdBrowser()]);
  port = new URL(server.url).port;
  const faults = [];
  const profiles = new Set();

  afterEach(async () => {
    const found = [...faults];
    await Promise.all([...profiles].map(discardProfile));
    profiles.clear();
    faults.length = 0;
    assert.deepEqual(found, []);
  });
  after(() => server.close().finally(() => releaseBrowser(browser)));

  function open({ profileIn = emptyProfile, ...options } = {}) {
    async function noted(...settings) {
      const profile = await profileIn(...settings);
      profiles.add(profile);
      return profile;
    }
    return openPage(browser, server.url, { profileIn: noted, ...options }, faults);
  }
  return { server, open };
}
