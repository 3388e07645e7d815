import { sql } from 'kysely';
import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';

const AT_ONCE = 250;

async function tell({ db, log, push, realtime }, userIds, payload) {
  const { rows } = await sql`
    select id from users where id = any(${userIds}::uuid[]) and status = 'active'
      and notifications ->> ${payload.kind}::text is distinct from 'false'`.execute(db);
  const told = rows.map(({ id }) => id);
  realtime.emit(told, events.notification, payload);
  // Not awaited, so that a slow vendor holds up no message.
  const pushTo = async (userId) => push.notify(userId, payload);
  for (const userId of told) pushTo(userId).catch((err) => log.error({ err }, 'push failed'));
}

async function tellInBatches(context, userIds, payload) {
  for (let from = 0; from < userIds.length; from += AT_ONCE) {
    await tell(context, userIds.slice(from, from + AT_ONCE), payload);
  }
}

/**
 * Tells users once the current write is safe, except those who have switched this `kind` off.
 * The app words it from `event` and `from`. The writer does not wait for a crowd to be told.
 */
export const notifyUsers = (outer, userIds, payload) =>
  afterCommit(outer, async (context) => {
    const telling = afterCommit(context, () => tellInBatches(context, userIds, payload));
    if (userIds.length <= AT_ONCE) await telling;
  });

export const notifyUser = (context, userId, payload) => notifyUsers(context, [userId], payload);
