import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { listReports, takeDownReported } from '#server/features/reports/review.js';
import { answer, answersTo, ask, codeOf } from '#server/testing/asks.js';
import { listenAs } from '#server/testing/chat.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { refer, share, viewerWithFriends } from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';
import { eventually } from '#server/testing/wait.js';

const server = await startTestServer();
after(() => server.close());

const refusal = async (person, path, body) => (await person.request('POST', path, body)).body.code;
const listed = async (person) => (await person.get('/asks')).items.map(({ id }) => id);
const waiting = async (person) => (await person.get('/updates')).asks.map(({ id }) => id);
const pick = (rows, ...keys) => rows.map((row) => keys.map((key) => row[key]));

test('an ask is answered, seen, thanked for and closed', async (t) => {
  const [vera, ana, ben] = await viewerWithFriends(server, 'Ana', 'Ben');
  const pro = await server.signUpProfessional();
  const recommendation = await server.recommend(ana, pro);
  await refer(ana, { category: 'massage' });
  const [veras, anas] = [await listenAs(t, server, vera), await listenAs(t, server, ana)];
  const asked = await ask(vera);
  assert.deepEqual(pick(await anas.heard('notification'), 'event', 'askId', 'category'), [
    ['asked', asked.id, 'plumbing'],
  ]);
  assert.deepEqual(await waiting(ana), [asked.id]);
  const { items } = await ana.get(`/asks/${asked.id}/choices`);
  assert.deepEqual(pick(items, 'recommendationId', 'matches'), [
    [recommendation.id, true],
    [null, false],
  ]);

  const given = { recommendationId: recommendation.id, text: 'Say hello.' };
  const [first, again] = await Promise.all([1, 2].map(() => answer(ana, asked, given)));
  assert.equal(again.id, first.id);
  assert.deepEqual(pick(await veras.heard('notification'), 'event'), [['answered']]);
  assert.deepEqual([await waiting(vera), await waiting(ana)], [[asked.id], []]);
  assert.deepEqual(pick(await answersTo(vera, asked), 'group', 'text', 'words', 'isNew'), [
    [pro.professionalId, 'Say hello.', 'Quick and tidy.', true],
  ]);

  await ben.post(`/asks/${asked.id}/seen`, { hidden: true });
  await ben.post(`/asks/${asked.id}/seen`);
  assert.deepEqual([await listed(ben), await waiting(ben)], [[], []]);
  await vera.post(`/asks/${asked.id}/seen`, { answerIds: [first.id] });
  assert.deepEqual(await waiting(vera), []);
  await Promise.all([1, 2].map(() => vera.post(`/answers/${first.id}/thank`)));
  assert.deepEqual(pick(await anas.heard('notification'), 'event'), [['asked'], ['thanked']]);

  assert.equal(await refusal(ana, `/asks/${asked.id}/close`), 'ask_unavailable');
  const closed = await vera.post(`/asks/${asked.id}/close`);
  assert.deepEqual([closed.state, closed.answers.length], ['closed', 1]);
  assert.equal(await refusal(ana, `/asks/${asked.id}/answers`, given), 'ask_closed');
  assert.deepEqual([await listed(vera), await listed(ana)], [[asked.id], []]);
});

test('what is private or unverified is only passed on, and moves no score', async () => {
  const [vera, ana, ben] = await viewerWithFriends(server, 'Ana', 'Ben');
  const unverified = await server.signUp({ identifier: newEmail() });
  await server.connect(vera, unverified);
  const [pro, phone] = [await server.signUpProfessional(), newPhone()];
  const shared = await share(ben, { phone });
  const asked = await ask(vera);
  const kept = await refer(ana, { phone, note: 'Axolotl', text: 'An axolotl draft.' });
  await answer(ana, asked, { referralId: kept.id });
  await answer(ben, asked, { referralId: shared.id });
  const pending = await server.recommend(unverified, pro, { text: 'An axolotl job.' });
  await answer(unverified, asked, { recommendationId: pending.id });

  const answers = await answersTo(vera, asked);
  assert.deepEqual(pick(answers, 'group', 'recommended'), [
    [phone, false],
    [phone, true],
    [pro.professionalId, false],
  ]);
  assert.equal(answers[2].professional.trustScore, 0);
  assert.doesNotMatch(JSON.stringify(answers), /axolotl/i);
  const theirs = { referralId: shared.id };
  assert.equal(await refusal(ana, `/asks/${asked.id}/answers`, theirs), 'nothing_to_pass_on');
});

