/** An outbox entry in the shape of a message. */
export const unsentMessage = ({ id, payload, createdAt, refusal, delay }) => ({
  id,
  createdAt,
  kind: payload.file?.kind ?? 'text',
  text: payload.text ?? '',
  media: payload.file ?? null,
  unsent: { payload, refusal, delay },
});

/** Whether an entry is for this conversation. One queued before it was opened has a stand-in. */
export const isFor = (conversation, { payload: { conversationId, standIn } }) =>
  conversationId === conversation.id ||
  (Boolean(standIn) &&
    conversation.role === 'seeker' &&
    standIn.professionalId === conversation.professionalId);

const timeOf = (message) => new Date(message?.createdAt ?? 0).getTime();

/** A refused message is not on its way, so it shows only until something newer comes. */
function withLatest(conversation, entries) {
  const unsent = entries.findLast(
    (entry) =>
      isFor(conversation, entry) &&
      (!entry.refusal || timeOf(entry) > timeOf(conversation.lastMessage)),
  );
  return unsent ? { ...conversation, unsent } : conversation;
}

const rankOf = ({ unsent, lastMessage }) =>
  unsent && !unsent.refusal ? Number.MAX_SAFE_INTEGER : timeOf(unsent ?? lastMessage);

/**
 * The rows of Chats, newest first, under those with something on its way. `findOpened(id)` gives a
 * conversation that the server doesn't list yet.
 */
export function chatList(listed, entries, findOpened) {
  const all = [...listed];
  for (const entry of entries) {
    if (all.some((conversation) => isFor(conversation, entry))) continue;
    const opened = findOpened(entry.payload.conversationId) ?? entry.payload.standIn;
    if (opened) all.push(opened);
  }
  return all
    .map((conversation) => withLatest(conversation, entries))
    .sort((one, other) => rankOf(other) - rankOf(one));
}
