import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../platform/api';
import { recommendationsKey, refreshTrust } from '../profile/queries';

export const useRecommendations = (professionalId) =>
  usePagedQuery({
    queryKey: [...recommendationsKey, 'of', professionalId],
    path: `/professionals/${professionalId}/recommendations`,
    refetchOnMount: 'always',
    meta: { persist: true },
  });

export const useMyRecommendations = () =>
  usePagedQuery({
    queryKey: [...recommendationsKey, 'mine'],
    path: '/me/recommendations',
    refetchOnMount: 'always',
    meta: { persist: true },
  });

export const useTrustedBy = (personId) =>
  usePagedQuery({
    queryKey: [...recommendationsKey, 'by', personId],
    path: `/people/${encodeURIComponent(personId)}/trusted`,
    refetchOnMount: 'always',
  });

function useTrustMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => refreshTrust(queryClient) });
}

export const useRecommend = () =>
  useTrustMutation((values) => api.post('/recommendations', values));

export const useWithdraw = () => useTrustMutation((id) => api.delete(`/recommendations/${id}`));
