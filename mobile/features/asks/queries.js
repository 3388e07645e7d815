import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { events } from '#rules/events.js';
import { SECOND } from '#rules/time.js';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';
import { reloadQueries } from '#mobile/platform/query-cache';
import { againIfUnanswered } from '#mobile/platform/retry.js';
import { useSocketEvent } from '#mobile/platform/socket';

const asksKey = ['asks'];
const kept = { persist: true, followsTrust: true };

const refreshAsks = (queryClient) => reloadQueries(queryClient, { queryKey: asksKey });

/** A read that is renewed whenever an ask, a recommendation or the circle changes. */
export const useAskQuery = (path, options) =>
  useQuery({
    queryKey: [...asksKey, path],
    queryFn: ({ signal }) => api.get(path, undefined, { signal }),
    refetchOnMount: 'always',
    meta: { followsTrust: true },
    ...options,
  });

/** All that Home's slot and the tabs' badges need, in one request. */
export const useUpdates = () =>
  useAskQuery('/updates', { refetchOnMount: true, meta: { ...kept, persist: 'always' } });

export const useAskCount = () => useUpdates().data?.asks.length ?? 0;

export const useReceivedListCount = () => useUpdates().data?.receivedListCount ?? 0;

export const useAsk = (id) => useAskQuery(`/asks/${encodeURIComponent(id)}`, { meta: kept });

export const useAsks = () =>
  usePagedQuery({ queryKey: [...asksKey, 'all'], path: '/asks', meta: kept });

/** A write that is safe to repeat. It stays pending until the screens show the result. */
export function useAskChange(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    ...againIfUnanswered,
    onSuccess: () => refreshAsks(queryClient),
    ...options,
  });
}

/** Tells the server what is on screen and new, so that it leaves the badge and is not mailed. */
export function useMarkSeen(ask, loadedAt) {
  const isFocused = useIsFocused();
  const answerIds = ask?.answers?.filter(({ isNew }) => isNew).map(({ id }) => id) ?? [];
  const id = isFocused && (ask?.isNew || answerIds.length > 0) && ask.id;
  const listed = answerIds.join();
  useEffect(() => {
    if (!id || AppState.currentState === 'background') return;
    // If it fails, the next load tries again.
    api.post(`/asks/${id}/seen`, { answerIds: listed ? listed.split(',') : [] }).catch(() => {});
  }, [id, listed, loadedAt]);
}

export function useLiveAsks() {
  const queryClient = useQueryClient();
  useSocketEvent(events.receivedListsChanged, () => refreshAsks(queryClient));
  useSocketEvent(events.askChanged, ({ spreadSeconds }) => {
    if (!spreadSeconds) return refreshAsks(queryClient);
    setTimeout(() => refreshAsks(queryClient), Math.random() * spreadSeconds * SECOND);
  });
}
