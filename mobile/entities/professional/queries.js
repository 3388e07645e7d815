import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useLookingNear } from '#mobile/entities/place/looking-near';
import { hasProfile } from '#mobile/entities/saved/fit-rows.js';
import { useSavedProfile } from '#mobile/entities/saved/queries';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';
import { useAccount } from '#mobile/platform/session-state';

const professionalsKey = ['professionals'];
const profilesKey = [...professionalsKey, 'profile'];

const previewKey = (id) => ['professional-preview', id];

/** Drops older copies of profiles that Saved now holds, so that Saved's are what opens offline. */
export function dropSupersededProfiles({ queryClient, saved }) {
  queryClient.removeQueries({
    queryKey: profilesKey,
    predicate(query) {
      const row = saved.known(query.state.data?.id);
      return Boolean(row) && query.getObserversCount() === 0 && (!row.available || hasProfile(row));
    },
  });
}

export function useProfile(idOrSlug) {
  const account = useAccount();
  const [near] = useLookingNear();
  const saved = useSavedProfile(idOrSlug);
  const point = near && { lat: near.lat, lng: near.lng };
  return useQuery({
    queryKey: [...profilesKey, idOrSlug, point],
    async queryFn({ signal }) {
      const path = `/professionals/${encodeURIComponent(idOrSlug)}`;
      const professional = await api.get(path, { ...point }, { signal });
      const row = account.saved.known(professional.id);
      // Saved measures from home.
      if (row && !point) account.saved.learn(row.id, { ...row, available: true, professional });
      return professional;
    },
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
