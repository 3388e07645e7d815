import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createLog } from '#server/log.js';
import { createChance } from '#server/sample/chance.js';
import { operationsOf } from '#server/testing/api-examples.js';
import { listenAs } from '#server/testing/chat.js';
import { livedInWorld } from '#server/testing/lived-in-world.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { circleReferrals, refer, referralFields, share } from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';

const logged = [];
const log = createLog('trace', { write: (line) => logged.push(line) });
const server = await startTestServer({ replacements: { log } });
after(() => server.close());

const HIDDEN = 'axolotl';
const categories = ['plumbing', 'electrical', 'massage'];
const searches = ['', HIDDEN, 'axo', 'axolotel', `plumber ${HIDDEN}`, 'dave', 'massage'];
const reads = (await operationsOf(server)).filter(
  ({ name, method }) => method === 'GET' && !/map|places|health/.test(name),
);

/** The answer of every route that reads, to the world's owner and to its professional. */
async function everythingSeenIn(world, calls) {
  const seen = [];
  for (const person of [world.owner, world.pro]) {
    for (const { name, send, call } of calls) {
      const { status, body } = await send(person, call);
      seen.push([name, status, Buffer.isBuffer(body) ? body : { ...body, serverTime: null }]);
    }
  }
  for (const route of ['/feed/referrals', '/feed/referrals/overview', '/feed', '/feed/overview']) {
    for (const q of searches) seen.push([route, q, await world.owner.get(`${route}?q=${q}`)]);
  }
  return seen;
}

for (const seed of [17, 18]) {
  test(`a private, pending or stranger's referral changes no answer (seed ${seed})`, async (t) => {
    const chance = createChance(seed);
    const world = await livedInWorld(server);
    const { owner, friend, asker, blocked, pro } = world;
    const unverified = await server.signUp({ identifier: newEmail() });
    const friendOfFriend = await server.signUp();
    await server.connect(owner, unverified);
    await server.connect(friend, friendOfFriend);
    const [visible] = await circleReferrals(owner);
    const calls = [];
    for (const read of reads) calls.push({ ...read, call: await read.example(world) });
    const before = await everythingSeenIn(world, calls);
    const { socket, heard } = await listenAs(t, server, owner);
    const events = [];
    socket.onAny((name) => events.push(name));

    const hidden = (...phones) => ({
      name: `Dave ${HIDDEN}`,
      category: chance.pick(categories),
      phone: chance.pick([newPhone(), owner.identifier, ...phones]),
      text: `Fine ${HIDDEN} work.`,
      note: HIDDEN,
    });
    const moves = [
      () => refer(friend, hidden(visible.phone, pro.identifier)),
      () => share(unverified, hidden(visible.phone, pro.identifier)),
      () => share(friend, { ...hidden(pro.identifier), text: `See www.${HIDDEN}.com` }),
      ...[friendOfFriend, asker, blocked].map((who) => () => share(who, hidden(visible.phone))),
    ];
    const states = new Set();
    for (const move of chance.shuffled([...moves, ...moves, ...moves])) {
      states.add((await move()).state);
    }
    assert.deepEqual(states, new Set(['private', 'pending', 'verified']));
    assert.deepEqual(await everythingSeenIn(world, calls), before);
    await heard();
    assert.deepEqual(events, []);

    // The same from a friend does show, so the comparison can fail.
    await share(friend, hidden());
    assert.equal((await circleReferrals(owner, { q: HIDDEN })).length, 1);
    assert.ok(logged.length > 0);
    assert.doesNotMatch(logged.join(''), new RegExp(`${HIDDEN}|${visible.phone.slice(1)}`));
  });
}

test('no reply tells whether a number has an account, or who else has entered it', async () => {
  const entered = newPhone();
  await server.visitor.post(
    `/claims/${(await share(await server.signUp(), { phone: entered })).claimCode}/remove`,
  );
  await share(await server.signUp(), { phone: entered });
  const phones = [
    newPhone(),
    entered,
    (await server.signUp()).identifier,
    (await server.signUpProfessional()).identifier,
  ];

  async function storyOf(phone) {
    const [ana, friend] = [await server.signUp(), await server.signUp()];
    await server.connect(ana, friend);
    const path = `/referrals/${randomUUID()}`;
    const made = await ana.put(path, referralFields({ phone }));
    const replies = [
      made,
      await ana.patch(path, { shared: true, text: 'Came the same day.', hired: true }),
      await ana.get('/referrals'),
      await circleReferrals(friend),
      await friend.get(`/claims/${made.claimCode}`),
      String(await server.visitor.get(`/claim/${made.claimCode}`)),
      (await ana.request('POST', `${path}/confirm`, { serviceName: 'Leak repair' })).body,
      (await ana.request('POST', `${path}/swap`)).body,
    ];
    return JSON.stringify(replies)
      .replaceAll(phone, 'PHONE')
      .replaceAll(made.claimCode, 'CODE')
      .replace(/[\da-f-]{36}|\d{4}-\d\d-\d\dT[\d:.]+Z/g, 'VARIES');
  }

  const unknown = await storyOf(phones[0]);
  for (const phone of phones.slice(1)) assert.equal(await storyOf(phone), unknown);
});
