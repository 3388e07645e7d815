import { addressedMessageInput, readInput } from '../../../rules/input/chat.js';
import { markRead, sendMessage } from './messages.js';

export default async function chatSocket(app) {
  const { context } = app;

  app.onSocketEvent(
    'message:send',
    addressedMessageInput,
    async (input, { data }) => ({ message: await sendMessage(context, data.userId, input) }),
    { answerEvent: 'message:ack' },
  );

  app.onSocketEvent('read', readInput, (input, { data }) => markRead(context, data.userId, input));
}
