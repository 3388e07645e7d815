import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { strandedAccounts } from '#server/features/auth/stranded.js';
import { readSettings } from '#server/settings.js';
import { listenAs, say, startChat } from '#server/testing/chat.js';
import { uploadPhoto } from '#server/testing/files.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { removeFolder, scratchFolder } from '#server/testing/scratch.js';
import { startTestServer } from '#server/testing/server.js';
import { smsStandIn, smtpStandIn } from '#server/testing/stand-ins.js';
import { openGateways } from './index.js';
import { createMail } from './mail.js';

const [sms, smtp, folder] = [await smsStandIn(), await smtpStandIn(), await scratchFolder()];
after(() => Promise.all([sms.close(), smtp.close(), removeFolder(folder)]));

async function startReal(t, env, settings) {
  const server = await startTestServer({ mode: 'real', env, settings });
  t.after(() => server.close());
  return server;
}

const ask = async ({ visitor }, identifier) =>
  (await visitor.request('POST', '/auth/request-code', { identifier })).body.code ?? 'ok';

test('the console serves only a server with no other channel, and /config says what works', async (t) => {
  const printed = t.mock.method(console, 'error', () => {});
  for (const [env, signIn, answers] of [
    [sms.env, { kinds: ['phone'], onConsole: false }, ['ok', 'no_mail']],
    [smtp.env, { kinds: ['email'], onConsole: false }, ['no_texts', 'ok']],
    [{}, { kinds: ['phone', 'email'], onConsole: true }, ['ok', 'ok']],
  ]) {
    const server = await startReal(t, env);
    assert.deepEqual((await server.visitor.get('/config')).signIn, signIn);
    assert.deepEqual([await ask(server, newPhone()), await ask(server, newEmail())], answers);
    assert.equal(printed.mock.callCount(), signIn.onConsole ? 2 : 0);
    if (!signIn.onConsole) continue;
    const [, identifier, code] = printed.mock.calls[0].arguments[0].match(/for (\S+): (\d{6})$/);
    assert.ok((await server.visitor.post('/auth/verify', { identifier, code })).accessToken);
  }
});

test('a server that sends only mail signs no phone user out, and warns its operator', async (t) => {
  const server = await startReal(t, smtp.env, { fixedCode: '000000' });
  const identifier = newPhone();
  await ask(server, identifier);
  const { refreshToken } = await server.visitor.post('/auth/verify', {
    identifier,
    code: '000000',
  });
  server.context.settings.fixedCode = null;

  assert.equal(await ask(server, identifier), 'no_texts');
  assert.ok((await server.visitor.post('/auth/refresh', { refreshToken })).accessToken);
  assert.match((await strandedAccounts(server.context)).join(), /^[^,]+number: 1\..+SMS_URL\.$/);
});

test('a mail goes out over TLS, and only to a server whose certificate is trusted', async (t) => {
  const [keyFile, certFile] = ['key.pem', 'cert.pem'].map((name) => join(folder, name));
  const recipe =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...recipe.split(' '), '-keyout', keyFile, '-out', certFile], {
    stdio: 'ignore',
  });
  const [key, cert] = [await readFile(keyFile), await readFile(certFile, 'utf8')];

  for (const secure of [false, true]) {
    const relay = await smtpStandIn({ key, cert, secure });
    t.after(() => relay.close());
    const sendBy = (query) =>
      createMail(
        readSettings('real', {
          ...relay.env,
          SMTP_URL: `${relay.env.SMTP_URL}?requireTLS=true${query}`,
        }),
      ).send({ to: newEmail(), text: 'Hello' });
    await assert.rejects(sendBy(''), /self.signed certificate/);
    assert.equal(relay.logins, 0);
    await sendBy(`&tls.ca=${encodeURIComponent(cert)}`);
    assert.deepEqual([relay.logins, relay.sent.map(({ isEncrypted }) => isEncrypted)], [1, [true]]);
  }
});

