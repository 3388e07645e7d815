import { events } from '#rules/events.js';

/**
 * The local PushGateway: it logs, and raises a banner in each of the user's open apps.
 * A vendor's gateway has the same two methods. The log gets no token and no message text.
 */
export function createLocalPush({ log, realtime }) {
  return {
    async register(_token, userId) {
      log.info({ userId }, 'push: device registered');
    },

    async notify(userId, payload) {
      log.info({ userId, kind: payload.kind }, 'push: notification');
      realtime.emit([userId], events.notification, payload);
    },
  };
}
