import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { listReports, takeDownReported } from '#server/features/reports/review.js';
import { newPhone } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());
const neighbour = await server.signUp();

const signUpAll = (...identifiers) =>
  Promise.all(identifiers.map((identifier) => server.signUp({ identifier })));
const scoreOf = async (pro) =>
  (await neighbour.get(`/professionals/${pro.professionalId}`)).trustScore;
const latestOf = async (author) => (await author.get('/me/recommendations')).items[0];
const comeOfAge = () => server.clock.advance(7 * DAY);

async function addPhone(person) {
  const phone = newPhone();
  await person.post('/me/phone/request-code', { phone });
  await person.post('/me/phone/verify', { phone, code: '000000' });
}

test('26 aliases of one mailbox are one voice, whether they come of age or post at once', async () => {
  const [first, second] = [await server.signUpProfessional(), await server.signUpProfessional()];
  const aliases = await signUpAll(
    ...Array.from({ length: 24 }, (_, number) => `maxmuster+${number}@gmail.com`),
    'max.muster@gmail.com',
    'M.a.x.Muster+x@googlemail.com',
  );
  for (const alias of aliases) await server.recommend(alias, first);
  comeOfAge();
  await server.sweep();
  await Promise.all(aliases.map((alias) => server.recommend(alias, second)));
  assert.deepEqual([await scoreOf(first), await scoreOf(second)], [1, 1]);
  assert.equal(new Set(aliases.map(({ id }) => id)).size, 26);
});

test('an alias is told why it waits, and counts once the other withdraws or it has a phone', async () => {
  const pro = await server.signUpProfessional();
  const [one, two, three, other] = await signUpAll(
    'ana.b@example.com',
    'ana.b+2@example.com',
    'ana.b+3@example.com',
    'anab@example.com',
  );
  comeOfAge();
  const { id } = await server.recommend(one, pro);
  assert.equal((await server.recommend(other, pro)).state, 'verified');
  for (const alias of [two, three]) {
    assert.deepEqual((await server.recommend(alias, pro)).waitingFor, ['alias']);
  }
  await addPhone(three);
  assert.equal(await scoreOf(pro), 3);
  await one.delete(`/recommendations/${id}`);
  await server.sweep();
  assert.deepEqual([(await latestOf(two)).state, await scoreOf(pro)], ['verified', 3]);
});

test("an alias has no voice for the mailbox's own profile, even if its owner has a phone", async () => {
  const pro = await server.signUpProfessional({ identifier: 'pat@example.com' });
  await addPhone(pro);
  const [alias] = await signUpAll('pat+client@example.com');
  comeOfAge();
  assert.deepEqual((await server.recommend(alias, pro)).waitingFor, ['alias']);
});

test('accounts from before take part from their next sign-in, and the oldest text stays', async () => {
  const pro = await server.signUpProfessional();
  const own = await server.signUpProfessional({ identifier: 'old+shop@example.com' });
  const aliases = await signUpAll('old@example.com', 'old+1@example.com', 'old+2@example.com');
  await server.context.pool.query('update users set mailbox_hash = null');
  comeOfAge();
  for (const alias of aliases) {
    for (const target of [own, pro]) await server.recommend(alias, target);
    server.clock.advance(1000);
  }
  assert.deepEqual([await scoreOf(pro), await scoreOf(own)], [3, 3]);

  for (const { identifier } of [...aliases.toReversed(), own]) await signUpAll(identifier);
  await server.sweep();
  assert.deepEqual([await scoreOf(pro), await scoreOf(own)], [1, 0]);
  const { items } = await neighbour.get(`/professionals/${pro.professionalId}/recommendations`);
  assert.equal(items[0].authorId, aliases[0].id);
});

test('a take-down says so, and holds what that person writes for that professional', async () => {
  const [pro, otherPro] = [await server.signUpProfessional(), await server.signUpProfessional()];
  const [author, alias] = await signUpAll('eve@example.com', 'eve+2@example.com');
  comeOfAge();
  const text = 'He fixed the boiler in an hour and left the kitchen spotless.';
  const { id } = await server.recommend(author, pro, { text });
  await neighbour.post('/reports', { kind: 'recommendation', targetId: id, reason: 'untrue' });
  await server.recommend(alias, pro, { text });
  const replacement = await server.recommend(author, pro, { text: 'Replaced in good time.' });
  await takeDownReported(server.context, (await listReports(server.context, {})).at(-1));
  await server.sweep();

  const { items } = await author.get('/me/recommendations');
  const [removed, held] = [id, replacement.id].map((one) => items.find((item) => item.id === one));
  assert.deepEqual([removed.state, removed.takenDown], ['rejected', true]);
  assert.deepEqual([held.state, held.spamReason], ['pending', 'taken-down']);
  assert.equal(await scoreOf(pro), 0);

  await addPhone(author);
  for (const person of [author, alias]) {
    const again = await server.recommend(person, pro, { text: 'Quite different words.' });
    assert.deepEqual([again.waitingFor, again.spamReason], [['text'], 'taken-down']);
  }
  assert.equal((await server.recommend(author, otherPro)).state, 'verified');
  assert.equal((await server.recommend(neighbour, pro, { text })).state, 'verified');
});
