import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { layout } from '#rules/tokens.js';
import { everyScreen } from '#server/testing/scene.js';
import { eventually, startApp, visit } from './support/app.js';
import { settled } from './support/pages.js';

const { server, open } = await startApp();
const scene = await everyScreen(server);

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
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
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => `too small: ${control.ariaLabel ?? control.innerText}`),
      layout.touchTarget,
    );

for (const options of [
  { colorScheme: 'light', viewport: 'phone', language: 'en' },
  { colorScheme: 'dark', viewport: 'wide', language: 'de' },
]) {
  test(`no screen has a serious fault or a small target: ${Object.values(options).join(', ')}`, async () => {
    const faults = [];
    for (const { user, routes } of scene.visits) {
      const page = await open({ user, route: null, ...options });
      for (const route of routes) {
        await visit(page, route);
        await page.getByRole('main').or(page.getByRole('dialog')).first().waitFor();
        await settled(page);
        const found = [...(await seriousFaults(page)), ...(await smallTargets(page))];
        faults.push(...found.map((fault) => `${route} ${fault}`));
      }
    }
    const visitor = await open({ route: null, ...options });
    for (const path of scene.pages) {
      await visitor.goto(path);
      faults.push(...(await seriousFaults(visitor)).map((fault) => `${path} ${fault}`));
    }
    assert.deepEqual(faults, []);
  });
}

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
