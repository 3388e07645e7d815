import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';
import { switchesOf } from './users.js';

/**
 * Tells a user once the current write is safe, unless they have switched this `kind` off.
 * The app words it from `event` and `from`.
 */
export const notifyUser = (outer, userId, payload) =>
  afterCommit(outer, async ({ db, log, push, realtime }) => {
    const user = await db
      .selectFrom('users')
      .select('notifications')
      .where('id', '=', userId)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (!user || switchesOf(user)[payload.kind] === false) return;
    realtime.emit([userId], events.notification, payload);
    // Not awaited, so that a slow vendor holds up no message.
    Promise.resolve(push.notify(userId, payload)).catch((err) => log.error({ err }, 'push failed'));
  });
