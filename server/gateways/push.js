/**
 * The local PushGateway, which logs. A vendor's has the same two methods, and with either the
 * user's open apps raise a banner. The log gets no token and no message text.
 */
export function createLocalPush({ log }) {
  return {
    async register(_token, userId) {
      log.info({ userId }, 'push: device registered');
    },

    async notify(userId, payload) {
      log.info({ userId, kind: payload.kind }, 'push: notification');
    },
  };
}
