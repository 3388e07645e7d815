import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createOutbox } from './outbox-queue.js';

const failure = (status) => Object.assign(new Error(`Status ${status}`), { status, code: 'no' });

/** A device whose `answer(id)` plays the server, and whose disk survives a restart. */
function device(t) {
  const disk = new Map();
  const self = { disk, delivered: [], answer() {}, isFull: false };
  const storage = {
    load: async () => [...disk.values()].reverse(),
    async write(entry) {
      if (self.isFull) throw new Error('Full');
      disk.set(entry.id, structuredClone(entry));
    },
    remove: async (id) => disk.delete(id),
  };
  async function send({ id }) {
    assert.ok(disk.has(id), 'sent before it was stored');
    await self.answer(id);
    self.delivered.push(id);
  }
  self.start = async () => {
    self.outbox = await createOutbox({ storage, send, laneOf: ({ id }) => id.slice(1) });
    t.after(self.outbox.close);
    await self.outbox.flush();
  };
  self.add = async (...ids) => {
    await Promise.all(ids.map((id) => self.outbox.add({ id, kind: 'note', payload: {} })));
    await settle();
  };
  return self;
}

test('entries made offline survive a restart and go out in order, once each', async (t) => {
  const phone = device(t);
  phone.answer = () => Promise.reject(failure(0));
  await phone.start();
  await phone.add('a', 'b', 'c');
  await phone.outbox.close();

  phone.answer = () => {};
  await phone.start();
  assert.deepEqual(phone.delivered, ['a', 'b', 'c']);
  assert.equal(phone.disk.size, 0);
});

test('a refused entry is kept with its reason, blocks nothing, and can be retried', async (t) => {
  const phone = device(t);
  phone.answer = (id) => id === 'a' && Promise.reject(failure(403));
  await phone.start();
  await phone.add('a', 'b');
  assert.deepEqual(phone.delivered, ['b']);
  assert.deepEqual(phone.disk.get('a').refusal, { code: 'no', message: 'Status 403' });

  phone.answer = () => {};
  await phone.outbox.retry('a');
  assert.deepEqual(phone.delivered, ['b', 'a']);
});

for (const status of [0, 401, 429, 503]) {
  test(`after status ${status} the first entry waits, and nothing overtakes it`, async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const phone = device(t);
    phone.answer = (id) => id === 'a' && Promise.reject(failure(status));
    await phone.start();
    await phone.add('a', 'b');
    for (let attempt = 0; attempt < 10; attempt += 1) await phone.outbox.flush();
    assert.deepEqual(phone.delivered, []);

    phone.answer = () => {};
    t.mock.timers.tick(15_000);
    await settle();
    assert.deepEqual(phone.delivered, ['a', 'b']);
  });
}

test('an entry that keeps crashing the server is set aside', async (t) => {
  const phone = device(t);
  phone.answer = (id) => id === 'a' && Promise.reject(failure(500));
  await phone.start();
  await phone.add('a', 'b');
  for (let attempt = 0; attempt < 5; attempt += 1) await phone.outbox.flush();
  assert.deepEqual(phone.delivered, ['b']);
  assert.equal(phone.outbox.entries()[0].refusal.message, 'Status 500');
});

test('an entry that cannot be stored is rejected and never sent', async (t) => {
  const phone = device(t);
  await phone.start();
  phone.isFull = true;
  await assert.rejects(phone.add('a'), /Full/);
  assert.deepEqual([phone.delivered, phone.outbox.entries()], [[], []]);
});

test('closing stops the sending after the entry under way', async (t) => {
  const phone = device(t);
  await phone.start();
  phone.answer = () => phone.outbox.close();
  await phone.add('a', 'b');
  assert.deepEqual(phone.delivered, ['a']);
  assert.ok(phone.disk.has('b'));
});

test('an entry that hangs or keeps failing holds up only its own lane, and says why', async (t) => {
  const phone = device(t);
  const answers = { a1: () => new Promise(() => {}), a2: () => Promise.reject(failure(507)) };
  phone.answer = (id) => answers[id]?.();
  await phone.start();
  await phone.add('a1', 'a2', 'a3', 'b1', 'b2', 'b3');
  assert.deepEqual(phone.delivered, ['a3', 'b3']);
  assert.deepEqual(
    phone.outbox.entries().flatMap(({ id, delay }) => (delay ? [id, delay] : [])),
    ['a2', 'Status 507'],
  );
});
