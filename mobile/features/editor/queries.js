import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { api } from '#mobile/platform/api';
import { refreshMe, useSession } from '#mobile/platform/session';
import { PROFILE_PATH as PATH, saveDraft } from './saving.js';

const ownProfileKey = ['own-profile'];

/** The user's professional profile, or null before its first save. */
export const useOwnProfile = () =>
  useQuery({
    queryKey: ownProfileKey,
    staleTime: 0,
    meta: { persist: true, followsTrust: true },
    queryFn: ({ signal }) =>
      api.get(PATH, undefined, { signal }).catch((error) => {
        if (error.code === 'no_profile_yet') return null;
        throw error;
      }),
  });

async function storeProfile(queryClient, changed) {
  await queryClient.cancelQueries({ queryKey: ownProfileKey });
  // The first save gives the account its professionalId.
  if (!useSession.getState().user?.professionalId) refreshMe();
  queryClient.setQueryData(ownProfileKey, (profile) => ({ ...profile, ...changed }));
  refreshTrust(queryClient);
}

/** A mutation whose answer is the profile, or the part of it that changed. */
function useProfileChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (changed) => storeProfile(queryClient, changed) });
}

/** Takes the attempt of `saveDraft`, and hands `onSaved` what was sent. */
export function useSaveDraft(onSaved) {
  const queryClient = useQueryClient();
  async function reload() {
    const latest = await api.get(PATH);
    await queryClient.cancelQueries({ queryKey: ownProfileKey });
    return queryClient.setQueryData(ownProfileKey, latest);
  }
  return useMutation({
    mutationFn: (attempt) => saveDraft({ api, reload }, attempt),
    async onSuccess(result) {
      if (!result) return;
      await storeProfile(queryClient, result.profile);
      onSaved(result.sent);
    },
  });
}

export const useUnpublish = () => useProfileChange(() => api.patch(PATH, { published: false }));

export const useAddImage = () =>
  useProfileChange((mediaId) => api.post(`${PATH}/gallery`, { mediaId }));

export const useRemoveImage = () =>
  useProfileChange((mediaId) => api.delete(`${PATH}/gallery/${mediaId}`));

export const useMoveImage = () =>
  useProfileChange(({ mediaId, position }) =>
    api.patch(`${PATH}/gallery/${mediaId}`, { position }),
  );
