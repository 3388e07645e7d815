import { keysUnder, removeKeys } from './storage';

export {
  readAllChunked as readCache,
  removeChunked as removeCached,
  writeChunked as writeCached,
} from './chunked-storage';

/** In characters. The outbox shares this storage, and must always fit. */
export const CACHE_ROOM = 20_000_000;

export const clearCache = async (prefix) => removeKeys(await keysUnder(prefix));
