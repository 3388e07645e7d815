import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { events } from '#rules/events.js';
import { MINUTE } from '#rules/time.js';
import { listReports, takeDownReported } from '#server/features/reports/review.js';
import { listenAs } from '#server/testing/chat.js';
import { newPhone, plumberProfile } from '#server/testing/people.js';
import {
  circleReferrals,
  refer,
  share,
  sharing,
  viewerWithFriends,
} from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const serviceName = 'Leak repair';
const reread = (author, { id }) => author.get(`/referrals/${id}`);
const codeOf = async (user, method, path, body) =>
  (await user.request(method, path, body)).body.code;

test('a confirmed claim becomes a ranked recommendation, and takes its place in Saved', async (t) => {
  const [viewer, ana] = await viewerWithFriends(server, 'Ana Sousa');
  const text = 'Came on a Sunday night and had it fixed within the hour.';
  const referral = await share(ana, { note: 'Cash only', text });
  const copy = await refer(viewer, { phone: referral.phone, copyOf: referral.id, note: 'Try' });
  const dave = await server.signUp({ name: 'Dave Byrne' });
  const link = `/claims/${referral.claimCode}`;
  const { name, category, phone } = referral;
  assert.deepEqual(await dave.get(link), {
    ...{ name, category, phone, website: null, text },
    ...{ authorFirstName: 'Ana', isOwn: false, claimed: false },
  });
  assert.equal(await codeOf(dave, 'POST', link), 'publish_first');
  const confirming = [`/referrals/${referral.id}/confirm`, { serviceName }];
  assert.equal(await codeOf(ana, 'POST', ...confirming), 'not_claimed');

  const { heard } = await listenAs(t, server, ana);
  const profile = await dave.put('/me/professional', plumberProfile);
  await Promise.all([dave.post(link), dave.post(link)]);
  assert.equal((await heard(events.notification)).length, 1);
  assert.equal((await reread(ana, referral)).professionalId, profile.id);
  assert.deepEqual((await viewer.get('/feed')).items, []);
  assert.equal((await reread(viewer, copy)).professionalId, null);

  const wrong = await codeOf(ana, 'POST', confirming[0], { serviceName: 'Juggling' });
  assert.equal(wrong, 'service_unknown');
  assert.equal((await circleReferrals(viewer)).length, 1);
  await ana.put(`/saved/${profile.id}`, { note: 'Boiler' });
  const answers = await Promise.all([1, 2].map(() => ana.request('POST', ...confirming)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 404]);

  const [card] = (await viewer.get('/feed')).items;
  assert.deepEqual([card.id, card.trustScore, card.excerpt.text], [profile.id, 4, text]);
  assert.deepEqual(await circleReferrals(viewer), []);
  assert.deepEqual((await ana.get('/referrals')).items, []);
  assert.equal((await ana.get('/saved')).items[0].note, 'Boiler\nCash only');

  assert.equal((await reread(viewer, copy)).claimants[0].confirmedByFriend, true);
  const saved = await viewer.post(`/referrals/${copy.id}/swap`);
  assert.deepEqual([saved.professionalId, saved.note], [profile.id, 'Try']);
  assert.deepEqual((await viewer.get('/me/recommendations')).items, []);
});

test('a forwarded link takes nothing, and keeps nobody out', async () => {
  const ana = await server.signUpProfessional();
  const referral = await refer(ana);
  const link = `/claims/${referral.claimCode}`;
  assert.equal(await codeOf(ana, 'POST', link), 'own_referral');
  const [impostor, dave, blocked] = [
    await server.signUpProfessional({ name: 'Ivo Impostor' }),
    await server.signUpProfessional({ name: 'Dave Byrne' }),
    await server.signUpProfessional(),
  ];
  await ana.post('/blocks', { userId: blocked.id });
  assert.equal(await codeOf(blocked, 'POST', link), 'claim_unknown');
  for (const claimant of [impostor, dave]) {
    server.clock.advance(MINUTE);
    await claimant.post(link);
  }
  const claimants = async () =>
    (await reread(ana, referral)).claimants.map(({ displayName }) => displayName);
  assert.deepEqual(await claimants(), ['Ivo Impostor', 'Dave Byrne']);

  await ana.delete(`/referrals/${referral.id}/claimants/${impostor.professionalId}`);
  await impostor.post(link);
  assert.deepEqual(await claimants(), ['Dave Byrne']);
  const path = `/referrals/${referral.id}/confirm`;
  const words = { serviceName, text: 'Quick and tidy.', hired: true };
  const toImpostor = { ...words, professionalId: impostor.professionalId };
  assert.equal(await codeOf(ana, 'POST', path, toImpostor), 'not_claimed');
  assert.equal((await ana.request('POST', path, { serviceName })).body.field, 'text');
  assert.equal((await ana.post(path, words)).professionalId, dave.professionalId);
});

