import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardPrice, formatCardPrice } from './prices.js';

const service = (name, price, unit = 'fixed', currency = 'EUR') => ({
  name,
  price,
  unit,
  currency,
});
const estimate = service('Estimate', 0);
const shown = (services, matched, locale = 'en') =>
  formatCardPrice(cardPrice(services, matched), locale);

test('a card shows the lowest paid price, with "from" only if there are dearer ones', () => {
  assert.equal(shown([service('Tap', 60), service('Bathroom', 4500), estimate]), 'from €60');
  assert.equal(shown([estimate, service('Tap', 60), service('Trap', 60)]), '€60');
  assert.equal(shown([service('Tap', 60, 'from'), service('Bath', 90)]), 'from €60');
  assert.equal(shown([service('Tap', 60), service('Bath', 9, 'fixed', 'GBP')]), '€60');
  assert.equal(
    shown([service('Tap', 60, 'hour'), service('Bath', 90)], null, 'de'),
    'ab 60\u00a0€ pro Stunde',
  );
  assert.equal(cardPrice([]), null);
});

test('"Free" stands only beside its service’s name', () => {
  assert.equal(shown([estimate]), 'Estimate: Free');
  assert.equal(shown([service('Tap', 60), estimate], 'Estimate'), 'Estimate: Free');
});
