import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '#rules/time.js';
import { plumberProfile } from '#server/testing/people.js';
import { anaWithSaved } from '#server/testing/saved.js';
import { eventually, startApp, visit } from './support/app.js';
import { button, field } from './support/controls.js';
import { cutOff, isKept } from './support/device.js';
import { card, listedNames, newTown, service } from './support/discovery.js';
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

// Well short of the feed's own timer, which would hide the fault.
const beforeTheTimer = { state: 'detached', timeout: 30 * SECOND };

test('in a scrolled Home, withdrawn words go at once, and the order holds still', async () => {
  const town = newTown(server);
  const vera = await town.resident('Vera');
  const [ana, ben] = [await town.friendOf(vera, 'Ana'), await town.friendOf(vera, 'Ben')];
  const top = await town.recommended([ben], 'Top Plumber', town.north(9));
  await server.recommend(ana, top, { text: 'Words that Ana takes back.' });
  for (let km = 1; km <= 5; km += 1) await town.recommended([ben], `Plumber ${km}`, town.north(km));
  const page = await open({ user: vera });
  await card(page, 'Top Plumber').getByText('Words that Ana takes back.').waitFor();
  const { y } = await card(page, 'Top Plumber').boundingBox();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 120);
  await eventually(async () => assert.ok((await card(page, 'Top Plumber').boundingBox()).y < y));

  await ana.delete(`/recommendations/${(await ana.get('/me/recommendations')).items[0].id}`);
  await card(page, 'Top Plumber').getByText(/Ana/).first().waitFor(beforeTheTimer);
  assert.equal((await listedNames(page))[0], 'Top Plumber');
});

test('a professional who deletes their account leaves a stranger’s Local', async () => {
  const town = newTown(server);
  const pro = await town.recommended([await town.resident('Nora')], 'Leo Leaving');
  const page = await open({ user: await town.resident('Vera') });
  await page.getByRole('radio', { name: 'Local' }).click();
  await card(page, 'Leo Leaving').waitFor();
  await pro.delete('/me');
  await card(page, 'Leo Leaving').waitFor(beforeTheTimer);
});

test('recommending again starts from nothing after a withdrawal, with today’s services', async () => {
  const ana = await server.signUp();
  const pat = await server.signUpProfessional();
  const { id } = await server.recommend(ana, pat, { text: 'Words that Ana takes back.' });
  const page = await open({ user: ana, route: `/pro/${pat.professionalId}` });
  await eventually(async () => assert.ok(await isKept(page, 'Words that Ana takes back.')));
  await page.goto('/health');
  await ana.delete(`/recommendations/${id}`);
  await pat.put('/me/professional', { ...plumberProfile, services: [service('Renamed', 60)] });

  await visit(page, `/pro/${pat.professionalId}?recommend=1`);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Renamed', checked: true }).waitFor();
  assert.equal(await sheet.getByRole('textbox').inputValue(), '');
  assert.equal(await sheet.getByText('This replaces').count(), 0);
});
