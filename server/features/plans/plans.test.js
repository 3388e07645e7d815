import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PLUS_PRODUCT_ID } from '#rules/plans.js';
import { DAY, later } from '#rules/time.js';
import { apiClient } from '#server/testing/client.js';
import { startTestServer } from '#server/testing/server.js';
import { newEmail } from '#server/testing/people.js';
import { redeemReceipt } from './entitlements.js';

const server = await startTestServer();
after(() => server.close());

const redeem = (person, receipt, platform = 'ios') =>
  person.request('POST', '/entitlements/verify', { receipt, platform });

test('a receipt gives Plus for 30 days, and then lapses by itself', async () => {
  const pro = await server.signUpProfessional();
  assert.deepEqual(await pro.get('/me/plan'), {
    tier: 'free',
    expiresAt: null,
    purchasesAvailable: true,
  });

  const { body } = await redeem(pro, 'test-month');
  const { expiresAt } = body;
  assert.deepEqual(body, {
    userId: pro.id,
    productId: PLUS_PRODUCT_ID,
    platform: 'ios',
    expiresAt,
    active: true,
  });
  server.clock.advance(29 * DAY);
  const { tier, tierExpiresAt } = await pro.get('/me/professional');
  assert.deepEqual([tier, tierExpiresAt], ['plus', expiresAt]);
  server.clock.advance(DAY);
  assert.equal((await pro.get('/me/plan')).tier, 'free');
});

test('a receipt sent again adds no time, even after the lapse', async () => {
  const pro = await server.signUp();
  const first = await redeem(pro, 'test-again');
  server.clock.advance(10 * DAY);
  assert.deepEqual((await redeem(pro, 'test-again')).body, first.body);
  server.clock.advance(25 * DAY);
  assert.deepEqual((await redeem(pro, 'test-again', 'android')).body, {
    ...first.body,
    active: false,
  });
});

test('a receipt serves one account, even when two send it at once', async () => {
  const people = [await server.signUp(), await server.signUp()];
  const answers = await Promise.all(people.map((person) => redeem(person, 'test-shared')));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  const loser = answers.findIndex(({ status }) => status === 409);
  assert.equal(answers[loser].body.code, 'receipt_used');
  assert.equal((await people[loser].get('/me/plan')).tier, 'free');
});

test('renewing early loses none of the days that are left', async () => {
  const pro = await server.signUp();
  const first = await redeem(pro, 'test-early-1');
  const second = await redeem(pro, 'test-early-2');
  assert.equal(new Date(second.body.expiresAt) - new Date(first.body.expiresAt), 30 * DAY);
});

test("a store's own date rules, through a renewal and a refund", async () => {
  const pro = await server.signUp();
  async function storeSays(days) {
    const expiresAt = later(server.clock.now(), days * DAY);
    const check = async () => ({
      purchaseId: 'subscription',
      productId: PLUS_PRODUCT_ID,
      expiresAt,
    });
    const context = { ...server.context, receipts: { available: true, check } };
    await redeemReceipt(context, pro, { receipt: 'signed', platform: 'android' });
    const plan = await pro.get('/me/plan');
    assert.equal(plan.expiresAt, expiresAt.toISOString());
    return plan.tier;
  }
  assert.deepEqual(
    [await storeSays(7), await storeSays(37), await storeSays(-1)],
    ['plus', 'plus', 'free'],
  );
});

test('an unknown receipt or platform is refused by name', async () => {
  const pro = await server.signUp();
  const answers = [
    await redeem(pro, 'forged'),
    await redeem(pro, ''),
    await redeem(pro, 'test', 'web'),
  ];
  assert.deepEqual(
    answers.map(({ status, body }) => `${status} ${body.field}`),
    ['400 receipt', '400 receipt', '400 platform'],
  );
});

test('a real server with no receipt checker refuses purchases, and says why', async (t) => {
  let code;
  const codeDelivery = { send: async (message) => (code = message.code) };
  const real = await startTestServer({ mode: 'real', replacements: { codeDelivery } });
  t.after(() => real.close());
  const identifier = newEmail();
  await real.visitor.post('/auth/request-code', { identifier });
  const { accessToken } = await real.visitor.post('/auth/verify', { identifier, code });
  const buyer = apiClient(real.url, () => accessToken);

  const { status, body } = await redeem(buyer, 'test-receipt');
  assert.deepEqual([status, body.code], [403, 'purchases_unavailable']);
  assert.match(body.message, /not connected to an app store/);
  assert.deepEqual(await buyer.get('/me/plan'), {
    tier: 'free',
    expiresAt: null,
    purchasesAvailable: false,
  });
});

test('a store that does not answer is a passing fault, and not the database’s', async () => {
  const check = () => Promise.reject(Object.assign(new Error('Down'), { code: 'ECONNRESET' }));
  const context = { ...server.context, receipts: { available: true, check }, log: { error() {} } };
  const purchase = { receipt: 'test-down', platform: 'ios' };
  await assert.rejects(redeemReceipt(context, await server.signUp(), purchase), {
    status: 503,
    code: 'store_unreachable',
  });
});
