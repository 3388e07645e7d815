import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceUnit, roundDistance } from './units.js';

test('miles are for the regions that sign their roads in them', () => {
  assert.deepEqual(['US', 'GB', 'DE', 'CA', null].map(distanceUnit), [
    'mi',
    'mi',
    'km',
    'km',
    'km',
  ]);
});

test('a distance is told no more finely than it is known', () => {
  const told = (km, unit) => {
    const { amount, isUnder } = roundDistance(km, unit);
    return isUnder ? `<${amount}` : `${amount}`;
  };
  assert.deepEqual(
    [0, 0.99, 1, 3.49, 99.4, 104, 1849].map((km) => told(km, 'km')),
    ['<1', '<1', '1', '3', '99', '100', '1800'],
  );
  assert.deepEqual(
    [1.5, 5, 25, 100].map((km) => told(km, 'mi')),
    ['<1', '3', '16', '62'],
  );
});
