import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { operationsOf } from '#server/testing/api-examples.js';
import { listenAs } from '#server/testing/chat.js';
import { livedInWorld } from '#server/testing/lived-in-world.js';
import { startTestServer } from '#server/testing/server.js';
import { smtpStandIn } from '#server/testing/stand-ins.js';

const smtp = await smtpStandIn();
const server = await startTestServer({ settings: smtp.settings });
after(() => server.close().finally(smtp.close));

const NO_ID = '00000000-0000-0000-0000-000000000000';
const awkward = [
  ...[undefined, null, true, [], {}, { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324],
  ...['', 'a\0b c\0d e\0f', 'half \ud83d an emoji', `%_'"\\{$1}(`, 'constructor', NO_ID],
  ...['0000-01-01T00:00:00Z', 'ﷺ'.repeat(50), 'x'.repeat(3000)],
];
const randomValues = (seed) =>
  fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), { seed, numRuns: 3 });

const cursors = awkward
  .flatMap((value) => [
    [value],
    [value, NO_ID],
    [value, value, NO_ID],
    ['2027-01-01T00:00:00Z', value],
  ])
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

let seed = 0;

/** `value` over and over, each time with one of its parts, at any depth, replaced. */
function* spoiled(value) {
  yield* [...awkward, ...randomValues(++seed)];
  if (typeof value !== 'object' || value instanceof FormData) return;
  for (const [key, part] of Object.entries(value)) {
    for (const bad of spoiled(part)) {
      yield Array.isArray(value) ? value.with(key, bad) : { ...value, [key]: bad };
    }
  }
}

const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));

function* spoiledCalls(call, queryNames) {
  const slots = [
    ...Object.keys(call.params ?? {}).map((key) => ['params', key]),
    ...queryNames.map((key) => ['query', key]),
  ];
  for (const [part, key] of slots) {
    for (const bad of [...spoiled(''), ...(key === 'cursor' ? cursors : [])]) {
      yield { ...call, [part]: { ...call[part], [key]: asText(bad) } };
    }
  }
  if (call.body) for (const body of spoiled(call.body)) yield { ...call, body };
}

const shared = await livedInWorld(server);

for (const { name, method, example, queryNames, send } of await operationsOf(server)) {
  test(`${name} answers malformed input without a 5xx`, async () => {
    const world = method === 'GET' ? shared : await livedInWorld(server);
    const call = await example(world);
    const person = world[call.as];
    const sound = await send(person, call);
    assert.ok(sound.status < 300, `Its example in api-examples.js fails: ${sound.body.message}`);

    for (const attempt of spoiledCalls(call, queryNames)) {
      // A repeated id would be answered from the first message, before the rest is looked at.
      if (call.body?.id && attempt.body?.id === call.body.id)
        attempt.body = { ...attempt.body, id: randomUUID() };
      const { status, body } = await send(person, attempt);
      assert.ok(status < 500, `${status} for ${JSON.stringify(attempt).slice(0, 500)}`);
      assert.ok(status < 400 || Buffer.isBuffer(body) || (body.code && body.message));
    }
  });
}

test('bodies that are not JSON, and odd headers, get a 4xx in the one error shape', async () => {
  const json = 'application/json';
  const bodies = [
    [json, '{"note":'],
    [json, '{"__proto__":{"admin":true}}'],
    [json, '['.repeat(200_000) + ']'.repeat(200_000)],
    [json, Buffer.from([0xff, 0xfe, 0])],
    ['text/plain', 'note'],
    ['application/xml', '<note/>'],
    ['multipart/form-data', '--'],
    ['multipart/form-data; boundary=edge', '--edge\r\nbroken'],
    [';', '{}'],
  ];
  for (const path of ['/blocks', '/media']) {
    for (const [type, body] of bodies) {
      const headers = {
        authorization: `Bearer ${await shared.owner.token()}`,
        'content-type': type,
        'accept-language': ';q=,*;q=x',
      };
      const response = await fetch(server.url + path, { method: 'POST', headers, body });
      assert.ok(response.status >= 400 && response.status < 500, `${path} ${type}`);
      assert.ok((await response.json()).message);
    }
  }
});

test('socket events answer malformed input without a 5xx', async (t) => {
  const { socket } = await listenAs(t, server, shared.owner);
  const conversationId = shared.conversation.id;
  const events = {
    'message:send': { id: randomUUID(), conversationId, text: 'Hello' },
    read: { conversationId, seq: 1 },
  };
  for (const [name, sound] of Object.entries(events)) {
    for (const payload of spoiled(sound)) {
      const { error } = await socket.emitWithAck(name, payload);
      assert.ok(!(error?.status >= 500), `${name} ${JSON.stringify(payload)}`);
    }
  }
});
