import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { limits } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { listReports, takeDownReported } from '#server/features/reports/review.js';
import { listenAs, sendOffer } from '#server/testing/chat.js';
import { addReferrals, addSaved } from '#server/testing/fill-to-limit.js';
import { listsOnServer, makeList, sendList } from '#server/testing/lists.js';
import { refer } from '#server/testing/referrals.js';
import { anaWithSaved, notesOnServer } from '#server/testing/saved.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const codeOf = async (user, ...call) => (await user.request(...call)).body.code;
const inboxOf = async (user) => (await user.get('/received-lists')).items;

/** Ana's list holds Pat and Dave, each with a note. Bea is her friend. */
async function anasList() {
  const people = await anaWithSaved(server);
  const { ana, pat } = people;
  const dave = await refer(ana, { note: 'Cash only' });
  return { ...people, dave, list: await makeList(ana, 'Kitchen', [pat.professionalId, dave.id]) };
}

test('a friend gets one copy, which later changes leave alone, and keeps it once', async (t) => {
  const { ana, bea, pat, dave, list } = await anasList();
  const { heard } = await listenAs(t, server, bea);
  const options = { id: randomUUID(), withNotes: true };
  await sendList(ana, list, bea);
  const { id } = await sendList(ana, list, bea, options);
  await sendList(ana, list, bea, options);
  assert.equal((await heard('notification')).filter((it) => it.receivedListId === id).length, 1);
  await ana.delete(`/referrals/${dave.id}`);
  await ana.put(`/saved/${pat.professionalId}`, { note: 'Written later' });
  await ana.delete(`/lists/${list.id}`);
  const [{ name, count, sender }, ...others] = await inboxOf(bea);
  assert.deepEqual([name, count, sender.displayName, others], ['Kitchen', 2, 'Ana', []]);
  const first = await bea.get(`/received-lists/${id}/entries?limit=1`);
  const second = await bea.get(`/received-lists/${id}/entries?cursor=${first.nextCursor}`);
  assert.deepEqual([...first.items, ...second.items].map(({ note }) => note).sort(), [
    'Cash only',
    'Knows our boiler',
  ]);

  const keep = () => bea.post(`/received-lists/${id}/keep`);
  const [kept, again] = await Promise.all([keep(), keep()]);
  assert.deepEqual(again, kept);
  const [copy] = (await bea.get('/referrals')).items;
  assert.deepEqual([copy.phone, copy.note, copy.state], [dave.phone, 'Cash only', 'private']);
  assert.deepEqual(await listsOnServer(bea), { Kitchen: [copy.id, pat.professionalId].sort() });
  assert.deepEqual(await notesOnServer(bea), { 'Pat Plumber': 'Knows our boiler' });
  assert.deepEqual(await inboxOf(bea), []);
});

test('keeping overwrites and doubles nothing that the friend has saved', async () => {
  const { ana, bea, pat, dave, list } = await anasList();
  await bea.put(`/saved/${pat.professionalId}`, { note: 'Her own' });
  const own = await refer(bea, { name: 'Davey', phone: dave.phone });
  const { id } = await sendList(ana, list, bea, { withNotes: true });
  const { itemIds } = await bea.post(`/received-lists/${id}/keep`);
  assert.deepEqual(itemIds, [own.id, pat.professionalId].sort());
  assert.deepEqual(await notesOnServer(bea), { 'Pat Plumber': 'Her own' });
  assert.deepEqual((await bea.get('/referrals')).items, [own]);
});

test('a kept list takes a name that is not in use', async () => {
  const { ana, bea, pat } = await anaWithSaved(server);
  const name = 'K'.repeat(limits.listName);
  const list = await makeList(ana, name, [pat.professionalId]);
  await makeList(bea, name.toLowerCase());
  for (const suffix of [' (2)', ' (3)']) {
    const { id } = await sendList(ana, list, bea);
    assert.equal((await bea.post(`/received-lists/${id}/keep`)).name, name.slice(4) + suffix);
  }
});

test('a reported list can be read though it was replaced or dismissed, and taken down', async () => {
  const { ana, bea, eli, list } = await anasList();
  const waiting = async () => (await bea.get('/updates')).receivedListCount;
  const send = async () => (await sendList(ana, list, bea, { withNotes: true })).id;
  const report = (user, targetId) =>
    codeOf(user, 'POST', '/reports', { kind: 'list', targetId, reason: 'abuse' });
  const unreported = await send();
  const replaced = await send();
  assert.equal(await report(eli, replaced), 'not_found');
  await report(bea, replaced);
  const dismissed = await send();
  await report(bea, dismissed);
  await bea.delete(`/received-lists/${dismissed}`);
  assert.equal(await waiting(), 0);
  await report(bea, await send());
  assert.equal(await waiting(), 1);

  server.clock.advance(HOUR);
  await server.sweep();
  const entries = server.context.db.selectFrom('sentListEntries').selectAll();
  assert.deepEqual(await entries.where('sentListId', '=', unreported).execute(), []);
  const reports = await listReports(server.context, {});
  assert.equal(reports.length, 3);
  for (const one of reports) {
    assert.match(one.text, /^Kitchen\n.*Dave Byrne.*Cash only/s);
    await takeDownReported(server.context, one);
  }
  assert.deepEqual([await waiting(), await inboxOf(bea)], [0, []]);
});

