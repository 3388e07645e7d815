// A new browser profile starts a process and compiles the app, which costs more than most tests do.
// So the test files of a process share one browser, whose profiles are wiped and used again.
import assert from 'node:assert/strict';
import { SECOND } from '#rules/time.js';
import { launchBrowser } from './browser.js';
import { newProfile } from './pages.js';

const flags = [
  '--process-per-site',
  '--disable-gpu',
  // No page lives long enough to repay the optimising compilers.
  '--js-flags=--no-maglev --no-turbofan --no-flush-bytecode --min-semi-space-size=64',
];

let launched;
let closing;
const reusable = new WeakMap();

export function holdBrowser() {
  clearTimeout(closing);
  return (launched ??= launchBrowser(flags));
}

/** Closes the browser, unless another test file soon holds it. */
export function releaseBrowser(browser) {
  closing = setTimeout(() => {
    launched = undefined;
    browser.close();
  }, 3 * SECOND);
}

async function newReusable(browser, settings, kind) {
  const context = await newProfile(browser, settings);
  // This page keeps the profile's process alive between tests.
  const keeper = await context.newPage();
  await keeper.goto('/health');
  reusable.set(context, { kind, keeper, tools: await context.newCDPSession(keeper) });
  return context;
}

/**
 * Like `newProfile`, but the app's files may be in its cache. A profile with any setting besides
 * the language is always new.
 */
export async function emptyProfile(browser, settings, tokens) {
  const { baseURL, language = 'en', ...others } = settings;
  if (Object.keys(others).length > 0) return newProfile(browser, settings, tokens);
  const kind = `${baseURL} ${language}`;
  const context =
    browser.contexts().find((one) => reusable.get(one)?.freeAs === kind) ??
    (await newReusable(browser, settings, kind));
  const profile = reusable.get(context);
  profile.freeAs = null;
  const leftOver = await profile.keeper.evaluate(async (text) => {
    const found = [...Object.keys(localStorage), ...(await indexedDB.databases())];
    if (text) localStorage.setItem('tokens', text);
    return found;
  }, tokens);
  assert.deepEqual(leftOver, []);
  return context;
}

/** For a test of two tabs, which here have a process each, and so see each other's writes late. */
export const profileInOwnBrowser = async (_shared, settings, tokens) =>
  newProfile(await launchBrowser(), settings, tokens);

async function wipe(context, profile) {
  const { kind, keeper, tools } = profile;
  await Promise.all(context.pages().map((page) => page === keeper || page.close()));
  await context.setOffline(false);
  const { origin } = new URL(keeper.url());
  await tools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  profile.freeAs = kind;
}

export async function discardProfile(context) {
  if (context.browser() !== (await launched)) return context.browser().close();
  const profile = reusable.get(context);
  if (!profile) return context.close();
  if (!profile.freeAs) await wipe(context, profile).catch(() => context.close());
}
