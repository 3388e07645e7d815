import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from './log.js';

test('a database error is logged without the values that it quotes', () => {
  const lines = [];
  const log = createLog('error', { write: (line) => lines.push(line) });
  const faults = [
    ['invalid input syntax for type uuid: "ana@example.com"', { code: '22P02' }],
    ['duplicate key', { code: '23505', detail: 'Key (note)=(ana@example.com) already exists.' }],
  ];
  for (const [message, facts] of faults) {
    log.error({ err: Object.assign(new Error(message), facts) }, 'request failed');
  }
  assert.deepEqual(
    lines.map((line) => JSON.parse(line).err.code),
    ['22P02', '23505'],
  );
  assert.doesNotMatch(lines.join(), /ana@example/);
});
