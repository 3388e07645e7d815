import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useAccount } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';
import { chatKeys } from './keys';

/** `open({ professionalId, draft })` shows the user's conversation with a professional. */
export function useOpenConversation() {
  const { api, id: myId, queryClient } = useAccount();

  // One that exists already opens without the server, and so offline too.
  const findKnown = (professionalId) =>
    itemsOf(queryClient.getQueryData(chatKeys.list)).find(
      (known) => known.professionalId === professionalId && known.seekerId === myId,
    );

  const { mutate, isPending } = useMutation({
    mutationFn: async ({ professionalId }) =>
      findKnown(professionalId) ?? api.post('/conversations', { professionalId }),
    onSuccess(conversation, { draft }) {
      queryClient.setQueryData(chatKeys.conversation(conversation.id), conversation);
      router.push({
        pathname: '/chat/[id]',
        params: { id: conversation.id, ...(draft && { draft }) },
      });
    },
    onError: toastError,
  });

  return { open: mutate, opening: isPending };
}
