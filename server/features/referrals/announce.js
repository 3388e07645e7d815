import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';
import { announceFeedChange } from '#server/core/announce.js';

/** Tells the author's devices. The circle hears only of what it sees or saw. */
export async function announceReferral(context, { id, authorId }, { toCircle = false } = {}) {
  await afterCommit(context, ({ realtime }) =>
    realtime.emit([authorId], events.referralChanged, { id }),
  );
  if (toCircle) await announceFeedChange(context, authorId);
}
