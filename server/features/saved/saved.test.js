import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { addSaved } from '#server/testing/fill-to-limit.js';
import { plumberProfile } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const pathTo = ({ professionalId }) => `/saved/${professionalId}`;
const savedOf = async (user) => (await user.get('/saved')).items;
const unpublish = (pro) => pro.put('/me/professional', { ...plumberProfile, published: false });
const pair = async () => [await server.signUp(), await server.signUpProfessional()];

test('a row holds the profile and whoever recommends it now, and only for its owner', async () => {
  const [ana, pat] = await pair();
  const friend = await server.signUp({ name: 'Bea' });
  const saved = await ana.put(pathTo(pat), { note: ' <b>Ring twice</b> 🔔 ' });
  assert.equal(saved.note, '<b>Ring twice</b> 🔔');
  assert.equal(saved.professional.trustScore, 0);

  await server.connect(ana, friend);
  await server.recommend(friend, pat);
  const [{ professional, available }] = await savedOf(ana);
  assert.equal(available, true);
  assert.deepEqual(professional, await ana.get(`/professionals/${pat.professionalId}`));
  assert.equal(professional.recommenders[0].displayName, 'Bea');
  assert.deepEqual([await savedOf(friend), await savedOf(pat)], [[], []]);
  assert.equal((await server.visitor.request('GET', '/saved')).status, 401);
});

test('the last note wins, and saving again keeps the note and the date', async () => {
  const [ana, pat] = await pair();
  const { savedAt } = await ana.put(pathTo(pat), { note: 'First' });
  await ana.put(pathTo(pat), { note: 'Second' });
  const again = await ana.put(pathTo(pat));
  assert.deepEqual([again.note, again.savedAt], ['Second', savedAt]);
  assert.equal((await ana.put(pathTo(pat), { note: '' })).note, '');

  await ana.delete(pathTo(pat));
  await ana.delete(pathTo(pat));
  assert.deepEqual(await savedOf(ana), []);
});

test('a write on an old copy is refused, and an edit never brings an entry back', async () => {
  const [ana, pat] = await pair();
  const path = pathTo(pat);
  const refusalOf = async (...call) => (await ana.request(...call)).body.code;
  await ana.put(path, { note: 'First' });
  const edit = { note: 'Second', was: { note: 'First' } };
  await ana.patch(path, edit);
  assert.equal((await ana.patch(path, edit)).note, 'Second');

  assert.equal(await refusalOf('PATCH', path, { ...edit, note: 'Third' }), 'changed_meanwhile');
  assert.equal(await refusalOf('DELETE', path, { was: edit.was }), 'changed_meanwhile');
  await ana.put(path, { note: 'First', onlyIfNew: true });
  assert.equal((await ana.get(path)).note, 'Second');
  assert.equal((await pat.request('GET', path)).status, 404);

  await ana.delete(path, { was: { note: 'Second' } });
  assert.equal(await refusalOf('PATCH', path, { note: 'Third' }), 'not_saved');
  assert.deepEqual(await savedOf(ana), []);
});

test('a note takes 200 characters, emoji counting once', async () => {
  const [ana, pat] = await pair();
  await ana.put(pathTo(pat), { note: '🔧'.repeat(200) });
  const { status, body } = await ana.request('PUT', pathTo(pat), { note: 'x'.repeat(201) });
  assert.deepEqual([status, body.field], [400, 'note']);
  assert.equal((await savedOf(ana))[0].note, '🔧'.repeat(200));
});

test('an unknown or unpublished professional cannot be newly saved', async () => {
  const [ana, pat] = await pair();
  await unpublish(pat);
  const statusOf = async (id) => (await ana.request('PUT', `/saved/${id}`, {})).status;
  assert.equal(await statusOf(pat.professionalId), 404);
  assert.equal(await statusOf(randomUUID()), 404);
  assert.equal(await statusOf('nonsense'), 400);
});

test('an unpublished professional stays, with name and note, through an edit and an Undo', async () => {
  const [ana, pat] = await pair();
  const { savedAt } = await ana.put(pathTo(pat), { note: 'Fair prices' });
  await unpublish(pat);
  const [row] = await savedOf(ana);
  assert.deepEqual([row.available, row.note], [false, 'Fair prices']);
  assert.deepEqual(row.professional, {
    id: pat.professionalId,
    displayName: 'Pat Plumber',
    category: 'plumbing',
  });

  await ana.put(pathTo(pat), { note: 'Away' });
  await ana.delete(pathTo(pat));
  assert.deepEqual(
    await ana.put(pathTo(pat), { note: row.note, savedAt, knownAs: 'Pat Plumber' }),
    row,
  );

  const stranger = await server.signUp();
  assert.equal((await stranger.put(pathTo(pat), { savedAt })).professional, null);
});

for (const [reason, withdraw] of [
  ['is deleting their account', (pat) => pat.delete('/me')],
  ['has blocked the user', (pat, ana) => pat.post('/blocks', { userId: ana.id })],
]) {
  test(`a professional who ${reason} shows no name`, async () => {
    const [ana, pat] = await pair();
    await ana.put(pathTo(pat), { note: 'Has our key' });
    await unpublish(pat);
    await withdraw(pat, ana);
    const [{ available, professional, note }] = await savedOf(ana);
    assert.deepEqual([available, professional, note], [false, null, 'Has our key']);
  });
}

test('pages run newest first, also where a device gave equal or impossible times', async () => {
  const ana = await server.signUp();
  server.clock.advance(DAY);
  const same = server.clock.now().toISOString();
  const ids = [];
  for (const savedAt of ['0001-01-01T00:00:00Z', same, same, same, '9999-01-01T00:00:00Z']) {
    const pro = await server.signUpProfessional();
    ids.push((await ana.put(pathTo(pro), { savedAt })).professionalId);
  }
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const list = await ana.get(`/saved?limit=2${cursor && `&cursor=${cursor}`}`);
    seen.push(...list.items);
    cursor = list.nextCursor;
  }
  const expected = [ids[4], ...ids.slice(1, 4).sort().reverse(), ids[0]];
  assert.deepEqual(
    seen.map(({ professionalId }) => professionalId),
    expected,
  );
  assert.ok(new Date(seen[0].savedAt) <= server.clock.now());
});

test('the limit holds for saves that arrive together, and notes stay editable', async () => {
  const [ana, pat] = await pair();
  const other = await server.signUpProfessional();
  await addSaved(server.context, ana, limits.saved - 1);

  const answers = await Promise.all([pat, other].map((pro) => ana.request('PUT', pathTo(pro), {})));
  const [accepted, refused] = answers.sort((a, b) => a.status - b.status);
  assert.deepEqual([accepted.status, refused.status], [200, 409]);
  assert.match(refused.body.message, /5,000/);
  assert.equal((await ana.put(pathTo(accepted.body), { note: 'Last one' })).note, 'Last one');
});
