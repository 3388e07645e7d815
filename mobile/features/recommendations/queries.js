import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';

const recommendationsKey = ['recommendations'];

export const useRecommendations = (professionalId) =>
  usePagedQuery({
    queryKey: [...recommendationsKey, 'of', professionalId],
    path: `/professionals/${professionalId}/recommendations`,
    refetchOnMount: 'always',
    meta: { persist: true, followsTrust: true },
  });

export const useMyRecommendations = () =>
  usePagedQuery({
    queryKey: [...recommendationsKey, 'mine'],
    path: '/me/recommendations',
    refetchOnMount: 'always',
    meta: { persist: true, followsTrust: true },
  });

export const useTrustedBy = (personId) =>
  usePagedQuery({
    queryKey: [...recommendationsKey, 'by', personId],
    path: `/people/${encodeURIComponent(personId)}/trusted`,
    refetchOnMount: 'always',
    meta: { followsTrust: true },
  });

function useTrustMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => refreshTrust(queryClient) });
}

export const useRecommend = () =>
  useTrustMutation((values) => api.post('/recommendations', values));

export const useWithdraw = () => useTrustMutation((id) => api.delete(`/recommendations/${id}`));
