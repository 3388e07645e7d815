import { afterCommit } from '../../database/transaction.js';
import { person } from '../account/users.js';
import { notifyUser } from '../notifications/notify.js';

export const notifyOf = (context, event, from, userId) =>
  notifyUser(context, userId, { kind: 'connections', event, from: person(from) });

export const announceRequestChange = (outer, userIds) =>
  afterCommit(outer, ({ realtime }) => realtime.emit(userIds, 'circle:changed', {}));

/** For a change in who is whose friend, which also changes what their feeds show. */
export const announceCircleChange = (outer, userIds) =>
  afterCommit(outer, ({ realtime }) => {
    realtime.emit(userIds, 'circle:changed', {});
    realtime.emit(userIds, 'feed:changed', {});
  });
