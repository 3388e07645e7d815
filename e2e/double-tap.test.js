// Each button that writes is double-tapped, and must send its request exactly once.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_CODE } from '#server/settings.js';
import { startChat } from '#server/testing/chat.js';
import { pdf, picture } from '#server/testing/files.js';
import { fillGallery } from '#server/testing/gallery.js';
import { refer, share, viewerWithFriends } from '#server/testing/referrals.js';
import { anaWithSaved } from '#server/testing/saved.js';
import { eventually, startApp, visit } from './support/app.js';
import { composer, mark } from './support/chat.js';
import { button, field } from './support/controls.js';
import { savedRow } from './support/saved-screen.js';
import { choosePlace } from './support/sign-in.js';
import { countingWrites } from './support/writes.js';

const { server, open } = await startApp();

const tapping = async (options) => countingWrites(await open(options));
const dialog = (page) => page.getByRole('dialog').last();
const toggle = (page, name) => page.getByRole('switch', { name });

test('signing up, and Settings', async () => {
  const { page, tap, wrote } = await tapping({ hasTouch: true });
  await field(page, 'Phone number or e-mail').fill('twice@example.com');
  await tap('Send code', 'POST /auth/request-code');
  await tap('Send a new code', 'POST /auth/request-code');
  await field(page, 'Code').fill('123456');
  await wrote('POST /auth/verify!');
  await tap('Confirm', 'POST /auth/verify!');
  await field(page, 'Code').fill(LOOPBACK_CODE);
  await field(page, 'Your name').fill('Tina Twice');
  await tap('Continue', 'POST /auth/verify', 'PATCH /me');
  await tap('Skip for now');
  await choosePlace(page, 'Home area', 'Porto');
  await tap('Continue');
  await tap('Continue', 'PATCH /me');
  await tap('Skip');

  const user = await server.signUp({ identifier: 'twice@example.com' });
  const settings = await tapping({ user, route: '/settings' });
  await settings.tap(button(settings.page, /Edit profile$/));
  await field(settings.page, 'Your name').fill('Tina');
  await settings.tap('Save', 'PATCH /me');
  await settings.tap(button(settings.page, /^Phone number/));
  await field(settings.page, 'Phone number').fill('+351 912 555 444');
  await settings.tap('Send code', 'POST /me/phone/request-code');
  await field(settings.page, 'Code').fill(LOOPBACK_CODE);
  await settings.wrote('POST /me/phone/verify');
  await settings.tap(toggle(settings.page, 'Be found by my number'), 'PATCH /me');
  await settings.tap('Notifications');
  await settings.tap(toggle(settings.page, 'Quotes'), 'PATCH /me');
  await settings.tap('Back');
  await settings.tap('Sign out', 'POST /auth/sign-out');
});

test('leaving', async () => {
  const everywhere = await tapping({ user: await server.signUp(), route: '/settings' });
  await everywhere.tap(button(everywhere.page, /^Sign out everywhere/));
  await everywhere.tap('Sign out all devices', 'POST /auth/sign-out-everywhere');

  const { tap } = await tapping({ user: await server.signUp(), route: '/settings/delete' });
  await tap('Request account deletion');
  await tap('Delete my account', 'DELETE /me');
});

