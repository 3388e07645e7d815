import { categoryById } from '#rules/categories.js';
import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';
import { notifyUsers } from '#server/core/notify.js';
import { person } from '#server/core/users.js';

const RELOADS_PER_SECOND = 100;

/** A large circle's apps spread their reloading over `spreadSeconds`, so that nobody else waits. */
export function announceAsk(outer, id, userIds) {
  const payload = { id, spreadSeconds: Math.floor(userIds.length / RELOADS_PER_SECOND) };
  return afterCommit(outer, ({ realtime }) => realtime.emit(userIds, events.askChanged, payload));
}

/** A lock screen may show it, so it holds neither the text nor a sensitive category. */
export const notifyOfAsk = (context, userIds, event, from, { id, category }) =>
  notifyUsers(context, userIds, {
    kind: 'asks',
    event,
    from: person(from),
    askId: id,
    category: categoryById[category]?.sensitive === false ? category : null,
  });
