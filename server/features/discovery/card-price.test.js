import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const service = (name, price) => ({ name, price, currency: 'EUR', unit: 'fixed' });
const services = [service('Estimate', 0), service('Fit a whirlpool', 4500), service('Tap', 60)];
const ana = await server.signUp();
await server.recommend(ana, await server.signUpProfessional({ services }));

const priceFor = async (query) => (await ana.get(`/feed?mode=local${query}`)).items[0].lowestPrice;

test('a card has the lowest paid price, and says that there are dearer ones', async () => {
  assert.deepEqual(await priceFor(''), { ...services[2], hasDearer: true });
});

test('a card has the price of the service that a search matched', async () => {
  assert.deepEqual(await priceFor('&q=whirlpool'), { ...services[1], hasDearer: false });
});
