import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { events } from '#rules/events.js';
import { limits } from '#rules/limits.js';
import { DAY, MINUTE } from '#rules/time.js';
import { LOOPBACK_CODE } from '#server/settings.js';
import { listenAs } from '#server/testing/chat.js';
import { addReferrals } from '#server/testing/fill-to-limit.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import {
  circleReferrals,
  refer,
  referralFields,
  share,
  sharing,
  viewerWithFriends,
} from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const namesSeenBy = async (viewer, query) =>
  (await circleReferrals(viewer, query)).map(({ name }) => name);

async function addPhone(user, phone) {
  await user.post('/me/phone/request-code', { phone });
  await user.post('/me/phone/verify', { phone, code: LOOPBACK_CODE });
}

test('an entry is read as typed, is private, and is made once however often it is sent', async () => {
  const [viewer, ana] = await viewerWithFriends(server, 'Ana');
  const path = `/referrals/${randomUUID()}`;
  const typed = {
    name: ' Dave  Byrne ',
    category: 'plumbing',
    phone: '07400 123456',
    region: 'GB',
  };
  const send = () => ana.put(path, { ...typed, website: 'Dave.example/ ', note: 'Cash' });
  const [made, again] = await Promise.all([send(), send()]);
  assert.deepEqual(again, made);
  assert.deepEqual(
    [made.name, made.phone, made.website, made.note, made.state],
    ['Dave Byrne', '+447400123456', 'https://dave.example/', 'Cash', 'private'],
  );
  assert.deepEqual((await ana.get('/referrals')).items, [made]);
  assert.deepEqual(await namesSeenBy(viewer), []);
});

test('bad input names its field, and stores nothing', async () => {
  const ana = await server.signUp();
  const cases = [
    ['name', { name: ' ' }, /Fill this in/],
    ['name', { name: undefined }, /Fill this in/],
    ['category', { category: 'wizard' }, /Choose/],
    ['phone', { phone: '' }, /number or a website/],
    ['phone', { phone: '07400 123456' }, /country code/],
    ['phone', { phone: 'dave@example.com' }, /phone number/],
    ['website', { website: 'javascript:alert(1)' }, /web address/],
    ['note', { note: 'a'.repeat(201) }, /200/],
    ['text', { ...sharing, text: 'Fine' }, /at least 10/],
    ['text', { ...sharing, text: 'a'.repeat(501) }, /500/],
    ['hired', { ...sharing, hired: false }, /hired/],
    ['phone', { ...sharing, phone: ana.identifier }, /your own number/],
  ];
  for (const [field, fields, message] of cases) {
    const { body } = await ana.request('PUT', `/referrals/${randomUUID()}`, referralFields(fields));
    assert.equal(body.field, field);
    assert.match(body.message, message);
  }
  assert.deepEqual((await ana.get('/referrals')).items, []);
});

test('two devices merge by field, and an edit brings back nothing that was removed', async () => {
  const ana = await server.signUp();
  const { id, claimCode, ...first } = await share(ana, { note: 'Cash' });
  const path = `/referrals/${id}`;
  await ana.patch(path, { name: 'David Byrne' });
  const edited = await ana.patch(path, { note: 'Card' });
  assert.deepEqual([edited.name, edited.note, edited.state], ['David Byrne', 'Card', 'verified']);
  const was = { note: 'Cash' };
  assert.equal((await ana.request('PATCH', path, { note: 'Old copy', was })).status, 409);
  assert.equal((await ana.request('DELETE', path, { was })).status, 409);
  assert.deepEqual(await ana.put(path, { ...first, onlyIfNew: true }), edited);

  await ana.delete(path);
  await ana.delete(path);
  assert.equal((await ana.request('PATCH', path, { note: 'Late' })).status, 404);
  const undone = await ana.put(path, first);
  assert.deepEqual([undone.claimCode, undone.savedAt], [claimCode, first.savedAt]);
});

