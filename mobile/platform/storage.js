import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything kept for one account has this prefix, so that it can be cleared together. */
export const accountPrefix = (accountId) => `account:${accountId}:`;

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The stored value, or null if it is missing or unreadable. */
export const readJson = (key) => AsyncStorage.getItem(key).then(parseJson, () => null);

export const isStored = async (key) => (await AsyncStorage.getItem(key)) !== null;

export const writeJson = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** Stores a value that `readFresh` gives for so many milliseconds. */
export const writeFor = (duration, key, value) =>
  writeJson(key, { value, until: Date.now() + duration });

export async function readFresh(key) {
  const stored = await readJson(key);
  if (stored?.until > Date.now()) return stored.value;
  if (stored) await removeKeys([key]).catch(() => {});
  return null;
}

export async function keysUnder(prefix) {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
