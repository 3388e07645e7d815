import { events } from '#rules/events.js';
import { addressedMessageInput, readInput } from '#rules/input/chat.js';
import { meters } from '#server/http/meters.js';
import { markRead, sendMessage } from './messages.js';

export default async function chatSocket(app) {
  const { context } = app;

  app.onSocketEvent(
    events.messageSend,
    addressedMessageInput,
    async (input, { data }) => ({ message: await sendMessage(context, data.userId, input) }),
    { answerEvent: events.messageAck, meters: meters.message },
  );
  app.onSocketEvent(events.read, readInput, (input, { data }) =>
    markRead(context, data.userId, input),
  );
}
