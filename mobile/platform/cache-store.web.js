import { createStore, del, delMany, getMany, keys, set } from 'idb-keyval';
import { readAllChunked, removeChunked } from './chunked-storage';

// Local storage ends at five million characters, which a long Saved list outgrows.
const queries = createStore('goodword-cache', 'queries');

/** In characters. */
export const CACHE_ROOM = 100_000_000;

const namesUnder = async (prefix) =>
  (await keys(queries)).filter((name) => name.startsWith(prefix));

async function readDatabase(prefix) {
  const names = await namesUnder(prefix);
  const texts = await getMany(names, queries);
  return new Map(names.map((name, at) => [name, texts[at]]));
}

export const writeCached = async (name, text) => set(name, text, queries);

export async function removeCached(name) {
  await removeChunked(name);
  await del(name, queries);
}

/** Every text under the prefix as `[name, text]`. Moves in what 0.1 kept in local storage. */
export async function readCache(prefix) {
  // Read first: a text that another tab is moving, and has half removed, is then in the database.
  const unmoved = await readAllChunked(prefix);
  const cache = await readDatabase(prefix).catch(() => new Map());
  for (const [name, text] of unmoved) {
    if (!cache.has(name)) cache.set(name, text);
    await writeCached(name, cache.get(name))
      .then(() => removeChunked(name))
      // It stays where it was, and the next start tries again.
      .catch(() => {});
  }
  return [...cache];
}

export const clearCache = async (prefix) => delMany(await namesUnder(prefix), queries);
