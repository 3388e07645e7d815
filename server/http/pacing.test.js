import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextRound } from 'node:timers/promises';
import { pace } from './pacing.js';

test("a burst gets one piece in each round of the event loop, and holds up nobody else's", async () => {
  const done = [];
  const clients = [...Array(100).fill('flood'), 'bystander'];
  const all = Promise.all(clients.map((client) => pace(client).then(() => done.push(client))));
  for (let round = 0; round < 10; round += 1) await nextRound();
  assert.ok(done.length <= 11, `${done.length} in ten rounds`);
  await all;
  assert.equal(done.indexOf('bystander'), 1);
});
