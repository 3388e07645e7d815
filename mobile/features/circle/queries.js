import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { events } from '#rules/events.js';
import { limits } from '#rules/limits.js';
import { circleKey, friendsKey } from '#mobile/entities/person/friends';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { itemsOf, usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';
import { reloadQueries } from '#mobile/platform/query-cache';
import { useSocketEvent } from '#mobile/platform/socket';
import { toastError } from '#mobile/platform/toast';

const ownInviteKey = ['own-invite'];

export const refreshCircle = (queryClient) => reloadQueries(queryClient, { queryKey: circleKey });

/** `direction` is 'incoming' or 'sent'. */
export const useRequests = (direction) =>
  usePagedQuery({
    queryKey: [...circleKey, direction],
    path: `/connections/${direction}`,
    params: { limit: limits.pageSize },
    meta: { persist: true },
  });

export const useIncomingCount = () => itemsOf(useRequests('incoming').data).length;

export const useOwnInvite = () =>
  useQuery({
    queryKey: ownInviteKey,
    queryFn: ({ signal }) => api.get('/me/invite', undefined, { signal }),
    meta: { persist: true },
  });

export function useRenewInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/me/invite/renew'),
    onSuccess: (invite) => queryClient.setQueryData(ownInviteKey, invite),
    onError: toastError,
  });
}

export const invitationQuery = (code) => ({
  queryKey: [...circleKey, 'invitation', code],
  queryFn: ({ signal }) => api.get(`/invites/${encodeURIComponent(code)}`, undefined, { signal }),
});

/** A call that changes the circle. It stays pending until the lists show the result. */
export function useCircleChange(call) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: call,
    onError: toastError,
    onSettled() {
      refreshTrust(queryClient);
      return refreshCircle(queryClient);
    },
  });
}

/** Keeps the circle current as others ask and answer, and catches up after a lost socket. */
export function useLiveCircle() {
  const queryClient = useQueryClient();
  useSocketEvent(events.circleChanged, () => refreshCircle(queryClient));
  useSocketEvent(events.feedChanged, () => queryClient.invalidateQueries({ queryKey: friendsKey }));
  useSocketEvent('connect', () => refreshCircle(queryClient));
}
