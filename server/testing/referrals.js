import { randomUUID } from 'node:crypto';
import { newPhone } from './people.js';

export const referralFields = (fields) => ({
  name: 'Dave Byrne',
  category: 'plumbing',
  phone: newPhone(),
  ...fields,
});

export const sharing = { shared: true, text: 'Came the same day.', hired: true };

/** A private referral, unless `fields` say otherwise. */
export const refer = (author, fields) =>
  author.put(`/referrals/${randomUUID()}`, referralFields(fields));

export const share = (author, fields) => refer(author, { ...sharing, ...fields });

export const circleReferrals = async (viewer, query = {}) =>
  (await viewer.get(`/feed/referrals?${new URLSearchParams(query)}`)).items;

/** A viewer, and a friend of theirs for each name. */
export async function viewerWithFriends(server, ...names) {
  const viewer = await server.signUp({ name: 'Vera Viewer' });
  const friends = [];
  for (const name of names) {
    friends.push(await server.signUp({ name }));
    await server.connect(viewer, friends.at(-1));
  }
  return [viewer, ...friends];
}