test('"Remove me" needs no account, lasts, and binds that author alone', async () => {
  const [viewer, ana, bea] = await viewerWithFriends(server, 'Ana', 'Bea');
  const referral = await share(ana, { note: 'Mine' });
  const { phone, claimCode } = referral;
  await share(bea, { phone });
  await server.visitor.post(`/claims/${claimCode}/remove`);
  await server.visitor.post(`/claims/${claimCode}/remove`);
  const kept = await reread(ana, referral);
  assert.deepEqual([kept.state, kept.barredBy, kept.note], ['private', 'professional', 'Mine']);
  assert.equal(await codeOf(viewer, 'GET', `/claims/${claimCode}`), 'claim_unknown');

  const reshare = ({ id }, more) => codeOf(ana, 'PUT', `/referrals/${id}`, { ...sharing, ...more });
  assert.equal(await reshare(referral, { phone: newPhone() }), 'asked_to_be_removed');
  await ana.delete(`/referrals/${referral.id}`);
  assert.equal(await reshare(await refer(ana, { phone })), 'asked_to_be_removed');
  assert.equal((await circleReferrals(viewer))[0].circleCount, 1);
});

test('a professional whose verified number is shared is asked once, and only a yes tells', async () => {
  const [ana, bea, cem] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const dave = await server.signUp();
  const phone = dave.identifier;
  const isAsked = async () => (await dave.get('/me/professional/referrals')).waiting;
  const [first, unshared] = [await share(ana, { phone }), await refer(cem, { phone })];
  assert.equal(await isAsked(), false);
  const profile = await dave.put('/me/professional', plumberProfile);
  assert.equal(await isAsked(), true);

  await dave.post('/me/professional/referrals', { tell: false });
  assert.equal(await isAsked(), false);
  const second = await share(bea, { phone });
  await dave.post('/me/professional/referrals', { tell: true });
  assert.deepEqual(await reread(ana, first), first);
  assert.deepEqual(await reread(cem, unshared), unshared);
  assert.equal((await reread(bea, second)).professionalId, profile.id);

  await dave.post(`/claims/${first.claimCode}`);
  assert.equal((await reread(ana, first)).professionalId, profile.id);
  await dave.put('/me/professional', { ...plumberProfile, published: false });
  assert.deepEqual((await reread(ana, first)).claimants, []);
});

test('a friend can report one, and a take-down lasts', async () => {
  const [viewer, ana] = await viewerWithFriends(server, 'Ana');
  const referral = await share(ana, { note: 'Private' });
  const report = { kind: 'referral', targetId: referral.id, reason: 'untrue' };
  assert.equal(await codeOf(await server.signUp(), 'POST', '/reports', report), 'not_found');
  await viewer.post('/reports', report);
  const [{ id, text }] = await listReports(server.context, {});
  assert.match(text, /Dave Byrne.*Came the same day/s);
  assert.doesNotMatch(text, /Private/);

  await takeDownReported(server.context, { id });
  const { state, barredBy } = await reread(ana, referral);
  assert.deepEqual([state, barredBy], ['rejected', 'operator']);
  assert.equal((await share(ana, { phone: referral.phone })).spamReason, 'taken-down');
  assert.deepEqual(await circleReferrals(viewer), []);
});
