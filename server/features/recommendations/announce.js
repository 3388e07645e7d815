import { afterCommit } from '../../database/transaction.js';

/** Tells the open apps of an author and their friends to load the feed again. */
export const announceFeedChange = (outer, authorId) =>
  afterCommit(outer, async ({ db, realtime }) => {
    const friends = await db
      .selectFrom('friends')
      .select('friendId')
      .where('userId', '=', authorId)
      .execute();
    realtime.emit([authorId, ...friends.map(({ friendId }) => friendId)], 'feed:changed', {});
  });

export async function announceVerified(context, recommendation) {
  await announceFeedChange(context, recommendation.authorId);
}
