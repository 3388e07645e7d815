// Takes the README's pictures from a fresh demo.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { launchBrowser } from '../e2e/support/browser.js';
import { navigate, openPage, settled } from '../e2e/support/pages.js';
import { sampleTown } from '#server/features/status/sample-accounts.js';
import { startServerProcess } from '#server/testing/process.js';
import { removeFolder, scratchFolder } from '#server/testing/scratch.js';
import { root } from './support/programs.js';
import { buildWebApp } from './support/setup.js';

const folder = join(root, 'docs/pictures');
const DRAWING_TIME = 2000;

await buildWebApp();
await mkdir(folder, { recursive: true });
const DATA_DIR = await scratchFolder();
const demo = await startServerProcess({ args: ['demo'], env: { DATA_DIR } });
const browser = await launchBrowser();

try {
  const { identifier } = sampleTown.accounts.find(({ role }) => role === 'seeker');
  const user = await demo.signUp({ identifier, name: null });
  const [best] = (await user.get('/feed')).items;
  const [chat] = (await user.get('/conversations')).items;
  const ask = (await user.get('/asks')).items.find(({ isOwn }) => isOwn);
  const list = (await user.get('/lists')).items.find(({ name }) => name === 'New shower');
  const page = await openPage(browser, demo.url, { user, deviceScaleFactor: 2 });

  const screens = {
    home: () => page.getByRole('button', { name: /^Show the next update/ }).click(),
    map: () => page.getByRole('button', { name: 'Show map' }).click(),
    profile: () => navigate(page, `/pro/${best.id}`),
    ask: () => navigate(page, `/asks/${ask.id}`),
    saved: () => navigate(page, `/saved?list=${list.id}`),
    chat: () => navigate(page, `/chat/${chat.id}`),
  };
  for (const [name, open] of Object.entries(screens)) {
    const coastline = name === 'map' && page.waitForResponse(/\/map\?/);
    await open();
    await coastline;
    await page.waitForTimeout(DRAWING_TIME);
    await settled(page);
    const picture = await page.screenshot({ animations: 'disabled' });
    await sharp(picture)
      .png({ palette: true })
      .toFile(join(folder, `${name}.png`));
  }
} finally {
  await browser.close();
  await demo.stop();
  await removeFolder(DATA_DIR);
}
