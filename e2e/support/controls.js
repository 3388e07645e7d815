import { doubleTap as gesture } from '#mobile/constants/double-tap.js';

const byRole = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: typeof name === 'string' });

export const button = byRole('button');
export const field = byRole('textbox');

/** Stops the guard's timer, so that a slow machine can't turn one double tap into two taps. */
function holdTimers(duration) {
  const { setTimeout } = window;
  const held = [];
  window.setTimeout = (...timer) =>
    timer[1] === duration ? void held.push(timer) : setTimeout(...timer);
  window.releaseTimers = () => {
    window.setTimeout = setTimeout;
    held.forEach((timer) => setTimeout(...timer));
  };
}

/** Two taps on one spot. The second hits whatever the first has brought there. */
export async function doubleTap(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const page = control.page();
  const spot = [x + width / 2, y + height / 2];
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const tap = () => (hasTouch ? page.touchscreen.tap(...spot) : page.mouse.click(...spot));
  await page.evaluate(holdTimers, gesture.within);
  await tap();
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
  await tap();
  await page.evaluate(() => window.releaseTimers?.());
}
