import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '#rules/time.js';
import { api } from '#mobile/platform/api';
import { serverUrl } from '#mobile/platform/server-address';

export const useConfig = () =>
  useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => api.get('/config', undefined, { signal }),
    staleTime: MINUTE,
    meta: { persist: 'always' },
  });

/** The address by which other people reach this server, for links that are shared. */
export const usePublicUrl = () => useConfig().data?.publicUrl ?? serverUrl;

const everyWay = { kinds: ['phone', 'email'], onConsole: false };

/** The `kinds` of identifier that this server gets a code to, and whether only `onConsole`. */
export const useSignInWays = () => useConfig().data?.signIn ?? everyWay;

export const useCanVerifyPhone = () => useSignInWays().kinds.includes('phone');
