import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPhone } from '#server/testing/people.js';
import { circleReferrals, share, viewerWithFriends } from '#server/testing/referrals.js';
import { notesOnServer } from '#server/testing/saved.js';
import { eventually, startApp } from './support/app.js';
import { button, doubleTap, field } from './support/controls.js';
import { card, newTown } from './support/discovery.js';
import { openTab, savedRow, writeNote } from './support/saved-screen.js';
import { choosePlace, signInAs } from './support/sign-in.js';

const { server, open } = await startApp();

const permissions = ['clipboard-read', 'clipboard-write'];
const referralCard = (page, name) => page.getByRole('group', { name, exact: true });
const ownReferrals = async (user) => (await user.get('/referrals')).items;

async function setHome(page) {
  await button(page, 'Continue').click();
  await button(page, 'Skip for now').click();
  await choosePlace(page, 'Home area', 'Lisbon');
  await button(page, 'Continue').click();
  await button(page, /^Invite by link/).waitFor();
}

async function enter(page, { name, contact, text }) {
  await field(page, 'Name').fill(name);
  await field(page, 'Phone number or website').fill(contact);
  if (!text) return;
  await field(page, 'How did it go?').fill(text);
  await page.getByRole('checkbox', { name: 'I hired them' }).click();
}

test("from an empty server, a name goes through a friend's Home and a claim to a ranked card", async () => {
  const vera = await server.signUp({ name: 'Vera Viewer' });
  const friend = await open({ user: vera, viewport: 'wide' });
  await friend.getByRole('progressbar', { name: '1 of 3 done' }).waitFor();
  assert.equal(await friend.getByRole('searchbox').count(), 0);

  const identifier = newPhone();
  const ana = await open({ permissions });
  await signInAs(ana, identifier);
  await field(ana, 'Your name').fill('Ana Sousa');
  await setHome(ana);
  await button(ana, 'Continue').click();
  await server.connect(vera, await server.signUp({ identifier, name: null }));
  await ana.getByText('Who would you recommend?').waitFor();
  await ana.reload();
  await button(ana, 'Plumbing').click();
  const text = 'Came on a Sunday and fixed it within the hour.';
  await enter(ana, { name: 'Dave Byrne', contact: '085 012', text });
  await button(ana, 'Save and tell my circle').click();
  await ana.getByRole('alert').filter({ hasText: 'Check its digits' }).waitFor();
  await field(ana, 'Phone number or website').fill('085 012 3456');
  await doubleTap(button(ana, 'Save and tell my circle'));
  await ana.getByText('Shared with your circle').waitFor();
  await button(ana, 'Finish').click();

  const passedOn = referralCard(friend, 'Dave Byrne');
  for (const shown of ['Trusted by Ana Sousa', 'Lisbon', text])
    await passedOn.getByText(shown).waitFor();
  await friend.getByRole('checkbox', { name: /^Plumbing/ }).waitFor();
  await friend.getByRole('searchbox').fill('dentist');
  await passedOn.waitFor({ state: 'detached' });
  await friend.getByRole('searchbox').fill('dripping tap');
  await passedOn.waitFor();
  await friend.getByText('Those who aren’t on Goodword yet are only in the list.').waitFor();
  await doubleTap(button(passedOn, 'Save a copy of Dave Byrne'));
  await eventually(async () => assert.equal((await ownReferrals(vera)).length, 1));

  await openTab(ana, 'Saved');
  await writeNote(ana, 'Dave Byrne', 'Cash only');
  await button(ana, 'Invite them: Dave Byrne').click();
  await ana.getByText('Copied to the clipboard').waitFor();
  const [link] = (await ana.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);

  const dave = await open({ route: null });
  const requests = [];
  dave.on('request', (request) => requests.push(request.url()));
  await dave.goto(link);
  await dave.getByText(text).waitFor();
  assert.deepEqual(requests, [link]);
  await dave.getByRole('link', { name: /That’s me/ }).click();
  await field(dave, 'Phone number or e-mail').waitFor();
  await dave.getByRole('heading', { name: 'Ana recommends Dave Byrne' }).waitFor();
  await signInAs(dave, newPhone());
  assert.equal(await field(dave, 'Your name').inputValue(), 'Dave Byrne');
  await setHome(dave);
  await button(dave, 'Finish').click();
  await button(dave, /^Category: Plumbing/).waitFor();
  await dave.getByText('+353 85 012 3456').waitFor();
  await button(dave, 'Add a service').click();
  await field(dave, 'Service name').fill('Leak repair');
  await field(dave, 'Price').fill('60');
  await button(dave, 'Done').click();
  await dave.getByRole('switch', { name: /Publish/ }).click();
  await dave.getByText('Ana has been told').waitFor();

  await ana.getByRole('tab', { name: 'Saved, 1 waiting' }).waitFor();
  assert.deepEqual((await vera.get('/feed')).items, []);
  await ana.getByText('Dave Byrne has joined. Check').waitFor();
  await button(ana, 'Review Dave Byrne').click();
  await doubleTap(button(ana, 'Yes, post my recommendation'));
  await button(savedRow(ana, 'Dave Byrne'), 'Message Dave Byrne').waitFor();
  await savedRow(ana, 'Dave Byrne').getByText('Cash only').waitFor();

  await card(friend, 'Dave Byrne').getByText('Recommended by Ana Sousa').waitFor();
  await passedOn.waitFor({ state: 'detached' });
  await openTab(friend, 'Saved');
  await friend.getByText('Dave Byrne is on Goodword now.').waitFor();
  await button(friend, 'Review Dave Byrne').click();
  await button(friend, 'Yes, just save the profile').click();
  await button(savedRow(friend, 'Dave Byrne'), 'Message Dave Byrne').waitFor();
  assert.deepEqual(await ownReferrals(vera), []);
});

