import { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { SECOND } from '#rules/time.js';
import { isRefusal } from './api-error';
import { cacheRoom, clearCache, readCache, removeCached, writeCached } from './cache-store';
import { accountPrefix } from './storage';

// Raise this when the shape of stored data changes: older copies are then dropped.
const VERSION = 1;
const MAX_QUERIES = 80;
const MAX_PAGES = 3;

/** What the server could send again starts with this. Signing out clears it. */
export const cachePrefix = (accountId) => `${accountPrefix(accountId)}cache`;

export const eraseCache = (accountId) => clearCache(cachePrefix(accountId)).catch(() => {});

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Calls fail at once when offline, so that screens can say so, and rerun on reconnect.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: 15 * SECOND,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Cancels first, because react-query would settle for a first load that is already under way. */
export async function reloadQueries(queryClient, filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export const firstPages = (data) =>
  data?.pageParams
    ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
    : data;

function serialize({ queryKey, state, meta: { persist } }) {
  const { dataUpdatedAt: updatedAt, data } = state;
  return JSON.stringify({ version: VERSION, queryKey, persist, updatedAt, data: firstPages(data) });
}

function deserialize(text) {
  try {
    const stored = JSON.parse(text);
    return stored.version === VERSION && Array.isArray(stored.queryKey) ? stored : null;
  } catch {
    return null;
  }
}

/**
 * Restores the account's stored queries, then keeps those with `meta.persist` stored. Each is
 * stored by itself, never expires, and survives a failed refetch. When room runs out the oldest
 * go first, and those with `persist: 'always'` last.
 */
export async function persistQueries(queryClient, accountId) {
  const prefix = `${cachePrefix(accountId)}:`;
  const stored = new Map();
  const changed = new Map();
  const inTurn = pLimit(1);

  const track = (name, { persist, updatedAt }, text) =>
    stored.set(name, { pinned: persist === 'always', updatedAt, length: text.length });

  async function forget(name) {
    stored.delete(name);
    await removeCached(name).catch(() => {});
  }

  async function makeRoom() {
    const byWorth = [...stored].sort(
      ([, a], [, b]) => b.pinned - a.pinned || b.updatedAt - a.updatedAt,
    );
    let count = 0;
    let length = 0;
    for (const [name, entry] of byWorth) {
      if (count < MAX_QUERIES && length + entry.length <= cacheRoom.queries) {
        count += 1;
        length += entry.length;
      } else await forget(name);
    }
  }

  async function writeChanged() {
    for (const [name, query] of changed) {
      changed.delete(name);
      if (query?.state.data === undefined) {
        await forget(name);
        continue;
      }
      const text = serialize(query);
      track(name, { persist: query.meta.persist, updatedAt: query.state.dataUpdatedAt }, text);
      await makeRoom();
      if (stored.has(name)) await writeCached(name, text).catch(() => forget(name));
    }
  }

  // Changes that arrive during a write are gathered into the next one.
  const flush = () => inTurn(writeChanged).catch(() => {});

  for (const [name, text] of await readCache(prefix)) {
    const copy = deserialize(text);
    if (!copy) {
      await forget(name);
      continue;
    }
    track(name, copy, text);
    const { queryKey, persist, data, updatedAt } = copy;
    const options = queryClient.defaultQueryOptions({ queryKey, meta: { persist } });
    const query = queryClient.getQueryCache().build(queryClient, options);
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }

  const stopWatching = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (!query.meta?.persist) return;
    // What the server now refuses to show must not come back from the device.
    const gone = type === 'removed' || (action?.type === 'error' && isRefusal(action.error));
    if (!gone && action?.type !== 'success') return;
    changed.set(prefix + query.queryHash, gone ? null : query);
    flush();
  });

  async function close() {
    stopWatching();
    await flush();
  }

  return { flush, close };
}