test('past the limit a new entry is refused, and an old one can still be edited', async () => {
  const ana = await server.signUp();
  const { id } = await refer(ana);
  await addReferrals(server.context, ana, limits.referrals - 1);
  const { status, body } = await ana.request('PUT', `/referrals/${randomUUID()}`, referralFields());
  assert.equal(status, 409);
  assert.match(body.message, /1,000/);
  await ana.put(`/referrals/${id}`, { note: 'Still mine' });
});

test('a pending one says why, and is verified by a phone or by age, or else rejected', async (t) => {
  const viewer = await server.signUp();
  const [ana, bea] = [
    await server.signUp({ identifier: newEmail() }),
    await server.signUp({ identifier: newEmail() }),
  ];
  for (const friend of [ana, bea]) await server.connect(viewer, friend);
  const ownNumber = newPhone();
  const waiting = await share(ana, { name: 'By phone' });
  const ofHerself = await share(ana, { name: 'Herself', phone: ownNumber });
  await share(bea, { name: 'By age' });
  const held = await share(bea, { name: 'Held', text: 'See www.example.com now' });
  assert.deepEqual([waiting.state, waiting.waitingFor], ['pending', ['account']]);
  assert.deepEqual([held.waitingFor, held.spamReason], [['account', 'text'], 'link']);
  assert.deepEqual(await namesSeenBy(viewer), []);

  const { heard } = await listenAs(t, server, ana);
  await addPhone(ana, ownNumber);
  assert.deepEqual(await namesSeenBy(viewer), ['By phone']);
  assert.equal((await ana.get(`/referrals/${ofHerself.id}`)).state, 'private');
  assert.deepEqual(
    (await heard(events.notification)).map(({ referralId }) => referralId),
    [waiting.id],
  );

  server.clock.advance(30 * DAY);
  await server.sweep();
  assert.deepEqual((await namesSeenBy(viewer)).sort(), ['By age', 'By phone']);
  assert.equal((await bea.patch(`/referrals/${held.id}`, { note: 'Hm' })).state, 'rejected');
  assert.equal((await bea.patch(`/referrals/${held.id}`, sharing)).state, 'verified');
});

test('aliases of one mailbox share a number once', async () => {
  const phone = newPhone();
  const aliases = [];
  for (const tag of ['a', 'b'])
    aliases.push(await server.signUp({ identifier: `ana+${tag}@example.com` }));
  server.clock.advance(7 * DAY);
  assert.equal((await share(aliases[0], { phone })).state, 'verified');
  assert.deepEqual((await share(aliases[1], { phone })).waitingFor, ['alias']);
});

test('new words are judged again, and so is one text pasted for several', async () => {
  const [viewer, ana] = await viewerWithFriends(server, 'Ana');
  const text = 'Came on a Sunday night and had it fixed within the hour.';
  const { id } = await share(ana, { text });
  assert.equal((await share(ana, { text })).spamReason, 'pasted');
  const edited = await ana.patch(`/referrals/${id}`, { text: 'Ring +44 7400 123456 now' });
  assert.equal(edited.spamReason, 'contact');
  assert.deepEqual(await namesSeenBy(viewer), []);
});

test('one number shows once under all its friends: more friends first, then newer', async () => {
  const [viewer, ana, bea] = await viewerWithFriends(server, 'Ana', 'Bea');
  const stranger = await server.signUp();
  const steps = [
    [ana, { name: 'Dave', phone: '+44 7400 123456', note: 'Private' }],
    [ana, { name: 'Dave B', phone: '07400123456', region: 'GB' }],
    [bea, { name: 'David', phone: '0044 7400-123456', text: 'Fair prices, always.' }],
    [stranger, { name: 'Davy', phone: '+447400123456' }],
    [ana, { name: 'Older', phone: null, website: 'older.example' }],
    [bea, { name: 'Newer', phone: null, website: 'newer.example' }],
  ];
  for (const [author, fields] of steps) {
    server.clock.advance(MINUTE);
    await share(author, fields);
  }
  const items = await circleReferrals(viewer);
  assert.deepEqual(
    items.map(({ name, circleCount }) => `${name} ${circleCount}`),
    ['David 2', 'Newer 1', 'Older 1'],
  );
  assert.deepEqual(
    items[0].referrers.map(({ displayName, name, town, text }) => [displayName, name, town, text]),
    [
      ['Bea', 'David', 'Lisbon', 'Fair prices, always.'],
      ['Ana', 'Dave B', 'Lisbon', sharing.text],
    ],
  );
  assert.doesNotMatch(JSON.stringify(items), /Private|claim/);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await viewer.get(`/feed/referrals?limit=1${cursor && `&cursor=${cursor}`}`);
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(paged, items);
  assert.deepEqual(await namesSeenBy(viewer, { friendId: ana.id }), ['Dave B', 'Older']);
  assert.deepEqual((await viewer.get('/feed/referrals/overview')).categories, { plumbing: 3 });
});

