// Only the server can open a conversation. Until it has, a stand-in takes the first messages.
import { moveDraft } from './drafts';
import { chatKeys } from './keys';

const PREFIX = 'to-';

export const isUnopened = (conversationId) => conversationId.startsWith(PREFIX);

const unopenedId = (professionalId) => PREFIX + professionalId;

/** The conversation with the professional on this card, as far as the card tells. */
export const standInFor = ({ id, userId, displayName, photoUrl, category, phone }) => ({
  id: unopenedId(id),
  professionalId: id,
  role: 'seeker',
  other: { id: userId, displayName, photoUrl },
  category,
  phone,
  closed: null,
  lastMessage: null,
  unreadCount: 0,
  readSeq: 0,
  otherReadSeq: 0,
});

/** Resolves to the real conversation, which then takes the stand-in's place on screen. */
export async function openOnServer(account, standInId) {
  const professionalId = standInId.slice(PREFIX.length);
  const conversation = await account.api.post('/conversations', { professionalId });
  moveDraft(account, standInId, conversation.id);
  for (const id of [conversation.id, standInId]) {
    account.queryClient.setQueryData(chatKeys.conversation(id), conversation);
  }
  return conversation;
}
