import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { limits } from '#rules/limits.js';
import { ask } from '#server/testing/asks.js';
import { fullestProfile } from '#server/testing/fullest-profile.js';
import { refer, share } from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const MOST_BYTES = 30_000;

async function open(path, headers) {
  const { status, body } = await server.visitor.request('GET', path, undefined, headers);
  return { status, page: String(body), bytes: body.length };
}

const maya = await server.signUp({ name: 'Dr. Maya Surname' });
const dave = await server.signUpProfessional({ ...fullestProfile, name: 'Dave Surname' });
const referral = await share(maya, {
  name: '<b>Dave</b>',
  note: 'Secret',
  text: `Truly <i>good</i> work, & then some ${'😀'.repeat(limits.recommendationText.max - 40)}`,
});
const asked = await ask(maya, { text: `A <i>roofer</i>? ${'😀'.repeat(limits.askText.max - 20)}` });
const links = [
  [asked.url, 'Maya is asking for a recommendation', 'Maya sucht eine Empfehlung'],
  [(await maya.get('/me/invite')).url, 'Maya invites you', 'Maya lädt dich ein'],
  [referral.claimUrl, 'Maya recommends <b>Dave</b>', 'Maya empfiehlt <b>Dave</b>'],
  [
    `${server.url}/recommend/${dave.profile.slug}`,
    'Put in a good word for Dave',
    'Leg ein gutes Wort für Dave ein',
  ],
];
const escaped = (text) => text.replaceAll('<', '&lt;').replaceAll('>', '&gt;');

for (const [url, english, german] of links) {
  const path = new URL(url).pathname;
  test(`"${english}" is a small page with preview tags that leads into the app`, async () => {
    const { status, page, bytes } = await open(`${path}).`);
    assert.equal(status, 200);
    assert.ok(bytes < MOST_BYTES, `${bytes} bytes`);
    assert.ok(page.includes(`property="og:title" content="${escaped(english)}"`));
    assert.ok(page.includes(`property="og:url" content="${url}"`));
    assert.ok(page.includes(`="/app${path}`));
    assert.doesNotMatch(page, /<script [^>]*src|<link rel="stylesheet|<i>|Surname|Secret/);
    assert.ok(!page.includes(referral.phone.slice(3)));
    const inGerman = await open(path, { 'accept-language': 'de' });
    assert.ok(inGerman.page.includes(escaped(german)));
    assert.ok(inGerman.bytes < MOST_BYTES, `${inGerman.bytes} bytes in German`);
    assert.equal((await server.visitor.get(`/links${path}`)).headline, english);
  });
}

test('a claim page shows no words that are private or held by the spam filter', async () => {
  const text = 'See www.example.com now';
  for (const { claimCode } of [await refer(maya, { text }), await share(maya, { text })]) {
    const { status, page } = await open(`/claim/${claimCode}`);
    assert.equal(status, 200);
    assert.ok(!page.includes(text));
  }
});

test("the claim page's own form removes, and opening the page does not", async () => {
  const { id, claimUrl } = await share(maya);
  await fetch(claimUrl);
  assert.equal((await maya.get(`/referrals/${id}`)).state, 'verified');
  const response = await fetch(claimUrl, { method: 'POST', body: new URLSearchParams() });
  assert.match(await response.text(), /You have been removed/);
  assert.equal((await maya.get(`/referrals/${id}`)).state, 'private');
});

test('unknown links, and those of someone who is leaving, get one page', async () => {
  const unknown = await open('/claim/nothing');
  assert.equal(unknown.status, 404);
  for (const leaver of [maya, dave]) await leaver.delete('/me');
  for (const [url] of links) {
    const path = new URL(url).pathname;
    assert.deepEqual(await open(path), unknown);
    assert.equal((await open(`/links${path}`)).status, 404);
  }
});
