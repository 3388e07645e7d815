import { sql } from 'kysely';
import { reachableBy } from '#server/core/blocks.js';
import { refuse } from './refusals.js';

/** Two people have one connection row, with the lower id first. */
export function pairOf(oneId, otherId) {
  const [userA, userB] = [oneId, otherId].sort();
  return { userA, userB };
}

export const otherIn = ({ userA, userB }, userId) => (userA === userId ? userB : userA);

export const connectionOf = ({ db }, pair) =>
  db
    .selectFrom('connections')
    .selectAll()
    .where((where) => where.and(pair))
    .executeTakeFirst();

/** Makes requests, answers, blocks and deletions that touch these two people take turns. */
export const lockPair = ({ db }, { userA, userB }) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [userA, userB])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export async function requireReachable({ db }, user, otherId) {
  if (otherId === user.id) throw refuse.thatIsYou();
  const other = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', otherId)
    .where(reachableBy(user.id))
    .executeTakeFirst();
  if (!other) throw refuse.personUnavailable();
}

/** Selects the ids of the open look-ups between two people, in either direction. */
export const lookupsBetween = (db, { userA, userB }) =>
  db
    .selectFrom('openLookups')
    .select('id')
    .where('senderId', 'in', [userA, userB])
    .where('recipientId', 'in', [userA, userB]);

/** Deletes the look-ups between two people, also those that were declined and so seem to wait. */
export const forgetLookups = ({ db }, { userA, userB }) =>
  sql`delete from lookups using users
    where sender_id in (${userA}, ${userB}) and users.id in (${userA}, ${userB})
      and identifier_hash in (email_hash, phone_hash)`.execute(db);

/** Ends look-ups in a way that their senders cannot see. */
export const closeLookups = (db, ids) =>
  db.updateTable('lookups').set({ closed: true }).where('id', 'in', ids).execute();
