import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';

export async function readTokens() {
  try {
    return JSON.parse(await SecureStore.getItemAsync(KEY));
  } catch {
    return null;
  }
}

export const writeTokens = (tokens) =>
  SecureStore.setItemAsync(KEY, JSON.stringify(tokens), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const clearTokens = () => SecureStore.deleteItemAsync(KEY);

// Only in a browser can another window change the tokens.
export const watchTokens = () => () => {};
