import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '#rules/time.js';
import { createLog } from '#server/log.js';
import { apiClient } from '#server/testing/client.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';
import { smsStandIn, smtpStandIn } from '#server/testing/stand-ins.js';

const [sms, smtp] = [await smsStandIn(), await smtpStandIn()];
const reviewer = { identifier: 'review@example.com', code: '481902' };
const server = await startTestServer({
  mode: 'real',
  replacements: { log: createLog('silent') },
  env: {
    ...sms.env,
    ...smtp.env,
    SMS_COUNTRIES: 'de, GB',
    SMS_DAILY_LIMIT: '70',
    TRUSTED_PROXIES: '127.0.0.1',
    REVIEWER_ID: ' Review@Example.com',
    REVIEWER_CODE: reviewer.code,
  },
});
after(async () => {
  await server.close();
  for (const gateway of [sms, smtp]) gateway.close();
});
test.beforeEach(() => server.clock.advance(DAY));

/** A caller behind the proxy. Each call gives the error's code, or 'ok'. */
function callerAt(host) {
  const headers = { 'x-forwarded-for': `192.0.2.${host}` };
  const call = async (path, body) =>
    (await server.visitor.request('POST', path, body, headers)).body.code ?? 'ok';
  return {
    ask: (identifier) => call('/auth/request-code', { identifier }),
    verify: (identifier, code) => call('/auth/verify', { identifier, code }),
  };
}
const [ana, mallory] = [callerAt(1), callerAt(2)];
const otherThan = (...codes) => ['111111', '222222', '333333'].find((one) => !codes.includes(one));

test('a code reaches a phone, to sign in and to add a number', async () => {
  assert.equal(await ana.ask('+44 7400 123456'), 'ok');
  const text = `Your Goodword code is ${sms.lastCode()}. It works once, for 10 minutes.`;
  assert.deepEqual(sms.sent.at(-1), { to: '+447400123456', text });
  assert.equal(await ana.verify('+447400123456', sms.lastCode()), 'ok');

  const [identifier, phone] = [newEmail(), newPhone()];
  await ana.ask(identifier);
  const session = await server.visitor.post('/auth/verify', { identifier, code: smtp.lastCode() });
  const user = apiClient(server.url, () => session.accessToken);
  await user.post('/me/phone/request-code', { phone });
  assert.ok((await user.post('/me/phone/verify', { phone, code: sms.lastCode() })).phoneVerified);
});

for (const [name, gateway, newIdentifier, failures] of [
  ['text', sms, newPhone, ['refuse', 'redirect', 'hang']],
  ['mail', smtp, newEmail, ['refuse', 'hang']],
]) {
  test(`a ${name} that fails or hangs is free, and leaves the code that arrived`, async () => {
    const identifier = newIdentifier();
    await ana.ask(identifier);
    const arrived = gateway.lastCode();
    const { settings } = server.context;
    const { sendDeadline } = settings;
    settings.sendDeadline = 300;
    for (gateway.behaviour of [...failures, ...Array(6).fill('refuse')]) {
      assert.equal(await ana.ask(identifier), 'code_not_sent', gateway.behaviour);
    }
    settings.sendDeadline = sendDeadline;
    gateway.behaviour = 'succeed';

    assert.equal(await ana.verify(identifier, arrived), 'ok');
    for (let sent = 1; sent < 5; sent += 1) assert.equal(await ana.ask(identifier), 'ok');
    assert.equal(await ana.ask(identifier), 'too_many_codes');
  });
}

test('texts go only to the allowed countries, and up to a daily cap that no one address can use up', async () => {
  const before = sms.sent.length;
  for (const number of ['+33612345678', '+881612345678']) {
    assert.equal(await ana.ask(number), 'country_not_served');
  }
  for (let host = 1; host <= 10; host += 1) {
    const { ask } = callerAt(host);
    const answers = await Promise.all(Array.from({ length: 8 }, () => ask(newPhone())));
    assert.deepEqual(answers.sort(), [...Array(7).fill('ok'), 'too_many_texts']);
  }
  assert.equal(await callerAt(11).ask(newPhone()), 'too_many_texts');
  assert.equal(sms.sent.length - before, 70);
  assert.equal(await ana.ask(newEmail()), 'ok');
  server.clock.advance(DAY);
  assert.equal(await ana.ask(newPhone()), 'ok');
});

test("one address can neither lock a person out, nor replace or wear out the person's code", async () => {
  const identifier = newPhone();
  await ana.ask(identifier);
  const own = sms.lastCode();
  for (let guess = 0; guess < 8; guess += 1) await mallory.verify(identifier, otherThan(own));
  while ((await mallory.ask(identifier)) === 'ok') {
    const wrong = otherThan(own, sms.lastCode());
    for (let guess = 0; guess < 5; guess += 1) await mallory.verify(identifier, wrong);
  }
  assert.equal(await mallory.verify(identifier, own), 'too_many_wrong_codes');

  assert.equal(await ana.verify(identifier, own), 'ok');
  assert.equal(await ana.ask(identifier), 'ok');
  assert.equal(await ana.verify(identifier, sms.lastCode()), 'ok');
});

test('eight addresses that use up all they may still leave a person a code and a typo', async () => {
  const identifier = newPhone();
  for (let host = 30; host < 38; host += 1) {
    const { ask, verify } = callerAt(host);
    while ((await ask(identifier)) === 'ok') {
      const wrong = otherThan(sms.lastCode());
      for (let guess = 0; guess < 5; guess += 1) await verify(identifier, wrong);
    }
  }
  assert.equal(await ana.ask(identifier), 'ok');
  assert.equal(await ana.verify(identifier, otherThan(sms.lastCode())), 'code_wrong');
  assert.equal(await ana.verify(identifier, sms.lastCode()), 'ok');
});

test('a code works from another network, and many addresses together get 50 guesses a day', async () => {
  const identifier = newPhone();
  await ana.ask(identifier);
  assert.equal(await callerAt(3).verify(identifier, sms.lastCode()), 'ok');

  const answers = [];
  for (let host = 10; host < 26; host += 1) {
    server.clock.advance(HOUR);
    const { ask, verify } = callerAt(host);
    await ask(identifier);
    const wrong = otherThan(sms.lastCode());
    for (let guess = 0; guess < 5; guess += 1) answers.push(await verify(identifier, wrong));
  }
  assert.equal(answers.filter((answer) => answer === 'code_wrong').length, 50);
  assert.equal(answers.at(-1), 'too_many_wrong_codes');
});

test("the reviewers' code signs in their account alone, and nothing is sent", async () => {
  const before = smtp.sent.length;
  for (let visit = 0; visit < 2; visit += 1) {
    assert.equal(await ana.ask(reviewer.identifier), 'ok');
    assert.equal(await ana.verify(reviewer.identifier, '000000'), 'code_wrong');
    assert.equal(await ana.verify(reviewer.identifier, reviewer.code), 'ok');
  }
  assert.equal(smtp.sent.length, before);
  await ana.ask('review+1@example.com');
  const expected = smtp.lastCode() === reviewer.code ? 'ok' : 'code_wrong';
  assert.equal(await ana.verify('review+1@example.com', reviewer.code), expected);
});
