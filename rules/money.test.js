import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { currencyCodes } from './currencies.js';
import {
  formatForTyping,
  formatMoney,
  formatPrice,
  fromMinorUnits,
  isCurrency,
  parseAmount,
  toMinorUnits,
} from './money.js';

const meant = [
  ['120,50', 'EUR', 120.5],
  ['120.50', 'EUR', 120.5],
  ['1.200,50', 'EUR', 1200.5],
  ['1,200.50', 'EUR', 1200.5],
  ['1 200', 'EUR', 1200],
  ['1\u202f200,5', 'EUR', 1200.5],
  ["1'200.50", 'CHF', 1200.5],
  ['Fr. 80.-', 'CHF', 80],
  ['€120', 'EUR', 120],
  [' 120 eur ', 'EUR', 120],
  ['120,- €', 'EUR', 120],
  ['1.200,-', 'EUR', 1200],
  ['Fr.80.--', 'CHF', 80],
  ['$.50', 'USD', 0.5],
  ['120.', 'EUR', 120],
  [',5', 'EUR', 0.5],
  ['0', 'EUR', 0],
  ['1,200', 'EUR', 1200],
  ['1.200', 'EUR', 1200, 'de'],
  ['1.000.000', 'EUR', 1_000_000],
  ['₹1,20,000', 'INR', 120_000],
  ['¥1,200', 'JPY', 1200],
  ['1.200', 'JPY', 1200],
  ['１２００円', 'JPY', 1200],
  ['1.255', 'KWD', 1.255],
  ['1,255', 'KWD', 1.255, 'de'],
  ['0,250', 'KWD', 0.25],
  ['١٢٫٥', 'KWD', 12.5],
  ['CA$85', 'CAD', 85],
  ['A$85', 'AUD', 85],
  ['NZ$ 85', 'NZD', 85],
  ['85 dollars', 'USD', 85],
  ['Rs. 1,500', 'INR', 1500],
  ['Rs 1,500/-', 'PKR', 1500],
  ['₹१,५००', 'INR', 1500],
  ['RM 80', 'MYR', 80],
];
for (const [typed, currency, amount, locale] of meant) {
  test(`"${typed}" in ${currency} is ${amount}`, () => {
    assert.deepEqual(parseAmount(typed, currency, locale), { amount });
  });
}

const refused = [
  [' ', 'EUR', 'empty'],
  ['120.500', 'EUR', 'ambiguous'],
  ['120,500', 'EUR', 'ambiguous', 'de'],
  ['1,200', 'KWD', 'ambiguous'],
  ['120,50', 'JPY', 'decimals'],
  ['0.125', 'EUR', 'decimals'],
  ...['120,-50', '40,- 600', '120⁵⁰'].map((typed) => [typed, 'EUR', 'invalid']),
  ['$120', 'EUR', 'currency'],
  ['CA$85', 'USD', 'currency'],
  ['120 GBP', 'EUR', 'currency'],
  ...['120 50', '1,2,3', '12,34.5', '1.200.50', '-5', '1e3', '40-60', '5k', 'ask', '.'].map(
    (typed) => [typed, 'EUR', 'invalid'],
  ),
];
for (const [typed, currency, problem, locale] of refused) {
  test(`"${typed}" in ${currency} is refused: ${problem}`, () => {
    assert.deepEqual(parseAmount(typed, currency, locale), { problem });
  });
}

test('every amount survives storage, and being shown and typed again', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 1_000_000_000 }),
    fc.constantFrom(...currencyCodes),
    fc.constantFrom('en', 'de', 'de-CH', 'en-IN', 'fr'),
    (minorUnits, currency, locale) => {
      const amount = fromMinorUnits(minorUnits, currency);
      assert.equal(toMinorUnits(amount, currency), minorUnits);
      const typed = formatForTyping(amount, currency, locale);
      assert.deepEqual(parseAmount(typed, currency, locale), { amount });
    },
  );
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test('a price copied from the app reads back, whatever its sign', () => {
  for (const currency of currencyCodes) {
    const shown = formatMoney(85, currency, 'en');
    assert.deepEqual(parseAmount(shown, currency), { amount: 85 }, shown);
  }
});

test('an amount finer than the smallest coin has no minor units', () => {
  assert.equal(toMinorUnits(1.005, 'EUR'), null);
  assert.equal(toMinorUnits(0.5, 'JPY'), null);
  assert.equal(toMinorUnits(1.005, 'KWD'), 1005);
});

test('only ISO codes are currencies', () => {
  assert.deepEqual(['EUR', 'eur', 'XYZ', 'toString'].map(isCurrency), [true, false, false, false]);
});

test('prices read naturally in both languages', () => {
  const price = (amount, unit, locale) =>
    formatPrice({ price: amount, currency: 'EUR', unit }, locale);
  assert.equal(price(40, 'from', 'en'), 'from €40');
  assert.equal(price(60.5, 'hour', 'en-GB'), '€60.50 per hour');
  assert.equal(price(60, 'visit', 'de'), '60\u00a0€ pro Termin');
  assert.equal(price(0, 'fixed', 'en'), 'Free');
  assert.equal(formatMoney(1200, 'JPY', 'en'), '¥1,200');
});
