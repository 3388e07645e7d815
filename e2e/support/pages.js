import { SECOND } from '#rules/time.js';

const viewports = { phone: { width: 390, height: 844 }, wide: { width: 1280, height: 800 } };
const locales = { en: 'en-IE', de: 'de-DE' };

// Generous, since every wait ends as soon as its condition holds.
const PATIENCE = 45 * SECOND;

export async function storedSession(user) {
  const { session, id: userId } = user;
  const accessToken = (await user.token?.()) ?? session.accessToken;
  return JSON.stringify({ userId, accessToken, refreshToken: session.refreshToken });
}

/** Loads a route of the app afresh, and waits until every screen's code has arrived. */
export async function visit(page, route = '/') {
  await page.goto(`/app${route}`);
  await page.waitForFunction(() => performance.getEntriesByName('routes-loaded').length > 0);
}

/** `settings` other than `language` go to Playwright's `newContext`. */
export async function newProfile(browser, { language = 'en', ...settings }, tokens) {
  const localStorage = [{ name: 'tokens', value: tokens }];
  const context = await browser.newContext({
    viewport: viewports.phone,
    locale: locales[language],
    timezoneId: 'Europe/Lisbon',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: tokens && { cookies: [], origins: [{ origin: settings.baseURL, localStorage }] },
    ...settings,
  });
  context.setDefaultTimeout(PATIENCE);
  return context;
}

/**
 * A page in a profile of its own, which `profileIn` makes from the options not named here. Uncaught
 * errors and requests to other hosts are added to `faults`.
 */
export async function openPage(browser, baseURL, options = {}, faults = []) {
  const { user, route = '/', viewport, before, profileIn = newProfile, ...settings } = options;
  const tokens = user && (await storedSession(user));
  const page = await (await profileIn(browser, { baseURL, ...settings }, tokens)).newPage();
  if (viewport) await page.setViewportSize(viewports[viewport] ?? viewport);
  page.on('pageerror', (error) => faults.push(`Page error: ${error.stack}`));
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== baseURL) faults.push(`Request to ${origin}`);
  });
  await before?.(page);
  if (route !== null) await visit(page, route);
  return page;
}

/** Waits for fonts and images, and for every skeleton to go. */
export const settled = (page) =>
  page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy') &&
      !document.querySelector('[role=progressbar] [class*=animate-pulse]'),
  );

/** Goes to a route as the browser's own Back and Forward do, which loads nothing afresh. */
export const navigate = (page, route) =>
  page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${route}`);

export const drawn = (page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));

/** Changes the system's theme under an open page, and waits until its colours have followed. */
export async function switchTheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await drawn(page);
  await page.waitForFunction(() =>
    document.getAnimations().every((animation) => !(animation instanceof CSSTransition)),
  );
}
