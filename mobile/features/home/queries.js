import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../platform/api';
import { feedKey } from '../profile/queries';

// Searches and other places come and go; the plain feeds are what opens offline.
function persistence({ q, category, lat }) {
  if (q || lat !== undefined) return false;
  return category ? true : 'always';
}

// Each set of filters has its own key, so a slow reply can never replace a newer one.
const options = (name, filters) => ({
  queryKey: [...feedKey, name, filters],
  placeholderData: keepPreviousData,
  meta: { persist: persistence(filters) },
});

export const useFeed = (filters) =>
  usePagedQuery({ ...options('list', filters), path: '/feed', params: filters });

/** How many results each category, mode and radius would give. */
export const useFeedOverview = (filters) =>
  useQuery({
    ...options('overview', filters),
    queryFn: ({ signal }) => api.get('/feed/overview', filters, { signal }),
  });
