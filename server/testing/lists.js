import { randomUUID } from 'node:crypto';

export const makeList = (owner, name, itemIds) =>
  owner.put(`/lists/${randomUUID()}`, { name, itemIds });

export const sendList = (sender, list, friend, options) =>
  sender.post(`/lists/${list.id}/send`, { to: friend.id, ...options });

/** What the server holds, as `{ name: itemIds }`. */
export async function listsOnServer(user) {
  const { items } = await user.get('/lists?limit=100');
  return Object.fromEntries(items.map(({ name, itemIds }) => [name, itemIds]));
}