test('offline an entry stays private and keeps its words; it syncs, is shared, and comes back by Undo', async () => {
  const town = newTown(server);
  const ana = await town.resident('Ana');
  const vera = await town.friendOf(ana, 'Vera');
  const [page, otherDevice] = [
    await open({ user: ana }),
    await open({ user: ana, route: '/saved' }),
  ];
  await button(page, /^Add people you trust/).waitFor();
  await page.context().setOffline(true);
  await button(page, 'Add').click();
  await button(page, /^Add someone I trust/).click();
  const text = 'Never hurts, and explains everything.';
  await enter(page, { name: 'Orla the dentist', contact: 'orla.example', text });
  await button(page, 'Trade: Dentist').waitFor();
  await page.getByText('Everyone in your circle will see that Ana went to a dentist').waitFor();
  await page.getByText('Telling your circle needs a connection').waitFor();
  await button(page, 'Save privately for now').click();
  await openTab(page, 'Saved');
  await writeNote(page, 'Orla the dentist', 'Mornings');
  await page.getByRole('searchbox').fill('toothache');
  await savedRow(page, 'Orla the dentist').getByText('Not synced yet').waitFor();

  await page.context().setOffline(false);
  await savedRow(otherDevice, 'Orla the dentist').getByText('Mornings').waitFor();
  assert.deepEqual(await circleReferrals(vera), []);
  await button(otherDevice, 'Tell my circle about Orla the dentist').click();
  await button(otherDevice, 'Save and tell my circle').click();
  await otherDevice.getByText('Your circle can now find Orla').waitFor();
  await savedRow(page, 'Orla the dentist').getByText('Shared with your circle').waitFor();

  const [before] = await ownReferrals(ana);
  await button(page, 'Remove Orla the dentist from Saved').click();
  await eventually(async () => assert.deepEqual(await circleReferrals(vera), []));
  await button(page, 'Undo').click();
  await eventually(async () => assert.deepEqual(await ownReferrals(ana), [before]));
});