test('Circle, blocking and reporting', async () => {
  const names = ['Ana', 'Ben', 'Cleo', 'Dan', 'Eve'];
  const [ana, ben, cleo, dan, eve] = await Promise.all(
    names.map((name) => server.signUp({ name })),
  );
  for (const asker of [ben, cleo, dan]) await asker.post('/connections', { userId: ana.id });
  const { page, tap } = await tapping({ user: ana, route: '/circle' });
  await tap('Accept Dan', 'POST /connections/:id/accept');
  await button(page, 'Accept Dan').waitFor({ state: 'detached' });
  await tap('Decline Cleo', 'POST /connections/:id/decline');
  await button(page, 'Decline Cleo').waitFor({ state: 'detached' });
  await tap('Options for Dan');
  await tap('Remove from circle');
  await tap(button(dialog(page), 'Remove'), 'DELETE /connections/:id');
  await button(page, 'Options for Dan').waitFor({ state: 'detached' });

  await tap('Add someone');
  await field(page, 'Their phone number or e-mail').fill('nobody@example.com');
  await tap('Send request', 'POST /connections/look-up');
  await visit(page, '/circle');
  await tap('Cancel the request to nobody@example.com', 'DELETE /connections/:id');
  await button(page, /^Cancel the request/).waitFor({ state: 'detached' });
  await tap(button(page, /^Invite by link/));
  await tap('Replace');
  await tap(
    button(page.getByRole('dialog', { name: /^Replace/ }), 'Replace'),
    'POST /me/invite/renew',
  );

  await visit(page, '/circle');
  await tap('Options for Ben');
  await tap(button(page, /^Report Ben/));
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await tap('Send report', 'POST /reports');
  await visit(page, '/circle');
  await tap('Options for Ben');
  await tap(button(page, /^Block Ben/));
  await tap('Block', 'POST /blocks');
  await visit(page, '/settings/blocked');
  await tap('Unblock Ben', 'DELETE /blocks/:id');

  const { code } = await eve.get('/me/invite');
  await visit(page, `/invite/${code}`);
  await tap('Accept invitation', `POST /invites/${code}/accept`);
});

test('saving, recommending and chatting', async () => {
  const { ana, eli } = await anaWithSaved(server);
  const { page, tap } = await tapping({ user: ana, route: `/pro/${eli.professionalId}` });
  await tap('Save Eli Sparks', 'PUT /saved/:id');
  await tap('Recommend');
  await field(page, 'How did it go?').fill('Came at once, and fixed it.');
  await tap(page.getByRole('checkbox', { name: 'I hired them' }));
  await tap('Post recommendation', 'POST /recommendations');
  await tap('Withdraw');
  await tap(button(dialog(page), 'Withdraw'), 'DELETE /recommendations/:id');

  await visit(page, '/saved');
  await tap(button(savedRow(page, 'Eli Sparks'), /note about/));
  await field(page, 'Private note').fill('Quick');
  await tap('Save note', 'PATCH /saved/:id');
  await tap('Remove Pat Plumber from Saved', 'DELETE /saved/:id');
  await tap('Undo', 'PUT /saved/:id');

  await tap('Message Eli Sparks', 'POST /conversations');
  await composer(page).fill('Hello');
  await tap('Send');
  const id = await eventually(async () => (await ana.get('/conversations')).items[0].id);
  const quoting = await tapping({ user: eli, route: `/chat/${id}` });
  await quoting.page.getByText('Hello').waitFor();
  async function quote() {
    await quoting.tap('Send quote');
    await field(quoting.page, 'Description').fill('A new socket');
    await field(quoting.page, 'Amount').fill('90');
    await quoting.tap(button(dialog(quoting.page), 'Send quote'), 'POST /conversations/:id/quotes');
  }
  for (const answer of ['Accept', 'Decline']) {
    await quote();
    await tap(answer, `POST /quotes/:id/${answer.toLowerCase()}`);
    await button(page, answer).waitFor({ state: 'detached' });
  }
  await quote();
  await quoting.tap('Withdraw');
  await quoting.tap('Withdraw quote', 'POST /quotes/:id/withdraw');
  const { items } = await ana.get(`/conversations/${id}/messages`);
  assert.equal(items.filter(({ text }) => text === 'Hello').length, 1);
});

test('Plans, the editor and its gallery', async () => {
  const pro = await server.signUpProfessional();
  await fillGallery(pro, 3);
  const { page, tap } = await tapping({ user: pro, route: '/plans' });
  await tap('Buy Plus', 'POST /entitlements/verify');
  await page.getByText(/Plus is active until/).waitFor();
  await tap('Restore purchase', 'POST /entitlements/verify');

  await visit(page, '/my-profile');
  await tap(toggle(page, 'Publish'), 'PATCH /me/professional');
  await field(page, 'Bio').fill('Twice as careful.');
  await tap('Save changes', 'PATCH /me/professional');
  await button(page, 'Save changes').waitFor({ state: 'detached' });
  await tap('Image 3');
  for (const move of ['Earlier', 'Later', 'Make cover']) {
    await tap(move, 'PATCH /me/professional/gallery/:id');
  }
  await tap('Remove image');
  await tap(button(dialog(page), 'Remove'), 'DELETE /me/professional/gallery/:id');

  let choosers = 0;
  page.on('filechooser', () => (choosers += 1));
  await tap('Add an image');
  await eventually(async () => assert.equal(choosers, 1));
});

