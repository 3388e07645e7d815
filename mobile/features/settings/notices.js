import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '#mobile/platform/api';
import { toastError } from '#mobile/platform/toast';

const path = '/me/notices';
const queryKey = ['notices'];

export const useNoticeSetting = () =>
  useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get(path, undefined, { signal }),
    refetchOnMount: 'always',
    meta: { persist: true },
  }).data;

export const requestNoticeCode = (email) => api.post(`${path}/request-code`, { email });

export const verifyNoticeCode = (email, code) => api.post(`${path}/verify`, { email, code });

export const reloadNoticeSetting = (queryClient) => queryClient.invalidateQueries({ queryKey });

export function useStopNotices() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(path),
    onSuccess: (setting) => queryClient.setQueryData(queryKey, setting),
    onError: toastError,
  });
}
