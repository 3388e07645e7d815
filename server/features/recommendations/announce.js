import { events } from '#rules/events.js';
import { announceFeedChange } from '#server/core/announce.js';
import { announceHiddenBy } from '#server/core/departures.js';
import { afterCommit } from '#server/database/transaction.js';
import { person } from '#server/core/users.js';
import { viewerOf } from '#server/core/viewer.js';
import { notifyUser } from '#server/core/notify.js';
import { joinOpenAsks } from '#server/features/asks/answering.js';

const kind = 'recommendations';

// Even the professional hears only of a recommendation that they may see.
async function tellProfessional(context, { id, professionalId }) {
  const { db, realtime } = context;
  const owner = await db
    .selectFrom('professionals as p')
    .innerJoin('users', 'users.id', 'p.userId')
    .selectAll('users')
    .where('p.id', '=', professionalId)
    .executeTakeFirst();
  const author = await db
    .selectFrom('recommendations as r')
    .innerJoin('users', 'users.id', 'r.authorId')
    .select(['users.id', 'displayName', 'photoId'])
    .where('r.id', '=', id)
    .where(viewerOf(owner).sees)
    .executeTakeFirst();
  if (!author) return;
  realtime.emit([owner.id], events.feedChanged, {});
  await notifyUser(context, owner.id, {
    kind,
    event: 'received',
    from: person(author),
    professionalId,
  });
}

/** For words that no longer show. Strangers are told of the professional, never of the author. */
export async function announceRetracted(context, { authorId, professionalId, state }) {
  await announceFeedChange(context, authorId);
  if (state !== 'verified') return;
  const { userId } = await context.db
    .selectFrom('professionals')
    .select('userId')
    .where('id', '=', professionalId)
    .executeTakeFirst();
  await announceHiddenBy(context, authorId, userId);
}

/** `hasWaited` is false for one verified as it is posted, whose author is looking at the answer. */
export async function announceVerified(context, recommendation, { hasWaited }) {
  await announceFeedChange(context, recommendation.authorId);
  await joinOpenAsks(context, recommendation.authorId, recommendation);
  await afterCommit(context, (committed) => tellProfessional(committed, recommendation));
  if (hasWaited) await notifyUser(context, recommendation.authorId, { kind, event: 'verified' });
}