test('what a friend posts later in the trade joins the ask, unknown to them', async (t) => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const pro = await server.signUpProfessional({
    category: 'roofing',
    otherCategories: ['plumbing'],
  });
  const asked = await ask(vera, { to: [] });
  const [veras, anas] = [await listenAs(t, server, vera), await listenAs(t, server, ana)];
  await server.recommend(await server.signUp(), pro);
  await share(ana, { category: 'massage', text: 'Found the knot at once.' });
  await server.recommend(ana, pro);
  const reworded = await server.recommend(ana, pro, { text: 'Even better the second time.' });
  const answers = await answersTo(vera, asked);
  assert.deepEqual(pick(answers, 'joined', 'words'), [[true, reworded.text]]);
  assert.equal((await veras.heard('notification')).length, 1);

  await vera.post(`/answers/${answers[0].id}/thank`);
  assert.deepEqual(pick(await anas.heard('notification'), 'event', 'askId'), [
    ['thanked', undefined],
  ]);
  assert.deepEqual(await anas.heard('ask:changed'), []);
  assert.equal((await ana.request('GET', `/asks/${asked.id}`)).status, 404);
  await ana.delete(`/recommendations/${reworded.id}`);
  assert.deepEqual(await answersTo(vera, asked), []);
});

test('an answer follows its referral to a profile, and goes on "Remove me"', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const [joiner, leaver] = [await share(ana), await share(ana)];
  const asked = await ask(vera);
  for (const { id } of [joiner, leaver]) await answer(ana, asked, { referralId: id, text: 'Him!' });
  const pro = await server.signUpProfessional();
  await pro.post(`/claims/${joiner.claimCode}`);
  await server.visitor.post(`/claims/${leaver.claimCode}/remove`);
  await ana.post(`/referrals/${joiner.id}/confirm`, {
    serviceName: 'Leak repair',
    text: 'Fixed the leak in no time.',
  });
  assert.deepEqual(pick(await answersTo(vera, asked), 'professionalId', 'text', 'joined'), [
    [pro.professionalId, 'Him!', false],
  ]);
});

test('a link shows a first name and the question, takes an answer, and ends with its ask', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const asked = await ask(vera, { text: 'A <b>plumber</b>, anyone?' });
  await answer(ana, asked);
  const code = codeOf(asked);
  const page = String(await server.visitor.get(`/ask/${code}).`));
  assert.match(page, /og:title" content="Vera is asking/);
  assert.match(page, /A &lt;b&gt;plumber/);
  assert.doesNotMatch(page, /Viewer|Lisbon|Dave|Ana\b/);

  const visitor = await server.signUp();
  const named = { referralId: (await refer(visitor)).id };
  assert.equal(await refusal(visitor, `/asks/${asked.id}/answers`, named), 'ask_unavailable');
  assert.equal((await visitor.get(`/ask-links/${code}`)).id, asked.id);
  await answer(visitor, asked, { ...named, code });
  assert.deepEqual(pick(await answersTo(vera, asked), 'inCircle'), [[true], [false]]);
  assert.equal((await answersTo(visitor, asked)).length, 1);
  const connection = await vera.post('/connections', { userId: visitor.id });
  assert.equal(connection.state, 'accepted');
  await vera.delete(`/connections/${connection.id}`);
  assert.equal((await answersTo(vera, asked)).length, 1);

  server.clock.advance(14 * DAY);
  assert.equal((await vera.get(`/asks/${asked.id}`)).state, 'closed');
  for (const path of [`/ask/${code}`, `/links/ask/${code}`, `/ask-links/${code}`]) {
    assert.equal((await visitor.request('GET', path)).status, 404);
  }
});

test('a sensitive category is in no notification, and the switch silences the rest', async (t) => {
  const [vera, ana, ben] = await viewerWithFriends(server, 'Ana', 'Ben');
  await ben.patch('/me', { notifications: { asks: false } });
  const [anas, bens] = [await listenAs(t, server, ana), await listenAs(t, server, ben)];
  await ask(vera, { text: 'Who knows a dentist?', category: 'dentist' });
  const heard = await anas.heard('notification');
  assert.equal(heard.length, 1);
  assert.doesNotMatch(JSON.stringify(heard), /dentist/);
  assert.deepEqual(await bens.heard('notification'), []);
  assert.equal((await bens.heard('ask:changed')).length, 1);
});

test('the last of a large circle is told too', async (t) => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const pushed = t.mock.method(server.context.push, 'notify');
  await server.context.pool.query(
    `with crowd as (insert into users (created_at) select now() from generate_series(1, 600) returning id)
    insert into connections (user_a, user_b, state, requested_by, created_at)
    select least(id, $1), greatest(id, $1), 'accepted', id, now() from crowd`,
    [vera.id],
  );
  const { heard } = await listenAs(t, server, ana);
  const { id } = await ask(vera);
  assert.deepEqual(await heard('ask:changed'), [{ id, spreadSeconds: 6 }]);
  const told = () => new Set(pushed.mock.calls.map((call) => call.arguments[0]));
  await eventually(() => assert.equal(told().size, 601));
});

