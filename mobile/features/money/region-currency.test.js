import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currencyOfRegion } from './region-currency.js';

test('a region has its own currency, and an unknown one has none', () => {
  assert.deepEqual(['GB', 'us', 'DE', '419', undefined].map(currencyOfRegion), [
    'GBP',
    'USD',
    'EUR',
    undefined,
    undefined,
  ]);
});
