import { events } from '#rules/events.js';
import { addressedMessageInput, readInput } from '#rules/input/chat.js';
import { limits } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { refuse } from '#server/http/errors.js';
import { markRead, sendMessage } from './messages.js';

/** Counts in this process, as the limit on HTTP requests does. The app's outbox waits and retries. */
function createFloodGuard({ clock, settings }) {
  const sent = new Map();
  let resetAt = 0;
  return (userId) => {
    if (!settings.rateLimits) return;
    if (clock.now() >= resetAt) {
      sent.clear();
      resetAt = clock.now().getTime() + MINUTE;
    }
    sent.set(userId, (sent.get(userId) ?? 0) + 1);
    if (sent.get(userId) > limits.messagesPerMinute) throw refuse.tooManyRequests();
  };
}

export default async function chatSocket(app) {
  const { context } = app;
  const countMessage = createFloodGuard(context);

  async function send(input, { data: { userId } }) {
    countMessage(userId);
    return { message: await sendMessage(context, userId, input) };
  }

  app.onSocketEvent(events.messageSend, addressedMessageInput, send, {
    answerEvent: events.messageAck,
  });
  app.onSocketEvent(events.read, readInput, (input, { data }) =>
    markRead(context, data.userId, input),
  );
}
