import { sql } from 'kysely';
import { afterCommit } from '../../database/transaction.js';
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

/** Holds for a `users` row that is active and has no block with `userId`, either way. */
export const reachableBy = (userId) => sql`users.status = 'active'
  and not exists (select from barred where barred.user_id = ${userId} and other_id = users.id)`;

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

export const announceRequestChange = (outer, userIds) =>
  afterCommit(outer, ({ realtime }) => realtime.emit(userIds, 'circle:changed', {}));

/** For a change in who is whose friend, which also changes what their feeds show. */
export const announceCircleChange = (outer, userIds) =>
  afterCommit(outer, ({ realtime }) => {
    realtime.emit(userIds, 'circle:changed', {});
    realtime.emit(userIds, 'feed:changed', {});
  });
