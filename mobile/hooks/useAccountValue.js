import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const keyOf = (name) => ['account-value', name];

/**
 * State shared by all screens of one account, and with `persist` kept on the device. It lives in
 * the query cache, which is restored before the first render and cleared on signing out.
 */
export function useAccountValue(name, initial, { persist = false } = {}) {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: keyOf(name),
    queryFn: skipToken,
    meta: { persist: persist && 'always' },
  });
  const set = useCallback(
    (value) => queryClient.setQueryData(keyOf(name), value),
    [queryClient, name],
  );
  return [data ?? initial, set];
}
