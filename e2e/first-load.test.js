import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { anaWithSaved } from '#server/testing/saved.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

const SCRIPT_BUDGET = 600_000;
const laterScript = /deferred-screens/;

test('Home needs at most 600 kB of gzipped script, and the rest may arrive late', async () => {
  const { ana } = await anaWithSaved(server);
  const page = await open({ user: ana, route: null });
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  await page.route(laterScript, (route) => route.abort());
  await page.goto('/app/');
  await page.getByText('Eli Sparks').waitFor();

  let size = 0;
  for (const script of scripts) {
    assert.match(script.headers()['content-encoding'], /br|gzip/);
    assert.match(script.headers()['cache-control'], /immutable/);
    size += gzipSync(await script.body(), { level: 9 }).length;
  }
  assert.ok(size > 0 && size <= SCRIPT_BUDGET, `Home needs ${size} bytes of script`);

  await page.getByRole('tab', { name: 'Saved' }).click();
  const retry = page.getByRole('button', { name: 'Retry' });
  await retry.waitFor();
  await page.unroute(laterScript);
  await retry.click();
  await page.getByText('Knows our boiler').waitFor();
});
