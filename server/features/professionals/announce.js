import { events } from '#rules/events.js';
import { DAY } from '#rules/time.js';
import { announceHidden } from '#server/core/departures.js';
import { withinRateLimit } from '#server/core/quotas.js';
import { afterCommit } from '#server/database/transaction.js';

// One account gets only a share of the broadcasts that others depend on.
const hidings = { name: 'announced hidings', limit: 3, window: DAY };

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
  if (isHidden && (await withinRateLimit(context, hidings, user.id))) {
    await announceHidden(context, user.id);
  }
  return profile;
}
