import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';
import { reloadQueries } from '#mobile/platform/query-cache';

const receivedListsKey = ['received-lists'];

export const receivedPath = (id) => `/received-lists/${encodeURIComponent(id)}`;

// Never stored on the device, since a list that is not kept must go with a block or a deletion.
const live = { refetchOnMount: 'always', meta: { followsTrust: true } };

export const useReceivedLists = () =>
  usePagedQuery({
    queryKey: receivedListsKey,
    path: '/received-lists',
    params: { limit: 3 },
    ...live,
  });

export const useReceivedList = (id) =>
  useQuery({
    queryKey: [...receivedListsKey, id],
    queryFn: ({ signal }) => api.get(receivedPath(id), undefined, { signal }),
    ...live,
  });

export const useReceivedEntries = (id) =>
  usePagedQuery({
    queryKey: [...receivedListsKey, id, 'entries'],
    path: `${receivedPath(id)}/entries`,
    ...live,
  });

export const reloadReceivedLists = (queryClient) =>
  reloadQueries(queryClient, { queryKey: receivedListsKey });
