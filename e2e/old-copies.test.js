import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plumberProfile } from '#server/testing/people.js';
import { anaWithSaved } from '#server/testing/saved.js';
import { eventually, startApp, visit } from './support/app.js';
import { button, field } from './support/controls.js';
import { cutOff, isKept } from './support/device.js';
import { service } from './support/discovery.js';
import { savedRow } from './support/saved-screen.js';

const { server, open } = await startApp();

const serviceNames = ({ services }) => services.map(({ name }) => name);

async function addService(page, name) {
  await button(page, 'Add a service').click();
  await field(page, 'Service name').fill(name);
  await field(page, 'Price').fill('80');
  await button(page, 'Done').click();
}

async function save(page) {
  await button(page, 'Save changes').click();
  await button(page, 'Save changes').waitFor({ state: 'detached' });
}

test('two editors on one device share one draft', async () => {
  const pro = await server.signUpProfessional();
  const page = await open({ user: pro, route: '/my-profile' });
  await addService(page, 'Taps');
  await button(page, 'Preview').click();
  await button(page, 'Edit profile').click();
  await addService(page, 'Drains');
  await save(page);
  await button(page, 'Back').click();
  await page.waitForURL(/\/pro\//);
  await button(page, 'Back').click();

  await button(page, /^Edit Drains/).waitFor();
  assert.equal(await button(page, 'Save changes').count(), 0);
  const saved = await pro.get('/me/professional');
  assert.deepEqual(serviceNames(saved), ['Leak repair', 'Taps', 'Drains']);
});

test('editors on two devices keep each other’s work, and ask when both changed one field', async () => {
  const pro = await server.signUpProfessional();
  // With no socket, neither hears of the other.
  const before = (page) =>
    page
      .route('**/socket.io/**', (route) => route.abort())
      .then(() => page.routeWebSocket(/socket\.io/, (socket) => socket.close()));
  const a = await open({ user: pro, route: '/my-profile', before });
  const b = await open({ user: pro, route: '/my-profile', before });
  await field(a, 'Bio').fill('From A');
  await addService(b, 'Taps');
  await save(b);
  await a.getByRole('switch', { name: 'Publish' }).click();
  await a.getByRole('switch', { name: 'Publish', checked: false }).waitFor();
  await field(b, 'Bio').fill('From B');
  await save(b);
  const saved = await pro.get('/me/professional');
  assert.deepEqual([serviceNames(saved), saved.published], [['Leak repair', 'Taps'], false]);

  await button(a, 'Save changes').click();
  await a.getByRole('dialog').getByText('From B').waitFor();
  await button(a, 'Keep mine').click();
  await save(a);
  assert.equal((await pro.get('/me/professional')).bio, 'From A');
});

test('offline, a saved professional opens as Saved last loaded them', async () => {
  const { ana, pat } = await anaWithSaved(server);
  const page = await open({ user: ana, route: `/pro/${pat.professionalId}` });
  await page.getByText('Thirty years under sinks.').waitFor();
  await eventually(async () => assert.ok(await isKept(page, '"professionals","profile"')));
  const socialLinks = [{ kind: 'phone', url: '+351 912 000 111' }];
  const services = [service('Leak repair', 95)];
  await pat.put('/me/professional', { ...plumberProfile, services, socialLinks });

  await visit(page, '/saved');
  await eventually(async () => assert.ok(await isKept(page, '+351912000111')));
  await cutOff(page);
  await savedRow(page, 'Pat Plumber').getByText('Pat Plumber').click();
  await page.getByText('€95').first().waitFor();
  await page.getByText(/912 ?000 ?111/).waitFor();
});
