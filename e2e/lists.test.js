import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listReports } from '#server/features/reports/review.js';
import { sendOffer } from '#server/testing/chat.js';
import { listsOnServer, sendList } from '#server/testing/lists.js';
import { refer } from '#server/testing/referrals.js';
import { anaWithSaved, notesOnServer } from '#server/testing/saved.js';
import { eventually, startApp } from './support/app.js';
import { button, doubleTap, field } from './support/controls.js';
import { openTab, savedRow } from './support/saved-screen.js';

const { server, open } = await startApp();

const serverHolds = (user, lists) =>
  eventually(async () => assert.deepEqual(await listsOnServer(user), lists));

test('a list is made offline from a bookmark, compares quotes, and is sent and kept', async () => {
  const { ana, bea, pat, eli } = await anaWithSaved(server);
  const dave = await refer(ana, { note: 'Cash only' });
  const chatWith = ({ professionalId }) => ana.post('/conversations', { professionalId });
  await sendOffer(pat, await chatWith(pat), { amount: 300 });
  const everyone = [pat.professionalId, eli.professionalId, dave.id].sort();
  const page = await open({ user: ana });
  await button(page, 'Remove Pat Plumber from Saved').waitFor();

  await page.context().setOffline(true);
  await button(page, 'Save Eli Sparks').click();
  await button(page, 'Add to list').click();
  await field(page, 'New list').fill('Kitchen');
  await doubleTap(button(page, 'Create and add'));
  await openTab(page, 'Saved');
  await page.getByRole('radio', { name: 'Kitchen 1' }).click();
  await button(page, 'Add from Saved').click();
  await doubleTap(page.getByRole('checkbox', { name: 'Pat Plumber' }));
  await page.getByRole('checkbox', { name: 'Dave Byrne' }).click();
  await button(page, 'Done').click();
  await page.getByText('3 professionals · Not synced yet').waitFor();

  // This profile was never opened, so its recommendations come from Saved.
  await savedRow(page, 'Pat Plumber').getByText('Pat Plumber').click();
  await page.getByRole('heading', { name: 'Recommendations' }).waitFor();
  await button(page, 'Back').click();

  await page.context().setOffline(false);
  await serverHolds(ana, { Kitchen: everyone });
  const quote = await sendOffer(eli, await chatWith(eli), { amount: 250 });
  await savedRow(page, 'Pat Plumber').getByText('€300').waitFor();
  await savedRow(page, 'Eli Sparks').getByText('€250').waitFor();
  await ana.post(`/quotes/${quote.id}/accept`);
  await savedRow(page, 'Eli Sparks').getByText('Accepted').waitFor();

  assert.match(await savedRow(page, 'Quotes').innerText(), /Eli Sparks[^]*250[^]*Pat[^]*300/);

  await button(page, 'More for Kitchen').click();
  await button(page, 'Rename').click();
  await field(page, 'List name').fill('For Mum');
  await doubleTap(button(page, 'Rename'));
  await button(page, 'More for For Mum').click();
  await doubleTap(button(page, /^Delete list/));
  await serverHolds(ana, {});
  await doubleTap(button(page, 'Undo'));
  await serverHolds(ana, { 'For Mum': everyone });

  const friend = await open({ user: bea, route: '/saved' });
  await button(page, 'Send For Mum to a friend').click();
  await page.getByRole('switch', { name: 'Include my notes' }).click();
  await page.getByRole('radio', { name: 'Bea' }).click();
  await doubleTap(button(page, 'Send to Bea'));
  await friend.getByRole('tab', { name: /^Saved, 1/ }).waitFor();
  await button(friend, /Ana sent you a list/).click();
  await friend.getByText('Cash only').waitFor();
  assert.equal(await friend.getByText(/€(250|300)/).count(), 0);
  await doubleTap(button(friend, 'Keep a copy'));
  await friend.getByRole('radio', { name: 'For Mum 3', checked: true }).waitFor();

  await doubleTap(button(friend, 'Take Pat Plumber off For Mum'));
  await eventually(async () => assert.equal((await listsOnServer(bea))['For Mum'].length, 2));
  assert.equal((await notesOnServer(bea))['Pat Plumber'], 'Knows our boiler');
  await friend.getByRole('searchbox').fill('Knows');
  await friend.getByRole('heading', { name: 'No match in For Mum' }).waitFor();
  await button(friend, 'Search all of Saved').click();
  await savedRow(friend, 'Pat Plumber').waitFor();

  const [list] = (await ana.get('/lists')).items;
  const { id } = await sendList(ana, list, bea);
  await button(friend, /Ana sent you a list/).click();
  await button(friend, 'Options for Ana').click();
  await button(friend, 'Report this list').click();
  await friend.getByRole('radio', { name: 'Untrue or a scam' }).click();
  await doubleTap(button(friend, 'Send report'));
  await friend.getByText('Your report was sent').waitFor();
  await button(friend, 'Dismiss this list').click();
  await doubleTap(button(friend, 'Dismiss'));
  await friend.getByRole('tab', { name: 'Saved', exact: true }).waitFor();
  const reported = (await listReports(server.context, {})).map(({ targetId }) => targetId);
  assert.deepEqual([reported, (await bea.get('/received-lists')).items], [[id], []]);

  await button(page, 'New list').click();
  await field(page, 'List name').fill('Garden');
  await doubleTap(button(page, 'Create list'));
  await serverHolds(ana, { 'For Mum': everyone, Garden: [] });
});
