import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything kept for one account has this prefix, so that it can be cleared together. */
export const accountPrefix = (accountId) => `account:${accountId}:`;

/** The stored value, or null if it is missing or unreadable. */
export async function readJson(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch {
    return null;
  }
}

export const isStored = async (key) => (await AsyncStorage.getItem(key)) !== null;

export const writeJson = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

export async function keysUnder(prefix) {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
