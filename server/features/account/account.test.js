import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { newEmail, plumberProfile } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

test('a home is kept as an area, and moves three times a day and six times in 30 days', async () => {
  const user = await server.signUp({ home: { lat: 0, lng: 0 } });
  assert.equal(user.onboarded, true);
  const moveTo = (homeLat) => user.request('PATCH', '/me', { homeLat, homeLng: -9.13749 });
  const { body } = await moveTo(38.72551);
  assert.deepEqual([body.homeLat, body.homeLng], [38.73, -9.14]);
  const statuses = [];
  for (const lat of [38.731, 39, 40, 41]) statuses.push((await moveTo(lat)).status);
  assert.deepEqual(statuses, [200, 200, 200, 429]);
  server.clock.advance(DAY);
  for (const lat of [41, 42, 43]) assert.equal((await moveTo(lat)).status, 200);
  server.clock.advance(28 * DAY);
  assert.match((await moveTo(44)).body.message, /6 times in 30 days/);
  server.clock.advance(DAY);
  assert.equal((await moveTo(44)).status, 200);
});

test('a refusal names the field, in the caller’s language, and changes nothing', async () => {
  const user = await server.signUp({ name: 'Ana' });
  const change = { displayName: 'x'.repeat(81), homeLabel: 'Elsewhere' };
  const { status, body } = await user.request('PATCH', '/me', change, {
    'accept-language': 'de-DE,de;q=0.9',
  });
  assert.deepEqual([status, body.message], [400, 'displayName: Verwende höchstens 80 Zeichen.']);
  assert.equal((await user.get('/me')).homeLabel, user.homeLabel);
});

test('a name that shows nothing is refused, while joined emoji are kept', async () => {
  const user = await server.signUp();
  for (const displayName of ['\u200b', '\u3164 \u2060'])
    assert.equal((await user.request('PATCH', '/me', { displayName })).body.field, 'displayName');
  assert.equal((await user.patch('/me', { displayName: '👩‍🔧' })).displayName, '👩‍🔧');
});

test('a link may be of any kind, and one to the wrong network says so', async () => {
  const pro = await server.signUpProfessional({
    socialLinks: [
      { kind: 'Instagram', url: '@pat' },
      { kind: 'pinterest', url: 'pinterest.com/pat' },
    ],
  });
  assert.deepEqual(pro.profile.socialLinks, [
    { kind: 'instagram', url: 'https://instagram.com/pat' },
    { kind: 'website', url: 'https://pinterest.com/pat' },
  ]);
  const socialLinks = [{ kind: 'instagram', url: 'https://example.com/pat' }];
  const { body } = await pro.request('PUT', '/me/professional', { ...pro.profile, socialLinks });
  assert.match(body.message, /a link to Instagram/);
});

test('a phone number in use is refused, and a sign-in code does not add one', async () => {
  const [owner, user] = [await server.signUp(), await server.signUp({ identifier: newEmail() })];
  const phone = owner.identifier;
  const confirm = async () =>
    (await user.request('POST', '/me/phone/verify', { phone, code: '000000' })).body.code;
  await server.visitor.post('/auth/request-code', { identifier: phone });
  assert.equal(await confirm(), 'code_expired');
  await user.post('/me/phone/request-code', { phone });
  assert.equal(await confirm(), 'phone_in_use');
});

test('a profile has a readable slug that stays, exact prices, and needs a service to publish', async () => {
  const services = [{ name: 'Visit', price: 19.99, currency: 'eur', unit: 'visit' }];
  const [one, namesake] = [
    await server.signUpProfessional({ name: 'João Müller', services }),
    await server.signUpProfessional({ name: 'João Müller' }),
  ];
  assert.match(one.profile.slug, /^joao-mueller-plumbing-\w{5}$/);
  assert.notEqual(one.profile.slug, namesake.profile.slug);
  assert.deepEqual(one.profile.services, [{ ...services[0], currency: 'EUR' }]);

  await one.patch('/me', { displayName: 'Renamed' });
  assert.equal(
    (await one.put('/me/professional', { ...plumberProfile, category: 'heating' })).slug,
    one.profile.slug,
  );
  const faults = {
    services: { services: [] },
    'services.0.price': { services: [{ ...services[0], price: 1.005 }] },
    'socialLinks.0.url': { socialLinks: [{ kind: 'website', url: 'javascript:alert(1)' }] },
    radiusKm: { radiusKm: 101 },
  };
  for (const [field, fault] of Object.entries(faults)) {
    assert.equal(
      (await one.request('PUT', '/me/professional', { ...plumberProfile, ...fault })).body.field,
      field,
    );
  }
});
