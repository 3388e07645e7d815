import { setTimeout } from 'node:timers/promises';

const byRole = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: typeof name === 'string' });

export const button = byRole('button');
export const field = byRole('textbox');

/** Two taps on one spot, a finger's beat apart. The second hits whatever lies there by then. */
export async function doubleTap(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const page = control.page();
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const tap = (...spot) => (hasTouch ? page.touchscreen.tap(...spot) : page.mouse.click(...spot));
  const tapAfter = (delay) => setTimeout(delay).then(() => tap(x + width / 2, y + height / 2));
  await Promise.all([tapAfter(0), tapAfter(120)]);
}
