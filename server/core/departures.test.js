import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { events } from '#rules/events.js';
import { listenAs } from '#server/testing/chat.js';
import { startTestServer } from '#server/testing/server.js';
import { broadcasts } from './departures.js';

const server = await startTestServer();
after(() => server.close());

/** What the person's open app hears while `action` runs. */
async function heardDuring(t, person, event, action) {
  const { heard } = await listenAs(t, server, person);
  await action();
  return heard(event);
}

const circleReloads = async (t, person, action) =>
  (await heardDuring(t, person, events.circleChanged, action)).length > 0;

test('a request by address leaves the open app when it is cancelled, or its sender goes', async (t) => {
  const identifier = 'asked@example.com';
  const [ana, bea] = [await server.signUp(), await server.signUp({ identifier })];
  const ask = () => ana.post('/connections/look-up', { identifier });
  const { id } = await ask();
  assert.ok(await circleReloads(t, bea, () => ana.delete(`/connections/${id}`)));
  await ask();
  assert.ok(await circleReloads(t, bea, () => ana.delete('/me')));
});

test('a request that waited for a number shows when that number is added', async (t) => {
  const phone = '+351912777888';
  const [ana, bea] = [await server.signUp(), await server.signUp({ identifier: 'b@example.com' })];
  await ana.post('/connections/look-up', { identifier: phone });
  await bea.post('/me/phone/request-code', { phone });
  assert.ok(
    await circleReloads(t, bea, () => bea.post('/me/phone/verify', { phone, code: '000000' })),
  );
  assert.equal((await bea.get('/connections/incoming')).items.length, 1);
});

test('a new name reaches friends and chats, and no stranger', async (t) => {
  const [friend, seeker, stranger] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const pat = await server.signUpProfessional();
  await server.connect(friend, pat);
  await seeker.post('/conversations', { professionalId: pat.professionalId });
  const reloads = [];
  for (const person of [friend, seeker, stranger]) {
    const rename = () => pat.patch('/me', { displayName: `Pat ${reloads.length}` });
    reloads.push(await circleReloads(t, person, rename));
  }
  assert.deepEqual(reloads, [true, true, false]);
});

test('strangers hear that a profile was hidden or deleted, but not of other edits', async (t) => {
  const [stranger, pat] = [await server.signUp(), await server.signUpProfessional()];
  const during = (action) => heardDuring(t, stranger, events.personHidden, action);
  const hidden = [{ idEnding: pat.id.slice(-8) }];
  const change = (fields) => () => pat.patch('/me/professional', fields);
  assert.deepEqual(await during(change({ bio: 'New' })), []);
  assert.deepEqual(await during(change({ published: false })), hidden);
  assert.deepEqual(await during(change({ published: false })), []);
  assert.deepEqual(await during(change({ published: true })), []);
  assert.deepEqual(await during(() => pat.delete('/me')), hidden);
});

test('strangers hear of an author who leaves, and of nobody whom they could not see', async (t) => {
  const [stranger, author, lurker] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  await server.recommend(author, await server.signUpProfessional());
  const heard = await heardDuring(t, stranger, events.personHidden, async () => {
    for (const person of [lurker, author]) await person.delete('/me');
  });
  assert.deepEqual(heard, [{ idEnding: author.id.slice(-8) }]);
});

test('strangers hear whose recommendation was replaced or withdrawn, unless it never showed', async (t) => {
  const [stranger, author] = [await server.signUp(), await server.signUp()];
  const newcomer = await server.signUp({ identifier: 'pending@example.com' });
  const pat = await server.signUpProfessional();
  const during = (action) => heardDuring(t, stranger, events.personHidden, action);
  async function replaceAndWithdraw(person) {
    await server.recommend(person, pat);
    const { id } = await server.recommend(person, pat, { text: 'On second thoughts, only fair.' });
    for (let time = 1; time <= 2; time += 1) await person.delete(`/recommendations/${id}`);
  }
  const hidden = { idEnding: pat.id.slice(-8) };
  assert.deepEqual(await during(() => replaceAndWithdraw(author)), [hidden, hidden]);
  assert.deepEqual(await during(() => replaceAndWithdraw(newcomer)), []);
});

test('throwaway accounts cannot keep every open app busy', async (t) => {
  const stranger = await server.signUp();
  const throwaways = await Promise.all(
    Array.from({ length: broadcasts.limit + 2 }, () => server.signUpProfessional()),
  );
  server.context.settings.rateLimits = true;
  t.after(() => (server.context.settings.rateLimits = false));
  const heard = await heardDuring(t, stranger, events.personHidden, async () => {
    for (const person of throwaways) await person.delete('/me');
  });
  assert.equal(heard.length, broadcasts.limit);
});
