import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '#mobile/platform/api';

const claimKey = ['claim'];
const BY_NUMBER = '/me/professional/referrals';

export const claimPath = (code) => `/claims/${encodeURIComponent(code)}`;

export const useClaim = (code) =>
  useQuery({
    queryKey: [...claimKey, 'link', code],
    queryFn: ({ signal }) => api.get(claimPath(code), undefined, { signal }),
    refetchOnMount: 'always',
  });

/** Whether shared referrals hold the user's verified number. */
export const useIsReferredByNumber = (enabled) =>
  useQuery({
    queryKey: [...claimKey, 'number'],
    queryFn: ({ signal }) => api.get(BY_NUMBER, undefined, { signal }),
    refetchOnMount: 'always',
    enabled,
    meta: { followsTrust: true },
  }).data?.waiting && enabled;

function useClaimChange(mutationFn, onSettled) {
  const queryClient = useQueryClient();
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: claimKey });
  return useMutation({ mutationFn, onSuccess, onSettled });
}

/** `onOutcome` gets the failure, or null. */
export const useTellAuthor = (onOutcome) =>
  useClaimChange(
    (code) => api.post(claimPath(code)),
    (_, failure) => onOutcome(failure),
  );

export const useAnswerForNumber = () => useClaimChange((tell) => api.post(BY_NUMBER, { tell }));
