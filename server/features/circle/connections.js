import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { withinRateLimit } from '#server/core/quotas.js';
import { announceCircleChange, announceRequestChange } from '#server/core/announce.js';
import { notifyOf } from './notify.js';
import {
  closeLookups,
  connectionOf,
  forgetLookups,
  lockPair,
  lookupsBetween,
  otherIn,
  pairOf,
  requireReachable,
} from './pairs.js';
import { refuse } from './refusals.js';

const requestQuota = { name: 'connection requests', limit: limits.requestsPerDay, window: DAY };

export async function countRequest(context, user) {
  if (!(await withinRateLimit(context, requestQuota, user.id))) {
    throw refuse.tooManyConnectionRequests();
  }
}

function save({ db, clock }, pair, state, requestedBy) {
  const columns = { state, requestedBy, createdAt: clock.now() };
  return db
    .insertInto('connections')
    .values({ ...pair, ...columns })
    .onConflict((conflict) => conflict.columns(['userA', 'userB']).doUpdateSet(columns))
    .returningAll()
    .executeTakeFirst();
}

async function requireRoom({ db }, userIds) {
  const full = await db
    .selectFrom('friends')
    .select('userId')
    .where('userId', 'in', userIds)
    .groupBy('userId')
    .having(sql`count(*)`, '>=', limits.connections)
    .executeTakeFirst();
  if (full) throw refuse.circleFull();
}

/** Both have agreed. The caller holds the pair's lock. */
export async function makeFriends(context, accepter, askerId) {
  const both = [accepter.id, askerId];
  const pair = pairOf(...both);
  await requireRoom(context, both);
  await forgetLookups(context, pair);
  await announceCircleChange(context, both);
  await notifyOf(context, 'accepted', accepter, askerId);
  return save(context, pair, 'accepted', askerId);
}

/** Whether `askerId` has a request open with the other of the pair, sent in either way. */
export async function hasAsked(context, pair, askerId) {
  const connection = await connectionOf(context, pair);
  if (connection?.state === 'accepted') return false;
  if (connection?.state === 'pending' && connection.requestedBy === askerId) return true;
  const lookup = lookupsBetween(context.db, pair).where('senderId', '=', askerId);
  return Boolean(await lookup.executeTakeFirst());
}

/** Asking again changes nothing, and crossed requests become one accepted connection. */
export const requestConnection = (outer, user, otherId) =>
  inTransaction(outer, async (context) => {
    const pair = pairOf(user.id, otherId);
    await lockPair(context, pair);
    await requireReachable(context, user, otherId);
    if (await hasAsked(context, pair, otherId)) return makeFriends(context, user, otherId);
    const standing = await connectionOf(context, pair);
    if (['pending', 'accepted'].includes(standing?.state)) return standing;

    await requireRoom(context, [user.id]);
    await countRequest(context, user);
    await announceRequestChange(context, [user.id, otherId]);
    await notifyOf(context, 'requested', user, otherId);
    return save(context, pair, 'pending', user.id);
  });

/** Ends whatever stands between two people, and returns the connection if there was one. */
export async function endConnection(context, pair, state) {
  const { db } = context;
  const wereFriends = (await connectionOf(context, pair))?.state === 'accepted';
  await (wereFriends ? forgetLookups(context, pair) : closeLookups(db, lookupsBetween(db, pair)));
  return db
    .updateTable('connections')
    .set({ state })
    .where((where) => where.and(pair))
    .where('state', 'in', ['pending', 'accepted'])
    .returningAll()
    .executeTakeFirst();
}

/** Finds and locks the pair behind one of the user's connections, or a look-up sent to them. */
async function lockPairOf(context, user, id) {
  const { rows } = await sql`
    select user_a, user_b from connections where id = ${id} and ${user.id} in (user_a, user_b)
    union all
    select sender_id, recipient_id from open_lookups
    where id = ${id} and recipient_id = ${user.id}`.execute(context.db);
  if (rows.length === 0) throw refuse.requestGone();
  const pair = pairOf(rows[0].userA, rows[0].userB);
  await lockPair(context, pair);
  return { pair, otherId: otherIn(pair, user.id) };
}

export const acceptRequest = (outer, user, id) =>
  inTransaction(outer, async (context) => {
    const { pair, otherId } = await lockPairOf(context, user, id);
    await requireReachable(context, user, otherId);
    if (await hasAsked(context, pair, otherId)) return makeFriends(context, user, otherId);
    const connection = await connectionOf(context, pair);
    if (connection?.state !== 'accepted') throw refuse.requestGone();
    return connection;
  });

export const declineRequest = (outer, user, id) =>
  inTransaction(outer, async (context) => {
    const { pair, otherId } = await lockPairOf(context, user, id);
    if (!(await hasAsked(context, pair, otherId))) throw refuse.requestGone();
    const declined = await endConnection(context, pair, 'declined');
    // Even an event would tell the sender of a look-up that somebody is there.
    await announceRequestChange(context, declined ? [user.id, otherId] : [user.id]);
  });

/** Removes a friend, or takes back a request or look-up that the user sent. */
export const removeConnection = (outer, user, id) =>
  inTransaction(outer, async (context) => {
    const asked = await context.db
      .selectFrom('openLookups')
      .select('recipientId')
      .where((where) => where.and({ id, senderId: user.id }))
      .execute();
    const lookup = await context.db
      .deleteFrom('lookups')
      .where((where) => where.and({ id, senderId: user.id }))
      .returning('id')
      .executeTakeFirst();
    if (lookup) {
      return announceRequestChange(context, [user.id, ...asked.map((row) => row.recipientId)]);
    }
    const { pair, otherId } = await lockPairOf(context, user, id);
    const removed = await endConnection(context, pair, 'removed');
    await announceCircleChange(context, removed ? [user.id, otherId] : [user.id]);
  });
