import { useQuery } from '@tanstack/react-query';
import { api } from '#mobile/platform/api';
import { serverUrl } from '#mobile/platform/server-address';

export const useConfig = () =>
  useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => api.get('/config', undefined, { signal }),
    staleTime: Infinity,
    meta: { persist: 'always' },
  });

/** The address by which other people reach this server, for links that are shared. */
export const usePublicUrl = () => useConfig().data?.publicUrl ?? serverUrl;
