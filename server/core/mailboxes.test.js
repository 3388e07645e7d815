import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mailboxOf } from './mailboxes.js';

const name = fc.stringMatching(/^[a-z\d]{2,12}$/);
const tag = fc.stringMatching(/^(\+[a-z\d.+]{0,8})?$/);

test('a plus tag never changes the mailbox, and a dot does so except at Gmail', () => {
  fc.assert(
    fc.property(name, tag, (plain, tagged) => {
      const dotted = `${plain[0]}.${plain.slice(1)}`;
      assert.equal(mailboxOf(`${dotted}${tagged}@example.com`), `${dotted}@example.com`);
      for (const domain of ['gmail.com', 'googlemail.com']) {
        assert.equal(mailboxOf(`${dotted}${tagged}@${domain}`), `${plain}@gmail.com`);
      }
    }),
    { seed: 29 },
  );
  assert.equal(mailboxOf('+4915@example.com'), '+4915@example.com');
});
