import { events } from '#rules/events.js';
import { announceHiddenBy } from '#server/core/departures.js';
import { afterCommit } from '#server/database/transaction.js';

/** Runs a write to the user's profile, and tells the open apps that must not keep the old one. */
export async function announcing(context, user, write) {
  const before = await context.db
    .selectFrom('professionals')
    .select('published')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  const profile = await write();
  await afterCommit(context, ({ realtime }) => realtime.emit([user.id], events.feedChanged, {}));
  const isHidden = before?.published && !profile.published;
  if (isHidden) await announceHiddenBy(context, user.id, user.id);
  return profile;
}
