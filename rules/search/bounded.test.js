import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holding, needlesOf } from './matcher.js';
import { splitWords } from './words.js';

test('a stretch of very many parts makes few needles', () => {
  const hyphenated = Array.from({ length: 50 }, (_, at) => `w${at}`).join('-');
  const [stretch] = splitWords(hyphenated);
  assert.equal(needlesOf(holding(stretch)).length, 16);
  assert.equal(holding(stretch).all.length, 16);
});
