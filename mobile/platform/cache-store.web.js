import { createStore, del, delMany, getMany, promisifyRequest, set, setMany } from 'idb-keyval';

// Local storage ends at five million characters, which a long Saved list outgrows.
const cache = createStore('goodword-cache', 'queries');

/** In characters. */
export const cacheRoom = { queries: 30_000_000, entries: 70_000_000 };

const namesUnder = async (prefix) =>
  cache('readonly', (store) =>
    promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
  );

async function readDatabase(prefix) {
  const names = await namesUnder(prefix);
  const texts = await getMany(names, cache);
  return names.map((name, at) => [name, texts[at]]);
}

/** Every text under the prefix as `[name, text]`. A browser that denies its database has none. */
export const readCache = (prefix) => readDatabase(prefix).catch(() => []);

export const writeCached = async (name, text) => set(name, text, cache);

export const removeCached = async (name) => del(name, cache);

export const readEntries = readCache;

export const writeEntries = async (pairs) => setMany(pairs, cache);

export const removeEntries = async (names) => delMany(names, cache);

export const clearCache = async (prefix) => removeEntries(await namesUnder(prefix));
