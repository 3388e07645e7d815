import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLog } from '#server/log.js';
import { createChance } from '#server/sample/chance.js';
import { operationsOf } from '#server/testing/api-examples.js';
import { codeOf } from '#server/testing/asks.js';
import { listenAs } from '#server/testing/chat.js';
import { livedInWorld } from '#server/testing/lived-in-world.js';
import { refer } from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';

const logged = [];
const log = createLog('trace', { write: (line) => logged.push(line) });
const server = await startTestServer({ replacements: { log } });
after(() => server.close());

const world = await livedInWorld(server);
const reads = [];
for (const operation of await operationsOf(server)) {
  if (operation.method !== 'GET' || /map|places|health|categories/.test(operation.name)) continue;
  reads.push({ ...operation, call: await operation.example(world) });
}

/** Who may see what, worked out apart from the server. `ties` holds the state of each pair. */
function createModel() {
  const [ties, gone, asks, answers] = [new Map(), new Set(), [], []];
  const key = (a, b) => [a.id, b.id].sort().join();
  const tie = (a, b) => (gone.has(a) || gone.has(b) ? 'blocked' : ties.get(key(a, b)));
  const wasAsked = (who, { author, to }) =>
    tie(who, author) === 'accepted' && (!to || to.includes(who));
  const stands = ({ author, ask, byLink }) =>
    ['accepted', byLink && 'pending'].includes(tie(author, ask.author));
  const seesAnswer = (who, answer) =>
    stands(answer) && [answer.author, answer.ask.author].includes(who);
  const seesAsk = (who, ask) =>
    who === ask.author ||
    wasAsked(who, ask) ||
    answers.some((answer) => answer.ask === ask && seesAnswer(who, answer));
  const setTie = (a, b, state) => ties.set(key(a, b), state);
  return { gone, asks, answers, tie, setTie, wasAsked, seesAnswer, seesAsk };
}

async function everythingSeenBy(person, { asks }) {
  const paths = asks.flatMap(({ id }) => [`/asks/${id}`, `/asks/${id}/choices`]);
  const replies = await Promise.all([
    ...reads.map(({ send, call }) => send(person, call)),
    ...paths.map((path) => person.request('GET', path)),
  ]);
  return replies.map(({ body }) => (Buffer.isBuffer(body) ? body : JSON.stringify(body))).join();
}

async function checkReads(person, model) {
  const seen = await everythingSeenBy(person, model);
  const mayReport = async (kind, targetId) =>
    (await person.request('POST', '/reports', { kind, targetId, reason: 'spam' })).status !== 404;
  for (const ask of model.asks) {
    const sees = model.seesAsk(person, ask);
    assert.equal(seen.includes(ask.text), sees, ask.text);
    assert.equal(await mayReport('ask', ask.id), sees);
    assert.equal(seen.includes(ask.code), person === ask.author);
    const { status } = await person.request('GET', `/ask-links/${ask.code}`);
    assert.equal(status, model.tie(person, ask.author) === 'blocked' ? 404 : 200);
  }
  for (const answer of model.answers) {
    const sees = model.seesAnswer(person, answer);
    assert.equal(seen.includes(answer.text), sees, answer.text);
    assert.equal(seen.includes(answer.name), sees || person === answer.author);
    assert.equal(await mayReport('answer', answer.id), sees);
    for (const action of ['contacted', 'thank']) {
      const { status } = await person.request('POST', `/answers/${answer.id}/${action}`);
      assert.equal(status, sees && person === answer.ask.author ? 200 : 404);
    }
  }
}

for (const seed of [38, 39]) {
  test(`asks, answers and links reach only those they are for (seed ${seed})`, async (t) => {
    const chance = createChance(seed);
    const model = createModel();
    const people = await Promise.all(Array.from({ length: 6 }, () => server.signUp()));
    const pairs = people.flatMap((a, at) => people.slice(at + 1).map((b) => [a, b]));
    const connections = new Map();
    for (const pair of pairs.filter(() => chance.happens(0.6))) {
      connections.set(pair, await server.connect(...pair));
      model.setTie(...pair, 'accepted');
    }
    const listeners = await Promise.all(people.map((person) => listenAs(t, server, person)));

    /** Exactly `told` hear of the ask that `act` is about, and no event carries any text. */
    async function onlyTells(told, act) {
      const heard = () =>
        Promise.all(
          listeners.map(async (one) => [
            ...(await one.heard('ask:changed')),
            ...(await one.heard('notification')).filter(({ kind }) => kind === 'asks'),
          ]),
        );
      const before = await heard();
      await act();
      const now = await heard();
      const hearers = people.filter((_, at) => now[at].length > before[at].length);
      assert.deepEqual(hearers, people.filter(told));
      assert.doesNotMatch(JSON.stringify(now), /axolotl/);
    }

    for (const [at, author] of people.slice(0, 4).entries()) {
      const friends = people.filter((other) => model.tie(author, other) === 'accepted');
      const to = at % 2 ? friends.filter(() => chance.happens(0.5)) : undefined;
      const ask = { author, to, text: `Which axolotl ${at}?` };
      await onlyTells(
        (who) => model.seesAsk(who, ask),
        async () => {
          const sent = await author.post('/asks', { text: ask.text, to: to?.map(({ id }) => id) });
          model.asks.push(Object.assign(ask, { id: sent.id, code: codeOf(sent) }));
        },
      );
    }

    for (const ask of model.asks) {
      const others = people.filter((other) => other !== ask.author);
      for (const author of chance.shuffled(others).slice(0, 3)) {
        const at = model.answers.length;
        const [name, text] = [`Mr axolotl ${at}.`, `Try axolotl ${at}!`];
        const body = { referralId: (await refer(author, { name })).id, text };
        const path = `/asks/${ask.id}/answers`;
        const byLink = !model.wasAsked(author, ask);
        if (byLink) assert.equal((await author.request('POST', path, body)).status, 404);
        await onlyTells(
          (who) => who === author || who === ask.author,
          async () => {
            const { id } = await author.post(path, { ...body, code: ask.code });
            model.answers.push({ id, ask, author, name, text, byLink });
          },
        );
        // Two who have answered each other's links have both asked to connect.
        model.setTie(author, ask.author, model.tie(author, ask.author) ? 'accepted' : 'pending');
      }
      const page = String(await server.visitor.get(`/ask/${ask.code}`));
      assert.deepEqual(new Set(page.match(/\w+ axolotl/g)), new Set(['Which axolotl']));
    }
    assert.equal(new Set(model.answers.map(({ byLink }) => byLink)).size, 2);
    for (const person of people) await checkReads(person, model);

    const [removed, blocked] = chance.shuffled([...connections.keys()]);
    await removed[0].delete(`/connections/${connections.get(removed).id}`);
    model.setTie(...removed, 'removed');
    await blocked[1].post('/blocks', { userId: blocked[0].id });
    model.setTie(...blocked, 'blocked');
    const leaving = chance.pick(model.asks);
    await leaving.author.delete('/me');
    model.gone.add(leaving.author);
    assert.equal((await server.visitor.request('GET', `/ask/${leaving.code}`)).status, 404);
    for (const person of people) if (!model.gone.has(person)) await checkReads(person, model);
    assert.doesNotMatch(logged.join(''), new RegExp(`axolotl|${leaving.code}`));
  });
}
