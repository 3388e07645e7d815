import { events } from '#rules/events.js';
import { reloadQueries } from '#mobile/platform/query-cache';
import { withMessages, withQuote } from './transcript.js';
import { chatKeys } from './keys';
import { changeCached } from './queries';

const refresh = (queryClient, queryKey) => reloadQueries(queryClient, { queryKey });

export function receiveMessage({ queryClient }, message) {
  changeCached(queryClient, chatKeys.transcript(message.conversationId), (transcript) =>
    withMessages(transcript, [message]),
  );
}

export function receiveQuote({ queryClient }, quote) {
  changeCached(queryClient, chatKeys.transcript(quote.conversationId), (transcript) =>
    withQuote(transcript, quote),
  );
}

function receiveRead({ id: myId, queryClient }, { conversationId, userId, seq }) {
  const mark = userId === myId ? 'readSeq' : 'otherReadSeq';
  changeCached(queryClient, chatKeys.conversation(conversationId), (conversation) => ({
    ...conversation,
    [mark]: Math.max(conversation[mark], seq),
  }));
  if (userId === myId) refresh(queryClient, chatKeys.list);
}

/** Keeps the cache in step with the socket. Returns the way to stop. */
export function followChat(account) {
  const { socket, queryClient } = account;
  const listeners = Object.entries({
    [events.messageNew](message) {
      receiveMessage(account, message);
      refresh(queryClient, chatKeys.list);
    },
    [events.quoteUpdate]: (quote) => receiveQuote(account, quote),
    [events.read]: (mark) => receiveRead(account, mark),
    // A block or a deletion closes a conversation.
    [events.circleChanged]: () => refresh(queryClient, chatKeys.all),
    // Events are not replayed. Even a first connection fetches, as it can come after the list did.
    connect: () => refresh(queryClient, chatKeys.all),
  });
  listeners.forEach(([event, listener]) => socket.on(event, listener));
  return () => listeners.forEach(([event, listener]) => socket.off(event, listener));
}