test('attachments, and Retry on an unsent message', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const { page, tap, wrote } = await tapping({ user: seeker, route: `/chat/${conversation.id}` });
  const choosers = [];
  page.on('filechooser', (chooser) => choosers.push(chooser));
  async function attach(option, file) {
    await tap('Attach');
    await tap(button(dialog(page), option));
    await eventually(() => assert.equal(choosers.length, 1));
    await choosers.pop().setFiles(file);
    await dialog(page).waitFor({ state: 'detached' });
  }
  const photo = await picture().jpeg().toBuffer();
  await attach(/^Gallery/, { name: 'sink.jpg', mimeType: 'image/jpeg', buffer: photo });
  await wrote('POST /media');

  const full = { status: 507, json: { code: 'disk_full', message: 'Out of storage' } };
  await page.route('**/media?*', (route) => route.fulfill(full));
  await attach(/^File/, { name: 'plans.pdf', mimeType: 'application/pdf', buffer: pdf() });
  await wrote('POST /media!');
  await page.unrouteAll();
  await tap('Retry', 'POST /media');
  await mark(page, 'Delivered').nth(1).waitFor();
  const { items } = await pro.get(`/conversations/${conversation.id}/messages`);
  assert.deepEqual(
    [items.map(({ media }) => media.name), choosers],
    [['sink.jpg', 'plans.pdf'], []],
  );
});

test('referrals, from entry to claim', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  await share(ana, { name: 'Orla' });
  const { page, tap } = await tapping({ user: vera });
  await tap('Save a copy of Orla', 'PUT /referrals/:id');
  await tap('Report the entry for Orla');
  await page.getByRole('radio', { name: 'Untrue or a scam' }).click();
  await tap('Send report', 'POST /reports');
  await tap('Add');
  await tap(button(page, /^Add someone I trust/));
  await field(page, 'Name').fill('Zed the plumber');
  await field(page, 'Phone number or website').fill('zed.example');
  await button(page, 'Trade: Plumbing').waitFor();
  await tap(toggle(page, /^Tell my circle/));
  await tap('Save', 'PUT /referrals/:id');
  await visit(page, '/saved');
  await tap('Tell my circle about Zed the plumber');
  await field(page, 'How did it go?').fill('Came at once, and fixed it.');
  await tap(page.getByRole('checkbox', { name: 'I hired them' }));
  await tap('Save and tell my circle', 'PATCH /referrals/:id');

  const zed = await server.signUpProfessional({ name: 'Zed' });
  const [{ claimCode }] = (await vera.get('/referrals')).items;
  const shy = await refer(ana);
  await share(ana, { phone: zed.identifier });
  const claiming = await tapping({ user: zed, route: `/claim/${claimCode}` });
  await claiming.tap('That’s me: tell Vera', `POST /claims/${claimCode}`);
  await claiming.tap('No, thanks', 'POST /me/professional/referrals');
  await visit(claiming.page, `/claim/${shy.claimCode}`);
  await claiming.tap('Remove me');
  const remove = button(dialog(claiming.page), 'Remove me');
  await claiming.tap(remove, `POST /claims/${shy.claimCode}/remove`);

  await tap('Done');
  await tap('Review Zed');
  await tap('Yes, post my recommendation', 'POST /referrals/:id/confirm');
  const answers = {
    'No, that’s not them': 'DELETE /referrals/:id/claimants/:id',
    'Yes, just save the profile': 'POST /referrals/:id/swap',
  };
  for (const [answer, write] of Object.entries(answers)) {
    await dialog(page).waitFor({ state: 'detached' });
    await zed.post(`/claims/${(await refer(vera)).claimCode}`);
    await tap('Review Zed');
    await tap(answer, write);
  }
});
