import { openEntryCache } from '#mobile/platform/entry-cache';
import { savedKinds } from './kinds.js';
import { savedQuery } from './queries';
import { createSaved } from './saved.js';

/** Version 0.2 kept the whole list as one query. */
async function adoptEarlierList({ queryClient }, saved) {
  const queryKey = ['saved'];
  const { data, dataUpdatedAt: updatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (!Array.isArray(data)) return;
  await saved.load('professional', () => data.map(savedKinds.professional.toRow));
  const loaded = savedQuery(saved);
  queryClient.setQueryDefaults(loaded.queryKey, { meta: loaded.meta });
  queryClient.setQueryData(loaded.queryKey, { count: data.length }, { updatedAt });
  queryClient.invalidateQueries({ queryKey: loaded.queryKey });
  queryClient.removeQueries({ queryKey });
}

/** Restores the account's Saved from the device. */
export async function openSaved(account) {
  const saved = createSaved(account, await openEntryCache(account.id));
  await adoptEarlierList(account, saved);
  return saved;
}
