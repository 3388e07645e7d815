import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { SECOND } from '#rules/time.js';
import { countsByChoice } from '#mobile/entities/place/radius';
import { localUnit } from '#mobile/entities/place/useDistanceText';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';
import { useMe } from '#mobile/platform/session';

export const feedKey = ['feed'];

// The socket announces what friends do. This catches what locals do, and any event that was lost.
const REFRESH_EVERY = 50 * SECOND;

// Searches and other places come and go, so only the last is kept, by useLastFeed.
function persistence({ q, category, lat }) {
  if (q || lat !== undefined) return false;
  return category ? true : 'always';
}

/** Who is local and what is near both follow from home, so a feed belongs to one. */
export function useFeedHome() {
  const { homeLat, homeLng } = useMe();
  return `${homeLat},${homeLng}`;
}

// Each set of filters has its own key, so a slow reply can never replace a newer one.
export const feedQueryKey = (name, filters, home) => [...feedKey, name, filters, home];

/** Drops what was kept for an earlier home. */
export function useFeedsOfOneHome() {
  const queryClient = useQueryClient();
  const home = useFeedHome();
  useEffect(() => {
    const predicate = ({ queryKey }) => queryKey.at(-1) !== home;
    queryClient.removeQueries({ queryKey: feedKey, type: 'inactive', predicate });
  }, [queryClient, home]);
}

export const useFeedOptions = (name, filters) => ({
  queryKey: feedQueryKey(name, filters, useFeedHome()),
  placeholderData: keepPreviousData,
  refetchInterval: useIsFocused() && REFRESH_EVERY,
  meta: { persist: persistence(filters), followsTrust: true },
});

export const useFeed = (filters) =>
  usePagedQuery({ ...useFeedOptions('list', filters), path: '/feed', params: filters });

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
    ...useFeedOptions('overview', filters),
    async queryFn({ signal }) {
      const counts = await api.get('/feed/overview', { ...filters, unit: localUnit() }, { signal });
      return {
        ...counts,
        circle: countsByChoice(counts.circle),
        local: countsByChoice(counts.local),
      };
    },
  });
