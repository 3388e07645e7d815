import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '#server/settings.js';
import { startTestServer } from '#server/testing/server.js';

test('the two link files and the oldest app come from settings', async (t) => {
  const server = await startTestServer({
    env: {
      APPLE_TEAM_ID: 'AB12CD34EF',
      ANDROID_CERT_SHA256: `${'ab'.repeat(32)}, ${Array(32).fill('0F').join(':')}`,
      OLDEST_APP_VERSION: '1.10.0',
    },
  });
  t.after(() => server.close());

  const { applinks } = await server.visitor.get('/.well-known/apple-app-site-association');
  const [{ appIDs, components }] = applinks.details;
  assert.deepEqual(appIDs, ['AB12CD34EF.app.goodword']);
  assert.ok(components.some((component) => component['/'] === '/claim/*'));

  const [{ target }] = await server.visitor.get('/.well-known/assetlinks.json');
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'app.goodword',
    sha256_cert_fingerprints: ['AB', '0F'].map((pair) => Array(32).fill(pair).join(':')),
  });
  assert.equal((await server.visitor.get('/config')).oldestApp, '1.10.0');
});

test('a mistyped one is named at the start', () => {
  for (const name of ['APPLE_TEAM_ID', 'ANDROID_CERT_SHA256', 'OLDEST_APP_VERSION', 'LEGAL_DIR']) {
    assert.throws(() => readSettings('real', { [name]: 'AB:CD' }), new RegExp(`${name}: must`));
  }
});
