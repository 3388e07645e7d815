import { isSameDay } from '#mobile/platform/dates';
import { isFor, unsentMessage } from './unsent.js';

function statusOf(message, { other, otherReadSeq }) {
  if (message.unsent) return message.unsent.refusal ? 'refused' : 'pending';
  if (message.senderId === other.id) return 'received';
  return message.seq <= otherReadSeq ? 'read' : 'delivered';
}

/** What the conversation shows, newest first: the transcript, then what waits in the outbox. */
export function conversationRows(conversation, { messages }, entries) {
  const stored = new Set(messages.map(({ id }) => id));
  const waiting = entries
    .filter((entry) => isFor(conversation, entry) && !stored.has(entry.id))
    .map(unsentMessage);
  return [...messages, ...waiting]
    .map((message, index, all) => ({
      message,
      status: statusOf(message, conversation),
      startsDay: index === 0 || !isSameDay(message.createdAt, all[index - 1].createdAt),
    }))
    .reverse();
}