test('a sheet on an old copy shows what it replaced, and shares nothing that was made private', async () => {
  const ana = await newTown(server).resident('Ana');
  const { id } = await share(ana);
  const page = await open({ user: ana, route: '/saved' });
  await button(savedRow(page, 'Dave Byrne'), /^Dave Byrne/).click();
  await field(page, 'Phone number or website').fill('+351 912 000 111');
  await ana.patch(`/referrals/${id}`, { phone: '+351912000222', shared: false });
  await button(page.getByRole('dialog'), 'Save').click();
  const lost = page.getByRole('status').filter({ hasText: 'edited on two devices' });
  await lost.getByText('+351 912 000 222').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const [{ phone, shared }] = await ownReferrals(ana);
  assert.deepEqual([phone, shared], ['+351912000111', false]);
});

test('an open sheet of friends’ words loses those that are taken back', async () => {
  const [vera, ana, ben] = await viewerWithFriends(server, 'Ana', 'Ben');
  const anas = await share(ana);
  const bens = await share(ben, { phone: anas.phone, text: 'Words that Ben takes back.' });
  const page = await open({ user: vera });
  await button(referralCard(page, 'Dave Byrne'), /Trusted by/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByText(bens.text).waitFor();
  await ben.patch(`/referrals/${bens.id}`, { shared: false });
  await sheet.getByText(bens.text).waitFor({ state: 'detached' });
  await sheet.getByText(anas.text).waitFor();
  await ana.delete(`/referrals/${anas.id}`);
  await sheet.waitFor({ state: 'detached' });
});

test('a failed Find leads to the sheet, which first offers someone who has joined', async () => {
  const town = newTown(server);
  const ana = await town.resident('Ana');
  const { professionalId } = await town.professional('Quentin Quill', { category: 'dentist' });
  await ana.put(`/saved/${professionalId}`, { note: 'Mornings' });
  const page = await open({ user: ana, route: '/find' });
  await page.getByRole('searchbox').fill('Zebedee');
  await button(page, 'Add someone I trust').click();
  assert.equal(await field(page, 'Name').inputValue(), 'Zebedee');
  await enter(page, { name: 'Quentin', contact: '', text: 'Quick and very tidy.' });
  await field(page, 'Private note (optional)').fill('Cash only');
  await button(page, /^Quentin Quill/).click();
  await page
    .getByText('strangers who live near you, will see that Ana went to a dentist')
    .waitFor();
  await button(page, 'Post recommendation').click();
  await page.getByText('Your recommendation is live').waitFor();
  assert.equal((await ana.get('/me/recommendations')).items[0].text, 'Quick and very tidy.');
  assert.deepEqual(await ownReferrals(ana), []);
  await eventually(async () =>
    assert.deepEqual(await notesOnServer(ana), { 'Quentin Quill': 'Mornings\nCash only' }),
  );
});

test("a friend's page lists them; they can be reported, removed, and told by number", async () => {
  const town = newTown(server);
  const vera = await town.resident('Vera');
  const ana = await town.friendOf(vera, 'Ana');
  const joined = await town.professional('Jo Joiner');
  const byNumber = await share(ana, { name: 'Jo', phone: joined.identifier });
  const { claimUrl } = await share(ana, { name: 'Shy Sam' });

  const page = await open({ user: vera, route: `/person/${ana.id}` });
  await button(page, 'Report the entry for Shy Sam').click();
  await page.getByRole('radio', { name: 'Untrue or a scam' }).click();
  await button(page, 'Send report').click();
  await page.getByText('Your report was sent').waitFor();

  const sam = await open({ route: null, javaScriptEnabled: false });
  await sam.goto(claimUrl);
  await sam.getByText('Remove me', { exact: true }).click();
  await button(sam, 'Yes, remove me for good').click();
  await sam.getByRole('heading', { name: 'You have been removed' }).waitFor();
  await referralCard(page, 'Shy Sam').waitFor({ state: 'detached' });

  await doubleTap(button(await open({ user: joined, route: '/my-profile' }), 'Tell them'));
  await eventually(async () =>
    assert.equal(
      (await ana.get(`/referrals/${byNumber.id}`)).professionalId,
      joined.professionalId,
    ),
  );
});
