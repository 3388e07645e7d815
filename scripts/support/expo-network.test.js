import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expoNetwork } from './expo-network.js';

test("Expo's development server goes offline only when there is no network", async () => {
  const online = await expoNetwork(async () => ({ address: '127.0.0.1' }));
  assert.equal(online.env.EXPO_OFFLINE, undefined);
  assert.match(online.advice, /npx expo login/);

  const offline = await expoNetwork(() => Promise.reject(new Error('ENOTFOUND')));
  assert.equal(offline.env.EXPO_OFFLINE, '1');
  assert.match(offline.advice, /not on an iPhone/);
});
