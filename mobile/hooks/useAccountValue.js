import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/**
 * State shared by all screens of one account, and with `persist` kept on the device. It lives in
 * the query cache, which is restored before the first render and cleared on signing out.
 */
export function useAccountValue(name, initial, { persist = false } = {}) {
  const queryClient = useQueryClient();
  const queryKey = ['account-value', name];
  const { data } = useQuery({
    queryKey,
    queryFn: skipToken,
    meta: { persist: persist && 'always' },
  });
  return [data ?? initial, (value) => queryClient.setQueryData(queryKey, value)];
}
