import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useLookingNear } from '#mobile/entities/place/looking-near';
import { useSavedProfile } from '#mobile/entities/saved/queries';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';

const professionalsKey = ['professionals'];

const previewKey = (id) => ['professional-preview', id];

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
    meta: { persist: !near, followsTrust: true },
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
    meta: { followsTrust: true },
  });
