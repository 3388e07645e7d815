import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAccountValue } from '../../hooks/useAccountValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../platform/api';
import { savedQuery, useSavedProfile } from '../saved/queries';

export const feedKey = ['feed'];
const professionalsKey = ['professionals'];
export const recommendationsKey = ['recommendations'];

const previewKey = (id) => ['professional-preview', id];

/** Reloads all that depends on who recommends whom, on the circle, or on where home is. */
export const refreshTrust = (queryClient) =>
  Promise.all(
    [feedKey, professionalsKey, recommendationsKey, savedQuery.queryKey].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );

/** The place that distances are measured from, as `[place, setPlace]`. Null is home. */
export const useLookingNear = () => useAccountValue('looking-near', null);

export function useProfile(idOrSlug) {
  const [near] = useLookingNear();
  const saved = useSavedProfile(idOrSlug);
  const point = near && { lat: near.lat, lng: near.lng };
  return useQuery({
    queryKey: [...professionalsKey, 'profile', idOrSlug, point],
    queryFn: ({ signal }) =>
      api.get(`/professionals/${encodeURIComponent(idOrSlug)}`, { ...point }, { signal }),
    initialData: saved?.profile,
    initialDataUpdatedAt: saved?.updatedAt,
    refetchOnMount: 'always',
    meta: { persist: !near },
  });
}

/** Opens a profile, leaving its card behind to be shown while the rest loads. */
export function useOpenProfile() {
  const queryClient = useQueryClient();
  return (card, params) => {
    queryClient.setQueryData(previewKey(card.id), card);
    router.push({ pathname: '/pro/[id]', params: { id: card.id, ...params } });
  };
}

export const useProfilePreview = (id) => useQueryClient().getQueryData(previewKey(id));

export const useProfessionalsNamed = (name) =>
  usePagedQuery({
    queryKey: [...professionalsKey, 'named', name],
    path: '/professionals',
    params: { name },
    enabled: name !== '',
  });
