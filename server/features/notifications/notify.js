import { afterCommit } from '../../database/transaction.js';

/**
 * Tells a user once the current write is safe, unless they have switched this `kind` off:
 * messages, quotes, connections or recommendations. The app words it from `event` and `from`.
 */
export const notifyUser = (outer, userId, payload) =>
  afterCommit(outer, async ({ db, push }) => {
    const user = await db
      .selectFrom('users')
      .select('notifications')
      .where('id', '=', userId)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (user?.notifications[payload.kind]) await push.notify(userId, payload);
  });
