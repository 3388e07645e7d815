import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { reloadQueries } from '#mobile/platform/query-cache';
import { useAccount } from '#mobile/platform/session-state';
import { hasProfile } from './fit-rows.js';

const savedKey = ['saved-load'];

// Each row costs the server a profile, so a longer list is renewed less often.
const FRESH_MS_PER_ROW = 100;

/** Loads all of Saved, which must work with no signal. The rows go to the store, one by one. */
export const savedQuery = (saved) => ({
  queryKey: savedKey,
  async queryFn({ signal }) {
    await saved.reload(signal);
    return { count: saved.rows().length };
  },
  staleTime: ({ state }) => (state.data?.count ?? 0) * FRESH_MS_PER_ROW,
  meta: { persist: 'always', followsTrust: true },
});

export const reloadSaved = (queryClient) => reloadQueries(queryClient, { queryKey: savedKey });

// useSavedSync keeps the list fresh. Screens only read how that went.
const useLoad = (saved) => useQuery({ ...savedQuery(saved), enabled: false });

/**
 * Every row, in no order. A list that leaves notes to `useSavedRow` turns `followsNotes` off, and
 * is then not rebuilt when one is edited.
 */
export function useSaved({ followsNotes = true } = {}) {
  const { saved } = useAccount();
  const rows = useSyncExternalStore(saved.subscribe, followsNotes ? saved.rows : saved.outline);
  return { query: useLoad(saved), rows };
}

/** One entry, with `unsent` while a change to it waits. Undefined if it is not saved. */
export function useSavedRow(id) {
  const { saved } = useAccount();
  return useSyncExternalStore(saved.subscribe, () => saved.get(id));
}

/** The user's lists, by name. `itemIds` may name entries that are being removed. */
export function useLists() {
  const { saved } = useAccount();
  return useSyncExternalStore(saved.subscribe, saved.lists);
}

/**
 * The query for a professional's recommendations, with those that Saved holds standing in while it
 * has none, or only older ones that it can't renew.
 */
export function useWithSavedRecommendations(query, professionalId) {
  const { dataUpdatedAt } = useLoad(useAccount().saved);
  const items = useSavedRow(professionalId)?.recommendations;
  const standsIn = !query.data || (query.error && query.dataUpdatedAt < dataUpdatedAt);
  return items && standsIn ? { ...query, data: { pages: [{ items }] }, hasNextPage: false } : query;
}

/** A saved professional's profile as last loaded, which lets it open offline. */
export function useSavedProfile(idOrSlug) {
  const { query, rows } = useSaved({ followsNotes: false });
  const row = rows.find(({ professional }) =>
    [professional?.id, professional?.slug].includes(idOrSlug),
  );
  return row && hasProfile(row)
    ? { profile: row.professional, updatedAt: query.dataUpdatedAt }
    : null;
}
