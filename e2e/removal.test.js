import assert from 'node:assert/strict';
import { test } from 'node:test';
import { picture } from '#server/testing/files.js';
import { anaWithSaved, notesOnServer } from '#server/testing/saved.js';
import { eventually, startApp } from './support/app.js';
import { button, doubleTap, field } from './support/controls.js';
import { service } from './support/discovery.js';
import { savedRow } from './support/saved-screen.js';
import { choosePhoto } from './support/sign-in.js';

const { server, open } = await startApp();

const serverHolds = (user, notes) =>
  eventually(async () => assert.deepEqual(await notesOnServer(user), notes));

test('in Saved a double tap removes one row, and each removal has its own Undo', async () => {
  const { ana, eli } = await anaWithSaved(server);
  await ana.put(`/saved/${eli.professionalId}`, { note: 'Quick' });
  const page = await open({ user: ana, route: '/saved' });
  await savedRow(page, 'Pat Plumber').waitFor();

  await doubleTap(button(page, 'Remove Eli Sparks from Saved'));
  await button(page, 'Remove Pat Plumber from Saved').click();
  await button(page, 'Undo').nth(1).waitFor();
  await doubleTap(button(page, 'Undo').last());
  await button(page, 'Undo').click();
  await savedRow(page, 'Eli Sparks').getByText('Quick').waitFor();
  await serverHolds(ana, { 'Eli Sparks': 'Quick', 'Pat Plumber': 'Knows our boiler' });
});

test('a bookmark tapped off and on has its note again', async () => {
  const { ana } = await anaWithSaved(server);
  const page = await open({ user: ana });
  await doubleTap(button(page, 'Remove Pat Plumber from Saved'));
  await serverHolds(ana, {});
  await doubleTap(button(page, 'Save Pat Plumber'));
  await serverHolds(ana, { 'Pat Plumber': 'Knows our boiler' });
});

test('in the editor a double tap removes one service, and on Done it publishes nothing', async () => {
  const services = ['Taps', 'Drains', 'Boilers'].map((name) => service(name, 50));
  const pro = await server.signUpProfessional({ services, published: false });
  const page = await open({ user: pro, route: '/my-profile', hasTouch: true });

  await doubleTap(button(page, 'Remove Taps'));
  await button(page, 'Remove Drains').click();
  await button(page, 'Undo').last().click();
  await button(page, 'Undo').click();

  await button(page, 'Add a service').click();
  await field(page, 'Service name').fill('Radiators');
  await field(page, 'Price').fill('80');
  await doubleTap(button(page, 'Done'));
  assert.deepEqual((await pro.get('/me/professional')).services, services);
  await button(page, 'Save changes').click();
  await button(page, 'Save changes').waitFor({ state: 'detached' });
  const saved = await pro.get('/me/professional');
  assert.deepEqual(saved.services, [...services, service('Radiators', 80)]);
  assert.equal(saved.published, false);
});

test('a photo changes with Save, and Discard keeps it', async () => {
  const ana = await server.signUp({ name: 'Ana' });
  const page = await open({ user: ana, route: '/settings' });
  const photo = async () => (await ana.get('/me')).photoUrl;
  const sheetClosed = () => page.getByRole('dialog').waitFor({ state: 'detached' });

  await button(page, /Edit profile/).click();
  await choosePhoto(page, await picture().jpeg().toBuffer());
  assert.equal(await photo(), null);
  await button(page, 'Save').click();
  await sheetClosed();
  const chosen = await photo();
  assert.ok(chosen);

  await button(page, /Edit profile/).click();
  await button(page, 'Remove photo').click();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await sheetClosed();
  assert.equal(await photo(), chosen);
});
