import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ask } from '#server/testing/asks.js';
import { fillGallery } from '#server/testing/gallery.js';
import { eventually, startApp } from './support/app.js';
import { button } from './support/controls.js';
import { card, listedNames, newTown, service } from './support/discovery.js';
import { cutOff, doubleText } from './support/large-text.js';
import { settled, visit } from './support/pages.js';

const { server, open } = await startApp();

const NUMBER = '+351210000000';
const town = newTown(server);
const viewer = await town.resident('Vera');
const friends = [];
for (const name of ['Ana Ferreira', 'Benedict Okonkwo', 'Catherine Murphy']) {
  friends.push(await town.friendOf(viewer, name));
}
const local = await town.resident('Lea');

async function established(name, authors, fields) {
  const pro = await town.professional(name, {
    services: [service('Repair', 60, 'hour'), service('Fitting', 2400, 'from')],
    ...fields,
  });
  await fillGallery(pro, 1);
  for (const author of authors) {
    const text = `${name} came at midnight, found the fault in ten minutes and left the place cleaner than it was.`;
    await server.recommend(author, pro, { text });
  }
  return pro;
}
await established('Eli Sparks', [...friends, local], { category: 'electrical' });
const plumber = await established('Paula Pipes', friends, {
  socialLinks: [{ kind: 'phone', url: NUMBER }],
});
await established('Tom Taps', [friends[0]]);
await town.recommended([local], 'Near Plumber');
await town.recommended([local], 'Next Plumber');
await ask(friends[0], { text: 'Who knows a good roofer?', category: 'roofing' });

const askShows = (page) =>
  page
    .getByTestId('updates')
    .getByText(/good roofer/)
    .waitFor();

const bottomOf = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height;
};

/** Taps where a control is, which unlike a click scrolls nothing into view. */
async function tapInSight(control) {
  await control.waitFor();
  const { x, y, width, height } = await control.boundingBox();
  await control.page().mouse.click(x + width / 2, y + height / 2);
}

/** The addresses that the page tries to open, among them those that go to the dialler. */
async function watchDialling(page) {
  const opened = [];
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  session.on('Page.frameRequestedNavigation', ({ url }) => opened.push(url));
  return () => eventually(() => assert.deepEqual(opened, [`tel:${NUMBER}`]));
}

test('with an ask showing, the first card is whole, and the controls shrink on scrolling', async () => {
  const page = await open({ user: viewer });
  await askShows(page);
  const [first, second] = [card(page, 'Eli Sparks'), card(page, 'Paula Pipes')];
  await first.getByTestId('work-photo').waitFor();

  assert.ok((await bottomOf(page.getByTestId('home-controls'))) <= 844 / 5);
  const tabBarTop = (await page.getByRole('navigation').boundingBox()).y;
  await eventually(async () => {
    assert.ok((await bottomOf(first)) < tabBarTop);
    assert.ok((await bottomOf(second.getByText(/^Recommended by/))) < tabBarTop);
  });

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 400);
  await eventually(async () => assert.ok((await bottomOf(page.getByTestId('search-row'))) < 64));
  for (const control of [
    page.getByRole('searchbox'),
    page.getByRole('radio', { name: 'Local' }),
    button(page, 'All categories'),
    button(page, 'Show map'),
  ]) {
    assert.ok((await control.boundingBox()).y >= 0 && (await bottomOf(control)) < 64);
  }

  await button(page, 'All categories').click();
  await page.getByRole('dialog').getByRole('checkbox').filter({ hasText: 'Plumbing' }).click();
  await page.getByRole('checkbox', { name: /^Plumbing, 2/, checked: true }).waitFor();
  await button(page, '2 more in Local').click();
  await page.getByRole('radio', { name: 'Local', checked: true }).waitFor();
});

test('the top plumber is rung in two taps from the list, or three through the profile', async () => {
  for (const opensProfile of [false, true]) {
    const page = await open({ user: viewer });
    const hasDialled = await watchDialling(page);
    await askShows(page);
    await tapInSight(page.getByRole('checkbox', { name: /^Plumbing, 2/ }));
    await eventually(async () =>
      assert.deepEqual(await listedNames(page), ['Paula Pipes', 'Tom Taps']),
    );
    if (opensProfile) {
      await tapInSight(card(page, 'Paula Pipes').getByTestId('professional-name'));
      await button(page, 'Photo 1 of 1').waitFor();
    }
    await tapInSight(button(page, 'Call Paula Pipes'));
    await hasDialled();
  }
});

test("a chat's header calls, and a professional's face on Home opens their profile", async () => {
  const { id } = await viewer.post('/conversations', { professionalId: plumber.profile.id });
  const chat = await open({ user: viewer, route: `/chat/${id}` });
  const hasDialled = await watchDialling(chat);
  await button(chat, 'Call Paula Pipes').click();
  await hasDialled();

  const own = await open({ user: plumber });
  await own.getByRole('radio', { name: 'Local' }).click();
  await card(own, 'Paula Pipes').waitFor();
  assert.equal(await button(own, /^(Call|Save) Paula Pipes/).count(), 0);
  await button(own, 'My professional profile').click();
  await button(own, 'Edit profile').waitFor();
});

test('a small phone with doubled German text cuts nothing off Home or a profile', async () => {
  const small = { viewport: { width: 320, height: 568 }, language: 'de', colorScheme: 'dark' };
  const page = await open({ user: viewer, ...small });
  await card(page, 'Eli Sparks').waitFor();
  await askShows(page);
  await doubleText(page);
  await eventually(async () => assert.deepEqual(await cutOff(page), []));

  await visit(page, `/pro/${plumber.profile.id}`);
  await page.getByText('Fitting').waitFor();
  await settled(page);
  await doubleText(page);
  await eventually(async () => assert.deepEqual(await cutOff(page), []));
});