test('smtp:// off loopback sends neither password nor mail without TLS, unless the URL says so', async () => {
  // The settings of a server elsewhere, with the stand-in put in its place.
  function sendBy(SMTP_URL) {
    const settings = readSettings('real', { ...smtp.env, SMTP_URL });
    settings.smtp.url = smtp.env.SMTP_URL;
    return createMail(settings).send({ to: newEmail(), text: 'Hello' });
  }
  const counts = () => [smtp.logins, smtp.sent.length];
  const before = counts();
  await assert.rejects(sendBy('smtp://mail.example'), { code: 'ETLS' });
  assert.deepEqual(counts(), before);
  await sendBy('smtp://mail.example?requireTLS=false');
  assert.equal(smtp.sent.length, before[1] + 1);
});

async function moduleWith(name, source) {
  await writeFile(join(folder, `${name}.mjs`), source);
  return { GATEWAYS_MODULE: join(folder, `${name}.mjs`) };
}

test("the operator's module replaces gateways, and banners outlive a push that hangs", async (t) => {
  const env = await moduleWith(
    'own',
    `export const calls = [];
     const note = (name, result) => (...args) => (calls.push(name), result(...args));
     export default async ({ builtIn }) => ({
       codeDelivery: { kinds: ['phone'], send: note('code', () => new Promise(() => {})) },
       push: { register() {}, notify: note('push', () => new Promise(() => {})) },
       receipts: { check: note('receipt', async () => null) },
       storage: new Proxy(builtIn.storage, { get: note('storage', Reflect.get) }),
     });`,
  );
  const server = await startReal(t, env, { fixedCode: '000000', sendDeadline: 50 });
  const { calls } = await import(pathToFileURL(env.GATEWAYS_MODULE));
  const { seeker, pro, conversation } = await startChat(server);
  const { heard } = await listenAs(t, server, pro);
  calls.length = 0;

  await uploadPhoto(seeker);
  await say(seeker, conversation, 'Are you free?');
  assert.equal((await heard('notification'))[0].text, 'Are you free?');
  await pro.request('POST', '/entitlements/verify', { receipt: 'any', platform: 'ios' });
  server.context.settings.fixedCode = null;
  t.mock.method(server.context.log, 'error', () => {});
  assert.equal(await ask(server, newPhone()), 'code_not_sent');
  assert.deepEqual([...new Set(calls)], ['storage', 'push', 'receipt', 'code']);
});

test('a module that is missing or incomplete stops the start, and says why', async () => {
  for (const [env, message] of [
    [{ GATEWAYS_MODULE: join(folder, 'missing.mjs') }, /^GATEWAYS_MODULE: Cannot find/],
    [await moduleWith('object', 'export default {}'), /must be a function/],
    [await moduleWith('typo', 'export default () => ({ sms: {} })'), /"sms" is none of/],
    [
      await moduleWith('half', 'export default () => ({ push: { notify() {} } })'),
      /lacks register/,
    ],
  ]) {
    await assert.rejects(openGateways(readSettings('real', env), console), { message });
  }
});

test('there is no reviewer unless both settings are given, and a wrong setting is named', () => {
  assert.equal(readSettings('real', {}).reviewer, undefined);
  const REVIEWER_ID = 'review@example.com';
  for (const [env, message] of [
    [{ REVIEWER_ID }, /needs REVIEWER_CODE/],
    [{ REVIEWER_ID, REVIEWER_CODE: '000000' }, /REVIEWER_CODE: must be hard to guess/],
    [{ REVIEWER_ID: '0151 234', REVIEWER_CODE: '481902' }, /REVIEWER_ID: must be/],
    [{ SMS_URL: 'gateway.example' }, /SMS_URL: must start/],
    [{ SMS_COUNTRIES: 'UK' }, /SMS_COUNTRIES: must be/],
  ]) {
    assert.throws(() => readSettings('real', env), { message });
  }
});