test('limits hold under parallel requests, and a repeat counts once', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const text = 'Who knows a roofer?';
  const refusalsOf = async (count, send) =>
    (await Promise.all(Array.from({ length: count }, send))).filter(Boolean);
  assert.equal(await refusal(vera, '/asks', { text, to: [randomUUID()] }), 'not_in_circle');
  const id = randomUUID();
  assert.deepEqual(await refusalsOf(2, () => refusal(vera, '/asks', { id, text })), []);
  assert.equal(await refusal(vera, '/asks', { id, text: `${text}!` }), 'ask_already_sent');

  const answerAnew = async () =>
    refusal(ana, `/asks/${id}/answers`, { referralId: (await refer(ana)).id });
  assert.deepEqual(await refusalsOf(6, answerAnew), ['too_many_answers']);
  const askAnew = () => refusal(vera, '/asks', { text });
  const removeAll = async () => {
    for (const one of await listed(vera)) await vera.delete(`/asks/${one}`);
  };
  assert.deepEqual(await refusalsOf(5, askAnew), ['too_many_open_asks']);
  await removeAll();
  assert.deepEqual(await refusalsOf(5, askAnew), []);
  await removeAll();
  assert.equal(await askAnew(), 'too_many_asks');
});

test('a repeat for other friends is refused, and is not taken as sent', async () => {
  const [vera, ana, ben] = await viewerWithFriends(server, 'Ana', 'Ben');
  const first = { id: randomUUID(), text: 'Who knows a roofer?', to: [ana.id] };
  await vera.post('/asks', first);
  assert.equal((await vera.post('/asks', { ...first, to: [ana.id, ana.id] })).id, first.id);
  for (const to of [[], [ben.id], [ana.id, ben.id], undefined]) {
    assert.equal(await refusal(vera, '/asks', { ...first, to }), 'ask_already_sent');
  }
});

test('five answers of one person show, and one that has gone makes room', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const asked = await ask(vera);
  const referrals = [];
  for (const job of ['tap', 'boiler', 'drain', 'shower', 'sink', 'radiator']) {
    referrals.push(await share(ana, { text: `Mended our ${job}.` }));
  }
  assert.deepEqual(new Set(referrals.map(({ state }) => state)), new Set(['verified']));
  assert.equal((await answersTo(vera, asked)).length, 5);

  const sixth = { referralId: referrals.pop().id };
  for (const { id } of referrals) await answer(ana, asked, { referralId: id });
  assert.equal(await refusal(ana, `/asks/${asked.id}/answers`, sixth), 'too_many_answers');
  await server.visitor.post(`/claims/${referrals[0].claimCode}/remove`);
  await answer(ana, asked, sixth);
  assert.equal((await answersTo(vera, asked)).length, 5);
});

test('an answer is new to an asker who had read it when it joined by itself', async (t) => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const asked = await ask(vera);
  const given = { referralId: (await share(ana)).id, text: 'Mention my name.' };
  await vera.post(`/asks/${asked.id}/seen`, { answerIds: [(await answersTo(vera, asked))[0].id] });
  const { heard } = await listenAs(t, server, vera);
  await Promise.all([1, 2].map(() => answer(ana, asked, given)));
  assert.deepEqual(pick(await heard('notification'), 'event'), [['answered']]);
  assert.deepEqual(pick(await answersTo(vera, asked), 'text', 'isNew'), [[given.text, true]]);
});

test('an ask and an answer can be reported and taken down', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const asked = await ask(vera);
  const given = await answer(ana, asked, {
    referralId: (await share(ana, { text: 'Fixed it, unlike you.' })).id,
    text: 'Rude words',
  });
  await vera.post('/reports', { kind: 'answer', targetId: given.id, reason: 'abuse' });
  await ana.post('/reports', { kind: 'ask', targetId: asked.id, reason: 'spam' });
  const [ofAnswer, ofAsk] = await listReports(server.context, {});
  assert.match(ofAnswer.text, /Dave Byrne.*Rude words.*unlike you/s);
  await takeDownReported(server.context, ofAnswer);
  assert.deepEqual(await answersTo(vera, asked), []);
  await takeDownReported(server.context, ofAsk);
  assert.deepEqual([await listed(vera), await listed(ana)], [[], []]);
});

test("news holds what friends have lately made known, and nobody else's", async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const pro = await server.signUpProfessional();
  const news = async () => pick((await vera.get('/updates')).news, 'name');
  await server.recommend(await server.signUp(), pro);
  await server.recommend(ana, pro);
  await refer(ana, { name: 'Private' });
  await share(ana);
  assert.deepEqual(await news(), [['Dave Byrne'], ['Pat Plumber']]);
  await vera.post('/blocks', { userId: pro.id });
  assert.deepEqual(await news(), [['Dave Byrne']]);
  server.clock.advance(14 * DAY);
  assert.deepEqual(await news(), []);
});
