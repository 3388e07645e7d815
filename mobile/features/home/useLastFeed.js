import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { feedQueryKey } from '#mobile/entities/feed/queries';
import { useAccountValue } from '#mobile/hooks/useAccountValue';
import { firstPages } from '#mobile/platform/query-cache';
import { useOffline } from '#mobile/platform/reachability';

const loadedData = (query) => (query.isPlaceholderData ? undefined : query.data);

function putBack(queryClient, { filters, results, updatedAt }) {
  for (const [name, data] of Object.entries(results)) {
    queryClient.setQueryData(feedQueryKey(name, filters), (kept) => (kept ? undefined : data), {
      updatedAt,
    });
  }
}

/**
 * Keeps the feed on screen, with the choices behind it, on the device. Home starts near home and
 * without a search; if it finds itself offline before anything is loaded or chosen, it goes back.
 */
export function useLastFeed({ filters, radii, near, restore }, feedQuery, overviewQuery) {
  const queryClient = useQueryClient();
  const [last, setLast] = useAccountValue('last-feed', null, { persist: true });
  const offline = useOffline();
  const hasAnswer = feedQuery.isFetchedAfterMount && feedQuery.isSuccess;
  const startingFilters = useRef(filters);

  useEffect(() => {
    if (hasAnswer || filters !== startingFilters.current) startingFilters.current = null;
    if (!startingFilters.current || !offline || !last) return;
    startingFilters.current = null;
    putBack(queryClient, last);
    restore(last);
  });

  const list = loadedData(feedQuery);
  const overview = loadedData(overviewQuery);
  const updatedAt = feedQuery.dataUpdatedAt;
  useEffect(() => {
    if (!list || startingFilters.current) return;
    setLast({ filters, radii, near, updatedAt, results: { list: firstPages(list), overview } });
  }, [setLast, filters, radii, near, updatedAt, list, overview]);
}