test('chips and search cover them, by trade, problem, name and words but never the note', async () => {
  const [viewer, ana] = await viewerWithFriends(server, 'Ana');
  await share(ana, { name: 'Dave Byrne', note: 'axolotl' });
  await share(ana, {
    name: 'Jürgen Volt',
    category: 'electrical',
    text: 'Wired our narwhal tank.',
  });
  const expected = {
    plumber: ['Dave Byrne'],
    'my tap is dripping all night': ['Dave Byrne'],
    Elektriker: ['Jürgen Volt'],
    juergen: ['Jürgen Volt'],
    byr: ['Dave Byrne'],
    byrme: ['Dave Byrne'],
    narwhal: ['Jürgen Volt'],
    axolotl: [],
    massage: [],
    '%': [],
  };
  for (const [q, names] of Object.entries(expected)) {
    assert.deepEqual(await namesSeenBy(viewer, { q }), names, q);
  }
  assert.deepEqual(await namesSeenBy(viewer, { category: 'electrical' }), ['Jürgen Volt']);
  assert.deepEqual((await viewer.get('/feed/referrals/overview?q=plumber')).categories, {
    plumbing: 1,
  });
});

test('friends hear of a shared one at once, and of a private one or a note never', async (t) => {
  const [viewer, ana] = await viewerWithFriends(server, 'Ana');
  const [friend, otherDevice] = [await listenAs(t, server, viewer), await listenAs(t, server, ana)];
  const reloads = async () => (await friend.heard(events.feedChanged)).length;
  const path = `/referrals/${(await refer(ana)).id}`;
  assert.equal(await reloads(), 0);
  await ana.patch(path, sharing);
  await ana.patch(path, { note: 'Cash' });
  assert.equal(await reloads(), 1);
  await ana.patch(path, { name: 'David' });
  await ana.delete(path);
  assert.equal(await reloads(), 3);
  const rows = (await otherDevice.heard(events.referralChanged)).map(({ row }) => row);
  assert.deepEqual([rows[0].state, rows.at(-2).name, rows.at(-1)], ['private', 'David', null]);
});

test("they go on unsharing, a block, a removal or erasure, and a friend's copy stays", async () => {
  const endings = {
    unshare: ({ ana, id }) => ana.patch(`/referrals/${id}`, { shared: false }),
    block: ({ ana, viewer }) => viewer.post('/blocks', { userId: ana.id }),
    disconnect: ({ ana, connection }) => ana.delete(`/connections/${connection.id}`),
    async erase({ ana, viewer }) {
      await ana.delete('/me');
      assert.deepEqual(await namesSeenBy(viewer), []);
      server.clock.advance(30 * DAY);
      await server.sweep();
      const { rows } = await server.context.pool.query(
        'select from referrals where author_id = $1',
        [ana.id],
      );
      assert.equal(rows.length, 0);
    },
  };
  for (const [name, end] of Object.entries(endings)) {
    const [viewer, ana] = [await server.signUp(), await server.signUp()];
    const connection = await server.connect(viewer, ana);
    const { id, phone } = await share(ana);
    const copy = await refer(viewer, { phone, copyOf: id });
    assert.equal((await namesSeenBy(viewer)).length, 1);
    await end({ ana, viewer, id, connection });
    assert.deepEqual(await namesSeenBy(viewer), [], name);
    assert.deepEqual((await viewer.get('/referrals')).items, [copy], name);
  }
});
