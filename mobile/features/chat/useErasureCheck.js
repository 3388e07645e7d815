import { useEffect } from 'react';
import { HOUR } from '#rules/time.js';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useAccount } from '#mobile/platform/session';
import { chatKeys } from './keys';
import { transcriptQuery, useConversations } from './queries';

/** An account is erased weeks after its deletion and unannounced, so its kept chats are reread. */
export function useErasureCheck() {
  const account = useAccount();
  const { data, dataUpdatedAt } = useConversations();
  useEffect(() => {
    const { queryClient } = account;
    for (const { id } of itemsOf(data).filter(({ closed }) => closed === 'deleted')) {
      // These details hold the last message too, and the list's row stands in for them.
      queryClient.removeQueries({ queryKey: chatKeys.conversation(id), type: 'inactive' });
      if (queryClient.getQueryData(chatKeys.transcript(id))) {
        queryClient.prefetchQuery({ ...transcriptQuery(account, id), staleTime: HOUR });
      }
    }
  }, [account, data, dataUpdatedAt]);
}
