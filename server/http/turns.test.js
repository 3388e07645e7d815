import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createFairTurns, MOST_WAITING, TURNS_AT_ONCE } from './turns.js';

function turnsFor(t, settings = { rateLimits: true }) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const takeTurn = createFairTurns(settings, () => Date.now());
  const running = [];
  const pass = (milliseconds) => settle(t.mock.timers.tick(milliseconds));
  function ask(client, count = 1) {
    for (let asked = 0; asked < count; asked += 1)
      takeTurn(client).then((end) => running.push({ client, end }));
    return settle();
  }
  const finish = () => settle(running.splice(0).forEach(({ end }) => end()));
  return { takeTurn, ask, pass, finish, clients: () => running.map(({ client }) => client) };
}

test('a client has a few turns at once, and another does not wait behind it', async (t) => {
  const { ask, finish, clients } = turnsFor(t);
  await ask('ana', 10);
  await ask('bea');
  assert.deepEqual(clients(), [...Array(TURNS_AT_ONCE).fill('ana'), 'bea']);
  await finish();
  assert.deepEqual(clients(), Array(TURNS_AT_ONCE).fill('ana'));
});

test('a flood goes one at a time, and rests only while others are about', async (t) => {
  const { ask, pass, finish, clients } = turnsFor(t);
  await ask('ana', 30);
  await pass(10);
  await finish();
  assert.deepEqual(clients(), ['ana']);

  await ask('bea');
  await pass(10);
  await finish();
  await pass(30);
  assert.deepEqual(clients(), []);
  await pass(200);
  assert.deepEqual(clients(), ['ana']);
});

test('a few slow requests make a client greedy too, until it has rested', async (t) => {
  const { ask, pass, finish, clients } = turnsFor(t);
  await ask('ana', 6);
  await pass(1100);
  await finish();
  assert.deepEqual(clients(), ['ana']);
  for (let left = 3; left > 0; left -= 1) await finish();

  await pass(6000);
  await ask('ana', 6);
  assert.equal(clients().length, TURNS_AT_ONCE);
});

test('a turn that never ends lapses, and a queue has an end', async (t) => {
  const { takeTurn, ask, pass, clients } = turnsFor(t);
  await ask('ana', TURNS_AT_ONCE + MOST_WAITING);
  await assert.rejects(takeTurn('ana'), { status: 429, code: 'too_many_at_once' });
  await pass(3000);
  assert.equal(clients().length, TURNS_AT_ONCE + 1);
});
