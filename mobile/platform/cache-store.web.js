import { createStore, del, delMany, getMany, keys, set } from 'idb-keyval';

// Local storage ends at five million characters, which a long Saved list outgrows.
const queries = createStore('goodword-cache', 'queries');

/** In characters. */
export const CACHE_ROOM = 100_000_000;

const namesUnder = async (prefix) =>
  (await keys(queries)).filter((name) => name.startsWith(prefix));

async function readDatabase(prefix) {
  const names = await namesUnder(prefix);
  const texts = await getMany(names, queries);
  return names.map((name, at) => [name, texts[at]]);
}

export const writeCached = async (name, text) => set(name, text, queries);

export const removeCached = async (name) => del(name, queries);

/** Every text under the prefix as `[name, text]`. A browser that denies its database has none. */
export const readCache = (prefix) => readDatabase(prefix).catch(() => []);

export const clearCache = async (prefix) => delMany(await namesUnder(prefix), queries);
