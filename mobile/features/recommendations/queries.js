import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { isSame } from '#rules/same.js';
import { useWithSavedRecommendations } from '#mobile/entities/saved/queries';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';
import { newId } from '#mobile/platform/ids';
import { againIfUnanswered } from '#mobile/platform/retry.js';

const recommendationsKey = ['recommendations'];

export function useRecommendations(professionalId) {
  const query = usePagedQuery({
    queryKey: [...recommendationsKey, 'of', professionalId],
    path: `/professionals/${professionalId}/recommendations`,
    refetchOnMount: 'always',
    meta: { persist: true, followsTrust: true },
  });
  return useWithSavedRecommendations(query, professionalId);
}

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
  return useMutation({
    mutationFn,
    ...againIfUnanswered,
    onSuccess: () => refreshTrust(queryClient),
  });
}

/** The same words go out under the same id, so that a second try posts nothing twice. */
export function useRecommend(send = (values) => api.post('/recommendations', values)) {
  const last = useRef(null);
  return useTrustMutation((values) => {
    if (!isSame(last.current?.values, values)) last.current = { values, id: newId() };
    return send({ ...values, id: last.current.id });
  });
}

/** Resolves to the reason for which the spam filter would hold a text, or to null. */
export const checkText = async ({ professionalId, text }) =>
  (await api.post('/recommendations/check', { professionalId, text })).spamReason;

export const useWithdraw = () => useTrustMutation((id) => api.delete(`/recommendations/${id}`));
