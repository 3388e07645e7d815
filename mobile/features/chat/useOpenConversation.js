import { onlineManager, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { isRefusal } from '#mobile/platform/api-error';
import { useAccount } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';
import { addToDraft } from './drafts';
import { chatKeys } from './keys';
import { openOnServer, standInFor } from './unopened';

async function conversationWith(account, professional) {
  const known = itemsOf(account.queryClient.getQueryData(chatKeys.list)).find(
    ({ professionalId, role }) => professionalId === professional.id && role === 'seeker',
  );
  if (known) return known;
  const standIn = standInFor(professional);
  if (!onlineManager.isOnline()) return standIn;
  return openOnServer(account, standIn.id).catch((error) => {
    if (isRefusal(error)) throw error;
    return standIn;
  });
}

/** `open({ professional, draft })` shows the conversation with a card's professional, offline too. */
export function useOpenConversation() {
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ professional }) => conversationWith(account, professional),
    onSuccess(conversation, { draft }) {
      account.queryClient.setQueryData(chatKeys.conversation(conversation.id), conversation);
      if (draft) addToDraft(account, conversation.id, draft);
      router.push(`/chat/${conversation.id}`);
    },
    onError: toastError,
  });

  return { open: mutate, opening: isPending };
}
