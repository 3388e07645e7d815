import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { noReceipts } from '#server/gateways/receipts.js';
import { picture } from '#server/testing/files.js';
import { fillGallery } from '#server/testing/gallery.js';
import { startApp, visit } from './support/app.js';
import { button } from './support/controls.js';

const { server, open } = await startApp();

const alert = (page, text) => page.getByRole('alert').filter({ hasText: text }).first();
const field = (page, name) => page.getByRole('textbox', { name });

async function openPublicPage(options) {
  const page = await open({ route: null, javaScriptEnabled: false, ...options });
  const load = async ({ profile }) => (await page.goto(`/p/${profile.slug}`)).status();
  return { page, load };
}

test('Acceptance check 10: Public profile link', async () => {
  const pro = await server.signUpProfessional({ published: false });
  const visitor = await openPublicPage();
  assert.equal(await visitor.load(pro), 404);
  await visitor.page.getByRole('heading', { name: 'Profile not available' }).waitFor();

  const page = await open({ user: pro, route: '/my-profile' });
  await page.getByText(pro.profile.publicUrl).waitFor();
  await page.getByRole('switch', { name: 'Publish' }).click();
  await page.getByRole('switch', { name: 'Publish', checked: true }).waitFor();

  assert.equal(await visitor.load(pro), 200);
  await visitor.page.getByText('Leak repair').waitFor();
  await visitor.page.getByText('€60 per hour').waitFor();
  // A style that the content security policy refused would leave the page bare.
  assert.ok((await visitor.page.getByRole('link', { name: 'Message' }).boundingBox()).height >= 44);
});

test('a new professional fills in a profile as people type, and no exact address is sent', async () => {
  const user = await server.signUp({ name: 'Nina Neu' });
  const page = await open({
    user,
    route: '/my-profile',
    permissions: ['geolocation'],
    geolocation: { latitude: 38.71234, longitude: -9.13678 },
  });
  await button(page, /^Category/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('masseuse');
  await page.getByRole('radio', { name: 'Massage' }).click();
  await page.getByRole('switch', { name: 'Publish' }).click();
  await alert(page, 'Add a service before you publish').waitFor();

  await button(page, 'Add a service').click();
  await field(page, 'Service name').fill('Ten sessions');
  await field(page, 'Price').fill('1.200');
  await button(page, 'Done').click();
  await alert(page, 'could mean thousands or decimals').waitFor();
  await field(page, 'Price').fill('€1.200,50');
  await button(page, 'Done').click();

  await button(page, 'Add a link').click();
  await page.getByRole('radio', { name: 'Instagram' }).click();
  await field(page, 'Profile link or @name').fill('javascript:alert(1)');
  await button(page, 'Done').click();
  await alert(page, 'Enter your Instagram name').waitFor();
  await field(page, 'Profile link or @name').fill('@nina ');
  await button(page, 'Done').click();

  await button(page, /^Service address/).click();
  await button(page, /my (current )?(position|location)/i).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('switch', { name: 'Publish' }).click();
  await page.getByRole('switch', { name: 'Publish', checked: true }).waitFor();

  const saved = await user.get('/me/professional');
  assert.deepEqual(saved.services, [
    { name: 'Ten sessions', price: 1200.5, currency: 'EUR', unit: 'fixed' },
  ]);
  assert.deepEqual(saved.socialLinks, [{ kind: 'instagram', url: 'https://instagram.com/nina' }]);
  assert.deepEqual([saved.lat, saved.lng], [38.71, -9.14]);

  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add an image').click();
  const buffer = await picture().jpeg().toBuffer();
  await (await choosing).setFiles({ name: 'IMG.JPG', mimeType: 'image/jpeg', buffer });
  await button(page, 'Image 1, Cover').waitFor();
});

test('unsaved edits outlive a failed save and a reload, and leaving asks first', async () => {
  const pro = await server.signUpProfessional();
  const page = await open({ user: pro, route: '/my-profile' });
  await field(page, 'Bio').fill('Twenty years of pipes.');

  await page.route('**/me/professional', (route) => route.fulfill({ status: 500 }));
  await button(page, 'Save changes').click();
  await alert(page, 'Something went wrong').waitFor();
  await page.unrouteAll();

  await visit(page, '/my-profile');
  await button(page, 'Save changes').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  assert.equal(await field(page, 'Bio').inputValue(), 'Twenty years of pipes.');

  await button(page, 'Save changes').click();
  await button(page, 'Save changes').waitFor({ state: 'detached' });
  assert.equal((await pro.get('/me/professional')).bio, 'Twenty years of pipes.');
});

test('Plans says so when the server is connected to no store, and offers no purchase', async (t) => {
  const { receipts } = server.context;
  server.context.receipts = noReceipts;
  t.after(() => (server.context.receipts = receipts));

  const page = await open({ user: await server.signUpProfessional(), route: '/plans' });
  await page.getByText('Plus isn’t on sale here').waitFor();
  for (const name of ['Buy Plus', 'Restore purchase'])
    assert.ok(await button(page, name).isDisabled(), name);
  assert.equal(await page.getByText(/This is a test purchase|7\.99/).count(), 0);
});

// Last, since it moves the clock.
test('Acceptance check 11: Lapsed plan', async () => {
  const pro = await server.signUpProfessional();
  const visitor = await openPublicPage();
  async function imagesShown() {
    await visitor.load(pro);
    return visitor.page.getByRole('img', { name: /^Gallery picture/ }).count();
  }

  const page = await open({ user: pro, route: '/plans' });
  await button(page, 'Buy Plus').click();
  await page.getByText(/Plus is active until/).waitFor();
  await fillGallery(pro, 10);
  assert.equal(await imagesShown(), 10);

  server.clock.advance(31 * DAY);
  assert.equal(await imagesShown(), 6);
  await visit(page, '/my-profile');
  await page.getByText('4 images are hidden because Plus has ended').waitFor();

  await button(page, /^Upgrade/).click();
  await button(page, 'Buy Plus').click();
  await page.getByText(/Plus is active until/).waitFor();
  assert.equal(await imagesShown(), 10);

  await button(page, 'Back').click();
  await button(page, 'Image 10').click();
  await button(page, 'Make cover').click();
  await page.getByRole('dialog', { name: 'Image 1', exact: true }).waitFor();
});
