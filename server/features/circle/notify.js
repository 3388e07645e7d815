import { notifyUser } from '#server/core/notify.js';
import { person } from '#server/core/users.js';

export const notifyOf = (context, event, from, userId) =>
  notifyUser(context, userId, { kind: 'connections', event, from: person(from) });
