import AsyncStorage from '@react-native-async-storage/async-storage';
import { keysUnder, removeKeys } from './storage';

export {
  readAllChunked as readCache,
  removeChunked as removeCached,
  writeChunked as writeCached,
} from './chunked-storage';

/** In characters. The outbox shares this storage, and must always fit. */
export const cacheRoom = { queries: 6_000_000, entries: 14_000_000 };

// AsyncStorage compares each key with all others that are asked for in the same tick.
const KEYS_PER_READ = 250;

async function readInTurns(keys) {
  const pairs = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    pairs.push(...(await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_READ))));
  }
  return pairs;
}

// Entries are many and small, so they go in batches and need no chunks.
export const readEntries = async (prefix) => readInTurns(await keysUnder(prefix)).catch(() => []);

export const writeEntries = (pairs) => AsyncStorage.multiSet(pairs);

export const removeEntries = removeKeys;

export const clearCache = async (prefix) => removeKeys(await keysUnder(prefix));