for (const [code, fill, limit] of [
  ['saved_full', addSaved, limits.saved],
  ['referrals_full', addReferrals, limits.referrals],
]) {
  test(`a list that does not fit is not kept in part: ${code}`, async () => {
    const { ana, bea, pat, list } = await anasList();
    await fill(server.context, bea, limit);
    const { id } = await sendList(ana, list, bea);
    assert.equal(await codeOf(bea, 'POST', `/received-lists/${id}/keep`), code);
    assert.equal(await codeOf(bea, 'GET', `/saved/${pat.professionalId}`), 'not_saved');
    assert.deepEqual([await listsOnServer(bea), (await inboxOf(bea)).length], [{}, 1]);
  });
}

test('only a friend can be sent a list, never an empty one, and not without end', async () => {
  const { ana, bea, eli, list } = await anasList();
  const send = ({ id }, friend) => codeOf(ana, 'POST', `/lists/${id}/send`, { to: friend.id });
  for (const other of [eli, ana]) assert.equal(await send(list, other), 'list_only_for_friends');
  assert.equal(await send(await makeList(ana, 'Empty'), bea), 'nothing_to_send');
  for (let sent = 0; sent < limits.listsSentPerDay; sent++) await sendList(ana, list, bea);
  assert.equal(await send(list, bea), 'too_many_lists_sent');
  await bea.delete(`/received-lists/${(await inboxOf(bea))[0].id}`);
  assert.deepEqual(await inboxOf(bea), []);
});

/** Each happens before or after the sending, and names the entry that it hides. */
const mishaps = {
  friendBlocksPro: ({ bea, pat }) => bea.post('/blocks', { userId: pat.id }).then(() => 'pat'),
  proBlocksFriend: ({ bea, pat }) => pat.post('/blocks', { userId: bea.id }).then(() => 'pat'),
  unpublished: ({ pat }) => pat.patch('/me/professional', { published: false }).then(() => 'pat'),
  proLeaves: ({ pat }) => pat.delete('/me').then(() => 'pat'),
  removeMe: ({ dave }) =>
    server.visitor.post(`/claims/${dave.claimCode}/remove`).then(() => 'dave'),
  none: async () => null,
};

const partings = {
  senderBlocks: ({ ana, bea }) => ana.post('/blocks', { userId: bea.id }),
  friendBlocks: ({ ana, bea }) => bea.post('/blocks', { userId: ana.id }),
  removed: async ({ bea }) =>
    bea.delete(`/connections/${(await bea.get('/connections')).items[0].id}`),
  senderLeaves: ({ ana }) => ana.delete('/me'),
};

const scenario = fc.record({
  mishap: fc.constantFrom(...Object.keys(mishaps)),
  parting: fc.constantFrom(...Object.keys(partings)),
  isEarly: fc.boolean(),
  withNotes: fc.boolean(),
  keeps: fc.boolean(),
});

test('a sent list shows its friend only what they may see, and nobody else anything', async () => {
  const stranger = await server.signUp();

  const staysPrivate = fc.asyncProperty(scenario, async (choices) => {
    const world = await anasList();
    const { ana, bea, pat, dave, list } = world;
    const { professionalId } = pat;
    await ana.patch(`/referrals/${dave.id}`, { shared: true, hired: true, text: 'Secret words.' });
    const farFriend = await server.signUp({ name: 'Secret Sue', home: { lat: 52.5, lng: 13.4 } });
    await server.connect(ana, farFriend);
    await server.recommend(farFriend, pat, { text: 'Secret praise, for friends.' });
    const chat = await ana.post('/conversations', { professionalId });
    await sendOffer(pat, chat, { description: 'Secret price' });

    const befall = () => mishaps[choices.mishap](world);
    const early = choices.isEarly && (await befall());
    const { id } = await sendList(ana, list, bea, { withNotes: choices.withNotes });
    const hidden = choices.isEarly ? early : await befall();

    const path = `/received-lists/${id}`;
    const { items } = await bea.get(`${path}/entries`);
    const expected = Object.entries({ dave: 'Cash only', pat: 'Knows our boiler' })
      .filter(([who]) => who !== hidden)
      .map(([who, note]) => [who, choices.withNotes ? note : '']);
    const shown = items.map(({ referral, note }) => [referral ? 'dave' : 'pat', note]);
    assert.deepEqual([shown.sort(), (await bea.get(path)).count], [expected, expected.length]);
    for (const { professional: card } of items.filter((item) => item.professional)) {
      const own = await bea.get(`/professionals/${professionalId}`);
      assert.deepEqual([card.trustScore, card.recommenders], [own.trustScore, own.recommenders]);
    }

    async function isClosedTo(user) {
      assert.deepEqual(await inboxOf(user), []);
      for (const end of ['', '/entries']) {
        assert.equal(await codeOf(user, 'GET', path + end), 'sent_list_unknown');
      }
    }
    for (const other of [stranger, ana]) {
      await isClosedTo(other);
      assert.equal(await codeOf(other, 'POST', `${path}/keep`), 'sent_list_unknown');
      await other.delete(path);
    }

    if (choices.keeps) await bea.post(`${path}/keep`);
    await partings[choices.parting](world);
    await isClosedTo(bea);
    await bea.request('POST', `${path}/keep`);
    const owned = [...(await bea.get('/referrals')).items, ...(await bea.get('/saved')).items];
    assert.deepEqual(
      owned.map(({ note }) => note),
      choices.keeps ? expected.map(([, note]) => note) : [],
    );
    assert.equal((await listsOnServer(bea)).Kitchen?.length ?? 0, owned.length);
    assert.doesNotMatch(JSON.stringify([items, owned]), /Secret/);
  });
  await fc.assert(staysPrivate, { seed: 44, numRuns: 16, endOnFailure: true });
});
