import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { SECOND } from '#rules/time.js';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';

export const feedKey = ['feed'];

// The socket announces what friends do. This catches what locals do, and any event that was lost.
const REFRESH_EVERY = 50 * SECOND;

// Searches and other places come and go, so only the last is kept, by useLastFeed.
function persistence({ q, category, lat }) {
  if (q || lat !== undefined) return false;
  return category ? true : 'always';
}

// Each set of filters has its own key, so a slow reply can never replace a newer one.
export const feedQueryKey = (name, filters) => [...feedKey, name, filters];

const useOptions = (name, filters) => ({
  queryKey: feedQueryKey(name, filters),
  placeholderData: keepPreviousData,
  refetchInterval: useIsFocused() && REFRESH_EVERY,
  meta: { persist: persistence(filters), followsTrust: true },
});

export const useFeed = (filters) =>
  usePagedQuery({ ...useOptions('list', filters), path: '/feed', params: filters });

/** Home stays mounted behind other screens, and its timer starts over with every return. */
export function useFeedRefreshOnReturn() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({
        queryKey: feedKey,
        type: 'active',
        stale: true,
        fetchStatus: 'idle',
      });
    }, [queryClient]),
  );
}

/** How many results each category, mode and radius would give. */
export const useFeedOverview = (filters) =>
  useQuery({
    ...useOptions('overview', filters),
    queryFn: ({ signal }) => api.get('/feed/overview', filters, { signal }),
  });
