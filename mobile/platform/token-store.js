import * as SecureStore from 'expo-secure-store';
import { accountPrefix, isStored, keysUnder, writeJson } from './storage';

const KEY = 'tokens';
const INSTALLED = 'installed';

// iOS keeps the keychain when the app is deleted, but nothing else.
const isOfThisInstall = async ({ userId }) =>
  (await isStored(INSTALLED)) || (await keysUnder(accountPrefix(userId))).length > 0;

export async function readTokens() {
  try {
    const tokens = JSON.parse(await SecureStore.getItemAsync(KEY));
    return tokens && (await isOfThisInstall(tokens)) ? tokens : null;
  } catch {
    return null;
  }
}

export async function writeTokens(tokens) {
  await SecureStore.setItemAsync(KEY, JSON.stringify(tokens), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  // A full disk must not stop a sign-in.
  await writeJson(INSTALLED, true).catch(() => {});
}

export const clearTokens = () => SecureStore.deleteItemAsync(KEY);

// Only in a browser can another window change the tokens.
export const watchTokens = () => () => {};
