import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { api } from '#mobile/platform/api';
import { refreshMe } from '#mobile/platform/session';

const PATH = '/me/professional';
const ownProfileKey = ['own-profile'];

/** The user's professional profile, or null before its first save. */
export const useOwnProfile = () =>
  useQuery({
    queryKey: ownProfileKey,
    staleTime: 0,
    meta: { persist: true },
    queryFn: ({ signal }) =>
      api.get(PATH, undefined, { signal }).catch((error) => {
        if (error.code === 'no_profile_yet') return null;
        throw error;
      }),
  });

/** A mutation whose answer is the profile, or the part of it that changed. */
function useProfileChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(changed) {
      await queryClient.cancelQueries({ queryKey: ownProfileKey });
      // The first save gives the account its professionalId.
      if (!queryClient.getQueryData(ownProfileKey)) refreshMe();
      queryClient.setQueryData(ownProfileKey, (profile) => ({ ...profile, ...changed }));
      refreshTrust(queryClient);
    },
  });
}

export const useSaveProfile = () => useProfileChange((profile) => api.put(PATH, profile));

export const useAddImage = () =>
  useProfileChange((mediaId) => api.post(`${PATH}/gallery`, { mediaId }));

export const useRemoveImage = () =>
  useProfileChange((mediaId) => api.delete(`${PATH}/gallery/${mediaId}`));

export const useMoveImage = () =>
  useProfileChange(({ mediaId, position }) =>
    api.patch(`${PATH}/gallery/${mediaId}`, { position }),
  );
