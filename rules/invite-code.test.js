import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatInviteCode, readInviteCode } from './invite-code.js';

test('an invite code is read as shown, as misheard and from its link', () => {
  const code = '7K01MXQ9RT';
  const spellings = [
    formatInviteCode(code),
    ' 7kolm xq9rt ',
    '7KOIM–XQ9RT',
    `Join my circle: https://goodword.example/app/invite/${code}?from=chat`,
  ];
  for (const typed of spellings) assert.equal(readInviteCode(typed), code, typed);
});

test('anything else is not a code', () => {
  for (const typed of ['', '7K01M', '7K01MXQ9RTT', '7K01MXQ9R!', 'https://goodword.example/app']) {
    assert.equal(readInviteCode(typed), null, typed);
  }
});
