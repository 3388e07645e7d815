import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeInput, nameInput } from './account.js';

const nameFrom = (displayName) => nameInput.safeParse({ displayName }).data?.displayName;

test('a name that shows nothing is refused', () => {
  for (const typed of ['\ufe0f', ' \ufe0f\u200d ', '\u034f', '\u3164', '\u202e']) {
    assert.equal(nameFrom(typed), undefined, JSON.stringify(typed));
  }
});

test('a name loses what would turn the words after it around, and keeps what it needs', () => {
  assert.equal(nameFrom('Ana\u202e'), 'Ana');
  assert.equal(nameFrom('\u2067Ana'), 'Ana');
  for (const name of ['Ana ❤\ufe0f', 'علی\u200cرضا', '👩\u200d🔧'])
    assert.equal(nameFrom(name), name);
});

test('a code is read in the digits of any script', () => {
  for (const code of ['٠١٢٣٤٩', '۰۱۲ ۳۴۹', '०१२३४९', '０１２３４９', '0\ufe0f12-349']) {
    assert.deepEqual(codeInput.safeParse({ code }).data, { code: '012349' }, code);
  }
});
