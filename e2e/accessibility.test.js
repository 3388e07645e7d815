import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { layout } from '#rules/tokens.js';
import { everyScreen } from '#server/testing/scene.js';
import { smtpStandIn } from '#server/testing/stand-ins.js';
import { eventually, startApp } from './support/app.js';
import { cutOff, doubleText } from './support/large-text.js';
import { switchTheme } from './support/pages.js';
import { tour } from './support/tour.js';

// Settings offers a number and notices by e-mail only where the server can send to them.
const smtp = await smtpStandIn();
after(smtp.close);
const codeDelivery = { kinds: ['phone', 'email'], send: async () => {} };
const { server, open } = await startApp({
  settings: smtp.settings,
  replacements: { codeDelivery },
});
const scene = await everyScreen(server);

async function seriousFaults(page, options) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (chosen) => {
      // The screen behind a sheet was checked before that opened.
      const sheets = document.querySelectorAll('[aria-modal=true]');
      return (await window.axe.run(sheets.length > 0 ? sheets : document, chosen)).violations;
    },
    { resultTypes: ['violations'], preload: false, selectors: false, ...options },
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

const smallTargets = (page) =>
  page
    .locator(
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .map((control) => control.closest('label') ?? control)
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => `too small: ${control.ariaLabel ?? control.innerText}`),
      layout.touchTarget,
    );

/** Only contrast differs between the themes, so the dark one is checked for that alone. */
async function faultsInBothThemes(page) {
  const faults = [...(await seriousFaults(page)), ...(await smallTargets(page))];
  await switchTheme(page, 'dark');
  const inDark = await seriousFaults(page, { runOnly: ['color-contrast', 'link-in-text-block'] });
  await switchTheme(page, 'light');
  return [...faults, ...inDark.map((fault) => `in the dark, ${fault}`)];
}

test('no screen, sheet or page has a serious fault or a small target, in either theme', async () => {
  assert.deepEqual(await tour(open, scene, { language: 'en' }, faultsInBothThemes), []);
});

test('nor has the wide layout, with its sidebar and centred sheets', async () => {
  const { user, sheets } = scene.visits[2];
  const tabs = {
    user,
    routes: ['/chats', '/saved', '/circle', '/'],
    sheets: { '/circle': sheets['/circle'] },
  };
  const options = { viewport: 'wide', language: 'de' };
  const visits = [scene.visits[0], tabs];
  assert.deepEqual(await tour(open, { visits, pages: [] }, options, faultsInBothThemes), []);
});

test('a small phone with doubled German text cuts nothing off any screen or sheet', async () => {
  const small = { viewport: { width: 320, height: 568 }, language: 'de', colorScheme: 'dark' };
  assert.deepEqual(
    await tour(open, { ...scene, pages: [] }, { ...small, prepare: doubleText }, cutOff),
    [],
  );
});

test('tabs, choices and sheets work by keyboard, and a tab that was left takes no focus', async () => {
  const { user } = scene.visits[2];
  const page = await open({ user });
  const focusedName = () =>
    page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.innerText);
  await page.getByRole('tab', { name: 'Saved' }).press('Enter');
  await page.getByRole('radio', { name: 'Distance' }).press('Space');
  await page.getByRole('radio', { name: 'Distance', checked: true }).waitFor();
  for (let stop = 0; stop < 25; stop += 1) {
    await page.keyboard.press('Tab');
    assert.notEqual(await focusedName(), 'Settings');
  }

  await page.getByRole('button', { name: /^Pat Plumber/ }).press('Enter');
  const recommend = page.getByRole('button', { name: /^Recommend/ }).first();
  await recommend.press('Enter');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await eventually(async () => assert.match(await focusedName(), /^Recommend/));

  await page.getByRole('button', { name: 'Back' }).press('Enter');
  await eventually(async () => assert.match(await focusedName(), /^Pat Plumber/));

  await page.getByRole('tab', { name: 'Home' }).press('Enter');
  await page.getByRole('button', { name: /^Near home/ }).press('Enter');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await eventually(async () => assert.match(await focusedName(), /^Near home/));
});
