import { newestFirst } from '#server/database/newest-first.js';
import { inTransaction } from '#server/database/transaction.js';
import { page, rowsFor } from '#server/http/paging.js';
import { person } from '#server/core/users.js';
import { announceCircleChange } from '#server/core/announce.js';
import { holdChatsBetween } from '#server/features/chat/membership.js';
import { endConnection } from '#server/features/circle/connections.js';
import { closeLookups, lockPair, lookupsBetween, pairOf } from '#server/features/circle/pairs.js';
import { refuse } from '#server/features/circle/refusals.js';

/** Ends the connection. Everything else that a block stops reads the `barred` view. */
export const block = (outer, user, blockedId) =>
  inTransaction(outer, async (context) => {
    if (blockedId === user.id) throw refuse.thatIsYou();
    await holdChatsBetween(context, [user.id, blockedId]);
    const pair = pairOf(user.id, blockedId);
    if ((await lockPair(context, pair)).length < 2) throw refuse.personUnavailable();
    await context.db
      .insertInto('blocks')
      .values({ blockerId: user.id, blockedId, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endConnection(context, pair, 'removed');
    await announceCircleChange(context, [user.id, blockedId]);
  });

/** What the other asked for by number meanwhile stays unheard. */
export const unblock = (outer, user, blockedId) =>
  inTransaction(outer, async (context) => {
    const { db } = context;
    const lifted = await db
      .deleteFrom('blocks')
      .where((where) => where.and({ blockerId: user.id, blockedId }))
      .returning('blockedId')
      .executeTakeFirst();
    if (!lifted) return;
    const between = lookupsBetween(db, pairOf(user.id, blockedId));
    await closeLookups(db, between.where('senderId', '=', blockedId));
    await announceCircleChange(context, [user.id, blockedId]);
  });

export async function listBlocked({ db }, user, query) {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName', 'photoId', 'blocks.createdAt'])
    .where((where) => where.and({ blockerId: user.id, status: 'active' }))
    .$call(newestFirst('blocks.createdAt', 'id', rowsFor(query)))
    .execute();
  const { items, nextCursor } = page(rows, query.limit, (last) => [last.createdAt, last.id]);
  return { items: items.map(person), nextCursor };
}
