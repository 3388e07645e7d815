import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '#rules/time.js';
import { listenAs, offer, sendOffer, startChat } from '#server/testing/chat.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const decide = (person, quote, verb) => person.request('POST', `/quotes/${quote.id}/${verb}`);

test('only the professional quotes, only the seeker decides, and both hear of it', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const listeners = [await listenAs(t, server, seeker), await listenAs(t, server, pro)];
  await assert.rejects(sendOffer(seeker, conversation), /403/);

  const quote = await sendOffer(pro, conversation);
  assert.equal((await decide(pro, quote, 'accept')).status, 403);
  const accepted = (await decide(seeker, quote, 'accept')).body;

  assert.deepEqual(accepted, { ...quote, ...offer, state: 'accepted' });
  for (const { heard } of listeners)
    assert.deepEqual(await heard('quote:update'), [quote, accepted]);
  assert.equal((await server.recommend(seeker, pro)).evidence.acceptedQuote, true);
});

test('of racing taps exactly one decides', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const quote = await sendOffer(pro, conversation);
  const taps = ['accept', 'decline', 'accept', 'decline', 'decline', 'accept'];
  const answers = await Promise.all(taps.map((verb) => decide(seeker, quote, verb)));

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409, 409, 409]);
  const { state } = answers.find(({ status }) => status === 200).body;
  const { items } = await pro.get(`/conversations/${conversation.id}/messages`);
  assert.deepEqual(
    items.map((item) => [item.kind, item.quote.state]),
    [
      ['quote', state],
      ['decision', state],
    ],
  );
});

test('amounts are exact and inside the bounds', async () => {
  const { pro, conversation } = await startChat(server);
  const fine = [
    { amount: 0.01, validDays: 1 },
    { amount: 1_000_000, validDays: 60 },
    { amount: 19.99 },
    { amount: 1.005, currency: 'KWD' },
  ];
  for (const terms of fine)
    assert.equal((await sendOffer(pro, conversation, terms)).amount, terms.amount);

  const wrong = [
    { amount: 0 },
    { amount: -5 },
    { amount: 1_000_000.01 },
    { amount: 1.005 },
    { amount: 10.5, currency: 'JPY' },
    { currency: 'EURO' },
    { validDays: 0 },
    { validDays: 61 },
    { validDays: 1.5 },
    { description: ' ' },
  ];
  for (const terms of wrong) {
    const { status, body } = await pro.request('POST', `/conversations/${conversation.id}/quotes`, {
      ...offer,
      ...terms,
    });
    assert.deepEqual([status, body.field], [400, Object.keys(terms)[0]]);
  }
});

test('a retry sends no second quote, and a changed one is not passed off as sent', async () => {
  const { pro, conversation } = await startChat(server);
  const id = randomUUID();
  const first = await sendOffer(pro, conversation, { id });
  assert.deepEqual(await sendOffer(pro, conversation, { id }), first);
  await assert.rejects(sendOffer(pro, conversation, { id, amount: 150 }), /first try did arrive/);
});

test('a quote expires by the server’s clock, unless it was accepted', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const [taken, left] = [await sendOffer(pro, conversation), await sendOffer(pro, conversation)];
  server.clock.advance(7 * DAY - 5 * MINUTE);
  assert.equal((await decide(seeker, taken, 'accept')).status, 200);

  server.clock.advance(10 * MINUTE);
  assert.equal((await decide(seeker, left, 'accept')).body.code, 'quote_expired');
  assert.equal((await pro.get(`/quotes/${left.id}`)).state, 'expired');
  assert.equal((await pro.get(`/quotes/${taken.id}`)).state, 'accepted');
});

test('the professional can withdraw an open quote, which then cannot be accepted', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const { id } = await sendOffer(pro, conversation, { amount: 12 });
  const { heard } = await listenAs(t, server, seeker);
  assert.equal((await seeker.request('POST', `/quotes/${id}/withdraw`)).status, 403);

  const quote = await pro.post(`/quotes/${id}/withdraw`);
  assert.deepEqual([quote.state, quote.withdrawn], ['expired', true]);
  assert.deepEqual(await pro.post(`/quotes/${id}/withdraw`), quote);
  assert.deepEqual(await heard('quote:update'), [quote]);
  assert.equal((await seeker.request('POST', `/quotes/${id}/accept`)).body.code, 'quote_withdrawn');
  const { items } = await seeker.get(`/conversations/${conversation.id}/messages`);
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['quote', 'decision'],
  );
});

test('an accepted quote cannot be withdrawn', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const { id } = await sendOffer(pro, conversation);
  await seeker.post(`/quotes/${id}/accept`);
  assert.equal((await pro.request('POST', `/quotes/${id}/withdraw`)).body.code, 'quote_decided');
});
