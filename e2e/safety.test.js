import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listReports, takeDownReported } from '#server/features/reports/review.js';
import { uploadPhoto } from '#server/testing/files.js';
import { fillGallery } from '#server/testing/gallery.js';
import { startApp, visit } from './support/app.js';
import { button, doubleTap, field } from './support/controls.js';

const { server, open } = await startApp();

async function sendReport(page) {
  await page.getByRole('radio', { name: 'Untrue or a scam' }).click();
  await doubleTap(button(page, 'Send report'));
  await button(page, 'Send report').waitFor({ state: 'detached' });
}

test("a profile, its photo and a friend's page can be reported, and their people blocked", async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp({ name: 'Ben' })];
  const pro = await server.signUpProfessional();
  const [photo] = await fillGallery(pro, 1);
  const portrait = await uploadPhoto(ben);
  await ben.patch('/me', { photoId: portrait.id });
  await server.connect(ana, ben);
  const page = await open({ user: ana, route: `/pro/${pro.professionalId}` });

  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Report photo').click();
  await sendReport(page);
  await page.getByText('Your report was sent').waitFor();
  await button(page, 'Close').click();
  await button(page, 'Options for Pat Plumber').click();
  await button(page, 'Report profile').click();
  await sendReport(page);
  await button(page, 'Options for Pat Plumber').click();
  await button(page, 'Block Pat Plumber').click();
  await button(page, 'Block').click();
  await page.getByText('Profile not available').waitFor();

  await visit(page, `/person/${ben.id}`);
  await button(page, 'Options for Ben').click();
  await button(page, 'Report profile photo').click();
  await sendReport(page);
  await button(page, 'Options for Ben').click();
  await button(page, /^Report Ben/).click();
  await sendReport(page);
  await button(page, 'Options for Ben').click();
  await button(page, 'Block Ben').click();
  await button(page, 'Block').click();
  await page.waitForURL(/\/circle$/);

  assert.deepEqual(
    (await listReports(server.context, {})).map(({ kind, targetId }) => [kind, targetId]),
    [
      ['photo', photo.id],
      ['profile', pro.professionalId],
      ['photo', portrait.id],
      ['person', ben.id],
    ],
  );
  assert.equal((await ana.get('/blocks')).items.length, 2);
});

test('an author is told of a take-down, stops being found, and signs out everywhere', async () => {
  const [author, reader] = [await server.signUp(), await server.signUp()];
  const pro = await server.signUpProfessional();
  const { id } = await server.recommend(author, pro);
  await reader.post('/reports', { kind: 'recommendation', targetId: id, reason: 'untrue' });
  await takeDownReported(server.context, (await listReports(server.context, {})).at(-1));
  await server.recommend(author, pro);
  const page = await open({ user: author, route: '/my-recommendations' });
  await page.getByText(/took it down after a report/).waitFor();
  await page.getByText(/so a new text can’t be verified/).waitFor();

  const otherDevice = await server.signUp({ identifier: author.identifier, name: null });
  await visit(page, '/settings');
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: /Be found by my number/ }).click();
  await saved;
  assert.equal((await otherDevice.get('/me')).findableByPhone, false);
  await button(page, /Sign out everywhere/).click();
  await doubleTap(button(page, 'Sign out all devices'));
  await field(page, 'Phone number or e-mail').waitFor();
  assert.equal((await otherDevice.request('GET', '/me')).status, 401);
});

test('Welcome offers only what works, and the code screen says where a printed code is', async (t) => {
  const { settings, codeDelivery } = server.context;
  const { fixedCode } = settings;
  const { kinds } = codeDelivery;
  t.after(() => {
    settings.fixedCode = fixedCode;
    codeDelivery.kinds = kinds;
  });
  t.mock.method(console, 'error', () => {});
  settings.fixedCode = null;
  codeDelivery.kinds = ['email'];

  const page = await open({ route: '/welcome' });
  await field(page, 'E-mail address').fill('+44 7400 123456');
  await button(page, 'Send code').click();
  await page.getByText(/^This server sends no text messages\. If your account has only/).waitFor();
  await field(page, 'E-mail address').fill('ana@example.com');
  await field(page, 'E-mail address').press('Enter');
  await page.getByText(/The code is in the terminal or log/).waitFor();
  assert.equal(await page.getByText(/We sent/).count(), 0);
});
