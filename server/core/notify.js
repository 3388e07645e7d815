import { afterCommit } from '#server/database/transaction.js';
import { switchesOf } from './users.js';

/**
 * Tells a user once the current write is safe, unless they have switched this `kind` off.
 * The app words it from `event` and `from`.
 */
export const notifyUser = (outer, userId, payload) =>
  afterCommit(outer, async ({ db, push }) => {
    const user = await db
      .selectFrom('users')
      .select('notifications')
      .where('id', '=', userId)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (user && switchesOf(user)[payload.kind] !== false) await push.notify(userId, payload);
  });
