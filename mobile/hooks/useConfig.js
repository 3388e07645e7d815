import { useQuery } from '@tanstack/react-query';
import { api } from '../platform/api';
import { serverUrl } from '../platform/server-address';

export const useConfig = () =>
  useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => api.get('/config', undefined, { signal }),
    staleTime: Infinity,
    meta: { persist: 'always' },
  });

/** The address by which other people reach this server, for links that are shared. */
export const usePublicUrl = () => useConfig().data?.publicUrl ?? serverUrl;
