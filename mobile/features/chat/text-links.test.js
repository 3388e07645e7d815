import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withLinks } from './text-links.js';

const targets = (text, region) => withLinks(text, region).flatMap(({ href }) => href ?? []);

test('addresses and phone numbers are links, without the punctuation around them', () => {
  assert.deepEqual(
    targets('Siehe (example.com/a?b=1), ana@example.org oder 0151 23456789.', 'DE'),
    ['https://example.com/a?b=1', 'mailto:ana@example.org', 'tel:+4915123456789'],
  );
  assert.deepEqual(targets('https://wa.me/+447400123456'), ['https://wa.me/+447400123456']);
});

test('prices, dates and other schemes stay text', () => {
  const texts = ['12.500 - 14.750 Euro', 'Am 03.04.2026 um 0800-1700', 'Nr. 305010', 'file:///a'];
  for (const text of [...texts, 'javascript:alert(1)']) assert.deepEqual(targets(text, 'DE'), []);
});

test('the parts of any text add up to it', () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constant('07400 123456'));
  const property = fc.property(fc.array(piece), (pieces) => {
    const parts = withLinks(pieces.join(' '), 'GB');
    assert.equal(parts.map(({ text }) => text).join(''), pieces.join(' '));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
