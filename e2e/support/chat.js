import { button, field } from './controls.js';

export const composer = (page) => field(page, 'Message');

/** The clock or ticks on one's own messages: Pending, Delivered, Read or Not sent. */
export const mark = (page, name) => page.getByRole('img', { name, exact: true });

export async function type(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Opens a conversation for `user` in a browser of their own. */
export async function openChat(open, user, conversation, options) {
  const page = await open({ user, route: `/chat/${conversation.id}`, ...options });
  await composer(page).waitFor();
  return page;
}

export async function choose(page, option, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog', { name: 'Attach' }).getByRole('button', { name: option }).click();
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: name.endsWith('.jpg') ? 'image/jpeg' : '' });
}

export async function attach(page, ...file) {
  await button(page, 'Attach').click();
  await choose(page, ...file);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
