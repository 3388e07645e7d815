import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { limits } from '#rules/limits.js';
import { toKm } from '#rules/units.js';
import { buyPlus, fillGallery } from '#server/testing/gallery.js';
import { startTestServer } from '#server/testing/server.js';
import { fullestProfile } from '#server/testing/fullest-profile.js';

const server = await startTestServer();
after(() => server.close());

async function open(slug, headers) {
  const answer = await server.visitor.request('GET', `/p/${slug}`, undefined, headers);
  return { ...answer, page: String(answer.body) };
}

test('the page shows the profile, with preview tags and a way into the app', async () => {
  const pro = await server.signUpProfessional({
    socialLinks: [{ kind: 'instagram', url: '@pat' }],
  });
  const [cover] = await fillGallery(pro, 1);
  const { status, page } = await open(pro.profile.slug);
  assert.equal(status, 200);
  for (const expected of [
    'Pat Plumber',
    'Repairs and installations.',
    'Leak repair',
    '€60 per hour',
    'href="https://instagram.com/pat"',
    'href="https://www.openstreetmap.org/?mlat=38.72',
    `href="/app/pro/${pro.profile.slug}"`,
    `property="og:url" content="${pro.profile.publicUrl}"`,
    `property="og:image" content="${server.context.settings.publicUrl}${cover.url}"`,
  ]) {
    assert.ok(page.includes(expected), expected);
  }
});

test("it follows the visitor's language and map app, and forgives punctuation after the link", async () => {
  const { profile } = await server.signUpProfessional();
  const { page } = await open(`${profile.slug.toUpperCase()}).`, {
    'accept-language': 'de-AT',
    'user-agent': 'iPhone',
  });
  assert.match(page, /<html lang="de">.*Sanitär.*maps\.apple\.com.*60\s€ pro Stunde/s);
});

test('recommendations leave no trace on it', async () => {
  const pro = await server.signUpProfessional();
  const before = await open(pro.profile.slug);
  const { state } = await server.recommend(await server.signUp(), pro);
  assert.equal(state, 'verified');
  assert.equal((await open(pro.profile.slug)).page, before.page);
});

test('unknown, mangled, unpublished and deleted slugs give one and the same 404', async () => {
  const unpublished = await server.signUpProfessional({ published: false });
  const leaving = await server.signUpProfessional();
  await leaving.delete('/me');
  const slugs = [
    'nobody',
    '',
    '%00',
    'a/b',
    'x'.repeat(500),
    unpublished.profile.slug,
    leaving.profile.slug,
  ];
  const answers = await Promise.all(slugs.map((slug) => open(slug)));
  assert.match(answers[0].page, /<h1>Profile not available<\/h1>/);
  for (const { status, page } of answers) assert.deepEqual([status, page], [404, answers[0].page]);
});

test("users' text stays text, under a policy that allows no script", async () => {
  const markup = `"'><script>x</script>&amp;`;
  const { profile } = await server.signUpProfessional({
    name: markup,
    bio: `${markup} 👩‍🔧 سباك 水管工`,
    areaLabel: markup,
    services: [{ name: markup, price: 1, currency: 'EUR', unit: 'fixed' }],
  });
  const { page, headers } = await open(profile.slug);
  assert.doesNotMatch(page, /<script|"'/);
  assert.ok(page.includes('&#34;&#39;&gt;&lt;script&gt;x&lt;/script&gt;&amp;amp; 👩‍🔧 سباك 水管工'));
  assert.match(
    headers.get('content-security-policy'),
    /^default-src 'none'; img-src 'self'; style-src 'sha256-/,
  );
});

test('a profile at every limit is under 30 kB before compression', async () => {
  const pro = await server.signUpProfessional(fullestProfile);
  await buyPlus(pro);
  await fillGallery(pro, limits.galleryImages.plus);
  const { body } = await open(pro.profile.slug);
  assert.ok(body.length < 30_000, `${body.length} bytes`);
});

test('the radius reads in the unit that it was chosen in', async () => {
  for (const [radiusKm, words] of [
    [toKm(10, 'mi'), 'within 10\u00a0mi'],
    [16, 'within 16\u00a0km'],
  ]) {
    const { profile } = await server.signUpProfessional({ radiusKm });
    assert.ok((await open(profile.slug)).page.includes(words), words);
  }
});
