import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { feedQueryKey, useFeedHome, useFeedsOfOneHome } from '#mobile/entities/feed/queries';
import { firstPages } from '#mobile/platform/query-cache';
import { useOffline } from '#mobile/platform/reachability';

const lastFeed = {
  queryKey: ['account-value', 'last-feed'],
  queryFn: skipToken,
  meta: { persist: 'always' },
};

const loadedData = (query) => (query.isPlaceholderData ? undefined : query.data);

function putBack(queryClient, { filters, results, updatedAt }, home) {
  for (const [name, data] of Object.entries(results)) {
    queryClient.setQueryData(
      feedQueryKey(name, filters, home),
      (kept) => (kept ? undefined : data),
      {
        updatedAt,
      },
    );
  }
}

/**
 * Keeps the feed on screen, with the choices behind it, on the device. Home starts near home and
 * without a search; if it finds itself offline before anything is loaded or chosen, it goes back.
 */
export function useLastFeed({ filters, radii, near, restore }, feedQuery, overviewQuery) {
  const queryClient = useQueryClient();
  const { data: last } = useQuery(lastFeed);
  const home = useFeedHome();
  useFeedsOfOneHome();
  const offline = useOffline();
  const hasAnswer = feedQuery.isFetchedAfterMount && feedQuery.isSuccess;
  const startingFilters = useRef(filters);

  useEffect(() => {
    if (hasAnswer || filters !== startingFilters.current) startingFilters.current = null;
    if (!startingFilters.current || !offline || !last || (last.home ?? home) !== home) return;
    startingFilters.current = null;
    putBack(queryClient, last, home);
    restore(last);
  });

  const list = loadedData(feedQuery);
  const overview = loadedData(overviewQuery);
  const updatedAt = feedQuery.dataUpdatedAt;
  useEffect(() => {
    if (!list || startingFilters.current) return;
    const results = { list: firstPages(list), overview };
    queryClient.setQueryData(lastFeed.queryKey, { home, filters, radii, near, updatedAt, results });
  }, [queryClient, home, filters, radii, near, updatedAt, list, overview]);
}
