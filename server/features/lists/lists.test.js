import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { listenAs, sendOffer } from '#server/testing/chat.js';
import { listsOnServer, makeList } from '#server/testing/lists.js';
import { refer, share } from '#server/testing/referrals.js';
import { anaWithSaved } from '#server/testing/saved.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const codeOf = async (user, ...call) => (await user.request(...call)).body.code;

test('a list holds saved professionals and referrals, and deleting it deletes neither', async (t) => {
  const { ana, pat, eli } = await anaWithSaved(server);
  const { heard } = await listenAs(t, server, ana);
  const dave = await refer(ana);
  const { id, name } = await makeList(ana, '  For\nMum ');
  assert.equal(name, 'For Mum');
  const itemPath = (itemId) => `/lists/${id}/items/${itemId}`;
  for (const itemId of [pat.professionalId, dave.id, dave.id]) await ana.put(itemPath(itemId));
  assert.equal(await codeOf(ana, 'PUT', itemPath(eli.professionalId)), 'item_not_saved');
  await makeList(ana, 'Kitchen', [dave.id, eli.professionalId]);
  const both = [pat.professionalId, dave.id].sort();
  assert.deepEqual(await listsOnServer(ana), { 'For Mum': both, Kitchen: [dave.id] });
  assert.deepEqual((await heard('list:changed'))[2].row.itemIds, both);

  await ana.delete(itemPath(dave.id));
  assert.deepEqual((await ana.delete(itemPath(dave.id))).itemIds, [pat.professionalId]);
  await ana.delete(`/lists/${id}`);
  await ana.delete(`/lists/${id}`);
  assert.deepEqual((await heard('list:changed')).at(-1), { id, row: null });
  assert.equal(await codeOf(ana, 'PUT', itemPath(dave.id)), 'list_gone');
  assert.deepEqual(await listsOnServer(ana), { Kitchen: [dave.id] });
  assert.equal((await ana.get(`/saved/${pat.professionalId}`)).note, 'Knows our boiler');
});

test('an entry that leaves Saved leaves its lists for good', async () => {
  const { ana, pat } = await anaWithSaved(server);
  const dave = await refer(ana);
  await makeList(ana, 'Kitchen', [pat.professionalId, dave.id]);
  await ana.delete(`/saved/${pat.professionalId}`);
  await ana.delete(`/referrals/${dave.id}`);
  await ana.put(`/saved/${pat.professionalId}`);
  assert.deepEqual(await listsOnServer(ana), { Kitchen: [] });
});

test('nobody else can read, change or fill a list', async () => {
  const { ana, bea, pat } = await anaWithSaved(server);
  const [hers, his] = [await refer(ana), await refer(bea)];
  const path = `/lists/${(await makeList(ana, 'Kitchen', [hers.id, his.id])).id}`;
  await bea.put(`/saved/${pat.professionalId}`);
  for (const call of [
    ['GET', path],
    ['PUT', path, { name: 'Mine', itemIds: [his.id] }],
    ['PATCH', path, { name: 'Mine' }],
    ['PUT', `${path}/items/${pat.professionalId}`],
    ['DELETE', `${path}/items/${hers.id}`],
    ['POST', `${path}/send`, { to: ana.id }],
  ]) {
    assert.equal(await codeOf(bea, ...call), 'list_gone');
  }
  await bea.delete(path);
  assert.deepEqual(await listsOnServer(ana), { Kitchen: [hers.id] });
  assert.deepEqual(await listsOnServer(bea), {});
});

test('a rename on an old copy is refused, and the limits hold under a race', async () => {
  const ana = await server.signUp();
  const path = `/lists/${(await makeList(ana, 'First')).id}`;
  const was = { name: 'First' };
  await ana.patch(path, { name: 'Second', was });
  assert.equal(await codeOf(ana, 'PATCH', path, { name: 'Third', was }), 'changed_meanwhile');
  assert.equal(await codeOf(ana, 'DELETE', path, { was }), 'changed_meanwhile');
  assert.equal((await ana.put(path, { ...was, onlyIfNew: true })).name, 'Second');
  for (const name of [' ', '🔧'.repeat(limits.listName + 1)]) {
    assert.equal((await ana.request('PUT', path, { name })).status, 400);
  }

  const create = () => codeOf(ana, 'PUT', `/lists/${randomUUID()}`, { name: 'More' });
  const codes = [];
  while (codes.length < limits.lists) codes.push(...(await Promise.all([create(), create()])));
  assert.deepEqual(codes.filter(Boolean), ['lists_full']);
  await ana.put(path, { name: '🔧'.repeat(limits.listName) });
});

for (const way of ['confirm', 'swap']) {
  test(`a profile takes a referral’s place in every list: ${way}`, async () => {
    const { ana, pat } = await anaWithSaved(server);
    const dave = await share(ana);
    await makeList(ana, 'Kitchen', [dave.id]);
    await makeList(ana, 'Both', [dave.id, pat.professionalId]);
    await makeList(ana, 'Neither');
    await pat.post(`/claims/${dave.claimCode}`);
    await ana.post(`/referrals/${dave.id}/${way}`, { serviceName: 'Leak repair' });
    const profile = [pat.professionalId];
    assert.deepEqual(await listsOnServer(ana), { Kitchen: profile, Both: profile, Neither: [] });
  });
}

test('a row of Saved has the latest quote to its owner, and the recommendations they see', async () => {
  const { ana, bea, pat, eli } = await anaWithSaved(server);
  const far = await server.signUp({ home: { lat: 52.5, lng: 13.4 } });
  await server.recommend(far, pat, { text: 'From far away, and a stranger.' });
  await ana.put(`/saved/${eli.professionalId}`);
  const rows = async () => (await ana.get('/saved')).items;
  for (const { professionalId, recommendations } of await rows()) {
    const { items } = await ana.get(`/professionals/${professionalId}/recommendations`);
    assert.deepEqual([recommendations, items.map(({ authorId }) => authorId)], [items, [bea.id]]);
  }

  const chatOf = (user) => user.post('/conversations', { professionalId: pat.professionalId });
  const first = await sendOffer(pat, await chatOf(ana), { amount: 100 });
  const latest = await sendOffer(pat, await chatOf(ana), { amount: 90 });
  await ana.post(`/quotes/${first.id}/decline`);
  await sendOffer(pat, await chatOf(bea), { amount: 80 });
  assert.deepEqual(
    (await rows()).flatMap(({ latestQuote }) => latestQuote ?? []),
    [latest],
  );
  const patsRow = () => ana.get(`/saved/${pat.professionalId}`);
  server.clock.advance(8 * DAY);
  assert.equal((await patsRow()).latestQuote.state, 'expired');
  await ana.post('/blocks', { userId: pat.id });
  const { latestQuote, recommendations } = await patsRow();
  assert.deepEqual([latestQuote, recommendations], [null, []]);
});
