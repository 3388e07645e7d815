import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings, settingDescriptions } from './settings.js';
import { runCommand } from './testing/process.js';
import { freePort } from './testing/wait.js';
import { removeFolder, scratchFolder } from './testing/scratch.js';

test('a demo that the network can reach has a random code, and rate limits', () => {
  assert.equal(readSettings('demo', {}).fixedCode, '000000');
  const openings = [
    { HOST: '0.0.0.0' },
    { HOST: '::' },
    { HOST: '192.168.1.9' },
    { PUBLIC_URL: 'https://demo.example' },
    { TRUSTED_PROXIES: '127.0.0.1' },
  ];
  for (const env of openings) {
    const runs = Array.from({ length: 5 }, () => readSettings('demo', env));
    assert.ok(new Set(runs.map(({ fixedCode }) => fixedCode)).size > 1, JSON.stringify(env));
    assert.ok(runs[0].rateLimits);
  }
});

test('no setting gives a real server a fixed code, or a test server the network', () => {
  const real = readSettings('real', { NODE_ENV: 'test', MODE: 'demo' });
  assert.deepEqual([real.fixedCode, real.rateLimits, real.host], [null, true, '127.0.0.1']);
  assert.throws(() => readSettings('test', { HOST: '0.0.0.0' }), /loopback only/);
  assert.equal(readSettings('demo', { DATABASE_URL: 'postgres:///real' }).databaseUrl, undefined);
});

test('a wrong setting is named', () => {
  const wrong = {
    PORT: 'eighty',
    PUBLIC_URL: 'goodword.example',
    DATABASE_URL: 'mysql://db',
    TRUSTED_PROXIES: 'true',
    SMTP_URL: 'smtp://mail.example',
  };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(() => readSettings('real', { [name]: value }), new RegExp(name));
  }
});

test('a database that is not there gives one clear line, without its password', async (t) => {
  const DATA_DIR = await scratchFolder();
  t.after(() => removeFolder(DATA_DIR));
  const DATABASE_URL = `postgres://goodword:hunter2@127.0.0.1:${await freePort()}/goodword`;
  const { code, stderr } = await runCommand(['serve'], { DATA_DIR, DATABASE_URL });
  assert.equal(code, 1);
  assert.match(stderr, /^The database did not answer .* Check DATABASE_URL.*\n$/);
  assert.doesNotMatch(stderr, /hunter2/);
});

test('--help explains every command and setting', async () => {
  const { stdout } = await runCommand(['--help']);
  const commands = ['serve', 'demo', 'backup', 'restore', 'reports'];
  for (const name of [...commands, ...settingDescriptions.map((setting) => setting.name)]) {
    assert.match(stdout, new RegExp(`^  ${name} .*\\w{4}`, 'm'));
  }
});

test('a range of proxies that would let every client name its own address is refused', () => {
  for (const TRUSTED_PROXIES of ['0.0.0.0/0', '10.0.0.1, ::/0']) {
    assert.throws(() => readSettings('real', { TRUSTED_PROXIES }), /must not trust every address/);
  }
});

test('behind https, a proxy on loopback is trusted, and any other must be named', () => {
  const proxies = (env) =>
    readSettings('real', { PUBLIC_URL: 'https://goodword.example', ...env }).trustedProxies;
  assert.deepEqual(proxies({}), ['127.0.0.0/8', '::1']);
  assert.throws(() => proxies({ HOST: '0.0.0.0' }), /Set TRUSTED_PROXIES/);
  assert.deepEqual(proxies({ HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.7' }), ['10.0.0.7']);
  assert.equal(proxies({ PUBLIC_URL: 'http://goodword.example' }), undefined);
});
