import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';

export const announceRequestChange = (outer, userIds) =>
  afterCommit(outer, ({ realtime }) => realtime.emit(userIds, events.circleChanged, {}));

/** For a change in who is whose friend, which also changes what their feeds show. */
export const announceCircleChange = (outer, userIds) =>
  afterCommit(outer, ({ realtime }) => {
    realtime.emit(userIds, events.circleChanged, {});
    realtime.emit(userIds, events.feedChanged, {});
  });

/** Tells the open apps of an author and their friends to load the feed again. */
export const announceFeedChange = (outer, authorId) =>
  afterCommit(outer, async ({ db, realtime }) => {
    const friends = await db
      .selectFrom('friends')
      .select('friendId')
      .where('userId', '=', authorId)
      .execute();
    realtime.emit([authorId, ...friends.map(({ friendId }) => friendId)], events.feedChanged, {});
  });
