import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { itemsOf, usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { useAccount } from '#mobile/platform/session';
import { catchUp, emptyTranscript, hasGap, PAGE_SIZE, withMessages } from './transcript.js';
import { withOlderErasures } from './erasures';
import { chatKeys } from './keys';
import { isUnopened, openOnServer } from './unopened';

const meta = { persist: true };
const metaFor = (id) => (isUnopened(id) ? undefined : meta);

const messagesPath = (id) => `/conversations/${id}/messages`;

export const useConversations = () =>
  usePagedQuery({ queryKey: chatKeys.list, path: '/conversations', meta });

/** Gives a function that reads a conversation by its id, without asking the server. */
export function useCachedConversation() {
  const { queryClient } = useAccount();
  return (id) => queryClient.getQueryData(chatKeys.conversation(id));
}

/** For a stand-in's id this opens the conversation, whose own id is then in the data. */
export function useConversation(id) {
  const account = useAccount();
  const { api, queryClient, outbox } = account;
  const known = () => [
    ...itemsOf(queryClient.getQueryData(chatKeys.list)),
    ...outbox.entries().flatMap(({ payload }) => payload.standIn ?? []),
  ];
  return useQuery({
    queryKey: chatKeys.conversation(id),
    queryFn: ({ signal }) =>
      isUnopened(id)
        ? openOnServer(account, id)
        : api.get(`/conversations/${id}`, undefined, { signal }),
    initialData: () => known().find((conversation) => conversation.id === id),
    staleTime: 0,
    meta: metaFor(id),
  });
}

export const transcriptQuery = ({ api, queryClient }, id) =>
  queryOptions({
    queryKey: chatKeys.transcript(id),
    async queryFn({ queryKey, signal }) {
      if (isUnopened(id)) return emptyTranscript;
      const fetchPage = (params) => api.get(messagesPath(id), params, { signal });
      const known = queryClient.getQueryData(queryKey);
      const transcript = await catchUp(fetchPage, known);
      return known ? withOlderErasures(fetchPage, transcript, known) : transcript;
    },
    staleTime: 0,
    // Long lists are merged by number already; comparing them again would only cost time.
    structuralSharing: false,
    meta: metaFor(id),
  });

/** Applies a repeatable change now, and again after a fetch in flight, which may predate it. */
export function changeCached(queryClient, queryKey, change) {
  const apply = () => queryClient.setQueryData(queryKey, (data) => data && change(data));
  const query = queryClient.getQueryCache().find({ queryKey });
  apply();
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(apply, () => {});
}

export function useTranscript(id) {
  const account = useAccount();
  const { api, queryClient } = account;
  const query = useQuery(transcriptQuery(account, id));
  const { data, refetch, fetchStatus, isError } = query;

  const incomplete = data !== undefined && hasGap(data);
  useEffect(() => {
    if (incomplete && fetchStatus === 'idle' && !isError) refetch();
  }, [incomplete, fetchStatus, isError, refetch]);

  // What stays on the device is the last page, however far back the user read.
  useEffect(
    () => () =>
      void queryClient.setQueryData(
        chatKeys.transcript(id),
        (kept) => kept && { ...kept, messages: kept.messages.slice(-PAGE_SIZE) },
      ),
    [queryClient, id],
  );

  const older = useMutation({
    mutationFn: () => api.get(messagesPath(id), { cursor: data.messages[0].seq, limit: PAGE_SIZE }),
    onSuccess: ({ items }) =>
      changeCached(queryClient, chatKeys.transcript(id), (shown) => withMessages(shown, items)),
  });

  return { query, older };
}

export function useSendQuote(id) {
  const { api, queryClient } = useAccount();
  return async (quote) => {
    await api.post(`/conversations/${id}/quotes`, quote);
    queryClient.invalidateQueries({ queryKey: chatKeys.transcript(id) });
  };
}
