import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { feedQueryKey, useFeedHome } from '#mobile/entities/feed/queries';
import { LOOKUP_TIMEOUT } from '#mobile/entities/place/lookup-timeout';
import { api } from '#mobile/platform/api';
import { paddedBounds, wrappedBounds } from './camera';

const boundsText = ({ west, south, east, north }) => [west, south, east, north].join(',');

export function useScenery(view) {
  const { i18n } = useTranslation();
  const bounds = boundsText(paddedBounds(view));
  return useQuery({
    queryKey: ['scenery', i18n.language, bounds],
    queryFn: ({ signal }) => api.get('/map', { bounds }, { signal, timeout: LOOKUP_TIMEOUT }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 60_000,
  });
}

/** The feed as pins: the best of all, or with `bounds` the best in there. */
export function usePins(filters, { bounds, enabled = true } = {}) {
  const params = { ...filters, bounds: bounds && boundsText(wrappedBounds(paddedBounds(bounds))) };
  const home = useFeedHome();
  return useQuery({
    queryKey: feedQueryKey('pins', params, home),
    queryFn: async ({ signal }) => ({
      ...(await api.get('/feed/pins', params, { signal })),
      filters,
      home,
    }),
    enabled,
    placeholderData: keepPreviousData,
    meta: { followsTrust: true },
  });
}
