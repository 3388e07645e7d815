import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';

const PUSHES_PER_TURN = 100;

async function pushTo({ log, push }, userIds, payload) {
  for (const [index, userId] of userIds.entries()) {
    if (index > 0 && index % PUSHES_PER_TURN === 0) await nextTurn();
    (async () => push.notify(userId, payload))().catch((err) => log.error({ err }, 'push failed'));
  }
}

/**
 * Tells users once the current write is safe, except those who have switched this `kind` off.
 * The app words it from `event` and `from`.
 */
export const notifyUsers = (outer, userIds, payload) =>
  afterCommit(outer, async (context) => {
    const { rows } = await sql`
      select id from users where id = any(${`{${userIds}}`}::uuid[])
        and (status <> 'active' or notifications ->> ${payload.kind}::text = 'false')
    `.execute(context.db);
    const silent = new Set(rows.map(({ id }) => id));
    const told = userIds.filter((id) => !silent.has(id));
    context.realtime.emit(told, events.notification, payload);
    // Not awaited, so that a slow vendor holds up no message.
    pushTo(context, told, payload);
  });

export const notifyUser = (context, userId, payload) => notifyUsers(context, [userId], payload);
