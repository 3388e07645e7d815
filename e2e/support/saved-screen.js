import { button } from './controls.js';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const savedRow = (page, name) => page.getByRole('group', { name, exact: true });

export async function writeNote(page, name, note) {
  const row = savedRow(page, name);
  await row.getByRole('button', { name: /note about/ }).click();
  await row.getByRole('textbox').fill(note);
  await button(row, 'Save note').click();
  await row.getByRole('textbox').waitFor({ state: 'detached' });
}
